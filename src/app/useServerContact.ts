import {useEffect} from 'react';
import {AppState} from 'react-native';
import type {OyenkoError} from '@domain/errors';
import {useDependencies} from '@/di';
import {useIsOnline, useServices} from '@/shared/services';

const UNREACHABLE_AFTER_MS = 8000;

/** Reports the server as unreachable while the account's listener stays disconnected. */
export function useReachabilityReport(isListenerStale: boolean): void {
  const {connection} = useServices();
  useEffect(() => {
    if (!isListenerStale) {
      return;
    }
    const timeout = setTimeout(() => connection.setServerReachable(false), UNREACHABLE_AFTER_MS);
    return () => {
      clearTimeout(timeout);
      connection.setServerReachable(true);
    };
  }, [connection, isListenerStale]);
}

/** Sets the clock and detects a revoked session, on launch, on reconnection and on return. */
export function useSessionCheck(): void {
  const {crashReporter} = useDependencies();
  const {server} = useServices();
  const isOnline = useIsOnline();
  useEffect(() => {
    if (!isOnline) {
      return;
    }
    function checkSession(): void {
      server.call('checkSession', {}).catch((error: OyenkoError) => {
        if (error.code === 'internal') {
          crashReporter.recordError(error, 'checkSession');
        }
      });
    }
    checkSession();
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        checkSession();
      }
    });
    return () => subscription.remove();
  }, [server, isOnline, crashReporter]);
}
