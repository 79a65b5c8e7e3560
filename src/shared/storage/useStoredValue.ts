import {useCallback, useSyncExternalStore} from 'react';
import {useServices} from '../services/useServices';
import type {StoredKey} from './LocalStore';

/** `key` must be a module constant or memoised. */
export function useStoredValue<T>(key: StoredKey<T>): [value: T, setValue: (value: T) => void] {
  const {localStore} = useServices();
  const subscribe = useCallback(
    (listener: () => void) => localStore.subscribe(key, listener),
    [localStore, key],
  );
  const setValue = useCallback((value: T) => localStore.set(key, value), [localStore, key]);
  return [useSyncExternalStore(subscribe, () => localStore.get(key)), setValue];
}
