import type {TripRequest} from './documents/trip';
import {getGreatCircleKm, type LatLng} from './geography';
import {planRoute, type RoutePlan, type VehicleRoute} from './pooling';
import {SECOND_MS} from './time';

export const OFFER_DURATION_MS = 20 * SECOND_MS;
/** How long a request whose offer timed out stays hidden from that driver. */
export const OFFER_COOLDOWN_MS = 60 * SECOND_MS;

export interface TripOffer {
  request: TripRequest;
  plan: RoutePlan;
}

/** Urgent deliveries first, then the nearest pickup, then the longest wait. */
function sortRequests(requests: TripRequest[], position: LatLng): TripRequest[] {
  return requests
    .map(request => ({request, distanceKm: getGreatCircleKm(position, request.pickup)}))
    .sort(
      (first, second) =>
        Number(second.request.urgency === 'urgent') - Number(first.request.urgency === 'urgent') ||
        first.distanceKm - second.distanceKm ||
        first.request.requestedAt - second.request.requestedAt,
    )
    .map(({request}) => request);
}

/** The first of `requests`, in dispatch order, that is open to `driverId` and fits `route`. */
export function selectOffer(
  driverId: string,
  route: VehicleRoute,
  requests: TripRequest[],
): TripOffer | null {
  const openRequests = requests.filter(
    request =>
      route.now < request.expiresAt &&
      !request.excludedDriverIds.includes(driverId) &&
      !route.stops.some(stop => stop.tripId === request.id),
  );
  for (const request of sortRequests(openRequests, route.position)) {
    const plan = planRoute(route, request);
    if (plan !== null) {
      return {request, plan};
    }
  }
  return null;
}
