import {useStoredValue} from '@/shared/storage/useStoredValue';
import {findUnsentStep, QUEUED_STEPS_KEY} from '../data/tripSteps';

/** Whether an arrival, pickup or drop-off is stored only on this device. */
export function useHasUnsentSteps(): boolean {
  const [steps] = useStoredValue(QUEUED_STEPS_KEY);
  return steps.some(step => findUnsentStep(steps, step.request.tripId) !== undefined);
}
