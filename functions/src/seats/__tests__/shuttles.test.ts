import {auditPaths} from '@domain/documents/audit';
import {chatPaths} from '@domain/documents/chat';
import {seatPaths} from '@domain/documents/seats';
import {queryShuttlesNeedingDriver} from '@domain/queries/seats';
import {DAY_MS, HOUR_MS} from '@domain/time';
import {
  driveDeparture,
  seedEvent,
  seedShuttle,
  type ShuttleSeed,
} from '../../../../dev/seed/departures';
import {backend, setUpBackend, TEST_START_TIME} from '../../../../dev/testing/handlerBackend';
import {
  arrangeSeatBooking,
  arrangeShuttle,
  getDeparture,
  getSeatBooking,
} from '../../../../dev/testing/seatFixtures';
import {withdrawDriverFromDepartures} from '../seatAccounts';

setUpBackend();

/** From the start of a test to 48 hours before the default shuttle. */
const DECISION_DELAY_MS = 3 * DAY_MS - HOUR_MS;
const EVENT_START_TIME = TEST_START_TIME + 5 * DAY_MS;

async function arrangeBookedShuttle(seats: number, seed?: ShuttleSeed) {
  const shuttle = await arrangeShuttle(backend, seed);
  const booking = await arrangeSeatBooking(backend, shuttle.departureId, {seats});
  return {...shuttle, ...booking, campusId: backend.campus.id};
}

function runDecision() {
  backend.advanceClock(DECISION_DELAY_MS);
  return backend.runJob('applyDepartureDeadlines');
}

describe.each([
  {percent: 0, seats: 2, hasCode: false, total: 60_000},
  {percent: 10, seats: 3, hasCode: false, total: 81_000},
  {percent: 10, seats: 1, hasCode: true, total: 27_000},
  {percent: 20, seats: 3, hasCode: true, total: 72_000},
])('$percent% discount (seats: $seats, code: $hasCode)', ({seats, hasCode, total}) => {
  async function bookWithDiscount() {
    const {driver, departureId} = await arrangeShuttle(backend);
    const referralCode = hasCode ? driver.referralCode : null;
    return arrangeSeatBooking(backend, departureId, {seats, referralCode, expectedTotal: total});
  }

  test('holds the discounted total', async () => {
    const {passenger} = await bookWithDiscount();

    expect(await backend.getBalances(passenger)).toMatchObject({held: total});
  });

  test('refunds what was paid', async () => {
    const {passenger, bookingId} = await bookWithDiscount();

    await backend.call(passenger, 'cancelSeatBooking', {bookingId, expectedFee: 0});

    expect((await backend.getLedgerRows(passenger)).at(-1)).toMatchObject({
      kind: 'refund',
      amount: total,
      availableAfter: 500_000,
    });
  });
});

describe('referral codes', () => {
  test('a code is recognised in lowercase and with spaces', async () => {
    const [user, friend] = await Promise.all([backend.createRider(), backend.createRider()]);

    const code = ` ${friend.referralCode.toLowerCase()} `;

    expect(await backend.call(user, 'checkReferralCode', {code})).toEqual({status: 'valid'});
  });

  test.each(['000000', '', 'a/b/c'])('"%s" is unknown', async code => {
    const user = await backend.createRider();

    expect(await backend.call(user, 'checkReferralCode', {code})).toEqual({status: 'unknown'});
  });

  test('a booking with one’s own code is refused', async () => {
    const {departureId} = await arrangeShuttle(backend);
    const passenger = await backend.createRider();

    const {referralCode} = passenger;
    const booking = arrangeSeatBooking(backend, departureId, {passenger, referralCode});

    await expect(booking).rejects.toMatchObject({code: 'ownReferralCode'});
  });
});

