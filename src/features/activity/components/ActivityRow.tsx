import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ActivityEntry} from '@domain/documents/booking';
import {useUnreadCount} from '@/features/chat';
import {Badge, Card, Column, ListRow, type IconName, type Tone} from '@/shared/design-system';
import {useFormatters} from '@/shared/formatting';
import {useAppNavigation} from '@/shared/navigation';

const PRODUCT_STYLES: Record<ActivityEntry['product'], {icon: IconName; tone: Tone}> = {
  shared: {icon: 'account-multiple', tone: 'green'},
  charter: {icon: 'rickshaw', tone: 'green'},
  delivery: {icon: 'package-variant-closed', tone: 'orange'},
  intercity: {icon: 'bus-side', tone: 'blue'},
  shuttle: {icon: 'ticket-outline', tone: 'purple'},
};

const STATUS_TONES: Record<ActivityEntry['status'], Tone> = {
  active: 'blue',
  completed: 'green',
  cancelled: 'red',
  expired: 'neutral',
  disputed: 'yellow',
};

export function ActivityRow({entry}: {entry: ActivityEntry}): ReactElement {
  const {refType, refId, product, origin, destination, status, amount} = entry;
  const {t} = useTranslation(['activity', 'common']);
  const navigation = useAppNavigation();
  const {formatAmount, formatDayAndTime} = useFormatters();
  const unreadCount = useUnreadCount({refType, refId});
  const statusKey = status === 'active' && refType === 'seat' ? 'booked' : status;

  function openEntry(): void {
    if (refType === 'seat') {
      navigation.navigate('Ticket', {bookingId: refId});
    } else {
      navigation.navigate(status === 'active' ? 'Trip' : 'TripReceipt', {
        kind: refType,
        tripId: refId,
      });
    }
  }

  return (
    <Card isList>
      <ListRow
        {...PRODUCT_STYLES[product]}
        title={t('common:route', {origin, destination})}
        subtitle={`${t(`common:product.${product}`)} · ${formatDayAndTime(entry.departAt ?? entry.createdAt)}`}
        value={amount > 0 ? formatAmount(amount) : undefined}
        trailing={
          <Column gap="xs" align="flex-end">
            {status !== 'completed' && (
              <Badge tone={STATUS_TONES[status]} label={t(`status.${statusKey}`)} />
            )}
            {unreadCount > 0 && (
              <Badge
                tone="red"
                icon="message-text-outline"
                label={t('unread', {count: unreadCount})}
              />
            )}
          </Column>
        }
        onPress={openEntry}
      />
    </Card>
  );
}
