export type ChatCallables = Record<never, never>;

export type ChatErrorCode = never;
