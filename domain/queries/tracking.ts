import {trackingPaths, type TrackingLink} from '../documents/tracking';
import type {QuerySpec} from '../querySpec';

export function queryTrackingLink(token: string): QuerySpec<TrackingLink> {
  return {collection: trackingPaths.links, where: [['token', '==', token]], limit: 1};
}
