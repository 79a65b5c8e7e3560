import {
  doc,
  getDocFromServer,
  serverTimestamp,
  setDoc,
  type DocumentSnapshot,
  type Firestore,
  type FirestoreError,
} from 'firebase/firestore';
import {chatPaths, type Conversation} from '@domain/documents/chat';
import {OyenkoError} from '@domain/errors';
import {storePickedImage} from '@/features/images';
import {convertFirestoreError, decodeSnapshot, type ServerClient} from '@/shared/firebase';
import type {MessageTransport, OutgoingMessage} from './MessageOutbox';

function throwConverted(error: FirestoreError): never {
  throw convertFirestoreError(error);
}

/** Resolves when the message is already stored, and rejects with the reason otherwise. */
async function resolveDeniedWrite(
  firestore: Firestore,
  {id, conversationId}: OutgoingMessage,
): Promise<void> {
  const readDocument = (path: string): Promise<DocumentSnapshot> =>
    getDocFromServer(doc(firestore, path)).catch(throwConverted);
  // The rules deny a second write of a message whose first acknowledgement was lost.
  if ((await readDocument(chatPaths.message(conversationId, id))).exists()) {
    return;
  }
  const snapshot = await readDocument(chatPaths.conversation(conversationId));
  const isActive = decodeSnapshot<Conversation>(snapshot)?.readOnlyAt === null;
  throw new OyenkoError(
    isActive ? 'invalidRequest' : 'conversationClosed',
    `The rules denied message ${id} in conversation ${conversationId}.`,
  );
}

export function createMessageTransport(environment: {
  firestore: Firestore;
  server: ServerClient;
  senderId: string;
}): MessageTransport {
  const {firestore, server, senderId} = environment;
  return {
    storeImage: (imageId, image) => storePickedImage(server, imageId, image),
    attachImage: (conversationId, imageId) =>
      server.call('attachChatImage', {conversationId, imageId}),
    writeMessage(message) {
      const {id, conversationId, content} = message;
      return setDoc(doc(firestore, chatPaths.message(conversationId, id)), {
        ...content,
        id,
        conversationId,
        senderId,
        sentAt: serverTimestamp(),
        readAt: null,
      }).catch((error: FirestoreError) =>
        error.code === 'permission-denied'
          ? resolveDeniedWrite(firestore, message)
          : throwConverted(error),
      );
    },
  };
}
