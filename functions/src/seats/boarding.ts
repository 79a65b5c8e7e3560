import type {CallableRequest} from '@domain/callables';
import {seatPaths, type Departure, type DepartureState} from '@domain/documents/seats';
import {OyenkoError} from '@domain/errors';
import {queryHeldSeatBookings} from '@domain/queries/seats';
import {JOURNEY_TIMEOUT_MS} from '@domain/seatRules';
import {checkPinAttempt} from '../bookings/pinAttempts';
import type {ServerDependencies} from '../core/dependencies';
import type {Caller} from '../core/serverModule';
import {loadApprovedDriver} from '../users/guards';
import {endBookingInDispute} from './bookingEndings';
import {endDepartureAsCompleted} from './departureEndings';
import {
  assertDepartureDriver,
  assertDepartureState,
  changeSeatsLeft,
  runBookingTransaction,
  runDepartureTransaction,
  updateBooking,
  updateDeparture,
} from './seatContext';
import {notifyPassenger} from './seatNotifications';

const DEPARTABLE_STATES: Record<Departure['kind'], DepartureState[]> = {
  intercity: ['open', 'full'],
  shuttle: ['confirmed'],
};

/** Also allowed after departure, for a late passenger or a driver who had no signal. */
export async function boardPassenger(
  dependencies: ServerDependencies,
  {userId}: Caller,
  {bookingId, pinAttempt}: CallableRequest<'boardPassenger'>,
): Promise<void> {
  // A refusal is returned, not thrown, because the failed attempt must be committed.
  const pinError = await runBookingTransaction(
    dependencies,
    bookingId,
    async (context, departure, booking) => {
      const {transaction} = context;
      assertDepartureDriver(departure, userId);
      if (booking.boardedAt !== null) {
        return null;
      }
      assertDepartureState(departure, ...DEPARTABLE_STATES[departure.kind], 'departed');
      if (booking.state !== 'held') {
        throw new OyenkoError('invalidSeatState', `Booking ${bookingId} is ${booking.state}.`);
      }
      const {pin, failedAttemptIds} = await transaction.getRequired(seatPaths.pin(bookingId));
      const refusal = checkPinAttempt(pin, failedAttemptIds, pinAttempt);
      if (refusal === null) {
        updateBooking(context, booking, {boardedAt: transaction.now});
        notifyPassenger(context, booking, 'boarded');
        return null;
      }
      transaction.update(seatPaths.pin(bookingId), {failedAttemptIds: refusal.failedAttemptIds});
      if (refusal.error.code === 'pinLocked') {
        await endBookingInDispute(context, booking, 'pinLockout');
        changeSeatsLeft(context, departure, booking.seats);
      }
      return refusal.error;
    },
  );
  if (pinError) {
    throw pinError;
  }
}

export function startDeparture(
  dependencies: ServerDependencies,
  {userId}: Caller,
  {departureId}: CallableRequest<'startDeparture'>,
): Promise<void> {
  return runDepartureTransaction(dependencies, departureId, async (context, departure) => {
    const {transaction} = context;
    const {now} = transaction;
    assertDepartureDriver(departure, userId);
    if (departure.departedAt !== null) {
      return;
    }
    assertDepartureState(departure, ...DEPARTABLE_STATES[departure.kind]);
    await loadApprovedDriver(transaction, userId);
    const bookings = await transaction.query(queryHeldSeatBookings(departureId));
    const missingBookings = bookings.filter(booking => booking.boardedAt === null);
    if (missingBookings.length > 0 && now < departure.departAt) {
      const message = `${missingBookings.length} bookings have not boarded before departAt.`;
      throw new OyenkoError('passengersMissing', message);
    }
    const deadlineAt = now + JOURNEY_TIMEOUT_MS;
    updateDeparture(context, departure, {state: 'departed', departedAt: now, deadlineAt});
    missingBookings.forEach(booking => notifyPassenger(context, booking, 'leftBehind'));
  });
}

/** A driver who was suspended during the journey still completes it. */
export function completeDeparture(
  dependencies: ServerDependencies,
  {userId}: Caller,
  {departureId}: CallableRequest<'completeDeparture'>,
): Promise<void> {
  return runDepartureTransaction(dependencies, departureId, async (context, departure) => {
    assertDepartureDriver(departure, userId);
    if (departure.state !== 'completed') {
      assertDepartureState(departure, 'departed');
      await endDepartureAsCompleted(context, departure);
    }
  });
}
