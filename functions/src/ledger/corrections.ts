import {getReversibleAmount, ledgerPaths, type Hold} from '@domain/documents/ledger';
import {OyenkoError} from '@domain/errors';
import type {MinorUnits} from '@domain/money';
import {recordEarning} from '../bookings/earnings';
import type {StoreTransaction} from '../core/StoreTransaction';
import {postLedgerRow} from './wallets';

/**
 * Moves `amount` of what a resolved hold paid out (a release or a fee) back from the payee to the
 * payer. The part that the payee's balance cannot cover becomes the payee's debt.
 */
export async function reverseRelease(
  transaction: StoreTransaction,
  hold: Hold,
  amount: MinorUnits,
): Promise<void> {
  const currentHold = await transaction.getRequired(ledgerPaths.hold(hold));
  const {resolution, payerId, refType, refId, currency, description} = currentHold;
  const reversibleAmount = getReversibleAmount(currentHold);
  if (amount < 0 || amount > reversibleAmount) {
    const message = `amount ${amount} is not in 0..${reversibleAmount} for hold ${hold.id}.`;
    throw new OyenkoError('invalidRequest', message);
  }
  if (amount === 0 || !resolution?.payeeId) {
    return;
  }
  const reversedAmount = resolution.reversedAmount + amount;
  const row = {
    // The running total keeps the rows of successive decisions on one booking distinct.
    id: `${hold.id}-correction-${reversedAmount}`,
    kind: 'correction' as const,
    amount,
    refType,
    refId,
    currency,
    description,
  };
  await postLedgerRow(transaction, resolution.payeeId, {
    ...row,
    availableChange: -amount,
    canCreateDebt: true,
  });
  await postLedgerRow(transaction, payerId, {...row, availableChange: amount});
  await recordEarning(transaction, resolution.payeeId, hold.campusId, {
    refType,
    refId,
    description,
    kind: resolution.feeAmount > 0 ? 'fee' : 'fare',
    amount: reversibleAmount - amount,
    paymentMethod: 'wallet',
  });
  transaction.update(ledgerPaths.hold(hold), {resolution: {...resolution, reversedAmount}});
}
