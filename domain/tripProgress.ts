import type {LandmarkSummary} from './documents/campus';
import type {Trip} from './documents/trip';
import {estimateTravelMs, getGreatCircleKm, type LatLng} from './geography';
import {STOP_DURATION_MS} from './pooling';

export function isParcelReturning(trip: Trip): boolean {
  return trip.kind === 'delivery' && trip.returnStartedAt !== null;
}

/** The landmark that the driver is heading for. */
function getNextLandmark(trip: Trip): LandmarkSummary {
  return trip.startedAt === null || isParcelReturning(trip) ? trip.pickup : trip.dropoff;
}

/** The time from `position` to the trip's next landmark. */
export function estimateRemainingMs(
  trip: Trip,
  position: LatLng,
  roadDistanceFactor: number,
): number {
  const otherStopsMs = trip.startedAt === null ? 0 : trip.otherStopCount * STOP_DURATION_MS;
  return estimateTravelMs(position, getNextLandmark(trip), roadDistanceFactor) + otherStopsMs;
}

/** How far `position` is along the way from pickup to drop-off, from 0 to 1. */
export function getRouteFraction(trip: Trip, position: LatLng): number {
  const travelledKm = getGreatCircleKm(trip.pickup, position);
  return travelledKm / (travelledKm + getGreatCircleKm(position, trip.dropoff) || 1);
}
