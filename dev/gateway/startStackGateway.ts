import express, {type Router} from 'express';
import {getFunctionsBaseUrl, getStackPorts} from '../server/environment';
import {FakePaystack, type FakeWebhook} from './FakePaystack';
import {startGatewayServer} from './gatewayServer';

const TRANSFER_DELAY_MS = 5000;
const WEBHOOK_FUNCTIONS = {NGN: 'paystackWebhookNgn', GHS: 'paystackWebhookGhs'};

async function postWebhook({currency, rawBody, signature}: FakeWebhook): Promise<void> {
  const response = await fetch(`${getFunctionsBaseUrl()}/${WEBHOOK_FUNCTIONS[currency]}`, {
    method: 'POST',
    headers: {'content-type': 'application/json', 'x-paystack-signature': signature},
    body: rawBody.toString(),
  });
  if (!response.ok) {
    throw new Error(`The function answered with status ${response.status}.`);
  }
}

/** The endpoints that docs/payments.md lists for trying failures by hand. */
function createControlRouter(paystack: FakePaystack): Router {
  const router = express.Router();
  // One delay per delivery of the next webhook: none drops it, and two duplicate it.
  let nextDelaysMs = [0];
  paystack.on('webhook', webhook => {
    for (const delayMs of nextDelaysMs) {
      setTimeout(
        () => postWebhook(webhook).catch(error => console.error('A webhook failed.', error)),
        delayMs,
      );
    }
    nextDelaysMs = [0];
  });
  router.post('/control/next-webhook', ({body}, response) => {
    nextDelaysMs = body.delaysMs;
    response.json({});
  });
  router.post('/control/fault', ({body}, response) => {
    paystack.injectFault(body.path, body.fault);
    response.json({});
  });
  router.post('/control/transfer', ({body}, response) => {
    paystack.settleTransfer(body.reference, body.status);
    response.json({});
  });
  router.post('/control/chargeback', ({body}, response) => {
    paystack.disputeCharge(body.reference, body.resolution);
    response.json({});
  });
  router.get('/control/state', (_request, response) => {
    response.json({
      charges: [...paystack.charges.values()],
      transfers: [...paystack.transfers.values()],
    });
  });
  return router;
}

/** A transfer succeeds after 5 s. It fails if the account number ends in 9999, and waits if in 5555. */
export async function startStackGateway(): Promise<void> {
  const paystack = new FakePaystack();
  paystack.on('transfer', ({reference, recipient}) => {
    if (!recipient.endsWith('5555')) {
      const status = recipient.endsWith('9999') ? 'failed' : 'success';
      setTimeout(() => paystack.settleTransfer(reference, status), TRANSFER_DELAY_MS);
    }
  });
  await startGatewayServer(paystack, getStackPorts().gateway, createControlRouter(paystack));
}
