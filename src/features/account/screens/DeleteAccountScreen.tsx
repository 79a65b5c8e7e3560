import {useEffect, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {DeletionBlocker} from '@domain/callables/account';
import {useDependencies} from '@/di';
import {
  AppText,
  Card,
  CardsSkeleton,
  ConfirmDialog,
  Divider,
  InlineNotice,
  ListRow,
  ResourceView,
  Screen,
  SectionTitle,
  SubmitButton,
  type IconName,
} from '@/shared/design-system';
import {useAction, useServerData} from '@/shared/firebase';
import {useAppNavigation} from '@/shared/navigation';
import {useServices} from '@/shared/services';
import {MenuSection} from '../components/MenuSection';

const BLOCKER_ICONS: Record<DeletionBlocker, IconName> = {
  trip: 'map-marker-path',
  seat: 'seat-passenger',
  dispute: 'flag-outline',
  hold: 'lock-outline',
  topup: 'plus',
  withdrawal: 'bank-outline',
  debt: 'alert-circle-outline',
  balance: 'wallet-outline',
};

function BlockerList({blockers}: {blockers: DeletionBlocker[]}): ReactElement {
  const {t} = useTranslation('account');
  const navigation = useAppNavigation();
  const blockerActions: Partial<Record<DeletionBlocker, () => void>> = {
    balance: () => navigation.navigate('BalanceRequest'),
    debt: () => navigation.navigate('TopUp'),
  };
  return (
    <MenuSection title={t('deletion.blockedTitle')}>
      {blockers.map(blocker => (
        <ListRow
          key={blocker}
          icon={BLOCKER_ICONS[blocker]}
          tone="yellow"
          title={t(`deletion.blocker.${blocker}.title`)}
          subtitle={t(`deletion.blocker.${blocker}.detail`)}
          onPress={blockerActions[blocker]}
        />
      ))}
    </MenuSection>
  );
}

export function DeleteAccountScreen(): ReactElement {
  const {t} = useTranslation('account');
  const {auth} = useDependencies().firebase;
  const {server} = useServices();
  const navigation = useAppNavigation();
  const [isConfirming, setIsConfirming] = useState(false);
  const check = useServerData('getDeletionBlockers', {});
  const {retry: reloadBlockers} = check;
  // The user can settle a blocker on another screen and come back.
  useEffect(() => navigation.addListener('focus', reloadBlockers), [navigation, reloadBlockers]);

  const deleteAccount = useAction(async () => {
    await server.call('deleteOwnAccount', {});
    await auth.signOut();
  });

  function closeDialog(): void {
    setIsConfirming(false);
    if (deleteAccount.error) {
      deleteAccount.clearError();
      reloadBlockers();
    }
  }

  const footer = check.data && (
    <SubmitButton
      variant="danger"
      label={t('deletion.submit')}
      disabledReason={check.data.blockers.length > 0 ? t('deletion.blockedReason') : undefined}
      onPress={() => setIsConfirming(true)}
    />
  );
  return (
    <Screen title={t('deletion.title')} footer={footer}>
      <ResourceView resource={check} skeleton={<CardsSkeleton heights={[72, 180]} />}>
        {({blockers}) => (
          <>
            {blockers.length > 0 ? (
              <BlockerList blockers={blockers} />
            ) : (
              <InlineNotice tone="green" icon="check-circle-outline" text={t('deletion.ready')} />
            )}
            <Card gap="sm">
              <SectionTitle title={t('deletion.erasedTitle')} />
              <AppText>{t('deletion.erased')}</AppText>
              <Divider />
              <SectionTitle title={t('deletion.keptTitle')} />
              <AppText>{t('deletion.kept')}</AppText>
            </Card>
          </>
        )}
      </ResourceView>
      <ConfirmDialog
        isDestructive
        isOpen={isConfirming}
        title={t('deletion.confirmTitle')}
        body={t('deletion.confirmBody')}
        confirmLabel={t('deletion.confirm')}
        dismissLabel={t('deletion.keep')}
        onConfirm={deleteAccount}
        onClose={closeDialog}
      />
    </Screen>
  );
}
