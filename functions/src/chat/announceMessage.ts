import {getCounterpartId} from '@domain/chatRules';
import {chatPaths, type Message} from '@domain/documents/chat';
import {normalizeLine} from '@domain/text';
import type {ServerDependencies} from '../core/dependencies';
import {queueNotification} from '../notifications/queueNotification';
import {
  addUnreadMessage,
  deleteMessageNotification,
  getMessageNotificationId,
} from './unreadMessages';

const MAX_PREVIEW_LENGTH = 120;

function createPreview(message: Message): string {
  switch (message.kind) {
    case 'image':
      return 'Sent a photo';
    case 'location':
      return 'Shared a location';
    case 'text': {
      // Split by code point, so that the cut cannot fall inside a surrogate pair.
      const characters = [...normalizeLine(message.body)];
      const ellipsis = characters.length > MAX_PREVIEW_LENGTH ? '…' : '';
      return characters.slice(0, MAX_PREVIEW_LENGTH).join('') + ellipsis;
    }
  }
}

/** Returns the recipient's uid, or null when there was nothing to announce. */
function countAndNotify(
  {store, pushSender}: ServerDependencies,
  conversationId: string,
  messageId: string,
): Promise<string | null> {
  return store.runTransaction(async transaction => {
    const message = await transaction.get(chatPaths.message(conversationId, messageId));
    if (message === null || message.readAt !== null) {
      return null;
    }
    const conversation = await transaction.getRequired(chatPaths.conversation(conversationId));
    const recipientId = getCounterpartId(conversation, message.senderId);
    if (![message.senderId, recipientId].every(id => conversation.memberIds.includes(id))) {
      return null;
    }
    const unreadCount = await addUnreadMessage(transaction, recipientId, conversation, messageId);
    if (unreadCount === null) {
      return null;
    }
    const senderName = conversation.names[message.senderId]!;
    queueNotification(transaction, pushSender, recipientId, {
      id: getMessageNotificationId(conversationId),
      title: `${unreadCount === 1 ? 'Message' : `${unreadCount} messages`} from ${senderName}`,
      body: createPreview(message),
      target: {screen: 'chat', conversationId},
    });
    return recipientId;
  });
}

/** Counts a new message as unread and notifies its recipient. A repeated call changes nothing. */
export async function announceMessage(
  dependencies: ServerDependencies,
  {conversationId, messageId}: Record<'conversationId' | 'messageId', string>,
): Promise<void> {
  const recipientId = await countAndNotify(dependencies, conversationId, messageId);
  if (recipientId === null) {
    return;
  }
  // The notification is sent after the commit, so an open chat can read the message before then.
  await dependencies.store.runTransaction(async transaction => {
    const summary = await transaction.get(chatPaths.unreadSummary(recipientId));
    if (!summary?.conversations.some(entry => entry.conversationId === conversationId)) {
      deleteMessageNotification(transaction, recipientId, conversationId);
    }
  });
}
