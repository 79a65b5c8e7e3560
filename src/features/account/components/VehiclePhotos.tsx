import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Vehicle} from '@domain/documents/user';
import {ImageThumbnail} from '@/features/images';
import {AppText, Column, Row} from '@/shared/design-system';

const PHOTO_SIZE = {width: '100%', height: 104} as const;

function CaptionedPhoto({imageId, label}: {imageId: string; label: string}): ReactElement {
  return (
    <Column fill gap="xs">
      <ImageThumbnail imageId={imageId} label={label} size={PHOTO_SIZE} />
      <AppText variant="caption">{label}</AppText>
    </Column>
  );
}

/** The licence and vehicle photos of an application. Renders nothing without either. */
export function VehiclePhotos({vehicle}: {vehicle: Vehicle}): ReactElement | null {
  const {licenceImageId, photoImageId} = vehicle;
  const {t} = useTranslation('account');
  if (licenceImageId === null && photoImageId === null) {
    return null;
  }
  return (
    <Row gap="md" align="flex-start">
      {licenceImageId !== null && (
        <CaptionedPhoto imageId={licenceImageId} label={t('application.licence')} />
      )}
      {photoImageId !== null && (
        <CaptionedPhoto imageId={photoImageId} label={t('application.photo')} />
      )}
    </Row>
  );
}
