import {act, screen} from '@testing-library/react-native';
import {DocumentSnapshot} from 'firebase/firestore';
import {ledgerPaths} from '@domain/documents/ledger';
import {queryPendingWithdrawalsOfUser} from '@domain/queries/payments';
import {encodeDocument} from '../../../../functions/src/core/firestoreAccess';
import {getLocalUrl} from '../../../../dev/server/environment';
import {
  backend,
  enterText,
  press,
  renderApp,
  setUpScreenTests,
} from '../../../../dev/testing/screens/renderApp';

setUpScreenTests();
afterEach(() => jest.restoreAllMocks());

async function openWallet(user) {
  const app = await renderApp(user);
  await press('Wallet', 'tab');
  await screen.findByLabelText(/^Available: /);
  return app;
}

/** The fake gateway leaves a transfer to an account that ends in 5555 pending. */
async function fillWithdrawal(accountNumber = '0123455555') {
  const driver = await backend.createDriver({balance: 500_000});
  await openWallet(driver);
  await press('Withdraw');
  await enterText('Amount', '2,000');
  await press(/^Bank:/);
  await enterText('Search banks', 'gtb');
  await press(/Guaranty Trust Bank/);
  await enterText('Account number', accountNumber);
  return driver;
}

async function confirmTransferAtGateway(driverId: string) {
  const [{gatewayRef}] = await backend.store.query(queryPendingWithdrawalsOfUser(driverId));
  await fetch(`${getLocalUrl('gateway')}/control/transfer`, {
    method: 'POST',
    headers: {'content-type': 'application/json'},
    body: JSON.stringify({reference: gatewayRef, status: 'success'}),
  });
}

/** Adds older, settled rows to a wallet that has one row. */
async function extendHistory(user, rowCount: number) {
  const {firestore} = backend.store;
  const [firstRow] = await backend.getLedgerRows(user);
  const batch = firestore.batch();
  for (let index = 1; index < rowCount; index++) {
    const row = {
      ...firstRow,
      id: `old-${index}`,
      sequence: -index,
      availableChange: 0,
      createdAt: firstRow.createdAt - index,
    };
    batch.set(firestore.doc(ledgerPaths.row(user.id, row.id)), encodeDocument(row));
  }
  await batch.commit();
}

test('acceptance check 4: a ₦1,200 wallet fare with ₦500 is blocked and offers a top-up', async () => {
  const ride = {
    pickupId: 'new-hall',
    dropoffId: 'main-gate',
    type: 'charter',
    seats: 1,
    paymentMethod: 'wallet',
  } as const;
  await renderApp(await backend.createRider({balance: 50_000, fields: {recentRides: [ride]}}));

  await press(/New Hall.*Main Gate/);

  expect(await screen.findByText(/Your wallet is ₦700 short/)).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Top up'})).toBeEnabled();
  expect(screen.queryByRole('button', {name: /^Book /})).toBeNull();
});

test('acceptance check 11: a withdrawal shows the name, is pending, and succeeds on confirmation', async () => {
  const driver = await fillWithdrawal();
  expect(await screen.findByText('TUNDE ADEYEMI')).toBeOnTheScreen();

  await press('Confirm · ₦2,000');
  expect(await screen.findByText(/Your bank hasn’t confirmed yet/)).toBeOnTheScreen();
  expect(screen.getByText('Pending')).toBeOnTheScreen();

  await confirmTransferAtGateway(driver.id);
  expect(await screen.findByText('Sent to your account')).toBeOnTheScreen();
});

test('an account that does not resolve keeps Confirm disabled', async () => {
  await fillWithdrawal('0123450000');

  expect(await screen.findByText(/We couldn’t find this account/)).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Confirm · ₦2,000'})).toBeDisabled();
});

test('a checkout that returns without a payment leaves the top-up pending', async () => {
  const rider = await backend.createRider({balance: 0});
  await openWallet(rider);
  await press('Top up');
  await press('₦2,000', 'radio');
  await press('Continue to pay ₦2,000');
  const {shouldLoadUrl} = (await screen.findByTestId('checkout')).props;

  act(
    () =>
      void shouldLoadUrl(
        `${backend.dependencies.settings.functionsBaseUrl}/checkoutReturn?reference=paid`,
      ),
  );

  expect(await screen.findByText('Waiting for your payment')).toBeOnTheScreen();
  expect(await backend.getBalances(rider)).toEqual({available: 0, held: 0});
});

test('offline, the last balance shows with its time and Top up is disabled', async () => {
  const app = await openWallet(await backend.createRider());

  app.setOnline(false);

  expect(await screen.findByText(/You’re offline. Last updated: \w+ · \d/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Available: ₦5,000')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Top up'})).toBeDisabled();
});

test('the detail of a refund shows the hold, the fee and the returned amount', async () => {
  const {rider, trip} = await backend.createRide('accepted');
  await backend.call(rider, 'cancelTrip', {...trip, reason: 'other', expectedFee: 5_000});
  await openWallet(rider);

  await press(/Refund/);

  expect(await screen.findByText('Where your money went')).toBeOnTheScreen();
  const steps = screen.getAllByText(/^(Held for ride|Cancellation fee|Returned to you)$/);
  expect(steps.map(step => step.props.children)).toEqual([
    'Held for ride',
    'Cancellation fee',
    'Returned to you',
  ]);
});

test('a date filter without matches shows "No transactions"', async () => {
  await openWallet(await backend.createRider());
  await press('See all');

  await press('Filter by status and date');
  await press(/^To:/);
  await enterText('Date picker', String(Date.UTC(2020, 0, 1)));
  await press('Show transactions');

  expect(await screen.findByText('No transactions')).toBeOnTheScreen();
});

test.each([50, 5_000])(
  'Wallet and Transactions read 21 wallet documents for a user with %i rows',
  async rowCount => {
    const rider = await backend.createRider();
    await extendHistory(rider, rowCount);
    const readData = jest.spyOn(DocumentSnapshot.prototype, 'data');

    await openWallet(rider);
    await press('See all');
    await screen.findByRole('heading', {name: /Today|Yesterday/});

    const paths = readData.mock.contexts.map(snapshot => snapshot.ref.path);
    expect(new Set(paths.filter(path => path.startsWith('wallets/'))).size).toBe(21);
  },
);
