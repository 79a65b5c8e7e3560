import {chatPaths, type Conversation, type UnreadConversation} from '@domain/documents/chat';
import {notificationPaths} from '@domain/documents/notification';
import type {StoreTransaction} from '../core/StoreTransaction';

// Together they bound the summary document at about 110 KB.
const MAX_CONVERSATION_COUNT = 50;
const MAX_MESSAGE_COUNT = 99;

/** A conversation has one notification, which each new message replaces. */
export function getMessageNotificationId(conversationId: string): string {
  return `chat-${conversationId}`;
}

async function splitUnreadSummary(
  transaction: StoreTransaction,
  userId: string,
  conversationId: string,
): Promise<{entry: UnreadConversation | undefined; otherEntries: UnreadConversation[]}> {
  const entries = (await transaction.get(chatPaths.unreadSummary(userId)))?.conversations ?? [];
  return {
    entry: entries.find(entry => entry.conversationId === conversationId),
    otherEntries: entries.filter(entry => entry.conversationId !== conversationId),
  };
}

/** Returns the conversation's new unread count, or null when `messageId` was already counted. */
export async function addUnreadMessage(
  transaction: StoreTransaction,
  userId: string,
  {id: conversationId, refType, refId}: Conversation,
  messageId: string,
): Promise<number | null> {
  const {entry, otherEntries} = await splitUnreadSummary(transaction, userId, conversationId);
  if (entry?.messageIds.includes(messageId)) {
    return null;
  }
  const messageIds = [messageId, ...(entry?.messageIds ?? [])].slice(0, MAX_MESSAGE_COUNT);
  const conversations = [{conversationId, refType, refId, messageIds}, ...otherEntries];
  transaction.set(chatPaths.unreadSummary(userId), {
    conversations: conversations.slice(0, MAX_CONVERSATION_COUNT),
  });
  return messageIds.length;
}

/** Removes the unread count of `userId` for the conversation. */
export async function clearUnreadCount(
  transaction: StoreTransaction,
  userId: string,
  conversationId: string,
): Promise<void> {
  const {entry, otherEntries} = await splitUnreadSummary(transaction, userId, conversationId);
  if (entry) {
    transaction.set(chatPaths.unreadSummary(userId), {conversations: otherEntries});
  }
}

export function deleteMessageNotification(
  transaction: StoreTransaction,
  userId: string,
  conversationId: string,
): void {
  const notificationId = getMessageNotificationId(conversationId);
  transaction.delete(notificationPaths.notification(userId, notificationId));
}
