import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, TextInput} from 'react-native';
import {TEXT_LIMITS} from '@domain/text';
import type {PickedImage} from '@/di';
import {ImageSourceSheet, PickedImagePreview} from '@/features/images';
import {
  AppText,
  Column,
  createThemedStyles,
  DiscardGuard,
  IconButton,
  InlineNotice,
  MAX_FONT_SCALE,
  radii,
  Row,
  sizes,
  space,
  textVariants,
  useIsDark,
  usePalette,
} from '@/shared/design-system';
import {useComposer} from '../hooks/useComposer';
import {AttachmentTray} from './AttachmentTray';

/** The character count shows once the draft is this long. */
const COUNTER_THRESHOLD = TEXT_LIMITS.message - 200;

function PickedPhoto({image, onRemove}: {image: PickedImage; onRemove(): void}): ReactElement {
  const {t} = useTranslation('chat');
  return (
    <Row gap="md">
      <PickedImagePreview image={image} />
      <Column fill>
        <AppText variant="label">{t('composer.photoReady')}</AppText>
        <AppText variant="caption">{t('composer.photoHint')}</AppText>
      </Column>
      <IconButton icon="close" color="muted" label={t('composer.removePhoto')} onPress={onRemove} />
    </Row>
  );
}

export function MessageComposer(props: {
  conversationId: string;
  placeholder: string;
}): ReactElement {
  const {conversationId, placeholder} = props;
  const {t} = useTranslation('chat');
  const styles = useStyles();
  const palette = usePalette();
  const isDark = useIsDark();
  const {draft, changeDraft, image, setImage, canSend, send} = useComposer(conversationId);
  const [openPanel, setOpenPanel] = useState<'tray' | 'imageSource' | null>(null);
  const isTrayOpen = openPanel === 'tray';
  const closePanel = (): void => setOpenPanel(null);

  function openTray(): void {
    Keyboard.dismiss();
    setOpenPanel('tray');
  }

  return (
    <>
      {send.error && <InlineNotice tone="red" text={t('composer.notSaved')} />}
      {image && <PickedPhoto image={image} onRemove={() => setImage(null)} />}
      <Row gap="sm" align="flex-end" style={styles.inputRow}>
        <IconButton
          icon={isTrayOpen ? 'close-circle-outline' : 'plus-circle-outline'}
          color="body"
          label={t(isTrayOpen ? 'tray.close' : 'tray.open')}
          onPress={isTrayOpen ? closePanel : openTray}
        />
        <TextInput
          multiline
          aria-label={t('composer.label')}
          placeholder={placeholder}
          placeholderTextColor={palette.muted}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          maxLength={TEXT_LIMITS.message}
          value={draft}
          onChangeText={changeDraft}
          onFocus={() => isTrayOpen && closePanel()}
          style={styles.input}
        />
        <IconButton
          icon="send"
          variant="primary"
          label={t('composer.send')}
          isDisabled={!canSend}
          onPress={send.run}
        />
      </Row>
      {draft.length >= COUNTER_THRESHOLD && (
        <AppText variant="small" align="right">
          {t('composer.remaining', {count: TEXT_LIMITS.message - draft.length})}
        </AppText>
      )}
      {isTrayOpen && (
        <AttachmentTray
          conversationId={conversationId}
          onChoosePhoto={() => setOpenPanel('imageSource')}
          onLocationQueued={closePanel}
        />
      )}
      <ImageSourceSheet
        isOpen={openPanel === 'imageSource'}
        onClose={closePanel}
        onPick={setImage}
      />
      <DiscardGuard hasUnsavedInput={image !== null} />
    </>
  );
}

const useStyles = createThemedStyles(palette => ({
  // The attach button's touch target is wider than its icon, which lines up with the gutter.
  inputRow: {marginLeft: -space.sm},
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    maxHeight: 120,
    paddingHorizontal: space.lg,
    // iOS ignores `paddingVertical` in a multiline input.
    paddingTop: space.md,
    paddingBottom: space.md,
    borderRadius: radii.panel,
    fontSize: textVariants.input.fontSize,
    color: palette.heading,
    backgroundColor: palette.fill,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
