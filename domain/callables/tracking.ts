export type TrackingCallables = Record<never, never>;

export type TrackingErrorCode = never;
