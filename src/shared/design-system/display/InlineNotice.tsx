import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import type {OyenkoError} from '@domain/errors';
import {useErrorText} from '../../i18n/useErrorText';
import {AppText} from '../basics/AppText';
import {Icon, type IconName} from '../basics/Icon';
import {Column, Row} from '../basics/Layout';
import {Touchable} from '../basics/Touchable';
import {usePalette} from '../theme';
import {radii, sizes, space, type Tone} from '../tokens';

interface NoticeProps {
  text: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: {label: string; onPress: () => unknown};
}

/** An inline message beside its cause. A red one is announced as an alert. */
export function InlineNotice({
  text,
  title,
  tone = 'neutral',
  icon,
  action,
}: NoticeProps): ReactElement {
  const isError = tone === 'red';
  return (
    <Row
      role={isError ? 'alert' : undefined}
      aria-live={isError ? 'assertive' : 'polite'}
      style={[styles.notice, {backgroundColor: usePalette().tones[tone].tint}]}>
      <Icon
        name={icon ?? (isError ? 'alert-circle-outline' : 'information-outline')}
        size={20}
        color={tone}
      />
      <Column fill style={styles.texts}>
        {title !== undefined && <AppText variant="label">{title}</AppText>}
        <AppText variant="caption" color={title === undefined ? tone : 'body'}>
          {text}
        </AppText>
      </Column>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <AppText variant="label" color={tone === 'neutral' ? 'green' : tone} align="right">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </Row>
  );
}

/** Renders nothing without an error. */
export function ErrorNotice({error}: {error: OyenkoError | null | undefined}): ReactElement | null {
  const text = useErrorText(error);
  return text === undefined ? null : <InlineNotice tone="red" text={text} />;
}

const styles = StyleSheet.create({
  notice: {gap: space.sm + 2, paddingHorizontal: space.md, borderRadius: radii.tile},
  texts: {paddingVertical: space.sm + 2},
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '35%',
    justifyContent: 'center',
  },
});
