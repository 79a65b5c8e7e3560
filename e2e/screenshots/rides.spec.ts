import {tripPaths} from '../../domain/documents/trip';
import {moveDriver, putDriverOnline} from '../../dev/seed/trips';
import {test} from '../support/fixtures';

const NEAR_NEW_HALL = {lat: 6.5186, lng: 3.3893};
const MID_ROUTE = {lat: 6.5183, lng: 3.3961};

test.beforeEach(({backend}) =>
  backend.createDefaultCampus({name: 'University of Lagos', tariff: {}}),
);

test('choosing and booking a ride', async ({backend, openPhone}) => {
  await putDriverOnline(backend.dependencies, await backend.createDriver(), NEAR_NEW_HALL);
  const phone = await openPhone(await backend.createRider({role: 'guest', balance: 70_000}));
  await phone.expectText('1 driver online');
  await phone.capture('home', 'new-user');
  await phone.press('Activity', 'tab');
  await phone.expectText('No rides yet');
  await phone.capture('activity', 'empty');
  await phone.press('Book a ride');
  await phone.expectText('Nearest');
  await phone.capture('picker', 'default');
  await phone.press('Choose on the map');
  await phone.capture('picker', 'map');
  await phone.enterText('Drop-off', 'stadium');
  await phone.capture('picker', 'no-match');
  await phone.enterText('Drop-off', 'fos');
  await phone.press(/^Faculty of Science/);
  await phone.expectText('Pickup in');
  await phone.capture('book-ride', 'guest');
  await phone.press('4 seats', 'radio');
  await phone.capture('book-ride', 'short-balance');
  await phone.press('1 seat', 'radio');
  await phone.press('Cash', 'radio');
  await phone.setOnline(false);
  await phone.capture('book-ride', 'offline-cash');
});

test('a ride from request to receipt', async ({backend, openPhone}) => {
  const rider = await backend.createRider();
  const driver = await backend.createDriver({fields: {driverRating: {starTotal: 98, count: 20}}});
  await backend.driveTrip(
    driver,
    await backend.bookRide(rider, {pickupId: 'main-gate', dropoffId: 'main-library'}),
    'completed',
  );
  const trip = await backend.bookRide(rider, {type: 'shared'});
  const phone = await openPhone(rider);
  await phone.expectText('Finding your driver');
  await phone.capture('ride', 'searching');

  await backend.driveTrip(driver, trip, 'accepted');
  await moveDriver(backend.dependencies, driver, trip, NEAR_NEW_HALL);
  await phone.expectText('Tunde is 2 min away');
  await phone.capture('ride', 'accepted');
  await phone.press('Cancel');
  await phone.press('Plans changed', 'radio');
  await phone.capture('ride', 'cancel');
  await phone.press('Keep my ride');
  await phone.press('Safety');
  await phone.capture('ride', 'safety');
  await phone.press('Close');
  await backend.driveTrip(driver, trip, 'arriving');
  await phone.expectText('Waiting at New Hall');
  await phone.capture('ride', 'arrived');
  await phone.press('Minimise');
  await phone.capture('home', 'active-ride');
  await phone.press('Your ride');

  await backend.driveTrip(driver, trip, 'in_progress');
  await backend.store.update(tripPaths.trip(trip), {otherStopCount: 2});
  await moveDriver(backend.dependencies, driver, trip, MID_ROUTE);
  await phone.expectText('Arrives by');
  await phone.capture('ride', 'riding');
  const fix = {...MID_ROUTE, accuracyMeters: 10, recordedAt: Date.now() - 130_000};
  await backend.store.update(tripPaths.location(trip, driver.id), {fix});
  await phone.expectText('2 min old');
  await phone.setOnline(false);
  await phone.capture('ride', 'offline-stale');
  await phone.setOnline(true);

  await backend.driveTrip(driver, trip, 'completed');
  await phone.press('5 stars', 'radio');
  await phone.capture('ride', 'rate');
  await phone.press('Submit rating');
  await phone.expectText('Thanks for rating');
  await phone.capture('ride', 'completed');
  await phone.press('Receipt');
  await phone.expectText('Timeline');
  await phone.capture('receipt', 'completed');
  await phone.page.reload();
  await phone.expectText('Ride again');
  await phone.capture('home', 'default');
});

test('rides that end early', async ({backend, openPhone}) => {
  const {rider, driver, trip} = await backend.createRide('requested');
  const phone = await openPhone(rider);
  await phone.expectText('Finding your driver');
  await backend.store.update(tripPaths.trip(trip), {deadlineAt: Date.now()});
  await phone.expectText('Returned to your wallet');
  await phone.capture('ride', 'expired');

  await backend.driveTrip(
    driver,
    await backend.bookDelivery(rider, {dropoffId: 'moremi-hall'}),
    'completed',
  );
  const secondTrip = await backend.bookRide(rider, {
    pickupId: 'distance-learning-institute',
    dropoffId: 'centre-for-information-technology-and-systems',
  });
  await backend.driveTrip(driver, secondTrip, 'accepted');
  await phone.press('Close');
  await phone.press('Your ride');
  await backend.call(rider, 'cancelTrip', {
    ...secondTrip,
    reason: 'changedPlans',
    expectedFee: 5000,
  });
  await phone.expectText('Cancellation fee');
  await phone.capture('ride', 'cancelled');
  await phone.press('Close');
  await backend.bookDelivery(rider, {dropoffId: 'main-gate'});
  await backend.bookDelivery(rider, {dropoffId: 'senate-building'});
  await phone.press('Activity', 'tab');
  await phone.expectText('New Hall → Senate Building');
  await phone.capture('activity', 'default');
});
