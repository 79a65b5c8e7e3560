import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {getFirstName} from '@domain/text';
import {AppText, createThemedStyles, Icon, radii, Row, space} from '@/shared/design-system';
import {useFormatters} from '@/shared/formatting';
import type {Thread} from '../hooks/useThread';

/** A centred line between messages, such as a date. */
export function ThreadNote({text}: {text: string}): ReactElement {
  return (
    <View style={useStyles().note}>
      <AppText variant="caption" color="body" align="center">
        {text}
      </AppText>
    </View>
  );
}

export function ThreadIntroduction({thread}: {thread: Thread}): ReactElement | null {
  const {conversation, counterpart, role} = thread;
  const {t} = useTranslation('chat');
  const {formatDayAndTime} = useFormatters();
  if (conversation === null || counterpart === null) {
    return null;
  }
  const name = getFirstName(counterpart.name);
  const event = t(`introduction.${role}.${conversation.refType}`, {name});
  return <ThreadNote text={`${event} · ${formatDayAndTime(conversation.createdAt)}`} />;
}

/** Below the newest message: the typing line, and when the conversation will close. */
export function ThreadStatus({thread}: {thread: Thread}): ReactElement {
  const {conversation, counterpart} = thread;
  const {t} = useTranslation('chat');
  const {formatDayAndTime} = useFormatters();
  const styles = useStyles();
  return (
    <View aria-live="polite" style={styles.status}>
      {counterpart?.isTyping && (
        <Row gap="sm" style={styles.typing}>
          <View style={styles.dots}>
            <Icon name="dots-horizontal" color="muted" />
          </View>
          <AppText fill variant="caption">
            {t('typing', {name: getFirstName(counterpart.name)})}
          </AppText>
        </Row>
      )}
      {!!conversation?.readOnlyAt && (
        <ThreadNote text={t('closesAt', {time: formatDayAndTime(conversation.readOnlyAt)})} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(palette => ({
  note: {
    alignSelf: 'center',
    marginVertical: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radii.card,
    backgroundColor: palette.fill,
  },
  status: {paddingHorizontal: space.lg},
  typing: {paddingBottom: space.xs},
  dots: {
    paddingHorizontal: space.sm,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
}));
