import {bookingPaths, type ActivityEntry, type BookingType} from '../documents/booking';
import {tripPaths, type DriverPresence, type Trip, type TripKind} from '../documents/trip';
import type {QuerySpec} from '../querySpec';
import type {EpochMs} from '../time';
import {PRESENCE_TIMEOUT_MS} from '../tripRules';

export function queryOverdueTrips(kind: TripKind, now: EpochMs): QuerySpec<Trip> {
  return {
    collection: tripPaths.trips(kind),
    where: [['deadlineAt', '<=', now]],
    orderBy: ['deadlineAt', 'asc'],
    limit: 100,
  };
}

export function queryOnlineDrivers(campusId: string, now: EpochMs): QuerySpec<DriverPresence> {
  return {
    collection: tripPaths.presences,
    where: [
      ['campusId', '==', campusId],
      ['recordedAt', '>', now - PRESENCE_TIMEOUT_MS],
      // The driver's app supplies `recordedAt`; a far-future value must not count as online.
      ['recordedAt', '<', now + PRESENCE_TIMEOUT_MS],
    ],
    orderBy: ['recordedAt', 'desc'],
    limit: 20,
  };
}

export function queryActivity(userId: string, refType?: BookingType): QuerySpec<ActivityEntry> {
  return {
    collection: bookingPaths.activity(userId),
    optionalWhere: [['refType', '==', refType]],
    orderBy: ['createdAt', 'desc'],
    limit: 20,
  };
}
