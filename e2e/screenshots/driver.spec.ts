import {bookingPaths} from '../../domain/documents/booking';
import {tripPaths, type Delivery} from '../../domain/documents/trip';
import {userPaths} from '../../domain/documents/user';
import type {DocumentPath} from '../../domain/paths';
import {DAY_MS, getStartOfDay, MINUTE_MS} from '../../domain/time';
import {seedImage} from '../../dev/seed/images';
import {test} from '../support/fixtures';

const NEAR_MAIN_GATE = {lat: 6.5182, lng: 3.3885};
const NEW_HALL = {lat: 6.51983, lng: 3.39244};
const FACULTY_OF_SCIENCE = {lat: 6.51525, lng: 3.39937};
const RATED_DRIVER = {fields: {driverRating: {starTotal: 98, count: 20}}};

test.beforeEach(({backend}) =>
  backend.createDefaultCampus({name: 'University of Lagos', tariff: {}}),
);

test('going online', async ({backend, openPhone}) => {
  const driver = await backend.createDriver({fields: {driverStatus: 'pending'}});
  const phone = await openPhone(driver);
  await phone.expectText('Review pending');
  await phone.capture('drive', 'review-pending');
  await backend.store.update(userPaths.user(driver.id), {driverStatus: 'approved'});
  await phone.expectText('Ready to drive?');
  await phone.capture('drive', 'not-online');
  await phone.setPosition(null);
  await phone.press('Go online');
  await phone.expectText('We can’t find you');
  await phone.capture('drive', 'no-location');
  await phone.setPosition(NEAR_MAIN_GATE);
  await phone.press('Go online');
  await phone.expectText('Looking for requests');
  await phone.capture('drive', 'online');
  await phone.press('Earnings', 'tab');
  await phone.expectText('No earnings yet');
  await phone.capture('earnings', 'empty');
  await backend.bookDelivery(await backend.createRider(), {urgency: 'urgent'});
  await phone.expectText('Urgent delivery');
  await phone.capture('request', 'over-earnings');
  await phone.press('Decline');
  await phone.press('Account', 'tab');
  await phone.press('Edit name');
  await backend.bookRide(await backend.createRider());
  await phone.expectText('New request');
  await phone.capture('request', 'over-sheet');
});

test('pooled rides', async ({backend, openPhone}) => {
  const phone = await openPhone(await backend.createDriver(RATED_DRIVER));
  await phone.setPosition(NEAR_MAIN_GATE);
  await phone.press('Go online');
  const walletRide = await backend.bookRide(await backend.createRider(), {type: 'shared'});
  await phone.expectText('Paid by wallet');
  await phone.capture('request', 'shared');
  await phone.press('Accept');
  await phone.expectText('I’ve arrived');
  await phone.capture('drive', 'to-pickup');
  await backend.bookRide(await backend.createRider({name: 'Ọláolúwa Bankole'}), {
    type: 'shared',
    seats: 2,
    paymentMethod: 'cash',
    pickupId: 'eni-njoku-hall',
    dropoffId: 'faculty-of-engineering',
  });
  await phone.expectText('Fits your route');
  await phone.capture('request', 'pooled');
  await phone.press('Accept');
  await phone.setPosition(NEW_HALL);
  await phone.press('I’ve arrived');
  await phone.expectText('knows you’re here');
  await phone.capture('drive', 'stop-list');
  await phone.press('More options');
  await phone.press('Cancel ride');
  await phone.capture('drive', 'cancel');
  await phone.press('Keep the trip');

  const {start: pin} = await backend.store.getRequired(tripPaths.pins(walletRide));
  await phone.press('Start ride');
  await phone.enterText('Rider’s PIN', pin === '0000' ? '1111' : '0000');
  await phone.press('Confirm start');
  await phone.expectText('That PIN is wrong');
  await phone.capture('drive', 'wrong-pin');
  await phone.setOnline(false);
  await phone.enterText('Rider’s PIN', pin!);
  await phone.press('Confirm start');
  await phone.expectText('Not confirmed yet');
  await phone.capture('drive', 'unconfirmed');
  await phone.setOnline(true);
  await phone.press('I’ve arrived');
  await phone.press('Start ride');
  await phone.press('Confirm start');
  await phone.press('Complete ride');
  await phone.press('Not paid', 'radio');
  await phone.capture('drive', 'cash');
  await phone.press('Cash received', 'radio');
  await phone.press('Confirm drop-off');
  await phone.expectText('received in cash');
  await phone.press('Wallet', 'tab');
  await phone.capture('wallet', 'next-stop');
  await phone.press('Next stop');
  await phone.press('Complete ride');
  await phone.press('Confirm drop-off');
  await phone.expectText('added to your wallet');
  await phone.capture('drive', 'completed');
});

