import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Departure} from '@domain/documents/seats';
import {formatMoney} from '@domain/money';
import {getBookedSeatCount} from '@domain/seatRules';
import {Column, DetailRow, ProgressBar} from '@/shared/design-system';

export function SeatOccupancy({departure}: {departure: Departure}): ReactElement {
  const {t} = useTranslation('seats');
  const booked = getBookedSeatCount(departure);
  return (
    <Column gap="sm">
      <DetailRow
        label={t('seatsBooked', {booked, count: departure.seatsTotal})}
        value={`${formatMoney(departure.pricePerSeat, departure.currency)} ${t('perSeat')}`}
      />
      <ProgressBar
        fraction={booked / departure.seatsTotal}
        tone={departure.state === 'cancelled' ? 'neutral' : 'green'}
      />
    </Column>
  );
}
