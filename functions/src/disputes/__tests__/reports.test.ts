import {disputePaths} from '@domain/documents/dispute';
import {imagePaths} from '@domain/documents/image';
import {queryReportsOfDispute} from '@domain/queries/disputes';
import {DAY_MS} from '@domain/time';
import {boardWithPin} from '../../../../dev/seed/departures';
import {seedImage} from '../../../../dev/seed/images';
import {fileReport, getDispute} from '../../../../dev/testing/disputes';
import {backend, setUpBackend} from '../../../../dev/testing/handlerBackend';
import {arrangeOffer, arrangeSeatBooking} from '../../../../dev/testing/seatFixtures';

setUpBackend();

test('a report does not end an active trip', async () => {
  const {rider, trip} = await backend.createRide('in_progress');

  await fileReport(backend, rider, trip);

  expect((await backend.getTrip(trip)).state).toBe('in_progress');
});

test('a reported fare stays held when the trip completes', async () => {
  const {rider, driver, trip} = await backend.createRide('in_progress');
  await fileReport(backend, rider, trip);

  await backend.driveTrip(driver, trip, 'completed');

  expect(await backend.getBalances(rider)).toEqual({available: 380_000, held: 120_000});
  expect(await backend.getBalances(driver)).toEqual({available: 0, held: 0});
});

test('the driver is not notified of a report during the trip', async () => {
  const {rider, driver, trip} = await backend.createRide('in_progress');

  await fileReport(backend, rider, trip, {reason: 'safety'});

  expect(backend.getPushTitles(driver)).toEqual([]);
});

test('the dispute that both parties read holds neither the text nor the reason', async () => {
  const {rider, trip} = await backend.createRide('completed');

  const disputeId = await fileReport(backend, rider, trip, {reason: 'safety', text: 'Speeding'});

  expect(JSON.stringify(await getDispute(backend, disputeId))).not.toMatch(/safety|Speeding/);
});

test('a report’s photo is kept and is not shared with the other party', async () => {
  const {rider, trip} = await backend.createRide('completed');
  const imageId = await seedImage(backend.dependencies, rider, 'parcel');

  await fileReport(backend, rider, trip, {imageId});

  expect(await backend.store.get(imagePaths.image(imageId))).toMatchObject({
    expiresAt: null,
    viewerIds: [],
    isVisibleToAdmins: false,
  });
});

test('a retry with the same reportId stores one report', async () => {
  const {rider, trip} = await backend.createRide('completed');
  await fileReport(backend, rider, trip, {reportId: 'report-1'});

  const disputeId = await fileReport(backend, rider, trip, {reportId: 'report-1'});

  expect(await backend.store.count(queryReportsOfDispute(disputeId))).toBe(1);
});

test('the reports of both parties join one case', async () => {
  const {rider, driver, trip} = await backend.createRide('completed');
  const disputeId = await fileReport(backend, rider, trip);

  await fileReport(backend, driver, trip, {reportId: 'report-2', reason: 'rudeBehaviour'});

  expect(await backend.store.get(disputePaths.report('report-2'))).toMatchObject({
    disputeId,
    reporterRole: 'driver',
  });
});

test('accepts a report exactly 7 days after the trip ended', async () => {
  const {rider, trip} = await backend.createRide('completed');
  backend.advanceClock(7 * DAY_MS);

  const disputeId = await fileReport(backend, rider, trip);

  expect((await getDispute(backend, disputeId)).status).toBe('open');
});

test('refuses a report later than 7 days after the trip ended', async () => {
  const {rider, trip} = await backend.createRide('completed');
  backend.advanceClock(7 * DAY_MS + 1);

  await expect(fileReport(backend, rider, trip)).rejects.toMatchObject({
    code: 'reportWindowClosed',
  });
});

test('refuses a report before any driver has accepted', async () => {
  const {rider, trip} = await backend.createRide('requested');

  await expect(fileReport(backend, rider, trip)).rejects.toMatchObject({code: 'reportTooEarly'});
});

test('refuses a fourth report by one user', async () => {
  const {rider, trip} = await backend.createRide('completed');
  for (let index = 0; index < 3; index++) {
    await fileReport(backend, rider, trip);
  }

  await expect(fileReport(backend, rider, trip)).rejects.toMatchObject({code: 'tooManyReports'});
});

test('refuses a user who is not a party', async () => {
  const {trip} = await backend.createRide('completed');
  const stranger = await backend.createRider();

  await expect(fileReport(backend, stranger, trip)).rejects.toMatchObject({
    code: 'permissionDenied',
  });
});

test.each([
  ['a driver’s reason from a rider', {reason: 'didNotPay'}],
  ['blank text', {text: '  '}],
  ['2,001 characters', {text: 'a'.repeat(2001)}],
] as const)('refuses %s', async (_name, report) => {
  const {rider, trip} = await backend.createRide('completed');

  await expect(fileReport(backend, rider, trip, report)).rejects.toMatchObject({
    code: 'invalidRequest',
  });
});

test('a reported top-up opens a case with one party', async () => {
  const rider = await backend.createRider();
  const topup = {refType: 'topup', refId: `opening-${rider.id}`} as const;

  const disputeId = await fileReport(backend, rider, topup);

  expect(await getDispute(backend, disputeId)).toMatchObject({
    partyIds: [rider.id],
    driverId: null,
    amount: 500_000,
  });
});

test('refuses a report of another user’s top-up', async () => {
  const [owner, stranger] = await Promise.all([backend.createRider(), backend.createRider()]);
  const topup = {refType: 'topup', refId: `opening-${owner.id}`} as const;

  await expect(fileReport(backend, stranger, topup)).rejects.toMatchObject({code: 'notFound'});
});

test('the origin campus gets the case of a passenger from another campus', async () => {
  const {departureId, destination} = await arrangeOffer(backend);
  const passenger = await backend.createRider({campusId: destination.id});
  const {bookingId} = await arrangeSeatBooking(backend, departureId, {passenger});

  const disputeId = await fileReport(backend, passenger, {refType: 'seat', refId: bookingId});

  expect((await getDispute(backend, disputeId)).campusId).toBe(backend.campus.id);
});

test('the driver is notified when a report delays a no-show’s fare', async () => {
  const {driver, departureId} = await arrangeOffer(backend);
  const boarded = await arrangeSeatBooking(backend, departureId);
  const absent = await arrangeSeatBooking(backend, departureId);
  backend.advanceClock(3 * DAY_MS);
  await boardWithPin(backend.dependencies, driver, boarded.bookingId);
  await backend.call(driver, 'startDeparture', {departureId});
  await backend.call(driver, 'completeDeparture', {departureId});

  await fileReport(backend, absent.passenger, {refType: 'seat', refId: absent.bookingId});

  expect(backend.getPushTitles(driver)).toContain('A fare is under review');
});
