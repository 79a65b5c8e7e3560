import type {Trip} from '@domain/documents/trip';
import {useAppNavigation} from '@/shared/navigation';

/** Returns a function that replaces this screen with the booking form for the same trip. */
export function useRebooking(trip: Trip): () => void {
  const navigation = useAppNavigation();
  const route = {pickupId: trip.pickup.id, dropoffId: trip.dropoff.id};
  if (trip.kind === 'ride') {
    const {type, seats, paymentMethod} = trip;
    return () => navigation.replace('BookRide', {...route, type, seats, paymentMethod});
  }
  const {recipientName, description, urgency} = trip;
  // Attaching the photo again would take it away from this trip's driver.
  const itemImageId = trip.driverId === null ? trip.itemImageId : null;
  const parcel =
    trip.state === 'completed' ? undefined : {recipientName, description, urgency, itemImageId};
  return () => navigation.replace('RequestDelivery', {...route, parcel});
}
