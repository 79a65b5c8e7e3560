import type {CollectionPath} from '../paths';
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
}

export const notificationPaths = {
  inbox: (userId: string): CollectionPath<InboxNotification> => `users/${userId}/notifications`,
};
