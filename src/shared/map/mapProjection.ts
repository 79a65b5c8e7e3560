import type {LatLng} from '@domain/geography';
import type {MapRegion} from '@/di';

export interface Size {
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

export interface EdgePadding {
  top: number;
  bottom: number;
  horizontal: number;
}

// About 1.6 m per point, which keeps a single pin at street level.
const MIN_DEGREES_PER_POINT = 0.000015;
const MIN_VISIBLE_POINTS = 24;
const CURVE_SEGMENT_COUNT = 24;
const CURVE_BEND = 0.12;

/**
 * The region that shows `points` inside `padding`. Our campuses are within 8° of the equator, where
 * a degree of longitude is within 1% of a degree of latitude, so the projection is linear.
 */
export function fitRegion(points: LatLng[], size: Size, padding: EdgePadding): MapRegion {
  const lats = points.map(point => point.lat);
  const lngs = points.map(point => point.lng);
  const [south, north] = [Math.min(...lats), Math.max(...lats)];
  const [west, east] = [Math.min(...lngs), Math.max(...lngs)];
  const degreesPerPoint = Math.max(
    (north - south) / Math.max(MIN_VISIBLE_POINTS, size.height - padding.top - padding.bottom),
    (east - west) / Math.max(MIN_VISIBLE_POINTS, size.width - 2 * padding.horizontal),
    MIN_DEGREES_PER_POINT,
  );
  return {
    lat: (north + south) / 2 + ((padding.top - padding.bottom) / 2) * degreesPerPoint,
    lng: (east + west) / 2,
    latDelta: size.height * degreesPerPoint,
    lngDelta: size.width * degreesPerPoint,
  };
}

export function projectCoordinates({lat, lng}: LatLng, region: MapRegion, size: Size): Point {
  return {
    x: (0.5 + (lng - region.lng) / region.lngDelta) * size.width,
    y: (0.5 - (lat - region.lat) / region.latDelta) * size.height,
  };
}

/** A shallow arc between two points. It shows the direction of travel, not the road. */
export function createRouteCurve(from: LatLng, to: LatLng): LatLng[] {
  const [latSpan, lngSpan] = [to.lat - from.lat, to.lng - from.lng];
  const bend = lngSpan >= 0 ? CURVE_BEND : -CURVE_BEND;
  return Array.from({length: CURVE_SEGMENT_COUNT + 1}, (_, index) => {
    const fraction = index / CURVE_SEGMENT_COUNT;
    const offset = 4 * fraction * (1 - fraction) * bend;
    return {
      lat: from.lat + latSpan * fraction + lngSpan * offset,
      lng: from.lng + lngSpan * fraction - latSpan * offset,
    };
  });
}
