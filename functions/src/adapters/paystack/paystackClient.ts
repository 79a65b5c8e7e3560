import {z} from 'zod';
import {OyenkoError} from '@domain/errors';
import type {Currency} from '@domain/money';

export interface PaystackSettings {
  baseUrl: string;
  /** Paystack ties a business, and so a key, to one currency. A currency without a key is off. */
  secretKeys: Partial<Record<Currency, string>>;
  /** Paystack requires an e-mail address, so each customer is `<uid>@<customerDomain>`. */
  customerDomain: string;
  timeoutMs: number;
  logFailure?(message: string): void;
}

export interface PaystackRequest<Data> {
  currency: Currency;
  path: string;
  query?: Record<string, string>;
  /** Makes the request a POST. */
  body?: object;
  schema: z.ZodType<Data>;
}

export type PaystackReply<Data> =
  | {isAccepted: true; data: Data; nextCursor: string | null}
  | {isAccepted: false; httpStatus: number; message: string};

/** The statuses with which Paystack definitely did nothing. */
const REFUSAL_STATUSES = [400, 401, 403, 404, 422];

const envelopeSchema = z.object({
  status: z.boolean(),
  message: z.string(),
  data: z.unknown().optional(),
  meta: z.object({next: z.string().nullish()}).nullish(),
});

/** `path` has no query string, which can contain an account number. */
export function createUnavailableError(
  settings: PaystackSettings,
  path: string,
  reason: string,
): OyenkoError {
  const message = `Paystack ${path} failed: ${reason}`;
  settings.logFailure?.(message);
  return new OyenkoError('gatewayUnavailable', message);
}

/** Rejects with `gatewayUnavailable` after a timeout, a 429, a 5xx or a malformed body. */
export async function callPaystack<Data>(
  settings: PaystackSettings,
  {currency, path, query, body, schema}: PaystackRequest<Data>,
): Promise<PaystackReply<Data>> {
  const {baseUrl, secretKeys, timeoutMs} = settings;
  const secretKey = secretKeys[currency];
  if (secretKey === undefined) {
    throw createUnavailableError(settings, path, `currency ${currency} has no secret key.`);
  }
  try {
    const response = await fetch(
      `${baseUrl}${path}${query ? `?${new URLSearchParams(query)}` : ''}`,
      {
        method: body ? 'POST' : 'GET',
        headers: {authorization: `Bearer ${secretKey}`, 'content-type': 'application/json'},
        body: JSON.stringify(body),
        signal: AbortSignal.timeout(timeoutMs),
      },
    );
    const {status, message, data, meta} = envelopeSchema.parse(await response.json());
    if (response.ok && status) {
      return {isAccepted: true, data: schema.parse(data), nextCursor: meta?.next ?? null};
    }
    if (REFUSAL_STATUSES.includes(response.status)) {
      return {isAccepted: false, httpStatus: response.status, message};
    }
    throw new Error(`HTTP ${response.status}: ${message}`);
  } catch (error) {
    throw createUnavailableError(settings, path, (error as Error).message);
  }
}
