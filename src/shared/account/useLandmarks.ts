import {useEffect, useMemo} from 'react';
import type {Landmark} from '@domain/documents/campus';
import {queryLandmarks} from '@domain/queries/campuses';
import {useQuery, type Resource} from '../firebase';
import type {StoredKey} from '../storage/LocalStore';
import {useStoredValue} from '../storage/useStoredValue';
import {useAccount} from './accountContext';

const LANDMARKS_KEY: StoredKey<{version: number; landmarks: Landmark[]} | null> = {
  scope: 'user',
  name: 'landmarks',
  defaultValue: null,
};

/** The active landmarks of the user's campus. They are read only when their version changes. */
export function useLandmarks(): Resource<Landmark[]> {
  const {id, landmarksVersion: version} = useAccount().campus;
  const [stored, setStored] = useStoredValue(LANDMARKS_KEY);
  const isCurrent = stored?.version === version;
  const {data, error, isStale, syncedAt, retry} = useQuery(isCurrent ? null : queryLandmarks(id));

  useEffect(() => {
    if (data && !isStale) {
      setStored({version, landmarks: data});
    }
  }, [data, isStale, version, setStored]);

  const landmarks = useMemo(() => stored?.landmarks.filter(({isActive}) => isActive), [stored]);
  return {data: landmarks, error, isStale: !isCurrent, syncedAt, retry};
}
