import {createContext, useContext, useEffect, useState} from 'react';
import type {EpochMs} from '@domain/time';
import {useObservable} from '../state/ObservableValue';
import type {AppServices} from './createServices';

export const ServicesContext = createContext<AppServices | null>(null);

export function useServices(): AppServices {
  return useContext(ServicesContext)!;
}

export function useIsOnline(): boolean {
  return useObservable(useServices().connection.isOnline);
}

/** The server's time, updated every `intervalMs`. */
export function useNow(intervalMs: number): EpochMs {
  const {clock} = useServices();
  const [now, setNow] = useState(() => clock.now());
  useEffect(() => {
    const interval = setInterval(() => setNow(clock.now()), intervalMs);
    return () => clearInterval(interval);
  }, [clock, intervalMs]);
  return now;
}
