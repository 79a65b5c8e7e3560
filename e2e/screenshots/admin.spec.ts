import {DAY_MS} from '../../domain/time';
import {tripPaths} from '../../domain/documents/trip';
import {seedApplicationPhotos, seedOpenDispute, seedPendingIds} from '../../dev/seed/adminQueues';
import type {TestBackend} from '../../dev/testing/TestBackend';
import {test} from '../support/fixtures';
import type {Phone} from '../support/Phone';

const DAILY_RIDE_COUNTS = [2, 3, 1, 4, 3, 1, 2];

test.beforeEach(({backend}) =>
  backend.createDefaultCampus({name: 'University of Lagos, Akoka', tariff: {}}),
);

async function openAdministration(phone: Phone) {
  await phone.press('Account', 'tab');
  await phone.press('Administration');
}

async function seedWeek(backend: TestBackend) {
  const rider = await backend.createRider({balance: 2_000_000});
  const driver = await backend.createDriver({idNumber: '199999002'});
  for (const [daysAgo, rideCount] of DAILY_RIDE_COUNTS.entries()) {
    for (let index = 0; index <= rideCount; index++) {
      const trip = await (index === 0 ? backend.bookDelivery(rider) : backend.bookRide(rider));
      await backend.driveTrip(driver, trip, 'completed');
      await backend.store.update(tripPaths.trip(trip), {endedAt: Date.now() - daysAgo * DAY_MS});
    }
  }
  await seedOpenDispute(backend.dependencies, rider, driver);
  await backend.driveTrip(driver, await backend.bookRide(rider), 'accepted');
}

async function seedQueues(backend: TestBackend) {
  const applicant = await backend.createDriver({
    name: 'Musa Ibrahim',
    idNumber: '209999003',
    fields: {driverStatus: 'pending'},
  });
  await seedApplicationPhotos(backend.dependencies, applicant.id);
  await seedPendingIds(backend.dependencies, backend.campus.id, '239999001');
}

test('admin overview', async ({openPhone, backend}) => {
  await Promise.all([seedWeek(backend), seedQueues(backend)]);
  const otherCampus = await backend.createCampus({template: 'knust', name: 'KNUST, Kumasi'});
  const phone = await openPhone(
    await backend.createAdmin({adminOf: [backend.campus.id, otherCampus.id]}),
  );
  await openAdministration(phone);
  await phone.expectText('Needs attention');
  await phone.capture('admin-home', 'default');
  await phone.getText('Check IDs and driver applications').scrollIntoViewIfNeeded();
  await phone.capture('admin-home', 'chart');
  await phone.getText('New campus').scrollIntoViewIfNeeded();
  await phone.capture('admin-home', 'menu');
  await phone.press('Switch campus');
  await phone.expectText('KNUST, Kumasi');
  await phone.capture('admin-home', 'switcher');
  await phone.press('KNUST, Kumasi', 'radio');
  await phone.getText('Fares today').scrollIntoViewIfNeeded();
  await phone.expectText('All caught up');
  await phone.capture('admin-home', 'empty');
  await phone.setOnline(false);
  await phone.press('Audit log');
  await phone.expectText('This will load as soon as');
  await phone.capture('admin-audit', 'offline');
  await phone.setOnline(true);
  await phone.expectText('Nothing recorded yet');
  await phone.capture('admin-audit', 'empty');
});

test('admin queues and people', async ({openPhone, backend}) => {
  await backend.createRider();
  await seedQueues(backend);
  const phone = await openPhone(await backend.createAdmin());
  await openAdministration(phone);
  await phone.press('3 IDs to verify');
  await phone.expectText('Duplicate ID');
  await phone.capture('admin-ids', 'default');
  await phone.press('Reject Segun');
  await phone.capture('admin-ids', 'reject');
  await phone.press('Number belongs to someone else');
  await phone.press('Reject and notify');
  await phone.press('Drivers', 'radio');
  await phone.getControl('Vehicle photo').waitFor();
  await phone.capture('admin-drivers', 'default');
  await phone.press('Approve driver');
  await phone.capture('admin-drivers', 'approve');
  await phone.press('Yes, approve');
  await phone.expectText('No driver applications');
  await phone.capture('admin-drivers', 'empty');

  await phone.press('Back');
  await phone.press(/^People/);
  await phone.expectText('Ngozi Umeh');
  await phone.capture('admin-people', 'default');
  await phone.enterText('Search by name', 'zz');
  await phone.expectText('Nobody found');
  await phone.capture('admin-people', 'empty');
  await phone.enterText('Search by name', '209 999 003');
  await phone.press('Musa Ibrahim');
  await phone.getControl('Vehicle photo').waitFor();
  await phone.capture('admin-person', 'default');
  await phone.press('Suspend driving');
  await phone.enterText('Reason', 'Two riders reported speeding near the main gate.');
  await phone.capture('admin-person', 'suspend');
  await phone.press('Suspend and notify');
  await phone.getText('Approved a driver').scrollIntoViewIfNeeded();
  await phone.expectText('Reinstate driving');
  await phone.capture('admin-person', 'suspended');
  await phone.press('Back');
  await phone.press('Back');
  await phone.press('Audit log');
  await phone.expectText('Rejected an ID');
  await phone.capture('admin-audit', 'default');
});

test('admin editors', async ({openPhone, backend}) => {
  const phone = await openPhone(await backend.createAdmin());
  await openAdministration(phone);
  await phone.press(/^Fares/);
  await phone.enterText('Base fare', '200');
  await phone.capture('admin-fares', 'default');
  await phone.enterText('Per kilometre', '-5');
  await phone.enterText('Charter multiplier', '20');
  await phone.press('Save fares');
  await phone.capture('admin-fares', 'invalid');
  await phone.enterText('Per kilometre', '100');
  await phone.enterText('Charter multiplier', '2');
  await phone.press('Save fares');
  await phone.expectText('₦200 + ₦100 per km');

  await phone.press(/^Landmarks/);
  await phone.expectText('Central Mosque');
  await phone.capture('admin-landmarks', 'default');
  await phone.press('Add a landmark');
  await phone.enterText('Position', '3.4001, 6.5211');
  await phone.press('Save landmark');
  await phone.capture('admin-landmark', 'invalid');
  await phone.enterText(/^Name/, 'Amphitheatre');
  await phone.press('Choose on the map');
  await phone.page
    .getByTestId('campus-map')
    .last()
    .click({position: {x: 200, y: 440}});
  await phone.getControl('Use this position').waitFor();
  await phone.capture('admin-landmark', 'map');
  await phone.press('Use this position');
  await phone.press('Venue', 'radio');
  await phone.capture('admin-landmark', 'default');
  await phone.press('Save landmark');
  await phone.getControl('Amphitheatre').waitFor();

  await phone.press('Back');
  await phone.press('Campus settings');
  await phone.capture('admin-campus', 'default');
  await phone.enterText('Staff ID pattern', '([A-Z]+)+\\d');
  await phone.enterText('Try an ID', '239 999 001');
  await phone.getText('could freeze phones').scrollIntoViewIfNeeded();
  await phone.capture('admin-campus', 'patterns');
  await phone.press('Back');
  await phone.press(/^Discard/);
  await phone.press('New campus');
  await phone.press('Create campus');
  await phone.capture('admin-new-campus', 'invalid');
});
