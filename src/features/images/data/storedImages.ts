import {doc, getDocFromServer, type Firestore, type FirestoreError} from 'firebase/firestore';
import {imagePaths} from '@domain/documents/image';
import {OyenkoError} from '@domain/errors';
import type {DocumentPath} from '@domain/paths';
import type {AppDependencies} from '@/di';
import {convertFirestoreError, decodeSnapshot} from '@/shared/firebase';
import type {AppServices} from '@/shared/services';
import {LARGE_VALUE_PREFIX, type StoredKey} from '@/shared/storage/LocalStore';

export type ImageSize = 'thumbnail' | 'fullSize';

/** At most about 2 MB of thumbnails and 2 MB of full-size images stay on the phone. */
const MAX_CACHED_COUNTS: Record<ImageSize, number> = {thumbnail: 100, fullSize: 5};

function getStorageKey(imageId: string, size: ImageSize): string {
  return `${LARGE_VALUE_PREFIX}image:${size}:${imageId}`;
}

async function readDocument<T>(firestore: Firestore, path: DocumentPath<T>): Promise<T> {
  const snapshot = await getDocFromServer(doc(firestore, path)).catch((error: FirestoreError) => {
    throw convertFirestoreError(error);
  });
  const data = decodeSnapshot<T>(snapshot);
  if (data === null) {
    throw new OyenkoError('notFound', `Document ${path} does not exist.`);
  }
  return data;
}

async function downloadImage(
  firestore: Firestore,
  imageId: string,
  size: ImageSize,
): Promise<string> {
  return size === 'thumbnail'
    ? (await readDocument(firestore, imagePaths.image(imageId))).thumbnailBase64
    : (await readDocument(firestore, imagePaths.fullSize(imageId))).base64;
}

/** Puts `imageId` first in the cache index of `size`, and returns the ids that it evicts. */
function addToCacheIndex({localStore}: AppServices, imageId: string, size: ImageSize): string[] {
  const key: StoredKey<string[]> = {scope: 'user', name: `imageIndex:${size}`, defaultValue: []};
  const imageIds = [imageId, ...localStore.get(key).filter(id => id !== imageId)];
  const evictedIds = imageIds.splice(MAX_CACHED_COUNTS[size]);
  localStore.set(key, imageIds);
  return evictedIds;
}

/** Resolves to base64. An image never changes, so a cached copy needs no revalidation. */
export async function loadImage(
  {storage, firebase, crashReporter}: AppDependencies,
  services: AppServices,
  imageId: string,
  size: ImageSize,
): Promise<string> {
  const cachedBase64 = await storage.getItem(getStorageKey(imageId, size));
  if (cachedBase64 !== null) {
    return cachedBase64;
  }
  const base64 = await downloadImage(firebase.firestore, imageId, size);
  const evictedIds = addToCacheIndex(services, imageId, size);
  Promise.all([
    storage.setItem(getStorageKey(imageId, size), base64),
    storage.removeMany(evictedIds.map(id => getStorageKey(id, size))),
  ]).catch(error => crashReporter.recordError(error, 'loadImage.cache'));
  return base64;
}
