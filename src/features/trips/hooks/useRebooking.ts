import type {Trip} from '@domain/documents/trip';
import {useAppNavigation} from '@/shared/navigation';

/** Returns a function that replaces this screen with the booking form for the same trip. */
export function useRebooking(trip: Trip): () => void {
  const navigation = useAppNavigation();
  const route = {pickupId: trip.pickup.id, dropoffId: trip.dropoff.id};
  return () =>
    trip.kind === 'ride'
      ? navigation.replace('BookRide', {
          ...route,
          type: trip.type,
          seats: trip.seats,
          paymentMethod: trip.paymentMethod,
        })
      : navigation.replace('RequestDelivery', route);
}
