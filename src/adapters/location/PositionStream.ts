import {Platform} from 'react-native';
import Geolocation, {type GeolocationResponse} from '@react-native-community/geolocation';
import type {DevicePosition, StopListening} from '@/di';

interface PositionListener {
  onPosition(position: DevicePosition): void;
  onLost?(): void;
}

export const POSITION_INTERVAL_MS = 2000;
const RESTART_DELAY_MS = 10_000;
const WATCH_OPTIONS = {
  enableHighAccuracy: true,
  interval: POSITION_INTERVAL_MS,
  fastestInterval: POSITION_INTERVAL_MS,
  maximumAge: 5000,
  // The default of 100 m would report nothing for a parked driver.
  distanceFilter: 0,
};

function toDevicePosition({coords, timestamp}: GeolocationResponse): DevicePosition {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyMeters: coords.accuracy,
    // Android's timestamp can be satellite time, which differs from a wrong device clock.
    measuredAt: Platform.OS === 'android' ? Date.now() : Math.round(timestamp),
  };
}

/**
 * Shares one native watch between all listeners. In geolocation 3.4.0, concurrent watches can get
 * the same id, overlapping `getCurrentPosition` calls crash Android, and one such call ends a
 * running watch on iOS.
 */
export class PositionStream {
  private readonly listeners = new Set<PositionListener>();
  private watchId: number | null = null;
  private restartTimeout: ReturnType<typeof setTimeout> | undefined;

  subscribe(listener: PositionListener): StopListening {
    this.listeners.add(listener);
    if (this.watchId === null) {
      this.startWatch();
    }
    return () => {
      this.listeners.delete(listener);
      if (this.listeners.size === 0) {
        this.stopWatch();
      }
    };
  }

  private startWatch(): void {
    this.watchId = Geolocation.watchPosition(
      response => this.handlePosition(toDevicePosition(response)),
      () => this.handleError(),
      WATCH_OPTIONS,
    );
  }

  private stopWatch(): void {
    clearTimeout(this.restartTimeout);
    if (this.watchId !== null) {
      Geolocation.clearWatch(this.watchId);
      this.watchId = null;
    }
  }

  private handlePosition(position: DevicePosition): void {
    clearTimeout(this.restartTimeout);
    [...this.listeners].forEach(listener => listener.onPosition(position));
  }

  private handleError(): void {
    // An Android watch that started with location switched off never resumes by itself.
    if (Platform.OS === 'android') {
      clearTimeout(this.restartTimeout);
      this.restartTimeout = setTimeout(() => {
        this.stopWatch();
        this.startWatch();
      }, RESTART_DELAY_MS);
    }
    [...this.listeners].forEach(listener => listener.onLost?.());
  }
}
