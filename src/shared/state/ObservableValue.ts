import {useSyncExternalStore} from 'react';

/** A value outside React that components can subscribe to. */
export class ObservableValue<T> {
  private readonly listeners = new Set<() => void>();

  constructor(private value: T) {}

  readonly getSnapshot = (): T => this.value;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  set(value: T): void {
    if (value !== this.value) {
      this.value = value;
      this.listeners.forEach(listener => listener());
    }
  }
}

export function useObservable<T>(
  observable: Pick<ObservableValue<T>, 'subscribe' | 'getSnapshot'>,
): T {
  return useSyncExternalStore(observable.subscribe, observable.getSnapshot);
}
