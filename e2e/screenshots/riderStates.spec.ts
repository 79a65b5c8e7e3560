import {createEmptyCampus} from '../../dev/testing/emptyCampus';
import {readSignInCode} from '../../dev/testing/sharedBackend';
import {test} from '../support/fixtures';

const LONG_NAME = 'Oluwadamilareoluwa Chukwuemeka Adébáyọ̀-Williams';

test('a guest in Ghana signs in by phone and books without location', async ({
  backend,
  openPhone,
}) => {
  await backend.createDefaultCampus({template: 'knust'});
  const number = `24${String(Date.now()).slice(-7)}`;
  const phone = await openPhone(null);
  await phone.page.evaluate(() => void (window.oyenko!.device.locationPermission = 'blocked'));
  await phone.press('Country code');
  await phone.capture('welcome', 'countries');
  await phone.press('Ghana', 'radio');
  await phone.enterText('Phone number', `0${number}`);
  await phone.setOnline(false);
  await phone.capture('welcome', 'offline');
  await phone.setOnline(true);
  await phone.press('Send code');
  await phone.expectText('Enter your code');
  await phone.capture('code', 'phone');
  await phone.enterText('6-digit code', (await readSignInCode(`+233${number}`))!);

  await phone.enterText('Full name', 'Nana Akosua Yɛboah-Asiamah');
  await phone.press('Campus');
  await phone.press(backend.campus.name, 'radio');
  await phone.press('Guest', 'radio');
  await phone.capture('onboarding', 'guest');
  await phone.press('Create account');
  await phone.expectText('Popular on campus');
  await phone.capture('home', 'ghana-location-denied');

  await phone.press('Where to');
  await phone.capture('picker', 'location-denied');
  await phone.enterText('Pickup', 'unity');
  await phone.getControl('Pickup', 'textbox').press('Enter');
  await phone.enterText('Drop-off', 'library');
  await phone.getControl('Drop-off', 'textbox').press('Enter');
  await phone.press('Pay cash');
  await phone.capture('book-ride', 'ghana');
});

test('a campus without landmarks', async ({backend, openPhone}) => {
  const campus = await createEmptyCampus(backend);
  const phone = await openPhone(await backend.createRider({campusId: campus.id}));
  await phone.expectText('No landmarks yet');
  await phone.capture('home', 'no-landmarks');
  await phone.press('Where to');
  await phone.capture('picker', 'no-landmarks');
});

test('long names, online and offline', async ({backend, openPhone}) => {
  const rider = await backend.createRider({name: LONG_NAME, balance: 48_765_050});
  const driver = await backend.createDriver({name: LONG_NAME});
  const phone = await openPhone(rider);
  await phone.expectText('No drivers online');
  await phone.capture('home', 'long-name');
  await phone.setOnline(false);
  await phone.capture('home', 'offline');
  await phone.press('Activity', 'tab');
  await phone.capture('activity', 'offline');
  await phone.setOnline(true);

  const trip = await backend.bookRide(rider, {
    pickupId: 'distance-learning-institute',
    dropoffId: 'centre-for-information-technology-and-systems',
  });
  await backend.driveTrip(driver, trip, 'accepted');
  await backend.call(rider, 'createTrackingLink', trip);
  await phone.press('Your ride');
  await phone.expectText('Your pickup PIN');
  await phone.capture('ride', 'long-names');
  await backend.driveTrip(driver, trip, 'completed');
  await phone.expectText('How was your');
  await phone.press('Close');
  await phone.expectText('Stop sharing');
  await phone.capture('ride', 'still-shared');
});

test('a server that does not answer', async ({backend, openPhone}) => {
  const {rider} = await backend.createRide('completed');
  const phone = await openPhone(rider);
  await phone.page.route('**/requestRide', route => route.abort());
  await phone.press('New Hall → Faculty of Science');
  await phone.press('Book Charter');
  await phone.expectText('We couldn’t reach Oyenko');
  await phone.capture('book-ride', 'error');

  await phone.press('Back');
  // A request that is never continued leaves each new listener without its first result.
  await phone.page.route(/Listen\/channel/, () => undefined);
  await phone.press('Activity', 'tab');
  await phone.capture('activity', 'loading');
});
