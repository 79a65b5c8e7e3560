import {imagePaths} from '@domain/documents/image';
import {DAY_MS} from '@domain/time';
import {drawPickedImage, seedImage} from '../../../../dev/seed/images';
import {backend, setUpBackend} from '../../../../dev/testing/handlerBackend';
import {getRateLimitPath} from '../../core/rateLimits';
import {deleteImagesOfUser} from '../deleteImages';
import {attachImage, type ImageAudience} from '../imageAccess';

setUpBackend();

async function createImage() {
  const owner = await backend.createRider();
  const imageId = await seedImage(backend.dependencies, owner, 'parcel');
  return {
    owner,
    imageId,
    attach: (audience: ImageAudience = {viewerIds: ['driver'], isVisibleToAdmins: true}) =>
      backend.store.runTransaction(transaction =>
        attachImage(transaction, imageId, owner.id, audience),
      ),
    getImage: () => backend.store.get(imagePaths.image(imageId)),
    getFullSize: () => backend.store.get(imagePaths.fullSize(imageId)),
  };
}

test('a new image is readable only by its owner', async () => {
  const {owner, getImage} = await createImage();

  expect(await getImage()).toMatchObject({
    ownerId: owner.id,
    viewerIds: [],
    isVisibleToAdmins: false,
  });
});

test('a replay cannot replace an image', async () => {
  const {owner, imageId, getFullSize} = await createImage();
  const original = await getFullSize();
  const {base64} = await drawPickedImage('vehicle');

  await backend.call(owner, 'storeImage', {imageId, base64});

  expect(await getFullSize()).toEqual(original);
});

test('refuses the id of another user’s image', async () => {
  const {imageId} = await createImage();
  const {base64} = await drawPickedImage('vehicle');

  const upload = backend.call(await backend.createRider(), 'storeImage', {imageId, base64});

  await expect(upload).rejects.toMatchObject({code: 'permissionDenied'});
});

test('refuses a file of 6 MB with its own error code', async () => {
  const base64 = Buffer.alloc(6 * 1024 * 1024).toString('base64');

  const upload = backend.call(await backend.createRider(), 'storeImage', {imageId: 'a', base64});

  await expect(upload).rejects.toMatchObject({code: 'imageTooLarge'});
});

test('refuses the 61st image in an hour', async () => {
  const user = await backend.createRider();
  await backend.store.set(getRateLimitPath('image', user.id), {
    hitTimes: Array(59).fill(backend.now),
    expiresAt: backend.now,
  });
  await seedImage(backend.dependencies, user, 'parcel');

  const upload = seedImage(backend.dependencies, user, 'parcel');

  await expect(upload).rejects.toMatchObject({code: 'rateLimited'});
});

test('attaching an image again keeps its earlier readers', async () => {
  const {attach, getImage} = await createImage();
  await attach();

  await attach({viewerIds: ['friend'], isVisibleToAdmins: false});

  expect(await getImage()).toMatchObject({
    viewerIds: ['driver', 'friend'],
    isVisibleToAdmins: true,
  });
});

test('deletes both sizes of an image that stays unattached for a day', async () => {
  const {getImage, getFullSize} = await createImage();
  backend.advanceClock(DAY_MS);

  await backend.runJob('deleteUnattachedImages');

  expect([await getImage(), await getFullSize()]).toEqual([null, null]);
});

test('keeps an unattached image during its first day', async () => {
  const {getImage} = await createImage();
  backend.advanceClock(DAY_MS - 1);

  await backend.runJob('deleteUnattachedImages');

  expect(await getImage()).not.toBeNull();
});

test('keeps an attached image', async () => {
  const {attach, getImage} = await createImage();
  await attach();
  backend.advanceClock(30 * DAY_MS);

  await backend.runJob('deleteUnattachedImages');

  expect(await getImage()).not.toBeNull();
});

test('deletes the images of one user and no others', async () => {
  const [ownImage, otherImage] = await Promise.all([createImage(), createImage()]);
  await ownImage.attach();

  await deleteImagesOfUser(backend.dependencies, ownImage.owner.id);

  expect([await ownImage.getImage(), await ownImage.getFullSize()]).toEqual([null, null]);
  expect(await otherImage.getImage()).not.toBeNull();
});
