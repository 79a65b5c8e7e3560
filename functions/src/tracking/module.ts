import type {TrackingCallables} from '@domain/callables/tracking';
import type {ServerModule} from '../core/serverModule';
import {tripReferenceSchema as schema} from '../trips/module';
import {createTrackingLink, getTrackingLink, revokeTrackingLink} from './trackingLinks';
import {trackTrip} from './trackTrip';

export const trackingModule: ServerModule<TrackingCallables> = {
  callables: {
    createTrackingLink: {access: 'user', schema, handler: createTrackingLink},
    getTrackingLink: {access: 'user', schema, handler: getTrackingLink},
    revokeTrackingLink: {access: 'user', schema, handler: revokeTrackingLink},
  },
  endpoints: {trackTrip},
};
