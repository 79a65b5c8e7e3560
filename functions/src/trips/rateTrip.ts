import type {CallableRequest} from '@domain/callables';
import {recordRating} from '../bookings/ratings';
import type {ServerDependencies} from '../core/dependencies';
import type {Caller} from '../core/serverModule';
import {
  assertAssignedDriver,
  assertState,
  runTripTransaction,
  toBookingReference,
  updateTrip,
} from './tripContext';

export function rateTrip(
  dependencies: ServerDependencies,
  {userId}: Caller,
  {stars, comment, ...reference}: CallableRequest<'rateTrip'>,
): Promise<void> {
  return runTripTransaction(dependencies, reference, async (context, trip) => {
    const isRequester = trip.requesterId === userId;
    if (!isRequester) {
      assertAssignedDriver(trip, userId);
    }
    assertState(trip, 'completed');
    await recordRating(context.transaction, {
      ...toBookingReference(trip),
      fromUserId: userId,
      toUserId: isRequester ? trip.driverId! : trip.requesterId,
      ratedAs: isRequester ? 'driver' : 'rider',
      stars,
      comment,
    });
    updateTrip(context, trip, isRequester ? {isRatedByRequester: true} : {isRatedByDriver: true});
  });
}
