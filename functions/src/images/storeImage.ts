import type {CallableRequest} from '@domain/callables';
import {imagePaths} from '@domain/documents/image';
import {DAY_MS} from '@domain/time';
import type {ServerDependencies} from '../core/dependencies';
import {consumeRateLimit} from '../core/rateLimits';
import type {Caller} from '../core/serverModule';
import type {StoreTransaction} from '../core/StoreTransaction';
import {encodeImage} from './encodeImage';
import {assertImageOwner} from './imageAccess';

const UNATTACHED_LIFETIME_MS = DAY_MS;

async function isAlreadyStored(
  transaction: StoreTransaction,
  imageId: string,
  ownerId: string,
): Promise<boolean> {
  const image = await transaction.get(imagePaths.image(imageId));
  if (image !== null) {
    assertImageOwner(image, ownerId);
  }
  return image !== null;
}

export async function storeImage(
  {store}: ServerDependencies,
  {user}: Caller,
  {imageId, base64}: CallableRequest<'storeImage'>,
): Promise<void> {
  // Decoding is the expensive step, so a file counts towards the limit even if it is then refused.
  const isReplay = await store.runTransaction(async transaction => {
    if (await isAlreadyStored(transaction, imageId, user.id)) {
      return true;
    }
    await consumeRateLimit(transaction, 'image', user.id);
    return false;
  });
  if (isReplay) {
    return;
  }
  const {fullSize, thumbnail} = await encodeImage(Buffer.from(base64, 'base64'));
  await store.runTransaction(async transaction => {
    // A concurrent retry may have stored the image, and it may be attached by now.
    if (await isAlreadyStored(transaction, imageId, user.id)) {
      return;
    }
    transaction.set(imagePaths.fullSize(imageId), {base64: fullSize.toString('base64')});
    transaction.set(imagePaths.image(imageId), {
      id: imageId,
      ownerId: user.id,
      campusId: user.campusId,
      viewerIds: [],
      isVisibleToAdmins: false,
      thumbnailBase64: thumbnail.toString('base64'),
      expiresAt: transaction.now + UNATTACHED_LIFETIME_MS,
      createdAt: transaction.now,
    });
  });
}
