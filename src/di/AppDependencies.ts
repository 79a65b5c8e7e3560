import type {ComponentType, PropsWithChildren} from 'react';
import type {Auth} from 'firebase/auth';
import type {Firestore} from 'firebase/firestore';
import type {Functions} from 'firebase/functions';
import type {LatLng} from '@domain/geography';
import type {CheckoutViewProps, DateTimePickerProps, MapCanvasProps} from './componentProps';

export type StopListening = () => void;

export interface FirebaseClients {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  setItem(key: string, value: string): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
  getAllKeys(): Promise<string[]>;
}

export interface NetworkMonitor {
  /** Calls `listener` with the current state, then on each change. */
  subscribe(listener: (isConnected: boolean) => void): StopListening;
}

export interface DevicePosition extends LatLng {
  accuracyMeters: number;
  /** In the device's time. */
  measuredAt: number;
}

/** `denied` can be asked again; `blocked` needs the system settings. */
export type LocationPermission = 'granted' | 'denied' | 'blocked';

export interface LocationService {
  getPermission(): Promise<LocationPermission>;
  requestPermission(): Promise<LocationPermission>;
  /** Resolves to null when the device has no position, such as with location switched off. */
  getPosition(): Promise<DevicePosition | null>;
  /** Reports a position about every 2 s. */
  watchPosition(onPosition: (position: DevicePosition) => void, onLost: () => void): StopListening;
}

/** Keeps JavaScript and location running while the phone is locked or another app is open. */
export interface BackgroundService {
  start(notification: {title: string; body: string}): Promise<void>;
  stop(): Promise<void>;
}

export interface PickedImage {
  base64: string;
  mimeType: string;
  byteCount: number;
}

export type ImagePickResult =
  | {status: 'picked'; image: PickedImage}
  | {status: 'cancelled' | 'permissionDenied' | 'unavailable'};

export interface ImagePicker {
  /** Downsizes the image to at most 1,280 px. */
  pick(source: 'camera' | 'gallery'): Promise<ImagePickResult>;
}

export interface CrashReporter {
  recordError(error: unknown, operation: string): void;
  setUserId(userId: string | null): void;
}

export interface SystemActions {
  copyText(text: string): void;
  shareText(text: string): Promise<void>;
  openUrl(url: string): Promise<void>;
  openSettings(): Promise<void>;
  playHaptic(kind: 'success' | 'warning' | 'error' | 'incomingRequest'): void;
  hideSplashScreen(): void;
  /** Makes the keyboard, system dialogs and the navigation bar follow the app's theme. */
  setColorScheme(scheme: 'system' | 'light' | 'dark'): void;
}

/** Everything external to the app. Each entry point supplies its own implementations. */
export interface AppDependencies {
  appVersion: string;
  firebase: FirebaseClients;
  storage: KeyValueStorage;
  network: NetworkMonitor;
  location: LocationService;
  backgroundService: BackgroundService;
  imagePicker: ImagePicker;
  crashReporter: CrashReporter;
  system: SystemActions;
  SafeAreaRoot: ComponentType<PropsWithChildren>;
  MapCanvas: ComponentType<MapCanvasProps>;
  CheckoutView: ComponentType<CheckoutViewProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
