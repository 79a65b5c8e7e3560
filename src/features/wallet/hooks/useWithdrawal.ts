import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {getPaymentRowId} from '@domain/documents/ledger';
import {formatAmountDigits, parseAmount, type MinorUnits} from '@domain/money';
import {WITHDRAWAL_LIMITS} from '@domain/paymentRules';
import {useDependencies} from '@/di';
import {useAccount, useWallet} from '@/shared/account';
import {useAction, useRequestId, type Action} from '@/shared/firebase';
import {useFormatters} from '@/shared/formatting';
import {useAppNavigation} from '@/shared/navigation';
import {useServices} from '@/shared/services';
import {GATEWAY_CALL_TIMEOUT_MS} from '../data/timeouts';
import {useIsTyping} from './useIsTyping';

interface WithdrawalForm {
  amountText: string;
  setAmountText(text: string): void;
  enterFullBalance(): void;
  amountHint: string;
  amountError: string | undefined;
  /** Null unless the typed amount can be withdrawn. */
  amount: MinorUnits | null;
  submit: Action<[accountId: string, amount: MinorUnits]>;
}

export function useWithdrawal(): WithdrawalForm {
  const {t} = useTranslation('wallet');
  const navigation = useAppNavigation();
  const {server} = useServices();
  const {system} = useDependencies();
  const {formatAmount} = useFormatters();
  const {currency} = useAccount().campus;
  const available = useWallet().data?.available ?? 0;
  const {minimum, maximum} = WITHDRAWAL_LIMITS[currency];
  const [amountText, setAmountText] = useState('');
  const isTyping = useIsTyping(amountText);
  const [submittedAmount, setSubmittedAmount] = useState<MinorUnits | null>(null);
  // Never renewed: after a timeout, a retry must find the first withdrawal, not make a second.
  const [requestId] = useRequestId();

  const submit = useAction(async (accountId: string, amount: MinorUnits) => {
    setSubmittedAmount(amount);
    const request = {requestId, accountId, amount};
    const {withdrawalId} = await server.call('requestWithdrawal', request, GATEWAY_CALL_TIMEOUT_MS);
    system.playHaptic('success');
    navigation.replace('Transaction', {rowId: getPaymentRowId('withdrawal', withdrawalId)});
  });

  function getAmountError(amount: MinorUnits): string | undefined {
    if (amount < minimum) {
      return t('withdrawal.belowMinimum', {amount: formatAmount(minimum)});
    }
    if (amount > maximum) {
      return t('withdrawal.aboveMaximum', {amount: formatAmount(maximum)});
    }
    // The balance may already exclude a submitted amount whose reply has not arrived.
    return amount > available && amount !== submittedAmount
      ? t('withdrawal.aboveBalance', {amount: formatAmount(available)})
      : undefined;
  }

  const parsedAmount = parseAmount(amountText, currency);
  const amountError = parsedAmount.problem ? undefined : getAmountError(parsedAmount.amount);
  return {
    amountText,
    setAmountText,
    enterFullBalance: () => setAmountText(formatAmountDigits(Math.min(available, maximum))),
    amountHint: t('withdrawal.hint', {
      available: formatAmount(available),
      minimum: formatAmount(minimum),
    }),
    // `20` is on its way to `2000`, so it is not yet a mistake.
    amountError: isTyping ? undefined : amountError,
    amount: parsedAmount.problem || amountError ? null : parsedAmount.amount,
    submit,
  };
}
