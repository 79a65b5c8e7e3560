import {getPaymentRowId} from '@domain/documents/ledger';
import type {GatewayPayment} from '@domain/documents/payment';
import {formatMoney, type MinorUnits} from '@domain/money';
import {queueNotification} from '../notifications/queueNotification';
import type {PaymentContext} from './gatewayPayments';

const NOTIFICATIONS = {
  topupCredited: {
    refType: 'topup',
    title: 'Top-up received',
    describe: (amount: string) => `${amount} was added to your wallet.`,
  },
  topupDeclined: {
    refType: 'topup',
    title: 'Top-up failed',
    describe: (amount: string) => `Your payment of ${amount} did not go through.`,
  },
  topupMismatched: {
    refType: 'topup',
    title: 'We’re checking your top-up',
    describe: (amount: string) =>
      `Your payment did not match the ${amount} you chose. The transport office will look into it.`,
  },
  topupCorrected: {
    refType: 'topup',
    title: 'Top-up reversed',
    describe: (amount: string) =>
      `${amount} was disputed or sent back to the payer, so it has left your wallet.`,
  },
  topupRestored: {
    refType: 'topup',
    title: 'Top-up restored',
    describe: (amount: string) => `The dispute is over, and ${amount} is back in your wallet.`,
  },
  withdrawalSent: {
    refType: 'withdrawal',
    title: 'Withdrawal sent',
    describe: (amount: string) => `${amount} was sent to your account.`,
  },
  withdrawalReturned: {
    refType: 'withdrawal',
    title: 'Withdrawal failed',
    describe: (amount: string) => `${amount} could not be sent and is back in your wallet.`,
  },
} as const;

export function notifyPaymentOwner(
  {transaction, pushSender}: PaymentContext,
  payment: GatewayPayment,
  event: keyof typeof NOTIFICATIONS,
  amount: MinorUnits = payment.amount,
): void {
  const {refType, title, describe} = NOTIFICATIONS[event];
  const rowId = getPaymentRowId(refType, payment.id);
  queueNotification(transaction, pushSender, payment.userId, {
    id: rowId,
    title,
    body: describe(formatMoney(amount, payment.currency)),
    target: {screen: 'transaction', rowId},
  });
}
