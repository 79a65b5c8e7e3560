import type {TrackingErrorCode} from '@domain/callables/tracking';

export const trackingStrings = {};

export const trackingErrorStrings: Record<TrackingErrorCode, string> = {};
