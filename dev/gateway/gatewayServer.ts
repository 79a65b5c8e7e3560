import {once} from 'node:events';
import type {AddressInfo} from 'node:net';
import express, {type Router} from 'express';
import {PaystackGateway} from '../../functions/src/adapters/paystack/PaystackGateway';
import {LOOPBACK_HOST} from '../ports';
import {createCheckoutRouter} from './checkoutPage';
import {FAKE_SECRET_KEYS, type FakePaystack} from './FakePaystack';
import {createPaystackApi} from './paystackApi';

export interface GatewayServer {
  url: string;
  close(): void;
}

/** The production adapter, addressed to a fake server. */
export function connectToFakePaystack(baseUrl: string, timeoutMs = 10_000): PaystackGateway {
  const customerDomain = 'customers.oyenko.example';
  return new PaystackGateway({baseUrl, secretKeys: FAKE_SECRET_KEYS, customerDomain, timeoutMs});
}

/** Serves the API and the checkout page of `paystack`. Port 0 selects a free port. */
export async function startGatewayServer(
  paystack: FakePaystack,
  port: number,
  ...extraRouters: Router[]
): Promise<GatewayServer> {
  const server = express()
    .use(
      express.json(),
      createPaystackApi(paystack),
      createCheckoutRouter(paystack),
      ...extraRouters,
    )
    .listen(port, LOOPBACK_HOST);
  await once(server, 'listening');
  return {
    url: `http://${LOOPBACK_HOST}:${(server.address() as AddressInfo).port}`,
    close: () => server.close().closeAllConnections(),
  };
}
