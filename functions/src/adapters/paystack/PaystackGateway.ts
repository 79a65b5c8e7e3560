import type {Bank} from '@domain/documents/payment';
import type {Currency} from '@domain/money';
import type {
  CheckoutRequest,
  GatewayCharge,
  GatewayEvent,
  GatewayTransfer,
  PaymentGateway,
  PayoutRequest,
  PayoutResult,
} from '../../core/paymentGateway';
import {
  callPaystack,
  createUnavailableError,
  type PaystackRequest,
  type PaystackSettings,
} from './paystackClient';
import {
  bankPageSchema,
  chargeSchema,
  checkoutSchema,
  recipientSchema,
  resolvedAccountSchema,
  toGatewayCharge,
  transferSchema,
} from './paystackSchemas';
import {parsePaystackWebhook} from './paystackWebhook';

const MAX_BANK_PAGE_COUNT = 50;
const COUNTRY_NAMES: Record<Currency, string> = {NGN: 'nigeria', GHS: 'ghana'};
const BANK_RECIPIENT_TYPES: Record<Currency, string> = {NGN: 'nuban', GHS: 'ghipss'};

export class PaystackGateway implements PaymentGateway {
  constructor(private readonly settings: PaystackSettings) {}

  async startTopup(request: CheckoutRequest): Promise<{checkoutUrl: string}> {
    const {reference, amount, currency, customer, returnUrl} = request;
    const {data} = await this.fetchRequired({
      currency,
      path: '/transaction/initialize',
      body: {
        reference,
        amount,
        currency,
        email: `${customer.id}@${this.settings.customerDomain}`,
        label: customer.name,
        callback_url: returnUrl,
        metadata: {cancel_action: returnUrl},
      },
      schema: checkoutSchema,
    });
    return {checkoutUrl: data.authorization_url};
  }

  async verify(reference: string, currency: Currency): Promise<GatewayCharge | null> {
    const path = `/transaction/verify/${encodeURIComponent(reference)}`;
    const charge = await this.fetchOptional({currency, path, schema: chargeSchema});
    return charge && toGatewayCharge(charge, this.settings.secretKeys[currency]!);
  }

  async listBanks(currency: Currency): Promise<Bank[]> {
    // Paystack repeats some codes.
    const banksByCode = new Map<string, Bank>();
    const query = {country: COUNTRY_NAMES[currency], currency, use_cursor: 'true', perPage: '100'};
    let cursorQuery = {};
    for (let pageIndex = 0; pageIndex < MAX_BANK_PAGE_COUNT; pageIndex++) {
      const {data, nextCursor} = await this.fetchRequired({
        currency,
        path: '/bank',
        query: {...query, ...cursorQuery},
        schema: bankPageSchema,
      });
      for (const {code, name, type, active, is_deleted, supports_transfer} of data) {
        if (active && !is_deleted && supports_transfer !== false && !banksByCode.has(code)) {
          banksByCode.set(code, {
            code,
            name,
            type: type === 'mobile_money' ? 'mobileMoney' : 'bank',
          });
        }
      }
      if (nextCursor === null) {
        return [...banksByCode.values()];
      }
      cursorQuery = {next: nextCursor};
    }
    throw createUnavailableError(this.settings, '/bank', `more than ${MAX_BANK_PAGE_COUNT} pages.`);
  }

  async resolveAccount(
    bankCode: string,
    accountNumber: string,
    currency: Currency,
  ): Promise<string | null> {
    const account = await this.fetchOptional({
      currency,
      path: '/bank/resolve',
      query: {account_number: accountNumber, bank_code: bankCode},
      schema: resolvedAccountSchema,
    });
    return account?.account_name ?? null;
  }

  async payout({reference, amount, currency, account}: PayoutRequest): Promise<PayoutResult> {
    // Paystack returns the existing recipient for a known account.
    const recipient = await callPaystack(this.settings, {
      currency,
      path: '/transferrecipient',
      body: {
        type: account.bank.type === 'mobileMoney' ? 'mobile_money' : BANK_RECIPIENT_TYPES[currency],
        name: account.accountName,
        account_number: account.accountNumber,
        bank_code: account.bank.code,
        currency,
      },
      schema: recipientSchema,
    });
    if (!recipient.isAccepted) {
      return recipient;
    }
    const transfer = await callPaystack(this.settings, {
      currency,
      path: '/transfer',
      body: {
        source: 'balance',
        recipient: recipient.data.recipient_code,
        reason: 'Oyenko withdrawal',
        reference,
        amount,
        currency,
      },
      schema: transferSchema,
    });
    return transfer.isAccepted ? {isAccepted: true, transfer: transfer.data} : transfer;
  }

  verifyPayout(reference: string, currency: Currency): Promise<GatewayTransfer | null> {
    const path = `/transfer/verify/${encodeURIComponent(reference)}`;
    return this.fetchOptional({currency, path, schema: transferSchema});
  }

  parseWebhook(rawBody: Buffer, signature: string, currency: Currency): GatewayEvent {
    return parsePaystackWebhook(rawBody, signature, this.settings.secretKeys[currency]);
  }

  private async fetchRequired<Data>(
    request: PaystackRequest<Data>,
  ): Promise<{data: Data; nextCursor: string | null}> {
    const reply = await callPaystack(this.settings, request);
    if (!reply.isAccepted) {
      throw createUnavailableError(this.settings, request.path, reply.message);
    }
    return reply;
  }

  /** Resolves to null when Paystack has no such record. */
  private async fetchOptional<Data>(request: PaystackRequest<Data>): Promise<Data | null> {
    const reply = await callPaystack(this.settings, request);
    if (reply.isAccepted) {
      return reply.data;
    }
    // Paystack uses status 400 both for an unknown transaction and for an invalid key.
    if (reply.httpStatus === 404 || reply.httpStatus === 422 || /not found/i.test(reply.message)) {
      return null;
    }
    throw createUnavailableError(this.settings, request.path, reply.message);
  }
}
