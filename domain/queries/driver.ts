import {
  bookingPaths,
  type DailyEarnings,
  type DriverFeedback,
  type EarningEntry,
} from '../documents/booking';
import {tripPaths, type TripRequest} from '../documents/trip';
import type {QuerySpec} from '../querySpec';
import {DAY_MS, type EpochMs} from '../time';

export const MAX_OPEN_REQUESTS = 100;
export const DAYS_PER_WEEK = 7;

export function queryOpenRequests(campusId: string): QuerySpec<TripRequest> {
  return {
    collection: tripPaths.requests,
    where: [['campusId', '==', campusId]],
    orderBy: ['requestedAt', 'asc'],
    limit: MAX_OPEN_REQUESTS,
  };
}

export function queryEarningEntries(driverId: string): QuerySpec<EarningEntry> {
  return {collection: bookingPaths.earnings(driverId), orderBy: ['createdAt', 'desc'], limit: 20};
}

export function queryWeekEarnings(
  driverId: string,
  weekStartAt: EpochMs,
): QuerySpec<DailyEarnings> {
  return {
    collection: bookingPaths.earningDays(driverId),
    where: [
      ['dayStartAt', '>=', weekStartAt],
      ['dayStartAt', '<', weekStartAt + DAYS_PER_WEEK * DAY_MS],
    ],
    orderBy: ['dayStartAt', 'asc'],
    limit: DAYS_PER_WEEK,
  };
}

export function queryDriverFeedback(driverId: string): QuerySpec<DriverFeedback> {
  return {collection: bookingPaths.feedback(driverId), orderBy: ['dayStartAt', 'desc'], limit: 20};
}
