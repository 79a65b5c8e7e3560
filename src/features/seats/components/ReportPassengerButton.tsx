import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {toSeatReference, type SeatBooking} from '@domain/documents/seats';
import {Avatar, Button, Column, ListRow, Sheet} from '@/shared/design-system';
import {useAppNavigation} from '@/shared/navigation';

/** A report concerns one booking, so the driver first chooses the passenger. */
export function ReportPassengerButton({bookings}: {bookings: SeatBooking[]}): ReactElement {
  const {t} = useTranslation(['seats', 'common']);
  const navigation = useAppNavigation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button variant="text" label={t('common:reportProblem')} onPress={() => setIsOpen(true)} />
      <Sheet isOpen={isOpen} title={t('driver.reportTitle')} onClose={() => setIsOpen(false)}>
        <Column>
          {bookings.map(booking => (
            <ListRow
              key={booking.id}
              leading={<Avatar name={booking.passenger.name} size={40} />}
              title={booking.passenger.name}
              subtitle={t('common:seats', {count: booking.seats})}
              onPress={() => {
                setIsOpen(false);
                navigation.navigate('ReportProblem', toSeatReference(booking));
              }}
            />
          ))}
        </Column>
      </Sheet>
    </>
  );
}
