import {useEffect, useState} from 'react';

const TYPING_PAUSE_MS = 1200;

/** True from each change of `text` until the user has paused. */
export function useIsTyping(text: string): boolean {
  const [settledText, setSettledText] = useState(text);
  useEffect(() => {
    const timeout = setTimeout(() => setSettledText(text), TYPING_PAUSE_MS);
    return () => clearTimeout(timeout);
  }, [text]);
  return text !== settledText;
}
