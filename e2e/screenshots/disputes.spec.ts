import {tripPaths} from '../../domain/documents/trip';
import {DAY_MS} from '../../domain/time';
import {seedImage} from '../../dev/seed/images';
import {seedMessage} from '../../dev/testing/chat';
import {decideCase, fileReport} from '../../dev/testing/disputes';
import {openAdminDisputes, openReportForm} from '../support/disputeActions';
import {test} from '../support/fixtures';

test.beforeEach(({backend}) => backend.createDefaultCampus({name: 'University of Lagos'}));

test('a report and its case', async ({backend, openPhone}) => {
  const {rider, trip} = await backend.createRide('completed');
  const phone = await openPhone(rider);
  await phone.press('Account', 'tab');
  await phone.press('My reports');
  await phone.expectText('No reports');
  await phone.capture('my-reports', 'empty');
  await phone.press('Back');

  await openReportForm(phone, 'Paid for ride');
  await phone.expectText('What went wrong?');
  await phone.capture('report-problem', 'default');
  await phone.press('Safety', 'radio');
  await phone.press('Send report');
  await phone.capture('report-problem', 'safety-invalid');
  await phone.press('Driver asked for more', 'radio');
  await phone.enterText('Tell us what happened', 'He took ₦500 in cash on top of the fare.');
  await phone.press('Send report');
  await phone.expectText('What you reported');
  await phone.capture('dispute', 'open');

  await decideCase(backend, await backend.createAdmin(), `ride-${trip.tripId}`, {
    refundAmount: 50_000,
    reason: 'The chat shows a request for extra cash. The fare in the app is the whole fare.',
  });
  await phone.expectText('₦500 refunded to you');
  await phone.capture('dispute', 'decided');

  await backend.store.update(tripPaths.trip(trip), {endedAt: Date.now() - 8 * DAY_MS});
  await phone.press('Report something new');
  await phone.expectText('Reports close after 7 days');
  await phone.capture('report-problem', 'too-late');

  await phone.page.reload();
  await phone.press('Account', 'tab');
  await phone.press('My reports');
  await phone.expectText('Decided');
  await phone.capture('my-reports', 'default');
});

test('an admin decides a dispute', async ({backend, openPhone}) => {
  const phone = await openPhone(await backend.createAdmin());
  await openAdminDisputes(phone);
  await phone.expectText('No open disputes');
  await phone.capture('admin-disputes', 'empty');
  await phone.press('Back');

  const [sender, driver] = await Promise.all([backend.createRider(), backend.createDriver()]);
  const imageId = await seedImage(backend.dependencies, sender, 'parcel');
  const trip = await backend.bookDelivery(sender, {imageId, dropoffId: 'main-library'});
  await backend.driveTrip(driver, trip, 'completed');
  const conversationId = (await backend.getTrip(trip)).conversationId!;
  await seedMessage(backend, conversationId, sender, 'It is glass, please keep it upright.');
  await seedMessage(backend, conversationId, driver, 'No wahala.');
  await seedMessage(backend, conversationId, sender, {kind: 'image', imageId});
  const text = 'Two of the beakers arrived broken.';
  await fileReport(backend, sender, trip, {reason: 'itemDamaged', text, imageId});
  const cashRide = await backend.createRide('completed', {paymentMethod: 'cash'});
  await fileReport(backend, cashRide.rider, cashRide.trip, {reason: 'safety'});

  await phone.press('Refund, release or split a fare');
  await phone.expectText('Safety');
  await phone.capture('admin-disputes', 'default');
  await phone.press('Faculty of Science');
  await phone.press('Decide this case');
  await phone.capture('admin-dispute', 'close-cash');
  await phone.press(/^Close$/);
  await phone.press('Back');

  await phone.press('Main Library');
  await phone.getControl('View Photo with the report').waitFor();
  await phone.capture('admin-dispute', 'default');
  await phone.getText('Read the trip’s chat').scrollIntoViewIfNeeded();
  await phone.capture('admin-dispute', 'timeline');
  await phone.press('Read the trip’s chat');
  await phone.expectText('No wahala.');
  await phone.capture('admin-dispute', 'chat');
  await phone.press('Back');

  await phone.press('Decide this case');
  await phone.press('Split it', 'radio');
  await phone.enterText('Amount to refund', '400');
  await phone.enterText('Reason', 'The parcel was fragile but loosely packed.');
  await phone.capture('admin-dispute', 'split');
  await phone.press('Refund ₦400, release ₦200');
  await phone.expectText('The office’s decision');
  await phone.capture('admin-dispute', 'decided');
});
