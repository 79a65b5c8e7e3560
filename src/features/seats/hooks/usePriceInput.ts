import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  formatAmountDigits,
  formatMoney,
  parseAmount,
  type Currency,
  type MinorUnits,
} from '@domain/money';
import {isSeatPriceAllowed, SEAT_PRICE_LIMITS} from '@domain/seatRules';

export interface PriceInput {
  text: string;
  setText(text: string): void;
  /** Null while `text` is not an allowed price. */
  amount: MinorUnits | null;
  error: string | undefined;
}

export function usePriceInput(currency: Currency, initialAmount?: MinorUnits): PriceInput {
  const {t} = useTranslation('errors');
  const [text, setText] = useState(initialAmount ? formatAmountDigits(initialAmount) : '');
  const parsed = parseAmount(text, currency);
  if (parsed.problem === undefined && isSeatPriceAllowed(parsed.amount, currency)) {
    return {text, setText, amount: parsed.amount, error: undefined};
  }
  const {minimum, maximum} = SEAT_PRICE_LIMITS[currency];
  const limits = {minimum: formatMoney(minimum, currency), maximum: formatMoney(maximum, currency)};
  return {text, setText, amount: null, error: t('seatPriceOutOfRange', limits)};
}
