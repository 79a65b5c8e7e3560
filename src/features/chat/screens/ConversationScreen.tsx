import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {getFirstName} from '@domain/text';
import {Avatar, EmptyState, InlineNotice, Screen, space} from '@/shared/design-system';
import {useAppNavigation, type ScreenProps} from '@/shared/navigation';
import {ConversationMenu} from '../components/ConversationMenu';
import {MessageComposer} from '../components/MessageComposer';
import {QuickReplies} from '../components/QuickReplies';
import {ThreadList} from '../components/ThreadList';
import {ThreadStatus} from '../components/ThreadNotes';
import {useThread} from '../hooks/useThread';

function UnavailableConversation(): ReactElement {
  const {t} = useTranslation('chat');
  const navigation = useAppNavigation();
  return (
    <Screen title={t('title')}>
      <EmptyState
        icon="message-lock-outline"
        tone="neutral"
        title={t('unavailable.title')}
        body={t('unavailable.body')}
        action={{label: t('unavailable.action'), variant: 'secondary', onPress: navigation.goBack}}
      />
    </Screen>
  );
}

function OpenConversation({conversationId}: {conversationId: string}): ReactElement {
  const {t} = useTranslation('chat');
  const thread = useThread(conversationId);
  const {conversation, counterpart, role, isReadOnly} = thread;
  if (thread.isAccessDenied) {
    return <UnavailableConversation />;
  }

  const vehicle = role === 'customer' ? conversation?.vehicleDescription : undefined;
  const footer = isReadOnly ? (
    <InlineNotice
      icon="lock-outline"
      title={t('readOnly.title')}
      text={t(counterpart?.isMember ? 'readOnly.expired' : 'readOnly.counterpartLeft')}
    />
  ) : (
    <MessageComposer
      conversationId={conversationId}
      placeholder={
        counterpart
          ? t('composer.placeholder', {name: getFirstName(counterpart.name)})
          : t('composer.label')
      }
    />
  );
  const avatar = counterpart && (
    <View style={{marginRight: space.sm}}>
      <Avatar name={counterpart.name} size={40} />
    </View>
  );

  return (
    <Screen
      isFixed
      title={counterpart?.name ?? t('title')}
      subtitle={vehicle || conversation?.routeDescription}
      headerLeading={avatar}
      headerAction={conversation && <ConversationMenu conversation={conversation} role={role} />}
      offlineText={isReadOnly ? undefined : t('offline')}
      footer={footer}>
      <ThreadList thread={thread} />
      {!isReadOnly && <ThreadStatus thread={thread} />}
      {!isReadOnly && <QuickReplies thread={thread} />}
    </Screen>
  );
}

export function ConversationScreen({route}: ScreenProps<'Chat'>): ReactElement {
  const {conversationId} = route.params;
  // A notification can point this screen at another conversation, which must start with no state.
  return <OpenConversation key={conversationId} conversationId={conversationId} />;
}
