import {HOUR_MS, MINUTE_MS} from '../../../domain/time';
import {
  CANCELLATION_FEE_UNITS,
  endBooking,
  isActive,
  markDisputed,
  runBooking,
  runCall,
  type ModelTrip,
  type Operation,
  type Scenario,
} from './scenario';

const FARE_UNITS = {ride: 1200, delivery: 600};
const MAX_ACTIVE_COUNTS = {ride: 1, delivery: 3};
const DRIVEN_STATES = ['accepted', 'arriving', 'in_progress', 'completed'] as const;

export const bookTrip: Operation = async (scenario, choose) => {
  const {backend, trips, time} = scenario;
  const payer = choose(scenario.riders)!;
  const kind = choose(['ride', 'delivery'] as const)!;
  const activeTrips = trips.filter(
    trip => isActive(trip) && trip.payer === payer && trip.refType === kind,
  );
  if (activeTrips.length >= MAX_ACTIVE_COUNTS[kind]) {
    return false;
  }
  const tripId = backend.store.createId();
  const seed = {...scenario.route, tripId};
  const booking = await runBooking(
    scenario,
    {refType: kind, refId: tripId, payer, amount: FARE_UNITS[kind] * scenario.unit},
    () => (kind === 'ride' ? backend.bookRide(payer, seed) : backend.bookDelivery(payer, seed)),
  );
  if (booking) {
    trips.push({
      ...booking,
      reference: {kind, tripId},
      state: 'requested',
      deadlineAt: time.now + 5 * MINUTE_MS,
    });
  }
  return true;
};

/** Takes a trip one or more steps towards completion. */
export const driveTrip: Operation = async (scenario, choose) => {
  const {backend, time} = scenario;
  const activeTrips = scenario.trips.filter(isActive);
  const freeDriver = scenario.drivers.find(
    driver => !activeTrips.some(trip => trip.driver === driver),
  );
  const trip = choose(activeTrips.filter(candidate => candidate.driver ?? freeDriver));
  if (!trip) {
    return false;
  }
  const laterStates = DRIVEN_STATES.slice(
    DRIVEN_STATES.findIndex(state => state === trip.state) + 1,
  );
  trip.state = choose([...laterStates, 'completed'] as const)!;
  trip.driver ??= freeDriver!;
  trip.acceptedAt ??= time.now;
  trip.arrivedAt ??= trip.state === 'accepted' ? undefined : time.now;
  trip.deadlineAt =
    trip.state === 'in_progress' ? time.now + 3 * HOUR_MS : trip.acceptedAt + 30 * MINUTE_MS;
  await backend.driveTrip(trip.driver, trip.reference, trip.state);
  if (trip.state === 'completed') {
    endBooking(scenario, trip, trip.hold.amount);
    scenario.replays.push(() => backend.call(trip.payer, 'confirmTripEnd', trip.reference));
  }
  return true;
};

function getCancellationFee({time, unit}: Scenario, trip: ModelTrip): number {
  const {state, acceptedAt = 0, arrivedAt = time.now} = trip;
  const isDriverLate = arrivedAt >= acceptedAt + 10 * MINUTE_MS;
  return state === 'requested' || isDriverLate ? 0 : CANCELLATION_FEE_UNITS * unit;
}

export const cancelTrip: Operation = async (scenario, choose) => {
  const trip = choose(
    scenario.trips.filter(candidate => isActive(candidate) && candidate.state !== 'in_progress'),
  );
  if (!trip) {
    return false;
  }
  const expectedFee = getCancellationFee(scenario, trip);
  await runCall(scenario, () =>
    scenario.backend.call(trip.payer, 'cancelTrip', {
      ...trip.reference,
      reason: 'other',
      expectedFee,
    }),
  );
  endBooking(scenario, trip, expectedFee);
  return true;
};

export function predictTripTimeouts(scenario: Scenario): void {
  for (const trip of scenario.trips.filter(isActive)) {
    if (scenario.time.now >= trip.deadlineAt) {
      if (trip.state === 'in_progress') {
        markDisputed(trip);
      }
      endBooking(scenario, trip, 0);
    }
  }
}
