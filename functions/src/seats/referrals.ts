import type {CallableRequest, CallableResponse} from '@domain/callables';
import type {ReferralStatus} from '@domain/callables/seats';
import {userPaths} from '@domain/documents/user';
import {OyenkoError} from '@domain/errors';
import {REFERRAL_CODE_PATTERN} from '@domain/seatRules';
import type {ServerDependencies} from '../core/dependencies';
import {consumeRateLimit} from '../core/rateLimits';
import type {Caller} from '../core/serverModule';
import type {StoreTransaction} from '../core/StoreTransaction';

async function getReferralStatus(
  transaction: StoreTransaction,
  userId: string,
  code: string,
): Promise<ReferralStatus> {
  const owner = REFERRAL_CODE_PATTERN.test(code)
    ? await transaction.get(userPaths.referralCode(code))
    : null;
  if (owner === null) {
    return 'unknown';
  }
  return owner.userId === userId ? 'own' : 'valid';
}

export async function assertValidReferral(
  transaction: StoreTransaction,
  userId: string,
  code: string,
): Promise<void> {
  const status = await getReferralStatus(transaction, userId, code);
  if (status !== 'valid') {
    const errorCode = status === 'own' ? 'ownReferralCode' : 'unknownReferralCode';
    throw new OyenkoError(errorCode, `referralCode has status ${status} for user ${userId}.`);
  }
}

export function checkReferralCode(
  {store}: ServerDependencies,
  {userId}: Caller,
  {code}: CallableRequest<'checkReferralCode'>,
): Promise<CallableResponse<'checkReferralCode'>> {
  return store.runTransaction(async transaction => {
    await consumeRateLimit(transaction, 'referralLookup', userId);
    return {status: await getReferralStatus(transaction, userId, code)};
  });
}
