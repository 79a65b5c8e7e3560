import {bookingPaths} from '@domain/documents/booking';
import {disputePaths} from '@domain/documents/dispute';
import {tripPaths} from '@domain/documents/trip';
import {userPaths} from '@domain/documents/user';
import {createPinAttempt} from '../../../../dev/seed/trips';
import {backend, collectOutcomes, setUpBackend} from '../../../../dev/testing/handlerBackend';

setUpBackend();

const STILL_HELD = {available: 380_000, held: 120_000};

function startTrip(driver, trip, pinAttempt) {
  return backend.call(driver, 'startTrip', {...trip, pinAttempt, imageId: null});
}

function completeTrip(driver, trip, isCashReceived = true) {
  return backend.call(driver, 'completeTrip', {
    ...trip,
    pinAttempt: null,
    imageId: null,
    isCashReceived,
  });
}

async function enterWrongPin(driver, trip, attemptId) {
  const {start} = await backend.store.getRequired(tripPaths.pins(trip));
  return startTrip(driver, trip, {pin: start === '0000' ? '1111' : '0000', attemptId}).catch(
    error => error,
  );
}

async function getEarningDays(driver) {
  return backend.store.query({collection: bookingPaths.earningDays(driver.id), limit: 10});
}

describe('starting a wallet ride', () => {
  test('needs a PIN', async () => {
    const {driver, trip} = await backend.createRide('arriving');

    await expect(startTrip(driver, trip, null)).rejects.toMatchObject({code: 'invalidRequest'});
  });

  test('with a wrong PIN leaves the ride unstarted and reports the tries left', async () => {
    const {driver, trip} = await backend.createRide('arriving');

    const error = await enterWrongPin(driver, trip, 'attempt1');

    expect(error).toMatchObject({code: 'wrongPin', details: {count: 4}});
    expect((await backend.getTrip(trip)).state).toBe('arriving');
  });

  test('counts a retried wrong PIN once', async () => {
    const {driver, trip} = await backend.createRide('arriving');
    await enterWrongPin(driver, trip, 'attempt1');

    expect((await enterWrongPin(driver, trip, 'attempt1')).details).toEqual({count: 4});
  });

  test('does not let a used attemptId test another PIN', async () => {
    const {driver, trip} = await backend.createRide('arriving');
    await enterWrongPin(driver, trip, 'attempt1');
    const {pin} = await createPinAttempt(backend.dependencies, trip, 'start');

    await expect(startTrip(driver, trip, {pin, attemptId: 'attempt1'})).rejects.toMatchObject({
      code: 'wrongPin',
    });
  });

  test('ends in a dispute, with the hold kept, after five wrong PINs', async () => {
    const {rider, driver, trip} = await backend.createRide('arriving');

    for (const attemptNumber of [1, 2, 3, 4, 5]) {
      await enterWrongPin(driver, trip, `attempt${attemptNumber}`);
    }

    const {state, disputeId} = await backend.getTrip(trip);
    expect(state).toBe('cancelled');
    expect(await backend.store.get(disputePaths.dispute(disputeId))).toMatchObject({
      status: 'open',
      cause: 'pinLockout',
    });
    expect(await backend.getBalances(rider)).toEqual(STILL_HELD);
  });

  test('is refused before the arrival', async () => {
    const {driver, trip} = await backend.createRide('accepted');
    const pinAttempt = await createPinAttempt(backend.dependencies, trip, 'start');

    await expect(startTrip(driver, trip, pinAttempt)).rejects.toMatchObject({
      code: 'invalidTripState',
    });
  });
});

