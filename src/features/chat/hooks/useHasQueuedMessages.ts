import {useObservable} from '@/shared/state/ObservableValue';
import {useOutbox} from '../ChatProvider';

/** Whether any conversation has a message that is stored only on this device. */
export function useHasQueuedMessages(): boolean {
  return useObservable(useOutbox()).some(entry => entry.status === 'queued');
}
