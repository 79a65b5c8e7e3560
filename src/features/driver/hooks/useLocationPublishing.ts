import {useEffect} from 'react';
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

  useEffect(() => publisher.setTrips(listRouteTrips(serverStops)), [publisher, serverStops]);

  useEffect(() => {
    if (!isPublishing) {
      return;
    }
    const reportError = (error: unknown): void =>
      crashReporter.recordError(error, 'backgroundService');
    // Android refuses a location service without the permission, which a first position proves.
    const stopAwaitingPosition = publisher.position.subscribe(() => {
      stopAwaitingPosition();
      const notification = {title: t('background.title'), body: t('background.body')};
      backgroundService.start(notification).catch(reportError);
    });
    const stopPublishing = publisher.start();
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active' && publisher.isLocationLost.getSnapshot()) {
        publisher.restartWatch();
      }
    });
    return () => {
      subscription.remove();
      stopAwaitingPosition();
      stopPublishing();
      backgroundService.stop().catch(reportError);
    };
  }, [backgroundService, crashReporter, publisher, isPublishing, t]);
}
