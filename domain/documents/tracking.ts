import type {CollectionPath, DocumentPath} from '../paths';
import type {EpochMs} from '../time';
import type {TripReference} from './trip';

/** Server only. */
export interface TrackingLink extends TripReference {
  token: string;
  /** When a TTL policy deletes the document. The link stops working earlier, after its trip. */
  expiresAt: EpochMs;
}

export const trackingPaths = {
  links: 'trackingTokens' as CollectionPath<TrackingLink>,
  link: (tripId: string): DocumentPath<TrackingLink> => `trackingTokens/${tripId}`,
};
