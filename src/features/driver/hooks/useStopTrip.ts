import {useTranslation} from 'react-i18next';
import {tripPaths, type RouteStop, type Trip} from '@domain/documents/trip';
import {OyenkoError} from '@domain/errors';
import {isParcelReturning} from '@domain/tripProgress';
import {useDocument, type Resource} from '@/shared/firebase';
import {getStopTrip, isStepTaken} from '../data/tripSteps';
import {useDriverRoute} from './useDriverRoute';

/** `later` is a drop-off whose pickup is still ahead; `return` is a parcel's way back. */
export type StopTask = 'arrive' | 'start' | 'complete' | 'return' | 'later';

export interface StopTrip {
  resource: Resource<Trip | null>;
  task: StopTask;
  /** Such as `Pick up`. */
  title: string;
  /** The server's refusal of this trip's latest step. */
  refusal: OyenkoError | null;
  /** True when a stored completion waits behind a refused start. */
  hasBlockedStep: boolean;
}

/** The trip of `stop`, and what the driver does next there. */
export function useStopTrip(stop: RouteStop): StopTrip {
  const {t} = useTranslation('driver');
  const {tripId} = stop;
  const {stops, steps} = useDriverRoute();
  const resource = useDocument(tripPaths.trip(getStopTrip(stop)), {isCached: true});
  const trip = resource.data;

  function getTask(): StopTask {
    if (stop.action === 'pickup') {
      const hasArrived = !!trip?.arrivedAt || isStepTaken(steps, tripId, 'markArrived');
      return hasArrived ? 'start' : 'arrive';
    }
    if (stops.some(other => other.tripId === tripId && other.action === 'pickup')) {
      return 'later';
    }
    return trip && isParcelReturning(trip) ? 'return' : 'complete';
  }

  const task = getTask();
  const tripSteps = steps.filter(step => step.request.tripId === tripId);
  const refusal = tripSteps.find(step => step.refusal)?.refusal;
  return {
    resource,
    task,
    title:
      task === 'return' ? t('stop.returnParcel') : t(`stop.action.${stop.tripKind}.${stop.action}`),
    hasBlockedStep: refusal?.code === 'wrongPin' && tripSteps.at(-1)?.refusal === null,
    refusal: refusal ? new OyenkoError(refusal.code, 'A step was refused.', refusal.details) : null,
  };
}
