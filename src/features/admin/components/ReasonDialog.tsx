import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {MAX_REASON_LENGTH} from '@domain/callables/admin';
import {Chip, ConfirmDialog, Row, TextField} from '@/shared/design-system';
import {useAction} from '@/shared/firebase';

interface ReasonDialogProps {
  isOpen: boolean;
  title: string;
  body: string;
  confirmLabel: string;
  /** Common reasons, each of which fills the field with one tap. */
  suggestions?: string[];
  onConfirm(reason: string): Promise<unknown>;
  onClose: () => void;
}

/** The typed reason survives a dismissal and a failure, and is cleared by success. */
export function ReasonDialog(props: ReasonDialogProps): ReactElement {
  const {suggestions = [], onConfirm, ...dialogProps} = props;
  const {t} = useTranslation('admin');
  const [reason, setReason] = useState('');
  const confirm = useAction(async () => {
    await onConfirm(reason);
    setReason('');
  });
  return (
    <ConfirmDialog
      {...dialogProps}
      isDestructive
      disabledReason={reason.trim() === '' ? t('reason.missing') : undefined}
      onConfirm={confirm}>
      <TextField
        multiline
        label={t('reason.label')}
        hint={t('reason.hint')}
        maxLength={MAX_REASON_LENGTH}
        value={reason}
        onChangeText={setReason}
      />
      {reason === '' && suggestions.length > 0 && (
        <Row wrap gap="xs">
          {suggestions.map(text => (
            <Chip key={text} label={text} onPress={() => setReason(text)} />
          ))}
        </Row>
      )}
    </ConfirmDialog>
  );
}
