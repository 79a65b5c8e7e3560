import {z} from 'zod';
import type {LedgerStatus} from '@domain/documents/ledger';
import type {GatewayCharge, GatewayTransfer} from '../../core/paymentGateway';

// A status that is not listed here moves no money: it counts as pending.
const CHARGE_STATUSES = new Map<string, GatewayCharge['status']>([
  ['success', 'success'],
  ['abandoned', 'unpaid'],
  ['failed', 'failed'],
  ['reversed', 'reversed'],
]);
const TRANSFER_STATUSES = new Map<string, LedgerStatus>([
  ['success', 'success'],
  ['failed', 'failed'],
  ['reversed', 'failed'],
  ['abandoned', 'failed'],
  ['blocked', 'failed'],
  ['rejected', 'failed'],
]);

const paymentSchema = z.object({
  reference: z.string(),
  status: z.string(),
  amount: z.int(),
  currency: z.string(),
});

export const chargeSchema = paymentSchema.extend({
  domain: z.string(),
  channel: z.string().nullish(),
  fees: z.int().nullish(),
});

export function toGatewayCharge(
  {reference, status, amount, currency, domain, channel, fees}: z.infer<typeof chargeSchema>,
  secretKey: string,
): GatewayCharge {
  return {
    reference,
    status: CHARGE_STATUSES.get(status) ?? 'pending',
    amount,
    currency,
    isExpectedMode: secretKey.startsWith(`sk_${domain}_`),
    channel: channel ?? null,
    fee: fees ?? null,
  };
}

export const transferSchema = paymentSchema
  .extend({fee_charged: z.int().nullish()})
  .transform(({status, fee_charged, ...payment}): GatewayTransfer => ({
    ...payment,
    status: TRANSFER_STATUSES.get(status) ?? 'pending',
    // A webhook can report 0 for a transfer that was charged a fee.
    fee: fee_charged || null,
  }));

export const checkoutSchema = z.object({authorization_url: z.url()});
export const resolvedAccountSchema = z.object({account_name: z.string().min(1)});
export const recipientSchema = z.object({recipient_code: z.string()});

export const bankPageSchema = z.array(
  z.object({
    name: z.string(),
    code: z.string(),
    type: z.string().nullish(),
    active: z.boolean().nullish(),
    is_deleted: z.boolean().nullish(),
    supports_transfer: z.boolean().nullish(),
  }),
);

export const disputeSchema = z.object({
  refund_amount: z.int().nullish(),
  resolution: z.string().nullish(),
  transaction: z.object({reference: z.string()}),
});

export const refundSchema = z.object({
  transaction_reference: z.string(),
  amount: z.coerce.number().int(),
});
