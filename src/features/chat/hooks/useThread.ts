import {useEffect, useMemo} from 'react';
import {getCounterpartId} from '@domain/chatRules';
import {chatPaths, type Conversation, type Message} from '@domain/documents/chat';
import {hasErrorCode} from '@domain/errors';
import {queryMessages} from '@domain/queries/chat';
import {useAccount} from '@/shared/account';
import {useDocument, useQuery, type PagedResource} from '@/shared/firebase';
import {useObservable} from '@/shared/state/ObservableValue';
import {useOutbox} from '../ChatProvider';
import {groupMessages, mergeWithOutbox, type ThreadItem} from '../data/threadItems';
import {useHasPassed} from './useHasPassed';

export interface Thread {
  conversationId: string;
  /** Null until it has loaded. Messages can be queued without it. */
  conversation: Conversation | null;
  counterpart: {name: string; isMember: boolean; isTyping: boolean} | null;
  role: 'driver' | 'customer';
  isAccessDenied: boolean;
  isReadOnly: boolean;
  messages: PagedResource<Message>;
  hasEarlierMessages: boolean;
  /** The stored and the outgoing messages, newest first. */
  items: ThreadItem[];
  /** The other party's loaded messages that have no read receipt, newest first. */
  unreadMessages: Message[];
}

export function useThread(conversationId: string): Thread {
  const {user, campus} = useAccount();
  const outbox = useOutbox();
  const allEntries = useObservable(outbox);
  const document = useDocument(chatPaths.conversation(conversationId), {isCached: true});
  const spec = queryMessages(conversationId);
  const messages = useQuery(spec, {isCached: true});
  const conversation = document.data ?? null;
  const storedMessages = useMemo(() => messages.data ?? [], [messages.data]);
  const entries = useMemo(
    () => allEntries.filter(entry => entry.conversationId === conversationId),
    [allEntries, conversationId],
  );

  // A connected listener includes every acknowledged write, so those entries can be removed.
  useEffect(() => {
    if (!messages.isStale) {
      entries.filter(({status}) => status === 'sent').forEach(({id}) => outbox.remove(id));
    }
  }, [outbox, entries, messages.isStale]);

  // `hasMore` describes a connected listener; a full cached page also implies earlier messages.
  const isCachedPageFull = messages.isStale && storedMessages.length === spec.limit;
  const hasEarlierMessages = messages.hasMore || isCachedPageFull;
  const startedAt = hasEarlierMessages ? undefined : conversation?.createdAt;
  const items = useMemo(
    () =>
      groupMessages(mergeWithOutbox(storedMessages, entries, user.id), campus.timeZone, startedAt),
    [storedMessages, entries, user.id, campus.timeZone, startedAt],
  );

  const counterpartId = conversation ? getCounterpartId(conversation, user.id) : '';
  const typing = document.isStale ? undefined : conversation?.typing[counterpartId];
  const hasTypingExpired = useHasPassed(typing?.expiresAt ?? null);
  const isDriver = conversation ? conversation.driverId === user.id : user.mode === 'driver';

  return {
    conversationId,
    conversation,
    counterpart: conversation && {
      name: conversation.names[counterpartId]!,
      isMember: conversation.memberIds.includes(counterpartId),
      isTyping: !!typing && !hasTypingExpired && !items.some(({id}) => id === typing.messageId),
    },
    role: isDriver ? 'driver' : 'customer',
    isAccessDenied: hasErrorCode(document.error, 'permissionDenied'),
    isReadOnly: useHasPassed(conversation?.readOnlyAt ?? null),
    messages,
    hasEarlierMessages,
    items,
    unreadMessages: storedMessages.filter(
      ({senderId, readAt}) => senderId !== user.id && readAt === null,
    ),
  };
}
