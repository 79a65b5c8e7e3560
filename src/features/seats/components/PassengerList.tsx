import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Departure, SeatBooking} from '@domain/documents/seats';
import {getBookedSeatCount, sumSeatFares} from '@domain/seatRules';
import {AppText, Card, InlineNotice, SectionTitle} from '@/shared/design-system';
import {useFormatters} from '@/shared/formatting';
import {useDeadlineText} from '../hooks/useDeadlineText';
import {PassengerRow} from './PassengerRow';

function NoShowNotice({bookings}: {bookings: SeatBooking[]}): ReactElement | null {
  const {t} = useTranslation('seats');
  const formatters = useFormatters();
  const formatDeadline = useDeadlineText(formatters);
  const unpaidBookings = bookings.filter(({releaseAt, disputeId}) => releaseAt && !disputeId);
  const releaseAt = unpaidBookings[0]?.releaseAt;
  if (!releaseAt) {
    return null;
  }
  const amount = formatters.formatAmount(sumSeatFares(unpaidBookings));
  const text = t('driver.noShowsDue', {amount, time: formatDeadline(releaseAt)});
  return <InlineNotice tone="yellow" icon="timer-sand" text={text} />;
}

export function PassengerList(props: {
  departure: Departure;
  bookings: SeatBooking[];
}): ReactElement {
  const {departure, bookings} = props;
  const {t} = useTranslation('seats');
  if (bookings.length === 0) {
    const endedKey = getBookedSeatCount(departure) > 0 ? 'refundedAll' : 'noPassengersEnded';
    const text = t(`driver.${departure.isActive ? 'noPassengers' : endedKey}`);
    return <InlineNotice icon="account-multiple-outline" text={text} />;
  }
  const isUnconfirmed = departure.kind === 'shuttle' && departure.state === 'open';
  const canBoard = departure.isActive && !isUnconfirmed;
  const heldBookings = bookings.filter(({state}) => state === 'held');
  const boardedText = t('driver.boardedCount', {
    boarded: heldBookings.filter(({boardedAt}) => boardedAt !== null).length,
    total: heldBookings.length,
  });
  return (
    <>
      <NoShowNotice bookings={bookings} />
      <SectionTitle
        title={t('driver.passengers')}
        action={canBoard && <AppText aria-live="polite">{boardedText}</AppText>}
      />
      <Card isList>
        {bookings.map(booking => (
          <PassengerRow key={booking.id} booking={booking} canBoard={canBoard} />
        ))}
      </Card>
    </>
  );
}
