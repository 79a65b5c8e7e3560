import {imagePaths, type StoredImage} from '@domain/documents/image';
import {OyenkoError} from '@domain/errors';
import type {StoreTransaction} from '../core/StoreTransaction';

export type ImageAudience = Pick<StoredImage, 'viewerIds' | 'isVisibleToAdmins'>;

/** Keeps an uploaded image of `ownerId` from expiring and sets who else can read it. */
export async function attachImage(
  transaction: StoreTransaction,
  imageId: string,
  ownerId: string,
  audience: ImageAudience,
): Promise<void> {
  const image = await transaction.getRequired(imagePaths.image(imageId));
  if (image.ownerId !== ownerId) {
    throw new OyenkoError('permissionDenied', `User ${ownerId} does not own image ${imageId}.`);
  }
  transaction.update(imagePaths.image(imageId), {...audience, expiresAt: null});
}

export function setImageViewers(
  transaction: StoreTransaction,
  imageId: string,
  viewerIds: string[],
): void {
  transaction.update(imagePaths.image(imageId), {viewerIds});
}
