import type {Currency, MinorUnits} from '../money';
import type {CollectionPath, DocumentPath} from '../paths';
import type {EpochMs} from '../time';
import {getBookingKey, type BookingReference, type BookingType} from './booking';

export interface Wallet {
  /** The owner's uid. */
  id: string;
  campusId: string;
  currency: Currency;
  available: MinorUnits;
  held: MinorUnits;
  /** Corrections that `available` could not cover. Later credits repay it first. */
  debt: MinorUnits;
  /** The number of row writes so far. */
  rowCount: number;
  /** False from each change until the reconciliation job has checked the wallet. */
  isReconciled: boolean;
  updatedAt: EpochMs;
}

export const LEDGER_KINDS = [
  'topup',
  'hold',
  'release',
  'refund',
  'fee',
  'payout',
  'withdrawal',
  'correction',
] as const;
export type LedgerKind = (typeof LEDGER_KINDS)[number];
export const LEDGER_STATUSES = ['success', 'pending', 'failed'] as const;
export type LedgerStatus = (typeof LEDGER_STATUSES)[number];
export type LedgerReferenceType = BookingType | 'topup' | 'withdrawal';

/** One entry of a wallet's history. */
export interface LedgerRow {
  id: string;
  walletId: string;
  /** Increases with each row write of the wallet; it orders rows that share `createdAt`. */
  sequence: number;
  kind: LedgerKind;
  status: LedgerStatus;
  currency: Currency;
  /** The size of the movement. Never negative. */
  amount: MinorUnits;
  availableChange: MinorUnits;
  heldChange: MinorUnits;
  debtChange: MinorUnits;
  availableAfter: MinorUnits;
  heldAfter: MinorUnits;
  debtAfter: MinorUnits;
  refType: LedgerReferenceType;
  refId: string;
  /** Shown to the owner, such as `Main Gate → Main Library`. */
  description: string;
  gatewayRef: string | null;
  createdAt: EpochMs;
}

/** How a hold was divided. The first three amounts sum to the hold's `amount`. */
export interface HoldResolution {
  releasedAmount: MinorUnits;
  feeAmount: MinorUnits;
  refundedAmount: MinorUnits;
  /** What disputes have since moved from the payee back to the payer. */
  reversedAmount: MinorUnits;
  payeeId: string | null;
  resolvedAt: EpochMs;
}

export interface Hold extends BookingReference {
  id: string;
  payerId: string;
  campusId: string;
  currency: Currency;
  amount: MinorUnits;
  description: string;
  state: 'open' | 'resolved';
  /** True while a dispute is open: only an admin's decision can resolve the hold. */
  isFrozen: boolean;
  resolution: HoldResolution | null;
  createdAt: EpochMs;
}

/** What the payee received from `hold` and still has. Zero while the hold is open. */
export function getReversibleAmount({resolution}: Hold): MinorUnits {
  return resolution
    ? resolution.releasedAmount + resolution.feeAmount - resolution.reversedAmount
    : 0;
}

/** The id of the row of a top-up or withdrawal. */
export function getPaymentRowId(refType: 'topup' | 'withdrawal', refId: string): string {
  return `${refType}-${refId}`;
}

export const ledgerPaths = {
  wallets: 'wallets' as CollectionPath<Wallet>,
  wallet: (userId: string): DocumentPath<Wallet> => `wallets/${userId}`,
  rows: (userId: string): CollectionPath<LedgerRow> => `wallets/${userId}/transactions`,
  row: (userId: string, rowId: string): DocumentPath<LedgerRow> =>
    `wallets/${userId}/transactions/${rowId}`,
  holds: 'holds' as CollectionPath<Hold>,
  hold: (booking: BookingReference): DocumentPath<Hold> => `holds/${getBookingKey(booking)}`,
};
