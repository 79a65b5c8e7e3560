import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {paymentPaths} from '@domain/documents/payment';
import {useAccount, useWallet} from '@/shared/account';
import {PendingScreen} from '@/shared/components';
import {Card, DetailRow, EmptyState, Screen, SubmitButton} from '@/shared/design-system';
import {useAction, useDocument} from '@/shared/firebase';
import {useFormatters} from '@/shared/formatting';
import {useServices} from '@/shared/services';
import {BalanceRequestForm} from '../components/BalanceRequestForm';
import {PayoutAccountDetails} from '../components/PayoutAccountDetails';

export function BalanceRequestScreen(): ReactElement {
  const {t} = useTranslation('wallet');
  const {server} = useServices();
  const {formatAmount, formatDayAndTime} = useFormatters();
  const walletResource = useWallet();
  const requestResource = useDocument(paymentPaths.balanceRequest(useAccount().user.id));
  const cancelRequest = useAction(() => server.call('cancelBalanceRequest', {}));
  const wallet = walletResource.data;
  const request = requestResource.data;

  if (!wallet || request === undefined) {
    return (
      <PendingScreen
        isPlain
        title={t('balanceRequest.title')}
        resource={wallet ? requestResource : walletResource}
        cardHeights={[150, 76, 76]}
      />
    );
  }
  if (request?.status !== 'open') {
    return <BalanceRequestForm available={wallet.available} previousRequest={request} />;
  }
  const footer = (
    <SubmitButton
      variant="secondaryDanger"
      label={t('balanceRequest.cancel')}
      error={cancelRequest.error}
      isPending={cancelRequest.isPending}
      onPress={cancelRequest.run}
    />
  );
  return (
    <Screen isPlain title={t('balanceRequest.title')} footer={footer}>
      <EmptyState
        icon="clock-outline"
        tone="yellow"
        title={t('balanceRequest.openTitle')}
        body={t('balanceRequest.openBody')}
      />
      <Card gap="md">
        <DetailRow label={t('available')} value={formatAmount(wallet.available)} />
        <PayoutAccountDetails account={request.account} />
        <DetailRow
          label={t('balanceRequest.requested')}
          value={formatDayAndTime(request.createdAt)}
        />
      </Card>
    </Screen>
  );
}
