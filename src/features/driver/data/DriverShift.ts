import {PRESENCE_TIMEOUT_MS} from '@domain/tripRules';
import type {EpochMs} from '@domain/time';
import type {LocationService} from '@/di';
import type {AppServices} from '@/shared/services';
import {ObservableValue} from '@/shared/state/ObservableValue';
import type {StoredKey} from '@/shared/storage/LocalStore';

export type LocationProblem = 'denied' | 'blocked' | 'unavailable';

const LAST_PRESENCE_KEY: StoredKey<EpochMs | null> = {
  scope: 'user',
  name: 'driverLastPresenceAt',
  defaultValue: null,
};

/** Whether the driver is online. A restart keeps it only while the server still counts them. */
export class DriverShift {
  readonly isActive: ObservableValue<boolean>;

  constructor(
    private readonly services: Pick<AppServices, 'server' | 'localStore' | 'clock'>,
    private readonly location: LocationService,
  ) {
    const lastPresenceAt = services.localStore.get(LAST_PRESENCE_KEY);
    this.isActive = new ObservableValue(
      lastPresenceAt !== null && services.clock.now() - lastPresenceAt < PRESENCE_TIMEOUT_MS,
    );
  }

  /** Resolves to null once the driver is online. */
  async goOnline(): Promise<LocationProblem | null> {
    const permission = await this.location.requestPermission();
    if (permission !== 'granted') {
      return permission;
    }
    const position = await this.location.getPosition();
    if (position === null) {
      return 'unavailable';
    }
    const {lat, lng, accuracyMeters} = position;
    await this.services.server.call('setDriverOnline', {fix: {lat, lng, accuracyMeters}});
    this.setActive(true);
    return null;
  }

  async goOffline(): Promise<void> {
    await this.services.server.call('setDriverOnline', {fix: null});
    this.setActive(false);
  }

  /** Records what the server has shown to be true. */
  setActive(isActive: boolean): void {
    const {localStore, clock} = this.services;
    localStore.set(LAST_PRESENCE_KEY, isActive ? clock.now() : null);
    this.isActive.set(isActive);
  }

  /** A write that settles after the driver went offline must not put them back online. */
  recordPresenceResult(isStored: boolean): void {
    if (this.isActive.getSnapshot()) {
      this.setActive(isStored);
    }
  }
}
