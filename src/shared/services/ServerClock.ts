import type {Clock, EpochMs} from '@domain/time';
import type {LocalStore, StoredKey} from '../storage/LocalStore';

const OFFSET_KEY: StoredKey<number> = {
  scope: 'device',
  name: 'serverTimeOffsetMs',
  defaultValue: 0,
};
// Replies arrive late by a varying amount; smaller differences would only make countdowns jump.
const TOLERANCE_MS = 2000;

/** The server's time, estimated from callable replies. */
export class ServerClock implements Clock {
  constructor(private readonly localStore: LocalStore) {}

  now(): EpochMs {
    return this.fromDeviceTime(Date.now());
  }

  fromDeviceTime(deviceTime: EpochMs): EpochMs {
    return deviceTime + this.localStore.get(OFFSET_KEY);
  }

  synchronize(serverTime: EpochMs): void {
    if (Math.abs(serverTime - this.now()) > TOLERANCE_MS) {
      this.localStore.set(OFFSET_KEY, serverTime - Date.now());
    }
  }
}
