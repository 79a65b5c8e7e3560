import {useEffect, useEffectEvent, useState} from 'react';
import {hasErrorCode, type OyenkoError} from '@domain/errors';
import {useDependencies, type PickedImage} from '@/di';
import {createId} from '@/shared/firebase';
import {useIsOnline, useServices} from '@/shared/services';
import {storePickedImage} from '../data/pickedImages';

export interface ImageUpload {
  status: 'empty' | 'uploading' | 'uploaded' | 'failed';
  /** Set once the server has the image. */
  imageId: string | null;
  /** True while a chosen image is uploading or has failed; submitting now would leave it out. */
  isIncomplete: boolean;
  pickedImage: PickedImage | null;
  error: OyenkoError | null;
  start(image: PickedImage): void;
  retry(): void;
  clear(): void;
}

interface UploadAttempt {
  imageId: string;
  pickedImage: PickedImage | null;
  status: 'uploading' | 'uploaded' | 'failed';
  error: OyenkoError | null;
}

/** One image of a form. It uploads as soon as it is picked, while the user fills in the rest. */
export function useImageUpload(initialImageId: string | null = null): ImageUpload {
  const {firebase} = useDependencies();
  const {server} = useServices();
  const isOnline = useIsOnline();
  const [attempt, setAttempt] = useState<UploadAttempt | null>(
    initialImageId === null
      ? null
      : {imageId: initialImageId, pickedImage: null, status: 'uploaded', error: null},
  );

  function send(imageId: string, pickedImage: PickedImage): void {
    const started: UploadAttempt = {imageId, pickedImage, status: 'uploading', error: null};
    // The user may have removed or replaced the image while it uploaded.
    const finish = (outcome: Partial<UploadAttempt>): void =>
      setAttempt(current => (current === started ? {...started, ...outcome} : current));
    setAttempt(started);
    storePickedImage(server, imageId, pickedImage).then(
      () => finish({status: 'uploaded'}),
      (error: OyenkoError) => finish({status: 'failed', error}),
    );
  }

  function retry(): void {
    if (attempt?.status === 'failed' && attempt.pickedImage) {
      send(attempt.imageId, attempt.pickedImage);
    }
  }

  const retryAfterReconnect = useEffectEvent(() => {
    if (hasErrorCode(attempt?.error, 'offline', 'timeout')) {
      retry();
    }
  });
  useEffect(() => {
    if (isOnline) {
      retryAfterReconnect();
    }
  }, [isOnline]);

  return {
    status: attempt?.status ?? 'empty',
    imageId: attempt?.status === 'uploaded' ? attempt.imageId : null,
    isIncomplete: attempt !== null && attempt.status !== 'uploaded',
    pickedImage: attempt?.pickedImage ?? null,
    error: attempt?.error ?? null,
    start: image => send(createId(firebase.firestore), image),
    retry,
    clear: () => setAttempt(null),
  };
}
