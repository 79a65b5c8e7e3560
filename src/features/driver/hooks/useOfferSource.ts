import {useEffect} from 'react';
import type {TripRequest} from '@domain/documents/trip';
import {userPaths, type Vehicle} from '@domain/documents/user';
import {canTakeRequests} from '@domain/pooling';
import {queryOpenRequests} from '@domain/queries/driver';
import {getDrivingBlocker} from '@domain/tripRules';
import {useAccount} from '@/shared/account';
import {useDocument, useQuery, type Resource} from '@/shared/firebase';
import {useObservable} from '@/shared/state/ObservableValue';
import {useDriverSession} from '../data/driverSession';
import {useDriverRoute} from './useDriverRoute';

export function useOwnVehicle(): Resource<Vehicle | null> {
  return useDocument(userPaths.vehicle(useAccount().user.id), {isCached: true});
}

/** Listens only while the driver could accept a request, because each one is a billed read. */
export function useOpenRequests(): Resource<TripRequest[]> {
  const {user} = useAccount();
  const isOnShift = useObservable(useDriverSession().shift.isActive);
  const {serverStops} = useDriverRoute();
  const isAvailable = isOnShift && getDrivingBlocker(user) === null && canTakeRequests(serverStops);
  return useQuery(isAvailable ? queryOpenRequests(user.campusId) : null);
}

/** Supplies the request card with live requests, and with none while any input is stale. */
export function useOfferSource(): void {
  const {user, campus} = useAccount();
  const {offers} = useDriverSession();
  const {resource: route, serverStops: stops} = useDriverRoute();
  const {data: openRequests, isStale} = useOpenRequests();
  const seatCapacity = useOwnVehicle().data?.seats;
  const isLive = !isStale && !route.isStale;
  const {activeTrips} = user;
  const {roadDistanceFactor} = campus;

  useEffect(() => {
    const requests = openRequests?.filter(({id}) => !activeTrips.some(own => own.tripId === id));
    offers.setSource(
      isLive && requests && seatCapacity
        ? {requests, stops, seatCapacity, roadDistanceFactor}
        : null,
    );
  }, [offers, isLive, openRequests, activeTrips, stops, seatCapacity, roadDistanceFactor]);

  useEffect(() => () => offers.setSource(null), [offers]);
}
