import type {CallableRequest, CallableResponse} from '@domain/callables';
import {campusPaths} from '@domain/documents/campus';
import {estimateTravelMs, findNearest} from '@domain/geography';
import {queryOnlineDrivers} from '@domain/queries/trips';
import {MINUTE_MS} from '@domain/time';
import type {ServerDependencies} from '../core/dependencies';
import type {Caller} from '../core/serverModule';

/** Riders get a count and an estimate, never a driver's position. */
export async function getDriverAvailability(
  {store, clock}: ServerDependencies,
  {user: {campusId}}: Caller,
  {pickupId}: CallableRequest<'getDriverAvailability'>,
): Promise<CallableResponse<'getDriverAvailability'>> {
  const onlineDrivers = queryOnlineDrivers(campusId, clock.now());
  if (pickupId === null) {
    return {driverCount: await store.count(onlineDrivers), pickupEtaMs: null};
  }
  const [driverCount, drivers, pickup, campus] = await Promise.all([
    store.count(onlineDrivers),
    store.query(onlineDrivers),
    store.getRequired(campusPaths.landmark(campusId, pickupId)),
    store.getRequired(campusPaths.campus(campusId)),
  ]);
  const nearest = findNearest(drivers, pickup);
  if (!nearest) {
    return {driverCount, pickupEtaMs: null};
  }
  // Whole minutes, so that estimates for several landmarks do not reveal the driver's position.
  const travelMs = estimateTravelMs(nearest, pickup, campus.roadDistanceFactor);
  return {driverCount, pickupEtaMs: Math.max(1, Math.ceil(travelMs / MINUTE_MS)) * MINUTE_MS};
}
