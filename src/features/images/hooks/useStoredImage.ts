import {useEffect, useState} from 'react';
import {STORED_IMAGE_MIME_TYPE} from '@domain/documents/image';
import {hasErrorCode} from '@domain/errors';
import {useDependencies} from '@/di';
import {useIsOnline, useServices} from '@/shared/services';
import {toDataUri} from '../data/pickedImages';
import {loadImage, type ImageSize} from '../data/storedImages';

type ImageState = {status: 'loaded'; uri: string} | {status: 'loading' | 'failed' | 'removed'};

/** Loads an image from the phone's cache or from Firestore, again when the connection returns. */
export function useStoredImage(imageId: string, size: ImageSize): ImageState & {retry(): void} {
  const dependencies = useDependencies();
  const services = useServices();
  const isOnline = useIsOnline();
  const [attemptCount, setAttemptCount] = useState(0);
  const [result, setResult] = useState<{imageId: string; state: ImageState} | null>(null);

  useEffect(() => {
    let isCurrent = true;
    const publish = (state: ImageState): void => void (isCurrent && setResult({imageId, state}));
    loadImage(dependencies, services, imageId, size).then(
      base64 =>
        publish({status: 'loaded', uri: toDataUri({base64, mimeType: STORED_IMAGE_MIME_TYPE})}),
      error => {
        // The rules deny the read of a deleted image.
        const isRemoved = hasErrorCode(error, 'permissionDenied', 'notFound');
        if (!isRemoved && !hasErrorCode(error, 'offline')) {
          dependencies.crashReporter.recordError(error, 'useStoredImage.load');
        }
        publish({status: isRemoved ? 'removed' : 'failed'});
      },
    );
    return () => {
      isCurrent = false;
    };
  }, [dependencies, services, imageId, size, isOnline, attemptCount]);

  function retry(): void {
    setResult(null);
    setAttemptCount(count => count + 1);
  }

  return {...(result?.imageId === imageId ? result.state : {status: 'loading'}), retry};
}
