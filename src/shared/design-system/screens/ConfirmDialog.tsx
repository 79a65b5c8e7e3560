import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Action} from '../../firebase';
import {AppText} from '../basics/AppText';
import {Button} from '../controls/Button';
import {SubmitButton} from '../controls/SubmitButton';
import {Sheet} from './Sheet';

interface ConfirmDialogProps {
  isOpen: boolean;
  title: string;
  body?: string;
  confirmLabel: string;
  dismissLabel?: string;
  isDestructive?: boolean;
  disabledReason?: string;
  /** An action calls the server: it shows progress and errors, and success closes the dialog. */
  onConfirm: Action<[]> | (() => void);
  onClose: () => void;
  children?: ReactNode;
}

export function ConfirmDialog(props: ConfirmDialogProps): ReactElement {
  const {isOpen, title, body, confirmLabel, dismissLabel, onConfirm, onClose} = props;
  const {t} = useTranslation();
  const variant = props.isDestructive ? 'danger' : 'primary';

  function dismissDialog(): void {
    if (typeof onConfirm !== 'function') {
      onConfirm.clearError();
    }
    onClose();
  }

  const footer = (
    <>
      {typeof onConfirm === 'function' ? (
        <Button label={confirmLabel} variant={variant} onPress={onConfirm} />
      ) : (
        <SubmitButton
          label={confirmLabel}
          variant={variant}
          error={onConfirm.error}
          isPending={onConfirm.isPending}
          disabledReason={props.disabledReason}
          onPress={async () => (await onConfirm.run()) && onClose()}
        />
      )}
      <Button label={dismissLabel ?? t('cancel')} variant="secondary" onPress={dismissDialog} />
    </>
  );
  return (
    <Sheet isOpen={isOpen} title={title} onClose={dismissDialog} footer={footer}>
      {body !== undefined && <AppText>{body}</AppText>}
      {props.children}
    </Sheet>
  );
}
