import {imagePaths} from '@domain/documents/image';
import {queryExpiredImages, queryImagesOfUser} from '@domain/queries/images';
import type {ServerDependencies} from '../core/dependencies';
import {processMatches} from '../core/processMatches';
import type {StoreTransaction} from '../core/StoreTransaction';

export function deleteImage(transaction: StoreTransaction, imageId: string): void {
  transaction.delete(imagePaths.fullSize(imageId));
  transaction.delete(imagePaths.image(imageId));
}

export function deleteUnattachedImages({store, clock}: ServerDependencies): Promise<void> {
  return processMatches(store, queryExpiredImages(clock.now()), ({id}) =>
    store.runTransaction(async transaction => {
      // The image may have been attached since the query.
      const image = await transaction.get(imagePaths.image(id));
      if (image !== null && image.expiresAt !== null) {
        deleteImage(transaction, id);
      }
    }),
  );
}

export function deleteImagesOfUser({store}: ServerDependencies, userId: string): Promise<void> {
  return processMatches(store, queryImagesOfUser(userId), ({id}) =>
    store.runTransaction(async transaction => deleteImage(transaction, id)),
  );
}
