export type ImageCallables = Record<never, never>;

export type ImageErrorCode = never;
