import {act, fireEvent, screen} from '@testing-library/react-native';
import {campusPaths} from '@domain/documents/campus';
import {userPaths} from '@domain/documents/user';
import {DEFAULT_POSITION, FakeDevice} from '../../../../dev/appFakes/FakeDevice';
import {createEmptyCampus} from '../../../../dev/testing/emptyCampus';
import {loseNextReply} from '../../../../dev/testing/screens/networkFailures';
import {
  backend,
  enterText,
  press,
  renderApp,
  setUpScreenTests,
} from '../../../../dev/testing/screens/renderApp';

setUpScreenTests();

async function chooseScienceFromNewHall() {
  await press(/Where to/);
  await screen.findByRole('button', {name: 'Pickup: New Hall'});
  await enterText('Drop-off', 'fos');
  await press(/^Faculty of Science/);
}

test('acceptance check 2: a ₦1,200 wallet booking leaves ₦3,800 available and ₦1,200 held', async () => {
  await renderApp(await backend.createRider());
  await chooseScienceFromNewHall();
  await press(/Charter/, 'radio');

  await press('Book Charter · ₦1,200');

  await press('Minimise');
  await press('Wallet', 'tab');
  expect(await screen.findByText('₦3,800')).toBeOnTheScreen();
  expect(await screen.findByRole('button', {name: /Held for 1 ride/})).toHaveTextContent(/₦1,200/);
});

test('acceptance check 5: a guest sees the surcharge as a line of the breakdown', async () => {
  await renderApp(await backend.createRider({role: 'guest'}));

  await chooseScienceFromNewHall();

  expect(await screen.findByText('Guest surcharge (20%)')).toBeOnTheScreen();
  expect(screen.getByText('₦72')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Book Shared · ₦432'})).toBeOnTheScreen();
});

test('a repeat ride takes two taps', async () => {
  const {rider} = await backend.createRide('completed', {
    type: 'shared',
    seats: 2,
    paymentMethod: 'cash',
  });
  await renderApp(rider);

  await press(/New Hall → Faculty of Science/);
  await press('Book Shared · ₦700');

  expect(await screen.findByText('Finding your driver')).toBeOnTheScreen();
});

test('with location denied, a new ride takes four taps', async () => {
  const device = new FakeDevice();
  device.locationPermission = 'blocked';
  await renderApp(await backend.createRider(), device);

  await press(/Where to/);
  await press(/^Main Gate/);
  await press(/^Main Library/);
  await press('Book Shared · ₦360');

  expect(await screen.findByText('Finding your driver')).toBeOnTheScreen();
});

test('a double tap on Book makes one ride', async () => {
  const rider = await backend.createRider();
  await renderApp(rider);
  await chooseScienceFromNewHall();
  const button = await screen.findByRole('button', {name: 'Book Shared · ₦360'});

  fireEvent.press(button);
  fireEvent.press(button);

  await screen.findByText('Finding your driver');
  expect((await backend.store.get(userPaths.user(rider.id))).activeTrips).toHaveLength(1);
});

test('suggests Charter when it costs less than the chosen seats', async () => {
  await renderApp(await backend.createRider());
  await chooseScienceFromNewHall();

  await press('4 seats', 'radio');

  expect(screen.getByText('Charter costs ₦240 less than 4 shared seats.')).toBeOnTheScreen();
});

test('an edited tariff reaches the open booking screen', async () => {
  await renderApp(await backend.createRider());
  await chooseScienceFromNewHall();

  await backend.store.update(campusPaths.campus(backend.campus.id), {
    tariff: {...backend.campus.tariff, baseFare: 50_000},
  });

  expect(await screen.findByRole('button', {name: 'Book Shared · ₦300'})).toBeOnTheScreen();
});

test('offline after a restart, the picker works and booking is disabled', async () => {
  const app = await renderApp(await backend.createRider());
  await screen.findByText('Popular on campus');
  app.setOnline(false);
  await app.restart();

  await chooseScienceFromNewHall();

  expect(await screen.findByRole('button', {name: 'Book Shared · ₦360'})).toBeDisabled();
  expect(screen.getByText('You need a connection to do this.')).toBeOnTheScreen();
});

test('a booking whose reply is lost opens its ride', async () => {
  await renderApp(await backend.createRider());
  await chooseScienceFromNewHall();
  loseNextReply('requestRide');

  await press('Book Shared · ₦360');

  expect(await screen.findByText('Finding your driver')).toBeOnTheScreen();
});

test('a position that arrives during a pickup search leaves the search on the pickup', async () => {
  const device = new FakeDevice();
  device.coordinates.set(null);
  const {dependencies} = await renderApp(await backend.createRider(), device);
  let reportPosition;
  await screen.findByText('Popular on campus');
  dependencies.location.getPosition = () => new Promise(resolve => (reportPosition = resolve));
  await press(/Where to/);
  await enterText('Pickup', 'main g');

  await act(async () => reportPosition(DEFAULT_POSITION));

  expect(screen.getByLabelText('Pickup')).toHaveDisplayValue('main g');
});

test('the picker says so when the campus has no landmarks', async () => {
  const campus = await createEmptyCampus(backend);
  await renderApp(await backend.createRider({campusId: campus.id}));

  await press(/Where to/);

  expect(await screen.findByRole('heading', {name: 'No landmarks yet'})).toBeOnTheScreen();
});
