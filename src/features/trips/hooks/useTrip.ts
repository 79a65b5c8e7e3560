import {
  toTripReference,
  tripPaths,
  type LocationFix,
  type Trip,
  type TripPins,
  type TripReference,
} from '@domain/documents/trip';
import {useDocument, type Resource} from '@/shared/firebase';

export function useTrip(reference: TripReference): Resource<Trip | null> {
  return useDocument(tripPaths.trip(reference), {isCached: true});
}

/** Cached from booking onwards, so that the PINs show without a connection. */
export function useTripPins(trip: Trip): TripPins | null {
  const path = trip.isActive ? tripPaths.pins(toTripReference(trip)) : null;
  return useDocument(path, {isCached: true}).data ?? null;
}

export function useDriverFix(trip: Trip): LocationFix | null {
  const path =
    trip.isActive && trip.driverId
      ? tripPaths.location(toTripReference(trip), trip.driverId)
      : null;
  return useDocument(path, {isCached: true}).data?.fix ?? null;
}
