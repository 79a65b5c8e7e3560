export type DisputeCallables = Record<never, never>;

export type DisputeErrorCode = never;
