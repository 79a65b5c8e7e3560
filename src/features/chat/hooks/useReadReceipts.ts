import {useEffect} from 'react';
import {useIsFocused} from '@react-navigation/native';
import {hasErrorCode} from '@domain/errors';
import {SECOND_MS} from '@domain/time';
import {useDependencies} from '@/di';
import {RETRYABLE_ERROR_CODES} from '@/shared/firebase';
import {useIsOnline, useServices} from '@/shared/services';
import {useIsAppActive} from '@/shared/state/useIsAppActive';
import {useUnreadSummary} from './useUnreadCount';
import type {Thread} from './useThread';

const RETRY_DELAY_MS = 5 * SECOND_MS;

/** Reports the conversation as read whenever it has unread messages and the user can see its end. */
export function useReadReceipts(thread: Thread, isEndVisible: boolean): void {
  const {conversationId, messages, unreadMessages} = thread;
  const {crashReporter} = useDependencies();
  const {server} = useServices();
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const isOnline = useIsOnline();
  const isWatched = isEndVisible && isFocused && isAppActive && isOnline && !messages.isStale;
  // The summary also covers an unread message that is older than the loaded page.
  const summaryEntry = useUnreadSummary().find(entry => entry.conversationId === conversationId);
  const newestUnreadId = unreadMessages[0]?.id ?? summaryEntry?.messageIds[0];

  useEffect(() => {
    if (!isWatched || newestUnreadId === undefined) {
      return;
    }
    let isCurrent = true;
    let retryTimeout: ReturnType<typeof setTimeout> | undefined;
    function markRead(): void {
      server.call('markConversationRead', {conversationId}).catch(error => {
        if (hasErrorCode(error, 'internal')) {
          crashReporter.recordError(error, 'markConversationRead');
        }
        if (isCurrent && hasErrorCode(error, ...RETRYABLE_ERROR_CODES)) {
          retryTimeout = setTimeout(markRead, RETRY_DELAY_MS);
        }
      });
    }
    markRead();
    return () => {
      isCurrent = false;
      clearTimeout(retryTimeout);
    };
  }, [server, crashReporter, conversationId, isWatched, newestUnreadId]);
}
