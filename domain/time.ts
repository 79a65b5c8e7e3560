/** Milliseconds since the Unix epoch. Firestore stores every `…At` field as a timestamp. */
export type EpochMs = number;

export interface Clock {
  now(): EpochMs;
}

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export type TimeZone = 'Africa/Lagos' | 'Africa/Accra';

// Neither zone has daylight saving time, and Hermes supports `Intl` time zones only in part.
const UTC_OFFSETS_MS: Record<TimeZone, number> = {'Africa/Lagos': HOUR_MS, 'Africa/Accra': 0};

export function getUtcOffsetMs(timeZone: TimeZone): number {
  return UTC_OFFSETS_MS[timeZone];
}

export function getStartOfDay(time: EpochMs, timeZone: TimeZone): EpochMs {
  const offsetMs = getUtcOffsetMs(timeZone);
  return Math.floor((time + offsetMs) / DAY_MS) * DAY_MS - offsetMs;
}
