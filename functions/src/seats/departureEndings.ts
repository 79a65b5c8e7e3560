import {ledgerPaths} from '@domain/documents/ledger';
import {
  toSeatReference,
  type Departure,
  type DepartureCancelReason,
  type SeatBooking,
} from '@domain/documents/seats';
import {queryHeldSeatBookings} from '@domain/queries/seats';
import {
  completeBooking,
  endBookingAsNoShow,
  endBookingInDispute,
  refundBooking,
} from './bookingEndings';
import {updateDeparture, type SeatContext} from './seatContext';
import {notifyDepartureDriver} from './seatNotifications';

/** Also reads the bookings' holds and wallets, in one round trip. */
async function loadBookingsToSettle(
  {transaction}: SeatContext,
  departure: Departure,
): Promise<SeatBooking[]> {
  const bookings = await transaction.query(queryHeldSeatBookings(departure.id));
  await transaction.prefetch(
    ...bookings.map(booking => ledgerPaths.hold(toSeatReference(booking))),
    ...new Set(bookings.map(booking => ledgerPaths.wallet(booking.userId))),
  );
  return bookings;
}

function closeDeparture(
  context: SeatContext,
  departure: Departure,
  cancelReason: DepartureCancelReason | null,
): Departure {
  return updateDeparture(context, departure, {
    state: cancelReason === null ? 'completed' : 'cancelled',
    isActive: false,
    deadlineAt: null,
    cancelReason,
    endedAt: context.transaction.now,
  });
}

function hasBoarded(booking: SeatBooking): boolean {
  return booking.boardedAt !== null;
}

/** Cancels and refunds in one transaction, so no cancelled departure has an unrefunded booking. */
export async function cancelDeparture(
  context: SeatContext,
  departure: Departure,
  reason: DepartureCancelReason,
): Promise<void> {
  for (const booking of await loadBookingsToSettle(context, departure)) {
    await refundBooking(context, booking, reason);
  }
  const cancelledDeparture = closeDeparture(context, departure, reason);
  if (reason !== 'driverCancelled') {
    notifyDepartureDriver(context, cancelledDeparture, 'cancelled');
  }
}

export async function endDepartureAsCompleted(
  context: SeatContext,
  departure: Departure,
): Promise<void> {
  const bookings = await loadBookingsToSettle(context, departure);
  const hasAnyoneBoarded = bookings.some(hasBoarded);
  for (const booking of bookings) {
    if (hasBoarded(booking)) {
      await completeBooking(context, booking);
    } else if (hasAnyoneBoarded) {
      await endBookingAsNoShow(context, booking);
    } else {
      await refundBooking(context, booking, 'nobodyBoarded');
    }
  }
  closeDeparture(context, departure, null);
}

/** Opens a dispute for each booking. If nobody boarded, there is nothing to decide. */
export async function endOverdueJourney(context: SeatContext, departure: Departure): Promise<void> {
  const bookings = await loadBookingsToSettle(context, departure);
  if (!bookings.some(hasBoarded)) {
    await endDepartureAsCompleted(context, departure);
    return;
  }
  for (const booking of bookings) {
    await endBookingInDispute(context, booking, 'completionTimeout');
  }
  const endedDeparture = closeDeparture(context, departure, 'completionTimeout');
  notifyDepartureDriver(context, endedDeparture, 'disputed');
}
