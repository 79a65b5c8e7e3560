import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Departure} from '@domain/documents/seats';
import {Card, InlineNotice, ListRow} from '@/shared/design-system';
import {useFormatters} from '@/shared/formatting';
import {useAppNavigation} from '@/shared/navigation';
import {useHeldBookings} from '../hooks/useHeldBookings';

/** The user's tickets of one kind. Renders nothing without one. */
export function UpcomingTickets({kind}: {kind: Departure['kind']}): ReactElement | null {
  const {t} = useTranslation('seats');
  const navigation = useAppNavigation();
  const {formatDayAndTime} = useFormatters();
  const bookings = useHeldBookings().filter(booking => booking.kind === kind);
  return bookings.length === 0 ? null : (
    <Card isList>
      {bookings.map(booking => (
        <ListRow
          key={booking.id}
          icon="ticket-confirmation-outline"
          tone={kind === 'shuttle' ? 'purple' : 'blue'}
          title={booking.eventTitle ?? booking.routeDescription}
          subtitle={t('order.yourTicket', {time: formatDayAndTime(booking.departAt)})}
          onPress={() => navigation.navigate('Ticket', {bookingId: booking.id})}
        />
      ))}
    </Card>
  );
}

/** Prevents a second booking by mistake. */
export function ExistingTicketNotice({departureId}: {departureId: string}): ReactElement | null {
  const {t} = useTranslation('seats');
  const navigation = useAppNavigation();
  const booking = useHeldBookings().find(held => held.departureId === departureId);
  return booking ? (
    <InlineNotice
      tone="green"
      icon="ticket-confirmation-outline"
      text={t('order.hasTicket')}
      action={{
        label: t('order.viewTicket'),
        onPress: () => navigation.navigate('Ticket', {bookingId: booking.id}),
      }}
    />
  ) : null;
}
