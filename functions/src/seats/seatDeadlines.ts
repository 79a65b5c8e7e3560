import type {Departure} from '@domain/documents/seats';
import {
  queryHeldSeatBookings,
  queryOverdueDepartures,
  queryReleasableNoShows,
} from '@domain/queries/seats';
import {DEPARTURE_TIMEOUT_MS, getEffectiveState} from '@domain/seatRules';
import type {ServerDependencies} from '../core/dependencies';
import {processMatches} from '../core/processMatches';
import {releaseNoShow} from './bookingEndings';
import {cancelDeparture, endOverdueJourney} from './departureEndings';
import {
  runBookingTransaction,
  runDepartureTransaction,
  updateDeparture,
  type SeatContext,
} from './seatContext';
import {notifyDepartureDriver, notifyPassenger} from './seatNotifications';

async function decideShuttle(context: SeatContext, shuttle: Departure): Promise<void> {
  const {transaction} = context;
  if (getEffectiveState(shuttle, transaction.now) === 'cancelled') {
    await cancelDeparture(context, shuttle, 'belowMinimum');
    return;
  }
  const deadlineAt = shuttle.departAt + DEPARTURE_TIMEOUT_MS;
  updateDeparture(context, shuttle, {state: 'confirmed', deadlineAt});
  notifyDepartureDriver(context, shuttle, 'confirmed');
  for (const booking of await transaction.query(queryHeldSeatBookings(shuttle.id))) {
    notifyPassenger(context, booking, 'confirmed');
  }
}

async function applyDeadline(context: SeatContext, departure: Departure): Promise<void> {
  // Another run, or the driver, may have acted since the query.
  if (departure.deadlineAt === null || context.transaction.now < departure.deadlineAt) {
    return;
  }
  if (departure.kind === 'shuttle' && departure.state === 'open') {
    await decideShuttle(context, departure);
  } else if (departure.state === 'departed') {
    await endOverdueJourney(context, departure);
  } else {
    await cancelDeparture(context, departure, 'departureTimeout');
  }
}

/** Confirms or cancels shuttles at 48 hours, and ends departures that never left or arrived. */
export function applyDepartureDeadlines(dependencies: ServerDependencies): Promise<void> {
  const {store, clock} = dependencies;
  return processMatches(store, queryOverdueDepartures(clock.now()), ({id}) =>
    runDepartureTransaction(dependencies, id, applyDeadline),
  );
}

export function releaseNoShowHolds(dependencies: ServerDependencies): Promise<void> {
  const {store, clock} = dependencies;
  return processMatches(store, queryReleasableNoShows(clock.now()), ({id}) =>
    runBookingTransaction(dependencies, id, async (context, _departure, booking) => {
      if (booking.releaseAt !== null) {
        await releaseNoShow(context, booking);
      }
    }),
  );
}
