import type {CallableRequest, CallableResponse} from '@domain/callables';
import {ledgerPaths} from '@domain/documents/ledger';
import {paymentPaths, type Topup} from '@domain/documents/payment';
import {userPaths} from '@domain/documents/user';
import {OyenkoError} from '@domain/errors';
import {TOPUP_LIMITS} from '@domain/paymentRules';
import {queryDueTopups} from '@domain/queries/payments';
import type {ServerDependencies} from '../core/dependencies';
import {processMatches} from '../core/processMatches';
import {consumeRateLimit} from '../core/rateLimits';
import type {Caller} from '../core/serverModule';
import {postLedgerRow} from '../ledger/wallets';
import {
  assertAmountInRange,
  deriveId,
  getNextCheckTime,
  ignoreGatewayOutage,
  toGatewayRef,
} from './gatewayPayments';
import {describePaymentRow} from './paymentRows';
import {applyCharge, closeExpiredTopup} from './topupSettlement';

/** The top-up is stored before its URL is returned, so nobody can pay an unrecorded checkout. */
async function createTopup(
  {store, paymentGateway}: ServerDependencies,
  {user}: Caller,
  {id, amount, returnUrl}: {id: string; amount: number; returnUrl: string},
): Promise<Topup> {
  const {currency} = await store.getRequired(ledgerPaths.wallet(user.id));
  assertAmountInRange(amount, TOPUP_LIMITS[currency], currency);
  await store.runTransaction(transaction => consumeRateLimit(transaction, 'topup', user.id));
  const gatewayRef = toGatewayRef('topup', id);
  const {checkoutUrl} = await paymentGateway.startTopup({
    reference: gatewayRef,
    amount,
    currency,
    customer: user,
    returnUrl,
  });
  return store.runTransaction(async transaction => {
    const {now} = transaction;
    await transaction.prefetch(
      paymentPaths.topup(id),
      userPaths.user(user.id),
      ledgerPaths.wallet(user.id),
    );
    const existingTopup = await transaction.get(paymentPaths.topup(id));
    if (existingTopup) {
      return existingTopup;
    }
    // Read in the transaction, so that a concurrent account deletion cannot miss this top-up.
    const {campusId} = await transaction.getRequired(userPaths.user(user.id));
    const topup: Topup = {
      id,
      userId: user.id,
      campusId,
      currency,
      amount,
      gatewayRef,
      gatewayFee: null,
      checkoutUrl,
      status: 'pending',
      failure: null,
      chargeback: null,
      correction: null,
      nextCheckAt: getNextCheckTime(now, now),
      createdAt: now,
    };
    transaction.set(paymentPaths.topup(id), topup);
    await postLedgerRow(transaction, user.id, {
      ...describePaymentRow('topup', topup),
      description: 'Online payment',
      status: 'pending',
      availableChange: 0,
    });
    return topup;
  });
}

export async function startTopup(
  dependencies: ServerDependencies,
  caller: Caller,
  {requestId, amount}: CallableRequest<'startTopup'>,
): Promise<CallableResponse<'startTopup'>> {
  const id = deriveId('topup', caller.userId, requestId);
  const returnUrl = `${dependencies.settings.functionsBaseUrl}/checkoutReturn`;
  const {checkoutUrl} =
    (await dependencies.store.get(paymentPaths.topup(id))) ??
    (await createTopup(dependencies, caller, {id, amount, returnUrl}));
  return {topupId: id, checkoutUrl, returnUrl};
}

/** Applies the gateway's current view of `topup`, and returns the top-up's new state. */
async function checkTopup(
  {store, paymentGateway, pushSender}: ServerDependencies,
  topup: Topup,
): Promise<Topup> {
  const charge = await paymentGateway.verify(topup.gatewayRef, topup.currency);
  return store.runTransaction(async transaction => {
    const context = {transaction, pushSender};
    if (charge) {
      await applyCharge(context, topup.id, charge);
    }
    if (charge?.status !== 'pending') {
      await closeExpiredTopup(context, topup.id);
    }
    return transaction.getRequired(paymentPaths.topup(topup.id));
  });
}

export async function verifyTopup(
  dependencies: ServerDependencies,
  {userId}: Caller,
  {topupId}: CallableRequest<'verifyTopup'>,
): Promise<CallableResponse<'verifyTopup'>> {
  const topup = await dependencies.store.getRequired(paymentPaths.topup(topupId));
  if (topup.userId !== userId) {
    throw new OyenkoError('permissionDenied', `Top-up ${topupId} is not user ${userId}'s.`);
  }
  const {status} = topup.status === 'success' ? topup : await checkTopup(dependencies, topup);
  return {status};
}

/** Credits the payments whose webhook was lost and whose payer never returned to the app. */
export function verifyDueTopups(dependencies: ServerDependencies): Promise<void> {
  const {store, clock} = dependencies;
  return processMatches(store, queryDueTopups(clock.now()), async topup => {
    await checkTopup(dependencies, topup).catch(ignoreGatewayOutage);
    await store.runTransaction(async transaction => {
      const path = paymentPaths.topup(topup.id);
      if ((await transaction.getRequired(path)).nextCheckAt !== null) {
        transaction.update(path, {nextCheckAt: getNextCheckTime(topup.createdAt, transaction.now)});
      }
    });
  });
}
