import type {LandmarkSummary} from '../../domain/documents/campus';
import type {RouteStop, TripRequest} from '../../domain/documents/trip';
import {planRoute, type VehicleRoute} from '../../domain/pooling';

const DEGREES_PER_KM = 1 / 111.195;

/** A point on a plane where 1 km takes 3 minutes. */
export function createLandmark(eastKm: number, northKm = 0): LandmarkSummary {
  const id = `${eastKm},${northKm}`;
  return {id, name: id, lat: northKm * DEGREES_PER_KM, lng: eastKm * DEGREES_PER_KM};
}

/** A one-seat Shared ride from the origin to 2 km east, requested at time 0. */
export function createRequest(id: string, fields: Partial<TripRequest> = {}): TripRequest {
  return {
    id,
    kind: 'ride',
    campusId: 'campus',
    pickup: createLandmark(0),
    dropoff: createLandmark(2),
    distanceKm: 2,
    seats: 1,
    isPoolable: true,
    urgency: 'standard',
    itemDescription: null,
    paymentMethod: 'wallet',
    amountDue: 36_000,
    excludedDriverIds: [],
    requestedAt: 0,
    expiresAt: 300_000,
    ...fields,
  };
}

/** A four-seat vehicle at the origin at time 0 that has accepted `requests` in order. */
export function createRoute(...requests: TripRequest[]): VehicleRoute {
  const vehicle = {position: createLandmark(0), now: 0, seatCapacity: 4, roadDistanceFactor: 1};
  const stops = requests.reduce<RouteStop[]>(
    (previousStops, request) => planRoute({...vehicle, stops: previousStops}, request)!.stops,
    [],
  );
  return {...vehicle, stops};
}
