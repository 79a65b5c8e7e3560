import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {hasErrorCode} from '@domain/errors';
import {InlineNotice, TextField} from '@/shared/design-system';
import {useErrorText} from '@/shared/i18n/useErrorText';
import {useIsOnline} from '@/shared/services';
import type {PayoutAccountForm} from '../hooks/usePayoutAccount';
import {BankField} from './BankField';

function LookupResult({lookup}: Pick<PayoutAccountForm, 'lookup'>): ReactElement | null {
  const {t} = useTranslation(['wallet', 'common']);
  const errorText = useErrorText(lookup.error);
  const isOnline = useIsOnline();
  if (lookup.data) {
    return (
      <InlineNotice
        tone="green"
        icon="check-circle-outline"
        title={lookup.data.accountName}
        text={t('account.checkName')}
      />
    );
  }
  if (errorText !== undefined) {
    const canRetry = !hasErrorCode(lookup.error, 'bankAccountNotFound');
    return (
      <InlineNotice
        tone="red"
        text={errorText}
        action={canRetry ? {label: t('common:retry'), onPress: lookup.retry} : undefined}
      />
    );
  }
  return isOnline ? (
    <InlineNotice icon="account-search-outline" text={t('account.resolving')} />
  ) : null;
}

export function NewAccountFields({form}: {form: PayoutAccountForm}): ReactElement {
  const {t} = useTranslation('wallet');
  const [isFocused, setIsFocused] = useState(false);
  const formatText = t(`account.format.${form.format}`);
  const isNumberInvalid = !form.isNumberComplete && form.numberText !== '' && !isFocused;
  return (
    <>
      <BankField value={form.bank} onChange={form.setBank} />
      <TextField
        label={t(form.format === 'mobileMoney' ? 'account.mobileNumber' : 'account.number')}
        hint={form.isNumberComplete ? undefined : formatText}
        error={isNumberInvalid ? formatText : undefined}
        inputMode="numeric"
        autoComplete="off"
        maxLength={30}
        returnKeyType="done"
        value={form.numberText}
        onChangeText={form.setNumberText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
      />
      {form.bank && form.isNumberComplete && <LookupResult lookup={form.lookup} />}
    </>
  );
}
