import type {ActivityEntry} from '@domain/documents/booking';
import {ledgerPaths} from '@domain/documents/ledger';
import {
  seatPaths,
  toSeatReference,
  type SeatBooking,
  type SeatBookingState,
} from '@domain/documents/seats';
import type {MinorUnits} from '@domain/money';
import {writeActivityEntry} from '../bookings/activity';
import {openConversation} from '../chat/conversationLifecycle';
import type {StoreTransaction} from '../core/StoreTransaction';

const ACTIVITY_STATUSES: Record<SeatBookingState, ActivityEntry['status']> = {
  held: 'active',
  completed: 'completed',
  noShow: 'completed',
  refunded: 'cancelled',
  disputed: 'disputed',
};

function writeEntry(
  transaction: StoreTransaction,
  booking: SeatBooking,
  status: ActivityEntry['status'],
  amount: MinorUnits,
): void {
  writeActivityEntry(transaction, booking.userId, {
    ...toSeatReference(booking),
    product: booking.kind,
    origin: booking.origin,
    destination: booking.destination,
    status,
    amount,
    paymentMethod: 'wallet',
    departAt: booking.departAt,
    createdAt: booking.createdAt,
  });
}

/** Call after the hold has changed: the entry's amount and status follow from it. */
export async function writeSeatActivity(
  transaction: StoreTransaction,
  booking: SeatBooking,
): Promise<void> {
  const hold = await transaction.getRequired(ledgerPaths.hold(toSeatReference(booking)));
  const status = hold.isFrozen ? 'disputed' : ACTIVITY_STATUSES[booking.state];
  writeEntry(transaction, booking, status, hold.amount - (hold.resolution?.refundedAmount ?? 0));
}

/** Call after a dispute's decision has moved the money. A `held` booking keeps its seats. */
export function recordSeatDecision(
  transaction: StoreTransaction,
  booking: SeatBooking,
  paidAmount: MinorUnits,
): void {
  if (booking.state === 'noShow') {
    transaction.update(seatPaths.booking(booking.id), {isOpen: false, releaseAt: null});
  }
  const decidedStatus = paidAmount > 0 ? 'completed' : 'cancelled';
  const status = booking.state === 'disputed' ? decidedStatus : ACTIVITY_STATUSES[booking.state];
  writeEntry(transaction, booking, status, paidAmount);
}

/** Returns the conversation's id, or null for a booking without a driver. */
export function openSeatConversation(
  transaction: StoreTransaction,
  booking: SeatBooking,
): string | null {
  const {campusId, driverId, driver, routeDescription} = booking;
  if (driverId === null || driver === null) {
    return null;
  }
  return openConversation(transaction, {
    ...toSeatReference(booking),
    campusId,
    customerId: booking.userId,
    customerName: booking.passenger.name,
    driverId,
    driver,
    routeDescription,
  });
}
