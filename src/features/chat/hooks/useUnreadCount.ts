import type {BookingReference} from '@domain/documents/booking';
import {chatPaths, type UnreadConversation} from '@domain/documents/chat';
import {useAccount} from '@/shared/account';
import {useDocument} from '@/shared/firebase';

/** All callers share one listener on one document. */
export function useUnreadSummary(): UnreadConversation[] {
  const {data} = useDocument(chatPaths.unreadSummary(useAccount().user.id), {isCached: true});
  return data?.conversations ?? [];
}

/** The number of unread messages of a booking. */
export function useUnreadCount({refType, refId}: BookingReference): number {
  const entry = useUnreadSummary().find(item => item.refType === refType && item.refId === refId);
  return entry?.messageIds.length ?? 0;
}
