import {chatPaths, type Conversation, type Message} from '../documents/chat';
import type {QuerySpec} from '../querySpec';

/** Newest first. */
export function queryMessages(conversationId: string): QuerySpec<Message> {
  return {collection: chatPaths.messages(conversationId), orderBy: ['sentAt', 'desc'], limit: 30};
}

export function queryMessagesFrom(
  conversationId: string,
  senderId: string,
  kind?: Message['kind'],
): QuerySpec<Message> {
  return {
    collection: chatPaths.messages(conversationId),
    where: [['senderId', '==', senderId]],
    optionalWhere: [['kind', '==', kind]],
    limit: 200,
  };
}

export function queryUnreadMessagesFrom(
  conversationId: string,
  senderId: string,
): QuerySpec<Message> {
  return {
    collection: chatPaths.messages(conversationId),
    where: [
      ['senderId', '==', senderId],
      ['readAt', '==', null],
    ],
    limit: 200,
  };
}

export function queryConversationsOfMember(userId: string): QuerySpec<Conversation> {
  return {
    collection: chatPaths.conversations,
    where: [['memberIds', 'array-contains', userId]],
    limit: 100,
  };
}

/** Includes the conversations that the driver was removed from. */
export function queryConversationsOfDriver(driverId: string): QuerySpec<Conversation> {
  return {collection: chatPaths.conversations, where: [['driverId', '==', driverId]], limit: 100};
}
