import type {InboxNotification} from '@domain/documents/notification';
import type {PushSender} from '../core/dependencies';
import type {StoreTransaction} from '../core/StoreTransaction';

export type NotificationContent = Pick<InboxNotification, 'id' | 'title' | 'body' | 'target'>;

/** Sends after the commit, so a failed notification neither fails nor repeats the operation. */
export function queueNotification(
  transaction: StoreTransaction,
  pushSender: PushSender,
  userId: string,
  {id, title, body, target}: NotificationContent,
): void {
  transaction.afterCommit(() => pushSender.send(userId, title, body, {id, target}));
}
