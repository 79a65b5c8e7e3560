import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useDependencies} from '@/di';
import {Chip, InlineNotice, space} from '@/shared/design-system';
import {createId, useAction} from '@/shared/firebase';
import {useOutbox} from '../ChatProvider';
import {useDraft} from '../hooks/useDraft';
import type {Thread} from '../hooks/useThread';

const REPLY_KEYS = {
  customer: ['here', 'comingNow', 'pleaseWait', 'whereAreYou'],
  driver: ['onMyWay', 'here', 'whereAreYou', 'runningLate'],
  ended: ['thankYou', 'okay'],
} as const;

/** One-tap messages. They make room for the list once the user starts typing. */
export function QuickReplies({thread}: {thread: Thread}): ReactElement | null {
  const {conversationId, conversation, role} = thread;
  const {t} = useTranslation('chat');
  const {firestore} = useDependencies().firebase;
  const outbox = useOutbox();
  const [draft] = useDraft(conversationId);
  const send = useAction((body: string) =>
    outbox.enqueue({id: createId(firestore), conversationId, content: {kind: 'text', body}}),
  );
  if (draft !== '') {
    return null;
  }
  const replies = REPLY_KEYS[conversation?.readOnlyAt ? 'ended' : role].map(key =>
    t(`quickReplies.${key}`),
  );
  return (
    <View>
      {send.error && (
        <View style={styles.replies}>
          <InlineNotice tone="red" text={t('composer.notSaved')} />
        </View>
      )}
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.replies}>
        {replies.map(reply => (
          <Chip key={reply} label={reply} onPress={() => send.run(reply)} />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  replies: {gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.sm},
});
