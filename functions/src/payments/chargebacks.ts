import {paymentPaths, type Chargeback} from '@domain/documents/payment';
import type {MinorUnits} from '@domain/money';
import {postLedgerRow} from '../ledger/wallets';
import type {PaymentContext} from './gatewayPayments';
import {flagCreditToDeletedAccount, raisePaymentAlert} from './paymentAlerts';
import {notifyPaymentOwner} from './paymentNotifications';
import {describePaymentRow} from './paymentRows';

/** Webhooks arrive in any order, so a state replaces only one that is earlier in this list. */
const CHARGEBACK_STATES: Chargeback['state'][] = ['open', 'won', 'lost'];

/** Posts a credited top-up's one correction, or reverses the part that the operator did not lose. */
export async function synchronizeCorrection(
  context: PaymentContext,
  topupId: string,
): Promise<void> {
  const {transaction} = context;
  const path = paymentPaths.topup(topupId);
  const topup = await transaction.getRequired(path);
  const {chargeback, correction} = topup;
  if (topup.status !== 'success' || chargeback === null) {
    return;
  }
  const row = describePaymentRow('topup', topup);
  const chargedBackAmount = chargeback.state === 'won' ? 0 : chargeback.amount;
  if (correction === null && chargedBackAmount > 0) {
    const amount = chargedBackAmount;
    await postLedgerRow(transaction, topup.userId, {
      ...row,
      id: `${row.id}-correction`,
      kind: 'correction',
      description: 'Payment disputed or refunded',
      amount,
      availableChange: -amount,
      canCreateDebt: true,
    });
    transaction.update(path, {correction: {amount, isReversed: false}});
    notifyPaymentOwner(context, topup, 'topupCorrected', amount);
  } else if (correction?.isReversed === false && chargedBackAmount < correction.amount) {
    const amount = correction.amount - chargedBackAmount;
    await postLedgerRow(transaction, topup.userId, {
      ...row,
      id: `${row.id}-correction-reversal`,
      kind: 'correction',
      description: 'Payment dispute closed',
      amount,
      availableChange: amount,
    });
    transaction.update(path, {correction: {...correction, isReversed: true}});
    notifyPaymentOwner(context, topup, 'topupRestored', amount);
    await flagCreditToDeletedAccount(transaction, {...topup, amount});
  }
}

/** A null `reportedAmount` means the whole top-up. */
export async function applyChargeback(
  context: PaymentContext,
  topupId: string,
  state: Chargeback['state'],
  reportedAmount: MinorUnits | null,
): Promise<void> {
  const {transaction} = context;
  const topup = await transaction.getRequired(paymentPaths.topup(topupId));
  const previousState = topup.chargeback?.state;
  const amount = Math.min(reportedAmount ?? topup.amount, topup.amount);
  if (state === 'lost' && previousState === 'lost' && amount !== topup.chargeback?.amount) {
    // A further refund gets no second correction, so only an admin can account for it.
    await raisePaymentAlert(transaction, 'chargeback', {
      ...topup,
      id: `${topupId}-${amount}`,
      amount,
    });
  }
  if (
    previousState &&
    CHARGEBACK_STATES.indexOf(state) <= CHARGEBACK_STATES.indexOf(previousState)
  ) {
    return;
  }
  transaction.update(paymentPaths.topup(topupId), {chargeback: {state, amount}});
  await synchronizeCorrection(context, topupId);
  if (state !== 'won') {
    // A loss after a win gets no second correction, so it needs an alert of its own.
    const id = previousState === 'won' ? `${topupId}-lost` : topupId;
    await raisePaymentAlert(transaction, 'chargeback', {...topup, id, amount});
  }
}