describe('48 hours before departure', () => {
  test('a shuttle below its minimum is cancelled and refunded', async () => {
    const {departureId, passenger} = await arrangeBookedShuttle(1);

    await runDecision();

    expect(await getDeparture(backend, departureId)).toMatchObject({state: 'cancelled'});
    expect(await backend.getBalances(passenger)).toEqual({available: 500_000, held: 0});
  });

  test('a shuttle at its minimum is confirmed', async () => {
    const {departureId, passenger} = await arrangeBookedShuttle(2);

    await runDecision();

    expect(await getDeparture(backend, departureId)).toMatchObject({state: 'confirmed'});
    expect(backend.getPushTitles(passenger)).toContain('Your shuttle is confirmed');
  });

  test('nothing is decided a millisecond earlier', async () => {
    const {departureId} = await arrangeShuttle(backend);
    backend.advanceClock(-1);

    await runDecision();

    expect(await getDeparture(backend, departureId)).toMatchObject({state: 'open'});
  });

  test('a booking cannot be cancelled, even before the job has run', async () => {
    const {passenger, bookingId} = await arrangeBookedShuttle(2);
    backend.advanceClock(DECISION_DELAY_MS);

    const cancellation = backend.call(passenger, 'cancelSeatBooking', {bookingId, expectedFee: 0});

    await expect(cancellation).rejects.toMatchObject({code: 'seatNotCancellable'});
  });

  test('a confirmed shuttle still sells its free seats', async () => {
    const {departureId} = await arrangeBookedShuttle(2);
    await runDecision();

    await arrangeSeatBooking(backend, departureId, {seats: 2});

    const shuttle = await getDeparture(backend, departureId);
    expect(shuttle).toMatchObject({state: 'confirmed', seatsLeft: 0});
  });

  test('the driver of a confirmed shuttle is paid on completion', async () => {
    const {driver, departureId} = await arrangeBookedShuttle(3);
    await runDecision();

    await driveDeparture(backend.dependencies, driver, departureId, 'completed');

    expect(await backend.getBalances(driver)).toEqual({available: 81_000, held: 0});
  });

  test('an unconfirmed shuttle cannot board', async () => {
    const {driver, departureId} = await arrangeBookedShuttle(3);

    const journey = driveDeparture(backend.dependencies, driver, departureId, 'departed');

    await expect(journey).rejects.toMatchObject({code: 'invalidSeatState'});
  });
});

describe('the event editor', () => {
  test.each([
    ['exactly 48 hours ahead', {departAt: TEST_START_TIME + 2 * DAY_MS}, 'shuttleTooSoon'],
    ['a day before its event', {departAt: EVENT_START_TIME - DAY_MS}, 'shuttleFarFromEvent'],
    ['with a minimum above its seats', {minSeats: 5}, 'invalidRequest'],
    ['with more seats than the vehicle', {seats: 15}, 'vehicleTooSmall'],
  ])('refuses a shuttle %s', async (_description, seed, code) => {
    await expect(arrangeShuttle(backend, seed)).rejects.toMatchObject({code});
  });

  test('refuses a shuttle whose driver is not approved', async () => {
    const {id: driverId} = await backend.createRider();

    const creation = arrangeShuttle(backend, {driverId});

    await expect(creation).rejects.toMatchObject({code: 'driverNotApproved'});
  });

  test('refuses a new price for a booked shuttle', async () => {
    const {admin, driver, eventId, departureId} = await arrangeBookedShuttle(1);

    const seed = {eventId, departureId, driverId: driver.id, pricePerSeat: 50_000};
    const edit = seedShuttle(backend.dependencies, admin, seed);

    await expect(edit).rejects.toMatchObject({code: 'shuttleHasBookings'});
  });

  test('refuses a new venue once a shuttle is booked', async () => {
    const {admin, eventId} = await arrangeBookedShuttle(1);

    const edit = seedEvent(backend.dependencies, admin, {eventId, venueLandmarkId: 'guest-house'});

    await expect(edit).rejects.toMatchObject({code: 'eventHasBookings'});
  });

  test('moves unbooked shuttles to a new venue', async () => {
    const {admin, eventId, departureId} = await arrangeShuttle(backend);

    await seedEvent(backend.dependencies, admin, {eventId, venueLandmarkId: 'guest-house'});

    expect(await getDeparture(backend, departureId)).toMatchObject({destination: 'Guest House'});
  });

  test('refuses another campus’s event, although the admin names their own campus', async () => {
    const {eventId} = await arrangeShuttle(backend);
    const {id: campusId} = await backend.createCampus();
    const otherAdmin = await backend.createAdmin({campusId});

    const cancellation = backend.call(otherAdmin, 'cancelEvent', {campusId, eventId});

    await expect(cancellation).rejects.toMatchObject({code: 'permissionDenied'});
  });

  test('cancelling an event refunds the bookings of every shuttle', async () => {
    const {admin, driver, campusId, eventId, passenger} = await arrangeBookedShuttle(2);
    const secondId = await seedShuttle(backend.dependencies, admin, {eventId, driverId: driver.id});
    await arrangeSeatBooking(backend, secondId, {passenger, seats: 3});

    await backend.call(admin, 'cancelEvent', {campusId, eventId});

    expect(await backend.store.get(seatPaths.event(eventId))).toMatchObject({isCancelled: true});
    expect(await backend.getBalances(passenger)).toEqual({available: 500_000, held: 0});
  });

  test('cancelling a confirmed shuttle refunds its bookings', async () => {
    const {admin, campusId, departureId, passenger} = await arrangeBookedShuttle(2);
    await runDecision();

    await backend.call(admin, 'cancelShuttle', {campusId, departureId});

    expect(await backend.getBalances(passenger)).toEqual({available: 500_000, held: 0});
  });

  test('each change is audited once', async () => {
    const {admin, campusId, eventId} = await arrangeBookedShuttle(1);

    await backend.call(admin, 'cancelEvent', {campusId, eventId});
    await backend.call(admin, 'cancelEvent', {campusId, eventId});

    const entries = await backend.store.query({collection: auditPaths.entries, limit: 10});
    expect(entries.map(entry => entry.summary).sort()).toEqual([
      'Added a shuttle',
      'Cancelled an event',
      'Created an event',
    ]);
  });
});

