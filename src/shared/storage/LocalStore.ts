import type {CrashReporter, KeyValueStorage} from '@/di';
import {ObservableValue} from '../state/ObservableValue';

/** `device` values outlive a sign-out; `user` values do not. */
export interface StoredKey<T> {
  scope: 'device' | 'user';
  name: string;
  defaultValue: T;
}

const FORMAT_PREFIX = 'v1:';
const DEVICE_PREFIX = `${FORMAT_PREFIX}device:`;
const USER_PREFIX = `${FORMAT_PREFIX}user:`;
/** User data that is too large to load at launch; read it from `KeyValueStorage` on demand. */
export const LARGE_VALUE_PREFIX = `${FORMAT_PREFIX}large:`;

function getStorageKey({scope, name}: StoredKey<unknown>): string {
  return (scope === 'device' ? DEVICE_PREFIX : USER_PREFIX) + name;
}

/** Typed JSON values, loaded once at launch so that screens can read them synchronously. */
export class LocalStore {
  private readonly values = new Map<string, ObservableValue<unknown>>();

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly crashReporter: CrashReporter,
  ) {}

  async load(): Promise<void> {
    const keys = (await this.storage.getAllKeys()).filter(
      key => key.startsWith(DEVICE_PREFIX) || key.startsWith(USER_PREFIX),
    );
    for (const [key, json] of Object.entries(await this.storage.getMany(keys))) {
      this.getObservable(key).set(json === null ? undefined : JSON.parse(json));
    }
  }

  get<T>(key: StoredKey<T>): T {
    return (this.getObservable(getStorageKey(key)).getSnapshot() as T) ?? key.defaultValue;
  }

  subscribe(key: StoredKey<unknown>, listener: () => void): () => void {
    return this.getObservable(getStorageKey(key)).subscribe(listener);
  }

  /** Readers see the value at once. The promise rejects when it could not be persisted. */
  save<T>(key: StoredKey<T>, value: T): Promise<void> {
    const storageKey = getStorageKey(key);
    this.getObservable(storageKey).set(value);
    return this.storage.setItem(storageKey, JSON.stringify(value));
  }

  /** For a value that the app can rebuild: a storage failure is only reported. */
  set<T>(key: StoredKey<T>, value: T): void {
    this.save(key, value).catch(error => this.crashReporter.recordError(error, 'LocalStore.set'));
  }

  remove(key: StoredKey<unknown>): void {
    const storageKey = getStorageKey(key);
    this.getObservable(storageKey).set(undefined);
    this.storage
      .removeMany([storageKey])
      .catch(error => this.crashReporter.recordError(error, 'LocalStore.remove'));
  }

  async clearUserData(): Promise<void> {
    for (const [key, value] of this.values) {
      if (key.startsWith(USER_PREFIX)) {
        value.set(undefined);
      }
    }
    const keys = await this.storage.getAllKeys();
    await this.storage.removeMany(
      keys.filter(key => key.startsWith(USER_PREFIX) || key.startsWith(LARGE_VALUE_PREFIX)),
    );
  }

  private getObservable(storageKey: string): ObservableValue<unknown> {
    const observable = this.values.get(storageKey) ?? new ObservableValue<unknown>(undefined);
    this.values.set(storageKey, observable);
    return observable;
  }
}
