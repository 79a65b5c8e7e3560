import {queryLandmarks} from '../../domain/queries/campuses';
import {DAY_MS, getStartOfDay, HOUR_MS} from '../../domain/time';
import {seedEvent, seedOffer, seedShuttle} from '../../dev/seed/departures';
import {MINIBUS} from '../../dev/testing/seatFixtures';
import {test} from '../support/fixtures';

const LONG_NAME = 'Nana Akwasi Agyemang-Prempeh Yɛboah';
const LONG_EVENT_TITLE = 'Inter-Hall Athletics Championship and Awards Night';

function getTime(dayOffset: number, hour: number) {
  return getStartOfDay(Date.now(), 'Africa/Accra') + dayOffset * DAY_MS + hour * HOUR_MS;
}

test.beforeEach(({backend}) =>
  backend.createDefaultCampus({
    template: 'knust',
    name: 'Kwame Nkrumah University of Science and Technology',
    tariff: {},
  }),
);

test('a guest tops up for inter-city seats', async ({openPhone, backend}) => {
  const destination = await backend.createCampus({
    template: 'ug-legon',
    name: 'University of Ghana',
  });
  const driver = await backend.createDriver({name: LONG_NAME, vehicle: MINIBUS});
  const [meetingPoint] = await backend.store.query(queryLandmarks(backend.campus.id));
  await seedOffer(backend.dependencies, driver, {
    meetingLandmarkId: meetingPoint!.id,
    destinationCampusId: destination.id,
    departAt: getTime(2, 7.5),
    seats: 12,
    pricePerSeat: 12_050,
  });
  const phone = await openPhone(await backend.createRider({role: 'guest', balance: 2_000}));
  await phone.press('Inter-city');
  await phone.expectText('1 ride');
  await phone.capture('intercity', 'ghana');
  await phone.press(/7:30 am/);
  await phone.expectText('Guest surcharge');
  await phone.capture('book-offer', 'ghana-guest');
  await phone.press('Top up');
  await phone.capture('top-up', 'ghana');
  await phone.press('Continue to pay');
  const checkout = phone.page.frameLocator('iframe[title="Checkout"]');
  await checkout.getByRole('button', {name: /^Pay GH₵/}).click();
  await phone.press('Book 1 seat');
  await phone.expectText('Boarding PIN');
  await phone.capture('ticket', 'ghana-guest');
});

test('a student opens an event', async ({openPhone, backend}) => {
  const admin = await backend.createAdmin();
  const driver = await backend.createDriver({vehicle: MINIBUS});
  const [venue, meetingPoint] = await backend.store.query(queryLandmarks(backend.campus.id));
  const startsAt = getTime(6, 18);
  const eventId = await seedEvent(backend.dependencies, admin, {
    title: LONG_EVENT_TITLE,
    startsAt,
    venueLandmarkId: venue!.id,
  });
  await seedShuttle(backend.dependencies, admin, {
    eventId,
    driverId: driver.id,
    meetingLandmarkId: meetingPoint!.id,
    departAt: startsAt - HOUR_MS,
    pricePerSeat: 550,
  });
  const phone = await openPhone(await backend.createRider({name: LONG_NAME, balance: 5_000}));
  await phone.press('Events');
  await phone.press(LONG_EVENT_TITLE);
  await phone.expectText('Book 1 seat');
  await phone.capture('event', 'ghana');
});

test('a driver withdraws to mobile money', async ({openPhone, backend}) => {
  const phone = await openPhone(await backend.createDriver({name: LONG_NAME, balance: 123_450}));
  await phone.press('Account', 'tab');
  await phone.capture('account', 'long-name');
  await phone.press('Wallet', 'tab');
  await phone.press(/^Withdraw$/);
  await phone.press('Withdraw everything available');
  await phone.press('Bank or mobile money:');
  await phone.expectText('MTN');
  await phone.capture('withdraw', 'ghana-banks');
  await phone.press('MTN');
  await phone.enterText('Mobile money number', '+233 55 123 4987');
  await phone.expectText('Make sure this is the right person');
  await phone.capture('withdraw', 'mobile-money');
  await phone.press('Confirm');
  await phone.expectText('Balance after');
  await phone.capture('transaction', 'mobile-money');
});
