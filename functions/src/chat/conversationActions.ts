import type {CallableRequest} from '@domain/callables';
import {getCounterpartId, isConversationReadOnly, TYPING_TIMEOUT_MS} from '@domain/chatRules';
import {chatPaths, type Conversation} from '@domain/documents/chat';
import {OyenkoError} from '@domain/errors';
import {queryUnreadMessagesFrom} from '@domain/queries/chat';
import type {ServerDependencies} from '../core/dependencies';
import type {Caller} from '../core/serverModule';
import type {StoreTransaction} from '../core/StoreTransaction';
import {attachImage} from '../images/imageAccess';
import {clearUnreadCount, deleteMessageNotification} from './unreadMessages';

async function getMemberConversation(
  transaction: StoreTransaction,
  conversationId: string,
  userId: string,
): Promise<Conversation> {
  const conversation = await transaction.get(chatPaths.conversation(conversationId));
  if (!conversation?.memberIds.includes(userId)) {
    throw new OyenkoError('permissionDenied', `User ${userId} is no member of ${conversationId}.`);
  }
  return conversation;
}

async function getWritableConversation(
  transaction: StoreTransaction,
  conversationId: string,
  userId: string,
): Promise<Conversation> {
  const conversation = await getMemberConversation(transaction, conversationId, userId);
  if (isConversationReadOnly(conversation, transaction.now)) {
    throw new OyenkoError('conversationClosed', `Conversation ${conversationId} is read-only.`);
  }
  return conversation;
}

export function reportTyping(
  {store}: ServerDependencies,
  {userId}: Caller,
  {conversationId, messageId}: CallableRequest<'reportTyping'>,
): Promise<void> {
  return store.runTransaction(async transaction => {
    const {typing} = await getWritableConversation(transaction, conversationId, userId);
    transaction.update(chatPaths.conversation(conversationId), {
      typing: {...typing, [userId]: {messageId, expiresAt: transaction.now + TYPING_TIMEOUT_MS}},
    });
  });
}

export async function markConversationRead(
  {store}: ServerDependencies,
  {userId}: Caller,
  {conversationId}: CallableRequest<'markConversationRead'>,
): Promise<void> {
  let hasMore = true;
  while (hasMore) {
    hasMore = await store.runTransaction(async transaction => {
      const conversation = await getMemberConversation(transaction, conversationId, userId);
      const spec = queryUnreadMessagesFrom(conversationId, getCounterpartId(conversation, userId));
      const messages = await transaction.query(spec);
      for (const {id} of messages) {
        transaction.update(chatPaths.message(conversationId, id), {readAt: transaction.now});
      }
      await clearUnreadCount(transaction, userId, conversationId);
      deleteMessageNotification(transaction, userId, conversationId);
      return messages.length === spec.limit;
    });
  }
}

export function attachChatImage(
  {store}: ServerDependencies,
  {userId}: Caller,
  {conversationId, imageId}: CallableRequest<'attachChatImage'>,
): Promise<void> {
  return store.runTransaction(async transaction => {
    const conversation = await getWritableConversation(transaction, conversationId, userId);
    await attachImage(transaction, imageId, userId, {
      viewerIds: [getCounterpartId(conversation, userId)],
      isVisibleToAdmins: false,
    });
  });
}
