import type {EpochMs} from '@domain/time';
import type {LocalStore, StoredKey} from './LocalStore';

interface CachedSnapshot<T> {
  data: T;
  syncedAt: EpochMs;
}

const MAX_SNAPSHOT_COUNT = 80;
const INDEX_KEY: StoredKey<string[]> = {scope: 'user', name: 'snapshotIndex', defaultValue: []};

function getSnapshotKey<T>(resourceKey: string): StoredKey<CachedSnapshot<T> | null> {
  return {scope: 'user', name: `snapshot:${resourceKey}`, defaultValue: null};
}

/** The last server data of listeners, for use offline. The least recently written is evicted. */
export class SnapshotCache {
  constructor(private readonly localStore: LocalStore) {}

  get<T>(resourceKey: string): CachedSnapshot<T> | null {
    return this.localStore.get(getSnapshotKey<T>(resourceKey));
  }

  set<T>(resourceKey: string, snapshot: CachedSnapshot<T>): void {
    this.localStore.set(getSnapshotKey<T>(resourceKey), snapshot);
    const index = this.localStore.get(INDEX_KEY);
    if (index[0] !== resourceKey) {
      const keys = [resourceKey, ...index.filter(key => key !== resourceKey)];
      keys.splice(MAX_SNAPSHOT_COUNT).forEach(key => this.remove(key));
      this.localStore.set(INDEX_KEY, keys);
    }
  }

  remove(resourceKey: string): void {
    this.localStore.remove(getSnapshotKey(resourceKey));
  }
}
