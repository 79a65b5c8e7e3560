import type {DisputeCause} from '@domain/documents/dispute';
import {tripPaths, type Trip, type TripCancellation} from '@domain/documents/trip';
import {userPaths} from '@domain/documents/user';
import type {MinorUnits} from '@domain/money';
import {recordEarning} from '../bookings/earnings';
import {scheduleConversationClose} from '../chat/conversationLifecycle';
import {openDisputeCase} from '../disputes/openDisputeCase';
import {refundHold, releaseHold} from '../ledger/holds';
import {removeTripFromRoute} from './driverRoute';
import {
  describeRoute,
  toBookingReference,
  transitionTrip,
  updateTrip,
  type AssignedTrip,
  type TripContext,
} from './tripContext';
import {notifyDriver, notifyRequester} from './tripNotifications';
import {writeTripActivity} from './tripProjections';

/** Ends the trip and frees both parties. The caller settles the hold. */
async function closeTrip<T extends Trip>(
  context: TripContext,
  trip: T,
  changes: Partial<Trip> & Pick<Trip, 'state'>,
): Promise<T> {
  const {transaction} = context;
  const {driverId, conversationId} = trip;
  const endedTrip = transitionTrip(context, trip, {
    ...changes,
    deadlineAt: null,
    endedAt: transaction.now,
    otherStopCount: 0,
  });
  const requester = await transaction.getRequired(userPaths.user(trip.requesterId));
  transaction.update(userPaths.user(requester.id), {
    activeTrips: requester.activeTrips.filter(reference => reference.tripId !== trip.id),
  });
  if (driverId === null) {
    transaction.delete(tripPaths.request(trip.id));
  } else {
    await removeTripFromRoute(transaction, {...trip, driverId});
  }
  if (conversationId !== null) {
    scheduleConversationClose(transaction, conversationId);
  }
  return endedTrip;
}

/** Opens the trip's dispute, which freezes an unreleased hold. It does not end the trip. */
export async function openTripDispute<T extends Trip>(
  context: TripContext,
  trip: T,
  cause: DisputeCause,
): Promise<T> {
  const disputeId = await openDisputeCase(context.transaction, {
    ...toBookingReference(trip),
    campusId: trip.campusId,
    payerId: trip.requesterId,
    driverId: trip.driverId,
    description: describeRoute(trip),
    currency: trip.currency,
    amount: trip.fare.amountDue,
    cause,
  });
  return updateTrip(context, trip, {disputeId});
}

/** `isCashReceived` is null when the requester completed the trip and the driver has not reported. */
export async function recordCashOutcome(
  context: TripContext,
  trip: AssignedTrip,
  isCashReceived: boolean | null,
): Promise<void> {
  updateTrip(context, trip, {isCashReceived});
  await recordEarning(context.transaction, trip.driverId, trip.campusId, {
    ...toBookingReference(trip),
    kind: 'fare',
    description: describeRoute(trip),
    amount: isCashReceived === false ? 0 : trip.fare.amountDue,
    paymentMethod: 'cash',
  });
  if (isCashReceived === false) {
    await openTripDispute(context, trip, 'cashNotPaid');
  }
}

export async function endAsCompleted(
  context: TripContext,
  trip: AssignedTrip,
  isCashReceived: boolean | null,
): Promise<void> {
  const {transaction} = context;
  const completedTrip = await closeTrip(context, trip, {state: 'completed'});
  if (trip.paymentMethod === 'wallet') {
    await releaseHold(transaction, toBookingReference(trip), trip.driverId);
  } else {
    await recordCashOutcome(context, completedTrip, isCashReceived);
  }
  writeTripActivity(transaction, trip, 'completed', trip.fare.amountDue);
  notifyRequester(context, completedTrip, 'completed');
}

/** A frozen hold is not refunded; the trip then shows as disputed. */
async function refundTrip(
  {transaction}: TripContext,
  trip: Trip,
  status: 'cancelled' | 'expired',
  fee?: {payeeId: string; amount: MinorUnits},
): Promise<void> {
  const isRefunded = await refundHold(transaction, toBookingReference(trip), fee);
  if (trip.paymentMethod === 'wallet' && !isRefunded) {
    writeTripActivity(transaction, trip, 'disputed', trip.fare.amountDue);
  } else {
    writeTripActivity(transaction, trip, status, fee?.amount ?? 0);
  }
}

export async function endAsCancelled(
  context: TripContext,
  trip: Trip,
  cancellation: TripCancellation,
): Promise<void> {
  const cancelledTrip = await closeTrip(context, trip, {state: 'cancelled', cancellation});
  const fee = trip.driverId ? {payeeId: trip.driverId, amount: cancellation.fee} : undefined;
  await refundTrip(context, cancelledTrip, 'cancelled', fee);
  if (cancellation.by !== 'requester') {
    notifyRequester(context, cancelledTrip, 'cancelled');
  }
  if (cancellation.by !== 'driver') {
    notifyDriver(context, cancelledTrip, 'cancelled');
  }
}

/** Cancels the trip, which frees both parties, and leaves its hold for an admin to decide. */
export async function endInDispute(
  context: TripContext,
  trip: Trip,
  cause: 'pinLockout' | 'completionTimeout',
): Promise<void> {
  const disputedTrip = await openTripDispute(context, trip, cause);
  await endAsCancelled(context, disputedTrip, {by: 'system', reason: cause, fee: 0});
}

export async function endAsExpired(context: TripContext, trip: Trip): Promise<void> {
  const expiredTrip = await closeTrip(context, trip, {state: 'expired'});
  await refundTrip(context, expiredTrip, 'expired');
  notifyRequester(context, expiredTrip, 'expired');
}
