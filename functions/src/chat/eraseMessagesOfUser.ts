import {getCounterpartId} from '@domain/chatRules';
import {DELETED_USER_NAME} from '@domain/documents/accountDeletion';
import {chatPaths} from '@domain/documents/chat';
import {
  queryConversationsOfDriver,
  queryConversationsOfMember,
  queryMessagesFrom,
} from '@domain/queries/chat';
import type {ServerDependencies} from '../core/dependencies';
import type {DocumentStore} from '../core/DocumentStore';
import {processMatches} from '../core/processMatches';
import {clearUnreadCount, deleteMessageNotification} from './unreadMessages';

async function eraseFromConversation(
  store: DocumentStore,
  conversationId: string,
  userId: string,
): Promise<void> {
  await processMatches(store, queryMessagesFrom(conversationId, userId), message =>
    store.delete(chatPaths.message(conversationId, message.id)),
  );
  // The membership goes last, so that a second run still finds an unfinished conversation.
  await store.runTransaction(async transaction => {
    const path = chatPaths.conversation(conversationId);
    const conversation = await transaction.getRequired(path);
    const counterpartId = getCounterpartId(conversation, userId);
    transaction.update(path, {
      memberIds: conversation.memberIds.filter(memberId => memberId !== userId),
      names: {...conversation.names, [userId]: DELETED_USER_NAME},
      vehicleDescription: conversation.driverId === userId ? '' : conversation.vehicleDescription,
      typing: {},
      readOnlyAt: Math.min(conversation.readOnlyAt ?? transaction.now, transaction.now),
    });
    await clearUnreadCount(transaction, counterpartId, conversationId);
    deleteMessageNotification(transaction, counterpartId, conversationId);
  });
}

/**
 * For account deletion: deletes the user's messages and the notifications that quote them, removes
 * their name and vehicle, and closes their conversations. It is safe to run twice.
 */
export async function eraseMessagesOfUser(
  {store}: ServerDependencies,
  userId: string,
): Promise<void> {
  for (const spec of [queryConversationsOfDriver(userId), queryConversationsOfMember(userId)]) {
    await processMatches(store, spec, ({id}) => eraseFromConversation(store, id, userId));
  }
  await store.delete(chatPaths.unreadSummary(userId));
}
