import {useEffect} from 'react';
import {useDependencies} from '@/di';
import {useServices} from '@/shared/services';
import type {StoredKey} from '@/shared/storage/LocalStore';
import {useStoredValue} from '@/shared/storage/useStoredValue';

const USER_ID_KEY: StoredKey<string | null> = {
  scope: 'device',
  name: 'sessionUserId',
  defaultValue: null,
};

/**
 * The signed-in uid. It starts from our own copy, because Firebase Auth reports its stored session
 * only after a network request, which can take a minute on a poor connection.
 */
export function useSessionUserId(): string | null {
  const {firebase, crashReporter} = useDependencies();
  const {localStore} = useServices();
  const [userId] = useStoredValue(USER_ID_KEY);

  useEffect(
    () =>
      firebase.auth.onAuthStateChanged(authUser => {
        const newUserId = authUser?.uid ?? null;
        crashReporter.setUserId(newUserId);
        localStore.set(USER_ID_KEY, newUserId);
      }),
    [firebase, localStore, crashReporter],
  );

  // This runs after the user's screens have unmounted, so no listener can refill the cache. It also
  // runs on a signed-out launch, in case the process ended during the previous sign-out.
  useEffect(() => {
    if (userId === null) {
      localStore.clearUserData().catch(error => crashReporter.recordError(error, 'clearUserData'));
    }
  }, [userId, localStore, crashReporter]);

  return userId;
}
