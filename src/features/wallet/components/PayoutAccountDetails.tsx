import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {PayoutAccount} from '@domain/documents/payment';
import {describeBankAccount} from '@domain/paymentRules';
import {DetailRow} from '@/shared/design-system';

export function PayoutAccountDetails({account}: {account: PayoutAccount}): ReactElement {
  const {t} = useTranslation('wallet');
  return (
    <>
      <DetailRow label={t('detail.accountName')} value={account.accountName} />
      <DetailRow label={t('balanceRequest.account')} value={describeBankAccount(account)} />
    </>
  );
}
