import type {UserAccount} from '../../domain/documents/user';
import {
  arrangeBalanceRequest,
  arrangeTopup,
  arrangeWithdrawal,
  attachTestGateway,
} from '../../dev/testing/paymentFixtures';
import {test} from '../support/fixtures';
import type {Phone} from '../support/Phone';

const PENDING_ACCOUNT = {bankCode: '058', accountNumber: '0123455555'};

async function openWallet(openPhone: (user: UserAccount) => Promise<Phone>, user: UserAccount) {
  const phone = await openPhone(user);
  await phone.press('Wallet', 'tab');
  await phone.expectText('Available');
  return phone;
}

function pressInCheckout(phone: Phone, name: string) {
  return phone.page.frameLocator('iframe[title="Checkout"]').getByRole('button', {name}).click();
}

test('wallet and history', async ({openPhone, backend}) => {
  const {rider, trip} = await backend.createRide('accepted');
  await backend.call(rider, 'cancelTrip', {...trip, reason: 'other', expectedFee: 5_000});
  await arrangeTopup(backend, rider);
  const phone = await openWallet(openPhone, rider);
  await backend.bookRide(rider, {pickupId: 'main-gate', dropoffId: 'main-library'});
  await phone.expectText('Held for 1 ride');
  await phone.capture('wallet', 'default');
  await phone.press('Held for 1 ride');
  await phone.expectText('We keep this safe');
  await phone.capture('holds', 'default');
  await phone.press(/^Back$/);

  await phone.press('See all');
  await phone.expectText('Bank transfer');
  await phone.capture('transactions', 'default');
  await phone.press(/^Refund/);
  await phone.expectText('paid to Tunde A.');
  await phone.capture('transaction', 'refund');
  await phone.expectAccessible();
  await phone.press(/^Back$/);
  await phone.press('Online payment');
  await phone.expectText('Check payment');
  await phone.capture('transaction', 'pending-topup');
  await phone.press(/^Back$/);
  await phone.press('Filter by status');
  await phone.press('Failed', 'radio');
  await phone.capture('transactions', 'filter');
  await phone.press('Show transactions');
  await phone.expectText('Nothing matches');
  await phone.capture('transactions', 'empty');
  await phone.press(/^Back$/);
  await phone.setOnline(false);
  await phone.capture('wallet', 'offline');
});

test('top-up', async ({openPhone, backend}) => {
  const phone = await openWallet(openPhone, await backend.createRider({balance: 0}));
  await phone.expectText('No transactions');
  await phone.capture('wallet', 'empty');
  await phone.press('Top up');
  await phone.enterText('Amount', '50');
  await phone.press('Continue to pay');
  await phone.capture('top-up', 'invalid');
  await phone.press('₦2,000', 'radio');
  await phone.capture('top-up', 'default');
  await phone.press('Continue to pay');
  await phone.expectText('Secure checkout');
  await phone.capture('top-up', 'checkout');
  await phone.press(/^Back$/);
  await phone.expectText('Waiting for your payment');
  await phone.capture('top-up', 'pending');
  await phone.press('Back to checkout');
  await pressInCheckout(phone, 'Decline');
  await phone.expectText('Try again, or use another way');
  await phone.capture('top-up', 'failed');
  await phone.press('Try again');
  await phone.press('Continue to pay');
  await pressInCheckout(phone, 'Pay ₦2,000');
  await phone.expectText('₦2,000 added');
  await phone.capture('top-up', 'success');
});

test('withdrawal', async ({openPhone, backend}) => {
  const driver = await backend.createDriver({balance: 850_000});
  const phone = await openWallet(openPhone, driver);
  await phone.press(/^Withdraw$/);
  await phone.enterText('Amount', '500');
  await phone.expectText('The smallest withdrawal');
  await phone.capture('withdraw', 'invalid');
  await phone.enterText('Amount', '2,000');
  await phone.press('Bank:');
  await phone.expectText('Guaranty Trust Bank');
  await phone.capture('withdraw', 'banks');
  await phone.enterText('Search banks', 'gtb');
  await phone.press('Guaranty Trust Bank');
  await phone.enterText('Account number', '0123450000');
  await phone.expectText('We couldn’t find this account');
  await phone.capture('withdraw', 'unresolved');
  await phone.enterText('Account number', PENDING_ACCOUNT.accountNumber);
  await phone.expectText('Make sure this is the right person');
  await phone.capture('withdraw', 'resolved');
  await phone.expectAccessible();
  await phone.press('Confirm');
  await phone.expectText('Your bank hasn’t confirmed yet');
  await phone.capture('transaction', 'pending-withdrawal');
  await phone.press(/^Back$/);
  await phone.capture('wallet', 'driver');
  await phone.press(/^Withdraw$/);
  await phone.expectText('Another account');
  await phone.capture('withdraw', 'saved');
});

test('debt', async ({openPhone, backend}) => {
  const gateway = await attachTestGateway(backend);
  const driver = await backend.createDriver();
  const {gatewayRef} = await arrangeTopup(backend, driver);
  await gateway.deliver(gateway.paystack.payCharge(gatewayRef));
  await arrangeWithdrawal(backend, driver, 150_000);
  await gateway.deliver(gateway.paystack.disputeCharge(gatewayRef));
  gateway.close();
  const phone = await openWallet(openPhone, driver);
  await phone.expectText('Top-up correction');
  await phone.capture('wallet', 'debt');
  await phone.press('Top-up correction');
  await phone.expectText('Where your money went');
  await phone.capture('transaction', 'correction');
});

test('balance request', async ({openPhone, backend}) => {
  const rider = await backend.createRider();
  await arrangeBalanceRequest(backend, rider);
  const phone = await openWallet(openPhone, rider);
  await phone.press('Get your balance back');
  await phone.expectText('Request sent');
  await phone.capture('balance-request', 'open');
  await phone.press('Cancel request');
  await phone.expectText('Another account');
  await phone.capture('balance-request', 'default');
});

test('payments admin', async ({openPhone, backend}) => {
  const gateway = await attachTestGateway(backend);
  const rider = await backend.createRider();
  const disputedTopup = await arrangeTopup(backend, rider);
  const mismatchedTopup = await arrangeTopup(backend, rider);
  await gateway.deliver(gateway.paystack.disputeCharge(disputedTopup.gatewayRef));
  await gateway.deliver(gateway.paystack.payCharge(mismatchedTopup.gatewayRef, {amount: 20_000}));
  await arrangeBalanceRequest(backend, rider);
  gateway.close();
  const phone = await openPhone(await backend.createAdmin());
  await phone.press('Account', 'tab');
  await phone.press(/^Admin/);
  await phone.press(/^Payments/);
  await phone.expectText('₦5,000');
  await phone.capture('admin-payments', 'requests');
  await phone.press(/^Pay$/);
  await phone.capture('admin-payments', 'pay');
  await phone.press('Pay ₦5,000');
  await phone.expectText('No balance requests');
  await phone.capture('admin-payments', 'empty');
  await phone.press('Alerts', 'radio');
  await phone.expectText('Payment mismatch');
  await phone.capture('admin-payments', 'alerts');
  await phone.expectAccessible();
  await phone.press('Mark as handled');
  await phone.capture('admin-payments', 'handle');
});
