import {accountPaths} from '@domain/documents/accountDeletion';
import {ledgerPaths} from '@domain/documents/ledger';
import {userPaths, type UserAccount} from '@domain/documents/user';
import {arrangeDisputedRide, decideCase, fileReport} from '../../../../dev/testing/disputes';
import {backend, collectOutcomes, setUpBackend} from '../../../../dev/testing/handlerBackend';
import {arrangeOffer} from '../../../../dev/testing/seatFixtures';
import {postLedgerRow} from '../../ledger/wallets';

setUpBackend();

function deleteAccount(user: UserAccount) {
  return backend.call(user, 'deleteOwnAccount', {});
}

async function createUserWithPendingPayment(collection: 'topups' | 'withdrawals') {
  const user = await backend.createRider({balance: 0});
  await backend.store.set(`${collection}/payment-1`, {userId: user.id, status: 'pending'});
  return user;
}

async function createUserInDebt() {
  const user = await backend.createRider({balance: 0});
  await backend.store.update(ledgerPaths.wallet(user.id), {debt: 100});
  return user;
}

const BLOCKED_USERS: [name: string, arrange: () => Promise<UserAccount>, blockers: string][] = [
  ['a balance', () => backend.createRider({balance: 1}), 'balance'],
  ['a debt', createUserInDebt, 'debt'],
  ['a pending top-up', () => createUserWithPendingPayment('topups'), 'topup'],
  ['a pending withdrawal', () => createUserWithPendingPayment('withdrawals'), 'withdrawal'],
  ['a booked ride', async () => (await backend.createRide('requested')).rider, 'trip,hold,balance'],
  ['a ride to drive', async () => (await backend.createRide('accepted')).driver, 'trip'],
  ['an open offer', async () => (await arrangeOffer(backend)).driver, 'seat'],
  ['an open dispute', async () => (await arrangeDisputedRide(backend, 'held')).driver, 'dispute'],
];

test.each(BLOCKED_USERS)('refuses a user with %s', async (_name, arrange, blockers) => {
  await expect(deleteAccount(await arrange())).rejects.toMatchObject({
    code: 'accountDeletionBlocked',
    details: {blockers},
  });
});

test('deletes the user and the Auth user at once', async () => {
  const user = await backend.createRider({balance: 0});

  await deleteAccount(user);

  expect(await backend.store.get(userPaths.user(user.id))).toBeNull();
  expect((await backend.dependencies.auth.getUsers([{uid: user.id}])).users).toEqual([]);
});

test('of a deletion and a concurrent booking, exactly one succeeds', async () => {
  const user = await backend.createRider({balance: 0});

  const outcomes = await collectOutcomes([
    backend.bookRide(user, {paymentMethod: 'cash'}),
    deleteAccount(user),
  ]);

  expect(outcomes.filter(outcome => outcome === 'ok')).toHaveLength(1);
});

test('a credit that commits during the deletion refuses it', async () => {
  const user = await backend.createRider({balance: 0});
  const {store} = backend;
  const runTransaction = store.runTransaction.bind(store);
  // The credit commits after the caller is authenticated and before the deletion's transaction.
  jest.spyOn(store, 'runTransaction').mockImplementationOnce(async body => {
    await runTransaction(transaction =>
      postLedgerRow(transaction, user.id, {
        id: 'topup-late',
        kind: 'topup',
        refType: 'topup',
        refId: 'late',
        description: 'Bank transfer',
        currency: 'NGN',
        amount: 100_000,
        availableChange: 100_000,
      }),
    );
    return runTransaction(body);
  });

  await expect(deleteAccount(user)).rejects.toMatchObject({code: 'accountDeletionBlocked'});
});

test('a dispute cannot refund a deleted account', async () => {
  const [rider, driver, admin] = await Promise.all([
    backend.createRider({balance: 120_000}),
    backend.createDriver(),
    backend.createAdmin(),
  ]);
  const trip = await backend.bookRide(rider);
  await backend.driveTrip(driver, trip, 'completed');
  await deleteAccount(rider);
  const disputeId = await fileReport(backend, driver, trip);

  const decision = decideCase(backend, admin, disputeId, {refundAmount: 120_000});

  await expect(decision).rejects.toMatchObject({code: 'disputePartyMissing'});
});

describe('when deleting the Auth user fails', () => {
  async function arrangeInterruptedDeletion() {
    const user = await backend.createRider({balance: 0});
    jest
      .spyOn(backend.dependencies.auth, 'deleteUser')
      .mockRejectedValueOnce(new Error('Auth is unavailable.'));
    await deleteAccount(user);
    return user;
  }

  test('the job completes the deletion', async () => {
    const user = await arrangeInterruptedDeletion();

    await backend.runJob('eraseDeletedAccounts');

    expect((await backend.dependencies.auth.getUsers([{uid: user.id}])).users).toEqual([]);
    expect(await backend.store.get(accountPaths.deletion(user.id))).toBeNull();
  });

  test('the uid cannot onboard again', async () => {
    const user = await arrangeInterruptedDeletion();
    const profile = {name: 'Ada', campusId: user.campusId, role: 'guest', idNumber: null} as const;

    await expect(backend.call(user, 'completeOnboarding', profile)).rejects.toMatchObject({
      code: 'sessionRevoked',
    });
  });
});
