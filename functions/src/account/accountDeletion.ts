import type {CallableResponse} from '@domain/callables';
import type {DeletionBlocker} from '@domain/callables/account';
import {accountPaths} from '@domain/documents/accountDeletion';
import {ledgerPaths} from '@domain/documents/ledger';
import {paymentPaths} from '@domain/documents/payment';
import {tripPaths} from '@domain/documents/trip';
import {userPaths, type UserAccount} from '@domain/documents/user';
import {OyenkoError} from '@domain/errors';
import {queryDisputesOfParty} from '@domain/queries/disputes';
import {
  queryOpenHolds,
  queryPendingTopupsOfUser,
  queryPendingWithdrawalsOfUser,
} from '@domain/queries/payments';
import {
  queryActiveDepartures,
  queryDriverBookings,
  queryPassengerBookings,
} from '@domain/queries/seats';
import type {QuerySpec} from '@domain/querySpec';
import type {ServerDependencies} from '../core/dependencies';
import type {Caller} from '../core/serverModule';
import type {StoreTransaction} from '../core/StoreTransaction';
import {getRouteStops} from '../trips/driverRoute';

/** Every read is in `transaction`, so a concurrent booking or credit is either seen or refused. */
async function findDeletionBlockers(
  transaction: StoreTransaction,
  {id, activeTrips}: UserAccount,
): Promise<DeletionBlocker[]> {
  async function hasMatch<T>(spec: QuerySpec<T>): Promise<boolean> {
    return (await transaction.query({...spec, limit: 1})).length > 0;
  }
  const wallet = await transaction.getRequired(ledgerPaths.wallet(id));
  const checks: Record<DeletionBlocker, boolean> = {
    trip: activeTrips.length > 0 || (await getRouteStops(transaction, id)).length > 0,
    seat:
      (await hasMatch(queryPassengerBookings(id, true))) ||
      (await hasMatch(queryDriverBookings(id, true))) ||
      (await hasMatch(queryActiveDepartures(id))),
    dispute: await hasMatch(queryDisputesOfParty(id, 'open')),
    hold: await hasMatch(queryOpenHolds(id)),
    topup: await hasMatch(queryPendingTopupsOfUser(id)),
    withdrawal: await hasMatch(queryPendingWithdrawalsOfUser(id)),
    debt: wallet.debt > 0,
    balance: wallet.available > 0,
  };
  return (Object.keys(checks) as DeletionBlocker[]).filter(blocker => checks[blocker]);
}

export function getDeletionBlockers(
  {store}: ServerDependencies,
  {user}: Caller,
): Promise<CallableResponse<'getDeletionBlockers'>> {
  return store.runTransaction(async transaction => ({
    blockers: await findDeletionBlockers(transaction, user),
  }));
}

/** Closes the account at once. The job `eraseDeletedAccounts` erases the copies of its data. */
export function deleteOwnAccount(
  {store, auth}: ServerDependencies,
  {userId}: Caller,
): Promise<void> {
  return store.runTransaction(async transaction => {
    const user = await transaction.getRequired(userPaths.user(userId));
    const blockers = await findDeletionBlockers(transaction, user);
    if (blockers.length > 0) {
      const message = `User ${userId} has deletion blockers: ${blockers.join(', ')}.`;
      throw new OyenkoError('accountDeletionBlocked', message, {blockers: blockers.join(',')});
    }
    transaction.set(accountPaths.deletion(userId), {
      id: userId,
      completedStepCount: 0,
      createdAt: transaction.now,
    });
    transaction.delete(userPaths.user(userId));
    transaction.delete(userPaths.vehicle(userId));
    transaction.delete(userPaths.adminGrant(userId));
    transaction.delete(userPaths.referralCode(user.referralCode));
    transaction.delete(tripPaths.presence(userId));
    transaction.delete(tripPaths.route(userId));
    transaction.delete(paymentPaths.balanceRequest(userId));
    transaction.afterCommit(() => auth.deleteUser(userId));
  });
}
