import {notificationPaths, type InboxNotification} from '../documents/notification';
import type {QuerySpec} from '../querySpec';

export function queryNotifications(userId: string): QuerySpec<InboxNotification> {
  return {collection: notificationPaths.inbox(userId), orderBy: ['createdAt', 'desc'], limit: 20};
}

/** Read at every launch. The badge shows a full page as `5+`, so a larger one would add nothing. */
export function queryUnreadNotifications(userId: string): QuerySpec<InboxNotification> {
  return {...queryNotifications(userId), where: [['readAt', '==', null]], limit: 5};
}