describe('a change of driver', () => {
  async function arrangeNewDriver(vehicleSeats = 4) {
    const shuttle = await arrangeBookedShuttle(2);
    const {admin, campusId, departureId} = shuttle;
    const newDriver = await backend.createDriver({vehicle: {seats: vehicleSeats}});
    const request = {campusId, departureId, driverId: newDriver.id};
    const assignDriver = () => backend.call(admin, 'assignShuttleDriver', request);
    return {...shuttle, newDriver, assignDriver};
  }

  test('a withdrawn driver’s shuttle keeps its bookings and needs a driver', async () => {
    const {driver, campusId, departureId} = await arrangeBookedShuttle(2);

    await withdrawDriverFromDepartures(backend.dependencies, driver.id);

    const shuttles = await backend.store.query(queryShuttlesNeedingDriver(campusId));
    expect(shuttles).toMatchObject([{id: departureId, state: 'open', seatsLeft: 2}]);
  });

  test('gives the new driver five PIN attempts', async () => {
    const {bookingId, assignDriver} = await arrangeNewDriver();
    await backend.store.update(seatPaths.pin(bookingId), {failedAttemptIds: ['a', 'b', 'c', 'd']});

    await assignDriver();

    const {failedAttemptIds} = await backend.store.getRequired(seatPaths.pin(bookingId));
    expect(failedAttemptIds).toEqual([]);
  });

  test('pays the new driver', async () => {
    const {driver, departureId, newDriver, assignDriver} = await arrangeNewDriver();
    await withdrawDriverFromDepartures(backend.dependencies, driver.id);

    await assignDriver();
    await runDecision();
    await driveDeparture(backend.dependencies, newDriver, departureId, 'completed');

    expect(await backend.getBalances(newDriver)).toEqual({available: 60_000, held: 0});
  });

  test('removes the former driver from the passenger’s chat', async () => {
    const {passenger, bookingId, assignDriver} = await arrangeNewDriver();
    const {conversationId} = await getSeatBooking(backend, bookingId);

    await assignDriver();

    const conversation = await backend.store.get(chatPaths.conversation(conversationId!));
    expect(conversation).toMatchObject({memberIds: [passenger.id]});
  });

  test('shrinks the shuttle to a smaller vehicle', async () => {
    const {departureId, assignDriver} = await arrangeNewDriver(3);

    await assignDriver();

    expect(await getDeparture(backend, departureId)).toMatchObject({seatsTotal: 3, seatsLeft: 1});
  });

  test('refuses a vehicle that the booked seats do not fit', async () => {
    const {assignDriver} = await arrangeNewDriver(1);

    await expect(assignDriver()).rejects.toMatchObject({code: 'vehicleTooSmall'});
  });
});
