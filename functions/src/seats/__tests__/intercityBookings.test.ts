import {bookingPaths} from '@domain/documents/booking';
import {userPaths} from '@domain/documents/user';
import {queryIntercityOffers} from '@domain/queries/seats';
import {getDayRange} from '@domain/seatRules';
import {DAY_MS, HOUR_MS, MINUTE_MS} from '@domain/time';
import {boardWithPin, seedOffer} from '../../../../dev/seed/departures';
import {backend, setUpBackend} from '../../../../dev/testing/handlerBackend';
import {arrangeOffer, arrangeSeatBooking, getDeparture} from '../../../../dev/testing/seatFixtures';

setUpBackend();

describe('creating an offer', () => {
  test.each([
    ['a departure in the past', {departAt: Date.UTC(2027, 0, 13, 8)}, 'scheduledInPast'],
    ['a departure a year ahead', {departAt: Date.UTC(2028, 0, 13)}, 'scheduledTooFarAhead'],
    ['15 seats', {seats: 15}, 'invalidRequest'],
    ['a price of zero', {pricePerSeat: 0}, 'seatPriceOutOfRange'],
    ['an unknown meeting landmark', {meetingLandmarkId: 'nowhere'}, 'landmarkUnavailable'],
  ])('refuses %s', async (_description, seed, code) => {
    await expect(arrangeOffer(backend, seed)).rejects.toMatchObject({code});
  });

  test('refuses a route between two currencies', async () => {
    const {id: destinationCampusId} = await backend.createCampus({template: 'ug-legon'});

    const creation = arrangeOffer(backend, {destinationCampusId});

    await expect(creation).rejects.toMatchObject({code: 'seatCurrencyMismatch'});
  });

  test('refuses a route that ends where it starts', async () => {
    const creation = arrangeOffer(backend, {destinationCampusId: backend.campus.id});

    await expect(creation).rejects.toMatchObject({code: 'sameCampus'});
  });

  test('refuses more seats than the vehicle has', async () => {
    const {id: destinationCampusId} = await backend.createCampus({template: 'oau'});
    const driver = await backend.createDriver({vehicle: {seats: 3}});

    const creation = seedOffer(backend.dependencies, driver, {destinationCampusId, seats: 4});

    await expect(creation).rejects.toMatchObject({code: 'vehicleTooSmall'});
  });

  test.each(['student', 'guest'] as const)('refuses a %s who is not a driver', async role => {
    const user = await backend.createRider({role});

    const creation = seedOffer(backend.dependencies, user, {destinationCampusId: 'oau'});

    await expect(creation).rejects.toMatchObject({code: 'driverNotApproved'});
  });

  test('a replay keeps the seats that were booked meanwhile', async () => {
    const {driver, destination, departureId} = await arrangeOffer(backend);
    await arrangeSeatBooking(backend, departureId);

    await seedOffer(backend.dependencies, driver, {
      departureId,
      destinationCampusId: destination.id,
    });

    expect(await getDeparture(backend, departureId)).toMatchObject({seatsLeft: 3});
  });
});

