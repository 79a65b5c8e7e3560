import {useEffect} from 'react';
import type {TripReference} from '@domain/documents/trip';
import {getDrivingBlocker} from '@domain/tripRules';
import {useAccount} from '@/shared/account';
import {useServices} from '@/shared/services';
import type {StoredKey} from '@/shared/storage/LocalStore';
import {useStoredValue} from '@/shared/storage/useStoredValue';
import {useDriverSession} from '../data/driverSession';
import {listRouteTrips} from '../data/tripSteps';
import {useDriverRoute} from './useDriverRoute';

/** The trips that have been on the route since the driver last accepted one. */
const RECENT_TRIPS_KEY: StoredKey<TripReference[]> = {
  scope: 'user',
  name: 'driverRecentTrips',
  defaultValue: [],
};

/** Keeps the stored steps, the recent trips and the shift in line with the server's route. */
export function useRouteTracking(): void {
  const {shift, stepQueue} = useDriverSession();
  const {localStore} = useServices();
  const canDrive = getDrivingBlocker(useAccount().user) === null;
  const {resource, serverStops, steps} = useDriverRoute();
  const isConfirmed = !resource.isStale && resource.data !== undefined;

  useEffect(() => {
    if (isConfirmed) {
      stepQueue.removeEndedTrips(serverStops.map(stop => stop.tripId));
    }
  }, [stepQueue, isConfirmed, serverStops, steps]);

  useEffect(() => {
    const trips = listRouteTrips(serverStops);
    const recentIds = localStore.get(RECENT_TRIPS_KEY).map(trip => trip.tripId);
    if (trips.some(trip => !recentIds.includes(trip.tripId))) {
      localStore.set(RECENT_TRIPS_KEY, trips);
    }
  }, [localStore, serverStops]);

  // The server keeps an approved driver online for as long as the route has stops.
  const hasConfirmedStops = isConfirmed && serverStops.length > 0;
  useEffect(() => {
    if (!canDrive || hasConfirmedStops) {
      shift.setActive(canDrive);
    }
  }, [shift, canDrive, hasConfirmedStops]);
}

/** The recent trips that have left the route, until the driver dismisses them or accepts another. */
export function useEndedTrips(): [trips: TripReference[], dismiss: (tripId: string) => void] {
  const {serverStops} = useDriverRoute();
  const [recentTrips, setRecentTrips] = useStoredValue(RECENT_TRIPS_KEY);
  return [
    recentTrips.filter(trip => !serverStops.some(stop => stop.tripId === trip.tripId)),
    tripId => setRecentTrips(recentTrips.filter(trip => trip.tripId !== tripId)),
  ];
}
