import {useRef, useState} from 'react';
import {OyenkoError} from '@domain/errors';
import {useDependencies} from '@/di';
import {createId} from './firestoreAccess';

export interface Action<Args extends unknown[]> {
  /** Resolves to whether the task succeeded. A call while one is pending does nothing. */
  run(...args: Args): Promise<boolean>;
  isPending: boolean;
  error: OyenkoError | null;
  clearError(): void;
}

/** Tracks one user-started task: its progress, its error, and double taps. */
export function useAction<Args extends unknown[]>(
  task: (...args: Args) => Promise<unknown>,
): Action<Args> {
  const {crashReporter} = useDependencies();
  const [isPending, setIsPending] = useState(false);
  const [error, setError] = useState<OyenkoError | null>(null);
  // State updates are asynchronous, so two taps in one frame would both see `isPending` as false.
  const isRunning = useRef(false);

  async function run(...args: Args): Promise<boolean> {
    if (isRunning.current) {
      return false;
    }
    isRunning.current = true;
    setIsPending(true);
    setError(null);
    try {
      await task(...args);
      return true;
    } catch (cause) {
      const failure =
        cause instanceof OyenkoError ? cause : new OyenkoError('internal', `${cause}`);
      if (failure.code === 'internal' || failure.code === 'invalidRequest') {
        crashReporter.recordError(cause, 'useAction.run');
      }
      setError(failure);
      return false;
    } finally {
      isRunning.current = false;
      setIsPending(false);
    }
  }

  return {run, isPending, error, clearError: () => setError(null)};
}

/** An id that stays the same across retries, so that the server creates one record. */
export function useRequestId(): [requestId: string, renewRequestId: () => void] {
  const {firestore} = useDependencies().firebase;
  const [requestId, setRequestId] = useState(() => createId(firestore));
  return [requestId, () => setRequestId(createId(firestore))];
}
