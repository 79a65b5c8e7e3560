import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Departure, SeatBooking} from '@domain/documents/seats';
import {AppText, Column, IconTile, Row, type IconName, type Tone} from '@/shared/design-system';
import {useFormatters} from '@/shared/formatting';
import {useDeadlineText} from '../hooks/useDeadlineText';
import {useMinimumText} from '../hooks/useMinimumText';

const STATUS_STYLES = {
  booked: ['ticket-confirmation-outline', 'green'],
  awaitingMinimum: ['timer-sand', 'yellow'],
  confirmed: ['check-circle-outline', 'green'],
  boarded: ['seat-passenger', 'blue'],
  departed: ['bus-alert', 'orange'],
  completed: ['flag-checkered', 'green'],
  noShow: ['clock-alert-outline', 'orange'],
  cancelled: ['close-circle-outline', 'red'],
  disputed: ['scale-balance', 'yellow'],
} satisfies Record<string, [IconName, Tone]>;

type Status = keyof typeof STATUS_STYLES;

interface TicketStatusProps {
  booking: SeatBooking;
  departure: Departure | null | undefined;
}

export function TicketStatus({booking, departure}: TicketStatusProps): ReactElement {
  const {t} = useTranslation('seats');
  const formatters = useFormatters();
  const formatDeadline = useDeadlineText(formatters);
  const describeMinimum = useMinimumText(formatters);
  const {state, endReason, releaseAt} = booking;

  function describeHeldBooking(): [Status, body: string] {
    if (booking.boardedAt !== null) {
      return ['boarded', t('ticket.boardedBody')];
    }
    if (departure?.state === 'departed') {
      return ['departed', t('ticket.departedBody')];
    }
    if (departure?.kind === 'shuttle' && departure.state === 'open') {
      return ['awaitingMinimum', `${describeMinimum(departure)}.`];
    }
    const time = formatters.formatTime(booking.departAt);
    return [
      departure?.state === 'confirmed' ? 'confirmed' : 'booked',
      t('ticket.beEarly', {landmark: booking.meetingPoint.name, time}),
    ];
  }

  function describeEndedBooking(): [Status, body: string] {
    if (endReason !== null) {
      return [state === 'disputed' ? 'disputed' : 'cancelled', t(`endReason.${endReason}`)];
    }
    if (state === 'completed') {
      return ['completed', t(booking.isRated ? 'ticket.rated' : 'ticket.completedBody')];
    }
    return releaseAt === null || booking.disputeId !== null
      ? ['noShow', t('ticket.noShowBody')]
      : ['noShow', t('ticket.noShowPending', {time: formatDeadline(releaseAt)})];
  }

  const [status, body] = state === 'held' ? describeHeldBooking() : describeEndedBooking();
  const [icon, tone] = STATUS_STYLES[status];
  return (
    <Row aria-live="polite" gap="md">
      <IconTile name={icon} tone={tone} size={52} />
      <Column fill>
        <AppText role="heading" variant="cardTitle">
          {t(`ticket.status.${status}`)}
        </AppText>
        <AppText>{body}</AppText>
      </Column>
    </Row>
  );
}
