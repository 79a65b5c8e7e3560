import type {DriverApplication} from '@domain/callables/account';
import {imagePaths} from '@domain/documents/image';
import {userPaths, type UserAccount} from '@domain/documents/user';
import {MINUTE_MS} from '@domain/time';
import {seedImage} from '../../../../dev/seed/images';
import {backend, setUpBackend, TEST_START_TIME} from '../../../../dev/testing/handlerBackend';

setUpBackend();

async function buildApplication(applicant: UserAccount): Promise<DriverApplication> {
  return {
    type: 'keke',
    make: 'TVS King',
    colour: 'Yellow',
    plate: 'kja 482 xy',
    seats: 3,
    licenceImageId: await seedImage(backend.dependencies, applicant, 'licence'),
    photoImageId: await seedImage(backend.dependencies, applicant, 'vehicle'),
  };
}

async function apply(applicant: UserAccount, changes: Partial<DriverApplication> = {}) {
  const application = {...(await buildApplication(applicant)), ...changes};
  await backend.call(applicant, 'submitDriverApplication', application);
  return application;
}

test('an application makes the driver status pending', async () => {
  const applicant = await backend.createRider({fields: {idStatus: 'pending'}});

  await apply(applicant);

  expect(await backend.store.get(userPaths.user(applicant.id))).toMatchObject({
    driverStatus: 'pending',
  });
});

test('stores the normalised plate', async () => {
  const applicant = await backend.createRider();

  await apply(applicant);

  expect(await backend.store.get(userPaths.vehicle(applicant.id))).toMatchObject({
    plate: 'KJA-482XY',
  });
});

test('shares the licence with the campus’s admins and nobody else', async () => {
  const {licenceImageId} = await apply(await backend.createRider());

  expect(await backend.store.get(imagePaths.image(licenceImageId))).toMatchObject({
    campusId: backend.campus.id,
    isVisibleToAdmins: true,
    viewerIds: [],
  });
});

test('a resubmission clears the rejection reason', async () => {
  const applicant = await backend.createDriver({
    vehicle: {rejectionReason: 'The licence is blurred.'},
    fields: {driverStatus: 'rejected'},
  });

  await apply(applicant);

  expect(await backend.store.get(userPaths.vehicle(applicant.id))).toMatchObject({
    rejectionReason: null,
  });
});

test('a resubmission deletes only the photo that it replaces', async () => {
  const applicant = await backend.createRider();
  const {licenceImageId, photoImageId} = await apply(applicant);

  await apply(applicant, {photoImageId});

  expect(await backend.store.get(imagePaths.image(licenceImageId))).toBeNull();
  expect(await backend.store.get(imagePaths.image(photoImageId))).not.toBeNull();
});

test('a replay keeps the submission time', async () => {
  const applicant = await backend.createRider();
  const application = await apply(applicant);
  backend.advanceClock(MINUTE_MS);

  await backend.call(applicant, 'submitDriverApplication', application);

  expect(await backend.store.get(userPaths.vehicle(applicant.id))).toMatchObject({
    submittedAt: TEST_START_TIME,
  });
});

test.each([
  ['a guest', {role: 'guest'}, 'idRequiredToApply'],
  ['a user with a rejected ID', {fields: {idStatus: 'rejected'}}, 'idRequiredToApply'],
  ['an approved driver', {vehicle: {}}, 'applicationAlreadyApproved'],
  ['a suspended driver', {vehicle: {}, fields: {driverStatus: 'suspended'}}, 'accountSuspended'],
] as const)('refuses %s', async (_name, seed, code) => {
  await expect(apply(await backend.createRider(seed))).rejects.toMatchObject({code});
});

test.each([
  ['a plate without digits', {plate: 'YELLOW'}, 'invalidPlate'],
  ['a keke with 14 seats', {seats: 14}, 'invalidRequest'],
] as const)('refuses %s', async (_name, changes, code) => {
  await expect(apply(await backend.createRider(), changes)).rejects.toMatchObject({code});
});

test('refuses another user’s licence', async () => {
  const [applicant, owner] = await Promise.all([backend.createRider(), backend.createRider()]);
  const licenceImageId = await seedImage(backend.dependencies, owner, 'licence');

  await expect(apply(applicant, {licenceImageId})).rejects.toMatchObject({
    code: 'permissionDenied',
  });
});
