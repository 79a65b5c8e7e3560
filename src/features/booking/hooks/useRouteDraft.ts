import {useState} from 'react';
import type {Landmark} from '@domain/documents/campus';
import {findNearbyLandmark} from '@/features/landmarks';
import {useDevicePosition} from '@/shared/map';
import type {RouteSelection} from '@/shared/navigation';

export type Endpoint = 'pickup' | 'dropoff';

export interface RouteDraft {
  ends: Record<Endpoint, Landmark | undefined>;
  isPickupNearest: boolean;
  /** The end that the next chosen landmark fills. */
  activeEnd: Endpoint;
  setActiveEnd(endpoint: Endpoint): void;
  chooseLandmark(landmark: Landmark): void;
  swapEnds(): void;
}

/** The pickup follows the nearest landmark until the user chooses one. */
export function useRouteDraft(
  landmarks: Landmark[],
  initialSelection: Partial<RouteSelection>,
  onComplete: (selection: RouteSelection) => void,
): RouteDraft {
  const nearestId = findNearbyLandmark(landmarks, useDevicePosition())?.id;
  // A null pickupId was cleared by a swap, so it does not default to the nearest landmark.
  const [chosen, setChosen] = useState<{pickupId?: string | null; dropoffId?: string}>(
    initialSelection,
  );
  const [focusedEnd, setActiveEnd] = useState<Endpoint | null>(null);

  const defaultPickupId = nearestId === chosen.dropoffId ? undefined : nearestId;
  const pickupId = chosen.pickupId === undefined ? defaultPickupId : chosen.pickupId;
  const pickup = landmarks.find(({id}) => id === pickupId);
  const dropoff = landmarks.find(({id}) => id === chosen.dropoffId);
  const activeEnd = focusedEnd ?? (pickup ? 'dropoff' : 'pickup');

  function chooseLandmark({id}: Landmark): void {
    const next =
      activeEnd === 'pickup'
        ? {pickupId: id, dropoffId: dropoff?.id}
        : {pickupId: pickup?.id, dropoffId: id};
    setChosen(next);
    setActiveEnd(null);
    if (next.pickupId && next.dropoffId) {
      onComplete({pickupId: next.pickupId, dropoffId: next.dropoffId});
    }
  }

  function swapEnds(): void {
    setChosen({pickupId: dropoff?.id ?? null, dropoffId: pickup?.id});
    setActiveEnd(null);
  }

  const isPickupNearest = pickup !== undefined && pickup.id === nearestId;
  return {
    ends: {pickup, dropoff},
    isPickupNearest,
    activeEnd,
    setActiveEnd,
    chooseLandmark,
    swapEnds,
  };
}
