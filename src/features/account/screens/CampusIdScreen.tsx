import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IdNumberField, useIdNumberError} from '@/features/signIn';
import {useAccount} from '@/shared/account';
import {
  Column,
  DiscardGuard,
  EmptyState,
  FieldFrame,
  InlineNotice,
  Screen,
  SegmentedChoice,
  SubmitButton,
} from '@/shared/design-system';
import {useAction} from '@/shared/firebase';
import {useAppNavigation} from '@/shared/navigation';
import {useServices} from '@/shared/services';

const ID_ROLES = ['student', 'staff'] as const;

function IdForm({onSent}: {onSent: () => void}): ReactElement {
  const {t} = useTranslation(['account', 'common', 'signIn']);
  const {server} = useServices();
  const {user, campus} = useAccount();
  const [role, setRole] = useState(user.role === 'guest' ? 'student' : user.role);
  const [idNumber, setIdNumber] = useState(user.idNumber ?? '');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const idError = useIdNumberError(idNumber, role, campus);
  const submit = useAction(async () => {
    setIsSubmitted(true);
    if (idError === undefined) {
      await server.call('submitIdNumber', {role, idNumber});
      onSent();
    }
  });
  const footer = (
    <SubmitButton
      label={t('id.submit')}
      error={submit.error}
      isPending={submit.isPending}
      onPress={submit.run}
    />
  );
  return (
    <Screen isPlain title={t('id.title')} subtitle={campus.name} footer={footer}>
      <Column gap="lg">
        {user.idRejectionReason !== null && (
          <InlineNotice tone="red" title={t('id.rejectedTitle')} text={user.idRejectionReason} />
        )}
        {user.idStatus !== 'verified' && <InlineNotice text={t(`id.notice.${user.idStatus}`)} />}
        <FieldFrame label={t('signIn:onboarding.role')}>
          <SegmentedChoice
            label={t('signIn:onboarding.role')}
            choices={ID_ROLES.map(value => ({value, label: t(`common:role.${value}`)}))}
            value={role}
            onChange={setRole}
          />
        </FieldFrame>
        <IdNumberField
          userRole={role}
          campus={campus}
          error={isSubmitted ? idError : undefined}
          value={idNumber}
          onChangeText={setIdNumber}
          onSubmitEditing={() => submit.run()}
        />
      </Column>
      <DiscardGuard hasUnsavedInput={idNumber !== (user.idNumber ?? '')} />
    </Screen>
  );
}

export function CampusIdScreen(): ReactElement {
  const {t} = useTranslation(['account', 'common']);
  const navigation = useAppNavigation();
  const {user, campus} = useAccount();
  const [isSent, setIsSent] = useState(false);
  const isVerified = user.idStatus === 'verified';
  if (!isVerified && !isSent) {
    return <IdForm onSent={() => setIsSent(true)} />;
  }
  return (
    <Screen isPlain title={t('id.title')} subtitle={campus.name}>
      <EmptyState
        icon={isVerified ? 'check-decagram' : 'card-account-details-outline'}
        tone={isVerified ? 'green' : 'yellow'}
        title={t(isVerified ? 'id.verifiedTitle' : 'id.sentTitle')}
        body={
          isVerified
            ? t('id.verifiedBody', {idNumber: user.idNumber, campus: campus.shortName})
            : t('id.sentBody')
        }
        action={{label: t('common:done'), onPress: navigation.goBack}}
      />
    </Screen>
  );
}
