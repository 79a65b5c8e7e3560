import {paymentPaths} from '../../domain/documents/payment';
import type {UserAccount} from '../../domain/documents/user';
import {processWebhook} from '../../functions/src/payments/webhooks';
import {FakePaystack, type FakeWebhook} from '../gateway/FakePaystack';
import {connectToFakePaystack, startGatewayServer} from '../gateway/gatewayServer';
import type {TestBackend} from './TestBackend';

export const GTBANK_ACCOUNT = {bankCode: '058', accountNumber: '0123456789'};

export interface TestGateway {
  paystack: FakePaystack;
  url: string;
  /** Resolves to the HTTP status. A webhook that a test does not deliver is dropped. */
  deliver(webhook: FakeWebhook): Promise<number>;
  close(): void;
}

/** Gives `backend` a fake Paystack server of its own. */
export async function attachTestGateway(backend: TestBackend): Promise<TestGateway> {
  const paystack = new FakePaystack();
  const {url, close} = await startGatewayServer(paystack, 0);
  backend.dependencies.paymentGateway = connectToFakePaystack(url);
  return {paystack, url, close, deliver: webhook => processWebhook(backend.dependencies, webhook)};
}

/** Starts a top-up, of ₦2,000 by default, and leaves it unpaid. */
export async function arrangeTopup(backend: TestBackend, user: UserAccount, amount = 200_000) {
  const requestId = backend.store.createId();
  const {topupId} = await backend.call(user, 'startTopup', {requestId, amount});
  return backend.store.getRequired(paymentPaths.topup(topupId));
}

export async function resolveAccountId(
  backend: TestBackend,
  user: UserAccount,
  account = GTBANK_ACCOUNT,
) {
  return (await backend.call(user, 'resolveBankAccount', account)).id;
}

/** Requests a withdrawal, of ₦2,000 by default. */
export async function arrangeWithdrawal(
  backend: TestBackend,
  driver: UserAccount,
  amount = 200_000,
  account = GTBANK_ACCOUNT,
) {
  const accountId = await resolveAccountId(backend, driver, account);
  const requestId = backend.store.createId();
  const {withdrawalId} = await backend.call(driver, 'requestWithdrawal', {
    requestId,
    accountId,
    amount,
  });
  return backend.store.getRequired(paymentPaths.withdrawal(withdrawalId));
}

/** Returns the reference that an admin's decision takes. */
export async function arrangeBalanceRequest(backend: TestBackend, user: UserAccount) {
  const requestId = backend.store.createId();
  const accountId = await resolveAccountId(backend, user);
  await backend.call(user, 'requestBalancePayout', {requestId, accountId});
  return {campusId: user.campusId, userId: user.id, requestId};
}
