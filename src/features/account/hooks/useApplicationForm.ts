import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Vehicle, VehicleType} from '@domain/documents/user';
import {parsePlate, VEHICLE_SEATS} from '@domain/driverApplication';
import {useImageUpload, type ImageUpload} from '@/features/images';
import {useAccount} from '@/shared/account';
import {useAction, type Action} from '@/shared/firebase';
import {useServices} from '@/shared/services';
import type {StoredKey} from '@/shared/storage/LocalStore';
import {useStoredValue} from '@/shared/storage/useStoredValue';

type VehicleDraft = Pick<Vehicle, 'type' | 'make' | 'colour' | 'plate' | 'seats'>;
type FieldErrors = Partial<Record<'make' | 'colour' | 'plate' | 'licence' | 'photo', string>>;

export interface ApplicationFormState {
  draft: VehicleDraft;
  changeDraft(changes: Partial<VehicleDraft>): void;
  changeType(type: VehicleType): void;
  licence: ImageUpload;
  photo: ImageUpload;
  /** Empty until the first submission. */
  errors: FieldErrors;
  hasUnsavedPhoto: boolean;
  submit: Action<[]>;
}

const EMPTY_DRAFT: VehicleDraft = {
  type: 'keke',
  make: '',
  colour: '',
  plate: '',
  seats: VEHICLE_SEATS.keke.usual,
};

/** Stored, because Android can end the app's process while the camera is open. */
const DRAFT_CHANGES_KEY: StoredKey<Partial<VehicleDraft>> = {
  scope: 'user',
  name: 'driverApplicationDraft',
  defaultValue: {},
};

/** `previous` is the application that this one replaces. */
export function useApplicationForm(
  previous: Vehicle | null,
  onSent: () => void,
): ApplicationFormState {
  const {t} = useTranslation(['account', 'errors']);
  const {server} = useServices();
  const {countryCode} = useAccount().campus;
  const [changes, setChanges] = useStoredValue(DRAFT_CHANGES_KEY);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const licence = useImageUpload(previous?.licenceImageId);
  const photo = useImageUpload(previous?.photoImageId);
  const {type, make, colour, plate, seats} = {...(previous ?? EMPTY_DRAFT), ...changes};
  const draft = {type, make, colour, plate, seats};

  function getPhotoError(upload: ImageUpload, missingText: string): string | undefined {
    if (upload.imageId !== null) {
      return undefined;
    }
    return upload.isIncomplete ? t('application.photoIncomplete') : missingText;
  }
  const errors: FieldErrors = {
    make: make.trim() === '' ? t('application.makeMissing') : undefined,
    colour: colour.trim() === '' ? t('application.colourMissing') : undefined,
    plate: parsePlate(plate, countryCode) === null ? t('errors:invalidPlate') : undefined,
    licence: getPhotoError(licence, t('application.licenceMissing')),
    photo: getPhotoError(photo, t('application.photoMissing')),
  };

  const submit = useAction(async () => {
    setIsSubmitted(true);
    if (Object.values(errors).every(error => error === undefined)) {
      const imageIds = {licenceImageId: licence.imageId!, photoImageId: photo.imageId!};
      await server.call('submitDriverApplication', {...draft, ...imageIds});
      onSent();
      setChanges({});
    }
  });

  function changeDraft(newChanges: Partial<VehicleDraft>): void {
    setChanges({...changes, ...newChanges});
  }

  return {
    draft,
    changeDraft,
    changeType: newType => changeDraft({type: newType, seats: VEHICLE_SEATS[newType].usual}),
    licence,
    photo,
    errors: isSubmitted ? errors : {},
    hasUnsavedPhoto: licence.pickedImage !== null || photo.pickedImage !== null,
    submit,
  };
}
