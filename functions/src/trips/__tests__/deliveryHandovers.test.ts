import {bookingPaths} from '@domain/documents/booking';
import {imagePaths} from '@domain/documents/image';
import {tripPaths, type Delivery, type LocationFix} from '@domain/documents/trip';
import {MINUTE_MS} from '@domain/time';
import {seedImage} from '../../../../dev/seed/images';
import {moveDriver, type DriverState} from '../../../../dev/seed/trips';
import {backend, collectOutcomes, setUpBackend} from '../../../../dev/testing/handlerBackend';

setUpBackend();

const PICKUP_PIN = '1111';
const DELIVERY_PIN = '2222';
const WRONG_PIN = '9999';

/** A delivery with known PINs, and the driver's actions on it. */
async function createDelivery(state: DriverState, paymentMethod: 'wallet' | 'cash' = 'wallet') {
  const {sender, driver, trip} = await backend.createDelivery(state, {paymentMethod});
  await backend.store.update(tripPaths.pins(trip), {start: PICKUP_PIN, handover: DELIVERY_PIN});
  const createEvidence = (pin: string, imageId: string | null) => ({
    ...trip,
    pinAttempt: {pin, attemptId: backend.store.createId()},
    imageId,
  });
  return {
    sender,
    driver,
    trip,
    getDelivery: async () => (await backend.getTrip(trip)) as Delivery,
    pickUp: (pin: string, imageId: string | null = null) =>
      backend.call(driver, 'startTrip', createEvidence(pin, imageId)),
    handOver: (pin: string, imageId: string | null = null) =>
      backend.call(driver, 'completeTrip', {...createEvidence(pin, imageId), isCashReceived: true}),
  };
}

async function createDeliveryAtDropoff() {
  const delivery = await createDelivery('in_progress');
  const {driver, trip} = delivery;
  await moveDriver(backend.dependencies, driver, trip, (await backend.getTrip(trip)).dropoff);
  await backend.call(driver, 'markArrivedAtDropoff', trip);
  return delivery;
}

async function createReturningDelivery() {
  const delivery = await createDeliveryAtDropoff();
  backend.advanceClock(10 * MINUTE_MS);
  await backend.call(delivery.driver, 'startParcelReturn', delivery.trip);
  return delivery;
}

describe('PINs', () => {
  test('the sender’s PIN starts the delivery', async () => {
    const {pickUp, getDelivery} = await createDelivery('arriving');

    await pickUp(PICKUP_PIN);

    expect((await getDelivery()).state).toBe('in_progress');
  });

  test('a cash delivery needs the sender’s PIN too', async () => {
    const {driver, trip} = await backend.createDelivery('arriving', {paymentMethod: 'cash'});

    const start = backend.call(driver, 'startTrip', {...trip, pinAttempt: null, imageId: null});

    await expect(start).rejects.toMatchObject({code: 'invalidRequest'});
  });

  test('the recipient’s PIN does not start the delivery', async () => {
    const {pickUp} = await createDelivery('arriving');

    await expect(pickUp(DELIVERY_PIN)).rejects.toMatchObject({code: 'wrongPin'});
  });

  test('the sender’s PIN does not complete the delivery', async () => {
    const {driver, handOver} = await createDelivery('in_progress');

    await expect(handOver(PICKUP_PIN)).rejects.toMatchObject({code: 'wrongPin'});
    expect(await backend.getBalances(driver)).toEqual({available: 0, held: 0});
  });

  test('the recipient’s PIN releases the hold once, also when it arrives twice', async () => {
    const {sender, driver, handOver} = await createDelivery('in_progress');

    const outcomes = await collectOutcomes([handOver(DELIVERY_PIN), handOver(DELIVERY_PIN)]);

    expect(outcomes).toEqual(['ok', 'ok']);
    expect(await backend.getBalances(sender)).toEqual({available: 440_000, held: 0});
    expect(await backend.getBalances(driver)).toEqual({available: 60_000, held: 0});
  });

  test('wrong attempts at the pickup do not count against the hand-over', async () => {
    const {pickUp, handOver} = await createDelivery('arriving');
    await collectOutcomes([pickUp(WRONG_PIN)]);
    await pickUp(PICKUP_PIN);

    await expect(handOver(WRONG_PIN)).rejects.toMatchObject({details: {count: 4}});
  });

  test.each([
    ['pickUp', 'arriving'],
    ['handOver', 'in_progress'],
  ] as const)('five wrong PINs at %s open a dispute and keep the hold', async (step, state) => {
    const delivery = await createDelivery(state);

    for (let attemptCount = 0; attemptCount < 4; attemptCount++) {
      await expect(delivery[step](WRONG_PIN)).rejects.toMatchObject({code: 'wrongPin'});
    }
    await expect(delivery[step](WRONG_PIN)).rejects.toMatchObject({code: 'pinLocked'});

    expect(await delivery.getDelivery()).toMatchObject({
      state: 'cancelled',
      disputeId: expect.any(String),
    });
    expect(await backend.getBalances(delivery.sender)).toEqual({available: 440_000, held: 60_000});
  });
});

