import {imagePaths, type StoredImage} from '@domain/documents/image';
import {OyenkoError} from '@domain/errors';
import type {StoreTransaction} from '../core/StoreTransaction';

export type ImageAudience = Pick<StoredImage, 'viewerIds' | 'isVisibleToAdmins'>;

export function assertImageOwner(image: StoredImage, userId: string): void {
  if (image.ownerId !== userId) {
    throw new OyenkoError('permissionDenied', `User ${userId} does not own image ${image.id}.`);
  }
}

/**
 * Keeps an uploaded image of `ownerId` from expiring and adds `audience` to its readers. Earlier
 * readers stay, so that attaching a photo elsewhere cannot hide it as evidence.
 */
export async function attachImage(
  transaction: StoreTransaction,
  imageId: string,
  ownerId: string,
  audience: ImageAudience,
): Promise<void> {
  const image = await transaction.getRequired(imagePaths.image(imageId));
  assertImageOwner(image, ownerId);
  transaction.update(imagePaths.image(imageId), {
    viewerIds: [...new Set([...image.viewerIds, ...audience.viewerIds])],
    isVisibleToAdmins: image.isVisibleToAdmins || audience.isVisibleToAdmins,
    expiresAt: null,
  });
}

/** Other viewers stay, because one photo can be attached to several bookings. */
export async function addImageViewer(
  transaction: StoreTransaction,
  imageId: string,
  viewerId: string,
): Promise<void> {
  const image = await transaction.get(imagePaths.image(imageId));
  if (image !== null && !image.viewerIds.includes(viewerId)) {
    transaction.update(imagePaths.image(imageId), {viewerIds: [...image.viewerIds, viewerId]});
  }
}

export async function removeImageViewer(
  transaction: StoreTransaction,
  imageId: string,
  viewerId: string,
): Promise<void> {
  const image = await transaction.get(imagePaths.image(imageId));
  if (image?.viewerIds.includes(viewerId)) {
    const viewerIds = image.viewerIds.filter(id => id !== viewerId);
    transaction.update(imagePaths.image(imageId), {viewerIds});
  }
}
