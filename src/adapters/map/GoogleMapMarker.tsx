import {memo, useEffect, useRef, useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {Marker, type MapMarker as MarkerHandle} from 'react-native-maps';
import type {MapMarker} from '@/di';
import {toMapsLatLng} from './mapCamera';
import {useMarkerMovement} from './useMarkerMovement';

interface GoogleMapMarkerProps {
  marker: MapMarker;
  zIndex: number;
}

// Google Maps draws a marker from a bitmap of its view, and recaptures it continuously while it
// tracks changes. Tracking lasts only until the view has been laid out and drawn.
const CAPTURE_DURATION_MS = 600;

/** Changes with everything that the bitmap or its anchor depends on, which remounts the marker. */
export function getMarkerKey({id, appearanceKey, width, height, anchor}: MapMarker): string {
  return [id, appearanceKey, width, height, anchor.x, anchor.y].join('|');
}

function MarkerView({marker, zIndex}: GoogleMapMarkerProps): ReactElement {
  const markerRef = useRef<MarkerHandle>(null);
  const coordinates = useMarkerMovement(markerRef, toMapsLatLng(marker), marker.moveDurationMs);
  const [isCapturing, setIsCapturing] = useState(true);
  useEffect(() => {
    const timeout = setTimeout(() => setIsCapturing(false), CAPTURE_DURATION_MS);
    return () => clearTimeout(timeout);
  }, []);
  return (
    <Marker
      ref={markerRef}
      identifier={marker.id}
      coordinate={coordinates}
      anchor={marker.anchor}
      zIndex={zIndex}
      tracksViewChanges={isCapturing}
      accessibilityLabel={marker.accessibilityLabel}>
      <View collapsable={false} style={{width: marker.width, height: marker.height}}>
        {marker.element}
      </View>
    </Marker>
  );
}

export const GoogleMapMarker = memo(
  MarkerView,
  (previous, next) =>
    previous.zIndex === next.zIndex &&
    previous.marker.lat === next.marker.lat &&
    previous.marker.lng === next.marker.lng &&
    previous.marker.accessibilityLabel === next.marker.accessibilityLabel,
);
