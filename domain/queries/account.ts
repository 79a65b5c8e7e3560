import {accountPaths, type AccountDeletion} from '../documents/accountDeletion';
import {auditPaths, type AuditEntry} from '../documents/audit';
import {bookingPaths, type BookingRating} from '../documents/booking';
import {notificationPaths, type InboxNotification} from '../documents/notification';
import {tripPaths, type Trip, type TripKind} from '../documents/trip';
import type {QuerySpec} from '../querySpec';

export function queryAccountDeletions(): QuerySpec<AccountDeletion> {
  return {collection: accountPaths.deletions, limit: 20};
}

export function queryTripsRequestedBy(kind: TripKind, userId: string): QuerySpec<Trip> {
  return {collection: tripPaths.trips(kind), where: [['requesterId', '==', userId]], limit: 100};
}

export function queryTripsDrivenBy(kind: TripKind, userId: string): QuerySpec<Trip> {
  return {collection: tripPaths.trips(kind), where: [['driverId', '==', userId]], limit: 100};
}

export function queryRatingsFrom(userId: string): QuerySpec<BookingRating> {
  return {collection: bookingPaths.ratings, where: [['fromUserId', '==', userId]], limit: 100};
}

export function queryRatingsOf(userId: string): QuerySpec<BookingRating> {
  return {collection: bookingPaths.ratings, where: [['toUserId', '==', userId]], limit: 100};
}

export function queryAuditEntriesAbout(userId: string): QuerySpec<AuditEntry> {
  return {collection: auditPaths.entries, where: [['subjectUserId', '==', userId]], limit: 100};
}

export function queryAuditEntriesBy(adminId: string): QuerySpec<AuditEntry> {
  return {collection: auditPaths.entries, where: [['adminId', '==', adminId]], limit: 100};
}

export function queryNotificationsWithIdPrefix(
  userId: string,
  idPrefix: string,
): QuerySpec<InboxNotification> {
  return {
    collection: notificationPaths.inbox(userId),
    where: [
      ['id', '>=', idPrefix],
      ['id', '<', `${idPrefix}\uf8ff`],
    ],
    orderBy: ['id', 'asc'],
    limit: 100,
  };
}
