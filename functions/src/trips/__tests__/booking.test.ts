import {campusPaths} from '@domain/documents/campus';
import {tripPaths} from '@domain/documents/trip';
import {backend, collectOutcomes, setUpBackend} from '../../../../dev/testing/handlerBackend';

setUpBackend();

const charterRequest = {
  tripId: 'trip1',
  pickupId: 'new-hall',
  dropoffId: 'main-library',
  type: 'charter',
  seats: 1,
  paymentMethod: 'wallet',
  expectedTotal: 120_000,
};

test('a wallet booking moves the fare from available to held', async () => {
  const rider = await backend.createRider();

  await backend.call(rider, 'requestRide', charterRequest);

  expect(await backend.getBalances(rider)).toEqual({available: 380_000, held: 120_000});
});

test('a cash booking creates no hold', async () => {
  const rider = await backend.createRider();

  await backend.bookRide(rider, {paymentMethod: 'cash'});

  expect(await backend.getBalances(rider)).toEqual({available: 500_000, held: 0});
});

test('a retry after a lost response makes one ride and one hold', async () => {
  const rider = await backend.createRider();
  const firstReply = await backend.call(rider, 'requestRide', charterRequest);

  const secondReply = await backend.call(rider, 'requestRide', charterRequest);

  expect(secondReply).toEqual(firstReply);
  expect(await backend.getBalances(rider)).toEqual({available: 380_000, held: 120_000});
});

test('a double tap makes one ride and one hold', async () => {
  const rider = await backend.createRider();

  const outcomes = await collectOutcomes(
    [1, 2].map(() => backend.call(rider, 'requestRide', charterRequest)),
  );

  expect(outcomes).toEqual(['ok', 'ok']);
  expect(await backend.getBalances(rider)).toEqual({available: 380_000, held: 120_000});
});

test('another user cannot replay a trip id', async () => {
  await backend.call(await backend.createRider(), 'requestRide', charterRequest);

  const replay = backend.call(await backend.createRider(), 'requestRide', charterRequest);

  await expect(replay).rejects.toMatchObject({code: 'permissionDenied'});
});

test('too small a balance refuses the booking and saves nothing', async () => {
  const rider = await backend.createRider({balance: 50_000});

  await expect(backend.call(rider, 'requestRide', charterRequest)).rejects.toMatchObject({
    code: 'insufficientBalance',
    details: {shortfall: 70_000},
  });
  expect(await backend.store.get(tripPaths.trip({kind: 'ride', tripId: 'trip1'}))).toBeNull();
});

test.each([
  ['a guest', {role: 'guest'}],
  ['a user whose ID was rejected', {fields: {hasRejectedId: true}}],
])('%s cannot book without the surcharge', async (_description, seed) => {
  const rider = await backend.createRider(seed);

  await expect(backend.call(rider, 'requestRide', charterRequest)).rejects.toMatchObject({
    code: 'fareChanged',
    details: {total: 144_000},
  });
});

test('a user whose ID is pending may book', async () => {
  const rider = await backend.createRider({fields: {idStatus: 'pending'}});

  expect((await backend.getTrip(await backend.bookRide(rider))).state).toBe('requested');
});

test('a suspended user cannot book', async () => {
  const rider = await backend.createRider({fields: {isSuspended: true}});

  await expect(backend.bookRide(rider)).rejects.toMatchObject({code: 'accountSuspended'});
});

test('a user has at most one active ride', async () => {
  const {rider} = await backend.createRide('requested');

  await expect(backend.bookRide(rider)).rejects.toMatchObject({code: 'tooManyActiveRides'});
});

test('refuses a deactivated landmark', async () => {
  await backend.store.update(campusPaths.landmark(backend.campus.id, 'new-hall'), {
    isActive: false,
  });

  await expect(backend.bookRide(await backend.createRider())).rejects.toMatchObject({
    code: 'landmarkUnavailable',
  });
});

test('refuses the same landmark at both ends', async () => {
  const booking = backend.bookRide(await backend.createRider(), {dropoffId: 'new-hall'});

  await expect(booking).rejects.toMatchObject({code: 'sameLandmark'});
});

test('the request that drivers see does not identify the rider', async () => {
  const {rider, trip} = await backend.createRide('requested');

  const request = JSON.stringify(await backend.store.getRequired(tripPaths.request(trip.tripId)));

  expect(request).not.toMatch(new RegExp(`${rider.id}|Ada`));
});

test('a tariff edited mid-trip changes neither the hold nor the receipt', async () => {
  const {driver, trip} = await backend.createRide('in_progress');
  await backend.store.update(campusPaths.campus(backend.campus.id), {
    tariff: {...backend.campus.tariff, baseFare: 99_000},
  });

  await backend.driveTrip(driver, trip, 'completed');

  expect((await backend.getBalances(driver)).available).toBe(120_000);
  expect((await backend.getTrip(trip)).fare.total).toBe(120_000);
});
