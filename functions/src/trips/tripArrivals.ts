import type {CallableResponse} from '@domain/callables';
import {tripPaths, type LocationFix, type TripReference} from '@domain/documents/trip';
import {OyenkoError} from '@domain/errors';
import type {EpochMs} from '@domain/time';
import {getCappedFee, isFixAtLandmark, RECIPIENT_WAIT_MS, RIDER_WAIT_MS} from '@domain/tripRules';
import type {ServerDependencies} from '../core/dependencies';
import type {Caller} from '../core/serverModule';
import {changeRouteStops} from './driverRoute';
import {
  assertAssignedDriver,
  assertDelivery,
  assertState,
  runTripTransaction,
  transitionTrip,
  updateTrip,
} from './tripContext';
import {endAsCancelled} from './tripEndings';
import {notifyRequester} from './tripNotifications';
import {applyTimeout} from './tripTimeouts';

async function getDriverFix(
  {store}: ServerDependencies,
  reference: TripReference,
  driverId: string,
): Promise<LocationFix | null> {
  return (await store.get(tripPaths.location(reference, driverId)))?.fix ?? null;
}

function assertWaitIsOver(verifiedAt: EpochMs | null, waitMs: number, now: EpochMs): void {
  if (verifiedAt === null) {
    throw new OyenkoError('arrivalNotVerified', 'No fresh fix showed the driver at the landmark.');
  }
  if (now < verifiedAt + waitMs) {
    throw new OyenkoError('waitNotOver', `The wait ends in ${verifiedAt + waitMs - now} ms.`);
  }
}

/** An unverified arrival lets the trip go on when GPS fails, but starts no fee or timer. */
export async function markArrived(
  dependencies: ServerDependencies,
  {userId}: Caller,
  reference: TripReference,
): Promise<CallableResponse<'markArrived'>> {
  const fix = await getDriverFix(dependencies, reference, userId);
  return runTripTransaction(dependencies, reference, async (context, trip) => {
    const {now} = context.transaction;
    assertAssignedDriver(trip, userId);
    if (trip.startedAt !== null) {
      return {isVerified: trip.arrivalVerifiedAt !== null};
    }
    assertState(trip, 'accepted', 'arriving');
    if (trip.state === 'accepted') {
      const {deadlineAt} = trip;
      transitionTrip(context, trip, {state: 'arriving', deadlineAt, arrivedAt: now});
      notifyRequester(context, trip, 'arrived');
    }
    const arrivalVerifiedAt =
      trip.arrivalVerifiedAt ?? (isFixAtLandmark(fix, trip.pickup, now) ? now : null);
    updateTrip(context, trip, {arrivalVerifiedAt});
    return {isVerified: arrivalVerifiedAt !== null};
  });
}

export function reportNoShow(
  dependencies: ServerDependencies,
  {userId}: Caller,
  reference: TripReference,
): Promise<void> {
  return runTripTransaction(dependencies, reference, async (context, trip) => {
    assertAssignedDriver(trip, userId);
    if (trip.cancellation?.reason === 'noShow') {
      return;
    }
    assertState(trip, 'arriving');
    if (await applyTimeout(context, trip)) {
      return;
    }
    assertWaitIsOver(trip.arrivalVerifiedAt, RIDER_WAIT_MS, context.transaction.now);
    await endAsCancelled(context, trip, {by: 'driver', reason: 'noShow', fee: getCappedFee(trip)});
  });
}

export async function markArrivedAtDropoff(
  dependencies: ServerDependencies,
  {userId}: Caller,
  reference: TripReference,
): Promise<void> {
  const fix = await getDriverFix(dependencies, reference, userId);
  await runTripTransaction(dependencies, reference, async (context, trip) => {
    const {now} = context.transaction;
    assertAssignedDriver(trip, userId);
    assertDelivery(trip);
    assertState(trip, 'in_progress');
    if (trip.dropoffArrivedAt !== null) {
      return;
    }
    if (!isFixAtLandmark(fix, trip.dropoff, now)) {
      throw new OyenkoError('arrivalNotVerified', `No fresh fix is near ${trip.dropoff.id}.`);
    }
    updateTrip(context, trip, {dropoffArrivedAt: now});
    notifyRequester(context, trip, 'atDropoff');
  });
}

export function startParcelReturn(
  dependencies: ServerDependencies,
  {userId}: Caller,
  reference: TripReference,
): Promise<void> {
  return runTripTransaction(dependencies, reference, async (context, trip) => {
    const {transaction} = context;
    assertAssignedDriver(trip, userId);
    assertDelivery(trip);
    assertState(trip, 'in_progress');
    if (trip.returnStartedAt !== null) {
      return;
    }
    assertWaitIsOver(trip.dropoffArrivedAt, RECIPIENT_WAIT_MS, transaction.now);
    updateTrip(context, trip, {returnStartedAt: transaction.now});
    await changeRouteStops(transaction, userId, stops =>
      stops.map(stop => (stop.tripId === trip.id ? {...stop, landmark: trip.pickup} : stop)),
    );
    notifyRequester(context, trip, 'returning');
  });
}
