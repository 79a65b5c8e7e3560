import type {TripReference} from '../documents/trip';
import type {Call} from './common';

/** Only the trip's requester can call these. A trip has at most one link. */
export interface TrackingCallables {
  /** Returns the existing link if the trip has one. */
  createTrackingLink: Call<TripReference, {url: string}>;
  getTrackingLink: Call<TripReference, {url: string | null}>;
  revokeTrackingLink: Call<TripReference>;
}

export type TrackingErrorCode = 'tripEnded';