describe('the hand-over', () => {
  test('attaches the driver’s photos for the sender to see', async () => {
    const {sender, driver, pickUp, handOver, getDelivery} = await createDelivery('arriving');
    const pickupImageId = await seedImage(backend.dependencies, driver, 'parcel');
    const handoverImageId = await seedImage(backend.dependencies, driver, 'parcel');

    await pickUp(PICKUP_PIN, pickupImageId);
    await handOver(DELIVERY_PIN, handoverImageId);

    expect(await getDelivery()).toMatchObject({pickupImageId, handoverImageId});
    expect(await backend.store.get(imagePaths.image(handoverImageId))).toMatchObject({
      viewerIds: [sender.id],
      expiresAt: null,
    });
  });

  test('deletes the driver’s location', async () => {
    const {driver, trip, handOver} = await createDelivery('in_progress');

    await handOver(DELIVERY_PIN);

    expect(await backend.store.get(tripPaths.location(trip, driver.id))).toBeNull();
  });

  test('of a cash delivery records the earning and moves no wallet money', async () => {
    const {sender, driver, handOver} = await createDelivery('in_progress', 'cash');

    await handOver(DELIVERY_PIN);

    const collection = bookingPaths.earnings(driver.id);
    expect(await backend.store.query({collection, limit: 5})).toMatchObject([
      {amount: 60_000, paymentMethod: 'cash'},
    ]);
    expect(await backend.getBalances(sender)).toEqual({available: 500_000, held: 0});
    expect(await backend.getBalances(driver)).toEqual({available: 0, held: 0});
  });
});

describe('arriving at the drop-off', () => {
  test('alerts the sender that the wait has started', async () => {
    const {sender} = await createDeliveryAtDropoff();

    expect(backend.getPushTitles(sender)).toContain('Your parcel is at Faculty of Science');
  });

  test.each<[string, (fix: LocationFix) => Partial<LocationFix>]>([
    ['an inaccurate fix', () => ({accuracyMeters: 400})],
    ['a stale fix', fix => ({recordedAt: fix.recordedAt - MINUTE_MS})],
    ['a fix 300 m away', fix => ({lat: fix.lat + 0.0027})],
  ])('starts no wait on %s', async (_name, getChanges) => {
    const {driver, trip, getDelivery} = await createDelivery('in_progress');
    const {lat, lng} = (await getDelivery()).dropoff;
    const fix = {lat, lng, accuracyMeters: 10, recordedAt: backend.now};
    await backend.store.update(tripPaths.location(trip, driver.id), {
      fix: {...fix, ...getChanges(fix)},
    });

    const arrival = backend.call(driver, 'markArrivedAtDropoff', trip);

    await expect(arrival).rejects.toMatchObject({code: 'arrivalNotVerified'});
  });
});

describe('the return', () => {
  test('cannot start before the driver has waited 10 minutes', async () => {
    const {driver, trip} = await createDeliveryAtDropoff();
    backend.advanceClock(10 * MINUTE_MS - 1);

    const start = backend.call(driver, 'startParcelReturn', trip);

    await expect(start).rejects.toMatchObject({code: 'waitNotOver'});
  });

  test('routes the driver to the pickup and keeps the fare held', async () => {
    const {sender, driver} = await createReturningDelivery();

    const {stops} = await backend.store.getRequired(tripPaths.route(driver.id));

    expect(stops).toMatchObject([{landmark: {id: 'new-hall'}}]);
    expect(await backend.getBalances(sender)).toEqual({available: 440_000, held: 60_000});
  });

  test('pays the driver when the sender confirms that the parcel is back', async () => {
    const {sender, driver, trip} = await createReturningDelivery();

    await backend.call(sender, 'confirmTripEnd', trip);

    expect(await backend.getBalances(driver)).toEqual({available: 60_000, held: 0});
  });

  test('cannot be confirmed by the driver', async () => {
    const {driver, trip} = await createReturningDelivery();

    const confirmation = backend.call(driver, 'confirmTripEnd', trip);

    await expect(confirmation).rejects.toMatchObject({code: 'permissionDenied'});
  });

  test('becomes a delivery again when a late recipient gives the PIN', async () => {
    const {handOver, getDelivery} = await createReturningDelivery();

    await handOver(DELIVERY_PIN);

    expect(await getDelivery()).toMatchObject({state: 'completed', returnStartedAt: null});
  });
});
