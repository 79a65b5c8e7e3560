import {HOUR_MS} from './time';

export interface LatLng {
  lat: number;
  lng: number;
}

const EARTH_RADIUS_KM = 6371.0088;
const CAMPUS_SPEED_KMH = 20;

function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

export function getGreatCircleKm(from: LatLng, to: LatLng): number {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(haversine));
}

/** The estimated road distance, rounded to 0.1 km. */
export function getRoadDistanceKm(from: LatLng, to: LatLng, roadDistanceFactor: number): number {
  return Math.round(getGreatCircleKm(from, to) * roadDistanceFactor * 10) / 10;
}

export function estimateTravelMs(from: LatLng, to: LatLng, roadDistanceFactor: number): number {
  const distanceKm = getGreatCircleKm(from, to) * roadDistanceFactor;
  return Math.round((distanceKm / CAMPUS_SPEED_KMH) * HOUR_MS);
}

export function sortByDistance<T extends LatLng>(candidates: readonly T[], origin: LatLng): T[] {
  return [...candidates].sort(
    (first, second) => getGreatCircleKm(origin, first) - getGreatCircleKm(origin, second),
  );
}

export function findNearest<T extends LatLng>(
  candidates: readonly T[],
  origin: LatLng,
): T | undefined {
  return sortByDistance(candidates, origin)[0];
}
