import {campusPaths, type Campus} from '@domain/documents/campus';
import {userPaths} from '@domain/documents/user';
import {useAccount} from '@/shared/account';
import {useDocument, type Resource} from '@/shared/firebase';
import type {StoredKey} from '@/shared/storage/LocalStore';
import {useStoredValue} from '@/shared/storage/useStoredValue';

const SELECTED_CAMPUS_KEY: StoredKey<string | null> = {
  scope: 'user',
  name: 'adminCampusId',
  defaultValue: null,
};

interface AdministeredCampus {
  /** Its data is null for a user without the admin role. */
  campus: Resource<Campus | null>;
  campusIds: string[];
  selectCampus(campusId: string): void;
}

/** The campus that the admin last chose among those of their grant. */
export function useAdministeredCampus(): AdministeredCampus {
  const {user} = useAccount();
  const grant = useDocument(userPaths.adminGrant(user.id), {isCached: true});
  const [selectedId, selectCampus] = useStoredValue(SELECTED_CAMPUS_KEY);
  const campusIds = grant.data?.campusIds ?? [];
  const campusId = [selectedId, user.campusId, ...campusIds].find(
    id => id !== null && campusIds.includes(id),
  );
  const campus = useDocument(campusId ? campusPaths.campus(campusId) : null, {isCached: true});
  const withoutCampus = {...grant, data: grant.data === undefined ? undefined : null};
  return {campus: campusId ? campus : withoutCampus, campusIds, selectCampus};
}
