import {seatPaths} from '@domain/documents/seats';
import {
  queryActiveDepartures,
  queryDriverBookings,
  queryEndedDepartures,
  queryPassengerBookings,
} from '@domain/queries/seats';
import {isAwaitingDeparture} from '@domain/seatRules';
import type {ServerDependencies} from '../core/dependencies';
import {processMatches} from '../core/processMatches';
import {anonymizeDriver, DELETED_PARTY} from '../users/deletedParties';
import {cancelDeparture} from './departureEndings';
import {runDepartureTransaction} from './seatContext';
import {replaceShuttleDriver} from './shuttleDrivers';

/**
 * Call after a suspension has committed. Offers are cancelled and refunded, shuttles wait for a new
 * driver, and a journey in progress continues. It is safe to repeat.
 */
export function withdrawDriverFromDepartures(
  dependencies: ServerDependencies,
  driverId: string,
): Promise<void> {
  return processMatches(dependencies.store, queryActiveDepartures(driverId), ({id}) =>
    runDepartureTransaction(dependencies, id, async (context, departure) => {
      if (departure.driverId !== driverId || !isAwaitingDeparture(departure.state)) {
        return;
      }
      if (departure.kind === 'intercity') {
        await cancelDeparture(context, departure, 'driverSuspended');
      } else {
        await replaceShuttleDriver(context, departure, null);
      }
    }),
  );
}

/** Removes the user's name, rating, plate and PINs from ended bookings and departures. */
export async function eraseSeatIdentity(
  {store}: ServerDependencies,
  userId: string,
): Promise<void> {
  await processMatches(store, queryPassengerBookings(userId), async ({id}) => {
    await store.update(seatPaths.booking(id), {passenger: DELETED_PARTY, referralCode: null});
    await store.delete(seatPaths.pin(id));
  });
  await processMatches(store, queryDriverBookings(userId), ({id, driver}) =>
    store.update(seatPaths.booking(id), {driver: anonymizeDriver(driver)}),
  );
  await processMatches(store, queryEndedDepartures(userId), ({id, driver}) =>
    store.update(seatPaths.departure(id), {driver: anonymizeDriver(driver)}),
  );
}
