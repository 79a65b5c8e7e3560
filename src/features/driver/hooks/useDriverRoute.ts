import {useMemo} from 'react';
import {tripPaths, type DriverRoute, type RouteStop} from '@domain/documents/trip';
import {useAccount} from '@/shared/account';
import {useDocument, type Resource} from '@/shared/firebase';
import {useStoredValue} from '@/shared/storage/useStoredValue';
import {listRemainingStops, QUEUED_STEPS_KEY, type QueuedStep} from '../data/tripSteps';

export interface DriverRouteView {
  resource: Resource<DriverRoute | null>;
  /** The stops as the server last reported them. */
  serverStops: RouteStop[];
  /** The stops ahead of the driver, after the steps that the server has not yet reflected. */
  stops: RouteStop[];
  steps: QueuedStep[];
}

const NO_STOPS: RouteStop[] = [];

export function useDriverRoute(): DriverRouteView {
  const {user} = useAccount();
  const path = user.mode === 'driver' ? tripPaths.route(user.id) : null;
  const resource = useDocument(path, {isCached: true});
  const [steps] = useStoredValue(QUEUED_STEPS_KEY);
  const serverStops = resource.data?.stops ?? NO_STOPS;
  const stops = useMemo(() => listRemainingStops(serverStops, steps), [serverStops, steps]);
  return {resource, serverStops, stops, steps};
}
