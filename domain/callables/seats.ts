export type SeatCallables = Record<never, never>;

export type SeatErrorCode = never;
