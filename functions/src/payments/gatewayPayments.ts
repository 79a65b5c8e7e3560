import {createHash} from 'node:crypto';
import type {AmountDifference, GatewayPayment} from '@domain/documents/payment';
import {hasErrorCode, OyenkoError} from '@domain/errors';
import {formatMoney, type Currency, type MinorUnits} from '@domain/money';
import {isAmountInRange, type AmountRange} from '@domain/paymentRules';
import {HOUR_MS, MINUTE_MS, type EpochMs} from '@domain/time';
import type {PushSender} from '../core/dependencies';
import type {StoreTransaction} from '../core/StoreTransaction';

export interface PaymentContext {
  transaction: StoreTransaction;
  pushSender: PushSender;
}

type ReferencePrefix = 'topup' | 'payout';

const ID_LENGTH = 24;

/** The same `parts` give the same id. It is lowercase, as a transfer's reference must be. */
export function deriveId(...parts: string[]): string {
  return createHash('sha256').update(parts.join('/')).digest('hex').slice(0, ID_LENGTH);
}

export function toGatewayRef(prefix: ReferencePrefix, id: string): string {
  return `${prefix}-${id}`;
}

/** Returns null for a reference that this server did not create. */
export function parseGatewayRef(prefix: ReferencePrefix, reference: string): string | null {
  return new RegExp(`^${prefix}-([0-9a-f]{${ID_LENGTH}})$`).exec(reference)?.[1] ?? null;
}

/** The interval is half the payment's age, from 1 minute to 1 hour. */
export function getNextCheckTime(createdAt: EpochMs, now: EpochMs): EpochMs {
  return now + Math.min(HOUR_MS, Math.max(MINUTE_MS, Math.round((now - createdAt) / 2)));
}

export function assertAmountInRange(
  amount: MinorUnits,
  range: AmountRange,
  currency: Currency,
): void {
  if (!isAmountInRange(amount, range)) {
    const message = `amount ${amount} is not in ${range.minimum}..${range.maximum} ${currency}.`;
    throw new OyenkoError('amountOutOfRange', message, {
      minimum: formatMoney(range.minimum, currency),
      maximum: formatMoney(range.maximum, currency),
    });
  }
}

export interface ReportedAmount {
  amount: MinorUnits;
  currency: string;
}

export function isSameAmount(payment: GatewayPayment, reported: ReportedAmount): boolean {
  return reported.amount === payment.amount && reported.currency === payment.currency;
}

export function describeDifference(
  payment: GatewayPayment,
  reported: ReportedAmount,
): AmountDifference {
  return {
    subject: 'payment',
    expected: payment.amount,
    actual: reported.amount,
    actualCurrency: reported.currency,
  };
}

/** For `catch`, where a later check repeats the call. The adapter has logged the cause. */
export function ignoreGatewayOutage(error: unknown): void {
  if (!hasErrorCode(error, 'gatewayUnavailable')) {
    throw error;
  }
}
