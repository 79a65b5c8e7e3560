import {seatPaths, type Shuttle} from '@domain/documents/seats';
import {OyenkoError} from '@domain/errors';
import {queryHeldSeatBookings} from '@domain/queries/seats';
import {removeConversationDriver} from '../chat/conversationLifecycle';
import {assignDisputeDriver} from '../disputes/openDisputeCase';
import type {ApprovedDriver} from '../users/guards';
import {updateBooking, updateDeparture, type SeatContext} from './seatContext';
import {notifyDepartureDriver, notifyPassenger} from './seatNotifications';
import {openSeatConversation} from './seatProjections';

/**
 * Moves the shuttle and its held bookings to `newDriver`, or to nobody. Each passenger gets a new
 * conversation and boards again.
 */
export async function replaceShuttleDriver(
  context: SeatContext,
  shuttle: Shuttle,
  newDriver: ApprovedDriver | null,
): Promise<void> {
  const {transaction} = context;
  const driverFields = {driverId: newDriver?.user.id ?? null, driver: newDriver?.summary ?? null};
  for (const booking of await transaction.query(queryHeldSeatBookings(shuttle.id))) {
    if (booking.userId === driverFields.driverId) {
      throw new OyenkoError('driverIsPassenger', `driverId holds booking ${booking.id}.`);
    }
    if (booking.conversationId !== null) {
      await removeConversationDriver(transaction, booking.conversationId, booking.userId);
    }
    if (newDriver && booking.disputeId !== null) {
      await assignDisputeDriver(transaction, booking.disputeId, newDriver.user.id);
    }
    // The previous driver's wrong guesses must not count against the next driver.
    transaction.update(seatPaths.pin(booking.id), {failedAttemptIds: []});
    const conversationId = openSeatConversation(transaction, {...booking, ...driverFields});
    const changes = {...driverFields, conversationId, boardedAt: null};
    const movedBooking = updateBooking(context, booking, changes);
    notifyPassenger(context, movedBooking, newDriver ? 'driverAssigned' : 'driverRemoved');
  }
  notifyDepartureDriver(context, shuttle, 'removed');
  notifyDepartureDriver(context, updateDeparture(context, shuttle, driverFields), 'assigned');
}
