import {useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import {Button, Icon, TextField, usePalette} from '@/shared/design-system';
import {useErrorText} from '@/shared/i18n/useErrorText';
import type {ReferralInput} from '../hooks/useReferralCode';

type Status = ReferralInput['status'];

export function ReferralField({referral}: {referral: ReferralInput}): ReactElement {
  const {t} = useTranslation(['seats', 'common', 'errors']);
  const {muted} = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  const {status} = referral;
  const errors: Partial<Record<Status, string>> = {
    unknown: t('errors:unknownReferralCode'),
    own: t('errors:ownReferralCode'),
    incomplete: isFocused ? undefined : t('referral.length'),
    failed: useErrorText(referral.error),
  };
  const indicators: Partial<Record<Status, ReactNode>> = {
    checking: <ActivityIndicator aria-label={t('referral.checking')} color={muted} />,
    valid: <Icon name="check-circle" color="green" />,
    failed: <Button variant="text" label={t('common:retry')} onPress={referral.retry} />,
  };
  return (
    <TextField
      isLabelHidden
      icon="ticket-percent-outline"
      label={t('referral.label')}
      placeholder={t('referral.placeholder')}
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      maxLength={12}
      returnKeyType="done"
      hint={status === 'valid' ? t('referral.valid') : undefined}
      error={errors[status]}
      trailing={indicators[status]}
      value={referral.text}
      onChangeText={referral.setText}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
    />
  );
}
