import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Campus} from '@domain/documents/campus';
import type {UserRole} from '@domain/documents/user';
import {MAX_ID_NUMBER_LENGTH, parseIdNumber} from '@domain/idNumber';
import {TextField, type TextFieldProps} from '@/shared/design-system';

/** Why `text` is not an ID of `campus`; undefined when it is one, or when none is needed. */
export function useIdNumberError(
  text: string,
  role: UserRole,
  campus: Campus | null,
): string | undefined {
  const {t} = useTranslation('signIn');
  if (role === 'guest' || campus === null || parseIdNumber(text, role, campus) !== null) {
    return undefined;
  }
  return text.trim() === ''
    ? t(`onboarding.idMissing.${role}`)
    : t(`onboarding.idInvalid.${role}`, {campus: campus.shortName, example: campus.idExample});
}

interface IdNumberFieldProps extends Omit<TextFieldProps, 'label' | 'role'> {
  userRole: Exclude<UserRole, 'guest'>;
  campus: Campus | null;
}

export function IdNumberField({userRole, campus, ...fieldProps}: IdNumberFieldProps): ReactElement {
  const {t} = useTranslation('signIn');
  return (
    <TextField
      label={t(`onboarding.idLabel.${userRole}`)}
      hint={t('onboarding.idHint')}
      placeholder={userRole === 'student' ? campus?.idExample : undefined}
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      maxLength={MAX_ID_NUMBER_LENGTH}
      returnKeyType="done"
      {...fieldProps}
    />
  );
}