test('a no-show', async ({backend, openPhone}) => {
  const {driver, trip} = await backend.createRide('arriving');
  await backend.store.update(tripPaths.trip(trip), {arrivalVerifiedAt: Date.now() - 6 * MINUTE_MS});
  const phone = await openPhone(driver);
  await phone.expectText('You have waited 5 minutes');
  await phone.capture('drive', 'no-show');
  await phone.press('Nobody came');
  await phone.press('Cancel as a no-show');
  await phone.expectText('Ride cancelled');
  await phone.capture('drive', 'cancelled');
});

test('a delivery that returns', async ({backend, openPhone}) => {
  const [sender, driver] = await Promise.all([backend.createRider(), backend.createDriver()]);
  const imageId = await seedImage(backend.dependencies, sender, 'parcel');
  const trip = await backend.bookDelivery(sender, {
    urgency: 'urgent',
    paymentMethod: 'cash',
    imageId,
  });
  await backend.driveTrip(driver, trip, 'arriving');
  const phone = await openPhone(driver);
  await phone.press('Collect parcel');
  await phone.capture('drive', 'parcel-pickup');
  await phone.press('Close');
  await backend.driveTrip(driver, trip, 'in_progress');
  await phone.expectText('Parcel drop-off');
  await phone.capture('drive', 'delivery');
  await phone.setPosition(FACULTY_OF_SCIENCE);
  await phone.press('Can’t find Kemi');
  await phone.expectText('We told Ada');
  await phone.capture('drive', 'recipient-wait');
  await backend.store.update(tripPaths.trip(trip) as DocumentPath<Delivery>, {
    dropoffArrivedAt: Date.now() - 11 * MINUTE_MS,
  });
  await phone.press('Return it');
  await phone.press('Return to sender');
  await phone.expectText('Give the parcel back');
  await phone.capture('drive', 'parcel-return');
});

test('earnings and ratings', async ({backend, openPhone}) => {
  const [rider, driver] = await Promise.all([
    backend.createRider(),
    backend.createDriver(RATED_DRIVER),
  ]);
  for (const [paymentMethod, stars, comment] of [
    ['wallet', 5, 'On time, and careful on the bumps.'],
    ['cash', 4, 'Good ride. Had change for ₦1,000.'],
  ] as const) {
    const trip = await backend.bookRide(rider, {paymentMethod});
    await backend.driveTrip(driver, trip, 'completed');
    await backend.call(rider, 'rateTrip', {...trip, stars, comment});
  }
  for (const [index, tripCount] of [9, 14, 6, 11, 8, 12].entries()) {
    const dayStartAt = getStartOfDay(Date.now(), 'Africa/Lagos') - (index + 1) * DAY_MS;
    await backend.store.set(bookingPaths.earningDay(driver.id, dayStartAt), {
      id: String(dayStartAt),
      dayStartAt,
      walletAmount: tripCount * 18_000,
      cashAmount: (index + 2) * 15_000,
      tripCount,
    });
  }
  const phone = await openPhone(driver);
  await phone.press('Earnings', 'tab');
  await phone.expectText('Today · 2 trips');
  await phone.capture('earnings', 'default');
  await phone.press('See what riders say');
  await phone.expectText('careful on the bumps');
  await phone.capture('ratings', 'default');
});
