import type {Campus} from '@domain/documents/campus';
import {ledgerPaths, type LedgerRow, type LedgerStatus} from '@domain/documents/ledger';
import {OyenkoError} from '@domain/errors';
import type {Currency, MinorUnits} from '@domain/money';
import type {StoreTransaction} from '../core/StoreTransaction';

export interface LedgerPosting extends Pick<
  LedgerRow,
  'id' | 'kind' | 'amount' | 'refType' | 'refId' | 'description'
> {
  currency: Currency;
  /** A credit repays the wallet's debt before it reaches `available`. */
  availableChange: MinorUnits;
  heldChange?: MinorUnits;
  /** Turns the part of a debit that `available` cannot cover into debt. For corrections only. */
  canCreateDebt?: boolean;
  status?: LedgerStatus;
  gatewayRef?: string;
}

export function createWallet(transaction: StoreTransaction, userId: string, campus: Campus): void {
  transaction.set(ledgerPaths.wallet(userId), {
    id: userId,
    campusId: campus.id,
    currency: campus.currency,
    available: 0,
    held: 0,
    debt: 0,
    rowCount: 0,
    isReconciled: true,
    updatedAt: transaction.now,
  });
}

/** Changes a wallet's balances and writes the row that explains the change. */
export async function postLedgerRow(
  transaction: StoreTransaction,
  userId: string,
  posting: LedgerPosting,
): Promise<LedgerRow> {
  const {canCreateDebt = false, heldChange = 0, status = 'success', gatewayRef = null} = posting;
  const wallet = await transaction.getRequired(ledgerPaths.wallet(userId));
  if (posting.currency !== wallet.currency) {
    throw new Error(`Row ${posting.id} is in ${posting.currency}, not ${wallet.currency}.`);
  }
  const shortfall = Math.max(0, -(wallet.available + posting.availableChange));
  if (shortfall > 0 && !canCreateDebt) {
    const message = `Wallet ${userId} has ${wallet.available} available; row needs ${posting.amount}.`;
    throw new OyenkoError('insufficientBalance', message, {shortfall});
  }
  const repayment = Math.min(wallet.debt, Math.max(0, posting.availableChange));
  const debtChange = shortfall - repayment;
  const availableChange = posting.availableChange + debtChange;
  const balances = {
    available: wallet.available + availableChange,
    held: wallet.held + heldChange,
    debt: wallet.debt + debtChange,
  };
  if (!Object.values(balances).every(balance => Number.isSafeInteger(balance) && balance >= 0)) {
    throw new Error(`Row ${posting.id} yields invalid balances ${JSON.stringify(balances)}.`);
  }
  const row: LedgerRow = {
    id: posting.id,
    walletId: userId,
    sequence: wallet.rowCount + 1,
    kind: posting.kind,
    status,
    currency: wallet.currency,
    amount: posting.amount,
    availableChange,
    heldChange,
    debtChange,
    availableAfter: balances.available,
    heldAfter: balances.held,
    debtAfter: balances.debt,
    refType: posting.refType,
    refId: posting.refId,
    description: posting.description,
    gatewayRef,
    createdAt: transaction.now,
  };
  transaction.set(ledgerPaths.row(userId, row.id), row);
  transaction.update(ledgerPaths.wallet(userId), {
    ...balances,
    rowCount: row.sequence,
    isReconciled: false,
    updatedAt: transaction.now,
  });
  return row;
}

/** Updates the status of a top-up's or withdrawal's row. No amount or balance changes. */
export function setRowStatus(
  transaction: StoreTransaction,
  userId: string,
  rowId: string,
  status: LedgerStatus,
): void {
  transaction.update(ledgerPaths.row(userId, rowId), {status});
}
