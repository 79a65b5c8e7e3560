import type {CollectionPath, DocumentPath} from '../paths';
import type {EpochMs} from '../time';
import type {TripReference} from './trip';

/** The screen that a notification opens. */
export type NotificationTarget =
  | ({screen: 'trip'} & TripReference)
  | {screen: 'chat'; conversationId: string}
  | {screen: 'transaction'; rowId: string}
  | {screen: 'ticket'; bookingId: string}
  | {screen: 'departure'; departureId: string}
  | {screen: 'dispute'; disputeId: string}
  | {screen: 'drive' | 'wallet' | 'account' | 'driverApplication'};

export interface InboxNotification {
  id: string;
  title: string;
  body: string;
  target: NotificationTarget;
  createdAt: EpochMs;
  readAt: EpochMs | null;
  /** A TTL policy deletes the notification at this time. */
  expiresAt: EpochMs;
}

/** Server only. */
export interface PushDevice {
  token: string;
  updatedAt: EpochMs;
}

export const notificationPaths = {
  inbox: (userId: string): CollectionPath<InboxNotification> => `users/${userId}/notifications`,
  notification: (userId: string, notificationId: string): DocumentPath<InboxNotification> =>
    `users/${userId}/notifications/${notificationId}`,
  device: (userId: string): DocumentPath<PushDevice> => `users/${userId}/devices/current`,
};
