import {useServices} from '@/shared/services';
import type {StoredKey} from '@/shared/storage/LocalStore';
import {useStoredValue} from '@/shared/storage/useStoredValue';

const DRAFTS_KEY: StoredKey<Record<string, string>> = {
  scope: 'user',
  name: 'chatDrafts',
  defaultValue: {},
};

/** The unsent text of a conversation. It survives leaving the screen and a restart. */
export function useDraft(
  conversationId: string,
): [draft: string, updateDraft: (getText: (currentText: string) => string) => void] {
  const {localStore} = useServices();
  const [drafts, setDrafts] = useStoredValue(DRAFTS_KEY);

  function updateDraft(getText: (currentText: string) => string): void {
    const {[conversationId]: currentText = '', ...otherDrafts} = localStore.get(DRAFTS_KEY);
    const text = getText(currentText);
    setDrafts(text === '' ? otherDrafts : {...otherDrafts, [conversationId]: text});
  }

  return [drafts[conversationId] ?? '', updateDraft];
}
