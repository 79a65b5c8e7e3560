import {useRef, useState} from 'react';
import {TYPING_THROTTLE_MS} from '@domain/chatRules';
import {hasErrorCode} from '@domain/errors';
import {useDependencies, type PickedImage} from '@/di';
import {createId, useAction, useRequestId, type Action} from '@/shared/firebase';
import {useServices} from '@/shared/services';
import {useOutbox} from '../ChatProvider';
import {useDraft} from './useDraft';

interface ComposerState {
  draft: string;
  changeDraft(text: string): void;
  /** A picked photo that the next send includes. */
  image: PickedImage | null;
  setImage(image: PickedImage | null): void;
  canSend: boolean;
  send: Action<[]>;
}

/** Returns a function to call on each keystroke. Reports of one draft are throttled. */
function useTypingReport(conversationId: string, messageId: string): () => void {
  const {crashReporter} = useDependencies();
  const {server, clock} = useServices();
  const lastReport = useRef({messageId: '', reportedAt: 0});
  return () => {
    const elapsedMs = clock.now() - lastReport.current.reportedAt;
    if (lastReport.current.messageId === messageId && elapsedMs < TYPING_THROTTLE_MS) {
      return;
    }
    lastReport.current = {messageId, reportedAt: clock.now()};
    // A report that fails is not retried: it would be out of date.
    server.call('reportTyping', {conversationId, messageId}).catch(error => {
      if (hasErrorCode(error, 'internal')) {
        crashReporter.recordError(error, 'reportTyping');
      }
    });
  };
}

export function useComposer(conversationId: string): ComposerState {
  const {firestore} = useDependencies().firebase;
  const outbox = useOutbox();
  const [draft, updateDraft] = useDraft(conversationId);
  const [image, setImage] = useState<PickedImage | null>(null);
  const [messageId, renewMessageId] = useRequestId();
  const reportTyping = useTypingReport(conversationId, messageId);
  const body = draft.trim();

  function changeDraft(text: string): void {
    updateDraft(() => text);
    if (text.trim() !== '') {
      reportTyping();
    }
  }

  // Each part is cleared only after the outbox has persisted it.
  const send = useAction(async () => {
    if (image) {
      const id = createId(firestore);
      await outbox.enqueue({id, conversationId, content: {kind: 'image', imageId: id}}, image);
      setImage(null);
    }
    if (body !== '') {
      await outbox.enqueue({id: messageId, conversationId, content: {kind: 'text', body}});
      // The user can have typed more while the outbox was saving.
      updateDraft(text => (text.startsWith(draft) ? text.slice(draft.length).trimStart() : text));
      renewMessageId();
    }
  });

  return {draft, changeDraft, image, setImage, canSend: body !== '' || image !== null, send};
}
