import type {CallableRequest} from '@domain/callables';
import type {HandoverEvidence} from '@domain/callables/trips';
import {toTripReference, tripPaths} from '@domain/documents/trip';
import type {OyenkoError} from '@domain/errors';
import {COMPLETION_TIMEOUT_MS} from '@domain/tripRules';
import {checkPinAttempt} from '../bookings/pinAttempts';
import type {ServerDependencies} from '../core/dependencies';
import type {Caller} from '../core/serverModule';
import {attachImage} from '../images/imageAccess';
import {changeRouteStops} from './driverRoute';
import {
  assertAssignedDriver,
  assertState,
  runTripTransaction,
  transitionTrip,
  updateTrip,
  type AssignedTrip,
  type TripContext,
} from './tripContext';
import {endAsCompleted, endInDispute, recordCashOutcome} from './tripEndings';

const IMAGE_FIELDS = {start: 'pickupImageId', handover: 'handoverImageId'} as const;

/**
 * Checks the step's PIN, if it has one, and attaches the photo. A refusal is returned, not thrown,
 * because the failed attempt must be committed.
 */
async function verifyHandover(
  context: TripContext,
  trip: AssignedTrip,
  step: 'start' | 'handover',
  {pinAttempt, imageId}: HandoverEvidence,
): Promise<OyenkoError | null> {
  const {transaction} = context;
  const pinsPath = tripPaths.pins(toTripReference(trip));
  const pins = await transaction.getRequired(pinsPath);
  const expectedPin = pins[step];
  const refusal =
    expectedPin === null
      ? null
      : checkPinAttempt(expectedPin, pins.failedAttemptIds[step], pinAttempt);
  if (refusal) {
    transaction.update(pinsPath, {
      failedAttemptIds: {...pins.failedAttemptIds, [step]: refusal.failedAttemptIds},
    });
    if (refusal.error.code === 'pinLocked') {
      await endInDispute(context, trip, 'pinLockout');
    }
    return refusal.error;
  }
  if (trip.kind === 'delivery' && imageId !== null) {
    const audience = {viewerIds: [trip.requesterId], isVisibleToAdmins: true};
    await attachImage(transaction, imageId, trip.driverId, audience);
    updateTrip(context, trip, {[IMAGE_FIELDS[step]]: imageId});
  }
  return null;
}

async function boardTrip(context: TripContext, trip: AssignedTrip): Promise<void> {
  const {now} = context.transaction;
  const deadlineAt = now + COMPLETION_TIMEOUT_MS;
  transitionTrip(context, trip, {state: 'in_progress', deadlineAt, startedAt: now});
  await changeRouteStops(context.transaction, trip.driverId, stops =>
    stops
      .filter(stop => stop.tripId !== trip.id || stop.action === 'dropoff')
      .map(stop => (stop.tripId === trip.id ? {...stop, boardedAt: now} : stop)),
  );
}

export async function startTrip(
  dependencies: ServerDependencies,
  {userId}: Caller,
  request: CallableRequest<'startTrip'>,
): Promise<void> {
  const refusal = await runTripTransaction(dependencies, request, async (context, trip) => {
    assertAssignedDriver(trip, userId);
    if (trip.startedAt !== null) {
      return null;
    }
    assertState(trip, 'arriving');
    const pinError = await verifyHandover(context, trip, 'start', request);
    if (pinError === null) {
      await boardTrip(context, trip);
    }
    return pinError;
  });
  if (refusal) {
    throw refusal;
  }
}

export async function completeTrip(
  dependencies: ServerDependencies,
  {userId}: Caller,
  request: CallableRequest<'completeTrip'>,
): Promise<void> {
  const refusal = await runTripTransaction(dependencies, request, async (context, trip) => {
    assertAssignedDriver(trip, userId);
    if (trip.state === 'completed') {
      // The requester confirmed the arrival first; the driver's cash report still counts.
      if (trip.paymentMethod === 'cash' && trip.isCashReceived === null) {
        await recordCashOutcome(context, trip, request.isCashReceived);
      }
      return null;
    }
    assertState(trip, 'in_progress');
    const pinError = await verifyHandover(context, trip, 'handover', request);
    if (pinError === null) {
      if (trip.kind === 'delivery') {
        // The recipient's PIN proves a hand-over, even after the return began.
        updateTrip(context, trip, {returnStartedAt: null});
      }
      await endAsCompleted(context, trip, request.isCashReceived);
    }
    return pinError;
  });
  if (refusal) {
    throw refusal;
  }
}
