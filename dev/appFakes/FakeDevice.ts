import type {LatLng} from '@domain/geography';
import type {
  AppDependencies,
  DevicePosition,
  ImagePickResult,
  LocationPermission,
  LocationService,
} from '@/di';
import {ObservableValue} from '@/shared/state/ObservableValue';

export type DeviceDependencies = Pick<
  AppDependencies,
  'network' | 'location' | 'backgroundService' | 'imagePicker' | 'crashReporter' | 'system'
>;

const POSITION_INTERVAL_MS = 2000;
/** About 40 m from New Hall, UNILAG. */
export const DEFAULT_POSITION: LatLng = {lat: 6.5196, lng: 3.3927};

/** A phone's hardware and system services, controlled and inspected by tests and the dev panel. */
export class FakeDevice {
  readonly isConnected = new ObservableValue(true);
  /** Null while location is switched off. */
  readonly coordinates = new ObservableValue<LatLng | null>(DEFAULT_POSITION);
  locationPermission: LocationPermission = 'granted';
  accuracyMeters = 10;
  nextImagePick: ImagePickResult = {status: 'cancelled'};
  isBackgroundServiceRunning = false;
  settingsOpenCount = 0;
  readonly copiedTexts: string[] = [];
  readonly sharedTexts: string[] = [];
  readonly openedUrls: string[] = [];
  readonly haptics: string[] = [];
  readonly reportedErrors: string[] = [];

  createDependencies(): DeviceDependencies {
    return {
      network: {
        subscribe: listener => {
          listener(this.isConnected.getSnapshot());
          return this.isConnected.subscribe(() => listener(this.isConnected.getSnapshot()));
        },
      },
      location: this.createLocationService(),
      backgroundService: {
        start: async () => void (this.isBackgroundServiceRunning = true),
        stop: async () => void (this.isBackgroundServiceRunning = false),
      },
      imagePicker: {pick: async () => this.nextImagePick},
      crashReporter: {
        recordError: (error, operation) => {
          this.reportedErrors.push(`${operation}: ${error}`);
          console.error(`${operation} failed.`, error);
        },
        setUserId: () => undefined,
      },
      system: {
        copyText: text => this.copiedTexts.push(text),
        shareText: async text => void this.sharedTexts.push(text),
        openUrl: async url => void this.openedUrls.push(url),
        openSettings: async () => void this.settingsOpenCount++,
        playHaptic: kind => this.haptics.push(kind),
        hideSplashScreen: () => undefined,
        setColorScheme: () => undefined,
      },
    };
  }

  private readPosition(): DevicePosition | null {
    const coordinates = this.coordinates.getSnapshot();
    if (coordinates === null || this.locationPermission !== 'granted') {
      return null;
    }
    const {lat, lng} = coordinates;
    return {lat, lng, accuracyMeters: this.accuracyMeters, measuredAt: Date.now()};
  }

  private createLocationService(): LocationService {
    return {
      getPermission: async () => this.locationPermission,
      requestPermission: async () => this.locationPermission,
      getPosition: async () => this.readPosition(),
      watchPosition: (onPosition, onLost) => {
        const report = (): void => {
          const position = this.readPosition();
          return position ? onPosition(position) : onLost();
        };
        const interval = setInterval(report, POSITION_INTERVAL_MS);
        const unsubscribe = this.coordinates.subscribe(report);
        report();
        return () => {
          clearInterval(interval);
          unsubscribe();
        };
      },
    };
  }
}
