import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText, Column, createThemedStyles, radii, space} from '@/shared/design-system';
import {useFormatters} from '@/shared/formatting';
import type {ThreadItem} from '../data/threadItems';
import {DeliveryStatus, RefusalNotice} from './DeliveryStatus';
import {LocationBubble} from './LocationBubble';
import {PhotoBubble} from './PhotoBubble';
import {ThreadNote} from './ThreadNotes';

interface MessageRowProps {
  item: ThreadItem;
  /** The other party's name, for screen readers. */
  senderName: string;
}

function MessageBubble({item, senderName}: MessageRowProps): ReactElement {
  const {content, status, outboxEntry} = item;
  const {t} = useTranslation('chat');
  const styles = useStyles();
  const isOwn = status !== 'received';
  const sender = isOwn ? t('you') : senderName;
  switch (content.kind) {
    case 'image':
      return (
        <PhotoBubble
          imageId={content.imageId}
          label={isOwn ? t('photo.own') : t('photo.received', {name: senderName})}
          outboxEntry={outboxEntry}
        />
      );
    case 'location':
      return <LocationBubble location={content} sender={sender} />;
    case 'text':
      return (
        <View
          accessible
          role="group"
          aria-label={`${sender}: ${content.body}`}
          style={[styles.bubble, isOwn ? styles.ownBubble : styles.receivedBubble]}>
          <AppText selectable variant="input" color={isOwn ? 'onPrimary' : 'heading'}>
            {content.body}
          </AppText>
        </View>
      );
  }
}

export const MessageRow = memo(function MessageRow(props: MessageRowProps): ReactElement {
  const {item} = props;
  const {formatDay} = useFormatters();
  const styles = useStyles();
  return (
    <View style={item.isFirstOfGroup ? styles.groupStart : styles.groupContinuation}>
      {item.isFirstOfDay && <ThreadNote text={formatDay(item.sentAt)} />}
      <Column gap="xs" align={item.status === 'received' ? 'flex-start' : 'flex-end'}>
        <MessageBubble {...props} />
        {item.isLastOfGroup && <DeliveryStatus item={item} />}
        {item.outboxEntry?.refusal && <RefusalNotice entry={item.outboxEntry} />}
      </Column>
    </View>
  );
});

const useStyles = createThemedStyles(palette => ({
  groupStart: {paddingTop: space.sm},
  groupContinuation: {paddingTop: space.xs},
  bubble: {
    maxWidth: '80%',
    paddingHorizontal: space.md + 2,
    paddingVertical: space.sm,
    borderRadius: radii.card,
    borderWidth: 1,
  },
  ownBubble: {
    borderTopRightRadius: space.xs,
    borderColor: palette.primary,
    backgroundColor: palette.primary,
  },
  receivedBubble: {
    borderTopLeftRadius: space.xs,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
}));
