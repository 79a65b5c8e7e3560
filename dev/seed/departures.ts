import type {CallableRequest} from '@domain/callables';
import {seatPaths} from '@domain/documents/seats';
import type {UserAccount} from '@domain/documents/user';
import {isGuestSurchargeDue} from '@domain/fares';
import {queryHeldSeatBookings} from '@domain/queries/seats';
import {calculateSeatFare} from '@domain/seatRules';
import {DAY_MS, HOUR_MS} from '@domain/time';
import type {ServerDependencies} from '../../functions/src/core/dependencies';
import {callAs} from '../server/callAs';

export type OfferSeed = Partial<CallableRequest<'createIntercityOffer'>>;
export type EventSeed = Partial<CallableRequest<'saveEvent'>>;
export type ShuttleSeed = Partial<CallableRequest<'saveShuttle'>>;
export type SeatBookingSeed = Partial<CallableRequest<'bookSeats'>>;

/** Returns the departure's id. Defaults to 4 seats at ₦2,000 from Main Gate, in 3 days. */
export async function seedOffer(
  dependencies: ServerDependencies,
  driver: UserAccount,
  seed: OfferSeed & {destinationCampusId: string},
): Promise<string> {
  const request = {
    departureId: dependencies.store.createId(),
    originCampusId: driver.campusId,
    meetingLandmarkId: 'main-gate',
    departAt: dependencies.clock.now() + 3 * DAY_MS,
    seats: 4,
    pricePerSeat: 200_000,
    ...seed,
  };
  await callAs(dependencies, driver, 'createIntercityOffer', request);
  return request.departureId;
}

/** Returns the event's id. Defaults to Freshers’ Night at Multipurpose Hall, in 5 days. */
export async function seedEvent(
  dependencies: ServerDependencies,
  admin: UserAccount,
  seed: EventSeed = {},
): Promise<string> {
  const request = {
    campusId: admin.campusId,
    eventId: dependencies.store.createId(),
    title: 'Freshers’ Night',
    description: '',
    startsAt: dependencies.clock.now() + 5 * DAY_MS,
    venueLandmarkId: 'multipurpose-hall',
    ...seed,
  };
  await callAs(dependencies, admin, 'saveEvent', request);
  return request.eventId;
}

/**
 * Returns the departure's id. Defaults to 4 seats (minimum 2) at ₦300 from Main Gate, an hour
 * before the event.
 */
export async function seedShuttle(
  dependencies: ServerDependencies,
  admin: UserAccount,
  seed: ShuttleSeed & {eventId: string; driverId: string},
): Promise<string> {
  const {campusId, startsAt} = await dependencies.store.getRequired(seatPaths.event(seed.eventId));
  const request = {
    campusId,
    departureId: dependencies.store.createId(),
    meetingLandmarkId: 'main-gate',
    departAt: startsAt - HOUR_MS,
    seats: 4,
    minSeats: 2,
    pricePerSeat: 30_000,
    ...seed,
  };
  await callAs(dependencies, admin, 'saveShuttle', request);
  return request.departureId;
}

/** Returns the booking's id. Defaults to one seat without a referral code. */
export async function seedSeatBooking(
  dependencies: ServerDependencies,
  passenger: UserAccount,
  departureId: string,
  seed: SeatBookingSeed = {},
): Promise<string> {
  const {store} = dependencies;
  const {bookingId = store.createId(), seats = 1, referralCode = null} = seed;
  const fare = calculateSeatFare(await store.getRequired(seatPaths.departure(departureId)), {
    seats,
    hasReferral: referralCode !== null,
    paysGuestSurcharge: isGuestSurchargeDue(passenger),
  });
  const {expectedTotal = fare.total} = seed;
  const request = {bookingId, departureId, seats, referralCode, expectedTotal};
  await callAs(dependencies, passenger, 'bookSeats', request);
  return bookingId;
}

export async function boardWithPin(
  dependencies: ServerDependencies,
  driver: UserAccount,
  bookingId: string,
): Promise<void> {
  const {pin} = await dependencies.store.getRequired(seatPaths.pin(bookingId));
  const pinAttempt = {pin, attemptId: dependencies.store.createId()};
  await callAs(dependencies, driver, 'boardPassenger', {bookingId, pinAttempt});
}

/** Boards every passenger of an offer or a confirmed shuttle, and takes it to `targetState`. */
export async function driveDeparture(
  dependencies: ServerDependencies,
  driver: UserAccount,
  departureId: string,
  targetState: 'departed' | 'completed',
): Promise<void> {
  for (const {id} of await dependencies.store.query(queryHeldSeatBookings(departureId))) {
    await boardWithPin(dependencies, driver, id);
  }
  await callAs(dependencies, driver, 'startDeparture', {departureId});
  if (targetState === 'completed') {
    await callAs(dependencies, driver, 'completeDeparture', {departureId});
  }
}
