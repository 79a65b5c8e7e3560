import {hasErrorCode} from '@domain/errors';
import {useDependencies} from '@/di';
import {useAccount} from '@/shared/account';
import {RETRYABLE_ERROR_CODES, useAction, type Action} from '@/shared/firebase';
import {useServices} from '@/shared/services';

const GO_OFFLINE_TIMEOUT_MS = 5000;

/** Takes a driver offline first, which the server refuses while the driver has a trip. */
export function useSignOut(): Action<[]> {
  const {auth} = useDependencies().firebase;
  const {server} = useServices();
  const {mode} = useAccount().user;

  async function takeDriverOffline(): Promise<void> {
    try {
      await server.call('setDriverOnline', {fix: null}, GO_OFFLINE_TIMEOUT_MS);
    } catch (error) {
      // Without a connection the driver's presence times out by itself.
      if (!hasErrorCode(error, ...RETRYABLE_ERROR_CODES, 'unauthenticated')) {
        throw error;
      }
    }
  }

  return useAction(async () => {
    if (mode === 'driver') {
      await takeDriverOffline();
    }
    await auth.signOut();
  });
}
