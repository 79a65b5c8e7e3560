import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useWallet} from '@/shared/account';
import {SegmentedChoice} from '@/shared/design-system';
import {useFormatters} from '@/shared/formatting';
import type {PaymentSelection} from '../hooks/usePaymentChoice';

export function PaymentChoice({payment}: {payment: PaymentSelection}): ReactElement {
  const {t} = useTranslation(['booking', 'common']);
  const {formatAmount} = useFormatters();
  const wallet = useWallet().data;
  const walletLabel = wallet
    ? t('walletWithBalance', {balance: formatAmount(wallet.available)})
    : t('common:paymentMethod.wallet');
  return (
    <SegmentedChoice
      label={t('paymentMethod')}
      choices={[
        {value: 'wallet', label: walletLabel, icon: 'wallet-outline'},
        {value: 'cash', label: t('common:paymentMethod.cash'), icon: 'cash'},
      ]}
      value={payment.terms.paymentMethod}
      onChange={payment.setMethod}
    />
  );
}
