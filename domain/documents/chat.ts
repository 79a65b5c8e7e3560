import type {CollectionPath, DocumentPath} from '../paths';
import type {EpochMs} from '../time';
import type {BookingReference} from './booking';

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
  /** Null while the booking is active. */
  readOnlyAt: EpochMs | null;
  createdAt: EpochMs;
}

export const chatPaths = {
  conversations: 'conversations' as CollectionPath<Conversation>,
  conversation: (conversationId: string): DocumentPath<Conversation> =>
    `conversations/${conversationId}`,
};
