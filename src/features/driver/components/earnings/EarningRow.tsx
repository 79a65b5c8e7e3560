import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {BookingType, EarningEntry} from '@domain/documents/booking';
import {ListRow, type IconName, type Tone} from '@/shared/design-system';
import {useFormatters} from '@/shared/formatting';
import {useAppNavigation} from '@/shared/navigation';

const BOOKING_STYLES: Record<BookingType, {icon: IconName; tone: Tone}> = {
  ride: {icon: 'rickshaw', tone: 'green'},
  delivery: {icon: 'package-variant-closed', tone: 'orange'},
  seat: {icon: 'bus-side', tone: 'blue'},
};

export function EarningRow({entry}: {entry: EarningEntry}): ReactElement {
  const {t} = useTranslation(['driver', 'common']);
  const {formatAmount, formatDayAndTime} = useFormatters();
  const navigation = useAppNavigation();
  const {refType, refId, amount, paymentMethod} = entry;
  const time = formatDayAndTime(entry.createdAt);
  return (
    <ListRow
      {...BOOKING_STYLES[refType]}
      title={entry.description}
      subtitle={entry.kind === 'fee' ? `${t('earnings.fee')} · ${time}` : time}
      value={formatAmount(amount)}
      trailing={amount === 0 ? t('earnings.notPaid') : t(`common:paymentMethod.${paymentMethod}`)}
      onPress={() =>
        refType === 'seat'
          ? navigation.navigate('DriverDepartures')
          : navigation.navigate('TripReceipt', {kind: refType, tripId: refId})
      }
    />
  );
}
