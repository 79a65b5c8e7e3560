import {paymentPaths} from '@domain/documents/payment';
import {userPaths} from '@domain/documents/user';
import {DAY_MS, MINUTE_MS} from '@domain/time';
import {createWebhook} from '../../../../dev/gateway/FakePaystack';
import {backend} from '../../../../dev/testing/handlerBackend';
import {
  gateway,
  getAvailable,
  getOpenAlerts,
  runJobAfter,
  setUpPaymentBackend,
} from '../../../../dev/testing/paymentBackend';
import {arrangeTopup} from '../../../../dev/testing/paymentFixtures';

setUpPaymentBackend();

async function startRiderTopup() {
  const rider = await backend.createRider({balance: 0});
  const {id, gatewayRef} = await arrangeTopup(backend, rider);
  return {
    rider,
    gatewayRef,
    verify: () => backend.call(rider, 'verifyTopup', {topupId: id}),
    getTopup: () => backend.store.getRequired(paymentPaths.topup(id)),
  };
}

describe('starting', () => {
  test('shows a pending row and credits nothing', async () => {
    const {rider} = await startRiderTopup();

    expect(await backend.getLedgerRows(rider)).toMatchObject([
      {kind: 'topup', status: 'pending', amount: 200_000, availableAfter: 0},
    ]);
  });

  test('a replay returns the first checkout', async () => {
    const rider = await backend.createRider();
    const request = {requestId: 'request1', amount: 200_000};
    const checkout = await backend.call(rider, 'startTopup', request);

    expect(await backend.call(rider, 'startTopup', request)).toEqual(checkout);
  });

  test.each([9_999, 50_000_001])('refuses an amount of %i kobo', async amount => {
    await expect(arrangeTopup(backend, await backend.createRider(), amount)).rejects.toMatchObject({
      code: 'amountOutOfRange',
      details: {minimum: '₦100', maximum: '₦500,000'},
    });
  });

  test('records nothing when the gateway is down', async () => {
    const rider = await backend.createRider({balance: 0});
    gateway.paystack.injectFault('/transaction/initialize', 'serverError');

    await expect(arrangeTopup(backend, rider)).rejects.toMatchObject({code: 'gatewayUnavailable'});

    expect(await backend.getLedgerRows(rider)).toEqual([]);
  });
});

describe('crediting', () => {
  test('a webhook turns the pending row into the credit', async () => {
    const {rider, gatewayRef} = await startRiderTopup();

    await gateway.deliver(gateway.paystack.payCharge(gatewayRef, {channel: 'bank_transfer'}));

    expect(await backend.getLedgerRows(rider)).toMatchObject([
      {
        status: 'success',
        availableChange: 200_000,
        availableAfter: 200_000,
        description: 'Bank transfer',
      },
    ]);
  });

  test('the operator bears the gateway fee', async () => {
    const {rider, gatewayRef, getTopup} = await startRiderTopup();

    await gateway.deliver(gateway.paystack.payCharge(gatewayRef, {fees: 3_000}));

    expect([(await getTopup()).gatewayFee, await getAvailable(rider)]).toEqual([3_000, 200_000]);
  });

  test('a webhook and two verify calls at once credit and notify once', async () => {
    const {rider, gatewayRef, verify} = await startRiderTopup();
    const webhook = gateway.paystack.payCharge(gatewayRef);

    await Promise.all([gateway.deliver(webhook), verify(), verify()]);

    expect(await getAvailable(rider)).toBe(200_000);
    expect(backend.getPushTitles(rider)).toEqual(['Top-up received']);
  });

  test('a late success after a failure credits', async () => {
    const {rider, gatewayRef, verify} = await startRiderTopup();
    gateway.paystack.updateCharge(gatewayRef, {status: 'failed'});
    expect(await verify()).toEqual({status: 'failed'});

    await gateway.deliver(gateway.paystack.payCharge(gatewayRef));

    expect(await getAvailable(rider)).toBe(200_000);
  });

  test('a Ghanaian top-up is credited in cedis', async () => {
    const campus = await backend.createCampus({template: 'ug-legon'});
    const rider = await backend.createRider({campusId: campus.id, balance: 0});
    const {gatewayRef} = await arrangeTopup(backend, rider, 2_000);

    await gateway.deliver(gateway.paystack.payCharge(gatewayRef));

    expect(await backend.getLedgerRows(rider)).toMatchObject([
      {currency: 'GHS', availableAfter: 2_000},
    ]);
  });

  test('a credit to a deleted account alerts the admins', async () => {
    const {rider, gatewayRef} = await startRiderTopup();
    await backend.store.delete(userPaths.user(rider.id));

    await gateway.deliver(gateway.paystack.payCharge(gatewayRef));

    expect(await getOpenAlerts()).toMatchObject([{kind: 'deletedAccountCredit', amount: 200_000}]);
  });
});

