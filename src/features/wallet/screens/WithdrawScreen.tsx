import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useAccount} from '@/shared/account';
import {AmountField} from '@/shared/components';
import {Button, DiscardGuard, Screen, SubmitButton} from '@/shared/design-system';
import {useFormatters} from '@/shared/formatting';
import {PayoutAccountFields} from '../components/PayoutAccountFields';
import {usePayoutAccount} from '../hooks/usePayoutAccount';
import {useWithdrawal} from '../hooks/useWithdrawal';

export function WithdrawScreen(): ReactElement {
  const {t} = useTranslation('wallet');
  const {currency} = useAccount().campus;
  const {formatAmount} = useFormatters();
  const accountForm = usePayoutAccount();
  const withdrawal = useWithdrawal();
  const {account} = accountForm;
  const {amount, submit} = withdrawal;

  const accountReason = account === null ? t('account.required') : undefined;
  const footer = (
    <SubmitButton
      label={
        amount === null
          ? t('withdrawal.confirm')
          : t('withdrawal.confirmAmount', {amount: formatAmount(amount)})
      }
      disabledReason={amount === null ? t('withdrawal.amountRequired') : accountReason}
      footnote={t('account.recipient', {name: account?.accountName})}
      error={submit.error}
      isPending={submit.isPending}
      onPress={() => account && amount !== null && submit.run(account.id, amount)}
    />
  );
  return (
    <Screen isPlain title={t('withdraw')} footer={footer}>
      <AmountField
        label={t('withdrawal.amount')}
        hint={withdrawal.amountHint}
        error={withdrawal.amountError}
        currency={currency}
        trailing={
          <Button
            variant="text"
            label={t('withdrawal.all')}
            accessibilityLabel={t('withdrawal.allLabel')}
            onPress={withdrawal.enterFullBalance}
          />
        }
        value={withdrawal.amountText}
        onChangeText={withdrawal.setAmountText}
      />
      <PayoutAccountFields form={accountForm} />
      <DiscardGuard
        hasUnsavedInput={accountForm.numberText !== '' || withdrawal.amountText !== ''}
      />
    </Screen>
  );
}
