import type {LedgerStatus} from '@domain/documents/ledger';
import type {Bank, Chargeback, PayoutAccount} from '@domain/documents/payment';
import type {Currency, MinorUnits} from '@domain/money';

export interface GatewayCharge {
  reference: string;
  /** `unpaid`: the customer has not paid and no payment is in progress. */
  status: 'success' | 'unpaid' | 'pending' | 'failed' | 'reversed';
  amount: MinorUnits;
  currency: string;
  /** False for a test charge under a live key, or the reverse. */
  isExpectedMode: boolean;
  channel: string | null;
  fee: MinorUnits | null;
}

export interface GatewayTransfer {
  reference: string;
  /** `failed` means that the money is back in the operator's balance, and is final. */
  status: LedgerStatus;
  amount: MinorUnits;
  currency: string;
  fee: MinorUnits | null;
}

export type GatewayEvent =
  | {type: 'charge'; charge: GatewayCharge}
  | {type: 'transfer'; transfer: GatewayTransfer}
  | {type: 'chargeback'; reference: string; state: Chargeback['state']; amount: MinorUnits | null}
  | {type: 'irrelevant'}
  | {type: 'invalidSignature'};

interface GatewayRequest {
  reference: string;
  amount: MinorUnits;
  currency: Currency;
}

export interface CheckoutRequest extends GatewayRequest {
  customer: {id: string; name: string};
  returnUrl: string;
}

export interface PayoutRequest extends GatewayRequest {
  account: PayoutAccount;
}

export type PayoutResult =
  | {isAccepted: true; transfer: GatewayTransfer}
  /** The gateway refused this call. That says nothing about earlier calls with the reference. */
  | {isAccepted: false; message: string};

/** Every call rejects with `gatewayUnavailable` when its outcome is unknown. */
export interface PaymentGateway {
  startTopup(request: CheckoutRequest): Promise<{checkoutUrl: string}>;
  /** Resolves to null when the gateway does not know `reference`. */
  verify(reference: string, currency: Currency): Promise<GatewayCharge | null>;
  listBanks(currency: Currency): Promise<Bank[]>;
  /** Resolves to the account's name, or to null when there is no such account. */
  resolveAccount(
    bankCode: string,
    accountNumber: string,
    currency: Currency,
  ): Promise<string | null>;
  payout(request: PayoutRequest): Promise<PayoutResult>;
  /** Resolves to null when the gateway does not know `reference`. */
  verifyPayout(reference: string, currency: Currency): Promise<GatewayTransfer | null>;
  parseWebhook(rawBody: Buffer, signature: string, currency: Currency): GatewayEvent;
}
