import {setTimeout} from 'node:timers/promises';
import express, {type Router} from 'express';
import {formatMoney} from '@domain/money';
import type {FakeCharge, FakePaystack} from './FakePaystack';

const PAY_LATER_DELAY_MS = 20_000;

const STYLES = `
  :root { color-scheme: light dark; font-family: Roboto, system-ui, sans-serif; }
  body { margin: 0; background: light-dark(#f3f4f6, #0b1120); color: light-dark(#111827, #f9fafb); }
  main { margin: 16px; padding: 20px; border-radius: 16px; background: light-dark(#fff, #151d2c); }
  h1 { margin: 4px 0 16px; font-size: 32px; }
  p { margin: 0; font-size: 14px; line-height: 20px; color: light-dark(#4b5563, #cbd5e1); }
  .card { margin-bottom: 16px; padding: 14px; border: 1px solid #9ca3af66; border-radius: 12px; }
  button { width: 100%; min-height: 48px; margin-bottom: 8px; border: 0; border-radius: 12px;
    font: inherit; font-weight: 600; color: inherit; background: light-dark(#f3f4f6, #222c3d); }
  button[value='pay'] { color: #fff; background: #0e7490; }`;

// A web view reports its navigation to the app. The preview's iframe cannot, so it posts a message.
const SCRIPT = `
  document.querySelectorAll('button').forEach(button => button.addEventListener('click', async () => {
    const response = await fetch(location.pathname + '/' + button.value, {method: 'POST'});
    const message = await response.json();
    if (window.parent === window) location.assign(message.navigateTo);
    else window.parent.postMessage(message, '*');
  }));`;

function renderCheckoutPage({amount, currency, label}: FakeCharge): string {
  const price = formatMoney(amount, currency);
  const escapedLabel = label.replace(/[&<>]/g, character => `&#${character.charCodeAt(0)};`);
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Test checkout</title>
<style>${STYLES}</style>
<main>
  <p>${escapedLabel} pays Oyenko</p>
  <h1>${price}</h1>
  <p class="card"><b>Test card</b><br>4084 0840 8408 4081 · 12/30</p>
  <button value="pay">Pay ${price}</button>
  <button value="later">Pay later by transfer</button>
  <button value="decline">Decline the card</button>
  <button value="cancel">Cancel payment</button>
  <p>This is a test checkout: no real money moves. A transfer arrives after ${PAY_LATER_DELAY_MS / 1000} seconds.</p>
</main>
<script>${SCRIPT}</script>`;
}

/** Serves `/checkout/<reference>`, where the customer pays, is declined, pays later or cancels. */
export function createCheckoutRouter(paystack: FakePaystack): Router {
  const router = express.Router();
  router.param('reference', (_request, response, next, reference) =>
    paystack.charges.has(reference) ? next() : response.sendStatus(404),
  );
  router.get('/checkout/:reference', (request, response) => {
    response.send(renderCheckoutPage(paystack.charges.get(request.params.reference)!));
  });
  router.post('/checkout/:reference/:choice', (request, response) => {
    const {reference, choice} = request.params;
    const {status, callback_url, metadata} = paystack.charges.get(reference)!;
    if (choice === 'pay') {
      paystack.payCharge(reference);
    } else if (choice === 'later' && status !== 'success') {
      paystack.updateCharge(reference, {status: 'ongoing', channel: 'bank_transfer'});
      void setTimeout(PAY_LATER_DELAY_MS, null, {ref: false}).then(() =>
        paystack.payCharge(reference),
      );
    } else if (choice === 'decline' && status !== 'success') {
      paystack.updateCharge(reference, {status: 'failed'});
    }
    const paidUrl = `${callback_url}?trxref=${reference}&reference=${reference}`;
    response.json({navigateTo: choice === 'pay' ? paidUrl : metadata.cancel_action});
  });
  return router;
}
