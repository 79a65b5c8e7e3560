import {OyenkoError} from '@domain/errors';
import type {DocumentPath} from '@domain/paths';
import {HOUR_MS, type EpochMs} from '@domain/time';
import type {StoreTransaction} from './StoreTransaction';

interface RateLimitWindow {
  hitTimes: EpochMs[];
  expiresAt: EpochMs;
}

const HOURLY_LIMITS = {
  signInDestination: 5,
  // A whole campus shares a few addresses.
  signInAddress: 2000,
  booking: 30,
  accountLookup: 20,
  image: 60,
  topup: 30,
  report: 20,
  referralLookup: 120,
};

export type RateLimitName = keyof typeof HOURLY_LIMITS;

export function getRateLimitPath(name: RateLimitName, key: string): DocumentPath<RateLimitWindow> {
  return `rateLimits/${name}-${key}`;
}

/** Records one hit in a sliding one-hour window, or throws `rateLimited`. */
export async function consumeRateLimit(
  transaction: StoreTransaction,
  name: RateLimitName,
  key: string,
): Promise<void> {
  const {now} = transaction;
  const path = getRateLimitPath(name, key);
  const window = await transaction.get(path);
  const hitTimes = (window?.hitTimes ?? []).filter(time => time > now - HOUR_MS);
  if (hitTimes.length >= HOURLY_LIMITS[name]) {
    throw new OyenkoError('rateLimited', `Limit ${name} allows ${HOURLY_LIMITS[name]} per hour.`, {
      minutes: Math.ceil((hitTimes[0]! + HOUR_MS - now) / 60_000),
    });
  }
  transaction.set(path, {hitTimes: [...hitTimes, now], expiresAt: now + HOUR_MS});
}
