import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {OyenkoError} from '@domain/errors';
import {getDrivingBlocker, type DrivingBlocker} from '@domain/tripRules';
import {useAccount} from '@/shared/account';
import {useAction} from '@/shared/firebase';
import {useIsOnline} from '@/shared/services';
import {useObservable} from '@/shared/state/ObservableValue';
import {useDriverSession} from '../data/driverSession';
import type {LocationProblem} from '../data/DriverShift';
import {useDriverRoute} from './useDriverRoute';

export interface OnlineSwitch {
  isOn: boolean;
  blocker: DrivingBlocker | null;
  /** Why the switch cannot be used now. */
  disabledReason: string | undefined;
  locationProblem: LocationProblem | null;
  isPending: boolean;
  error: OyenkoError | null;
  setOn(isOn: boolean): Promise<boolean>;
}

export function useOnlineSwitch(): OnlineSwitch {
  const {t} = useTranslation('driver');
  const {shift} = useDriverSession();
  const blocker = getDrivingBlocker(useAccount().user);
  const hasConnection = useIsOnline();
  const hasTrip = useDriverRoute().serverStops.length > 0;
  const isOn = useObservable(shift.isActive) || (hasTrip && blocker === null);
  const [locationProblem, setLocationProblem] = useState<LocationProblem | null>(null);
  const {run, isPending, error} = useAction(async (shouldBeOn: boolean) => {
    setLocationProblem(null);
    if (shouldBeOn) {
      setLocationProblem(await shift.goOnline());
    } else {
      await shift.goOffline();
    }
  });

  function getDisabledReason(): string | undefined {
    if (blocker !== null) {
      return t(`blocker.${blocker}.status`);
    }
    if (hasTrip) {
      return t('status.hasTrip');
    }
    return hasConnection ? undefined : t('status.noConnection');
  }

  const disabledReason = getDisabledReason();
  return {isOn, blocker, disabledReason, locationProblem, isPending, error, setOn: run};
}
