import {seatPaths} from '../../domain/documents/seats';
import {DAY_MS, getStartOfDay, HOUR_MS, MINUTE_MS} from '../../domain/time';
import {withdrawDriverFromDepartures} from '../../functions/src/seats/seatAccounts';
import {boardWithPin, seedEvent, seedOffer, seedShuttle} from '../../dev/seed/departures';
import {arrangeSeatBooking, MINIBUS} from '../../dev/testing/seatFixtures';
import type {TestBackend} from '../../dev/testing/TestBackend';
import {test} from '../support/fixtures';
import type {Phone} from '../support/Phone';
import {openEventEditor, pickLandmark, pickTime} from '../support/seatSteps';

test.beforeEach(({backend}) => backend.createDefaultCampus({name: 'University of Lagos'}));

function getTime(dayOffset: number, hour: number) {
  return getStartOfDay(Date.now(), 'Africa/Lagos') + dayOffset * DAY_MS + hour * HOUR_MS;
}

function scrollTo(phone: Phone, text: string | RegExp) {
  return phone.getText(text).evaluate(element => element.scrollIntoView({block: 'start'}));
}

async function arrangeOffers(backend: TestBackend) {
  const {id: destinationCampusId} = await backend.createCampus({
    template: 'oau',
    name: 'Obafemi Awolowo University',
  });
  const driver = await backend.createDriver({
    name: 'Bola Ogunleye',
    vehicle: {type: 'minivan', make: 'Toyota Sienna', colour: 'Grey', seats: 6},
    fields: {mode: 'rider', driverRating: {starTotal: 48, count: 10}},
  });
  const seed = {destinationCampusId, departAt: getTime(2, 7.5), seats: 6, pricePerSeat: 650_000};
  const departureId = await seedOffer(backend.dependencies, driver, seed);
  await seedOffer(backend.dependencies, driver, {...seed, departAt: getTime(4, 13), seats: 1});
  return {driver, departureId};
}

async function arrangeEvents(backend: TestBackend) {
  const {dependencies} = backend;
  const admin = await backend.createAdmin();
  const driver = await backend.createDriver({vehicle: MINIBUS});
  const startsAt = getTime(6, 18);
  const description = 'Live music, food stalls and every society in one hall.';
  const eventId = await seedEvent(dependencies, admin, {startsAt, description});
  await seedEvent(dependencies, admin, {title: 'Careers Fair', startsAt: getTime(13, 10)});
  const seed = {eventId, driverId: driver.id, seats: 14, minSeats: 10};
  const departureId = await seedShuttle(dependencies, admin, {
    ...seed,
    meetingLandmarkId: 'honours-hall',
    departAt: startsAt - 45 * MINUTE_MS,
  });
  await arrangeSeatBooking(backend, departureId, {seats: 4});
  const confirmedId = await seedShuttle(dependencies, admin, {
    ...seed,
    departAt: startsAt - 30 * MINUTE_MS,
  });
  await arrangeSeatBooking(backend, confirmedId, {seats: 10});
  await backend.store.update(seatPaths.departure(confirmedId), {state: 'confirmed'});
  return {admin, driver, departureId};
}

test('inter-city passenger', async ({openPhone, backend}) => {
  const {driver, departureId} = await arrangeOffers(backend);
  const phone = await openPhone(await backend.createRider({balance: 1_000_000}));
  await phone.press('Inter-city');
  await phone.expectText('2 rides');
  await phone.capture('intercity', 'list');
  await phone.press('Today', 'radio');
  await phone.expectText('No inter-city offers for this route');
  await phone.capture('intercity', 'empty');
  await phone.press('Offer seats');
  await phone.capture('intercity', 'not-a-driver');
  await phone.press('Close');
  await phone.press('Show any day');
  await phone.press(/7:30 am/);
  await phone.expectText('If your plans change');
  await phone.capture('book-offer', 'default');
  await phone.press('Increase Seats');
  await phone.capture('book-offer', 'shortfall');
  await phone.press('Decrease Seats');
  await phone.press('Book 1 seat');
  await phone.expectText('Boarding PIN');
  await phone.setOnline(false);
  await phone.capture('ticket', 'offline');
  await phone.setOnline(true);
  await phone.capture('ticket', 'booked');
  await phone.press('Cancel booking');
  await phone.capture('ticket', 'cancelling');
  await phone.press('Keep my booking');
  await backend.call(driver, 'cancelIntercityOffer', {departureId});
  await phone.expectText('Refunded to your wallet');
  await phone.capture('ticket', 'cancelled');
});

