import type {LandmarkSummary} from '@domain/documents/campus';
import type {RouteStop, TripRequest} from '@domain/documents/trip';
import {getGreatCircleKm, type LatLng} from '@domain/geography';
import {ARRIVAL_RADIUS_METERS} from '@domain/tripRules';
import {useAccount, useLandmarks} from '@/shared/account';
import {VEHICLE_ICONS} from '@/shared/components';
import {useDevicePosition, type CampusMapProps, type MapPin} from '@/shared/map';
import {useObservable} from '@/shared/state/ObservableValue';
import {useDriverSession} from '../data/driverSession';
import {useOwnVehicle} from './useOfferSource';

/** To about 110 m, so that the camera does not follow every fix. */
function roundCoordinates({lat, lng}: LatLng): LatLng {
  return {lat: Number(lat.toFixed(3)), lng: Number(lng.toFixed(3))};
}

function createStopPin(kind: 'pickup' | 'dropoff', {id, name, lat, lng}: LandmarkSummary): MapPin {
  return {kind, id, label: name, lat, lng};
}

/** The route's stops if there are any, else the offered request, else the campus. */
export function useDriveMap(
  stops: RouteStop[],
  selectedStop: RouteStop | undefined,
  request: TripRequest | undefined,
): CampusMapProps {
  const {center} = useAccount().campus;
  const landmarks = useLandmarks().data ?? [];
  const icon = VEHICLE_ICONS[useOwnVehicle().data?.type ?? 'car'];
  const devicePosition = useDevicePosition();
  const position = useObservable(useDriverSession().publisher.position) ?? devicePosition;
  const vehiclePins: MapPin[] = position
    ? [{kind: 'vehicle', id: 'vehicle', icon, lat: position.lat, lng: position.lng}]
    : [];
  const vehicleFocus = vehiclePins.map(roundCoordinates);

  if (selectedStop) {
    const pins = [selectedStop, ...stops]
      .map(stop => createStopPin(stop.action, stop.landmark))
      .filter((pin, index, allPins) => allPins.findIndex(({id}) => id === pin.id) === index);
    const [from] = vehicleFocus;
    const to = selectedStop.landmark;
    const route =
      from && getGreatCircleKm(from, to) * 1000 > ARRIVAL_RADIUS_METERS ? {from, to} : undefined;
    // The camera shows the selected stop and the next one; a whole pooled route would be too small.
    return {pins: [...pins, ...vehiclePins], focus: [...pins.slice(0, 2), ...vehicleFocus], route};
  }
  if (request) {
    const pins = [
      createStopPin('pickup', request.pickup),
      createStopPin('dropoff', request.dropoff),
    ];
    const route = {from: request.pickup, to: request.dropoff};
    return {pins: [...pins, ...vehiclePins], focus: [...pins, ...vehicleFocus], route};
  }
  const landmarkPins = landmarks
    .filter(landmark => landmark.isPopular)
    .map(({id, name, category, lat, lng}): MapPin => ({
      kind: 'landmark',
      id,
      label: name,
      category,
      lat,
      lng,
    }));
  return {pins: [...landmarkPins, ...vehiclePins], focus: [center, ...landmarkPins]};
}
