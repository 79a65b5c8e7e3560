import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import {useDependencies} from '@/di';
import {
  AppText,
  createThemedStyles,
  IconTile,
  InlineNotice,
  radii,
  Row,
  space,
  Touchable,
  usePalette,
  type IconName,
  type Tone,
} from '@/shared/design-system';
import {useLocationShare} from '../hooks/useLocationShare';

interface TrayOptionProps {
  icon: IconName;
  tone: Tone;
  label: string;
  isPending?: boolean;
  onPress: () => unknown;
}

function TrayOption({icon, tone, label, isPending, onPress}: TrayOptionProps): ReactElement {
  const styles = useStyles();
  const color = usePalette().tones[tone].text;
  return (
    <Touchable aria-busy={isPending} disabled={isPending} onPress={onPress} style={styles.option}>
      {isPending ? (
        <ActivityIndicator aria-hidden color={color} style={styles.spinner} />
      ) : (
        <IconTile name={icon} tone={tone} />
      )}
      <AppText variant="label" align="center">
        {label}
      </AppText>
    </Touchable>
  );
}

interface AttachmentTrayProps {
  conversationId: string;
  onChoosePhoto: () => void;
  onLocationQueued: () => void;
}

export function AttachmentTray(props: AttachmentTrayProps): ReactElement {
  const {t} = useTranslation(['chat', 'common']);
  const {system} = useDependencies();
  const share = useLocationShare(props.conversationId, props.onLocationQueued);
  const settingsAction = {label: t('common:openSettings'), onPress: system.openSettings};
  return (
    <>
      {share.error && <InlineNotice tone="red" text={t('composer.notSaved')} />}
      {share.problem && (
        <InlineNotice
          tone="red"
          text={t(`location.problem.${share.problem}`)}
          action={share.problem === 'blocked' ? settingsAction : undefined}
        />
      )}
      <Row gap="md" align="stretch">
        <TrayOption
          icon="camera-outline"
          tone="purple"
          label={t('tray.photo')}
          onPress={props.onChoosePhoto}
        />
        <TrayOption
          icon="map-marker-outline"
          tone="green"
          label={t(share.isPending ? 'tray.locating' : 'tray.location')}
          isPending={share.isPending}
          onPress={share.run}
        />
      </Row>
    </>
  );
}

const useStyles = createThemedStyles(palette => ({
  option: {
    flex: 1,
    alignItems: 'center',
    gap: space.sm,
    padding: space.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: palette.border,
  },
  spinner: {height: 40},
}));
