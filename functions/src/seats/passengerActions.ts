import type {CallableRequest} from '@domain/callables';
import {toSeatReference} from '@domain/documents/seats';
import {OyenkoError} from '@domain/errors';
import {getSeatCancellationFee} from '@domain/seatRules';
import {recordRating} from '../bookings/ratings';
import type {ServerDependencies} from '../core/dependencies';
import type {Caller} from '../core/serverModule';
import {refundBooking} from './bookingEndings';
import {
  assertPassenger,
  changeSeatsLeft,
  runBookingTransaction,
  updateBooking,
} from './seatContext';
import {notifyDriverOfBooking} from './seatNotifications';

export function cancelSeatBooking(
  dependencies: ServerDependencies,
  {userId}: Caller,
  {bookingId, expectedFee}: CallableRequest<'cancelSeatBooking'>,
): Promise<void> {
  return runBookingTransaction(dependencies, bookingId, async (context, departure, booking) => {
    assertPassenger(booking, userId);
    if (booking.state === 'refunded') {
      return;
    }
    const fee = getSeatCancellationFee(departure, booking, context.transaction.now);
    if (fee === null) {
      const message = `Booking ${bookingId} is ${booking.state} on a ${departure.state} departure.`;
      throw new OyenkoError('seatNotCancellable', message);
    }
    if (fee > expectedFee) {
      const message = `The fee is ${fee}; expectedFee is ${expectedFee}.`;
      throw new OyenkoError('seatFeeChanged', message, {fee});
    }
    await refundBooking(context, booking, 'passengerCancelled', fee);
    const updatedDeparture = changeSeatsLeft(context, departure, booking.seats);
    notifyDriverOfBooking(context, updatedDeparture, booking, 'cancelled');
  });
}

export function rateSeatBooking(
  dependencies: ServerDependencies,
  {userId}: Caller,
  {bookingId, stars, comment}: CallableRequest<'rateSeatBooking'>,
): Promise<void> {
  return runBookingTransaction(dependencies, bookingId, async (context, _departure, booking) => {
    assertPassenger(booking, userId);
    if (booking.state !== 'completed') {
      const message = `Booking ${bookingId} is ${booking.state}, not completed.`;
      throw new OyenkoError('invalidSeatState', message);
    }
    await recordRating(context.transaction, {
      ...toSeatReference(booking),
      fromUserId: userId,
      toUserId: booking.driverId!,
      ratedAs: 'driver',
      stars,
      comment,
    });
    updateBooking(context, booking, {isRated: true});
  });
}
