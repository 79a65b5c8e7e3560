import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {toSeatReference, type SeatBooking} from '@domain/documents/seats';
import {useUnreadCount} from '@/features/chat';
import {Avatar, Badge, Button, IconButton, ListRow, Row} from '@/shared/design-system';
import {useFormatters} from '@/shared/formatting';
import {useAppNavigation} from '@/shared/navigation';
import {BoardingSheet} from './BoardingSheet';

const STATE_TONES = {
  boarded: 'green',
  completed: 'green',
  noShow: 'orange',
  disputed: 'yellow',
} as const;

function getPassengerState({state, boardedAt}: SeatBooking): keyof typeof STATE_TONES | null {
  if (state === 'held' || state === 'refunded') {
    return boardedAt === null ? null : 'boarded';
  }
  return state;
}

export function PassengerRow(props: {booking: SeatBooking; canBoard: boolean}): ReactElement {
  const {booking, canBoard} = props;
  const {passenger, conversationId} = booking;
  const {t} = useTranslation(['seats', 'common']);
  const navigation = useAppNavigation();
  const {formatAmount} = useFormatters();
  const unreadCount = useUnreadCount(toSeatReference(booking));
  const [isBoarding, setIsBoarding] = useState(false);
  const state = getPassengerState(booking);
  const fareText = `${t('common:seats', {count: booking.seats})} · ${formatAmount(booking.fare.total)}`;

  const actions = (
    <Row gap="xs">
      {conversationId !== null && (
        <IconButton
          icon="message-outline"
          label={t(unreadCount > 0 ? 'ticket.chatUnread' : 'ticket.chat', {
            name: passenger.name,
            count: unreadCount,
          })}
          badgeCount={unreadCount}
          onPress={() => navigation.navigate('Chat', {conversationId})}
        />
      )}
      {state && <Badge tone={STATE_TONES[state]} label={t(`driver.passengerState.${state}`)} />}
      {state === null && canBoard && (
        <Button
          isCompact
          label={t('driver.board')}
          accessibilityLabel={t('driver.boardName', {name: passenger.name})}
          onPress={() => setIsBoarding(true)}
        />
      )}
    </Row>
  );
  return (
    <>
      <ListRow
        leading={<Avatar name={passenger.name} size={40} />}
        title={passenger.name}
        subtitle={fareText}
        trailing={actions}
      />
      <BoardingSheet booking={booking} isOpen={isBoarding} onClose={() => setIsBoarding(false)} />
    </>
  );
}
