import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {CURRENCY_SYMBOLS, parseAmount, type Currency} from '@domain/money';
import {AppText, TextField, type TextFieldProps} from '../design-system';

/**
 * The owner keeps the typed text and reads it with `parseAmount`. The field itself explains text
 * that is not an amount; `error` is for the owner's limits.
 */
export function AmountField(
  props: TextFieldProps & {currency: Currency; value: string},
): ReactElement {
  const {currency, error, ...fieldProps} = props;
  const {t} = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const symbol = CURRENCY_SYMBOLS[currency];
  const {problem} = parseAmount(props.value, currency);
  // `2,0` is on its way to `2,000`, so an unfinished group is not yet a mistake.
  const isUnfinished = isFocused && /,\d{0,2}$/.test(props.value);
  const isProblemShown = problem !== undefined && problem !== 'empty' && !isUnfinished;
  return (
    <TextField
      inputMode="decimal"
      returnKeyType="done"
      maxLength={24}
      leading={<AppText variant="section">{symbol}</AppText>}
      {...fieldProps}
      error={isProblemShown ? t(`amountProblem.${problem}`, {symbol}) : error}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
    />
  );
}
