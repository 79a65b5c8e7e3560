import {
  seatPaths,
  type Departure,
  type DepartureFields,
  type DepartureState,
  type SeatBooking,
} from '@domain/documents/seats';
import {OyenkoError} from '@domain/errors';
import type {PushSender, ServerDependencies} from '../core/dependencies';
import type {StoreTransaction} from '../core/StoreTransaction';

export interface SeatContext {
  transaction: StoreTransaction;
  pushSender: PushSender;
}

/** Every change to a departure's bookings reads the departure first, which serialises them. */
export function runDepartureTransaction<Result>(
  {store, pushSender}: ServerDependencies,
  departureId: string,
  body: (context: SeatContext, departure: Departure) => Promise<Result>,
): Promise<Result> {
  return store.runTransaction(async transaction =>
    body(
      {transaction, pushSender},
      await transaction.getRequired(seatPaths.departure(departureId)),
    ),
  );
}

export async function runBookingTransaction<Result>(
  dependencies: ServerDependencies,
  bookingId: string,
  body: (context: SeatContext, departure: Departure, booking: SeatBooking) => Promise<Result>,
): Promise<Result> {
  const path = seatPaths.booking(bookingId);
  const {departureId} = await dependencies.store.getRequired(path);
  return runDepartureTransaction(dependencies, departureId, async (context, departure) =>
    body(context, departure, await context.transaction.getRequired(path)),
  );
}

export function updateDeparture<D extends Departure>(
  {transaction}: SeatContext,
  departure: D,
  changes: Partial<DepartureFields>,
): D {
  transaction.update(seatPaths.departure(departure.id), changes);
  return {...departure, ...changes};
}

export function updateBooking(
  {transaction}: SeatContext,
  booking: SeatBooking,
  changes: Partial<SeatBooking>,
): SeatBooking {
  transaction.update(seatPaths.booking(booking.id), changes);
  return {...booking, ...changes};
}

/** Adds `seatChange` to `seatsLeft`, and moves an offer between `open` and `full`. */
export function changeSeatsLeft(
  context: SeatContext,
  departure: Departure,
  seatChange: number,
): Departure {
  const seatsLeft = departure.seatsLeft + seatChange;
  const isOfferOnSale = departure.kind === 'intercity' && departure.state !== 'departed';
  const offerState = seatsLeft === 0 ? 'full' : 'open';
  return updateDeparture(context, departure, {
    seatsLeft,
    state: isOfferOnSale ? offerState : departure.state,
  });
}

export function assertDepartureState(departure: Departure, ...states: DepartureState[]): void {
  if (!states.includes(departure.state)) {
    const message = `Departure ${departure.id} is ${departure.state}, not ${states.join(' or ')}.`;
    throw new OyenkoError('invalidSeatState', message);
  }
}

export function assertDepartureDriver(departure: Departure, userId: string): void {
  if (departure.driverId !== userId) {
    const message = `User ${userId} is not the driver of departure ${departure.id}.`;
    throw new OyenkoError('permissionDenied', message);
  }
}

export function assertPassenger(booking: SeatBooking, userId: string): void {
  if (booking.userId !== userId) {
    const message = `User ${userId} is not the passenger of booking ${booking.id}.`;
    throw new OyenkoError('permissionDenied', message);
  }
}
