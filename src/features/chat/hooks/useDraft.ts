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
): [draft: string, setDraft: (text: string) => void] {
  const [drafts, setDrafts] = useStoredValue(DRAFTS_KEY);
  const {[conversationId]: draft = '', ...otherDrafts} = drafts;
  return [
    draft,
    text => setDrafts(text === '' ? otherDrafts : {...otherDrafts, [conversationId]: text}),
  ];
}
