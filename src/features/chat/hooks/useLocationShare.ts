import {useState} from 'react';
import type {Landmark} from '@domain/documents/campus';
import type {SharedLocation} from '@domain/documents/chat';
import {findNearest, getGreatCircleKm, type LatLng} from '@domain/geography';
import {useDependencies} from '@/di';
import {useLandmarks} from '@/shared/account';
import {createId, useAction, type Action} from '@/shared/firebase';
import {useOutbox} from '../ChatProvider';

export type LocationProblem = 'denied' | 'blocked' | 'noPosition';

const MAX_LANDMARK_DISTANCE_KM = 0.5;

function describeLocation({lat, lng}: LatLng, landmarks: Landmark[]): SharedLocation {
  const nearest = findNearest(landmarks, {lat, lng});
  const isNear = nearest && getGreatCircleKm(nearest, {lat, lng}) <= MAX_LANDMARK_DISTANCE_KM;
  return {lat, lng, landmarkName: isNear ? nearest.name : null};
}

/** Queues the device's current position. `problem` says why the last attempt found none. */
export function useLocationShare(
  conversationId: string,
  onQueued: () => void,
): Action<[]> & {problem: LocationProblem | null} {
  const {location, firebase} = useDependencies();
  const outbox = useOutbox();
  const landmarks = useLandmarks().data ?? [];
  const [problem, setProblem] = useState<LocationProblem | null>(null);

  const action = useAction(async () => {
    setProblem(null);
    const permission = await location.requestPermission();
    const position = permission === 'granted' ? await location.getPosition() : null;
    if (position === null) {
      setProblem(permission === 'granted' ? 'noPosition' : permission);
      return;
    }
    await outbox.enqueue({
      id: createId(firebase.firestore),
      conversationId,
      content: {kind: 'location', ...describeLocation(position, landmarks)},
    });
    onQueued();
  });

  return {...action, problem};
}
