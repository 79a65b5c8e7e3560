import {notificationPaths} from '@domain/documents/notification';
import {DAY_MS, type Clock} from '@domain/time';
import type {PushSender} from '../core/dependencies';
import type {DocumentStore} from '../core/DocumentStore';

const RETENTION_MS = 90 * DAY_MS;

/** Delivers to the in-app notification list. It stores device tokens for a future push provider. */
export function createInboxPushSender(store: DocumentStore, clock: Clock): PushSender {
  return {
    async register(userId, token) {
      await store.set(notificationPaths.device(userId), {token, updatedAt: clock.now()});
    },
    async send(userId, title, body, {id, target}) {
      const now = clock.now();
      await store.set(notificationPaths.notification(userId, id), {
        id,
        title,
        body,
        target,
        createdAt: now,
        readAt: null,
        expiresAt: now + RETENTION_MS,
      });
    },
  };
}
