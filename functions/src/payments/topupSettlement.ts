import {getPaymentRowId} from '@domain/documents/ledger';
import {paymentPaths, type Topup, type TopupFailure} from '@domain/documents/payment';
import {DAY_MS} from '@domain/time';
import type {GatewayCharge} from '../core/paymentGateway';
import {postLedgerRow, setRowStatus} from '../ledger/wallets';
import {applyChargeback, synchronizeCorrection} from './chargebacks';
import {describeDifference, isSameAmount, type PaymentContext} from './gatewayPayments';
import {flagCreditToDeletedAccount, raisePaymentAlert} from './paymentAlerts';
import {notifyPaymentOwner} from './paymentNotifications';
import {describePaymentRow} from './paymentRows';

const CHECKOUT_TIMEOUT_MS = DAY_MS;

const CHANNEL_NAMES: Record<string, string> = {
  card: 'Card',
  bank: 'Bank account',
  bank_transfer: 'Bank transfer',
  ussd: 'USSD',
  qr: 'QR code',
  mobile_money: 'Mobile money',
};

function failTopup({transaction}: PaymentContext, topup: Topup, failure: TopupFailure): void {
  transaction.update(paymentPaths.topup(topup.id), {
    status: 'failed',
    failure,
    // A declined payer can try again in the same checkout.
    nextCheckAt: failure === 'declined' ? topup.nextCheckAt : null,
  });
  setRowStatus(transaction, topup.userId, getPaymentRowId('topup', topup.id), 'failed');
}

async function creditTopup(
  context: PaymentContext,
  topup: Topup,
  charge: GatewayCharge,
): Promise<void> {
  const {transaction} = context;
  // Replaces the pending row, which changed no balance, so the history shows the top-up once.
  await postLedgerRow(transaction, topup.userId, {
    ...describePaymentRow('topup', topup),
    description: CHANNEL_NAMES[charge.channel ?? ''] ?? 'Online payment',
    availableChange: topup.amount,
  });
  transaction.update(paymentPaths.topup(topup.id), {
    status: 'success',
    failure: null,
    gatewayFee: charge.fee,
    nextCheckAt: null,
  });
  notifyPaymentOwner(context, topup, 'topupCredited');
  await flagCreditToDeletedAccount(transaction, topup);
  // A chargeback's webhook can arrive before the charge's.
  await synchronizeCorrection(context, topup.id);
}

/** The only path by which a top-up is credited. `charge` comes from the gateway, never the app. */
export async function applyCharge(
  context: PaymentContext,
  topupId: string,
  charge: GatewayCharge,
): Promise<void> {
  const topup = await context.transaction.getRequired(paymentPaths.topup(topupId));
  if (charge.reference !== topup.gatewayRef || topup.failure === 'reversed') {
    return;
  }
  if (topup.status === 'success') {
    if (charge.status === 'reversed') {
      await applyChargeback(context, topupId, 'lost', null);
    }
  } else if (charge.status === 'reversed') {
    failTopup(context, topup, 'reversed');
  } else if (charge.status === 'failed' && topup.status === 'pending') {
    failTopup(context, topup, 'declined');
    notifyPaymentOwner(context, topup, 'topupDeclined');
  } else if (charge.status === 'success') {
    if (isSameAmount(topup, charge) && charge.isExpectedMode) {
      await creditTopup(context, topup, charge);
    } else if (topup.failure !== 'mismatch') {
      failTopup(context, topup, 'mismatch');
      notifyPaymentOwner(context, topup, 'topupMismatched');
      const differences = [describeDifference(topup, charge)];
      await raisePaymentAlert(context.transaction, 'amountMismatch', topup, {differences});
    }
  }
}

/** Stops checking a top-up that is unpaid after a day. A later webhook still credits it. */
export async function closeExpiredTopup(context: PaymentContext, topupId: string): Promise<void> {
  const {transaction} = context;
  const topup = await transaction.getRequired(paymentPaths.topup(topupId));
  if (topup.nextCheckAt !== null && transaction.now >= topup.createdAt + CHECKOUT_TIMEOUT_MS) {
    failTopup(context, {...topup, nextCheckAt: null}, topup.failure ?? 'expired');
  }
}
