export type AccountCallables = Record<never, never>;

export type AccountErrorCode = never;
