import {toTripReference, tripPaths, type RouteStop} from '@domain/documents/trip';
import {countOtherStops} from '@domain/pooling';
import type {StoreTransaction} from '../core/StoreTransaction';
import type {AssignedTrip} from './tripContext';

export async function getRouteStops(
  transaction: StoreTransaction,
  driverId: string,
): Promise<RouteStop[]> {
  return (await transaction.get(tripPaths.route(driverId)))?.stops ?? [];
}

/** Replaces a driver's stops and updates `otherStopCount` on each trip where it changes. */
export async function changeRouteStops(
  transaction: StoreTransaction,
  driverId: string,
  getNewStops: (stops: RouteStop[]) => RouteStop[],
): Promise<void> {
  const oldStops = await getRouteStops(transaction, driverId);
  const stops = getNewStops(oldStops);
  transaction.set(tripPaths.route(driverId), {stops});
  for (const {tripId, tripKind} of stops.filter(stop => stop.action === 'dropoff')) {
    const otherStopCount = countOtherStops(stops, tripId);
    const wasOnRoute = oldStops.some(stop => stop.tripId === tripId);
    if (!wasOnRoute || otherStopCount !== countOtherStops(oldStops, tripId)) {
      transaction.update(tripPaths.trip({kind: tripKind, tripId}), {otherStopCount});
    }
  }
}

/** Removes the trip's stops and its location document, which ends location sharing. */
export async function removeTripFromRoute(
  transaction: StoreTransaction,
  trip: AssignedTrip,
): Promise<void> {
  await changeRouteStops(transaction, trip.driverId, stops =>
    stops.filter(stop => stop.tripId !== trip.id),
  );
  transaction.delete(tripPaths.location(toTripReference(trip), trip.driverId));
}
