import {DAY_MS, HOUR_MS} from '@domain/time';
import {seedOpenDispute} from '../../../../dev/seed/adminQueues';
import {backend, setUpBackend} from '../../../../dev/testing/handlerBackend';

setUpBackend();

async function getOverview(campusId = backend.campus.id) {
  const admin = await backend.createAdmin({adminOf: [campusId]});
  return backend.call(admin, 'getCampusOverview', {campusId});
}

test('counts active trips, online drivers and the money in escrow', async () => {
  await backend.createRide('accepted');
  await backend.createDelivery('requested');

  expect(await getOverview()).toMatchObject({
    activeTripCount: 2,
    onlineDriverCount: 1,
    escrowAmount: 180_000,
  });
});

test('totals the completed trips of each of the last seven days', async () => {
  await backend.createRide('completed');
  backend.advanceClock(6 * DAY_MS);
  await backend.createRide('completed', {type: 'shared', paymentMethod: 'cash'});
  await backend.createDelivery('completed');
  await backend.createRide('in_progress');

  const {days} = await getOverview();

  expect(days.map(day => day.rideFares)).toEqual([120_000, 0, 0, 0, 0, 0, 35_000]);
  expect(days[6]).toMatchObject({rideCount: 1, deliveryCount: 1, deliveryFares: 60_000});
});

test('starts the day in the administered campus’s time zone', async () => {
  const accraCampus = await backend.createCampus({template: 'ug-legon'});
  // 00:30 on 14 January in Lagos, where the admin is, and 23:30 on 13 January in Accra.
  backend.advanceClock(14.5 * HOUR_MS);

  const {days} = await getOverview(accraCampus.id);

  expect(days[6].dayStartAt).toBe(Date.UTC(2027, 0, 13));
});

test('counts what waits for an admin', async () => {
  await backend.createRider({fields: {idStatus: 'pending'}});
  await backend.createDriver({fields: {driverStatus: 'pending'}});
  const [rider, driver] = [await backend.createRider(), await backend.createDriver()];
  await seedOpenDispute(backend.dependencies, rider, driver);

  const {attention} = await getOverview();

  expect(attention).toMatchObject({pendingIds: 1, pendingDrivers: 1, openDisputes: 1});
});

test('leaves out other campuses', async () => {
  await backend.createRide('accepted');

  const overview = await getOverview((await backend.createCampus()).id);

  expect(overview).toMatchObject({activeTripCount: 0, onlineDriverCount: 0, escrowAmount: 0});
});
