import {useState} from 'react';
import type {RouteStop} from '@domain/documents/trip';
import {getStopKey} from '../data/tripSteps';

/** The stop that the driver tapped, until the route changes; otherwise the next stop. */
export function useSelectedStop(
  stops: RouteStop[],
): [stop: RouteStop | undefined, selectStop: (stop: RouteStop) => void] {
  const routeKey = stops.map(getStopKey).join();
  const [selection, setSelection] = useState({routeKey, index: 0});
  return [
    stops[selection.routeKey === routeKey ? selection.index : 0],
    stop => setSelection({routeKey, index: stops.indexOf(stop)}),
  ];
}
