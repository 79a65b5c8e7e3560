import {useEffect} from 'react';
import {useNavigation} from '@react-navigation/native';
import type {NativeStackNavigationProp} from '@react-navigation/native-stack';
import {MINUTE_MS} from '@domain/time';
import {useServices} from '@/shared/services';
import type {StoredKey} from '@/shared/storage/LocalStore';
import type {SignInRoutes} from './signInRoutes';

// A phone that is short of memory ends the process while the user reads the code in another app.

type PendingSignIn = SignInRoutes['EnterCode'];

const RESUME_WINDOW_MS = 10 * MINUTE_MS;
const PENDING_SIGN_IN_KEY: StoredKey<PendingSignIn | null> = {
  scope: 'device',
  name: 'pendingSignIn',
  defaultValue: null,
};

/** Stores the sign-in until the user goes back, or until the returned function is called. */
export function usePendingSignInStorage({destination, resendAt}: PendingSignIn): () => void {
  const {localStore} = useServices();
  const navigation = useNavigation();
  useEffect(() => {
    localStore.set(PENDING_SIGN_IN_KEY, {destination, resendAt});
    return navigation.addListener('beforeRemove', () => localStore.remove(PENDING_SIGN_IN_KEY));
  }, [localStore, navigation, destination, resendAt]);
  return () => localStore.remove(PENDING_SIGN_IN_KEY);
}

/** Reopens the code screen of a recent sign-in that a restart interrupted. */
export function usePendingSignInResumption(): void {
  const {localStore, clock} = useServices();
  const navigation = useNavigation<NativeStackNavigationProp<SignInRoutes>>();
  useEffect(() => {
    const pendingSignIn = localStore.get(PENDING_SIGN_IN_KEY);
    if (pendingSignIn && clock.now() < pendingSignIn.resendAt + RESUME_WINDOW_MS) {
      navigation.navigate('EnterCode', pendingSignIn);
    } else {
      localStore.remove(PENDING_SIGN_IN_KEY);
    }
  }, [localStore, clock, navigation]);
}
