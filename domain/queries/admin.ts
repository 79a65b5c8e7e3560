import {auditPaths, type AuditEntry} from '../documents/audit';
import {campusPaths, type Campus} from '../documents/campus';
import {ledgerPaths, type Hold, type Wallet} from '../documents/ledger';
import {tripPaths, type Trip, type TripKind} from '../documents/trip';
import {userPaths, type UserAccount} from '../documents/user';
import type {MinorUnits} from '../money';
import type {QuerySpec} from '../querySpec';
import {DAY_MS, type EpochMs} from '../time';

const PAGE_SIZE = 20;

/** Names the nested field by its Firestore path, so that a sum can refer to it. */
type TripWithFarePath = Trip & {'fare.amountDue'?: MinorUnits};

export function queryActiveCampusTrips(kind: TripKind, campusId: string): QuerySpec<Trip> {
  return {
    collection: tripPaths.trips(kind),
    where: [
      ['campusId', '==', campusId],
      ['isActive', '==', true],
    ],
    limit: PAGE_SIZE,
  };
}

export function queryTripsCompletedOnDay(
  kind: TripKind,
  campusId: string,
  dayStartAt: EpochMs,
): QuerySpec<Trip> {
  return {
    collection: tripPaths.trips(kind),
    where: [
      ['campusId', '==', campusId],
      ['state', '==', 'completed'],
      ['endedAt', '>=', dayStartAt],
      ['endedAt', '<', dayStartAt + DAY_MS],
    ],
    orderBy: ['endedAt', 'asc'],
    limit: PAGE_SIZE,
  };
}

export function queryFaresOnDay(
  kind: TripKind,
  campusId: string,
  dayStartAt: EpochMs,
): QuerySpec<TripWithFarePath> & {sumField: 'fare.amountDue'} {
  return {...queryTripsCompletedOnDay(kind, campusId, dayStartAt), sumField: 'fare.amountDue'};
}

export function queryCampusEscrow(campusId: string): QuerySpec<Hold> & {sumField: 'amount'} {
  return {
    collection: ledgerPaths.holds,
    where: [
      ['campusId', '==', campusId],
      ['state', '==', 'open'],
    ],
    sumField: 'amount',
    limit: PAGE_SIZE,
  };
}

export function queryAnyCampusWallet(campusId: string): QuerySpec<Wallet> {
  return {collection: ledgerPaths.wallets, where: [['campusId', '==', campusId]], limit: 1};
}

export function queryCampusesNamed(name: string): QuerySpec<Campus> {
  return {collection: campusPaths.campuses, where: [['name', '==', name]], limit: 2};
}

function buildUserQuery(
  campusId: string,
  where: QuerySpec<UserAccount>['where'] = [],
  orderBy: QuerySpec<UserAccount>['orderBy'] = ['name', 'asc'],
): QuerySpec<UserAccount> {
  return {
    collection: userPaths.users,
    where: [['campusId', '==', campusId], ...where],
    orderBy,
    limit: PAGE_SIZE,
  };
}

export function queryPendingIds(campusId: string): QuerySpec<UserAccount> {
  return buildUserQuery(campusId, [['idStatus', '==', 'pending']], ['idSubmittedAt', 'asc']);
}

export function queryPendingDrivers(campusId: string): QuerySpec<UserAccount> {
  return buildUserQuery(campusId, [['driverStatus', '==', 'pending']], ['createdAt', 'asc']);
}

/** `verified` sorts before every other status, so the first page always has the verified holder. */
export function queryIdNumberHolders(
  campusId: string,
  idNumberKey: string,
): QuerySpec<UserAccount> {
  return buildUserQuery(campusId, [['idNumberKey', '==', idNumberKey]], ['idStatus', 'desc']);
}

export function queryCampusUsers(campusId: string): QuerySpec<UserAccount> {
  return buildUserQuery(campusId);
}

export function queryUsersBySearchKey(campusId: string, searchKey: string): QuerySpec<UserAccount> {
  return buildUserQuery(campusId, [['searchKeys', 'array-contains', searchKey]]);
}

export function queryReviewedDrivers(campusId: string): QuerySpec<UserAccount> {
  return buildUserQuery(campusId, [['driverStatus', 'in', ['approved', 'suspended']]]);
}

export function querySuspendedUsers(campusId: string): QuerySpec<UserAccount> {
  return buildUserQuery(campusId, [['isSuspended', '==', true]]);
}

export function queryAuditEntries(
  campusId: string,
  category?: AuditEntry['category'],
): QuerySpec<AuditEntry> {
  return {
    collection: auditPaths.entries,
    where: [['campusId', '==', campusId]],
    optionalWhere: [['category', '==', category]],
    orderBy: ['createdAt', 'desc'],
    limit: PAGE_SIZE,
  };
}

export function queryUserAuditHistory(campusId: string, userId: string): QuerySpec<AuditEntry> {
  return {
    collection: auditPaths.entries,
    where: [
      ['campusId', '==', campusId],
      ['subjectUserId', '==', userId],
    ],
    orderBy: ['createdAt', 'desc'],
    limit: 5,
  };
}
