import type {LatLng} from '../geography';
import type {CollectionPath, DocumentPath} from '../paths';
import type {EpochMs} from '../time';
import type {BookingReference} from './booking';

export interface TypingState {
  /** The id that the draft will be sent with. The state ends when that message arrives. */
  messageId: string;
  expiresAt: EpochMs;
}

export interface Conversation extends BookingReference {
  id: string;
  campusId: string;
  /** The users who can read it. A driver who gives the trip up is removed. */
  memberIds: string[];
  /** The abbreviated name of each party, by uid. */
  names: Record<string, string>;
  driverId: string;
  /** Such as `Yellow TVS King · KJA-482XY`. */
  vehicleDescription: string;
  routeDescription: string;
  /** By uid. */
  typing: Record<string, TypingState>;
  /** Null while the booking is active. */
  readOnlyAt: EpochMs | null;
  createdAt: EpochMs;
}

export interface SharedLocation extends LatLng {
  /** The nearest landmark; null when none is near. */
  landmarkName: string | null;
}

export type MessageContent =
  | {kind: 'text'; body: string}
  | {kind: 'image'; imageId: string}
  | ({kind: 'location'} & SharedLocation);

/** The sender creates it, and only the server changes it afterwards. */
export type Message = MessageContent & {
  id: string;
  conversationId: string;
  senderId: string;
  sentAt: EpochMs;
  readAt: EpochMs | null;
};

export interface UnreadConversation extends BookingReference {
  conversationId: string;
  /** Ids rather than a count, so that a repeated trigger event counts once. */
  messageIds: string[];
}

/** All of a user's unread messages in one document, so that every badge shares one read. */
export interface UnreadSummary {
  /** Newest first. */
  conversations: UnreadConversation[];
}

export const chatPaths = {
  conversations: 'conversations' as CollectionPath<Conversation>,
  conversation: (conversationId: string): DocumentPath<Conversation> =>
    `conversations/${conversationId}`,
  messages: (conversationId: string): CollectionPath<Message> =>
    `conversations/${conversationId}/messages`,
  message: (conversationId: string, messageId: string): DocumentPath<Message> =>
    `conversations/${conversationId}/messages/${messageId}`,
  unreadSummary: (userId: string): DocumentPath<UnreadSummary> => `users/${userId}/chat/unread`,
};
