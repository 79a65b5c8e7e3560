import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ledgerPaths} from '@domain/documents/ledger';
import {seatPaths, toSeatReference, type SeatBooking} from '@domain/documents/seats';
import {getFirstName} from '@domain/text';
import {useUnreadCount} from '@/features/chat';
import {FareBreakdown, PartyRow, PinCard, RouteSummary} from '@/shared/components';
import {Button, Card, DetailRow, InlineNotice} from '@/shared/design-system';
import {useDocument} from '@/shared/firebase';
import {useFormatters} from '@/shared/formatting';
import {useAppNavigation} from '@/shared/navigation';

export function JourneyCard({booking}: {booking: SeatBooking}): ReactElement {
  const {t} = useTranslation('seats');
  const {formatDayAndTime} = useFormatters();
  const needsPin = booking.state === 'held' && booking.boardedAt === null;
  const pin = useDocument(needsPin ? seatPaths.pin(booking.id) : null, {isCached: true}).data?.pin;
  return (
    <Card gap="md">
      <RouteSummary isInset origin={booking.origin} destination={booking.destination} />
      {booking.eventTitle !== null && (
        <DetailRow label={t('ticket.event')} value={booking.eventTitle} />
      )}
      <DetailRow label={t('ticket.departs')} value={formatDayAndTime(booking.departAt)} />
      <DetailRow label={t('ticket.meetingPoint')} value={booking.meetingPoint.name} />
      <DetailRow label={t('ticket.seats')} value={String(booking.seats)} />
      {pin && <PinCard title={t('ticket.pinTitle')} hint={t('ticket.pinHint')} pin={pin} />}
    </Card>
  );
}

export function TicketDriverCard({booking}: {booking: SeatBooking}): ReactElement | null {
  const {t} = useTranslation('seats');
  const navigation = useAppNavigation();
  const unreadCount = useUnreadCount(toSeatReference(booking));
  const {driver, conversationId} = booking;
  if (driver === null) {
    return booking.state === 'held' ? (
      <InlineNotice tone="yellow" text={t('ticket.awaitingDriver')} />
    ) : null;
  }
  const name = getFirstName(driver.name);
  return (
    <Card gap="md">
      <PartyRow party={driver} />
      {conversationId !== null && (
        <Button
          isCompact
          variant="secondary"
          icon={unreadCount > 0 ? 'message-badge-outline' : 'message-outline'}
          label={t(unreadCount > 0 ? 'ticket.chatUnread' : 'ticket.chat', {
            name,
            count: unreadCount,
          })}
          onPress={() => navigation.navigate('Chat', {conversationId})}
        />
      )}
    </Card>
  );
}

/** The fare, and where its hold says the money is. */
export function TicketFareCard({booking}: {booking: SeatBooking}): ReactElement {
  const {t} = useTranslation('seats');
  const {formatAmount} = useFormatters();
  const hold = useDocument(ledgerPaths.hold(toSeatReference(booking)), {isCached: true}).data;
  const rows = [
    [hold?.isFrozen ? 'frozen' : 'held', hold?.state === 'open' ? hold.amount : 0, 'yellow'],
    ['paid', hold?.resolution?.releasedAmount, 'heading'],
    ['fee', hold?.resolution?.feeAmount, 'heading'],
    ['refunded', hold?.resolution?.refundedAmount, 'green'],
  ] as const;
  return (
    <Card gap="xs">
      <FareBreakdown fare={booking.fare} currency={booking.currency} />
      {rows.map(([key, amount, color]) =>
        amount ? (
          <DetailRow
            key={key}
            label={t(`ticket.${key}`)}
            value={formatAmount(amount)}
            valueColor={color}
          />
        ) : null,
      )}
    </Card>
  );
}
