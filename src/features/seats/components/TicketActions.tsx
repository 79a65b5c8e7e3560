import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {SeatBooking} from '@domain/documents/seats';
import type {MinorUnits} from '@domain/money';
import {getFirstName} from '@domain/text';
import {RatingSheet} from '@/shared/components';
import {Button} from '@/shared/design-system';
import {useFormatters} from '@/shared/formatting';
import {useServices} from '@/shared/services';
import {CancelButton} from './CancelButton';

export function CancelTicketButton(props: {booking: SeatBooking; fee: MinorUnits}): ReactElement {
  const {booking, fee} = props;
  const {t} = useTranslation('seats');
  const {server} = useServices();
  const {formatAmount} = useFormatters();
  const amounts = {fee: formatAmount(fee), refund: formatAmount(booking.fare.total - fee)};
  const refundText = t(fee > 0 ? 'ticket.cancelWithFee' : 'ticket.cancelFree', amounts);
  return (
    <CancelButton
      label={t('ticket.cancel')}
      title={t('ticket.cancelTitle')}
      body={booking.disputeId === null ? refundText : t('ticket.cancelDisputed')}
      confirmLabel={t('ticket.confirmCancel')}
      dismissLabel={t('ticket.keep')}
      sendCancellation={() =>
        server.call('cancelSeatBooking', {bookingId: booking.id, expectedFee: fee})
      }
    />
  );
}

export function RateDriverButton(props: {bookingId: string; driverName: string}): ReactElement {
  const {bookingId, driverName} = props;
  const {t} = useTranslation('seats');
  const {server} = useServices();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button icon="star-outline" label={t('ticket.rate')} onPress={() => setIsOpen(true)} />
      <RatingSheet
        isOpen={isOpen}
        title={t('ticket.rateTitle', {name: getFirstName(driverName)})}
        name={driverName}
        commentHint={t('ticket.rateHint')}
        submitRating={rating => server.call('rateSeatBooking', {bookingId, ...rating})}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
