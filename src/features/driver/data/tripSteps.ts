import type {CallableRequest, ErrorCode} from '@domain/callables';
import type {RouteStop, TripReference} from '@domain/documents/trip';
import type {ErrorDetails} from '@domain/errors';
import type {StoredKey} from '@/shared/storage/LocalStore';

/** The calls that a driver can make without signal. The server ignores a replay of each. */
export type StepName = 'markArrived' | 'startTrip' | 'completeTrip';
export type TripStep = {[Name in StepName]: {name: Name; request: CallableRequest<Name>}}[StepName];

export type QueuedStep = TripStep & {
  /**
   * `sending`: the driver is waiting for the reply. `unconfirmed`: the driver has moved on.
   * `confirmed`: kept until the trip leaves the route, because listeners lag behind replies.
   */
  status: 'sending' | 'unconfirmed' | 'confirmed' | 'refused';
  refusal: {code: ErrorCode; details: ErrorDetails} | null;
};

export const QUEUED_STEPS_KEY: StoredKey<QueuedStep[]> = {
  scope: 'user',
  name: 'driverQueuedSteps',
  defaultValue: [],
};

export function getStopTrip({tripKind, tripId}: RouteStop): TripReference {
  return {kind: tripKind, tripId};
}

export function getStopKey({tripId, action}: RouteStop): string {
  return `${tripId}-${action}`;
}

export function listRouteTrips(stops: RouteStop[]): TripReference[] {
  return stops.filter(stop => stop.action === 'dropoff').map(getStopTrip);
}

/** The trip's steps up to its first refusal. Later ones wait until the driver corrects it. */
export function listUnblockedSteps(steps: QueuedStep[], tripId: string): QueuedStep[] {
  const tripSteps = steps.filter(step => step.request.tripId === tripId);
  const refusalIndex = tripSteps.findIndex(step => step.status === 'refused');
  return refusalIndex === -1 ? tripSteps : tripSteps.slice(0, refusalIndex);
}

export function findUnsentStep(steps: QueuedStep[], tripId: string): QueuedStep | undefined {
  return listUnblockedSteps(steps, tripId).find(step => step.status !== 'confirmed');
}

/** Whether the driver has moved past the step, with or without the server's confirmation. */
export function isStepTaken(steps: QueuedStep[], tripId: string, name: StepName): boolean {
  return listUnblockedSteps(steps, tripId).some(
    step => step.name === name && step.status !== 'sending',
  );
}

/** The server's `stops` without those that the driver has already left. */
export function listRemainingStops(stops: RouteStop[], steps: QueuedStep[]): RouteStop[] {
  return stops.filter(
    ({tripId, action}) =>
      !isStepTaken(steps, tripId, action === 'pickup' ? 'startTrip' : 'completeTrip'),
  );
}