describe('booking', () => {
  test('holds the fare of every seat', async () => {
    const {departureId} = await arrangeOffer(backend);

    const {passenger} = await arrangeSeatBooking(backend, departureId, {seats: 2});

    expect(await backend.getBalances(passenger)).toEqual({available: 100_000, held: 400_000});
  });

  test('appears in Activity', async () => {
    const {departureId} = await arrangeOffer(backend);

    const {passenger} = await arrangeSeatBooking(backend, departureId);

    const collection = bookingPaths.activity(passenger.id);
    expect(await backend.store.query({collection, limit: 5})).toMatchObject([
      {product: 'intercity', destination: 'OAU, Ile-Ife', status: 'active', amount: 200_000},
    ]);
  });

  test('notifies both parties', async () => {
    const {driver, departureId} = await arrangeOffer(backend);

    const {passenger} = await arrangeSeatBooking(backend, departureId);

    expect(backend.getPushTitles(passenger)).toEqual(['1 seat booked']);
    expect(backend.getPushTitles(driver)).toEqual(['Ada O. booked 1 seat']);
  });

  test('a replay holds the fare once', async () => {
    const {departureId} = await arrangeOffer(backend, {seats: 1});
    const {passenger, bookingId} = await arrangeSeatBooking(backend, departureId);

    await arrangeSeatBooking(backend, departureId, {passenger, bookingId});

    expect(await backend.getBalances(passenger)).toEqual({available: 300_000, held: 200_000});
  });

  test('a guest pays the surcharge', async () => {
    const {departureId} = await arrangeOffer(backend);
    const passenger = await backend.createRider({role: 'guest'});

    await arrangeSeatBooking(backend, departureId, {passenger});

    expect(await backend.getBalances(passenger)).toEqual({available: 260_000, held: 240_000});
  });

  test('too small a balance reports the shortfall and takes no seat', async () => {
    const {departureId} = await arrangeOffer(backend);

    const booking = arrangeSeatBooking(backend, departureId, {seats: 3});

    await expect(booking).rejects.toMatchObject({details: {shortfall: 100_000}});
    expect(await getDeparture(backend, departureId)).toMatchObject({seatsLeft: 4});
  });

  test.each([
    ['more seats than are left', {seats: 2}, 'notEnoughSeats'],
    ['another total than the server’s', {expectedTotal: 100}, 'fareChanged'],
    ['a referral code', {referralCode: 'KEMI42'}, 'invalidRequest'],
  ])('refuses %s', async (_description, seed, code) => {
    const {departureId} = await arrangeOffer(backend, {seats: 1});

    await expect(arrangeSeatBooking(backend, departureId, seed)).rejects.toMatchObject({code});
  });

  test('refuses a wallet in another currency', async () => {
    const {departureId} = await arrangeOffer(backend);
    const {id: campusId} = await backend.createCampus({template: 'ug-legon'});
    const passenger = await backend.createRider({campusId});

    const booking = arrangeSeatBooking(backend, departureId, {passenger});

    await expect(booking).rejects.toMatchObject({code: 'seatCurrencyMismatch'});
  });

  test('refuses an offer whose time has passed', async () => {
    const {departureId} = await arrangeOffer(backend);
    backend.advanceClock(3 * DAY_MS);

    const booking = arrangeSeatBooking(backend, departureId);

    await expect(booking).rejects.toMatchObject({code: 'departureUnavailable'});
  });

  test('refuses the offer’s own driver', async () => {
    const {driver, departureId} = await arrangeOffer(backend);

    const booking = arrangeSeatBooking(backend, departureId, {passenger: driver});

    await expect(booking).rejects.toMatchObject({code: 'ownDeparture'});
  });

  test('refuses a suspended user', async () => {
    const {departureId} = await arrangeOffer(backend);
    const passenger = await backend.createRider();
    await backend.store.update(userPaths.user(passenger.id), {isSuspended: true});

    const booking = arrangeSeatBooking(backend, departureId, {passenger});

    await expect(booking).rejects.toMatchObject({code: 'accountSuspended'});
  });
});

