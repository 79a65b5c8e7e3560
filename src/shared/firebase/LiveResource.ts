import type {Firestore, FirestoreError} from 'firebase/firestore';
import type {OyenkoError} from '@domain/errors';
import type {Clock, EpochMs} from '@domain/time';
import type {CrashReporter, StopListening} from '@/di';
import {ObservableValue} from '../state/ObservableValue';
import type {SnapshotCache} from '../storage/SnapshotCache';
import {convertFirestoreError} from './firestoreAccess';

export interface ResourceState<T> {
  /** Undefined until the first result. A document that does not exist is null. */
  data: T | undefined;
  error: OyenkoError | null;
  /** True while `data` is not confirmed by a connected listener. */
  isStale: boolean;
  syncedAt: EpochMs | null;
}

export interface ResourceEnvironment {
  firestore: Firestore;
  clock: Clock;
  crashReporter: CrashReporter;
  /** Null for a resource that is not kept for offline use. */
  cache: SnapshotCache | null;
  onUnused(): void;
}

/** A Firestore listener that runs while it has subscribers, and starts from the cached data. */
export abstract class LiveResource<T> {
  private readonly state: ObservableValue<ResourceState<T>>;
  private subscriberCount = 0;
  private stopListening: StopListening | null = null;

  constructor(
    private readonly key: string,
    protected readonly environment: ResourceEnvironment,
  ) {
    const cached = environment.cache?.get<T>(key);
    this.state = new ObservableValue<ResourceState<T>>({
      data: cached?.data,
      error: null,
      isStale: true,
      syncedAt: cached?.syncedAt ?? null,
    });
  }

  readonly getSnapshot = (): ResourceState<T> => this.state.getSnapshot();

  readonly subscribe = (listener: () => void): StopListening => {
    const unsubscribe = this.state.subscribe(listener);
    if (this.subscriberCount++ === 0) {
      this.stopListening = this.startListening();
    }
    return () => {
      unsubscribe();
      if (--this.subscriberCount === 0) {
        this.stopListening?.();
        this.environment.onUnused();
      }
    };
  };

  /** An error ends a Firestore listener, so a retry starts a new one. */
  readonly retry = (): void => {
    this.stopListening?.();
    this.state.set({...this.getSnapshot(), error: null});
    this.stopListening = this.startListening();
  };

  protected abstract startListening(): StopListening;

  protected publish(data: T, dataToCache: T = data): void {
    const syncedAt = this.environment.clock.now();
    this.environment.cache?.set(this.key, {data: dataToCache, syncedAt});
    this.state.set({data, error: null, isStale: false, syncedAt});
  }

  /** An unreachable listener emits possibly empty `fromCache` results; they replace nothing. */
  protected markStale(): void {
    if (!this.getSnapshot().isStale) {
      this.state.set({...this.getSnapshot(), isStale: true});
    }
  }

  protected readonly fail = (cause: FirestoreError): void => {
    const error = convertFirestoreError(cause);
    if (error.code === 'permissionDenied') {
      this.environment.cache?.remove(this.key);
      this.state.set({data: undefined, error, isStale: false, syncedAt: null});
    } else {
      this.environment.crashReporter.recordError(cause, 'LiveResource.listen');
      this.state.set({...this.getSnapshot(), error, isStale: true});
    }
  };
}
