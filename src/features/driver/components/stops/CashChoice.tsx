import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Trip} from '@domain/documents/trip';
import {getFirstName} from '@domain/text';
import {FieldFrame, SegmentedChoice} from '@/shared/design-system';
import {useFormatters} from '@/shared/formatting';

interface CashChoiceProps {
  trip: Trip;
  isCashReceived: boolean;
  onChange(isCashReceived: boolean): void;
}

export function CashChoice({trip, isCashReceived, onChange}: CashChoiceProps): ReactElement {
  const {t} = useTranslation('driver');
  const {formatAmount} = useFormatters();
  const label = t('cash.question', {
    name: getFirstName(trip.requester.name),
    amount: formatAmount(trip.fare.amountDue),
  });
  return (
    <FieldFrame label={label} hint={isCashReceived ? undefined : t('cash.notPaidHint')}>
      <SegmentedChoice
        label={label}
        choices={[
          {value: true, label: t('cash.received'), icon: 'cash-check'},
          {value: false, label: t('cash.notPaid'), icon: 'cash-remove'},
        ]}
        value={isCashReceived}
        onChange={onChange}
      />
    </FieldFrame>
  );
}
