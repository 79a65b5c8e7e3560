import {useDebouncedValue} from '@/shared/state/useDebouncedValue';

const TYPING_PAUSE_MS = 1200;

/** True from each change of `text` until the user has paused. */
export function useIsTyping(text: string): boolean {
  return text !== useDebouncedValue(text, TYPING_PAUSE_MS);
}
