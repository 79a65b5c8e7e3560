import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useWallet} from '@/shared/account';
import {CardsSkeleton, InlineNotice, ResourceView, Screen} from '@/shared/design-system';
import {useFormatters} from '@/shared/formatting';
import {BalanceCard} from '../components/BalanceCard';
import {BalanceRequestEntry} from '../components/BalanceRequestEntry';
import {RecentTransactions} from '../components/RecentTransactions';

export function WalletTab(): ReactElement {
  const {t} = useTranslation('wallet');
  const {formatAmount, formatDayAndTime} = useFormatters();
  const walletResource = useWallet();
  const {syncedAt} = walletResource;
  const offlineText =
    syncedAt === null ? undefined : t('offlineBalance', {time: formatDayAndTime(syncedAt)});
  return (
    <Screen isRoot title={t('title')} offlineText={offlineText}>
      <ResourceView resource={walletResource} skeleton={<CardsSkeleton heights={[222, 24, 260]} />}>
        {wallet => (
          <>
            <BalanceCard wallet={wallet} />
            {wallet.debt > 0 && (
              <InlineNotice
                tone="orange"
                icon="scale-balance"
                title={t('debt.title', {amount: formatAmount(wallet.debt)})}
                text={t('debt.body')}
              />
            )}
            <RecentTransactions />
            <BalanceRequestEntry wallet={wallet} />
          </>
        )}
      </ResourceView>
    </Screen>
  );
}
