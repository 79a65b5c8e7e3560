import type {CallableRequest} from '@domain/callables';
import type {AttentionCounts, CampusOverview, DayTotals} from '@domain/callables/admin';
import {campusPaths} from '@domain/documents/campus';
import {
  queryActiveCampusTrips,
  queryCampusEscrow,
  queryFaresOnDay,
  queryPendingDrivers,
  queryPendingIds,
  queryTripsCompletedOnDay,
} from '@domain/queries/admin';
import {queryOpenDisputes} from '@domain/queries/disputes';
import {queryOpenBalanceRequests, queryOpenPaymentAlerts} from '@domain/queries/payments';
import {queryShuttlesNeedingDriver} from '@domain/queries/seats';
import {queryOnlineDrivers} from '@domain/queries/trips';
import {DAY_MS, getStartOfDay, type EpochMs} from '@domain/time';
import type {ServerDependencies} from '../core/dependencies';
import type {DocumentStore} from '../core/DocumentStore';
import type {Caller} from '../core/serverModule';

const DAYS_BEFORE_TODAY = [6, 5, 4, 3, 2, 1, 0];

async function getDayTotals(
  store: DocumentStore,
  campusId: string,
  dayStartAt: EpochMs,
): Promise<DayTotals> {
  const [rideCount, deliveryCount, rideFares, deliveryFares] = await Promise.all([
    store.count(queryTripsCompletedOnDay('ride', campusId, dayStartAt)),
    store.count(queryTripsCompletedOnDay('delivery', campusId, dayStartAt)),
    store.sum(queryFaresOnDay('ride', campusId, dayStartAt)),
    store.sum(queryFaresOnDay('delivery', campusId, dayStartAt)),
  ]);
  return {dayStartAt, rideCount, deliveryCount, rideFares, deliveryFares};
}

async function getAttentionCounts(
  store: DocumentStore,
  campusId: string,
): Promise<AttentionCounts> {
  const [pendingIds, pendingDrivers, openDisputes, balanceRequests, paymentAlerts, shuttleCount] =
    await Promise.all([
      store.count(queryPendingIds(campusId)),
      store.count(queryPendingDrivers(campusId)),
      store.count(queryOpenDisputes(campusId)),
      store.count(queryOpenBalanceRequests(campusId)),
      store.count(queryOpenPaymentAlerts(campusId)),
      store.count(queryShuttlesNeedingDriver(campusId)),
    ]);
  return {
    pendingIds,
    pendingDrivers,
    openDisputes,
    balanceRequests,
    paymentAlerts,
    shuttlesNeedingDriver: shuttleCount,
  };
}

/** Uses aggregate queries only: a counter document would be written by every booking. */
export async function getCampusOverview(
  {store, clock}: ServerDependencies,
  _admin: Caller,
  {campusId}: CallableRequest<'getCampusOverview'>,
): Promise<CampusOverview> {
  const now = clock.now();
  const {timeZone} = await store.getRequired(campusPaths.campus(campusId));
  const dayStartTimes = DAYS_BEFORE_TODAY.map(
    dayCount => getStartOfDay(now, timeZone) - dayCount * DAY_MS,
  );
  const [rideCount, deliveryCount, onlineDriverCount, escrowAmount, days, attention] =
    await Promise.all([
      store.count(queryActiveCampusTrips('ride', campusId)),
      store.count(queryActiveCampusTrips('delivery', campusId)),
      store.count(queryOnlineDrivers(campusId, now)),
      store.sum(queryCampusEscrow(campusId)),
      Promise.all(dayStartTimes.map(dayStartAt => getDayTotals(store, campusId, dayStartAt))),
      getAttentionCounts(store, campusId),
    ]);
  const activeTripCount = rideCount + deliveryCount;
  return {activeTripCount, onlineDriverCount, escrowAmount, days, attention};
}
