import type {PinAttempt} from '@domain/callables/trips';
import {OyenkoError} from '@domain/errors';
import {MAX_PIN_ATTEMPTS} from '@domain/tripRules';

export interface PinRefusal {
  /** The caller stores these and commits before it throws `error`. */
  failedAttemptIds: string[];
  error: OyenkoError;
}

/** Returns null when `attempt` matches `expectedPin` and attempts remain. */
export function checkPinAttempt(
  expectedPin: string,
  earlierAttemptIds: string[],
  attempt: PinAttempt | null,
): PinRefusal | null {
  if (attempt === null) {
    throw new OyenkoError('invalidRequest', 'pinAttempt is required for this booking.');
  }
  // A reused attemptId is never compared again; otherwise it would allow unlimited guesses.
  const isReplay = earlierAttemptIds.includes(attempt.attemptId);
  if (!isReplay && earlierAttemptIds.length < MAX_PIN_ATTEMPTS && attempt.pin === expectedPin) {
    return null;
  }
  const failedAttemptIds = isReplay
    ? earlierAttemptIds
    : [...earlierAttemptIds, attempt.attemptId].slice(0, MAX_PIN_ATTEMPTS);
  const count = MAX_PIN_ATTEMPTS - failedAttemptIds.length;
  const error =
    count > 0
      ? new OyenkoError('wrongPin', `The PIN is wrong; ${count} attempts remain.`, {count})
      : new OyenkoError('pinLocked', `The PIN was wrong ${MAX_PIN_ATTEMPTS} times.`);
  return {failedAttemptIds, error};
}
