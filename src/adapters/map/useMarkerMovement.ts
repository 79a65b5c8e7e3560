import {useEffect, useRef, useState, type RefObject} from 'react';
import {Platform} from 'react-native';
import type {LatLng, MapMarker} from 'react-native-maps';

const IOS_STEP_MS = 50;

function interpolateCoordinates(from: LatLng, to: LatLng, fraction: number): LatLng {
  return {
    latitude: from.latitude + (to.latitude - from.latitude) * fraction,
    longitude: from.longitude + (to.longitude - from.longitude) * fraction,
  };
}

/**
 * Moves the marker to `target` without rendering. Returns the value for its `coordinate` prop, which
 * changes only after the movement, because a new value makes the marker jump.
 */
export function useMarkerMovement(
  markerRef: RefObject<MapMarker | null>,
  target: LatLng,
  durationMs: number | undefined,
): LatLng {
  const {latitude, longitude} = target;
  const [restingCoordinates, setRestingCoordinates] = useState(target);
  const drawnCoordinates = useRef(target);
  const previousTarget = useRef(target);

  useEffect(() => {
    const to = {latitude, longitude};
    const previous = previousTarget.current;
    previousTarget.current = to;
    if (!durationMs || (previous.latitude === latitude && previous.longitude === longitude)) {
      return;
    }
    const timeout = setTimeout(() => setRestingCoordinates(to), durationMs);
    if (Platform.OS === 'android') {
      markerRef.current?.animateMarkerToCoordinate(to, durationMs);
      return () => clearTimeout(timeout);
    }
    // The library has no native marker animation for Google Maps on iOS.
    const from = drawnCoordinates.current;
    const startedAt = Date.now();
    const interval = setInterval(() => {
      const fraction = Math.min(1, (Date.now() - startedAt) / durationMs);
      drawnCoordinates.current = interpolateCoordinates(from, to, fraction);
      markerRef.current?.setCoordinates(drawnCoordinates.current);
      if (fraction === 1) {
        clearInterval(interval);
      }
    }, IOS_STEP_MS);
    return () => {
      clearTimeout(timeout);
      clearInterval(interval);
    };
  }, [markerRef, latitude, longitude, durationMs]);

  return durationMs ? restingCoordinates : target;
}
