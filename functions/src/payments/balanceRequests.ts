import type {CallableRequest} from '@domain/callables';
import type {BalanceRequestReference} from '@domain/callables/payments';
import {ledgerPaths, type Wallet} from '@domain/documents/ledger';
import {paymentPaths, type BalanceRequest} from '@domain/documents/payment';
import {userPaths} from '@domain/documents/user';
import {OyenkoError} from '@domain/errors';
import {formatMoney} from '@domain/money';
import {assertInCampus, writeAuditEntry} from '../audit/auditLog';
import type {ServerDependencies} from '../core/dependencies';
import type {Caller} from '../core/serverModule';
import type {StoreTransaction} from '../core/StoreTransaction';
import {queueNotification} from '../notifications/queueNotification';
import {saveResolvedAccount} from './bankAccounts';
import {deriveId, ignoreGatewayOutage} from './gatewayPayments';
import {assertNotOwnPayment} from './paymentAlerts';
import {createWithdrawal, sendPayout} from './withdrawals';

async function loadFundedWallet(transaction: StoreTransaction, userId: string): Promise<Wallet> {
  const wallet = await transaction.getRequired(ledgerPaths.wallet(userId));
  if (wallet.available === 0) {
    throw new OyenkoError('noAvailableBalance', `Wallet ${userId} has 0 available.`);
  }
  return wallet;
}

/** The money stays spendable while the request waits; the admin pays what is available then. */
export function requestBalancePayout(
  {store}: ServerDependencies,
  {userId}: Caller,
  {requestId, accountId}: CallableRequest<'requestBalancePayout'>,
): Promise<void> {
  return store.runTransaction(async transaction => {
    const path = paymentPaths.balanceRequest(userId);
    const previousRequest = await transaction.get(path);
    if (previousRequest?.requestId === requestId) {
      return;
    }
    if (previousRequest?.status === 'open') {
      throw new OyenkoError('balanceRequestOpen', `User ${userId} has an open balance request.`);
    }
    const user = await transaction.getRequired(userPaths.user(userId));
    await loadFundedWallet(transaction, userId);
    transaction.set(path, {
      id: userId,
      requestId,
      campusId: user.campusId,
      userName: user.name,
      account: await saveResolvedAccount(transaction, userId, accountId),
      status: 'open',
      rejectionReason: null,
      withdrawalId: null,
      createdAt: transaction.now,
    });
  });
}

export function cancelBalanceRequest({store}: ServerDependencies, {userId}: Caller): Promise<void> {
  return store.runTransaction(async transaction => {
    const path = paymentPaths.balanceRequest(userId);
    const {status} = await transaction.getRequired(path);
    if (status !== 'open' && status !== 'cancelled') {
      throw new OyenkoError('balanceRequestClosed', `The request of user ${userId} is ${status}.`);
    }
    transaction.update(path, {status: 'cancelled'});
  });
}

/** Returns null when the request already has `decision`, which makes the call a replay. */
async function loadUndecidedRequest(
  transaction: StoreTransaction,
  admin: Caller,
  {campusId, userId, requestId}: BalanceRequestReference,
  decision: 'paid' | 'rejected',
): Promise<BalanceRequest | null> {
  const request = await transaction.getRequired(paymentPaths.balanceRequest(userId));
  assertInCampus(request, campusId);
  assertNotOwnPayment(admin, userId);
  if (request.requestId !== requestId || ![decision, 'open'].includes(request.status)) {
    throw new OyenkoError('balanceRequestClosed', `Balance request ${requestId} is not open.`);
  }
  return request.status === 'open' ? request : null;
}

export async function payBalanceRequest(
  dependencies: ServerDependencies,
  admin: Caller,
  {expectedAmount, ...reference}: CallableRequest<'payBalanceRequest'>,
): Promise<void> {
  const {campusId, userId} = reference;
  const withdrawal = await dependencies.store.runTransaction(async transaction => {
    const request = await loadUndecidedRequest(transaction, admin, reference, 'paid');
    if (request === null) {
      return null;
    }
    const wallet = await loadFundedWallet(transaction, userId);
    const amount = wallet.available;
    if (amount !== expectedAmount) {
      const message = `expectedAmount is ${expectedAmount}, but ${amount} is available.`;
      throw new OyenkoError('balanceChanged', message);
    }
    // The user chooses `requestId` and could reuse it; `rowCount` keeps the id unique.
    const id = deriveId('balanceRequest', userId, String(wallet.rowCount));
    transaction.update(paymentPaths.balanceRequest(userId), {status: 'paid', withdrawalId: id});
    writeAuditEntry(transaction, admin.user, {
      campusId,
      category: 'money',
      summary: `Paid out a balance of ${formatMoney(amount, wallet.currency)}`,
      subject: request.userName,
      subjectUserId: userId,
      reason: null,
    });
    return createWithdrawal(transaction, wallet, {id, amount, account: request.account});
  });
  if (withdrawal) {
    await sendPayout(dependencies, withdrawal).catch(ignoreGatewayOutage);
  }
}

export function rejectBalanceRequest(
  {store, pushSender}: ServerDependencies,
  admin: Caller,
  {reason, ...reference}: CallableRequest<'rejectBalanceRequest'>,
): Promise<void> {
  const {campusId, userId} = reference;
  return store.runTransaction(async transaction => {
    const request = await loadUndecidedRequest(transaction, admin, reference, 'rejected');
    if (request === null) {
      return;
    }
    transaction.update(paymentPaths.balanceRequest(userId), {
      status: 'rejected',
      rejectionReason: reason,
    });
    writeAuditEntry(transaction, admin.user, {
      campusId,
      category: 'money',
      summary: 'Rejected a balance request',
      subject: request.userName,
      subjectUserId: userId,
      reason,
    });
    queueNotification(transaction, pushSender, userId, {
      id: 'balance-request',
      title: 'Balance request declined',
      body: reason,
      target: {screen: 'wallet'},
    });
  });
}
