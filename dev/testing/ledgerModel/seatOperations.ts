import {HOUR_MS} from '../../../domain/time';
import {
  driveDeparture,
  seedEvent,
  seedOffer,
  seedSeatBooking,
  seedShuttle,
} from '../../seed/departures';
import {
  CANCELLATION_FEE_UNITS,
  endBooking,
  isActive,
  runBooking,
  runCall,
  type ModelDeparture,
  type Operation,
  type Scenario,
} from './scenario';

const SEAT_COUNT = 14;
const MIN_SHUTTLE_SEATS = 3;
const SEAT_PRICE_UNITS = 500;

function countBookedSeats({bookings}: ModelDeparture): number {
  return bookings.filter(isActive).reduce((total, booking) => total + booking.seats, 0);
}

function endDeparture(scenario: Scenario, departure: ModelDeparture, isDriverPaid: boolean): void {
  for (const booking of departure.bookings.filter(isActive)) {
    endBooking(scenario, booking, isDriverPaid ? booking.hold.amount : 0);
  }
  scenario.departures = scenario.departures.filter(candidate => candidate !== departure);
}

export const createDeparture: Operation = async (scenario, choose) => {
  const {backend, admin, departures, destinationCampusId, route, time} = scenario;
  const driver = scenario.drivers.find(
    candidate => !departures.some(departure => departure.driver === candidate),
  );
  if (!driver) {
    return false;
  }
  const kind = choose(['offer', 'openShuttle'] as const)!;
  // A shuttle is confirmed or cancelled 48 hours before it leaves, so 3 hours from now.
  const departAt = time.now + (kind === 'offer' ? choose([20, 27])! : 51) * HOUR_MS;
  const seed = {
    departAt,
    seats: SEAT_COUNT,
    pricePerSeat: SEAT_PRICE_UNITS * scenario.unit,
    meetingLandmarkId: route.pickupId,
  };
  let id: string;
  if (kind === 'offer') {
    id = await seedOffer(backend.dependencies, driver, {...seed, destinationCampusId});
  } else {
    const eventId = await seedEvent(backend.dependencies, admin, {
      startsAt: departAt + HOUR_MS,
      venueLandmarkId: route.dropoffId,
    });
    id = await seedShuttle(backend.dependencies, admin, {
      ...seed,
      eventId,
      driverId: driver.id,
      minSeats: MIN_SHUTTLE_SEATS,
    });
  }
  departures.push({id, kind, driver, departAt, bookings: []});
  return true;
};

export const bookSeats: Operation = async (scenario, choose) => {
  const {backend, time} = scenario;
  const seats = choose([1, 2, 3])!;
  const departure = choose(
    scenario.departures.filter(
      candidate =>
        time.now < candidate.departAt && countBookedSeats(candidate) + seats <= SEAT_COUNT,
    ),
  );
  if (!departure) {
    return false;
  }
  const payer = choose(scenario.riders)!;
  const percentPaid = departure.kind !== 'offer' && seats >= 3 ? 90 : 100;
  const amount = (seats * SEAT_PRICE_UNITS * scenario.unit * percentPaid) / 100;
  const bookingId = backend.store.createId();
  const booking = await runBooking(
    scenario,
    {refType: 'seat', refId: bookingId, payer, amount},
    () =>
      seedSeatBooking(backend.dependencies, payer, departure.id, {
        bookingId,
        seats,
        expectedTotal: amount,
      }),
  );
  if (booking) {
    const seatBooking = {...booking, seats, driver: departure.driver};
    departure.bookings.push(seatBooking);
    scenario.seatBookings.push(seatBooking);
  }
  return true;
};

export const cancelSeats: Operation = async (scenario, choose) => {
  const departure = choose(scenario.departures.filter(({kind}) => kind !== 'confirmedShuttle'));
  const booking = choose(departure?.bookings.filter(isActive) ?? []);
  if (!departure || !booking) {
    return false;
  }
  const isLate = scenario.time.now > departure.departAt - 24 * HOUR_MS;
  const expectedFee = isLate ? CANCELLATION_FEE_UNITS * scenario.unit : 0;
  await runCall(scenario, () =>
    scenario.backend.call(booking.payer, 'cancelSeatBooking', {
      bookingId: booking.refId,
      expectedFee,
    }),
  );
  endBooking(scenario, booking, expectedFee);
  return true;
};

export const completeDeparture: Operation = async (scenario, choose) => {
  const {backend} = scenario;
  const departure = choose(
    scenario.departures.filter(
      candidate => candidate.kind !== 'openShuttle' && countBookedSeats(candidate) > 0,
    ),
  );
  if (!departure) {
    return false;
  }
  await driveDeparture(backend.dependencies, departure.driver, departure.id, 'departed');
  await runCall(scenario, () =>
    backend.call(departure.driver, 'completeDeparture', {departureId: departure.id}),
  );
  endDeparture(scenario, departure, true);
  return true;
};

export const cancelDeparture: Operation = async (scenario, choose) => {
  const {backend, admin} = scenario;
  const departure = choose(scenario.departures);
  if (!departure) {
    return false;
  }
  const {id: departureId, kind, driver} = departure;
  await runCall(scenario, () =>
    kind === 'offer'
      ? backend.call(driver, 'cancelIntercityOffer', {departureId})
      : backend.call(admin, 'cancelShuttle', {campusId: admin.campusId, departureId}),
  );
  endDeparture(scenario, departure, false);
  return true;
};

export function predictDepartureDeadlines(scenario: Scenario): void {
  for (const departure of scenario.departures) {
    const isDecisionDue =
      departure.kind === 'openShuttle' && scenario.time.now >= departure.departAt - 48 * HOUR_MS;
    if (isDecisionDue && countBookedSeats(departure) >= MIN_SHUTTLE_SEATS) {
      departure.kind = 'confirmedShuttle';
    } else if (isDecisionDue || scenario.time.now >= departure.departAt + 6 * HOUR_MS) {
      endDeparture(scenario, departure, false);
    }
  }
}
