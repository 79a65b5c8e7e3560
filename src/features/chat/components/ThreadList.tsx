import {useEffect, useRef, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, ScrollView, StyleSheet, View} from 'react-native';
import {
  Bone,
  Column,
  EmptyState,
  FloatingPill,
  InlineNotice,
  PendingState,
  Skeleton,
  space,
} from '@/shared/design-system';
import {useIsOnline} from '@/shared/services';
import type {ThreadItem} from '../data/threadItems';
import {useReadReceipts} from '../hooks/useReadReceipts';
import type {Thread} from '../hooks/useThread';
import {MessageRow} from './MessageRow';
import {ThreadIntroduction} from './ThreadNotes';

/** Within this many points of the newest message, the list follows new ones. */
const END_THRESHOLD = 80;

function BubblesSkeleton(): ReactElement {
  return (
    <Skeleton>
      <Bone height={40} width="62%" />
      <Column align="flex-end">
        <Bone height={40} width="48%" />
      </Column>
      <Bone height={60} width="70%" />
    </Skeleton>
  );
}

function EmptyThread({thread}: {thread: Thread}): ReactElement {
  const {t} = useTranslation('chat');
  const isOnline = useIsOnline();
  const {messages, isReadOnly} = thread;

  function renderState(): ReactElement {
    if (messages.data === undefined && isOnline) {
      const {error, retry} = messages;
      return <PendingState error={error} onRetry={retry} skeleton={<BubblesSkeleton />} />;
    }
    const state = messages.data === undefined ? 'offline' : isReadOnly ? 'closed' : 'open';
    return (
      <EmptyState
        icon={state === 'offline' ? 'wifi-off' : 'message-text-outline'}
        tone={state === 'open' ? 'green' : 'neutral'}
        title={t(`empty.${state}.title`)}
        body={t(`empty.${state}.body`)}
      />
    );
  }

  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.empty}>
      {renderState()}
    </ScrollView>
  );
}

/** Above the oldest loaded message: how the conversation began, or the state of the earlier pages. */
function ThreadStart({thread}: {thread: Thread}): ReactElement | null {
  const {t} = useTranslation(['chat', 'common']);
  const isOnline = useIsOnline();
  const {data, error, retry} = thread.messages;
  if (error) {
    const action = {label: t('common:retry'), onPress: retry};
    return <InlineNotice tone="red" text={t('loadFailed')} action={action} />;
  }
  if (thread.hasEarlierMessages || data === undefined) {
    return isOnline ? <BubblesSkeleton /> : null;
  }
  return <ThreadIntroduction thread={thread} />;
}

export function ThreadList({thread}: {thread: Thread}): ReactElement {
  const {items, messages, unreadMessages, counterpart} = thread;
  const {t} = useTranslation('chat');
  const listRef = useRef<FlatList<ThreadItem>>(null);
  const [isEndVisible, setIsEndVisible] = useState(true);
  useReadReceipts(thread, isEndVisible);

  const newestQueuedId = items[0]?.status === 'queued' ? items[0].id : null;
  useEffect(() => {
    if (newestQueuedId !== null) {
      listRef.current?.scrollToOffset({offset: 0});
    }
  }, [newestQueuedId]);

  if (items.length === 0) {
    return <EmptyThread thread={thread} />;
  }
  const count = unreadMessages.length;
  return (
    <Column fill>
      <FlatList
        ref={listRef}
        inverted
        tabIndex={0}
        testID="thread"
        data={items}
        keyExtractor={item => item.id}
        renderItem={({item}) => <MessageRow item={item} senderName={counterpart?.name ?? ''} />}
        initialNumToRender={12}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{
          minIndexForVisible: 0,
          autoscrollToTopThreshold: END_THRESHOLD,
        }}
        scrollEventThrottle={100}
        onScroll={({nativeEvent}) => setIsEndVisible(nativeEvent.contentOffset.y <= END_THRESHOLD)}
        onEndReached={messages.loadMore}
        onEndReachedThreshold={0.3}
        ListFooterComponent={<ThreadStart thread={thread} />}
        contentContainerStyle={styles.content}
      />
      {!isEndVisible && (
        <View style={styles.pill}>
          <FloatingPill
            icon="arrow-down"
            iconColor="green"
            label={count > 0 ? t('newMessages', {count}) : t('jumpToLatest')}
            onPress={() => listRef.current?.scrollToOffset({offset: 0})}
          />
        </View>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  content: {paddingHorizontal: space.lg, paddingVertical: space.sm},
  empty: {flexGrow: 1, justifyContent: 'flex-end', padding: space.lg},
  pill: {position: 'absolute', bottom: space.md, alignSelf: 'center'},
});
