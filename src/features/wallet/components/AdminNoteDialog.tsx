import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {MAX_PAYMENT_NOTE_LENGTH} from '@domain/paymentRules';
import {ConfirmDialog, TextField} from '@/shared/design-system';
import {useAction} from '@/shared/firebase';

interface AdminNoteDialogProps {
  isOpen: boolean;
  title: string;
  label: string;
  hint: string;
  confirmLabel: string;
  isDestructive?: boolean;
  onSubmit(note: string): Promise<unknown>;
  onClose: () => void;
}

/** Confirms a decision that needs a written note. Closing it keeps the typed text. */
export function AdminNoteDialog({
  label,
  hint,
  onSubmit,
  ...dialogProps
}: AdminNoteDialogProps): ReactElement {
  const {t} = useTranslation('wallet');
  const [note, setNote] = useState('');
  const submitNote = useAction(() => onSubmit(note));
  return (
    <ConfirmDialog
      {...dialogProps}
      disabledReason={note.trim() === '' ? t('admin.noteRequired') : undefined}
      onConfirm={submitNote}>
      <TextField
        multiline
        label={label}
        hint={hint}
        maxLength={MAX_PAYMENT_NOTE_LENGTH}
        value={note}
        onChangeText={setNote}
      />
    </ConfirmDialog>
  );
}
