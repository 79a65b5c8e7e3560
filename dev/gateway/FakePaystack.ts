import {createHmac} from 'node:crypto';
import {EventEmitter} from 'node:events';
import type {Currency, MinorUnits} from '@domain/money';

export const FAKE_SECRET_KEYS: Record<Currency, string> = {
  NGN: 'sk_test_fake_ngn',
  GHS: 'sk_test_fake_ghs',
};

interface FakePayment {
  reference: string;
  status: string;
  amount: MinorUnits;
  currency: Currency;
  domain: 'test' | 'live';
}

export interface FakeCharge extends FakePayment {
  channel: string;
  fees: MinorUnits | null;
  label: string;
  callback_url: string;
  metadata: {cancel_action: string};
}

export interface FakeTransfer extends FakePayment {
  recipient: string;
  fee_charged: MinorUnits;
}

export interface FakeWebhook {
  currency: Currency;
  rawBody: Buffer;
  signature: string;
}

/** A `…AfterCommit` fault performs the request and then fails to report it. */
export type GatewayFault =
  | 'timeout'
  | 'timeoutAfterCommit'
  | 'serverError'
  | 'serverErrorAfterCommit'
  | 'rateLimit'
  | 'insufficientBalance';

export function createWebhook(currency: Currency, event: string, data: object): FakeWebhook {
  const rawBody = Buffer.from(JSON.stringify({event, data}));
  const signature = createHmac('sha512', FAKE_SECRET_KEYS[currency]).update(rawBody).digest('hex');
  return {currency, rawBody, signature};
}

/**
 * The state of the fake gateway, and what customers and banks do to it. Each action returns its
 * webhook and emits it; whoever holds a webhook can delay, drop, duplicate or reorder it.
 */
export class FakePaystack extends EventEmitter<{webhook: [FakeWebhook]; transfer: [FakeTransfer]}> {
  readonly charges = new Map<string, FakeCharge>();
  readonly transfers = new Map<string, FakeTransfer>();
  private faults: {path: string; fault: GatewayFault}[] = [];

  /** Applies `fault` to the next request for `path`, such as `/transfer` or `/transaction/verify`. */
  injectFault(path: string, fault: GatewayFault): void {
    this.faults.push({path, fault});
  }

  takeFault(path: string): GatewayFault | undefined {
    const entry = this.faults.find(candidate => candidate.path === path);
    this.faults = this.faults.filter(candidate => candidate !== entry);
    return entry?.fault;
  }

  /** Changes a charge without an event, as Paystack does for everything but a success. */
  updateCharge(reference: string, changes: Partial<FakeCharge>): FakeCharge {
    return Object.assign(this.charges.get(reference)!, changes);
  }

  payCharge(reference: string, changes: Partial<FakeCharge> = {}): FakeWebhook {
    const {amount, currency} = this.charges.get(reference)!;
    const fees = Math.round(amount * 0.015);
    const charge = this.updateCharge(reference, {status: 'success', fees, ...changes});
    return this.emitWebhook(currency, 'charge.success', charge);
  }

  /** Opens a chargeback, or resolves it: `declined` is a win for the merchant. */
  disputeCharge(
    reference: string,
    resolution: 'declined' | 'auto-accepted' | null = null,
  ): FakeWebhook {
    const charge = this.updateCharge(
      reference,
      resolution === 'auto-accepted' ? {status: 'reversed'} : {},
    );
    const event = resolution ? 'charge.dispute.resolve' : 'charge.dispute.create';
    const dispute = {refund_amount: charge.amount, resolution, transaction: charge};
    return this.emitWebhook(charge.currency, event, dispute);
  }

  refundCharge(reference: string, amount: MinorUnits): FakeWebhook {
    const {currency} = this.updateCharge(reference, {status: 'reversed'});
    const refund = {transaction_reference: reference, amount: String(amount), currency};
    return this.emitWebhook(currency, 'refund.processed', refund);
  }

  settleTransfer(reference: string, status: 'success' | 'failed' | 'reversed'): FakeWebhook {
    const transfer = Object.assign(this.transfers.get(reference)!, {status});
    return this.emitWebhook(transfer.currency, `transfer.${status}`, transfer);
  }

  private emitWebhook(currency: Currency, event: string, data: object): FakeWebhook {
    const webhook = createWebhook(currency, event, data);
    this.emit('webhook', webhook);
    return webhook;
  }
}
