import {seatPaths} from '@domain/documents/seats';
import {tripPaths} from '@domain/documents/trip';
import {userPaths} from '@domain/documents/user';
import {backend, setUpBackend} from '../../../../dev/testing/handlerBackend';
import {
  arrangeOffer,
  arrangeSeatBooking,
  arrangeShuttle,
} from '../../../../dev/testing/seatFixtures';

setUpBackend();

let admin;
beforeEach(async () => {
  admin = await backend.createAdmin();
});

function suspend({campusId, id}, scope) {
  return backend.call(admin, 'suspendUser', {
    campusId,
    userId: id,
    scope,
    reason: 'Reported twice',
  });
}

function reinstate({campusId, id}, scope) {
  return backend.call(admin, 'reinstateUser', {campusId, userId: id, scope});
}

test('a suspended rider cannot book', async () => {
  const rider = await backend.createRider();

  await suspend(rider, 'account');

  await expect(backend.bookRide(rider)).rejects.toMatchObject({code: 'accountSuspended'});
});

test('a reinstated rider can book again', async () => {
  const rider = await backend.createRider();
  await suspend(rider, 'account');

  await reinstate(rider, 'account');

  await expect(backend.bookRide(rider)).resolves.toMatchObject({kind: 'ride'});
});

test('a user who is suspended from driving can still book', async () => {
  const driver = await backend.createDriver({balance: 500_000, fields: {mode: 'rider'}});

  await suspend(driver, 'driving');

  await expect(backend.bookRide(driver)).resolves.toMatchObject({kind: 'ride'});
});

test.each(['account', 'driving'])('a suspension of %s takes the driver offline', async scope => {
  const {driver} = await backend.createRide('completed');

  await suspend(driver, scope);

  expect(await backend.store.get(tripPaths.presence(driver.id))).toBeNull();
});

test.each(['accepted', 'arriving'])(
  'an %s ride returns to search on the same hold',
  async state => {
    const {rider, driver, trip} = await backend.createRide(state);

    await suspend(driver, 'driving');

    expect(await backend.getTrip(trip)).toMatchObject({state: 'requested', driverId: null});
    expect(await backend.getBalances(rider)).toEqual({available: 380_000, held: 120_000});
  },
);

test('a suspended driver finishes a ride in progress and is paid', async () => {
  const {driver, trip} = await backend.createRide('in_progress');

  await suspend(driver, 'account');
  await backend.driveTrip(driver, trip, 'completed');

  expect(await backend.getBalances(driver)).toEqual({available: 120_000, held: 0});
});

test('in a pooled route, only the rider who has not boarded returns to search', async () => {
  const {driver, trip: boardedTrip} = await backend.createRide('in_progress', {type: 'shared'});
  const waitingTrip = await backend.bookRide(await backend.createRider(), {type: 'shared'});
  await backend.driveTrip(driver, waitingTrip, 'accepted');

  await suspend(driver, 'driving');

  expect((await backend.getTrip(boardedTrip)).state).toBe('in_progress');
  expect((await backend.getTrip(waitingTrip)).state).toBe('requested');
});

test('a suspended driver’s inter-city passengers are refunded', async () => {
  const {driver, departureId} = await arrangeOffer(backend);
  const {passenger} = await arrangeSeatBooking(backend, departureId);

  await suspend(driver, 'driving');

  expect((await backend.getBalances(passenger)).held).toBe(0);
});

test('a suspended driver’s shuttle needs a new driver', async () => {
  const {driver, departureId} = await arrangeShuttle(backend);

  await suspend(driver, 'driving');

  expect((await backend.store.get(seatPaths.departure(departureId))).driverId).toBeNull();
});

test('an unreviewed applicant cannot be suspended from driving', async () => {
  const applicant = await backend.createDriver({fields: {driverStatus: 'pending'}});

  await expect(suspend(applicant, 'driving')).rejects.toMatchObject({code: 'submissionChanged'});
});

test('reinstating the account leaves a driving suspension in force', async () => {
  const driver = await backend.createDriver();
  await suspend(driver, 'driving');
  await suspend(driver, 'account');

  await reinstate(driver, 'account');

  expect(await backend.store.get(userPaths.user(driver.id))).toMatchObject({
    isSuspended: false,
    driverStatus: 'suspended',
    suspensionReason: 'Reported twice',
  });
});

test('a repeated suspension notifies once', async () => {
  const rider = await backend.createRider();

  await suspend(rider, 'account');
  await suspend(rider, 'account');

  expect(backend.getPushTitles(rider)).toEqual(['Your account is suspended']);
});
