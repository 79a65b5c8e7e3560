import {paymentPaths, type GatewayPayment} from '@domain/documents/payment';
import type {Currency} from '@domain/money';
import type {DocumentPath} from '@domain/paths';
import type {ServerDependencies} from '../core/dependencies';
import type {GatewayEvent} from '../core/paymentGateway';
import type {HttpEndpoint} from '../core/serverModule';
import {applyChargeback} from './chargebacks';
import {parseGatewayRef, type PaymentContext} from './gatewayPayments';
import {applyCharge} from './topupSettlement';
import {applyTransfer} from './withdrawalSettlement';

async function applyEvent(
  context: PaymentContext,
  event: GatewayEvent,
  currency: Currency,
): Promise<void> {
  /** Null unless the payment exists and is in the currency whose key signed the event. */
  async function findPaymentId(
    prefix: 'topup' | 'payout',
    reference: string,
  ): Promise<string | null> {
    const id = parseGatewayRef(prefix, reference);
    if (id === null) {
      return null;
    }
    const path: DocumentPath<GatewayPayment> =
      prefix === 'topup' ? paymentPaths.topup(id) : paymentPaths.withdrawal(id);
    return (await context.transaction.get(path))?.currency === currency ? id : null;
  }

  if (event.type === 'charge') {
    const topupId = await findPaymentId('topup', event.charge.reference);
    if (topupId) {
      await applyCharge(context, topupId, event.charge);
    }
  } else if (event.type === 'chargeback') {
    const topupId = await findPaymentId('topup', event.reference);
    if (topupId) {
      await applyChargeback(context, topupId, event.state, event.amount);
    }
  } else if (event.type === 'transfer') {
    const withdrawalId = await findPaymentId('payout', event.transfer.reference);
    if (withdrawalId) {
      await applyTransfer(context, withdrawalId, event.transfer);
    }
  }
}

/** Resolves to the HTTP status after the commit. A rejection becomes a 500, which Paystack retries. */
export async function processWebhook(
  {store, paymentGateway, pushSender}: ServerDependencies,
  {currency, rawBody, signature}: {currency: Currency; rawBody: Buffer; signature: string},
): Promise<200 | 401> {
  const event = paymentGateway.parseWebhook(rawBody, signature, currency);
  if (event.type === 'invalidSignature') {
    return 401;
  }
  await store.runTransaction(transaction => applyEvent({transaction, pushSender}, event, currency));
  return 200;
}

export function createWebhookEndpoint(currency: Currency): HttpEndpoint {
  return async (dependencies, request, response) => {
    if (request.method !== 'POST') {
      response.sendStatus(405);
      return;
    }
    const signature = request.header('x-paystack-signature') ?? '';
    // `rawBody` is undefined for a request without a body.
    const rawBody = request.rawBody ?? Buffer.alloc(0);
    response.sendStatus(await processWebhook(dependencies, {currency, rawBody, signature}));
  };
}

/** The app intercepts this URL. The page is for a payment that ended in another browser. */
export const showCheckoutReturnPage: HttpEndpoint = async (_dependencies, _request, response) => {
  response.send(`<!doctype html>
<html lang="en">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Oyenko</title>
<body style="font-family: system-ui, sans-serif; text-align: center; padding: 20vh 24px">
<h1>Go back to Oyenko</h1>
<p>Your wallet will show the result of this payment.</p>`);
};