describe('completing a wallet ride', () => {
  test('releases the whole hold to the driver', async () => {
    const {rider, driver} = await backend.createRide('completed');

    expect(await backend.getBalances(rider)).toEqual({available: 380_000, held: 0});
    expect(await backend.getBalances(driver)).toEqual({available: 120_000, held: 0});
  });

  test.each(['accepted', 'arriving'])('from state %s moves no money', async state => {
    const {rider, driver, trip} = await backend.createRide(state);

    await expect(completeTrip(driver, trip)).rejects.toMatchObject({code: 'invalidTripState'});
    expect(await backend.getBalances(rider)).toEqual(STILL_HELD);
  });

  test('is refused for another driver', async () => {
    const {trip} = await backend.createRide('in_progress');

    await expect(completeTrip(await backend.createDriver(), trip)).rejects.toMatchObject({
      code: 'permissionDenied',
    });
  });

  test('is possible for the rider, whose driver’s phone may be dead', async () => {
    const {rider, driver, trip} = await backend.createRide('in_progress');

    await backend.call(rider, 'confirmTripEnd', trip);

    expect((await backend.getBalances(driver)).available).toBe(120_000);
  });

  test('by both parties at once pays the driver once', async () => {
    const {rider, driver, trip} = await backend.createRide('in_progress');

    await collectOutcomes([
      completeTrip(driver, trip),
      backend.call(rider, 'confirmTripEnd', trip),
    ]);

    expect((await backend.getBalances(driver)).available).toBe(120_000);
  });

  test('succeeds although its notification fails', async () => {
    const {driver, trip} = await backend.createRide('in_progress');
    backend.dependencies.pushSender.send = () => Promise.reject(new Error('Push is unavailable.'));

    await completeTrip(driver, trip);

    expect((await backend.getTrip(trip)).state).toBe('completed');
  });

  test('ends a trip that notified the rider at each step', async () => {
    const {rider} = await backend.createRide('completed');

    expect(backend.getPushTitles(rider)).toEqual([
      'Tunde is on the way',
      'Tunde is here',
      'You have arrived',
    ]);
  });
});

describe('completing a cash ride', () => {
  test('counts the rounded cash as earnings, apart from the wallet', async () => {
    const {driver} = await backend.createRide('completed', {type: 'shared', paymentMethod: 'cash'});

    expect(await getEarningDays(driver)).toMatchObject([
      {cashAmount: 35_000, walletAmount: 0, tripCount: 1},
    ]);
  });

  test('without payment opens a dispute', async () => {
    const {driver, trip} = await backend.createRide('in_progress', {paymentMethod: 'cash'});

    await completeTrip(driver, trip, false);

    const {disputeId} = await backend.getTrip(trip);
    expect((await backend.store.get(disputePaths.dispute(disputeId))).cause).toBe('cashNotPaid');
  });

  test('without payment removes the earning that the rider’s confirmation recorded', async () => {
    const {rider, driver, trip} = await backend.createRide('in_progress', {paymentMethod: 'cash'});
    await backend.call(rider, 'confirmTripEnd', trip);

    await completeTrip(driver, trip, false);

    expect(await getEarningDays(driver)).toMatchObject([{cashAmount: 0, tripCount: 1}]);
  });
});

describe('rating', () => {
  test('by each party updates the other’s summary', async () => {
    const {rider, driver, trip} = await backend.createRide('completed');

    await backend.call(rider, 'rateTrip', {...trip, stars: 4, comment: ''});
    await backend.call(driver, 'rateTrip', {...trip, stars: 5, comment: ''});

    expect((await backend.store.get(userPaths.user(driver.id))).driverRating).toEqual({
      starTotal: 4,
      count: 1,
    });
    expect((await backend.store.get(userPaths.user(rider.id))).riderRating).toEqual({
      starTotal: 5,
      count: 1,
    });
  });

  test('is possible once', async () => {
    const {rider, trip} = await backend.createRide('completed');
    await backend.call(rider, 'rateTrip', {...trip, stars: 4, comment: ''});

    await expect(
      backend.call(rider, 'rateTrip', {...trip, stars: 1, comment: ''}),
    ).rejects.toMatchObject({
      code: 'alreadyRated',
    });
  });

  test('shows the driver a comment without the rider or the trip', async () => {
    const {rider, driver, trip} = await backend.createRide('completed');

    await backend.call(rider, 'rateTrip', {...trip, stars: 2, comment: 'Too fast'});

    const feedback = JSON.stringify(
      await backend.store.query({collection: bookingPaths.feedback(driver.id), limit: 5}),
    );
    expect(feedback).toContain('Too fast');
    expect(feedback).not.toMatch(new RegExp(`${rider.id}|${trip.tripId}|Ada`));
  });
});
