import {
  ledgerPaths,
  type Hold,
  type LedgerKind,
  type LedgerRow,
  type LedgerStatus,
  type Wallet,
} from '../documents/ledger';
import {
  paymentPaths,
  type BalanceRequest,
  type BankAccount,
  type PaymentAlert,
  type Topup,
  type Withdrawal,
} from '../documents/payment';
import type {QuerySpec} from '../querySpec';
import type {EpochMs} from '../time';

/** The rows from `startAt` up to, and not including, `endAt`. */
export function queryLedgerRows(
  userId: string,
  kind?: LedgerKind,
  status?: LedgerStatus,
  startAt?: EpochMs,
  endAt?: EpochMs,
): QuerySpec<LedgerRow> {
  return {
    collection: ledgerPaths.rows(userId),
    optionalWhere: [
      ['kind', '==', kind],
      ['status', '==', status],
      ['createdAt', '>=', startAt],
      ['createdAt', '<', endAt],
    ],
    orderBy: ['createdAt', 'desc'],
    limit: 20,
  };
}

export function queryRecentLedgerRows(userId: string): QuerySpec<LedgerRow> {
  return {collection: ledgerPaths.rows(userId), orderBy: ['sequence', 'desc'], limit: 5};
}

/** A wallet's rows for one booking, top-up or withdrawal. */
export function queryRowsOfReference(userId: string, refId: string): QuerySpec<LedgerRow> {
  return {collection: ledgerPaths.rows(userId), where: [['refId', '==', refId]], limit: 20};
}

export function queryOpenHolds(userId: string): QuerySpec<Hold> {
  return {
    collection: ledgerPaths.holds,
    where: [
      ['payerId', '==', userId],
      ['state', '==', 'open'],
    ],
    orderBy: ['createdAt', 'desc'],
    limit: 20,
  };
}

export function queryOpenHoldTotal(userId: string): QuerySpec<Hold> & {sumField: 'amount'} {
  const {collection, where} = queryOpenHolds(userId);
  return {collection, where, limit: 1, sumField: 'amount'};
}

export function queryUnreconciledWallets(): QuerySpec<Wallet> {
  return {collection: ledgerPaths.wallets, where: [['isReconciled', '==', false]], limit: 100};
}

export function queryPendingTopupsOfUser(userId: string): QuerySpec<Topup> {
  return {
    collection: paymentPaths.topups,
    where: [
      ['userId', '==', userId],
      ['status', '==', 'pending'],
    ],
    limit: 20,
  };
}

export function queryDueTopups(now: EpochMs): QuerySpec<Topup> {
  return {
    collection: paymentPaths.topups,
    where: [['nextCheckAt', '<=', now]],
    orderBy: ['nextCheckAt', 'asc'],
    limit: 100,
  };
}

export function queryWithdrawalsOfUser(userId: string): QuerySpec<Withdrawal> {
  return {collection: paymentPaths.withdrawals, where: [['userId', '==', userId]], limit: 100};
}

export function queryPendingWithdrawalsOfUser(userId: string): QuerySpec<Withdrawal> {
  return {
    collection: paymentPaths.withdrawals,
    where: [
      ['userId', '==', userId],
      ['status', '==', 'pending'],
    ],
    limit: 20,
  };
}

export function queryDueWithdrawals(now: EpochMs): QuerySpec<Withdrawal> {
  return {
    collection: paymentPaths.withdrawals,
    where: [['nextCheckAt', '<=', now]],
    orderBy: ['nextCheckAt', 'asc'],
    limit: 100,
  };
}

export function querySavedBankAccounts(userId: string): QuerySpec<BankAccount> {
  return {
    collection: paymentPaths.bankAccounts(userId),
    where: [['isSaved', '==', true]],
    orderBy: ['updatedAt', 'desc'],
    limit: 5,
  };
}

export function queryOpenBalanceRequests(campusId: string): QuerySpec<BalanceRequest> {
  return {
    collection: paymentPaths.balanceRequests,
    where: [
      ['campusId', '==', campusId],
      ['status', '==', 'open'],
    ],
    orderBy: ['createdAt', 'asc'],
    limit: 20,
  };
}

export function queryOpenPaymentAlerts(campusId: string): QuerySpec<PaymentAlert> {
  return {
    collection: paymentPaths.alerts,
    where: [
      ['campusId', '==', campusId],
      ['status', '==', 'open'],
    ],
    orderBy: ['createdAt', 'asc'],
    limit: 20,
  };
}
