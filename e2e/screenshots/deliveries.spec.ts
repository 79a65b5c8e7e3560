import {tripPaths} from '../../domain/documents/trip';
import {MINUTE_MS} from '../../domain/time';
import {createImagePick, seedImage} from '../../dev/seed/images';
import {createPinAttempt, moveDriver, putDriverOnline} from '../../dev/seed/trips';
import {openDeliveryForm, openTrackingPage, setNextImagePick} from '../support/deliveryActions';
import {test} from '../support/fixtures';

const NEAR_NEW_HALL = {lat: 6.5186, lng: 3.3893};
const MID_ROUTE = {lat: 6.5183, lng: 3.3961};

test.beforeEach(({backend}) =>
  backend.createDefaultCampus({name: 'University of Lagos', tariff: {}}),
);

test('requesting a delivery', async ({backend, openPhone}) => {
  await putDriverOnline(backend.dependencies, await backend.createDriver(), NEAR_NEW_HALL);
  const phone = await openPhone(await backend.createRider({balance: 35_000}));
  await openDeliveryForm(phone);
  await phone.capture('request-delivery', 'default');
  await phone.press('Continue');
  await phone.expectText('Describe the item');
  await phone.capture('request-delivery', 'invalid');

  await phone.enterText('Recipient’s name', 'Kemi Lawal');
  await phone.enterText('What are you sending?', 'Lab glassware in a small box');
  await setNextImagePick(phone, {status: 'permissionDenied'});
  await phone.press('add a photo');
  await phone.press('Take a photo');
  await phone.expectText('Open Settings');
  await phone.capture('photo', 'permission-denied');

  await phone.setOnline(false);
  await setNextImagePick(phone, await createImagePick('parcel'));
  await phone.press('Choose from gallery');
  await phone.getText('The driver may check').scrollIntoViewIfNeeded();
  await phone.capture('request-delivery', 'offline-upload-failed');
  await phone.setOnline(true);
  await phone.press('View Photo of the item');
  await phone.capture('photo', 'viewer');
  await phone.press('Zoom in');
  await phone.capture('photo', 'viewer-zoomed');
  await phone.press('Close');
  await phone.capture('request-delivery', 'filled');
  await phone.press('Continue');
  await phone.capture('request-delivery', 'confirm');
  await phone.press('Urgent', 'radio');
  await phone.capture('request-delivery', 'short-balance');
});

test('a delivery from request to hand-over', async ({backend, openPhone, browser}) => {
  const {dependencies} = backend;
  const sender = await backend.createRider();
  const driver = await backend.createDriver({fields: {driverRating: {starTotal: 98, count: 20}}});
  const trip = await backend.bookDelivery(sender, {
    urgency: 'urgent',
    description: 'Lab glassware in a small box',
    imageId: await seedImage(dependencies, sender, 'parcel'),
  });
  const phone = await openPhone(sender);
  await phone.press('Your delivery');
  await phone.expectText('Your pickup PIN');
  await phone.capture('delivery', 'searching');
  await phone.press('Send tracking link');
  await phone.capture('share-trip', 'default');
  await phone.press('Send link and PIN');
  await phone.expectText('Stop sharing');
  await phone.capture('share-trip', 'shared');
  await phone.press('Close');
  const {url} = await backend.call(sender, 'createTrackingLink', trip);
  const recipient = await openTrackingPage(browser, url);
  await recipient.capture('tracking-page', 'searching');

  await backend.driveTrip(driver, trip, 'accepted');
  await moveDriver(dependencies, driver, trip, NEAR_NEW_HALL);
  await phone.expectText('Tunde is 2 min away');
  await phone.capture('delivery', 'accepted');
  await backend.driveTrip(driver, trip, 'arriving');
  await phone.expectText('Tunde is here');
  await phone.capture('delivery', 'at-pickup');

  const pinAttempt = await createPinAttempt(dependencies, trip, 'start');
  const imageId = await seedImage(dependencies, driver, 'parcel');
  await backend.call(driver, 'startTrip', {...trip, pinAttempt, imageId});
  await moveDriver(dependencies, driver, trip, MID_ROUTE);
  await phone.expectText('Arrives by');
  await phone.capture('delivery', 'on-the-way');
  await moveDriver(dependencies, driver, trip, MID_ROUTE);
  await recipient.expectText('Arrives in');
  await recipient.capture('tracking-page', 'on-the-way');
  await phone.press('Lab glassware');
  await phone.getControl('View At pickup').waitFor();
  await phone.capture('delivery', 'photos');
  await phone.press('Close');

  const fix = {...MID_ROUTE, accuracyMeters: 10, recordedAt: Date.now() - 2 * MINUTE_MS};
  await backend.store.update(tripPaths.location(trip, driver.id), {fix});
  await recipient.expectText('Last seen near');
  await recipient.page.context().setOffline(true);
  await recipient.expectText('Can’t update right now');
  await recipient.capture('tracking-page', 'offline-stale');
  await recipient.page.context().setOffline(false);
  await phone.setOnline(false);
  await phone.capture('delivery', 'offline-stale');
  await phone.press('Send tracking link');
  await phone.capture('share-trip', 'offline');
  await phone.press('Close');
  await phone.setOnline(true);

  await backend.driveTrip(driver, trip, 'completed');
  await phone.expectText('How was your');
  await phone.press('Close');
  await phone.capture('delivery', 'delivered');
  await recipient.expectText('handed over at');
  await recipient.capture('tracking-page', 'delivered');
  await backend.call(sender, 'revokeTrackingLink', trip);
  await recipient.page.reload();
  await recipient.capture('tracking-page', 'revoked');
  await recipient.page.context().close();
});

