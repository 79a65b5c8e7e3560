import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {EarningEntry} from '@domain/documents/booking';
import {REFERENCE_TILES} from '@/shared/components';
import {ListRow} from '@/shared/design-system';
import {useFormatters} from '@/shared/formatting';
import {useAppNavigation} from '@/shared/navigation';

export function EarningRow({entry}: {entry: EarningEntry}): ReactElement {
  const {t} = useTranslation(['driver', 'common']);
  const {formatAmount, formatDayAndTime} = useFormatters();
  const navigation = useAppNavigation();
  const {refType, refId, amount, paymentMethod} = entry;
  const time = formatDayAndTime(entry.createdAt);
  return (
    <ListRow
      {...REFERENCE_TILES[refType]}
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
