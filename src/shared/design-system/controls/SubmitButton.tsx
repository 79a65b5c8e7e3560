import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {hasErrorCode, type OyenkoError} from '@domain/errors';
import {useIsOnline} from '../../services';
import {AppText} from '../basics/AppText';
import {Column} from '../basics/Layout';
import {ErrorNotice} from '../display/InlineNotice';
import {Button, type ButtonProps} from './Button';

interface SubmitButtonProps extends Omit<ButtonProps, 'isDisabled' | 'flex'> {
  error?: OyenkoError | null;
  /** Disables the button and tells the user why. */
  disabledReason?: string;
  footnote?: string;
}

/** The button of an action that calls the server. It is disabled, with the reason, when offline. */
export function SubmitButton(props: SubmitButtonProps): ReactElement {
  const {error, disabledReason, footnote, label, ...buttonProps} = props;
  const {t} = useTranslation();
  const reason = useIsOnline() ? disabledReason : t('offline.actionDisabled');
  const caption = reason ?? footnote;
  const canRetry = hasErrorCode(error, 'timeout', 'offline');
  return (
    <Column gap="sm">
      <ErrorNotice error={error} />
      <Button
        {...buttonProps}
        label={canRetry ? `${t('retry')} · ${label}` : label}
        isDisabled={reason !== undefined}
      />
      {caption !== undefined && (
        <AppText variant="caption" align="center">
          {caption}
        </AppText>
      )}
    </Column>
  );
}
