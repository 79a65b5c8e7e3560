import {createHmac, timingSafeEqual} from 'node:crypto';
import type {Auth, UserRecord} from 'firebase-admin/auth';
import * as logger from 'firebase-functions/logger';
import type {CallableRequest, CallableResponse} from '@domain/callables';
import {SIGN_IN_CODE_LENGTH, type SignInDestination} from '@domain/callables/signIn';
import {userPaths} from '@domain/documents/user';
import {OyenkoError} from '@domain/errors';
import type {DocumentPath} from '@domain/paths';
import {MINUTE_MS, SECOND_MS, type EpochMs} from '@domain/time';
import type {ServerDependencies} from '../core/dependencies';
import {createRandomDigits} from '../core/randomDigits';
import {consumeRateLimit} from '../core/rateLimits';
import type {AnonymousCaller} from '../core/serverModule';
import {normalizeDestination} from './destinations';

interface SignInCode {
  codeHash: string;
  failedAttemptCount: number;
  /** The request that used the code. Only a retry of that request can use it again. */
  usedByRequestId: string | null;
  resendAt: EpochMs;
  expiresAt: EpochMs;
}

type Channel = SignInDestination['channel'];

const CODE_LIFETIME_MS = 10 * MINUTE_MS;
const RESEND_DELAY_MS = 30 * SECOND_MS;
const MAX_ATTEMPTS = 5;

function hashText({settings}: ServerDependencies, text: string): string {
  return createHmac('sha256', settings.signInCodeKey).update(text).digest('hex');
}

function getCodePath(addressHash: string): DocumentPath<SignInCode> {
  return `signInCodes/${addressHash}`;
}

function sendCode(
  {emailSender, smsSender}: ServerDependencies,
  channel: Channel,
  address: string,
  code: string,
): Promise<void> {
  const text = `${code} is your Oyenko code. It expires in 10 minutes. Never share it.`;
  return channel === 'email'
    ? emailSender.send(address, 'Your Oyenko sign-in code', text)
    : smsSender.send(address, text);
}

/** Within the resend delay it sends nothing and succeeds, so a retry keeps the first code valid. */
export async function requestSignInCode(
  dependencies: ServerDependencies,
  caller: AnonymousCaller,
  {destination}: CallableRequest<'requestSignInCode'>,
): Promise<CallableResponse<'requestSignInCode'>> {
  const address = normalizeDestination(destination);
  const addressHash = hashText(dependencies, address);
  const path = getCodePath(addressHash);
  const code = createRandomDigits(SIGN_IN_CODE_LENGTH);
  const {isNewCode, resendAt} = await dependencies.store.runTransaction(async transaction => {
    const {now} = transaction;
    const previous = await transaction.get(path);
    if (previous?.usedByRequestId === null && now < previous.resendAt) {
      return {isNewCode: false, resendAt: previous.resendAt};
    }
    await consumeRateLimit(transaction, 'signInDestination', addressHash);
    await consumeRateLimit(transaction, 'signInAddress', hashText(dependencies, caller.ipAddress));
    transaction.set(path, {
      codeHash: hashText(dependencies, `${address}:${code}`),
      failedAttemptCount: 0,
      usedByRequestId: null,
      resendAt: now + RESEND_DELAY_MS,
      expiresAt: now + CODE_LIFETIME_MS,
    });
    return {isNewCode: true, resendAt: now + RESEND_DELAY_MS};
  });
  if (isNewCode) {
    await sendCode(dependencies, destination.channel, address, code).catch(async (error: Error) => {
      // A mail server's reply can quote the recipient and the text, so both are redacted.
      const reason = error.message.replaceAll(address, '<address>').replaceAll(code, '<code>');
      logger.error(`Sending a code failed: ${reason}`);
      await dependencies.store.delete(path);
      throw new OyenkoError('codeNotSent', `The ${destination.channel} sender failed.`);
    });
  }
  return {address, resendAt};
}

async function findOrCreateAuthUser(
  auth: Auth,
  channel: Channel,
  address: string,
): Promise<UserRecord> {
  const identifier = channel === 'email' ? {email: address} : {phoneNumber: address};
  const {users} = await auth.getUsers([identifier]);
  return users[0] ?? auth.createUser({...identifier, emailVerified: channel === 'email'});
}

export async function verifySignInCode(
  dependencies: ServerDependencies,
  _caller: AnonymousCaller,
  {destination, code, requestId}: CallableRequest<'verifySignInCode'>,
): Promise<CallableResponse<'verifySignInCode'>> {
  const {store, auth} = dependencies;
  const address = normalizeDestination(destination);
  const path = getCodePath(hashText(dependencies, address));
  const codeHash = hashText(dependencies, `${address}:${code.replace(/\D/g, '')}`);
  const isAccepted = await store.runTransaction(async transaction => {
    const stored = await transaction.get(path);
    if (
      !stored ||
      transaction.now >= stored.expiresAt ||
      stored.failedAttemptCount >= MAX_ATTEMPTS
    ) {
      return false;
    }
    if (!timingSafeEqual(Buffer.from(codeHash), Buffer.from(stored.codeHash))) {
      transaction.update(path, {failedAttemptCount: stored.failedAttemptCount + 1});
      return false;
    }
    const usedByRequestId = stored.usedByRequestId ?? requestId;
    transaction.update(path, {usedByRequestId});
    return usedByRequestId === requestId;
  });
  if (!isAccepted) {
    throw new OyenkoError('codeWrongOrExpired', 'The code is wrong, expired, used or locked.');
  }
  const {uid} = await findOrCreateAuthUser(auth, destination.channel, address);
  const user = await store.get(userPaths.user(uid));
  return {token: await auth.createCustomToken(uid, user ? {campusId: user.campusId} : {})};
}
