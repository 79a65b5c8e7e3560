import type {DriverApplication} from '@domain/callables/account';
import {campusPaths} from '@domain/documents/campus';
import {userPaths, type UserAccount, type Vehicle} from '@domain/documents/user';
import {hasIdForApplication, parsePlate} from '@domain/driverApplication';
import {OyenkoError} from '@domain/errors';
import type {ServerDependencies} from '../core/dependencies';
import type {Caller} from '../core/serverModule';
import type {StoreTransaction} from '../core/StoreTransaction';
import {deleteImage} from '../images/deleteImages';
import {attachImage} from '../images/imageAccess';
import {assertNotSuspended} from '../users/guards';

function assertCanApply(user: UserAccount): void {
  assertNotSuspended(user);
  if (user.driverStatus === 'suspended') {
    throw new OyenkoError('accountSuspended', `Driver ${user.id} is suspended.`);
  }
  if (user.driverStatus === 'approved') {
    throw new OyenkoError('applicationAlreadyApproved', `Driver ${user.id} is approved.`);
  }
  if (!hasIdForApplication(user)) {
    throw new OyenkoError('idRequiredToApply', `User ${user.id} has idStatus ${user.idStatus}.`);
  }
}

function isSameApplication(vehicle: Vehicle, application: DriverApplication): boolean {
  return Object.entries(application).every(
    ([field, value]) => vehicle[field as keyof DriverApplication] === value,
  );
}

async function replacePhotos(
  transaction: StoreTransaction,
  userId: string,
  previous: Vehicle | null,
  {licenceImageId, photoImageId}: DriverApplication,
): Promise<void> {
  const imageIds = [licenceImageId, photoImageId];
  for (const imageId of imageIds) {
    await attachImage(transaction, imageId, userId, {viewerIds: [], isVisibleToAdmins: true});
  }
  for (const imageId of [previous?.licenceImageId, previous?.photoImageId]) {
    if (imageId && !imageIds.includes(imageId)) {
      deleteImage(transaction, imageId);
    }
  }
}

export function submitDriverApplication(
  {store}: ServerDependencies,
  {userId}: Caller,
  request: DriverApplication,
): Promise<void> {
  return store.runTransaction(async transaction => {
    await transaction.prefetch(userPaths.user(userId), userPaths.vehicle(userId));
    const user = await transaction.getRequired(userPaths.user(userId));
    assertCanApply(user);
    const {countryCode} = await transaction.getRequired(campusPaths.campus(user.campusId));
    const plate = parsePlate(request.plate, countryCode);
    if (plate === null) {
      throw new OyenkoError('invalidPlate', 'plate must have 4 to 10 letters and digits.');
    }
    const application = {...request, plate};
    const previous = await transaction.get(userPaths.vehicle(userId));
    // A replay keeps the applicant's position in the verification queue.
    if (user.driverStatus === 'pending' && previous && isSameApplication(previous, application)) {
      return;
    }
    await replacePhotos(transaction, userId, previous, application);
    transaction.set(userPaths.vehicle(userId), {
      ...application,
      id: userId,
      campusId: user.campusId,
      rejectionReason: null,
      submittedAt: transaction.now,
    });
    transaction.update(userPaths.user(userId), {driverStatus: 'pending'});
  });
}
