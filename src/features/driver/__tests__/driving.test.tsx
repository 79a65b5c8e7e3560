import {screen, waitFor} from '@testing-library/react-native';
import {tripPaths} from '@domain/documents/trip';
import {userPaths} from '@domain/documents/user';
import {FakeDevice} from '../../../../dev/appFakes/FakeDevice';
import {
  backend,
  enterText,
  press,
  renderApp,
  setUpScreenTests,
} from '../../../../dev/testing/screens/renderApp';

setUpScreenTests();

async function renderOnlineDriver(driver) {
  const app = await renderApp(driver);
  await press('Go online');
  await screen.findByText('Looking for requests');
  return app;
}

async function startRide(pin) {
  await press('Start ride');
  await enterText('Rider’s PIN', pin);
  await press('Confirm start');
}

async function getStartPin(trip) {
  return (await backend.store.getRequired(tripPaths.pins(trip))).start;
}

test('acceptance check 7: a pending driver’s switch is disabled and explains that review is pending', async () => {
  await renderApp(await backend.createDriver({fields: {driverStatus: 'pending'}}));

  expect(await screen.findByRole('switch', {name: 'Online'})).toBeDisabled();
  expect(screen.getByText('Review pending')).toBeOnTheScreen();
});

test('a driver whose location is blocked stays offline and is led to Settings', async () => {
  const device = new FakeDevice();
  device.locationPermission = 'blocked';
  const driver = await backend.createDriver();
  await renderApp(driver, device);

  await press('Online', 'switch');
  await press('Open Settings');

  expect(device.settingsOpenCount).toBe(1);
  expect(await backend.store.get(tripPaths.presence(driver.id))).toBeNull();
});

test('the background service runs only while the driver is online', async () => {
  const {device} = await renderOnlineDriver(await backend.createDriver());
  await waitFor(() => expect(device.isBackgroundServiceRunning).toBe(true));

  await press('Online', 'switch');

  await waitFor(() => expect(device.isBackgroundServiceRunning).toBe(false));
});

test('a request vibrates and can be accepted over another screen', async () => {
  const {device} = await renderOnlineDriver(await backend.createDriver());
  await press('Earnings', 'tab');
  await backend.bookRide(await backend.createRider());

  await press('Accept');

  expect(await screen.findByRole('button', {name: 'I’ve arrived'})).toBeOnTheScreen();
  expect(device.haptics).toContain('incomingRequest');
});

test('a request that arrives under an open sheet is announced, and its banner closes the sheet', async () => {
  await renderOnlineDriver(await backend.createDriver());
  await press('Account', 'tab');
  await press('Edit name');
  await backend.bookRide(await backend.createRider());

  await press(/^New request · ₦1,200/);

  await waitFor(() => expect(screen.queryByText('Your name')).toBeNull());
});

test('a driver is not offered their own request', async () => {
  const driver = await backend.createDriver({balance: 500_000, fields: {mode: 'rider'}});
  await backend.bookDelivery(driver, {urgency: 'urgent'});
  await backend.store.update(userPaths.user(driver.id), {mode: 'driver'});
  await backend.bookRide(await backend.createRider());
  await renderApp(driver);

  await press('Go online');

  expect(await screen.findByText('Charter')).toBeOnTheScreen();
  expect(screen.queryByText('Urgent delivery')).toBeNull();
});

test('a ride driven without signal survives a restart and is paid on reconnection', async () => {
  const {driver, trip} = await backend.createRide('accepted');
  const app = await renderApp(driver);
  await screen.findByRole('button', {name: 'I’ve arrived'});
  app.setOnline(false);
  await press('I’ve arrived');
  await startRide(await getStartPin(trip));
  await app.restart();
  await press('Complete ride');
  await press('Confirm drop-off');
  await screen.findByText(/Your arrival, pickup and drop-off will be sent/);

  app.setOnline(true);

  expect(await screen.findByText('₦1,200 added to your wallet.')).toBeOnTheScreen();
  expect(await backend.getBalances(driver)).toEqual({available: 120_000, held: 0});
});

test('a wrong PIN entered without signal is shown on reconnection', async () => {
  const {driver, trip} = await backend.createRide('arriving');
  const app = await renderApp(driver);
  await screen.findByRole('button', {name: 'Start ride'});
  app.setOnline(false);
  await startRide((await getStartPin(trip)) === '0000' ? '1111' : '0000');
  await screen.findByText('Not confirmed yet');

  app.setOnline(true);

  expect(await screen.findByText('That PIN is wrong. Tries left: 4.')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Start ride'})).toBeOnTheScreen();
});

test('reporting that a cash rider did not pay opens a dispute', async () => {
  const {driver, trip} = await backend.createRide('in_progress', {paymentMethod: 'cash'});
  await renderApp(driver);

  await press('Complete ride');
  await press('Not paid', 'radio');
  await press('Confirm drop-off');

  await screen.findByText('Ride completed');
  expect((await backend.getTrip(trip)).disputeId).not.toBeNull();
});

test('Earnings shows wallet and cash fares apart', async () => {
  const {rider, driver} = await backend.createRide('completed');
  const delivery = await backend.bookDelivery(rider, {paymentMethod: 'cash'});
  await backend.driveTrip(driver, delivery, 'completed');
  await renderApp(driver);

  await press('Earnings', 'tab');

  expect(await screen.findByText('Wallet ₦1,200')).toBeOnTheScreen();
  expect(screen.getByText('Cash ₦600')).toBeOnTheScreen();
});
