import {userPaths, type UserAccount} from '@domain/documents/user';
import type {ServerDependencies} from '../../functions/src/core/dependencies';
import {attachImage} from '../../functions/src/images/imageAccess';
import {callAs} from '../server/callAs';
import {seedAccount} from './accounts';
import {seedImage} from './images';
import {bookRide, driveTrip} from './trips';

/** Adds a licence photo and a vehicle photo to the user's driver application. */
export async function seedApplicationPhotos(
  dependencies: ServerDependencies,
  userId: string,
): Promise<void> {
  const {store} = dependencies;
  const user = await store.getRequired(userPaths.user(userId));
  const {plate} = await store.getRequired(userPaths.vehicle(userId));
  // In sequence: both uploads write the user's rate limit, and contention takes seconds.
  const licenceImageId = await seedImage(dependencies, user, 'licence');
  const photoImageId = await seedImage(dependencies, user, 'vehicle', {plate});
  await store.runTransaction(async transaction => {
    for (const imageId of [licenceImageId, photoImageId]) {
      await attachImage(transaction, imageId, userId, {viewerIds: [], isVisibleToAdmins: true});
    }
    transaction.update(userPaths.vehicle(userId), {licenceImageId, photoImageId});
  });
}

/** Three invented people, of whom one claims `duplicateIdNumber`. */
export async function seedPendingIds(
  dependencies: ServerDependencies,
  campusId: string,
  duplicateIdNumber: string,
): Promise<void> {
  const people = [
    {name: 'Ngozi Umeh', idNumber: '249999011'},
    {name: 'Segun Oyelaran', idNumber: duplicateIdNumber},
    {name: 'Halima Garba', idNumber: 'SS-5230', role: 'staff'},
  ] as const;
  for (const person of people) {
    await seedAccount(dependencies, {...person, campusId, fields: {idStatus: 'pending'}});
  }
}

/** A completed wallet ride that the rider reported. */
export async function seedOpenDispute(
  dependencies: ServerDependencies,
  rider: UserAccount,
  driver: UserAccount,
): Promise<void> {
  const route = {pickupId: 'senate-building', dropoffId: 'main-gate'};
  const reference = await bookRide(dependencies, rider, route);
  await driveTrip(dependencies, driver, reference, 'completed');
  await callAs(dependencies, rider, 'openDispute', {
    refType: 'ride',
    refId: reference.tripId,
    reportId: dependencies.store.createId(),
    reason: 'askedForMore',
    text: 'The driver asked for ₦200 in cash on top of the fare, because of the rain.',
    imageId: null,
  });
}
