import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {signInWithCustomToken} from 'firebase/auth';
import type {Campus} from '@domain/documents/campus';
import type {UserRole} from '@domain/documents/user';
import {TEXT_LIMITS} from '@domain/text';
import {useDependencies} from '@/di';
import {CampusField} from '@/shared/components';
import {
  Button,
  Column,
  FieldFrame,
  InlineNotice,
  Screen,
  SegmentedChoice,
  SubmitButton,
  TextField,
} from '@/shared/design-system';
import {useAction} from '@/shared/firebase';
import {useServices} from '@/shared/services';
import {IdNumberField, useIdNumberError} from '../components/IdNumberField';

const ROLES: UserRole[] = ['student', 'staff', 'guest'];

export function OnboardingScreen(): ReactElement {
  const {t} = useTranslation(['signIn', 'common']);
  const {auth} = useDependencies().firebase;
  const {server} = useServices();
  const [name, setName] = useState('');
  const [campus, setCampus] = useState<Campus | null>(null);
  const [role, setRole] = useState<UserRole>('student');
  const [idNumber, setIdNumber] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [isIdEntered, setIsIdEntered] = useState(false);

  const nameError = name.trim() === '' ? t('onboarding.nameMissing') : undefined;
  const idError = useIdNumberError(idNumber, role, campus);

  const createAccount = useAction(async () => {
    setIsSubmitted(true);
    if (nameError || campus === null || idError) {
      return;
    }
    const {token} = await server.call('completeOnboarding', {
      name,
      campusId: campus.id,
      role,
      idNumber: role === 'guest' ? null : idNumber,
    });
    await signInWithCustomToken(auth, token);
  });

  const footer = (
    <SubmitButton
      label={t('onboarding.submit')}
      error={createAccount.error}
      isPending={createAccount.isPending}
      onPress={createAccount.run}
    />
  );
  return (
    <Screen
      isRoot
      isPlain
      title={t('onboarding.title')}
      subtitle={t('onboarding.subtitle')}
      footer={footer}>
      <Column gap="lg">
        <TextField
          label={t('onboarding.name')}
          hint={t('onboarding.nameHint')}
          autoCapitalize="words"
          autoComplete="name"
          maxLength={TEXT_LIMITS.name}
          returnKeyType="done"
          error={isSubmitted ? nameError : undefined}
          value={name}
          onChangeText={setName}
        />
        <CampusField
          label={t('onboarding.campus')}
          error={isSubmitted && campus === null ? t('onboarding.campusMissing') : undefined}
          value={campus}
          onChange={setCampus}
        />
        <FieldFrame label={t('onboarding.role')}>
          <SegmentedChoice
            label={t('onboarding.role')}
            choices={ROLES.map(value => ({value, label: t(`common:role.${value}`)}))}
            value={role}
            onChange={setRole}
          />
        </FieldFrame>
        {role === 'guest' ? (
          campus && (
            <InlineNotice
              text={t('onboarding.guestNotice', {percent: campus.tariff.guestSurchargePct})}
            />
          )
        ) : (
          <IdNumberField
            userRole={role}
            campus={campus}
            error={isSubmitted || isIdEntered ? idError : undefined}
            value={idNumber}
            onChangeText={setIdNumber}
            onBlur={() => setIsIdEntered(idNumber !== '')}
          />
        )}
        <Button variant="text" label={t('onboarding.signOut')} onPress={() => auth.signOut()} />
      </Column>
    </Screen>
  );
}
