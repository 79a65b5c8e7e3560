import {tripPaths} from '@domain/documents/trip';
import {MINUTE_MS} from '@domain/time';
import {moveDriver} from '../../../../dev/seed/trips';
import {backend, setUpBackend} from '../../../../dev/testing/handlerBackend';

setUpBackend();

const MAIN_GATE = {lat: 6.5177, lng: 3.38517};
const FULLY_REFUNDED = {available: 500_000, held: 0};

function cancelTrip(rider, trip, expectedFee = 5000) {
  return backend.call(rider, 'cancelTrip', {...trip, reason: 'changedPlans', expectedFee});
}

function withdrawFromTrip(driver, trip) {
  return backend.call(driver, 'withdrawFromTrip', {...trip, reason: 'vehicleProblem'});
}

describe('the rider cancels', () => {
  test('before acceptance, for a full refund', async () => {
    const {rider, trip} = await backend.createRide('requested');

    await cancelTrip(rider, trip);

    expect(await backend.getBalances(rider)).toEqual(FULLY_REFUNDED);
  });

  test('after acceptance, and the driver receives the fee', async () => {
    const {rider, driver, trip} = await backend.createRide('accepted');

    await cancelTrip(rider, trip);

    expect(await backend.getBalances(rider)).toEqual({available: 495_000, held: 0});
    expect(await backend.getBalances(driver)).toEqual({available: 5000, held: 0});
  });

  test('and the history shows hold, fee and refund', async () => {
    const {rider, trip} = await backend.createRide('accepted');

    await cancelTrip(rider, trip);

    const rows = (await backend.getLedgerRows(rider)).slice(1);
    expect(rows.map(({kind, amount}) => [kind, amount])).toEqual([
      ['hold', 120_000],
      ['fee', 5000],
      ['refund', 115_000],
    ]);
  });

  test('with a fee that is capped at the fare', async () => {
    await backend.createDefaultCampus({
      tariff: {baseFare: 5000, perKmFare: 0, cancellationFee: 50_000},
    });
    const {rider, driver, trip} = await backend.createRide('accepted');

    await cancelTrip(rider, trip, 10_000);

    expect((await backend.getBalances(driver)).available).toBe(10_000);
  });

  test('without a fee when the driver has not arrived after 10 minutes', async () => {
    const {rider, trip} = await backend.createRide('accepted');
    backend.advanceClock(10 * MINUTE_MS);

    await cancelTrip(rider, trip);

    expect(await backend.getBalances(rider)).toEqual(FULLY_REFUNDED);
  });

  test('without a fee when the driver arrived more than 10 minutes after accepting', async () => {
    const {rider, driver, trip} = await backend.createRide('accepted');
    backend.advanceClock(11 * MINUTE_MS);
    await backend.driveTrip(driver, trip, 'arriving');

    await cancelTrip(rider, trip);

    expect(await backend.getBalances(rider)).toEqual(FULLY_REFUNDED);
  });

  test('without a fee on a cash ride', async () => {
    const {rider, trip} = await backend.createRide('accepted', {paymentMethod: 'cash'});

    await cancelTrip(rider, trip, 0);

    expect((await backend.getTrip(trip)).cancellation.fee).toBe(0);
  });

  test('and is never charged a fee that was not shown', async () => {
    const {rider, trip} = await backend.createRide('accepted');

    await expect(cancelTrip(rider, trip, 0)).rejects.toMatchObject({
      code: 'feeChanged',
      details: {fee: 5000},
    });
  });

  test('twice, and is refunded once', async () => {
    const {rider, trip} = await backend.createRide('requested');
    await cancelTrip(rider, trip);

    await cancelTrip(rider, trip);

    expect(await backend.getBalances(rider)).toEqual(FULLY_REFUNDED);
  });

  test('in vain once the ride is in progress', async () => {
    const {rider, trip} = await backend.createRide('in_progress');

    await expect(cancelTrip(rider, trip)).rejects.toMatchObject({code: 'invalidTripState'});
  });
});

test('a stranger cannot cancel a ride', async () => {
  const {trip} = await backend.createRide('requested');

  await expect(cancelTrip(await backend.createRider(), trip)).rejects.toMatchObject({
    code: 'permissionDenied',
  });
});

describe('the driver cancels before the start', () => {
  test('and the ride is requested again, on the same hold, with a new deadline', async () => {
    const {rider, driver, trip} = await backend.createRide('arriving');
    backend.advanceClock(4 * MINUTE_MS);

    await withdrawFromTrip(driver, trip);

    expect(await backend.getTrip(trip)).toMatchObject({
      state: 'requested',
      driverId: null,
      deadlineAt: backend.now + 5 * MINUTE_MS,
    });
    expect(await backend.getBalances(rider)).toEqual({available: 380_000, held: 120_000});
  });

  test('and cannot accept the ride again', async () => {
    const {driver, trip} = await backend.createRide('accepted');
    await withdrawFromTrip(driver, trip);

    await expect(backend.driveTrip(driver, trip, 'accepted')).rejects.toMatchObject({
      code: 'tripUnavailable',
    });
  });

  test('and stops sharing their location', async () => {
    const {driver, trip} = await backend.createRide('accepted');

    await withdrawFromTrip(driver, trip);

    expect(await backend.store.get(tripPaths.location(trip, driver.id))).toBeNull();
  });

  test('and the next driver receives the fare', async () => {
    const {driver, trip} = await backend.createRide('accepted');
    await withdrawFromTrip(driver, trip);
    const nextDriver = await backend.createDriver();

    await backend.driveTrip(nextDriver, trip, 'completed');

    expect((await backend.getBalances(nextDriver)).available).toBe(120_000);
  });
});

describe('a no-show', () => {
  test('pays the driver the fee 5 minutes after the arrival', async () => {
    const {driver, trip} = await backend.createRide('arriving');
    backend.advanceClock(5 * MINUTE_MS);

    await backend.call(driver, 'reportNoShow', trip);

    expect((await backend.getBalances(driver)).available).toBe(5000);
  });

  test('is refused before 5 minutes', async () => {
    const {driver, trip} = await backend.createRide('arriving');
    backend.advanceClock(5 * MINUTE_MS - 1);

    await expect(backend.call(driver, 'reportNoShow', trip)).rejects.toMatchObject({
      code: 'waitNotOver',
    });
  });
});

describe('an arrival declared from across campus', () => {
  async function arrangeDistantArrival() {
    const ride = await backend.createRide('accepted');
    await moveDriver(backend.dependencies, ride.driver, ride.trip, MAIN_GATE);
    await backend.call(ride.driver, 'markArrived', ride.trip);
    backend.advanceClock(10 * MINUTE_MS);
    return ride;
  }

  test('earns no no-show fee', async () => {
    const {driver, trip} = await arrangeDistantArrival();

    await expect(backend.call(driver, 'reportNoShow', trip)).rejects.toMatchObject({
      code: 'arrivalNotVerified',
    });
  });

  test('does not end the rider’s free cancellation', async () => {
    const {rider, trip} = await arrangeDistantArrival();

    await cancelTrip(rider, trip);

    expect(await backend.getBalances(rider)).toEqual(FULLY_REFUNDED);
  });
});

test('an arrival with a fix older than 30 s is not verified', async () => {
  const {driver, trip} = await backend.createRide('accepted');
  backend.advanceClock(31_000);

  expect(await backend.call(driver, 'markArrived', trip)).toEqual({isVerified: false});
});
