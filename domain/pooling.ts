import type {RouteStop, TripRequest} from './documents/trip';
import {estimateTravelMs, type LatLng} from './geography';
import {MINUTE_MS, SECOND_MS, type EpochMs} from './time';

export const STOP_DURATION_MS = 20 * SECOND_MS;
const MAX_DETOUR_MS = 3 * MINUTE_MS;
const MAX_PICKUP_WAIT_MS = 10 * MINUTE_MS;
/** How much one new request may postpone the pickup of an accepted rider. */
const MAX_PICKUP_DELAY_MS = 3 * MINUTE_MS;

export interface VehicleRoute {
  position: LatLng;
  now: EpochMs;
  stops: RouteStop[];
  seatCapacity: number;
  roadDistanceFactor: number;
}

export type RoutableRequest = Pick<
  TripRequest,
  'id' | 'kind' | 'pickup' | 'dropoff' | 'seats' | 'isPoolable' | 'requestedAt'
>;

export interface RoutePlan {
  stops: RouteStop[];
  /** How much later the vehicle finishes its route. */
  addedMs: number;
  /** The seats that stay free on the fullest leg. */
  freeSeatCount: number;
}

/** The arrival time at each stop. Consecutive stops at one landmark share one halt. */
export function estimateArrivalTimes(route: VehicleRoute): EpochMs[] {
  let time = route.now;
  return route.stops.map((stop, index) => {
    const previous = route.stops[index - 1]?.landmark;
    if (previous?.id !== stop.landmark.id) {
      time += previous ? STOP_DURATION_MS : 0;
      time += estimateTravelMs(previous ?? route.position, stop.landmark, route.roadDistanceFactor);
    }
    return time;
  });
}

function getPeakSeatCount(stops: RouteStop[]): number {
  let seatCount = stops
    .filter(stop => stop.boardedAt !== null)
    .reduce((sum, stop) => sum + stop.seats, 0);
  let peakSeatCount = seatCount;
  for (const stop of stops) {
    seatCount += stop.action === 'pickup' ? stop.seats : -stop.seats;
    peakSeatCount = Math.max(peakSeatCount, seatCount);
  }
  return peakSeatCount;
}

function meetsTimeLimits(stops: RouteStop[], arrivalTimes: EpochMs[]): boolean {
  const boardingTimes = new Map<string, EpochMs>();
  return stops.every((stop, index) => {
    const arrivalTime = arrivalTimes[index]!;
    if (stop.action === 'pickup') {
      boardingTimes.set(stop.tripId, arrivalTime + STOP_DURATION_MS);
      return arrivalTime - stop.requestedAt <= MAX_PICKUP_WAIT_MS;
    }
    const boardingTime = stop.boardedAt ?? boardingTimes.get(stop.tripId)!;
    return arrivalTime - boardingTime <= stop.directTravelMs + MAX_DETOUR_MS;
  });
}

function createStops(request: RoutableRequest, roadDistanceFactor: number): [RouteStop, RouteStop] {
  const stop = {
    tripId: request.id,
    tripKind: request.kind,
    seats: request.seats,
    isPoolable: request.isPoolable,
    requestedAt: request.requestedAt,
    directTravelMs: estimateTravelMs(request.pickup, request.dropoff, roadDistanceFactor),
    boardedAt: null,
  };
  return [
    {...stop, action: 'pickup', landmark: request.pickup},
    {...stop, action: 'dropoff', landmark: request.dropoff},
  ];
}

function insertStop(stops: RouteStop[], index: number, stop: RouteStop): RouteStop[] {
  return [...stops.slice(0, index), stop, ...stops.slice(index)];
}

/** The stop orders within the limits that keep `route.stops` in sequence and add both stops. */
function listFeasibleOrders(
  route: VehicleRoute,
  [pickup, dropoff]: [RouteStop, RouteStop],
): RouteStop[][] {
  const plannedTimes = estimateArrivalTimes(route);
  function isOnTime(stops: RouteStop[]): boolean {
    const arrivalTimes = estimateArrivalTimes({...route, stops});
    // A rider who has been shown an arrival time must not be passed over for a whole other trip.
    const keepsPickupTimes = route.stops.every(
      (stop, index) =>
        stop.action === 'dropoff' ||
        arrivalTimes[stops.indexOf(stop)]! - plannedTimes[index]! <= MAX_PICKUP_DELAY_MS,
    );
    return route.stops.length === 0 || (keepsPickupTimes && meetsTimeLimits(stops, arrivalTimes));
  }
  const orders: RouteStop[][] = [];
  for (let pickupIndex = 0; pickupIndex <= route.stops.length; pickupIndex++) {
    const stopsWithPickup = insertStop(route.stops, pickupIndex, pickup);
    // A drop-off only adds time, so no position for it can repair a pickup that breaks a limit.
    if (!isOnTime(stopsWithPickup)) {
      continue;
    }
    for (let index = pickupIndex + 1; index <= stopsWithPickup.length; index++) {
      const stops = insertStop(stopsWithPickup, index, dropoff);
      if (getPeakSeatCount(stops) <= route.seatCapacity && isOnTime(stops)) {
        orders.push(stops);
      }
    }
  }
  return orders;
}

/** Whether a vehicle with `stops` may be offered another request. */
export function canTakeRequests(stops: RouteStop[]): boolean {
  return stops.every(stop => stop.isPoolable);
}

/**
 * Returns the shortest route that also serves `request`, or null when the request does not fit.
 * The detour and wait limits apply only to a vehicle that already has stops.
 */
export function planRoute(route: VehicleRoute, request: RoutableRequest): RoutePlan | null {
  if (route.stops.length > 0 && !(request.isPoolable && canTakeRequests(route.stops))) {
    return null;
  }
  const getEndTime = (stops: RouteStop[]): EpochMs =>
    estimateArrivalTimes({...route, stops}).at(-1) ?? route.now;
  const plans = listFeasibleOrders(route, createStops(request, route.roadDistanceFactor)).map(
    stops => ({
      stops,
      addedMs: getEndTime(stops) - getEndTime(route.stops),
      freeSeatCount: route.seatCapacity - getPeakSeatCount(stops),
    }),
  );
  return plans.sort((first, second) => first.addedMs - second.addedMs)[0] ?? null;
}

/** The number of other trips' stops that precede the drop-off of `tripId`. */
export function countOtherStops(stops: RouteStop[], tripId: string): number {
  const dropoffIndex = stops.findIndex(stop => stop.tripId === tripId && stop.action === 'dropoff');
  return stops.slice(0, dropoffIndex).filter(stop => stop.tripId !== tripId).length;
}
