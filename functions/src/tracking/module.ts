import type {TrackingCallables} from '@domain/callables/tracking';
import type {ServerModule} from '../core/serverModule';

export const trackingModule: ServerModule<TrackingCallables> = {callables: {}};
