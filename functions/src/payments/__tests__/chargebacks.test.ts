import {backend} from '../../../../dev/testing/handlerBackend';
import {
  gateway,
  getAvailable,
  getOpenAlerts,
  getWallet,
  setUpPaymentBackend,
} from '../../../../dev/testing/paymentBackend';
import {arrangeTopup, arrangeWithdrawal} from '../../../../dev/testing/paymentFixtures';

setUpPaymentBackend();

async function payTopup(user, amount = 200_000) {
  const {gatewayRef} = await arrangeTopup(backend, user, amount);
  await gateway.deliver(gateway.paystack.payCharge(gatewayRef));
  return gatewayRef;
}

async function createPaidTopup() {
  const rider = await backend.createRider({balance: 0});
  return {rider, gatewayRef: await payTopup(rider)};
}

/** A driver who withdrew ₦1,200 of a ₦2,000 top-up that was then disputed. */
async function createIndebtedDriver() {
  const driver = await backend.createDriver();
  const gatewayRef = await payTopup(driver);
  await arrangeWithdrawal(backend, driver, 120_000);
  await gateway.deliver(gateway.paystack.disputeCharge(gatewayRef));
  return {driver, gatewayRef};
}

test('a chargeback takes the top-up back and alerts the admins', async () => {
  const {rider, gatewayRef} = await createPaidTopup();

  await gateway.deliver(gateway.paystack.disputeCharge(gatewayRef));

  expect(await getAvailable(rider)).toBe(0);
  expect(await getOpenAlerts()).toMatchObject([{kind: 'chargeback', amount: 200_000}]);
});

test('a top-up gets one correction, however many events describe it', async () => {
  const {rider, gatewayRef} = await createPaidTopup();
  const opening = gateway.paystack.disputeCharge(gatewayRef);

  await gateway.deliver(opening);
  await gateway.deliver(opening);
  await gateway.deliver(gateway.paystack.disputeCharge(gatewayRef, 'auto-accepted'));
  await gateway.deliver(gateway.paystack.refundCharge(gatewayRef, 200_000));

  expect(await getWallet(rider)).toMatchObject({available: 0, debt: 0});
});

test('a partial refund takes back only its amount', async () => {
  const {rider, gatewayRef} = await createPaidTopup();

  await gateway.deliver(gateway.paystack.refundCharge(gatewayRef, 50_000));

  expect(await getAvailable(rider)).toBe(150_000);
});

test('a chargeback that is lost in part returns the rest', async () => {
  const {rider, gatewayRef} = await createPaidTopup();
  await gateway.deliver(gateway.paystack.disputeCharge(gatewayRef));
  const refund = gateway.paystack.refundCharge(gatewayRef, 50_000);

  await gateway.deliver(refund);
  await gateway.deliver(refund);

  expect(await getAvailable(rider)).toBe(150_000);
});

test('a second refund of one top-up raises a second alert', async () => {
  const {gatewayRef} = await createPaidTopup();
  await gateway.deliver(gateway.paystack.refundCharge(gatewayRef, 50_000));
  backend.advanceClock(1000);

  await gateway.deliver(gateway.paystack.refundCharge(gatewayRef, 150_000));

  expect(await getOpenAlerts()).toMatchObject([{amount: 50_000}, {amount: 150_000}]);
});

test('what the balance cannot cover becomes debt', async () => {
  const {driver} = await createIndebtedDriver();

  expect(await getWallet(driver)).toMatchObject({available: 0, debt: 120_000});
});

test('debt blocks withdrawals', async () => {
  const {driver} = await createIndebtedDriver();

  await expect(arrangeWithdrawal(backend, driver)).rejects.toMatchObject({code: 'walletInDebt'});
});

test('a later credit repays the debt first', async () => {
  const {driver} = await createIndebtedDriver();

  await payTopup(driver, 150_000);

  expect(await getWallet(driver)).toMatchObject({available: 30_000, debt: 0});
});

test('a chargeback that the operator wins is reversed once', async () => {
  const {driver, gatewayRef} = await createIndebtedDriver();
  const win = gateway.paystack.disputeCharge(gatewayRef, 'declined');

  await gateway.deliver(win);
  await gateway.deliver(win);

  expect(await getWallet(driver)).toMatchObject({available: 80_000, debt: 0});
});

test('an opening event that arrives after the win changes nothing', async () => {
  const {rider, gatewayRef} = await createPaidTopup();
  const opening = gateway.paystack.disputeCharge(gatewayRef);
  await gateway.deliver(gateway.paystack.disputeCharge(gatewayRef, 'declined'));

  await gateway.deliver(opening);

  expect(await getAvailable(rider)).toBe(200_000);
});

test('a chargeback that arrives before the credit is applied with it', async () => {
  const rider = await backend.createRider({balance: 50_000});
  const {gatewayRef} = await arrangeTopup(backend, rider);
  const payment = gateway.paystack.payCharge(gatewayRef);
  await gateway.deliver(gateway.paystack.disputeCharge(gatewayRef));

  await gateway.deliver(payment);

  expect(await getWallet(rider)).toMatchObject({available: 50_000, debt: 0});
});
