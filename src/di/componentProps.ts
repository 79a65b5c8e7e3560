import type {ReactElement} from 'react';
import type {LatLng} from '@domain/geography';
import type {EpochMs, TimeZone} from '@domain/time';

/** The centre of the whole map view, and the degrees that its height and width span. */
export interface MapRegion extends LatLng {
  latDelta: number;
  lngDelta: number;
}

export interface MapMarker extends LatLng {
  id: string;
  element: ReactElement;
  width: number;
  height: number;
  /** The point of the marker that sits on the coordinates, as fractions of its size. */
  anchor: {x: number; y: number};
  /** Changes whenever `element` looks different; a native marker is redrawn only then. */
  appearanceKey: string;
  /** When set, a change of coordinates is animated over this duration. */
  moveDurationMs?: number;
  accessibilityLabel?: string;
  onPress?: () => void;
}

export interface MapCanvasProps {
  /** The camera moves here whenever the values change. */
  region: MapRegion;
  /** Later markers are drawn above earlier ones. */
  markers: MapMarker[];
  route: {points: LatLng[]; color: string} | null;
  isDark: boolean;
  isInteractive: boolean;
  /** The height that a panel covers; the provider's logo stays above it. */
  coveredBottomHeight: number;
  /** Called when the user has panned or zoomed. */
  onRegionChange(region: MapRegion): void;
  onPress?: (coordinates: LatLng) => void;
}

export interface CheckoutViewProps {
  url: string;
  /** Called for each top-level navigation. Returning false cancels it. */
  shouldLoadUrl(url: string): boolean;
  onLoadError(): void;
}

/** Shown while it is mounted. It calls exactly one of its callbacks. */
export interface DateTimePickerProps {
  mode: 'date' | 'dateTime';
  label: string;
  value: EpochMs;
  minimum?: EpochMs;
  maximum?: EpochMs;
  timeZone: TimeZone;
  onPick(value: EpochMs): void;
  onDismiss(): void;
}
