import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, Keyboard} from 'react-native';
import {hasErrorCode} from '@domain/errors';
import {
  AppText,
  Column,
  createThemedStyles,
  FieldFrame,
  Icon,
  IconButton,
  IconTile,
  radii,
  Row,
  space,
  Touchable,
  usePalette,
  type FieldMessages,
} from '@/shared/design-system';
import {RETRYABLE_ERROR_CODES} from '@/shared/firebase';
import {useErrorText} from '@/shared/i18n/useErrorText';
import type {ImageUpload} from '../hooks/useImageUpload';
import {ImageSourceSheet} from './ImageSourceSheet';
import {ImageThumbnail, PickedImagePreview} from './ImageThumbnail';

const PREVIEW_SIZE = 56;

function UploadStatus({upload}: {upload: ImageUpload}): ReactElement {
  const {t} = useTranslation('images');
  const {tones} = usePalette();
  const {status, pickedImage} = upload;
  return (
    <Row fill gap="sm" aria-live="polite">
      {status === 'uploading' && <ActivityIndicator aria-hidden color={tones.green.text} />}
      {status === 'uploaded' && <Icon name="check-circle" size={20} color="green" />}
      <Column fill>
        <AppText variant="label">{status !== 'empty' && t(`field.${status}`)}</AppText>
        {status === 'uploading' && pickedImage && (
          <AppText variant="caption">
            {t('field.uploadSize', {kilobytes: Math.ceil(pickedImage.byteCount / 1024)})}
          </AppText>
        )}
      </Column>
    </Row>
  );
}

interface ImageFieldProps extends FieldMessages {
  upload: ImageUpload;
  /** Marks the field's label, but not the viewer's title, as optional. */
  isOptional?: boolean;
}

/** A form's photo: add, upload progress, retry, replace and remove. */
export function ImageField(props: ImageFieldProps): ReactElement {
  const {upload, isOptional, ...messages} = props;
  const {label} = messages;
  const {t} = useTranslation(['images', 'common']);
  const styles = useStyles();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const error = useErrorText(upload.error) ?? messages.error;
  const boxStyle = [styles.box, !!error && styles.invalid];

  function openSheet(): void {
    Keyboard.dismiss();
    setIsSheetOpen(true);
  }

  return (
    <FieldFrame
      {...messages}
      label={isOptional ? t('common:optional', {label}) : label}
      error={error}>
      {upload.status === 'empty' ? (
        <Touchable
          aria-label={t('field.addLabel', {label})}
          onPress={openSheet}
          style={[boxStyle, styles.empty]}>
          <IconTile name="camera-plus-outline" tone="green" size={PREVIEW_SIZE} />
          <Column fill>
            <AppText variant="rowTitle">{t('field.add')}</AppText>
            <AppText variant="caption">{t('field.addHint')}</AppText>
          </Column>
        </Touchable>
      ) : (
        <Row style={boxStyle}>
          {upload.imageId === null ? (
            <PickedImagePreview image={upload.pickedImage!} size={PREVIEW_SIZE} />
          ) : (
            <ImageThumbnail imageId={upload.imageId} label={label} size={PREVIEW_SIZE} />
          )}
          <UploadStatus upload={upload} />
          <Row>
            {hasErrorCode(upload.error, ...RETRYABLE_ERROR_CODES, 'rateLimited') ? (
              <IconButton
                icon="refresh"
                color="green"
                label={t('field.retry', {label})}
                onPress={upload.retry}
              />
            ) : (
              <IconButton
                icon="camera-retake-outline"
                color="muted"
                label={t('field.replace', {label})}
                onPress={openSheet}
              />
            )}
            <IconButton
              icon="trash-can-outline"
              color="muted"
              label={t('field.remove', {label})}
              onPress={upload.clear}
            />
          </Row>
        </Row>
      )}
      <ImageSourceSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        onPick={upload.start}
      />
    </FieldFrame>
  );
}

const useStyles = createThemedStyles(palette => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.sm,
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  empty: {borderStyle: 'dashed'},
  invalid: {borderColor: palette.tones.red.text},
}));
