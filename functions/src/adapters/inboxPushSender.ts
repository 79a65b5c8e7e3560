import {notificationPaths} from '@domain/documents/notification';
import {getDocumentPath} from '@domain/paths';
import type {Clock} from '@domain/time';
import type {PushSender} from '../core/dependencies';
import type {DocumentStore} from '../core/DocumentStore';

/** Delivers to the in-app notification list. It stores device tokens for a future push provider. */
export function createInboxPushSender(store: DocumentStore, clock: Clock): PushSender {
  return {
    async register(userId, token) {
      await store.set(`users/${userId}/devices/current`, {token, updatedAt: clock.now()});
    },
    async send(userId, title, body, {id, target}) {
      const path = getDocumentPath(notificationPaths.inbox(userId), id);
      await store.set(path, {id, title, body, target, createdAt: clock.now(), readAt: null});
    },
  };
}
