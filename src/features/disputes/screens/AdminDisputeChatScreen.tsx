import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Message} from '@domain/documents/chat';
import {ImageThumbnail} from '@/features/images';
import {
  AppText,
  Column,
  createThemedStyles,
  InlineNotice,
  PagedList,
  radii,
  Screen,
  space,
} from '@/shared/design-system';
import {useServerData} from '@/shared/firebase';
import type {ScreenProps} from '@/shared/navigation';
import {useCaseFormatters} from '../hooks/useCaseFormatters';

function MessageContent({message, name}: {message: Message; name: string}): ReactElement {
  const {t} = useTranslation('disputes');
  switch (message.kind) {
    case 'text':
      return <AppText color="heading">{message.body}</AppText>;
    case 'image':
      return (
        <ImageThumbnail
          imageId={message.imageId}
          label={t('admin.chat.photo', {name})}
          size={160}
        />
      );
    case 'location':
      return (
        <AppText>
          {message.landmarkName === null
            ? t('admin.chat.location')
            : t('admin.chat.locationNear', {landmark: message.landmarkName})}
        </AppText>
      );
  }
}

export function AdminDisputeChatScreen({route}: ScreenProps<'AdminDisputeChat'>): ReactElement {
  const {t} = useTranslation('disputes');
  const styles = useStyles();
  const {campusId, disputeId, payerId, names} = route.params;
  const {formatDayAndTime} = useCaseFormatters(campusId);
  const evidence = useServerData('getDisputeEvidence', {campusId, disputeId});
  const messages = {...evidence, data: evidence.data?.messages, hasMore: false, loadMore() {}};

  function renderMessage(message: Message): ReactElement {
    const name = names[message.senderId] ?? t('admin.role.formerDriver');
    const isPayer = message.senderId === payerId;
    return (
      <Column gap="xs" align={isPayer ? 'flex-start' : 'flex-end'}>
        <AppText variant="small">{`${name} · ${formatDayAndTime(message.sentAt)}`}</AppText>
        <Column style={[styles.bubble, !isPayer && styles.driverBubble]}>
          <MessageContent message={message} name={name} />
        </Column>
      </Column>
    );
  }

  return (
    <Screen isFixed isPlain title={t('admin.chat.title')} subtitle={t('admin.chat.audited')}>
      <PagedList
        resource={messages}
        header={
          evidence.data?.isTruncated ? <InlineNotice text={t('admin.chat.truncated')} /> : undefined
        }
        empty={{
          icon: 'message-text-outline',
          tone: 'blue',
          title: t('admin.chat.emptyTitle'),
          body: t('admin.chat.emptyBody'),
        }}
        renderItem={renderMessage}
      />
    </Screen>
  );
}

const useStyles = createThemedStyles(palette => ({
  bubble: {
    maxWidth: '85%',
    padding: space.md,
    borderRadius: radii.card,
    backgroundColor: palette.fill,
  },
  driverBubble: {backgroundColor: palette.tones.green.tint},
}));
