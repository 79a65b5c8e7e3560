import {seatPaths} from '../../domain/documents/seats';
import type {UserAccount} from '../../domain/documents/user';
import {
  seedEvent,
  seedOffer,
  seedSeatBooking,
  seedShuttle,
  type OfferSeed,
  type SeatBookingSeed,
  type ShuttleSeed,
} from '../seed/departures';
import type {TestBackend} from './TestBackend';

export const MINIBUS = {type: 'bus', make: 'Toyota Hiace', colour: 'White', seats: 14} as const;

/** A new minibus driver's offer to a private copy of OAU: 4 seats at ₦2,000, in 3 days. */
export async function arrangeOffer(backend: TestBackend, seed: OfferSeed = {}) {
  const [driver, destination] = await Promise.all([
    backend.createDriver({vehicle: MINIBUS}),
    backend.createCampus({template: 'oau'}),
  ]);
  const offerSeed = {destinationCampusId: destination.id, ...seed};
  return {
    driver,
    destination,
    departureId: await seedOffer(backend.dependencies, driver, offerSeed),
  };
}

/** A new admin's event in 5 days, with a new minibus driver's shuttle: 4 seats (minimum 2) at ₦300. */
export async function arrangeShuttle(backend: TestBackend, seed: ShuttleSeed = {}) {
  const [admin, driver] = await Promise.all([
    backend.createAdmin(),
    backend.createDriver({vehicle: MINIBUS}),
  ]);
  const eventId = await seedEvent(backend.dependencies, admin);
  const shuttleSeed = {eventId, driverId: driver.id, ...seed};
  const departureId = await seedShuttle(backend.dependencies, admin, shuttleSeed);
  return {admin, driver, eventId, departureId};
}

/** A booking by `passenger`, or by a new rider with ₦5,000. */
export async function arrangeSeatBooking(
  backend: TestBackend,
  departureId: string,
  seed: SeatBookingSeed & {passenger?: UserAccount} = {},
) {
  const passenger = seed.passenger ?? (await backend.createRider());
  const bookingId = await seedSeatBooking(backend.dependencies, passenger, departureId, seed);
  return {passenger, bookingId};
}

export function getDeparture(backend: TestBackend, departureId: string) {
  return backend.store.getRequired(seatPaths.departure(departureId));
}

export function getSeatBooking(backend: TestBackend, bookingId: string) {
  return backend.store.getRequired(seatPaths.booking(bookingId));
}
