import {act, screen, waitFor} from '@testing-library/react-native';
import {tripPaths} from '@domain/documents/trip';
import {userPaths} from '@domain/documents/user';
import {failNextCall, loseNextReply} from '../../../../dev/testing/screens/networkFailures';
import {
  backend,
  enterText,
  press,
  renderApp,
  setUpScreenTests,
} from '../../../../dev/testing/screens/renderApp';

setUpScreenTests();

async function getPinLabel(trip) {
  const {start} = await backend.store.getRequired(tripPaths.pins(trip));
  return `Your pickup PIN: ${[...start].join(' ')}`;
}

test('acceptance check 6: a ride that nobody accepts in 5 minutes expires and is refunded', async () => {
  const {rider, trip} = await backend.createRide('requested');
  await renderApp(rider);
  await screen.findByText('Finding your driver');

  await backend.store.update(tripPaths.trip(trip), {deadlineAt: Date.now()});

  expect(await screen.findByText('Nobody accepted within 5 minutes.')).toBeOnTheScreen();
  expect(await screen.findByText('Returned to your wallet')).toBeOnTheScreen();
  expect(await backend.getBalances(rider)).toEqual({available: 500_000, held: 0});
});

test('shows the driver, vehicle and plate once the ride is accepted', async () => {
  const {rider, driver, trip} = await backend.createRide('requested');
  await renderApp(rider);
  await screen.findByText('Finding your driver');

  await backend.driveTrip(driver, trip, 'accepted');

  expect(await screen.findByText('Tunde is 1 min away')).toBeOnTheScreen();
  expect(screen.getByText('New · Yellow TVS King')).toBeOnTheScreen();
  expect(screen.getByText('KJA-482XY')).toBeOnTheScreen();
});

test('says how old the driver’s position is once it is stale', async () => {
  const {rider, driver, trip} = await backend.createRide('accepted');
  const fix = {lat: 6.5177, lng: 3.38517, accuracyMeters: 10, recordedAt: Date.now() - 125_000};
  await backend.store.update(tripPaths.location(trip, driver.id), {fix});

  await renderApp(rider);

  expect(await screen.findByText(/position is 2 min old/)).toBeOnTheScreen();
});

test('shows the fee before it cancels an accepted ride', async () => {
  const {rider} = await backend.createRide('accepted');
  await renderApp(rider);
  await press('Cancel');
  await press('Plans changed', 'radio');

  await press('Cancel and pay ₦50');

  expect(await screen.findByText('You cancelled: plans changed.')).toBeOnTheScreen();
  expect(await backend.getBalances(rider)).toEqual({available: 495_000, held: 0});
});

test('a completed ride leads to Rate', async () => {
  const {rider, driver, trip} = await backend.createRide('in_progress');
  await renderApp(rider);
  await screen.findByText('On the way to Faculty of Science');

  await backend.driveTrip(driver, trip, 'completed');
  await press('4 stars', 'radio');
  await enterText('Comment (optional)', 'Smooth');
  await press('Submit rating');

  await screen.findByText('Thanks for rating this trip.');
  expect((await backend.store.get(userPaths.user(driver.id))).driverRating).toEqual({
    starTotal: 4,
    count: 1,
  });
});

test('reopening offline returns to the ride with its PIN', async () => {
  const {rider, trip} = await backend.createRide('accepted');
  const app = await renderApp(rider);
  const pinLabel = await getPinLabel(trip);
  await screen.findByLabelText(pinLabel);
  app.setOnline(false);

  await app.restart();

  expect(await screen.findByLabelText(pinLabel)).toBeOnTheScreen();
  expect(screen.getByText(/You’re offline/)).toBeOnTheScreen();
});

test('a rider who was offline during a cancellation sees it on reconnect', async () => {
  const {rider, driver, trip} = await backend.createRide('arriving');
  const app = await renderApp(rider);
  await screen.findByText('Tunde is here');
  app.setOnline(false);
  await backend.store.update(tripPaths.trip(trip), {arrivalVerifiedAt: Date.now() - 300_000});
  await backend.call(driver, 'reportNoShow', trip);

  app.setOnline(true);

  expect(await screen.findByText(/driver cancelled after waiting 5 minutes/)).toBeOnTheScreen();
});

test('the safety sheet calls 112', async () => {
  const {rider} = await backend.createRide('in_progress');
  const {device} = await renderApp(rider);
  await press('Safety');

  await press('Call 112');

  await waitFor(() => expect(device.openedUrls).toEqual(['tel:112']));
});

test('Activity leads to the receipt of a past ride', async () => {
  const {rider} = await backend.createRide('completed');
  await renderApp(rider);
  await press('Activity', 'tab');

  await press(/Charter · Today/);

  expect(await screen.findByText('Paid from your wallet')).toBeOnTheScreen();
});

test('the rating waits while Chat is open', async () => {
  const {rider, driver, trip} = await backend.createRide('in_progress');
  await renderApp(rider);
  await press(/^Chat/);
  await screen.findByLabelText('Message');
  jest.useFakeTimers({
    advanceTimers: true,
    doNotFake: ['Date', 'nextTick', 'queueMicrotask', 'setImmediate'],
  });

  await backend.driveTrip(driver, trip, 'completed');
  await screen.findByText('You have arrived', {includeHiddenElements: true});
  await act(() => jest.advanceTimersByTimeAsync(1000));
  jest.useRealTimers();

  expect(screen.queryByText(/How was your trip/, {includeHiddenElements: true})).toBeNull();
  await press('Back');
  expect(await screen.findByText(/How was your trip/)).toBeOnTheScreen();
});

test('a rating whose reply is lost closes its sheet', async () => {
  const {rider} = await backend.createRide('completed');
  await renderApp(rider);
  await press('Activity', 'tab');
  await press(/Charter · Today/);
  await press('Rate Tunde');
  await press('4 stars', 'radio');
  loseNextReply('rateTrip');

  await press('Submit rating');

  await waitFor(() => expect(screen.queryAllByText(/How was your trip/).length).toBe(0));
});

test('the receipt of a ride that has just ended can stop its tracking link', async () => {
  const {rider, driver, trip} = await backend.createRide('in_progress');
  await backend.call(rider, 'createTrackingLink', trip);
  await backend.driveTrip(driver, trip, 'completed');
  await renderApp(rider);
  await press('Activity', 'tab');
  await press(/Charter · Today/);

  await press('Stop sharing');

  await screen.findByText(/Sharing stopped/);
  expect(await backend.call(rider, 'getTrackingLink', trip)).toEqual({url: null});
});

test('the status heading is an Android live region', async () => {
  const {rider} = await backend.createRide('requested');

  await renderApp(rider);

  expect(await screen.findByText('Finding your driver')).toHaveProp(
    'accessibilityLiveRegion',
    'polite',
  );
});

test('the cancel dialog reopens without the error of an earlier attempt', async () => {
  const {rider} = await backend.createRide('requested');
  await renderApp(rider);
  await press('Cancel');
  await press('Plans changed', 'radio');
  failNextCall('cancelTrip');
  await press('Cancel ride');
  await screen.findByText(/We couldn’t reach Oyenko/);

  await press('Keep my ride');
  await press('Cancel');

  expect(await screen.findByRole('button', {name: 'Cancel ride'})).toBeOnTheScreen();
});
