import {createHmac, timingSafeEqual} from 'node:crypto';
import {z} from 'zod';
import type {GatewayEvent} from '../../core/paymentGateway';
import {
  chargeSchema,
  disputeSchema,
  refundSchema,
  toGatewayCharge,
  transferSchema,
} from './paystackSchemas';

const eventSchema = z.object({event: z.string(), data: z.unknown()});

function isSignatureValid(rawBody: Buffer, signature: string, secretKey: string): boolean {
  const expectedSignature = createHmac('sha512', secretKey).update(rawBody).digest();
  return (
    /^[0-9a-f]{128}$/.test(signature) &&
    timingSafeEqual(Buffer.from(signature, 'hex'), expectedSignature)
  );
}

function parseDispute(data: unknown, isResolved: boolean): GatewayEvent {
  const {transaction, resolution, refund_amount} = disputeSchema.parse(data);
  const finalState = resolution === 'declined' ? 'won' : 'lost';
  return {
    type: 'chargeback',
    reference: transaction.reference,
    state: isResolved ? finalState : 'open',
    amount: refund_amount || null,
  };
}

/** Throws when a correctly signed event is malformed, so that Paystack sends it again. */
export function parsePaystackWebhook(
  rawBody: Buffer,
  signature: string,
  secretKey: string | undefined,
): GatewayEvent {
  if (secretKey === undefined || !isSignatureValid(rawBody, signature, secretKey)) {
    return {type: 'invalidSignature'};
  }
  const {event, data} = eventSchema.parse(JSON.parse(rawBody.toString()));
  switch (event) {
    case 'charge.success':
      return {type: 'charge', charge: toGatewayCharge(chargeSchema.parse(data), secretKey)};
    case 'transfer.success':
    case 'transfer.failed':
    case 'transfer.reversed':
      return {type: 'transfer', transfer: transferSchema.parse(data)};
    case 'charge.dispute.create':
    case 'charge.dispute.remind':
      return parseDispute(data, false);
    case 'charge.dispute.resolve':
      return parseDispute(data, true);
    case 'refund.processed': {
      const {transaction_reference: reference, amount} = refundSchema.parse(data);
      return {type: 'chargeback', reference, state: 'lost', amount};
    }
    default:
      return {type: 'irrelevant'};
  }
}
