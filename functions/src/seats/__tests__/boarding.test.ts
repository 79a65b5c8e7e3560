import {disputePaths} from '@domain/documents/dispute';
import {seatPaths} from '@domain/documents/seats';
import {userPaths, type UserAccount} from '@domain/documents/user';
import {DAY_MS, HOUR_MS} from '@domain/time';
import {boardWithPin, driveDeparture} from '../../../../dev/seed/departures';
import {backend, setUpBackend} from '../../../../dev/testing/handlerBackend';
import {
  arrangeOffer,
  arrangeSeatBooking,
  getDeparture,
  getSeatBooking,
} from '../../../../dev/testing/seatFixtures';
import {openSeatDispute} from '../bookingEndings';
import {eraseSeatIdentity, withdrawDriverFromDepartures} from '../seatAccounts';

setUpBackend();

async function arrangeBookedOffer() {
  const offer = await arrangeOffer(backend);
  return {...offer, ...(await arrangeSeatBooking(backend, offer.departureId))};
}

async function driveBookedOffer(targetState: 'departed' | 'completed') {
  const offer = await arrangeBookedOffer();
  await driveDeparture(backend.dependencies, offer.driver, offer.departureId, targetState);
  return offer;
}

async function departOnTimeAndComplete(driver: UserAccount, departureId: string) {
  backend.advanceClock(3 * DAY_MS);
  await backend.call(driver, 'startDeparture', {departureId});
  await backend.call(driver, 'completeDeparture', {departureId});
}

/** A completed journey with one passenger who boarded and one, returned here, who did not. */
async function arrangeNoShow() {
  const {driver, departureId, bookingId} = await arrangeBookedOffer();
  const noShow = await arrangeSeatBooking(backend, departureId);
  await boardWithPin(backend.dependencies, driver, bookingId);
  await departOnTimeAndComplete(driver, departureId);
  return {driver, ...noShow};
}

async function isDeletionBlockedBySeats(user: UserAccount) {
  return (await backend.call(user, 'getDeletionBlockers', {})).blockers.includes('seat');
}

async function enterWrongPin(driver: UserAccount, bookingId: string) {
  const {pin} = await backend.store.getRequired(seatPaths.pin(bookingId));
  const pinAttempt = {pin: pin === '0000' ? '1111' : '0000', attemptId: backend.store.createId()};
  return backend.call(driver, 'boardPassenger', {bookingId, pinAttempt}).catch(error => error.code);
}

describe('boarding', () => {
  test('a wrong PIN boards nobody', async () => {
    const {driver, bookingId} = await arrangeBookedOffer();

    expect(await enterWrongPin(driver, bookingId)).toBe('wrongPin');
    expect(await getSeatBooking(backend, bookingId)).toMatchObject({boardedAt: null});
  });

  test('five wrong PINs open a dispute and keep the hold', async () => {
    const {driver, passenger, bookingId} = await arrangeBookedOffer();

    for (let attempt = 0; attempt < 5; attempt++) {
      await enterWrongPin(driver, bookingId);
    }

    const dispute = await backend.store.get(disputePaths.dispute(`seat-${bookingId}`));
    expect(dispute).toMatchObject({cause: 'pinLockout', status: 'open'});
    expect(await backend.getBalances(passenger)).toEqual({available: 300_000, held: 200_000});
  });

  test('another driver cannot board a passenger', async () => {
    const {bookingId} = await arrangeBookedOffer();

    const boarding = boardWithPin(backend.dependencies, await backend.createDriver(), bookingId);

    await expect(boarding).rejects.toMatchObject({code: 'permissionDenied'});
  });

  test('the driver cannot depart early while a passenger is missing', async () => {
    const {driver, departureId} = await arrangeBookedOffer();

    const start = backend.call(driver, 'startDeparture', {departureId});

    await expect(start).rejects.toMatchObject({code: 'passengersMissing'});
  });

  test('the driver cannot complete before departing', async () => {
    const {driver, departureId} = await arrangeBookedOffer();

    const completion = backend.call(driver, 'completeDeparture', {departureId});

    await expect(completion).rejects.toMatchObject({code: 'invalidSeatState'});
  });
});

describe('completion', () => {
  test('releases a boarded booking to the driver, once', async () => {
    const {driver, passenger, departureId} = await driveBookedOffer('completed');

    await backend.call(driver, 'completeDeparture', {departureId});

    expect(await backend.getBalances(passenger)).toEqual({available: 300_000, held: 0});
    expect(await backend.getBalances(driver)).toEqual({available: 200_000, held: 0});
  });

  test('refunds everyone when nobody boarded', async () => {
    const {driver, passenger, departureId} = await arrangeBookedOffer();

    await departOnTimeAndComplete(driver, departureId);

    expect(await backend.getBalances(passenger)).toEqual({available: 500_000, held: 0});
  });

  test('lets the passenger rate the driver', async () => {
    const {driver, passenger, bookingId} = await driveBookedOffer('completed');

    await backend.call(passenger, 'rateSeatBooking', {bookingId, stars: 4, comment: ''});

    const {driverRating} = await backend.store.getRequired(userPaths.user(driver.id));
    expect(driverRating).toEqual({starTotal: 4, count: 1});
  });
});

