import {imagePaths, type StoredImage} from '../documents/image';
import type {QuerySpec} from '../querySpec';
import type {EpochMs} from '../time';

export function queryExpiredImages(now: EpochMs): QuerySpec<StoredImage> {
  return {
    collection: imagePaths.images,
    where: [['expiresAt', '<=', now]],
    orderBy: ['expiresAt', 'asc'],
    limit: 100,
  };
}

export function queryImagesOfUser(userId: string): QuerySpec<StoredImage> {
  return {collection: imagePaths.images, where: [['ownerId', '==', userId]], limit: 100};
}
