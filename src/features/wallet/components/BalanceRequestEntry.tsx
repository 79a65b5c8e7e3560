import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Wallet} from '@domain/documents/ledger';
import {paymentPaths} from '@domain/documents/payment';
import {Card, ListRow} from '@/shared/design-system';
import {useDocument} from '@/shared/firebase';
import {useAppNavigation} from '@/shared/navigation';

/** Renders nothing while there is neither a balance to request nor an open request. */
export function BalanceRequestEntry({wallet}: {wallet: Wallet}): ReactElement | null {
  const {t} = useTranslation('wallet');
  const navigation = useAppNavigation();
  const status = useDocument(paymentPaths.balanceRequest(wallet.id)).data?.status;
  if (wallet.available === 0 && status !== 'open') {
    return null;
  }
  return (
    <Card isList>
      <ListRow
        icon="cash-refund"
        tone={status === 'open' ? 'yellow' : 'neutral'}
        title={t('balanceRequest.title')}
        subtitle={t(
          status === 'open' || status === 'rejected'
            ? `balanceRequest.${status}Summary`
            : 'balanceRequest.entry',
        )}
        onPress={() => navigation.navigate('BalanceRequest')}
      />
    </Card>
  );
}
