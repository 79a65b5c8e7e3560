import {useEffect, useSyncExternalStore} from 'react';
import {useTranslation} from 'react-i18next';
import {AppState} from 'react-native';
import {useDependencies} from '@/di';
import {useObservable} from '@/shared/state/ObservableValue';
import {useDriverSession} from '../data/driverSession';
import {listRouteTrips} from '../data/tripSteps';
import {useDriverRoute} from './useDriverRoute';

/** Publishes the position while the driver is online or, if suspended, finishes a trip. */
export function useLocationPublishing(): void {
  const {t} = useTranslation('driver');
  const {backgroundService, crashReporter} = useDependencies();
  const {shift, publisher} = useDriverSession();
  const {serverStops} = useDriverRoute();
  const isPublishing = useObservable(shift.isActive) || serverStops.length > 0;
  const hasPosition = useSyncExternalStore(
    publisher.position.subscribe,
    () => publisher.position.getSnapshot() !== null,
  );

  useEffect(() => publisher.setTrips(listRouteTrips(serverStops)), [publisher, serverStops]);

  useEffect(() => {
    if (!isPublishing) {
      return;
    }
    const stopPublishing = publisher.start();
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active' && publisher.isLocationLost.getSnapshot()) {
        publisher.restartWatch();
      }
    });
    return () => {
      subscription.remove();
      stopPublishing();
    };
  }, [publisher, isPublishing]);

  // Android refuses a location service without the permission, which a first position proves.
  useEffect(() => {
    if (!hasPosition) {
      return;
    }
    const reportError = (error: unknown): void =>
      crashReporter.recordError(error, 'backgroundService');
    const notification = {title: t('background.title'), body: t('background.body')};
    backgroundService.start(notification).catch(reportError);
    return () => void backgroundService.stop().catch(reportError);
  }, [backgroundService, crashReporter, hasPosition, t]);
}
