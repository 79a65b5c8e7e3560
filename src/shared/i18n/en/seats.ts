import type {SeatErrorCode} from '@domain/callables/seats';

export const seatsStrings = {};

export const seatErrorStrings: Record<SeatErrorCode, string> = {};