describe('never crediting', () => {
  test.each(['', 'not-hex', 'a'.repeat(128)])('the signature "%.10s" gets 401', async signature => {
    const {rider, gatewayRef} = await startRiderTopup();

    const httpStatus = await gateway.deliver({
      ...gateway.paystack.payCharge(gatewayRef),
      signature,
    });

    expect([httpStatus, await getAvailable(rider)]).toEqual([401, 0]);
  });

  test('a webhook signed with the key of the other currency is ignored', async () => {
    const {rider, gatewayRef} = await startRiderTopup();
    const charge = {...gateway.paystack.charges.get(gatewayRef), status: 'success'};

    await gateway.deliver(createWebhook('GHS', 'charge.success', charge));

    expect(await getAvailable(rider)).toBe(0);
  });

  test.each(['abandoned', 'ongoing', 'pending', 'a_future_status'])(
    'gateway status %s stays pending',
    async status => {
      const {rider, gatewayRef, verify} = await startRiderTopup();
      gateway.paystack.updateCharge(gatewayRef, {status});

      expect([await verify(), await getAvailable(rider)]).toEqual([{status: 'pending'}, 0]);
    },
  );

  test.each([{amount: 20_000}, {amount: 203_000}, {currency: 'GHS'}, {domain: 'live'}] as const)(
    'a success with %j goes to the admins',
    async changes => {
      const {rider, gatewayRef} = await startRiderTopup();

      await gateway.deliver(gateway.paystack.payCharge(gatewayRef, changes));

      expect(await getAvailable(rider)).toBe(0);
      expect(await getOpenAlerts()).toMatchObject([{kind: 'amountMismatch', gatewayRef}]);
    },
  );

  test('a stale success webhook is ignored once the charge is known to be reversed', async () => {
    const {rider, gatewayRef, verify} = await startRiderTopup();
    const webhook = gateway.paystack.payCharge(gatewayRef);
    gateway.paystack.updateCharge(gatewayRef, {status: 'reversed'});
    await verify();

    await gateway.deliver(webhook);

    expect(await getAvailable(rider)).toBe(0);
  });

  test('a webhook for an unknown reference is acknowledged', async () => {
    const charge = {
      reference: 'other/1',
      status: 'success',
      amount: 1,
      currency: 'NGN',
      domain: 'test',
    };

    expect(await gateway.deliver(createWebhook('NGN', 'charge.success', charge))).toBe(200);
  });

  test('another user cannot verify the top-up', async () => {
    const {id: topupId} = await arrangeTopup(backend, await backend.createRider());

    const verification = backend.call(await backend.createRider(), 'verifyTopup', {topupId});

    await expect(verification).rejects.toMatchObject({code: 'permissionDenied'});
  });
});

describe('the scheduled job', () => {
  test('recovers a dropped webhook', async () => {
    const {rider, gatewayRef} = await startRiderTopup();
    gateway.paystack.payCharge(gatewayRef);

    await runJobAfter(MINUTE_MS, 'verifyDueTopups');

    expect(await getAvailable(rider)).toBe(200_000);
  });

  test('keeps a day-old top-up pending while the gateway is down', async () => {
    const {getTopup} = await startRiderTopup();
    gateway.paystack.injectFault('/transaction/verify', 'rateLimit');

    await runJobAfter(DAY_MS, 'verifyDueTopups');

    expect((await getTopup()).status).toBe('pending');
  });

  test('stops checking a top-up that is unpaid after a day', async () => {
    const {getTopup} = await startRiderTopup();

    await runJobAfter(DAY_MS, 'verifyDueTopups');

    expect(await getTopup()).toMatchObject({
      status: 'failed',
      failure: 'expired',
      nextCheckAt: null,
    });
  });

  test('leaves an expired top-up creditable by a later webhook', async () => {
    const {rider, gatewayRef} = await startRiderTopup();
    await runJobAfter(DAY_MS, 'verifyDueTopups');

    await gateway.deliver(gateway.paystack.payCharge(gatewayRef));

    expect(await getAvailable(rider)).toBe(200_000);
  });
});
