import {createWebhook, FakePaystack} from '../../../../../dev/gateway/FakePaystack';
import {
  connectToFakePaystack,
  startGatewayServer,
  type GatewayServer,
} from '../../../../../dev/gateway/gatewayServer';
import {PaystackGateway} from '../PaystackGateway';

let paystack: FakePaystack;
let server: GatewayServer;
let gateway: PaystackGateway;

beforeEach(async () => {
  paystack = new FakePaystack();
  server = await startGatewayServer(paystack, 0);
  gateway = connectToFakePaystack(server.url);
});
afterEach(() => server.close());

function connectWithKeys(secretKeys: object) {
  return new PaystackGateway({
    baseUrl: server.url,
    secretKeys,
    customerDomain: 'oyenko.example',
    timeoutMs: 10_000,
  });
}

function parseEvent(event: string, data: object) {
  const {rawBody, signature} = createWebhook('NGN', event, data);
  return gateway.parseWebhook(rawBody, signature, 'NGN');
}

test('the bank list spans all pages, without closed banks or repeated codes', async () => {
  const banks = await gateway.listBanks('NGN');

  expect([banks.length, new Set(banks.map(bank => bank.code)).size]).toEqual([300, 300]);
});

test('the Ghanaian list includes mobile money', async () => {
  expect(await gateway.listBanks('GHS')).toContainEqual({
    code: 'MTN',
    name: 'MTN',
    type: 'mobileMoney',
  });
});

test('an unknown charge is null', async () => {
  expect(await gateway.verify('topup-unknown', 'NGN')).toBeNull();
});

test('an invalid key is an outage, not an unknown transfer', async () => {
  const verification = connectWithKeys({NGN: 'sk_test_wrong'}).verifyPayout(
    'payout-unknown',
    'NGN',
  );

  await expect(verification).rejects.toMatchObject({code: 'gatewayUnavailable'});
});

test('a failed look-up is an outage whose message omits the account number', async () => {
  paystack.injectFault('/bank/resolve', 'rateLimit');

  await expect(gateway.resolveAccount('058', '0123456789', 'NGN')).rejects.toMatchObject({
    code: 'gatewayUnavailable',
    message: 'Paystack /bank/resolve failed: HTTP 429: Too many requests',
  });
});

test('a currency without a key accepts no webhook', () => {
  const {rawBody, signature} = createWebhook('GHS', 'charge.success', {});

  expect(connectWithKeys({}).parseWebhook(rawBody, signature, 'GHS')).toEqual({
    type: 'invalidSignature',
  });
});

test('a body that changed after signing is refused', () => {
  const {rawBody, signature} = createWebhook('NGN', 'charge.success', {amount: 100});
  const changedBody = Buffer.from(rawBody.toString().replace('100', '900'));

  expect(gateway.parseWebhook(changedBody, signature, 'NGN')).toEqual({type: 'invalidSignature'});
});

test('a charge with null fees and numeric metadata is parsed', () => {
  const charge = {reference: 'r', status: 'success', amount: 100, currency: 'NGN', domain: 'test'};

  expect(parseEvent('charge.success', {...charge, fees: null, metadata: 0})).toMatchObject({
    charge: {status: 'success', fee: null, isExpectedMode: true},
  });
});

test('an event of another type is irrelevant', () => {
  expect(parseEvent('subscription.create', {})).toEqual({type: 'irrelevant'});
});
