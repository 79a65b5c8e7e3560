import {useEffect, useReducer} from 'react';
import type {EpochMs} from '@domain/time';
import {useServices} from '@/shared/services';

/** Whether the server's time has reached `deadline`. It renders again once, at that moment. */
export function useHasPassed(deadline: EpochMs | null): boolean {
  const {clock} = useServices();
  const [timeoutCount, countTimeout] = useReducer((count: number) => count + 1, 0);
  const hasPassed = deadline !== null && clock.now() >= deadline;
  useEffect(() => {
    if (deadline !== null && !hasPassed) {
      const timeout = setTimeout(countTimeout, deadline - clock.now());
      return () => clearTimeout(timeout);
    }
  }, [clock, deadline, hasPassed, timeoutCount]);
  return hasPassed;
}
