import {imagePaths} from '@domain/documents/image';
import {tripPaths, type TripReference} from '@domain/documents/trip';
import {MINUTE_MS} from '@domain/time';
import {backend, collectOutcomes, setUpBackend} from '../../../../dev/testing/handlerBackend';
import {seedImage} from '../../../../dev/seed/images';

setUpBackend();

function cancelDelivery(sender: {id: string}, trip: TripReference, expectedFee: number) {
  return backend.call(sender, 'cancelTrip', {...trip, reason: 'changedPlans', expectedFee});
}

describe('requesting', () => {
  test('holds the fare and the urgent surcharge', async () => {
    const sender = await backend.createRider();

    await backend.bookDelivery(sender, {urgency: 'urgent'});

    expect(await backend.getBalances(sender)).toEqual({available: 420_000, held: 80_000});
  });

  test('charges a guest the surcharge on the urgent fare', async () => {
    const guest = await backend.createRider({role: 'guest'});

    await backend.bookDelivery(guest, {urgency: 'urgent'});

    expect(await backend.getBalances(guest)).toEqual({available: 404_000, held: 96_000});
  });

  test('shows drivers the item and urgency, but neither name', async () => {
    const {trip} = await backend.createDelivery('requested', {urgency: 'urgent'});

    const request = await backend.store.getRequired(tripPaths.request(trip.tripId));

    expect(request).toMatchObject({itemDescription: 'Lab report, blue folder', urgency: 'urgent'});
    expect(JSON.stringify(request)).not.toMatch(/Ada|Kemi/);
  });

  test.each([
    ['a blank description', ' \n '],
    ['a description of 201 characters', 'a'.repeat(201)],
  ])('refuses %s', async (_name, description) => {
    const booking = backend.bookDelivery(await backend.createRider(), {description});

    await expect(booking).rejects.toMatchObject({code: 'invalidRequest'});
  });

  test('accepts three of four simultaneous deliveries', async () => {
    const sender = await backend.createRider();

    const outcomes = await collectOutcomes([1, 2, 3, 4].map(() => backend.bookDelivery(sender)));

    expect(outcomes).toEqual(['ok', 'ok', 'ok', 'tooManyActiveDeliveries']);
    expect(await backend.getBalances(sender)).toEqual({available: 320_000, held: 180_000});
  });

  test('allows a ride beside three deliveries', async () => {
    const sender = await backend.createRider();
    await backend.bookDelivery(sender);
    await backend.bookDelivery(sender);
    await backend.bookDelivery(sender);

    await backend.bookRide(sender);

    expect(await backend.getBalances(sender)).toEqual({available: 200_000, held: 300_000});
  });

  test('refuses another user’s photo and holds nothing', async () => {
    const [sender, stranger] = await Promise.all([backend.createRider(), backend.createRider()]);
    const imageId = await seedImage(backend.dependencies, stranger, 'parcel');

    const booking = backend.bookDelivery(sender, {imageId});

    await expect(booking).rejects.toMatchObject({code: 'permissionDenied'});
    expect(await backend.getBalances(sender)).toEqual({available: 500_000, held: 0});
  });
});

describe('the item photo', () => {
  async function createAcceptedDeliveryWithPhoto() {
    const [sender, driver] = await Promise.all([backend.createRider(), backend.createDriver()]);
    const imageId = await seedImage(backend.dependencies, sender, 'parcel');
    const trip = await backend.bookDelivery(sender, {imageId});
    await backend.driveTrip(driver, trip, 'accepted');
    return {
      sender,
      driver,
      trip,
      imageId,
      getImage: () => backend.store.getRequired(imagePaths.image(imageId)),
    };
  }

  test('becomes readable by the driver who accepts', async () => {
    const {driver, getImage} = await createAcceptedDeliveryWithPhoto();

    expect(await getImage()).toMatchObject({viewerIds: [driver.id], expiresAt: null});
  });

  test('stays readable by the first driver when the sender reuses it', async () => {
    const {sender, driver, imageId, getImage} = await createAcceptedDeliveryWithPhoto();
    const secondDriver = await backend.createDriver();
    const secondTrip = await backend.bookDelivery(sender, {imageId});

    await backend.driveTrip(secondDriver, secondTrip, 'accepted');

    expect((await getImage()).viewerIds).toEqual([driver.id, secondDriver.id]);
  });

  test('does not block a driver’s cancellation once it is deleted', async () => {
    const {driver, trip, imageId} = await createAcceptedDeliveryWithPhoto();
    await backend.store.delete(imagePaths.image(imageId));

    await backend.call(driver, 'withdrawFromTrip', {...trip, reason: 'unsuitableRequest'});

    expect((await backend.getTrip(trip)).state).toBe('requested');
  });

  test('is no longer readable by a driver who cancels', async () => {
    const {driver, trip, getImage} = await createAcceptedDeliveryWithPhoto();

    await backend.call(driver, 'withdrawFromTrip', {...trip, reason: 'unsuitableRequest'});

    expect((await getImage()).viewerIds).toEqual([]);
  });
});

