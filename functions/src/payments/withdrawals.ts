import type {CallableRequest, CallableResponse} from '@domain/callables';
import {ledgerPaths, type Wallet} from '@domain/documents/ledger';
import {paymentPaths, type PayoutAccount, type Withdrawal} from '@domain/documents/payment';
import {userPaths} from '@domain/documents/user';
import {OyenkoError} from '@domain/errors';
import type {MinorUnits} from '@domain/money';
import {describeBankAccount, WITHDRAWAL_LIMITS} from '@domain/paymentRules';
import {queryDueWithdrawals} from '@domain/queries/payments';
import {HOUR_MS} from '@domain/time';
import type {ServerDependencies} from '../core/dependencies';
import {processMatches} from '../core/processMatches';
import type {Caller} from '../core/serverModule';
import type {StoreTransaction} from '../core/StoreTransaction';
import {postLedgerRow} from '../ledger/wallets';
import {assertApprovedDriver} from '../users/guards';
import {saveResolvedAccount} from './bankAccounts';
import {
  assertAmountInRange,
  deriveId,
  getNextCheckTime,
  ignoreGatewayOutage,
  toGatewayRef,
} from './gatewayPayments';
import {raisePaymentAlert} from './paymentAlerts';
import {describePaymentRow} from './paymentRows';
import {applyPayoutRejection, applyTransfer} from './withdrawalSettlement';

const STALE_WITHDRAWAL_MS = HOUR_MS;

/** Debits the wallet and counts the first attempt. Call `sendPayout` after the commit. */
export async function createWithdrawal(
  transaction: StoreTransaction,
  wallet: Wallet,
  {id, amount, account}: {id: string; amount: MinorUnits; account: PayoutAccount},
): Promise<Withdrawal> {
  if (wallet.debt > 0) {
    throw new OyenkoError('walletInDebt', `Wallet ${wallet.id} has debt ${wallet.debt}.`);
  }
  const {now} = transaction;
  const withdrawal: Withdrawal = {
    id,
    userId: wallet.id,
    campusId: wallet.campusId,
    currency: wallet.currency,
    amount,
    account,
    gatewayRef: toGatewayRef('payout', id),
    gatewayFee: null,
    status: 'pending',
    attemptCount: 1,
    nextCheckAt: getNextCheckTime(now, now),
    createdAt: now,
  };
  await postLedgerRow(transaction, wallet.id, {
    ...describePaymentRow('withdrawal', withdrawal),
    description: describeBankAccount(account),
    status: 'pending',
    availableChange: -amount,
  });
  transaction.set(paymentPaths.withdrawal(id), withdrawal);
  return withdrawal;
}

/** Rejects with `gatewayUnavailable` when the outcome is unknown; the withdrawal stays pending. */
export async function sendPayout(
  {store, paymentGateway, pushSender}: ServerDependencies,
  {id, gatewayRef, amount, currency, account}: Withdrawal,
): Promise<void> {
  if (account === null) {
    throw new Error(`Pending withdrawal ${id} has no account.`);
  }
  const result = await paymentGateway.payout({reference: gatewayRef, amount, currency, account});
  await store.runTransaction(transaction =>
    result.isAccepted
      ? applyTransfer({transaction, pushSender}, id, result.transfer)
      : applyPayoutRejection({transaction, pushSender}, id, result.message),
  );
}

export async function requestWithdrawal(
  dependencies: ServerDependencies,
  {userId}: Caller,
  {requestId, accountId, amount}: CallableRequest<'requestWithdrawal'>,
): Promise<CallableResponse<'requestWithdrawal'>> {
  const id = deriveId('withdrawal', userId, requestId);
  const newWithdrawal = await dependencies.store.runTransaction(async transaction => {
    await transaction.prefetch(
      paymentPaths.withdrawal(id),
      userPaths.user(userId),
      ledgerPaths.wallet(userId),
      paymentPaths.bankAccount(userId, accountId),
    );
    if (await transaction.get(paymentPaths.withdrawal(id))) {
      return null;
    }
    assertApprovedDriver(await transaction.getRequired(userPaths.user(userId)));
    const wallet = await transaction.getRequired(ledgerPaths.wallet(userId));
    assertAmountInRange(amount, WITHDRAWAL_LIMITS[wallet.currency], wallet.currency);
    const account = await saveResolvedAccount(transaction, userId, accountId);
    return createWithdrawal(transaction, wallet, {id, amount, account});
  });
  if (newWithdrawal) {
    await sendPayout(dependencies, newWithdrawal).catch(ignoreGatewayOutage);
  }
  return {withdrawalId: id};
}

/** Returns false when the withdrawal is settled, or another run of the job has taken it. */
async function claimCheck(transaction: StoreTransaction, withdrawalId: string): Promise<boolean> {
  const {now} = transaction;
  const path = paymentPaths.withdrawal(withdrawalId);
  const withdrawal = await transaction.getRequired(path);
  if (withdrawal.nextCheckAt === null || withdrawal.nextCheckAt > now) {
    return false;
  }
  transaction.update(path, {nextCheckAt: getNextCheckTime(withdrawal.createdAt, now)});
  if (now >= withdrawal.createdAt + STALE_WITHDRAWAL_MS) {
    await raisePaymentAlert(transaction, 'staleWithdrawal', withdrawal);
  }
  return true;
}

/** Returns false when the withdrawal has been settled in the meantime. */
async function countAttempt(transaction: StoreTransaction, withdrawalId: string): Promise<boolean> {
  const path = paymentPaths.withdrawal(withdrawalId);
  const {status, attemptCount} = await transaction.getRequired(path);
  if (status === 'pending') {
    transaction.update(path, {attemptCount: attemptCount + 1});
  }
  return status === 'pending';
}

/** Verifies first, and resends under the same reference only when the gateway has no such transfer. */
async function checkWithdrawal(
  dependencies: ServerDependencies,
  withdrawal: Withdrawal,
): Promise<void> {
  const {store, paymentGateway, pushSender} = dependencies;
  const {id, gatewayRef, currency} = withdrawal;
  if (!(await store.runTransaction(transaction => claimCheck(transaction, id)))) {
    return;
  }
  const transfer = await paymentGateway.verifyPayout(gatewayRef, currency);
  if (transfer) {
    await store.runTransaction(transaction =>
      applyTransfer({transaction, pushSender}, id, transfer),
    );
  } else if (await store.runTransaction(transaction => countAttempt(transaction, id))) {
    await sendPayout(dependencies, withdrawal);
  }
}

export function verifyDueWithdrawals(dependencies: ServerDependencies): Promise<void> {
  return processMatches(
    dependencies.store,
    queryDueWithdrawals(dependencies.clock.now()),
    withdrawal => checkWithdrawal(dependencies, withdrawal).catch(ignoreGatewayOutage),
  );
}
