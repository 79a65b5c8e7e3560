import {getPaymentRowId} from '@domain/documents/ledger';
import {paymentPaths, type Withdrawal} from '@domain/documents/payment';
import {describeBankAccount} from '@domain/paymentRules';
import type {GatewayTransfer} from '../core/paymentGateway';
import {postLedgerRow, setRowStatus} from '../ledger/wallets';
import {describeDifference, isSameAmount, type PaymentContext} from './gatewayPayments';
import {clearPaymentAlert, flagCreditToDeletedAccount, raisePaymentAlert} from './paymentAlerts';
import {notifyPaymentOwner} from './paymentNotifications';
import {describePaymentRow} from './paymentRows';

async function closeWithdrawal(
  {transaction}: PaymentContext,
  {id, userId}: Withdrawal,
  status: 'success' | 'failed',
): Promise<void> {
  transaction.update(paymentPaths.withdrawal(id), {status, nextCheckAt: null});
  setRowStatus(transaction, userId, getPaymentRowId('withdrawal', id), status);
  await clearPaymentAlert(transaction, 'staleWithdrawal', id);
}

async function refundWithdrawal(context: PaymentContext, withdrawal: Withdrawal): Promise<void> {
  const row = describePaymentRow('withdrawal', withdrawal);
  await closeWithdrawal(context, withdrawal, 'failed');
  await postLedgerRow(context.transaction, withdrawal.userId, {
    ...row,
    id: `${row.id}-refund`,
    kind: 'refund',
    description: withdrawal.account ? describeBankAccount(withdrawal.account) : '',
    availableChange: withdrawal.amount,
  });
  notifyPaymentOwner(context, withdrawal, 'withdrawalReturned');
  await flagCreditToDeletedAccount(context.transaction, withdrawal);
}

/** `failed` is final, and can follow `success` when the receiving bank returns the money. */
export async function applyTransfer(
  context: PaymentContext,
  withdrawalId: string,
  transfer: GatewayTransfer,
): Promise<void> {
  const {transaction} = context;
  const withdrawal = await transaction.getRequired(paymentPaths.withdrawal(withdrawalId));
  if (transfer.reference !== withdrawal.gatewayRef || withdrawal.status === 'failed') {
    return;
  }
  if (!isSameAmount(withdrawal, transfer)) {
    const differences = [describeDifference(withdrawal, transfer)];
    return raisePaymentAlert(transaction, 'amountMismatch', withdrawal, {differences});
  }
  if (transfer.fee !== null && transfer.fee !== withdrawal.gatewayFee) {
    transaction.update(paymentPaths.withdrawal(withdrawalId), {gatewayFee: transfer.fee});
  }
  if (transfer.status === 'failed') {
    await refundWithdrawal(context, withdrawal);
  } else if (transfer.status === 'success' && withdrawal.status === 'pending') {
    await closeWithdrawal(context, withdrawal, 'success');
    notifyPaymentOwner(context, withdrawal, 'withdrawalSent');
  }
}

/** Refunds only when the rejected call was the only attempt: any other may still be paid. */
export async function applyPayoutRejection(
  context: PaymentContext,
  withdrawalId: string,
  gatewayMessage: string,
): Promise<void> {
  const {transaction} = context;
  const withdrawal = await transaction.getRequired(paymentPaths.withdrawal(withdrawalId));
  if (withdrawal.status !== 'pending') {
    return;
  }
  await raisePaymentAlert(transaction, 'payoutRejected', withdrawal, {gatewayMessage});
  if (withdrawal.attemptCount === 1) {
    await refundWithdrawal(context, withdrawal);
  }
}