describe('ending before the pickup', () => {
  test('expires and refunds a delivery that nobody accepts in 5 minutes', async () => {
    const {sender, trip} = await backend.createDelivery('requested');
    backend.advanceClock(5 * MINUTE_MS);

    await backend.runJob('expireOverdueTrips');

    expect((await backend.getTrip(trip)).state).toBe('expired');
    expect(await backend.getBalances(sender)).toEqual({available: 500_000, held: 0});
  });

  test('refunds in full when the sender cancels before a driver accepts', async () => {
    const {sender, trip} = await backend.createDelivery('requested');

    await cancelDelivery(sender, trip, 0);

    expect(await backend.getBalances(sender)).toEqual({available: 500_000, held: 0});
  });

  test('pays the driver the fee when the sender cancels after acceptance', async () => {
    const {sender, driver, trip} = await backend.createDelivery('accepted');

    await cancelDelivery(sender, trip, 5000);

    expect(await backend.getBalances(sender)).toEqual({available: 495_000, held: 0});
    expect(await backend.getBalances(driver)).toEqual({available: 5000, held: 0});
  });

  test('waives the fee when the driver has not arrived after 10 minutes', async () => {
    const {sender, trip} = await backend.createDelivery('accepted');
    backend.advanceClock(10 * MINUTE_MS);

    await cancelDelivery(sender, trip, 0);

    expect(await backend.getBalances(sender)).toEqual({available: 500_000, held: 0});
  });

  test('charges no fee for cancelling a cash delivery', async () => {
    const {sender, trip} = await backend.createDelivery('arriving', {paymentMethod: 'cash'});

    await cancelDelivery(sender, trip, 0);

    expect(await backend.getBalances(sender)).toEqual({available: 500_000, held: 0});
  });

  test('searches again on the same hold when the driver cancels', async () => {
    const {sender, driver, trip} = await backend.createDelivery('arriving');

    await backend.call(driver, 'withdrawFromTrip', {...trip, reason: 'unsuitableRequest'});

    expect(await backend.getTrip(trip)).toMatchObject({state: 'requested', driverId: null});
    expect(await backend.getBalances(sender)).toEqual({available: 440_000, held: 60_000});
  });

  test('pays the driver the fee when the sender is absent for 5 minutes', async () => {
    const {sender, driver, trip} = await backend.createDelivery('arriving');
    backend.advanceClock(5 * MINUTE_MS);

    await backend.call(driver, 'reportNoShow', trip);

    expect(await backend.getBalances(sender)).toEqual({available: 495_000, held: 0});
    expect(await backend.getBalances(driver)).toEqual({available: 5000, held: 0});
  });

  test('refunds in full when the parcel is not picked up in 30 minutes', async () => {
    const {sender, trip} = await backend.createDelivery('accepted');
    backend.advanceClock(30 * MINUTE_MS);

    await backend.runJob('expireOverdueTrips');

    expect((await backend.getTrip(trip)).cancellation).toMatchObject({reason: 'startTimeout'});
    expect(await backend.getBalances(sender)).toEqual({available: 500_000, held: 0});
  });
});

describe('after the pickup', () => {
  test('the sender cannot cancel', async () => {
    const {sender, trip} = await backend.createDelivery('in_progress');

    await expect(cancelDelivery(sender, trip, 5000)).rejects.toMatchObject({
      code: 'invalidTripState',
    });
  });

  test('the driver cannot cancel', async () => {
    const {driver, trip} = await backend.createDelivery('in_progress');

    const withdrawal = backend.call(driver, 'withdrawFromTrip', {...trip, reason: 'other'});

    await expect(withdrawal).rejects.toMatchObject({code: 'invalidTripState'});
  });

  test('a dispute opens after 3 hours and the fare stays held', async () => {
    const {sender, trip} = await backend.createDelivery('in_progress');
    backend.advanceClock(180 * MINUTE_MS);

    await backend.runJob('expireOverdueTrips');

    expect((await backend.getTrip(trip)).disputeId).not.toBeNull();
    expect(await backend.getBalances(sender)).toEqual({available: 440_000, held: 60_000});
  });
});
