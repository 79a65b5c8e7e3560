import {screen} from '@testing-library/react-native';
import {seatPaths} from '@domain/documents/seats';
import {SHUTTLE_DECISION_LEAD_MS} from '@domain/seatRules';
import {
  backend,
  enterText,
  press,
  renderApp,
  setUpScreenTests,
} from '../../../../dev/testing/screens/renderApp';
import {
  arrangeOffer,
  arrangeSeatBooking,
  arrangeShuttle,
} from '../../../../dev/testing/seatFixtures';

setUpScreenTests();

afterEach(() => jest.restoreAllMocks());

async function openOffer(user) {
  const app = await renderApp(user);
  await press('Inter-city');
  await press(/OAU, Ile-Ife/);
  return app;
}

async function openEvent(user) {
  await renderApp(user);
  await press('Events');
  await press(/Multipurpose Hall/);
}

/** Hands the app's `bookSeats` request to `handleRequest`, which decides when to send it. */
function interceptBooking(handleRequest) {
  const realFetch = global.fetch;
  jest.spyOn(global, 'fetch').mockImplementation((url, options) => {
    const sendRequest = () => realFetch(url, options);
    return String(url).endsWith('/bookSeats') ? handleRequest(sendRequest) : sendRequest();
  });
}

test('acceptance check 8: a shuttle with 4 of its 10 minimum seats is cancelled and refunded at 48 hours', async () => {
  const {departureId} = await arrangeShuttle(backend, {seats: 14, minSeats: 10});
  const passengers = [];
  for (let index = 0; index < 4; index++) {
    passengers.push((await arrangeSeatBooking(backend, departureId)).passenger);
  }
  await openEvent(passengers[0]);
  await screen.findByText(/^6 more seats needed/);

  const now = Date.now();
  const dueTimes = {departAt: now + SHUTTLE_DECISION_LEAD_MS, deadlineAt: now};
  await backend.store.update(seatPaths.departure(departureId), dueTimes);
  await backend.runJob('applyDepartureDeadlines');

  expect(await screen.findByText(/^Too few seats were booked/)).toBeOnTheScreen();
  expect(screen.getByText('Cancelled')).toBeOnTheScreen();
  for (const passenger of passengers) {
    expect(await backend.getBalances(passenger)).toEqual({available: 500_000, held: 0});
  }
});

test('acceptance check 9: the loser of the race for the last seat sees "No seats left" and is not charged', async () => {
  const {departureId} = await arrangeOffer(backend, {seats: 1});
  const [loser, winner] = await Promise.all([backend.createRider(), backend.createRider()]);
  await openOffer(loser);
  interceptBooking(async sendRequest => {
    await arrangeSeatBooking(backend, departureId, {passenger: winner});
    return sendRequest();
  });

  await press('Book 1 seat · ₦2,000');

  expect(await screen.findByText('No seats left. You have not been charged.')).toBeOnTheScreen();
  expect(await backend.getBalances(loser)).toEqual({available: 500_000, held: 0});
  expect(await backend.getBalances(winner)).toEqual({available: 300_000, held: 200_000});
});

test('a booking whose reply is lost still opens its ticket', async () => {
  await arrangeOffer(backend);
  await openOffer(await backend.createRider());
  interceptBooking(async sendRequest => {
    await sendRequest();
    throw new TypeError('Network request failed');
  });

  await press('Book 1 seat · ₦2,000');

  expect(await screen.findByText('You’re booked')).toBeOnTheScreen();
});

test('too small a balance offers Top up instead of booking', async () => {
  await arrangeOffer(backend);

  await openOffer(await backend.createRider({balance: 50_000}));

  expect(await screen.findByText('Your wallet has ₦500. Add ₦1,500 to book.')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Top up'})).toBeEnabled();
});

test('a ticket shows its PIN after a restart without a connection', async () => {
  await arrangeOffer(backend);
  const app = await openOffer(await backend.createRider());
  await press('Book 1 seat · ₦2,000');
  await screen.findByLabelText(/^Boarding PIN: \d/);
  app.setOnline(false);

  await app.restart();
  await press('Inter-city');
  await press(/Your ticket/);

  expect(screen.getByLabelText(/^Boarding PIN: \d/)).toBeOnTheScreen();
});

test('a group with a friend’s code sees each discount on its own line', async () => {
  const {driver} = await arrangeShuttle(backend);
  await openEvent(await backend.createRider());

  await press('Increase Seats');
  await press('Increase Seats');
  await enterText('Friend’s code (optional)', driver.referralCode.toLowerCase());

  expect(await screen.findByText('Friend’s code (10%)')).toBeOnTheScreen();
  expect(screen.getByText('Group of 3 or more (10%)')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Book 3 seats · ₦720'})).toBeEnabled();
});

test('one’s own referral code is refused as it is typed', async () => {
  await arrangeShuttle(backend);
  const rider = await backend.createRider();
  await openEvent(rider);

  await enterText('Friend’s code (optional)', rider.referralCode);

  expect(await screen.findByText(/^That’s your own code/)).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Book 1 seat · ₦300'})).toBeDisabled();
});

test('a guest is told why they cannot offer seats', async () => {
  await renderApp(await backend.createRider({role: 'guest'}));
  await press('Inter-city');

  await press('Offer seats');

  expect(await screen.findByText(/^Guests can’t offer seats/)).toBeOnTheScreen();
});
