import type {Trip} from './documents/trip';
import {HOUR_MS, type EpochMs} from './time';

const LIFETIME_AFTER_TRIP_MS = HOUR_MS;

export function isTrackingLinkExpired({endedAt}: Trip, now: EpochMs): boolean {
  return endedAt !== null && now >= endedAt + LIFETIME_AFTER_TRIP_MS;
}
