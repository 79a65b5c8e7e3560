import {useEffect, useRef} from 'react';
import type {Trip} from '@domain/documents/trip';
import type {OyenkoError} from '@domain/errors';
import {useDependencies} from '@/di';
import {useIsOnline, useServices} from '@/shared/services';

const EXPIRY_RETRY_MS = 3000;

/** Asks the server to expire the trip at its deadline, up to a minute before the scheduled job. */
export function useExpiryRequest({kind, id: tripId, deadlineAt}: Trip): void {
  const {crashReporter} = useDependencies();
  const {server, clock} = useServices();
  const isOnline = useIsOnline();
  useEffect(() => {
    if (deadlineAt === null || !isOnline) {
      return;
    }
    let timeout = setTimeout(requestExpiry, Math.max(0, deadlineAt - clock.now()));
    // The call can be lost or early. It repeats until a new `deadlineAt` ends this effect.
    function requestExpiry(): void {
      timeout = setTimeout(requestExpiry, EXPIRY_RETRY_MS);
      server.call('expireTrip', {kind, tripId}).catch((error: OyenkoError) => {
        if (error.code === 'internal') {
          crashReporter.recordError(error, 'expireTrip');
        }
      });
    }
    return () => clearTimeout(timeout);
  }, [kind, tripId, deadlineAt, isOnline, server, clock, crashReporter]);
}

/** Vibrates when a driver accepts and when they arrive. */
export function useStateHaptics({state}: Trip): void {
  const {system} = useDependencies();
  const previousState = useRef(state);
  useEffect(() => {
    if (state !== previousState.current && (state === 'accepted' || state === 'arriving')) {
      system.playHaptic(state === 'accepted' ? 'success' : 'warning');
    }
    previousState.current = state;
  }, [state, system]);
}
