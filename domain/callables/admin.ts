export type AdminCallables = Record<never, never>;

export type AdminErrorCode = never;
