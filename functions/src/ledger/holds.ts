import {getBookingKey, type BookingReference} from '@domain/documents/booking';
import {ledgerPaths, type Hold, type LedgerKind} from '@domain/documents/ledger';
import type {MinorUnits} from '@domain/money';
import {recordEarning} from '../bookings/earnings';
import type {StoreTransaction} from '../core/StoreTransaction';
import {postLedgerRow, type LedgerPosting} from './wallets';

export type NewHold = Pick<
  Hold,
  'refType' | 'refId' | 'payerId' | 'campusId' | 'currency' | 'amount' | 'description'
>;

/** The payee's part of a hold; the payer gets the rest back. */
export interface PayeeShare {
  payeeId: string;
  kind: 'release' | 'fee';
  amount: MinorUnits;
}

function describeRow(
  hold: NewHold,
  kind: LedgerKind,
  amount: MinorUnits,
): Omit<LedgerPosting, 'availableChange'> {
  const {refType, refId, currency, description} = hold;
  return {
    id: `${getBookingKey(hold)}-${kind}`,
    kind,
    amount,
    refType,
    refId,
    currency,
    description,
  };
}

/** Moves `amount` from available to held, or throws `insufficientBalance`. */
export async function createHold(transaction: StoreTransaction, newHold: NewHold): Promise<void> {
  const {refType, refId, payerId, campusId, currency, amount, description} = newHold;
  const path = ledgerPaths.hold(newHold);
  if ((await transaction.get(path)) !== null) {
    throw new Error(`Hold ${path} already exists.`);
  }
  await postLedgerRow(transaction, payerId, {
    ...describeRow(newHold, 'hold', amount),
    availableChange: -amount,
    heldChange: amount,
  });
  transaction.set(path, {
    id: getBookingKey(newHold),
    refType,
    refId,
    payerId,
    campusId,
    currency,
    amount,
    description,
    state: 'open',
    isFrozen: false,
    resolution: null,
    createdAt: transaction.now,
  });
}

async function payShare(
  transaction: StoreTransaction,
  hold: Hold,
  {payeeId, kind, amount}: PayeeShare,
): Promise<void> {
  await transaction.prefetch(ledgerPaths.wallet(hold.payerId), ledgerPaths.wallet(payeeId));
  await postLedgerRow(transaction, hold.payerId, {
    ...describeRow(hold, kind, amount),
    availableChange: 0,
    heldChange: -amount,
  });
  await postLedgerRow(transaction, payeeId, {
    ...describeRow(hold, 'payout', amount),
    availableChange: amount,
  });
  await recordEarning(transaction, payeeId, hold.campusId, {
    refType: hold.refType,
    refId: hold.refId,
    description: hold.description,
    kind: kind === 'fee' ? 'fee' : 'fare',
    amount,
    paymentMethod: 'wallet',
  });
}

/** Divides an open hold, frozen or not. Outside this file only a dispute's decision calls it. */
export async function resolveHold(
  transaction: StoreTransaction,
  hold: Hold,
  share: PayeeShare | null,
): Promise<void> {
  const payeeAmount = share?.amount ?? 0;
  if (hold.state !== 'open' || payeeAmount < 0 || payeeAmount > hold.amount) {
    throw new Error(
      `Cannot pay ${payeeAmount} from ${hold.state} hold ${hold.id} of ${hold.amount}.`,
    );
  }
  if (share && payeeAmount > 0) {
    await payShare(transaction, hold, share);
  }
  const refundedAmount = hold.amount - payeeAmount;
  if (refundedAmount > 0) {
    await postLedgerRow(transaction, hold.payerId, {
      ...describeRow(hold, 'refund', refundedAmount),
      availableChange: refundedAmount,
      heldChange: -refundedAmount,
    });
  }
  transaction.update(ledgerPaths.hold(hold), {
    state: 'resolved',
    isFrozen: false,
    resolution: {
      releasedAmount: share?.kind === 'release' ? payeeAmount : 0,
      feeAmount: share?.kind === 'fee' ? payeeAmount : 0,
      refundedAmount,
      reversedAmount: 0,
      payeeId: share && payeeAmount > 0 ? share.payeeId : null,
      resolvedAt: transaction.now,
    },
  });
}

/** Returns null for a cash booking and for a hold that is resolved or frozen. */
async function findSettleableHold(
  transaction: StoreTransaction,
  booking: BookingReference,
): Promise<Hold | null> {
  const hold = await transaction.get(ledgerPaths.hold(booking));
  return hold?.state === 'open' && !hold.isFrozen ? hold : null;
}

/** Pays the whole hold to `payeeId`. Returns whether money moved. */
export async function releaseHold(
  transaction: StoreTransaction,
  booking: BookingReference,
  payeeId: string,
): Promise<boolean> {
  const hold = await findSettleableHold(transaction, booking);
  if (hold) {
    await resolveHold(transaction, hold, {payeeId, kind: 'release', amount: hold.amount});
  }
  return hold !== null;
}

/** Returns the hold to its payer, less `fee`. Returns whether money moved. */
export async function refundHold(
  transaction: StoreTransaction,
  booking: BookingReference,
  fee?: {payeeId: string; amount: MinorUnits},
): Promise<boolean> {
  const hold = await findSettleableHold(transaction, booking);
  if (hold) {
    await resolveHold(transaction, hold, fee ? {...fee, kind: 'fee'} : null);
  }
  return hold !== null;
}

export async function freezeHold(
  transaction: StoreTransaction,
  booking: BookingReference,
): Promise<void> {
  if (await findSettleableHold(transaction, booking)) {
    transaction.update(ledgerPaths.hold(booking), {isFrozen: true});
  }
}
