import {randomInt} from 'node:crypto';
import type {CallableRequest, CallableResponse} from '@domain/callables';
import {accountPaths} from '@domain/documents/accountDeletion';
import {campusPaths} from '@domain/documents/campus';
import {userPaths, type UserAccount} from '@domain/documents/user';
import {OyenkoError} from '@domain/errors';
import {REFERRAL_CODE_LENGTH} from '@domain/seatRules';
import type {ServerDependencies} from '../core/dependencies';
import type {SessionCaller} from '../core/serverModule';
import type {StoreTransaction} from '../core/StoreTransaction';
import {createWallet} from '../ledger/wallets';
import {buildIdFields, buildSearchKeys} from './identity';

// No 0, O, 1, I or L: people read these codes aloud and retype them.
const REFERRAL_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
const MAX_REFERRAL_ATTEMPTS = 5;

async function reserveReferralCode(transaction: StoreTransaction, userId: string): Promise<string> {
  for (let attempt = 0; attempt < MAX_REFERRAL_ATTEMPTS; attempt++) {
    const code = Array.from(
      {length: REFERRAL_CODE_LENGTH},
      () => REFERRAL_ALPHABET[randomInt(REFERRAL_ALPHABET.length)],
    ).join('');
    if ((await transaction.get(userPaths.referralCode(code))) === null) {
      transaction.set(userPaths.referralCode(code), {id: code, userId});
      return code;
    }
  }
  throw new Error(`No unused referral code after ${MAX_REFERRAL_ATTEMPTS} attempts.`);
}

/** Creates the user, the referral code and the wallet, unless the user already exists. */
export async function createAccount(
  transaction: StoreTransaction,
  userId: string,
  {name, campusId, role, idNumber}: CallableRequest<'completeOnboarding'>,
): Promise<UserAccount> {
  await transaction.prefetch(userPaths.user(userId), campusPaths.campus(campusId));
  const existingUser = await transaction.get(userPaths.user(userId));
  if (existingUser) {
    return existingUser;
  }
  if (await transaction.get(accountPaths.deletion(userId))) {
    throw new OyenkoError('sessionRevoked', `User ${userId} is being deleted.`);
  }
  const campus = await transaction.getRequired(campusPaths.campus(campusId));
  const idFields = buildIdFields(campus, role, idNumber, transaction.now);
  const user: UserAccount = {
    id: userId,
    name,
    searchKeys: buildSearchKeys(name, idFields.idNumberKey),
    campusId,
    ...idFields,
    hasRejectedId: false,
    driverStatus: 'none',
    isSuspended: false,
    suspensionReason: null,
    mode: 'rider',
    referralCode: await reserveReferralCode(transaction, userId),
    driverRating: {starTotal: 0, count: 0},
    riderRating: {starTotal: 0, count: 0},
    activeTrips: [],
    recentRides: [],
    favouriteLandmarkIds: [],
    sessionsValidAt: null,
    createdAt: transaction.now,
  };
  transaction.set(userPaths.user(userId), user);
  createWallet(transaction, userId, campus);
  return user;
}

export async function completeOnboarding(
  {store, auth}: ServerDependencies,
  {userId, signedInAt}: SessionCaller,
  request: CallableRequest<'completeOnboarding'>,
): Promise<CallableResponse<'completeOnboarding'>> {
  // An ID token outlives a deleted account by up to an hour.
  if ((await auth.getUsers([{uid: userId}])).users.length === 0) {
    throw new OyenkoError('sessionRevoked', `Auth user ${userId} was deleted.`);
  }
  const user = await store.runTransaction(transaction =>
    createAccount(transaction, userId, request),
  );
  // A replay returns a new token, which a revoked session must not obtain.
  if (user.sessionsValidAt !== null && signedInAt < user.sessionsValidAt) {
    throw new OyenkoError('sessionRevoked', `The session of user ${userId} was revoked.`);
  }
  return {token: await auth.createCustomToken(userId, {campusId: user.campusId})};
}