test('a parcel that nobody collects', async ({backend, openPhone, browser}) => {
  const {sender, driver, trip} = await backend.createDelivery('in_progress', {
    dropoffId: 'centre-for-information-technology-and-systems',
    description: 'Two textbooks, a lab coat and a laptop charger in a black rucksack',
    paymentMethod: 'cash',
  });
  await moveDriver(backend.dependencies, driver, trip, (await backend.getTrip(trip)).dropoff);
  await backend.call(driver, 'markArrivedAtDropoff', trip);
  const {url} = await backend.call(sender, 'createTrackingLink', trip);
  const recipient = await openTrackingPage(browser, url);
  await recipient.capture('tracking-page', 'at-dropoff');
  const phone = await openPhone(sender);
  await phone.press('Your delivery');
  await phone.expectText('Waiting for Kemi');
  await phone.capture('delivery', 'at-dropoff');

  await backend.store.update(tripPaths.trip(trip), {dropoffArrivedAt: Date.now() - 10 * MINUTE_MS});
  await backend.call(driver, 'startParcelReturn', trip);
  await moveDriver(backend.dependencies, driver, trip, MID_ROUTE);
  await phone.expectText('Your parcel is coming back');
  await phone.capture('delivery', 'returning');
  await recipient.expectText('Nobody collected');
  await recipient.capture('tracking-page', 'returning');
  await recipient.page.context().close();
  await phone.press('I have my parcel back');
  await phone.press('Yes, end the trip');
  await phone.expectText('How was your');
  await phone.press('Close');
  await phone.capture('delivery', 'returned');
});

test('three deliveries, of which two end early', async ({backend, openPhone}) => {
  const {sender, trip} = await backend.createDelivery('accepted');
  const unacceptedTrip = await backend.bookDelivery(sender, {dropoffId: 'moremi-hall'});
  await backend.bookDelivery(sender, {dropoffId: 'main-library'});
  const phone = await openPhone(sender);
  await phone.getControl(/Your delivery.*Main Library/).waitFor();
  await phone.capture('home', 'three-deliveries');

  await phone.press(/Your delivery.*Faculty of Science/);
  await backend.call(sender, 'cancelTrip', {...trip, reason: 'changedPlans', expectedFee: 5000});
  await phone.expectText('Cancellation fee');
  await phone.capture('delivery', 'cancelled');
  await phone.press('Close');
  await phone.press(/Your delivery.*Moremi Hall/);
  await backend.store.update(tripPaths.trip(unacceptedTrip), {deadlineAt: Date.now()});
  await phone.expectText('Nobody accepted');
  await phone.capture('delivery', 'expired');
});

test('a shared ride', async ({backend, browser}) => {
  const {rider, driver, trip} = await backend.createRide('in_progress');
  await moveDriver(backend.dependencies, driver, trip, MID_ROUTE);
  const {url} = await backend.call(rider, 'createTrackingLink', trip);
  const friend = await openTrackingPage(browser, url);
  await friend.capture('tracking-page', 'ride');
  await friend.page.context().close();
});
