import {openAdminDisputes, openReportForm} from '../support/disputeActions';
import {expect, test} from '../support/fixtures';

test('a report ends in a split refund that both wallets show', async ({backend, openPhone}) => {
  const {rider, driver} = await backend.createRide('completed');
  const riderPhone = await openPhone(rider);
  await openReportForm(riderPhone, 'Paid for ride');
  await riderPhone.press('Driver asked for more', 'radio');
  await riderPhone.enterText('Tell us what happened', 'He took ₦500 in cash on top of the fare.');
  await riderPhone.expectAccessible();
  await riderPhone.press('Send report');
  await riderPhone.expectText('We’re looking into it');

  const adminPhone = await openPhone(await backend.createAdmin());
  await openAdminDisputes(adminPhone);
  await adminPhone.press('New Hall → Faculty of Science');
  await adminPhone.expectText('He took ₦500 in cash on top of the fare.');
  await adminPhone.expectAccessible();
  await adminPhone.press('Decide this case');
  await adminPhone.press('Split it', 'radio');
  await adminPhone.enterText('Amount to refund', '500');
  await adminPhone.enterText('Reason', 'The fare in the app is the whole fare.');
  await adminPhone.expectAccessible();
  await adminPhone.press('Refund ₦500, release ₦700');
  await adminPhone.expectText('The office’s decision');

  await riderPhone.expectText('₦500 refunded to you');
  await riderPhone.expectText('The fare in the app is the whole fare.');
  await riderPhone.expectAccessible();
  await riderPhone.page.reload();
  await riderPhone.press('Wallet', 'tab');
  await riderPhone.expectText('₦4,300');
  await expect(riderPhone.getControl(/Dispute refund.*\+₦500/)).toBeVisible();

  const driverPhone = await openPhone(driver);
  await driverPhone.press('Wallet', 'tab');
  await driverPhone.expectText(/^₦700$/);
  await expect(driverPhone.getControl(/Dispute refund.*−₦500/)).toBeVisible();
  await driverPhone.press('Account', 'tab');
  await driverPhone.expectAccessible();
});
