import type {CallableRequest} from '@domain/callables';
import {tripPaths} from '@domain/documents/trip';
import {userPaths, type UserAccount} from '@domain/documents/user';
import {OyenkoError} from '@domain/errors';
import {DAY_MS} from '@domain/time';
import type {ServerDependencies} from '../core/dependencies';
import type {Caller} from '../core/serverModule';
import type {StoreTransaction} from '../core/StoreTransaction';
import {assertApprovedDriver} from '../users/guards';
import {getRouteStops} from './driverRoute';

export function assertDriverMode(user: UserAccount): void {
  if (user.mode !== 'driver') {
    throw new OyenkoError('driverModeRequired', `User ${user.id} is in mode ${user.mode}.`);
  }
}

async function takeDriverOffline(transaction: StoreTransaction, driverId: string): Promise<void> {
  const stops = await getRouteStops(transaction, driverId);
  if (stops.length > 0) {
    throw new OyenkoError('driverHasTrip', `Driver ${driverId} has ${stops.length} stops left.`);
  }
  transaction.delete(tripPaths.presence(driverId));
}

export function setUserMode(
  {store}: ServerDependencies,
  {userId, user}: Caller,
  {mode}: CallableRequest<'setUserMode'>,
): Promise<void> {
  // An applicant may open Driver mode, where the online switch explains the review state.
  if (mode === 'driver' && user.driverStatus === 'none') {
    throw new OyenkoError('driverNotApproved', `User ${userId} has not applied to drive.`);
  }
  return store.runTransaction(async transaction => {
    if (mode === 'rider') {
      await takeDriverOffline(transaction, userId);
    }
    transaction.update(userPaths.user(userId), {mode});
  });
}

export function setDriverOnline(
  {store}: ServerDependencies,
  {userId}: Caller,
  {fix}: CallableRequest<'setDriverOnline'>,
): Promise<void> {
  return store.runTransaction(async transaction => {
    if (fix === null) {
      return takeDriverOffline(transaction, userId);
    }
    const {now} = transaction;
    const user = await transaction.getRequired(userPaths.user(userId));
    assertApprovedDriver(user);
    assertDriverMode(user);
    transaction.set(tripPaths.presence(userId), {
      ...fix,
      id: userId,
      campusId: user.campusId,
      recordedAt: now,
      updatedAt: now,
      expiresAt: now + DAY_MS,
    });
  });
}
