import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {formatAmountDigits, parseAmount, type Currency, type MinorUnits} from '@domain/money';
import {getCoveringTopup, isAmountInRange, TOPUP_LIMITS} from '@domain/paymentRules';
import {useAccount, useWallet} from '@/shared/account';
import {AmountField} from '@/shared/components';
import {
  Card,
  ChipGroup,
  DetailRow,
  InlineNotice,
  Screen,
  SubmitButton,
} from '@/shared/design-system';
import {useFormatters} from '@/shared/formatting';
import type {TopupFlow} from '../hooks/useTopup';

const PRESET_AMOUNTS: Record<Currency, MinorUnits[]> = {
  NGN: [50_000, 100_000, 200_000, 500_000, 1_000_000, 2_000_000],
  GHS: [500, 1000, 2000, 5000, 10_000, 20_000],
};

interface TopupAmountStepProps {
  flow: TopupFlow;
  shortfall: MinorUnits | undefined;
  amountText: string;
  onChangeAmountText(text: string): void;
}

export function TopupAmountStep({
  flow,
  shortfall,
  amountText,
  onChangeAmountText,
}: TopupAmountStepProps): ReactElement {
  const {t} = useTranslation(['wallet', 'errors']);
  const {currency} = useAccount().campus;
  const wallet = useWallet().data;
  const {formatAmount} = useFormatters();
  const [isSubmitted, setIsSubmitted] = useState(false);

  const range = {...TOPUP_LIMITS[currency], minimum: getCoveringTopup(shortfall ?? 0, currency)};
  const rangeTexts = {minimum: formatAmount(range.minimum), maximum: formatAmount(range.maximum)};
  const parsedAmount = parseAmount(amountText, currency);
  const amount =
    !parsedAmount.problem && isAmountInRange(parsedAmount.amount, range)
      ? parsedAmount.amount
      : null;
  const presets = PRESET_AMOUNTS[currency].filter(preset => preset >= range.minimum);

  function changeAmountText(text: string): void {
    flow.renewRequest();
    onChangeAmountText(text);
  }

  function submitAmount(): void {
    setIsSubmitted(true);
    if (amount !== null) {
      void flow.start.run(amount);
    }
  }

  const footer = (
    <SubmitButton
      label={
        amount === null ? t('topup.pay') : t('topup.payAmount', {amount: formatAmount(amount)})
      }
      footnote={t(`topup.methods.${currency}`)}
      error={flow.start.error}
      isPending={flow.start.isPending}
      onPress={submitAmount}
    />
  );
  return (
    <Screen isPlain title={t('topup.title')} footer={footer}>
      {shortfall !== undefined && (
        <InlineNotice
          tone="yellow"
          text={t('topup.shortfall', {amount: formatAmount(shortfall)})}
        />
      )}
      <AmountField
        label={t('topup.amount')}
        hint={t('topup.range', rangeTexts)}
        error={
          isSubmitted && amount === null ? t('errors:amountOutOfRange', rangeTexts) : undefined
        }
        currency={currency}
        value={amountText}
        onChangeText={changeAmountText}
        onSubmitEditing={submitAmount}
      />
      {presets.length > 0 && (
        <ChipGroup
          wrap
          label={t('topup.presets')}
          choices={presets.map(value => ({value, label: formatAmount(value)}))}
          value={amount}
          onChange={preset => changeAmountText(formatAmountDigits(preset))}
        />
      )}
      {wallet && (
        <Card gap="md">
          <DetailRow label={t('topup.balanceNow')} value={formatAmount(wallet.available)} />
          {amount !== null && wallet.debt > 0 && (
            <DetailRow
              label={t('detail.debtRepaid')}
              value={formatAmount(Math.min(amount, wallet.debt))}
            />
          )}
          {amount !== null && (
            <DetailRow
              isTotal
              label={t('topup.balanceAfter')}
              value={formatAmount(wallet.available + Math.max(0, amount - wallet.debt))}
            />
          )}
        </Card>
      )}
    </Screen>
  );
}