test('inter-city driver', async ({openPhone, backend}) => {
  const {driver, departureId} = await arrangeOffers(backend);
  const bookingIds = [];
  for (const name of ['Kemi Lawal', 'Oluwadamilola Adebayo-Williams', 'Chidi Eze']) {
    const passenger = await backend.createRider({name, balance: 1_000_000});
    bookingIds.push((await arrangeSeatBooking(backend, departureId, {passenger})).bookingId);
  }
  await boardWithPin(backend.dependencies, driver, bookingIds[0]!);
  const phone = await openPhone(driver);
  await phone.press('Inter-city');
  await phone.press('Offer seats');
  await phone.press('Publish offer');
  await phone.capture('create-offer', 'invalid');
  await pickLandmark(phone, 'Meeting point', 'Main Gate');
  await phone.press(/^To:/);
  await phone.press(/^Obafemi Awolowo University OAU/, 'radio');
  await pickTime(phone, 'Departure', 8, '09:00');
  await phone.enterText('Price per seat', '6500');
  await scrollTo(phone, 'How the cost splits');
  await phone.capture('create-offer', 'filled');
  await phone.press('Publish offer');
  await phone.expectText('Nobody has booked yet');
  await phone.capture('departure', 'empty');

  await backend.call(driver, 'setUserMode', {mode: 'driver'});
  await phone.page.reload();
  await phone.press(/shuttles/i);
  await phone.expectText('3 of 6 seats booked');
  await phone.capture('driver-departures', 'list');
  await phone.press(/3 of 6/);
  await phone.expectText('1 of 3 boarded');
  await phone.capture('departure', 'boarding');
  await phone.press('Board Chidi E.');
  const {pin} = await backend.store.getRequired(seatPaths.pin(bookingIds[2]!));
  await phone.enterText('Boarding PIN', pin === '1234' ? '4321' : '1234');
  await phone.press('Confirm boarding');
  await phone.expectText('That PIN is wrong');
  await phone.capture('departure', 'wrong-pin');
  await phone.press('Close');
  await backend.store.update(seatPaths.departure(departureId), {departAt: Date.now() - MINUTE_MS});
  await phone.press(/^Depart$/);
  await phone.press('Depart now');
  await phone.press('Complete trip');
  await phone.capture('departure', 'completing');
  await phone.press('Yes, complete');
  await phone.expectText('Travelled');
  await phone.capture('departure', 'completed');
});

test('events', async ({openPhone, backend}) => {
  const phone = await openPhone(await backend.createRider());
  await phone.press('Events');
  await phone.expectText('No upcoming events');
  await phone.capture('events', 'empty');
  const {driver} = await arrangeEvents(backend);
  await phone.expectText('2 shuttles');
  await phone.capture('events', 'list');
  await phone.press(/Freshers’ Night/);
  await phone.expectText('6 more seats needed');
  await phone.capture('event', 'default');
  await phone.press('Increase Seats');
  await phone.press('Increase Seats');
  await phone.enterText('Friend’s code', driver.referralCode);
  await phone.expectText('Code accepted');
  await scrollTo(phone, /^Seats$/);
  await phone.capture('event', 'discounts');
  await phone.press('Book 3 seats · ₦720');
  await phone.expectText('Boarding PIN');
  await phone.capture('ticket', 'shuttle');
});

test('event editor', async ({openPhone, backend}) => {
  const {admin, driver} = await arrangeEvents(backend);
  await backend.createDriver({name: 'Hauwa Bello', vehicle: {...MINIBUS, plate: 'KTU-640XB'}});
  const phone = await openPhone(admin);
  await openEventEditor(phone);
  await phone.press(/Freshers’ Night/);
  await phone.expectText('4 of 14 seats booked');
  await phone.capture('admin-event', 'default');
  await phone.press('Edit event');
  await phone.capture('edit-event', 'default');
  await phone.press('Back');
  await phone.press('Add shuttle');
  await phone.press(/^Driver:/);
  await phone.press(/Hauwa Bello/, 'radio');
  await phone.press('Save shuttle');
  await phone.capture('edit-shuttle', 'invalid');
  await phone.press('Back');
  await phone.press('Discard');
  await withdrawDriverFromDepartures(backend.dependencies, driver.id);
  await phone.press('Assign driver');
  await phone.press(/Hauwa Bello/, 'radio');
  await phone.capture('admin-event', 'drivers');
  await phone.press('Confirm driver');
  await phone.expectText('Hauwa B.');
  await phone.capture('admin-event', 'needs-driver');
  await phone.press('Back');
  await phone.capture('admin-events', 'list');
});
