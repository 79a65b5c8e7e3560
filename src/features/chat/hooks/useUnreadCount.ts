import type {BookingReference} from '@domain/documents/booking';
import {chatPaths} from '@domain/documents/chat';
import {useAccount} from '@/shared/account';
import {useDocument} from '@/shared/firebase';

/** The unread messages of a booking. All callers share one listener on one document. */
export function useUnreadCount({refType, refId}: BookingReference): number {
  const {data} = useDocument(chatPaths.unreadSummary(useAccount().user.id), {isCached: true});
  const entry = data?.conversations.find(
    unread => unread.refType === refType && unread.refId === refId,
  );
  return entry?.messageIds.length ?? 0;
}
