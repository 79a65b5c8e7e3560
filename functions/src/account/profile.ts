import type {CallableRequest, CallableResponse} from '@domain/callables';
import {campusPaths} from '@domain/documents/campus';
import {userPaths} from '@domain/documents/user';
import {OyenkoError} from '@domain/errors';
import type {ServerDependencies} from '../core/dependencies';
import type {Caller} from '../core/serverModule';
import {buildIdFields, buildSearchKeys} from '../users/identity';

export function changeName(
  {store}: ServerDependencies,
  {userId}: Caller,
  {name}: CallableRequest<'changeName'>,
): Promise<void> {
  return store.runTransaction(async transaction => {
    const {idNumberKey} = await transaction.getRequired(userPaths.user(userId));
    const searchKeys = buildSearchKeys(name, idNumberKey);
    transaction.update(userPaths.user(userId), {name, searchKeys});
  });
}

export function submitIdNumber(
  {store}: ServerDependencies,
  {userId}: Caller,
  {role, idNumber}: CallableRequest<'submitIdNumber'>,
): Promise<void> {
  return store.runTransaction(async transaction => {
    const user = await transaction.getRequired(userPaths.user(userId));
    if (user.idStatus === 'verified') {
      throw new OyenkoError('idAlreadyVerified', `The ID of user ${userId} is verified.`);
    }
    const campus = await transaction.getRequired(campusPaths.campus(user.campusId));
    const idFields = buildIdFields(campus, role, idNumber, transaction.now);
    // A replay keeps the user's position in the verification queue.
    if (user.idStatus === 'pending' && user.role === role && user.idNumber === idFields.idNumber) {
      return;
    }
    const searchKeys = buildSearchKeys(user.name, idFields.idNumberKey);
    transaction.update(userPaths.user(userId), {...idFields, searchKeys});
  });
}

export async function signOutOtherDevices(
  {store, auth}: ServerDependencies,
  {userId, user}: Caller,
): Promise<CallableResponse<'signOutOtherDevices'>> {
  // Created first, so that a signing failure cannot leave the caller without a session.
  const token = await auth.createCustomToken(userId, {campusId: user.campusId});
  await auth.revokeRefreshTokens(userId);
  // Auth's time, not the injected clock's: it is compared with a token's `auth_time`.
  const {tokensValidAfterTime} = await auth.getUser(userId);
  await store.update(userPaths.user(userId), {sessionsValidAt: Date.parse(tokensValidAfterTime!)});
  return {token};
}
