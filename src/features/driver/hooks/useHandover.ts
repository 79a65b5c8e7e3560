import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {toTripReference, type Trip} from '@domain/documents/trip';
import {hasErrorCode, type OyenkoError} from '@domain/errors';
import {needsStartPin, PIN_LENGTH} from '@domain/tripRules';
import {useDependencies} from '@/di';
import {useImageUpload, type ImageUpload} from '@/features/images';
import {createId, useAction} from '@/shared/firebase';
import {useErrorText} from '@/shared/i18n/useErrorText';
import {useDriverSession} from '../data/driverSession';

export type HandoverStep = 'start' | 'complete';

export interface Handover {
  needsPin: boolean;
  pin: string;
  setPin(pin: string): void;
  pinError: string | undefined;
  photo: ImageUpload;
  photoError: string | undefined;
  isCashReceived: boolean;
  setIsCashReceived(isCashReceived: boolean): void;
  /** Any refusal but a wrong PIN. */
  error: OyenkoError | null;
  isPending: boolean;
  /** Resolves to whether the step was confirmed or stored. */
  submit(): Promise<boolean>;
}

/** The form that starts or completes a trip. */
export function useHandover(trip: Trip, step: HandoverStep): Handover {
  const {t} = useTranslation('driver');
  const {firebase, system} = useDependencies();
  const {stepQueue} = useDriverSession();
  const [pin, setPin] = useState('');
  const [isCashReceived, setIsCashReceived] = useState(true);
  const [hasInvalidSubmit, setHasInvalidSubmit] = useState(false);
  const photo = useImageUpload();
  const needsPin = step === 'start' ? needsStartPin(trip) : trip.kind === 'delivery';
  const isPinIncomplete = needsPin && pin.length < PIN_LENGTH;

  const action = useAction(() => {
    const pinAttempt = needsPin ? {pin, attemptId: createId(firebase.firestore)} : null;
    const request = {...toTripReference(trip), pinAttempt, imageId: photo.imageId};
    return stepQueue.submit(
      step === 'start'
        ? {name: 'startTrip', request}
        : {name: 'completeTrip', request: {...request, isCashReceived}},
    );
  });
  const isPinWrong = hasErrorCode(action.error, 'wrongPin');
  const wrongPinText = useErrorText(isPinWrong ? action.error : null);

  async function submit(): Promise<boolean> {
    const isInvalid = isPinIncomplete || photo.isIncomplete;
    setHasInvalidSubmit(isInvalid);
    if (isInvalid) {
      return false;
    }
    const isAccepted = await action.run();
    system.playHaptic(isAccepted ? 'success' : 'error');
    setPin('');
    return isAccepted;
  }

  return {
    needsPin,
    pin,
    setPin,
    pinError: hasInvalidSubmit && isPinIncomplete ? t('handover.pinIncomplete') : wrongPinText,
    photo,
    photoError: hasInvalidSubmit && photo.isIncomplete ? t('handover.photoIncomplete') : undefined,
    isCashReceived,
    setIsCashReceived,
    error: isPinWrong ? null : action.error,
    isPending: action.isPending,
    submit,
  };
}
