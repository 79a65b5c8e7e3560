import {
  userPaths,
  type DriverSummary,
  type UserAccount,
  type Vehicle,
} from '@domain/documents/user';
import {OyenkoError} from '@domain/errors';
import {abbreviateName} from '@domain/text';
import {getDrivingBlocker} from '@domain/tripRules';
import type {StoreTransaction} from '../core/StoreTransaction';

export function assertNotSuspended(user: UserAccount): void {
  if (user.isSuspended) {
    throw new OyenkoError('accountSuspended', `User ${user.id} is suspended.`);
  }
}

export function assertApprovedDriver(user: UserAccount): void {
  assertNotSuspended(user);
  const blocker = getDrivingBlocker(user);
  if (blocker !== null) {
    throw new OyenkoError('driverNotApproved', `User ${user.id} cannot drive: ${blocker}.`);
  }
}

export interface ApprovedDriver {
  user: UserAccount;
  vehicle: Vehicle;
  summary: DriverSummary;
}

/** Reads the user in `transaction`, so that a concurrent suspension cannot be missed. */
export async function loadApprovedDriver(
  transaction: StoreTransaction,
  driverId: string,
): Promise<ApprovedDriver> {
  await transaction.prefetch(userPaths.user(driverId), userPaths.vehicle(driverId));
  const user = await transaction.getRequired(userPaths.user(driverId));
  assertApprovedDriver(user);
  const vehicle = await transaction.getRequired(userPaths.vehicle(driverId));
  const {type, make, colour, plate} = vehicle;
  const name = abbreviateName(user.name);
  const summary = {name, rating: user.driverRating, vehicle: {type, make, colour, plate}};
  return {user, vehicle, summary};
}
