import type {ImageErrorCode} from '@domain/callables/images';
import {MAX_IMAGE_BYTE_COUNT} from '@domain/documents/image';
import {SECOND_MS} from '@domain/time';
import type {PickedImage} from '@/di';
import type {ServerClient} from '@/shared/firebase';

/** Enough for a downsized photo of 400 KB at 50 kbit/s. */
const UPLOAD_TIMEOUT_MS = 90 * SECOND_MS;

export function toDataUri({base64, mimeType}: Pick<PickedImage, 'base64' | 'mimeType'>): string {
  return `data:${mimeType};base64,${base64}`;
}

/** The refusals that the app can predict, which spares the user's data. The server checks again. */
export function findImageProblem({byteCount, mimeType}: PickedImage): ImageErrorCode | null {
  if (!mimeType.startsWith('image/')) {
    return 'imageUnreadable';
  }
  return byteCount > MAX_IMAGE_BYTE_COUNT ? 'imageTooLarge' : null;
}

/** Safe to retry with the same `imageId`. */
export function storePickedImage(
  server: ServerClient,
  imageId: string,
  {base64}: PickedImage,
): Promise<void> {
  return server.call('storeImage', {imageId, base64}, UPLOAD_TIMEOUT_MS);
}
