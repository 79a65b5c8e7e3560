import {paymentPaths} from '@domain/documents/payment';
import {querySavedBankAccounts} from '@domain/queries/payments';
import {DAY_MS, HOUR_MS, MINUTE_MS} from '@domain/time';
import {connectToFakePaystack} from '../../../../dev/gateway/gatewayServer';
import {backend, collectOutcomes} from '../../../../dev/testing/handlerBackend';
import {
  gateway,
  getAvailable,
  getOpenAlerts,
  runJobAfter,
  setUpPaymentBackend,
} from '../../../../dev/testing/paymentBackend';
import {
  arrangeWithdrawal,
  GTBANK_ACCOUNT,
  resolveAccountId,
} from '../../../../dev/testing/paymentFixtures';
import {erasePaymentData} from '../erasePaymentData';

setUpPaymentBackend();

function createFundedDriver(fields = {}) {
  return backend.createDriver({balance: 500_000, fields});
}

/** Withdraws ₦2,000 of ₦5,000. */
async function startWithdrawal() {
  const driver = await createFundedDriver();
  const {id, gatewayRef} = await arrangeWithdrawal(backend, driver);
  return {
    driver,
    gatewayRef,
    getWithdrawal: () => backend.store.getRequired(paymentPaths.withdrawal(id)),
  };
}

describe('bank accounts', () => {
  test('a number with spaces resolves to the account name', async () => {
    const request = {bankCode: '058', accountNumber: ' 012 345 6789'};

    expect(
      await backend.call(await createFundedDriver(), 'resolveBankAccount', request),
    ).toMatchObject({
      accountName: 'TUNDE ADEYEMI',
      accountNumber: '0123456789',
      bank: {name: 'Guaranty Trust Bank'},
    });
  });

  test.each([
    ['0123450000', 'bankAccountNotFound'],
    ['012345678', 'invalidAccountNumber'],
  ])('the number %s is refused with %s', async (accountNumber, code) => {
    const lookup = resolveAccountId(backend, await createFundedDriver(), {
      bankCode: '058',
      accountNumber,
    });

    await expect(lookup).rejects.toMatchObject({code});
  });

  test('the 21st look-up in an hour is refused', async () => {
    const driver = await createFundedDriver();
    for (let index = 0; index < 20; index++) {
      await resolveAccountId(backend, driver);
    }

    await expect(resolveAccountId(backend, driver)).rejects.toMatchObject({code: 'rateLimited'});
  });

  test('an expired bank list is served while the gateway is down', async () => {
    const driver = await createFundedDriver();
    await backend.call(driver, 'listBanks', {});
    backend.advanceClock(2 * DAY_MS);
    gateway.paystack.injectFault('/bank', 'serverError');

    expect((await backend.call(driver, 'listBanks', {})).banks).toHaveLength(300);
  });

  test('only an account that received a withdrawal is saved', async () => {
    const {driver} = await startWithdrawal();
    await resolveAccountId(backend, driver, {bankCode: '044', accountNumber: '0987654321'});

    expect(await backend.store.query(querySavedBankAccounts(driver.id))).toMatchObject([
      {accountNumber: GTBANK_ACCOUNT.accountNumber},
    ]);
  });

  test('erasing a user removes the bank details and keeps the amounts', async () => {
    const {driver, getWithdrawal} = await startWithdrawal();

    await erasePaymentData(backend.store, driver.id);

    expect(await getWithdrawal()).toMatchObject({account: null, amount: 200_000});
    expect((await backend.getLedgerRows(driver)).at(-1)).toMatchObject({
      description: '',
      amount: 200_000,
    });
    expect(await backend.store.query(querySavedBankAccounts(driver.id))).toEqual([]);
  });
});

