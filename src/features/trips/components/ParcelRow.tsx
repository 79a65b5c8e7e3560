import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Delivery} from '@domain/documents/trip';
import {ImageThumbnail} from '@/features/images';
import {AppText, Column, ListRow, Row, Sheet} from '@/shared/design-system';

const IMAGE_FIELDS = ['itemImageId', 'pickupImageId', 'handoverImageId'] as const;

/** The item and its recipient. It opens the full description and the photos. */
export function ParcelRow({delivery}: {delivery: Delivery}): ReactElement {
  const {t} = useTranslation('trips');
  const [isOpen, setIsOpen] = useState(false);
  const imageFields = IMAGE_FIELDS.filter(field => delivery[field] !== null);
  const recipientText = t('parcel.for', {recipient: delivery.recipientName});
  const photoText = t('parcel.photoCount', {count: imageFields.length});
  return (
    <>
      <ListRow
        icon="package-variant-closed"
        tone="orange"
        title={delivery.description}
        subtitle={imageFields.length > 0 ? `${recipientText} · ${photoText}` : recipientText}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title={t('parcel.title')} onClose={() => setIsOpen(false)}>
        <Column>
          <AppText variant="rowTitle">{delivery.description}</AppText>
          <AppText color="muted">{recipientText}</AppText>
        </Column>
        <Row wrap gap="md">
          {imageFields.map(field => (
            <Column key={field} gap="xs">
              <ImageThumbnail imageId={delivery[field]!} label={t(`parcel.${field}`)} size={100} />
              <AppText variant="caption">{t(`parcel.${field}`)}</AppText>
            </Column>
          ))}
        </Row>
      </Sheet>
    </>
  );
}
