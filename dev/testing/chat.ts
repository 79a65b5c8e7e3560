import {chatPaths, type MessageContent} from '../../domain/documents/chat';
import {queryMessages} from '../../domain/queries/chat';
import type {TestBackend} from './TestBackend';

/** An accepted ride and its conversation. */
export async function createConversation(backend: TestBackend) {
  const ride = await backend.createRide('accepted');
  const {conversationId} = await backend.getTrip(ride.trip);
  return {...ride, conversationId: conversationId!};
}

/** Writes the document that the sender's app would. The trigger fires only on the shared backend. */
export async function seedMessage(
  {store, dependencies}: TestBackend,
  conversationId: string,
  sender: {id: string},
  content: string | MessageContent,
  sentAt = dependencies.clock.now(),
) {
  const id = store.createId();
  await store.set(chatPaths.message(conversationId, id), {
    ...(typeof content === 'string' ? {kind: 'text', body: content} : content),
    id,
    conversationId,
    senderId: sender.id,
    sentAt,
    readAt: null,
  });
  return id;
}

/** The text of each stored message, or its kind when it has none. Oldest first. */
export async function getMessageTexts({store}: TestBackend, conversationId: string) {
  const messages = await store.query(queryMessages(conversationId));
  return messages.reverse().map(message => (message.kind === 'text' ? message.body : message.kind));
}
