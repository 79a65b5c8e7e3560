import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Fare} from '@domain/fares';
import {formatMoney, formatSignedMoney, type Currency} from '@domain/money';
import {Column, DetailRow, Divider} from '../design-system';

interface FareBreakdownProps {
  fare: Fare;
  currency: Currency;
  /** Appended to the first line, such as the distance. */
  note?: string;
}

export function FareBreakdown({fare, currency, note}: FareBreakdownProps): ReactElement {
  const {t} = useTranslation();
  const cashRounding = fare.amountDue - fare.total;
  return (
    <Column gap="xs">
      {fare.lines.map(({kind, amount, seatCount = 1, percent = 0}, index) => {
        const label = t(`fare.${kind}`, {count: seatCount, percent});
        return (
          <DetailRow
            key={kind}
            label={index === 0 && note ? `${label} · ${note}` : label}
            value={formatMoney(amount, currency)}
            valueColor={amount < 0 ? 'green' : undefined}
          />
        );
      })}
      {cashRounding !== 0 && (
        <DetailRow
          label={t('fare.cashRounding')}
          value={formatSignedMoney(cashRounding, currency)}
        />
      )}
      <Divider />
      <DetailRow
        isTotal
        label={t(cashRounding === 0 ? 'fare.total' : 'fare.cashDue')}
        value={formatMoney(fare.amountDue, currency)}
      />
    </Column>
  );
}
