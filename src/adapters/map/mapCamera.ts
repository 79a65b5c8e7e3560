import type {LatLng as MapsLatLng, Region} from 'react-native-maps';
import type {LatLng} from '@domain/geography';
import type {MapRegion} from '@/di';

// A `MapRegion` describes the whole view. Google's camera and regions describe only the part above
// the bottom padding, whose centre is half of that padding higher.

export interface MapViewport {
  width: number;
  height: number;
  coveredBottomHeight: number;
}

/** At zoom 0, Google Maps draws 360° of longitude across 256 points. */
const DEGREES_PER_POINT_AT_ZOOM_0 = 360 / 256;

export function toMapsLatLng({lat, lng}: LatLng): MapsLatLng {
  return {latitude: lat, longitude: lng};
}

export function toCameraTarget(region: MapRegion, viewport: MapViewport): LatLng & {zoom: number} {
  const degreesPerPoint = region.lngDelta / viewport.width;
  return {
    lat: region.lat + (viewport.coveredBottomHeight / 2) * degreesPerPoint,
    lng: region.lng,
    zoom: Math.log2(DEGREES_PER_POINT_AT_ZOOM_0 / degreesPerPoint),
  };
}

export function toWholeViewRegion(visibleRegion: Region, viewport: MapViewport): MapRegion {
  const degreesPerPoint = visibleRegion.longitudeDelta / viewport.width;
  return {
    lat: visibleRegion.latitude - (viewport.coveredBottomHeight / 2) * degreesPerPoint,
    lng: visibleRegion.longitude,
    latDelta: viewport.height * degreesPerPoint,
    lngDelta: visibleRegion.longitudeDelta,
  };
}
