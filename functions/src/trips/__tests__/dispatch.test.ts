import {tripPaths} from '@domain/documents/trip';
import {MINUTE_MS} from '@domain/time';
import {putDriverOnline} from '../../../../dev/seed/trips';
import {backend, collectOutcomes, setUpBackend} from '../../../../dev/testing/handlerBackend';

setUpBackend();

const NEW_HALL = {lat: 6.51983, lng: 3.39244};

async function createOnlineDriver(seed = {}) {
  const driver = await backend.createDriver(seed);
  await putDriverOnline(backend.dependencies, driver, NEW_HALL);
  return driver;
}

function acceptTrip(driver, trip) {
  return backend.call(driver, 'acceptTrip', {...trip, position: null});
}

async function bookRide(seed = {}) {
  return backend.bookRide(await backend.createRider(), seed);
}

describe('going online', () => {
  test.each([
    ['a pending application', {driverStatus: 'pending'}, 'driverNotApproved'],
    ['an unverified ID', {idStatus: 'pending'}, 'driverNotApproved'],
    ['Student mode', {mode: 'rider'}, 'driverModeRequired'],
  ])('is refused with %s', async (_description, fields, code) => {
    await expect(createOnlineDriver({fields})).rejects.toMatchObject({code});
  });

  test('a driver who was silent for 2 minutes counts as offline', async () => {
    const rider = await backend.createRider();
    await createOnlineDriver();
    backend.advanceClock(2 * MINUTE_MS);

    const availability = await backend.call(rider, 'getDriverAvailability', {pickupId: null});

    expect(availability.driverCount).toBe(0);
  });

  test('a rider gets the number of drivers and the pickup estimate', async () => {
    await createOnlineDriver();

    const availability = await backend.call(await backend.createRider(), 'getDriverAvailability', {
      pickupId: 'faculty-of-science',
    });

    expect(availability).toEqual({driverCount: 1, pickupEtaMs: 4 * MINUTE_MS});
  });

  test('a driver cannot leave Driver mode during a trip', async () => {
    const {driver} = await backend.createRide('accepted');

    await expect(backend.call(driver, 'setUserMode', {mode: 'rider'})).rejects.toMatchObject({
      code: 'driverHasTrip',
    });
  });
});

describe('accepting', () => {
  test('withdraws the request from other drivers', async () => {
    const {trip} = await backend.createRide('accepted');

    expect(await backend.store.get(tripPaths.request(trip.tripId))).toBeNull();
  });

  test('is refused for the driver’s own request', async () => {
    const driver = await createOnlineDriver({balance: 500_000});

    await expect(acceptTrip(driver, await backend.bookRide(driver))).rejects.toMatchObject({
      code: 'ownTrip',
    });
  });

  test('is refused at the deadline, before any job has run', async () => {
    const trip = await bookRide();
    backend.advanceClock(5 * MINUTE_MS);

    await expect(acceptTrip(await createOnlineDriver(), trip)).rejects.toMatchObject({
      code: 'tripUnavailable',
    });
  });

  test('is refused for a driver of another campus', async () => {
    const driver = await createOnlineDriver({campusId: (await backend.createCampus()).id});

    await expect(acceptTrip(driver, await bookRide())).rejects.toMatchObject({
      code: 'permissionDenied',
    });
  });
});

describe('pooling', () => {
  test('a pooled rider sees the number of other stops', async () => {
    const {driver, trip} = await backend.createRide('accepted', {type: 'shared'});

    await acceptTrip(
      driver,
      await bookRide({type: 'shared', pickupId: 'eni-njoku-hall', dropoffId: 'moremi-hall'}),
    );

    expect((await backend.getTrip(trip)).otherStopCount).toBe(2);
  });

  test('each pooled rider’s hold is released on its own', async () => {
    const {driver, rider} = await backend.createRide('in_progress', {type: 'shared'});

    await backend.driveTrip(driver, await bookRide({type: 'shared', seats: 2}), 'completed');

    expect((await backend.getBalances(driver)).available).toBe(72_000);
    expect((await backend.getBalances(rider)).held).toBe(36_000);
  });

  test('a charter cannot join a shared ride', async () => {
    const {driver} = await backend.createRide('in_progress', {type: 'shared'});

    await expect(acceptTrip(driver, await bookRide())).rejects.toMatchObject({
      code: 'tripDoesNotFit',
    });
  });

  test('a request for more seats than the vehicle has is refused', async () => {
    const driver = await createOnlineDriver({vehicle: {seats: 3}});
    const trip = await bookRide({type: 'shared', seats: 4});

    await expect(acceptTrip(driver, trip)).rejects.toMatchObject({code: 'tripDoesNotFit'});
  });
});

describe('races', () => {
  test('two drivers accepting at once yield one winner', async () => {
    const drivers = await Promise.all([createOnlineDriver(), createOnlineDriver()]);
    const trip = await bookRide();

    const outcomes = await collectOutcomes(drivers.map(driver => acceptTrip(driver, trip)));

    expect(outcomes).toEqual(['ok', 'tripUnavailable']);
  });

  test('one driver accepting two charters at once gets one', async () => {
    const driver = await createOnlineDriver();
    const trips = [await bookRide(), await bookRide()];

    const outcomes = await collectOutcomes(trips.map(trip => acceptTrip(driver, trip)));

    expect(outcomes).toEqual(['ok', 'tripDoesNotFit']);
  });

  test('accept against a free cancellation has exactly one outcome', async () => {
    const {rider, trip} = await backend.createRide('requested');
    const driver = await createOnlineDriver();

    await collectOutcomes([
      acceptTrip(driver, trip),
      backend.call(rider, 'cancelTrip', {...trip, reason: 'changedPlans', expectedFee: 0}),
    ]);

    const {state, driverId} = await backend.getTrip(trip);
    expect([
      {state: 'accepted', driverId: driver.id, available: 380_000, held: 120_000},
      {state: 'cancelled', driverId: null, available: 500_000, held: 0},
    ]).toContainEqual({state, driverId, ...(await backend.getBalances(rider))});
  });

  test('accept against expiry has exactly one outcome', async () => {
    const {rider, trip} = await backend.createRide('requested');
    backend.advanceClock(5 * MINUTE_MS - 1);
    const driver = await createOnlineDriver();
    // An instance whose clock is 1 ms ahead already sees the deadline as passed.
    const laterInstance = backend.createInstanceAhead(1);

    await collectOutcomes([
      acceptTrip(driver, trip),
      laterInstance.call(rider, 'expireTrip', trip),
    ]);

    const {state, driverId} = await backend.getTrip(trip);
    expect([
      {state: 'accepted', driverId: driver.id, available: 380_000, held: 120_000},
      {state: 'expired', driverId: null, available: 500_000, held: 0},
    ]).toContainEqual({state, driverId, ...(await backend.getBalances(rider))});
  });
});
