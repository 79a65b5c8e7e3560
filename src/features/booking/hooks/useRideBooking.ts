import {useState} from 'react';
import type {RideType} from '@domain/documents/trip';
import type {RideChoice} from '@domain/documents/user';
import {calculateRideFare, type Fare} from '@domain/fares';
import {useAccount} from '@/shared/account';
import type {Action} from '@/shared/firebase';
import {useServices} from '@/shared/services';
import {usePaymentChoice, type PaymentSelection} from './usePaymentChoice';
import type {RouteDetails} from './useRouteDetails';
import {useTripBooking} from './useTripBooking';

export interface RideBooking {
  type: RideType;
  setType(type: RideType): void;
  seats: number;
  setSeats(seats: number): void;
  payment: PaymentSelection;
  fares: Record<RideType, Fare>;
  booking: Action<[]>;
}

/** Choices that `initialChoice` leaves open start from the user's last ride. */
export function useRideBooking(
  {pickup, dropoff, distanceKm}: RouteDetails,
  initialChoice: Partial<RideChoice>,
): RideBooking {
  const {server} = useServices();
  const [lastRide] = useAccount().user.recentRides;
  const [type, setType] = useState(initialChoice.type ?? lastRide?.type ?? 'shared');
  const [seats, setSeats] = useState(initialChoice.seats ?? 1);
  const payment = usePaymentChoice(initialChoice.paymentMethod);
  const fares = {
    shared: calculateRideFare({distanceKm, type: 'shared', seats}, payment.terms),
    charter: calculateRideFare({distanceKm, type: 'charter', seats}, payment.terms),
  };
  const booking = useTripBooking(tripId =>
    server.call('requestRide', {
      tripId,
      pickupId: pickup.id,
      dropoffId: dropoff.id,
      type,
      seats,
      paymentMethod: payment.terms.paymentMethod,
      expectedTotal: fares[type].total,
    }),
  );
  return {type, setType, seats, setSeats, payment, fares, booking};
}
