import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {signInWithCustomToken} from 'firebase/auth';
import {useDependencies} from '@/di';
import {useHasQueuedMessages} from '@/features/chat';
import {useHasUnsentSteps} from '@/features/driver';
import {
  AppText,
  Button,
  ConfirmDialog,
  ErrorNotice,
  InlineNotice,
  ListRow,
  Sheet,
} from '@/shared/design-system';
import {useAction} from '@/shared/firebase';
import {useServices} from '@/shared/services';
import {useSignOut} from '../hooks/useSignOut';

export function SignOutRow(): ReactElement {
  const {t} = useTranslation(['account', 'common']);
  const [isOpen, setIsOpen] = useState(false);
  const signOut = useSignOut();
  const hasUnsentSteps = useHasUnsentSteps();
  const hasQueuedMessages = useHasQueuedMessages();
  const losesData = hasUnsentSteps || hasQueuedMessages;

  function closeSheet(): void {
    setIsOpen(false);
    signOut.clearError();
  }

  // Not a `ConfirmDialog`, which disables an action while the app is offline.
  const footer = (
    <>
      <ErrorNotice error={signOut.error} />
      <Button
        label={t(losesData ? 'signOut.confirmLoss' : 'signOut.confirm')}
        variant={losesData ? 'danger' : 'primary'}
        isPending={signOut.isPending}
        onPress={signOut.run}
      />
      <Button label={t('common:cancel')} variant="secondary" onPress={closeSheet} />
    </>
  );
  return (
    <>
      <ListRow icon="logout" title={t('signOut.label')} onPress={() => setIsOpen(true)} />
      <Sheet isOpen={isOpen} title={t('signOut.title')} onClose={closeSheet} footer={footer}>
        <AppText>{t('signOut.body')}</AppText>
        {hasUnsentSteps && <InlineNotice tone="red" text={t('signOut.unsentSteps')} />}
        {hasQueuedMessages && <InlineNotice tone="yellow" text={t('signOut.queuedMessages')} />}
      </Sheet>
    </>
  );
}

export function OtherDevicesRow(): ReactElement {
  const {t} = useTranslation('account');
  const {auth} = useDependencies().firebase;
  const {server} = useServices();
  const [isOpen, setIsOpen] = useState(false);
  const [isDone, setIsDone] = useState(false);
  const signOutOthers = useAction(async () => {
    const {token} = await server.call('signOutOtherDevices', {});
    await signInWithCustomToken(auth, token);
    setIsDone(true);
  });
  return (
    <>
      <ListRow
        icon={isDone ? 'cellphone-check' : 'cellphone-lock'}
        tone={isDone ? 'green' : 'neutral'}
        title={t('otherDevices.label')}
        subtitle={t(isDone ? 'otherDevices.done' : 'otherDevices.detail')}
        onPress={() => setIsOpen(true)}
      />
      <ConfirmDialog
        isOpen={isOpen}
        title={t('otherDevices.title')}
        body={t('otherDevices.body')}
        confirmLabel={t('otherDevices.confirm')}
        onConfirm={signOutOthers}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