describe('cancelling', () => {
  async function arrangeBookedOffer() {
    const offer = await arrangeOffer(backend, {seats: 1});
    return {...offer, ...(await arrangeSeatBooking(backend, offer.departureId))};
  }

  test('a passenger gets a full refund until 24 hours before departure', async () => {
    const {passenger, bookingId} = await arrangeBookedOffer();
    backend.advanceClock(2 * DAY_MS);

    await backend.call(passenger, 'cancelSeatBooking', {bookingId, expectedFee: 0});

    expect(await backend.getBalances(passenger)).toEqual({available: 500_000, held: 0});
  });

  test('within 24 hours the driver receives the fee', async () => {
    const {driver, passenger, bookingId} = await arrangeBookedOffer();
    backend.advanceClock(2 * DAY_MS + 1);

    await backend.call(passenger, 'cancelSeatBooking', {bookingId, expectedFee: 5_000});

    expect(await backend.getBalances(passenger)).toEqual({available: 495_000, held: 0});
    expect(await backend.getBalances(driver)).toEqual({available: 5_000, held: 0});
  });

  test('a fee that the passenger has not seen is refused', async () => {
    const {passenger, bookingId} = await arrangeBookedOffer();
    backend.advanceClock(2 * DAY_MS + 1);

    const cancellation = backend.call(passenger, 'cancelSeatBooking', {bookingId, expectedFee: 0});

    await expect(cancellation).rejects.toMatchObject({code: 'seatFeeChanged'});
  });

  test('a cancelled seat reopens a full offer, once', async () => {
    const {departureId, passenger, bookingId} = await arrangeBookedOffer();
    expect(await getDeparture(backend, departureId)).toMatchObject({state: 'full'});

    await backend.call(passenger, 'cancelSeatBooking', {bookingId, expectedFee: 0});
    await backend.call(passenger, 'cancelSeatBooking', {bookingId, expectedFee: 0});

    expect(await getDeparture(backend, departureId)).toMatchObject({state: 'open', seatsLeft: 1});
  });

  test('a passenger who has boarded cannot cancel', async () => {
    const {driver, passenger, bookingId} = await arrangeBookedOffer();
    await boardWithPin(backend.dependencies, driver, bookingId);

    const cancellation = backend.call(passenger, 'cancelSeatBooking', {bookingId, expectedFee: 0});

    await expect(cancellation).rejects.toMatchObject({code: 'seatNotCancellable'});
  });

  test('only the passenger cancels a booking', async () => {
    const {driver, bookingId} = await arrangeBookedOffer();

    const cancellation = backend.call(driver, 'cancelSeatBooking', {bookingId, expectedFee: 0});

    await expect(cancellation).rejects.toMatchObject({code: 'permissionDenied'});
  });

  test('a driver who cancels an hour before departure refunds in full', async () => {
    const {driver, departureId, passenger} = await arrangeBookedOffer();
    backend.advanceClock(3 * DAY_MS - HOUR_MS);

    await backend.call(driver, 'cancelIntercityOffer', {departureId});

    expect(await backend.getBalances(passenger)).toEqual({available: 500_000, held: 0});
  });

  test('only the driver cancels an offer', async () => {
    const {departureId, passenger} = await arrangeBookedOffer();

    const cancellation = backend.call(passenger, 'cancelIntercityOffer', {departureId});

    await expect(cancellation).rejects.toMatchObject({code: 'permissionDenied'});
  });
});

describe.each([
  {city: 'Lagos', origin: 'unilag', destination: 'oau', midnight: Date.UTC(2027, 0, 14, 23)},
  {city: 'Accra', origin: 'ug-legon', destination: 'knust', midnight: Date.UTC(2027, 0, 15, 0)},
] as const)('the date filter in $city', ({origin, destination, midnight}) => {
  test('15 January runs from its midnight to the minute before the next', async () => {
    const campus = await backend.createCampus({template: origin});
    const {id: destinationCampusId} = await backend.createCampus({template: destination});
    const driver = await backend.createDriver({campusId: campus.id});
    const lastMinute = midnight + DAY_MS - MINUTE_MS;
    for (const departAt of [midnight - MINUTE_MS, midnight, lastMinute, midnight + DAY_MS]) {
      const seed = {destinationCampusId, departAt, pricePerSeat: 10_000};
      await seedOffer(backend.dependencies, driver, seed);
    }

    const {startAt, endAt} = getDayRange(Date.UTC(2027, 0, 15, 12), campus.timeZone);
    const offers = await backend.store.query(queryIntercityOffers(campus.id, startAt, endAt));

    expect(offers.map(offer => offer.departAt)).toEqual([midnight, lastMinute]);
  });
});