describe('requesting', () => {
  test('the amount leaves the available balance at once, in a pending row', async () => {
    const {driver} = await startWithdrawal();

    expect((await backend.getLedgerRows(driver)).at(-1)).toMatchObject({
      kind: 'withdrawal',
      status: 'pending',
      availableAfter: 300_000,
      description: 'Guaranty Trust Bank ··· 6789',
    });
  });

  test('a replay debits and pays once', async () => {
    const driver = await createFundedDriver();
    const request = {
      requestId: 'request1',
      accountId: await resolveAccountId(backend, driver),
      amount: 200_000,
    };
    await backend.call(driver, 'requestWithdrawal', request);

    await backend.call(driver, 'requestWithdrawal', request);

    expect([await getAvailable(driver), gateway.paystack.transfers.size]).toEqual([300_000, 1]);
  });

  test.each([
    [99_999, 'amountOutOfRange'],
    [100_000_001, 'amountOutOfRange'],
    [500_001, 'insufficientBalance'],
  ])('%i kobo of ₦5,000 is refused with %s', async (amount, code) => {
    await expect(
      arrangeWithdrawal(backend, await createFundedDriver(), amount),
    ).rejects.toMatchObject({code});
  });

  test.each([
    [{driverStatus: 'none'}, 'driverNotApproved'],
    [{driverStatus: 'suspended'}, 'driverNotApproved'],
    [{isSuspended: true}, 'accountSuspended'],
  ])('a user with %j is refused with %s', async (fields, code) => {
    await expect(
      arrangeWithdrawal(backend, await createFundedDriver(fields)),
    ).rejects.toMatchObject({code});
  });

  test('an account that only another user resolved is refused', async () => {
    const accountId = await resolveAccountId(backend, await createFundedDriver());
    const request = {requestId: 'request1', accountId, amount: 200_000};

    await expect(
      backend.call(await createFundedDriver(), 'requestWithdrawal', request),
    ).rejects.toMatchObject({code: 'bankAccountNotFound'});
  });

  test.each([
    {bankCode: 'MTN', accountNumber: '+233 55 123 4987'},
    {bankCode: '040100', accountNumber: '1011130004567'},
  ])('a Ghanaian driver withdraws GH₵10 to $bankCode', async account => {
    const campus = await backend.createCampus({template: 'ug-legon'});
    const driver = await backend.createDriver({campusId: campus.id, balance: 5_000});

    const {gatewayRef} = await arrangeWithdrawal(backend, driver, 1_000, account);

    expect(gateway.paystack.transfers.get(gatewayRef)).toMatchObject({
      amount: 1_000,
      currency: 'GHS',
    });
  });

  test('two simultaneous withdrawals cannot overdraw', async () => {
    const driver = await createFundedDriver();
    const accountId = await resolveAccountId(backend, driver);

    const outcomes = await collectOutcomes(
      ['request1', 'request2'].map(requestId =>
        backend.call(driver, 'requestWithdrawal', {requestId, accountId, amount: 300_000}),
      ),
    );

    expect([outcomes, await getAvailable(driver)]).toEqual([
      ['insufficientBalance', 'ok'],
      200_000,
    ]);
  });

  test('a simultaneous withdrawal and booking cannot overdraw', async () => {
    const driver = await backend.createDriver({balance: 200_000, fields: {mode: 'rider'}});
    const accountId = await resolveAccountId(backend, driver);

    const outcomes = await collectOutcomes([
      backend.call(driver, 'requestWithdrawal', {
        requestId: 'request1',
        accountId,
        amount: 120_000,
      }),
      backend.bookRide(driver),
    ]);

    expect([outcomes, await getAvailable(driver)]).toEqual([['insufficientBalance', 'ok'], 80_000]);
  });
});