describe('a no-show', () => {
  test('stays held for 24 hours', async () => {
    const {passenger} = await arrangeNoShow();
    backend.advanceClock(DAY_MS - 1);

    await backend.runJob('releaseNoShowHolds');

    expect(await backend.getBalances(passenger)).toEqual({available: 300_000, held: 200_000});
  });

  test('is released to the driver after 24 hours', async () => {
    const {driver} = await arrangeNoShow();
    backend.advanceClock(DAY_MS);

    await backend.runJob('releaseNoShowHolds');

    expect(await backend.getBalances(driver)).toEqual({available: 400_000, held: 0});
  });

  test('stays held once it is disputed', async () => {
    const {passenger, bookingId} = await arrangeNoShow();
    const booking = await getSeatBooking(backend, bookingId);
    await backend.store.runTransaction(transaction =>
      openSeatDispute(transaction, booking, 'report'),
    );
    backend.advanceClock(DAY_MS);

    await backend.runJob('releaseNoShowHolds');

    expect(await backend.getBalances(passenger)).toEqual({available: 300_000, held: 200_000});
  });

  test('blocks the deletion of the driver’s account', async () => {
    const {driver} = await arrangeNoShow();

    expect(await isDeletionBlockedBySeats(driver)).toBe(true);
  });
});

describe('deadlines', () => {
  test('an offer is left alone until 6 hours after its time', async () => {
    const {departureId} = await arrangeBookedOffer();
    backend.advanceClock(3 * DAY_MS + 6 * HOUR_MS - 1);

    await backend.runJob('applyDepartureDeadlines');

    expect(await getDeparture(backend, departureId)).toMatchObject({state: 'open'});
  });

  test('an offer that never departs is cancelled and refunded', async () => {
    const {departureId, passenger} = await arrangeBookedOffer();
    backend.advanceClock(3 * DAY_MS + 6 * HOUR_MS);

    await backend.runJob('applyDepartureDeadlines');

    expect(await getDeparture(backend, departureId)).toMatchObject({state: 'cancelled'});
    expect(await backend.getBalances(passenger)).toEqual({available: 500_000, held: 0});
  });

  test('a journey that is not completed in 24 hours opens a dispute', async () => {
    const {passenger, bookingId} = await driveBookedOffer('departed');
    backend.advanceClock(DAY_MS);

    await backend.runJob('applyDepartureDeadlines');

    const dispute = await backend.store.get(disputePaths.dispute(`seat-${bookingId}`));
    expect(dispute).toMatchObject({cause: 'completionTimeout', amount: 200_000});
    expect(await backend.getBalances(passenger)).toEqual({available: 300_000, held: 200_000});
  });
});

describe('accounts', () => {
  test('a withdrawn driver’s offer is refunded', async () => {
    const {driver, passenger} = await arrangeBookedOffer();

    await withdrawDriverFromDepartures(backend.dependencies, driver.id);

    expect(await backend.getBalances(passenger)).toEqual({available: 500_000, held: 0});
  });

  test('a suspended driver completes the journey in progress', async () => {
    const {driver, departureId} = await driveBookedOffer('departed');
    await backend.store.update(userPaths.user(driver.id), {isSuspended: true});
    await withdrawDriverFromDepartures(backend.dependencies, driver.id);

    await backend.call(driver, 'completeDeparture', {departureId});

    expect(await backend.getBalances(driver)).toEqual({available: 200_000, held: 0});
  });

  test('a held booking blocks the deletion of the passenger’s account', async () => {
    const {passenger} = await arrangeBookedOffer();

    expect(await isDeletionBlockedBySeats(passenger)).toBe(true);
  });

  test('a completed journey blocks no account deletion', async () => {
    const {driver, passenger} = await driveBookedOffer('completed');

    expect(await isDeletionBlockedBySeats(passenger)).toBe(false);
    expect(await isDeletionBlockedBySeats(driver)).toBe(false);
  });

  test('erasing both parties leaves no name or plate', async () => {
    const {driver, passenger, departureId, bookingId} = await driveBookedOffer('completed');

    await eraseSeatIdentity(backend.dependencies, passenger.id);
    await eraseSeatIdentity(backend.dependencies, driver.id);

    const documents = [
      await getDeparture(backend, departureId),
      await getSeatBooking(backend, bookingId),
    ];
    expect(JSON.stringify(documents)).not.toMatch(/Ada O\.|Tunde A\.|KJA-482XY/);
  });
});
