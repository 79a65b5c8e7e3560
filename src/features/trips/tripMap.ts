import type {LocationFix, Trip} from '@domain/documents/trip';
import type {LatLng} from '@domain/geography';
import {VEHICLE_ICONS} from '@/shared/components';
import type {CampusMapProps, MapPin} from '@/shared/map';

// About 220 m. The camera moves only when the driver crosses into another cell of this grid.
const CAMERA_GRID_DEGREES = 0.002;

/** `value` when it is between the two ends; otherwise the next grid line further out. */
function snapOutwards(value: number, firstEnd: number, secondEnd: number): number {
  if (value > Math.max(firstEnd, secondEnd)) {
    return Math.ceil(value / CAMERA_GRID_DEGREES) * CAMERA_GRID_DEGREES;
  }
  if (value < Math.min(firstEnd, secondEnd)) {
    return Math.floor(value / CAMERA_GRID_DEGREES) * CAMERA_GRID_DEGREES;
  }
  return firstEnd;
}

export function buildTripMap(trip: Trip, fix: LocationFix | null): CampusMapProps {
  const {pickup, dropoff, driver} = trip;
  const focus: LatLng[] = [pickup, dropoff];
  const pins: MapPin[] = [
    {...pickup, kind: 'pickup', label: pickup.name},
    {...dropoff, kind: 'dropoff', label: dropoff.name},
  ];
  if (fix && driver) {
    const isCarryingParcel = trip.kind === 'delivery' && trip.startedAt !== null;
    const icon = isCarryingParcel ? 'package-variant-closed' : VEHICLE_ICONS[driver.vehicle.type];
    pins.push({kind: 'vehicle', id: 'vehicle', lat: fix.lat, lng: fix.lng, icon});
    focus.push({
      lat: snapOutwards(fix.lat, pickup.lat, dropoff.lat),
      lng: snapOutwards(fix.lng, pickup.lng, dropoff.lng),
    });
  }
  return {pins, focus, route: {from: pickup, to: dropoff}};
}
