import {useEffect, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useDependencies, type PickedImage} from '@/di';
import {ImageThumbnail, PickedImagePreview} from '@/features/images';
import {Bone, IconButton, space} from '@/shared/design-system';
import {useOutbox} from '../ChatProvider';
import type {OutboxEntry} from '../data/MessageOutbox';

const PHOTO_SIZE = {width: 224, height: 168};

function OutgoingPhoto({entry, label}: {entry: OutboxEntry; label: string}): ReactElement {
  const {t} = useTranslation('chat');
  const {crashReporter} = useDependencies();
  const outbox = useOutbox();
  const [image, setImage] = useState<PickedImage | null>(null);
  useEffect(() => {
    outbox
      .readImage(entry.id)
      .then(setImage, error => crashReporter.recordError(error, 'MessageOutbox.readImage'));
  }, [outbox, entry.id, crashReporter]);
  return (
    <View>
      <View accessible role="img" aria-label={label}>
        {image ? <PickedImagePreview image={image} size={PHOTO_SIZE} /> : <Bone {...PHOTO_SIZE} />}
      </View>
      {entry.status === 'queued' && (
        <View style={styles.cancel}>
          <IconButton
            icon="close"
            variant="floating"
            label={t('photo.cancel')}
            onPress={() => outbox.remove(entry.id)}
          />
        </View>
      )}
    </View>
  );
}

interface PhotoBubbleProps {
  imageId: string;
  label: string;
  /** While it is set, the photo comes from the phone's storage. */
  outboxEntry: OutboxEntry | null;
}

export function PhotoBubble({imageId, label, outboxEntry}: PhotoBubbleProps): ReactElement {
  return outboxEntry ? (
    <OutgoingPhoto entry={outboxEntry} label={label} />
  ) : (
    <ImageThumbnail imageId={imageId} label={label} size={PHOTO_SIZE} />
  );
}

const styles = StyleSheet.create({cancel: {position: 'absolute', top: space.sm, right: space.sm}});
