import type {Campus, Landmark} from '@domain/documents/campus';
import {getRoadDistanceKm} from '@domain/geography';
import {useAccount, useLandmarks} from '@/shared/account';
import type {Resource} from '@/shared/firebase';
import type {RouteSelection} from '@/shared/navigation';

export interface RouteDetails {
  pickup: Landmark;
  dropoff: Landmark;
  distanceKm: number;
}

/** Null when one of the landmarks is no longer active. */
export function findRouteDetails(
  campus: Campus,
  landmarks: Landmark[],
  {pickupId, dropoffId}: RouteSelection,
): RouteDetails | null {
  const pickup = landmarks.find(({id}) => id === pickupId);
  const dropoff = landmarks.find(({id}) => id === dropoffId);
  return pickup && dropoff
    ? {pickup, dropoff, distanceKm: getRoadDistanceKm(pickup, dropoff, campus.roadDistanceFactor)}
    : null;
}

/** Without `data`, render `RouteUnavailable`. */
export function useRouteDetails(selection: RouteSelection): Resource<RouteDetails | null> {
  const {campus} = useAccount();
  const landmarks = useLandmarks();
  return {
    ...landmarks,
    data: landmarks.data && findRouteDetails(campus, landmarks.data, selection),
  };
}
