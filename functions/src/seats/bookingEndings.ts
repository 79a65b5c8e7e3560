import type {DisputeCause} from '@domain/documents/dispute';
import {
  seatPaths,
  toSeatReference,
  type SeatBooking,
  type SeatEndReason,
} from '@domain/documents/seats';
import type {MinorUnits} from '@domain/money';
import {NO_SHOW_RELEASE_DELAY_MS} from '@domain/seatRules';
import {scheduleConversationClose} from '../chat/conversationLifecycle';
import type {StoreTransaction} from '../core/StoreTransaction';
import {openDisputeCase} from '../disputes/openDisputeCase';
import {refundHold, releaseHold} from '../ledger/holds';
import {updateBooking, type SeatContext} from './seatContext';
import {notifyPassenger, notifyPassengerOfCancellation} from './seatNotifications';
import {writeSeatActivity} from './seatProjections';

/** Opens the booking's dispute, which freezes an unreleased hold. It does not end the booking. */
export async function openSeatDispute(
  transaction: StoreTransaction,
  booking: SeatBooking,
  cause: DisputeCause,
): Promise<SeatBooking> {
  const disputeId = await openDisputeCase(transaction, {
    ...toSeatReference(booking),
    campusId: booking.campusId,
    payerId: booking.userId,
    driverId: booking.driverId,
    description: booking.routeDescription,
    currency: booking.currency,
    amount: booking.fare.total,
    cause,
  });
  transaction.update(seatPaths.booking(booking.id), {disputeId});
  return {...booking, disputeId};
}

/** The caller settles the hold first. */
async function closeBooking(
  context: SeatContext,
  booking: SeatBooking,
  changes: Partial<SeatBooking> & Pick<SeatBooking, 'state'>,
): Promise<SeatBooking> {
  const {transaction} = context;
  const endedBooking = updateBooking(context, booking, {
    isOpen: false,
    endedAt: transaction.now,
    ...changes,
  });
  if (booking.conversationId !== null) {
    scheduleConversationClose(transaction, booking.conversationId);
  }
  await writeSeatActivity(transaction, endedBooking);
  return endedBooking;
}

export async function refundBooking(
  context: SeatContext,
  booking: SeatBooking,
  endReason: SeatEndReason,
  fee: MinorUnits = 0,
): Promise<void> {
  const driverFee = booking.driverId ? {payeeId: booking.driverId, amount: fee} : undefined;
  const isRefunded = await refundHold(context.transaction, toSeatReference(booking), driverFee);
  const endedBooking = await closeBooking(context, booking, {state: 'refunded', endReason});
  const refundedAmount = isRefunded ? booking.fare.total - fee : null;
  notifyPassengerOfCancellation(context, endedBooking, endReason, refundedAmount);
}

export async function completeBooking(context: SeatContext, booking: SeatBooking): Promise<void> {
  await releaseHold(context.transaction, toSeatReference(booking), booking.driverId!);
  await closeBooking(context, booking, {state: 'completed'});
  notifyPassenger(context, booking, 'completed');
}

/** The hold stays open until `releaseAt`, so that the passenger can dispute it. */
export async function endBookingAsNoShow(
  context: SeatContext,
  booking: SeatBooking,
): Promise<void> {
  const releaseAt = context.transaction.now + NO_SHOW_RELEASE_DELAY_MS;
  await closeBooking(context, booking, {state: 'noShow', isOpen: true, releaseAt});
  notifyPassenger(context, booking, 'noShow');
}

/** A frozen hold is left for an admin to decide. */
export async function releaseNoShow(context: SeatContext, booking: SeatBooking): Promise<void> {
  updateBooking(context, booking, {isOpen: false, releaseAt: null});
  if (await releaseHold(context.transaction, toSeatReference(booking), booking.driverId!)) {
    notifyPassenger(context, booking, 'noShowReleased');
  }
}

/** Ends the booking and leaves its hold for an admin to decide. */
export async function endBookingInDispute(
  context: SeatContext,
  booking: SeatBooking,
  cause: 'pinLockout' | 'completionTimeout',
): Promise<void> {
  const disputedBooking = await openSeatDispute(context.transaction, booking, cause);
  const changes = {state: 'disputed', endReason: cause} as const;
  const endedBooking = await closeBooking(context, disputedBooking, changes);
  notifyPassengerOfCancellation(context, endedBooking, cause, null);
}