describe('settling', () => {
  test('the success webhook completes the row and notifies', async () => {
    const {driver, gatewayRef} = await startWithdrawal();

    await gateway.deliver(gateway.paystack.settleTransfer(gatewayRef, 'success'));

    expect((await backend.getLedgerRows(driver)).at(-1)).toMatchObject({status: 'success'});
    expect(backend.getPushTitles(driver)).toEqual(['Withdrawal sent']);
  });

  test('a reversal after success refunds once', async () => {
    const {driver, gatewayRef} = await startWithdrawal();
    await gateway.deliver(gateway.paystack.settleTransfer(gatewayRef, 'success'));
    const reversal = gateway.paystack.settleTransfer(gatewayRef, 'reversed');

    await Promise.all([gateway.deliver(reversal), gateway.deliver(reversal)]);

    expect(await getAvailable(driver)).toBe(500_000);
  });

  test('a success webhook that arrives after the reversal changes nothing', async () => {
    const {gatewayRef, getWithdrawal} = await startWithdrawal();
    const success = gateway.paystack.settleTransfer(gatewayRef, 'success');
    await gateway.deliver(gateway.paystack.settleTransfer(gatewayRef, 'reversed'));

    await gateway.deliver(success);

    expect((await getWithdrawal()).status).toBe('failed');
  });

  test.each([
    ['success', 'success', 300_000],
    ['otp', 'pending', 300_000],
    ['a_future_status', 'pending', 300_000],
    ['failed', 'failed', 500_000],
    ['abandoned', 'failed', 500_000],
  ])(
    'without a webhook, the job turns gateway status %s into %s',
    async (gatewayStatus, status, available) => {
      const {driver, gatewayRef, getWithdrawal} = await startWithdrawal();
      gateway.paystack.transfers.get(gatewayRef)!.status = gatewayStatus;

      await runJobAfter(MINUTE_MS, 'verifyDueWithdrawals');

      expect([(await getWithdrawal()).status, await getAvailable(driver)]).toEqual([
        status,
        available,
      ]);
    },
  );

  test('a withdrawal that is pending for an hour alerts the admins', async () => {
    await startWithdrawal();

    await runJobAfter(HOUR_MS, 'verifyDueWithdrawals');

    expect(await getOpenAlerts()).toMatchObject([{kind: 'staleWithdrawal'}]);
  });

  test('the alert closes when the withdrawal settles', async () => {
    const {gatewayRef} = await startWithdrawal();
    await runJobAfter(HOUR_MS, 'verifyDueWithdrawals');

    await gateway.deliver(gateway.paystack.settleTransfer(gatewayRef, 'success'));

    expect(await getOpenAlerts()).toEqual([]);
  });
});

describe('gateway faults', () => {
  test.each([
    'timeout',
    'timeoutAfterCommit',
    'serverError',
    'serverErrorAfterCommit',
    'rateLimit',
  ] as const)(
    'after %s, the job ends with one transfer under the first reference and no refund',
    async fault => {
      const {paymentGateway} = backend.dependencies;
      const gatewayWithShortTimeout = connectToFakePaystack(gateway.url, 2_000);
      jest
        .spyOn(paymentGateway, 'payout')
        .mockImplementationOnce(request => gatewayWithShortTimeout.payout(request));
      gateway.paystack.injectFault('/transfer', fault);
      const {driver, gatewayRef} = await startWithdrawal();

      await runJobAfter(MINUTE_MS, 'verifyDueWithdrawals');

      expect([...gateway.paystack.transfers.keys()]).toEqual([gatewayRef]);
      expect(await getAvailable(driver)).toBe(300_000);
    },
  );

  test('a rejected first attempt is refunded and alerts the admins', async () => {
    gateway.paystack.injectFault('/transfer', 'insufficientBalance');

    const {driver} = await startWithdrawal();

    expect(await getAvailable(driver)).toBe(500_000);
    expect(await getOpenAlerts()).toMatchObject([{kind: 'payoutRejected'}]);
  });

  test('a rejection after an attempt with an unknown outcome is not refunded', async () => {
    gateway.paystack.injectFault('/transfer', 'serverError');
    gateway.paystack.injectFault('/transfer', 'insufficientBalance');
    const {driver, getWithdrawal} = await startWithdrawal();

    await runJobAfter(MINUTE_MS, 'verifyDueWithdrawals');

    expect(await getWithdrawal()).toMatchObject({status: 'pending', attemptCount: 2});
    expect(await getAvailable(driver)).toBe(300_000);
  });

  test('nothing is resent while verification fails', async () => {
    gateway.paystack.injectFault('/transfer', 'serverError');
    gateway.paystack.injectFault('/transfer/verify', 'serverError');
    await startWithdrawal();

    await runJobAfter(MINUTE_MS, 'verifyDueWithdrawals');

    expect(gateway.paystack.transfers.size).toBe(0);
  });
});
