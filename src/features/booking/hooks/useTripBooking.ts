import {useEffect} from 'react';
import type {TripReference} from '@domain/documents/trip';
import {useAccount} from '@/shared/account';
import {useAction, useRequestId, type Action} from '@/shared/firebase';
import {useBookedTripOpener} from './useBookedTripOpener';

/** Books a ride or a delivery under one id, however often it is retried, and opens its screen. */
export function useTripBooking(
  requestTrip: (tripId: string) => Promise<TripReference>,
): Action<[]> {
  const openBookedTrip = useBookedTripOpener();
  const {activeTrips} = useAccount().user;
  const [tripId] = useRequestId();
  const booking = useAction(async () => openBookedTrip(await requestTrip(tripId)));

  // The account's listener reveals a booking that succeeded although its reply was lost.
  const bookedTrip = booking.error && activeTrips.find(trip => trip.tripId === tripId);
  useEffect(() => {
    if (bookedTrip) {
      booking.clearError();
      openBookedTrip(bookedTrip);
    }
  });

  return booking;
}
