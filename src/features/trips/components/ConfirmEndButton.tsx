import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {toTripReference, type Trip} from '@domain/documents/trip';
import {isParcelReturning} from '@domain/tripProgress';
import {Button, ConfirmDialog} from '@/shared/design-system';
import {useAction} from '@/shared/firebase';
import {useFormatters} from '@/shared/formatting';
import {useServices} from '@/shared/services';

/** Lets the requester end a trip in progress: the driver's phone may be dead, or a parcel is back. */
export function ConfirmEndButton({trip}: {trip: Trip}): ReactElement {
  const {t} = useTranslation('trips');
  const {server} = useServices();
  const {formatAmount} = useFormatters();
  const [isOpen, setIsOpen] = useState(false);
  const confirm = useAction(() => server.call('confirmTripEnd', toTripReference(trip)));
  const subject = isParcelReturning(trip) ? 'parcelReturn' : trip.kind;
  return (
    <>
      <Button
        isCompact={subject !== 'parcelReturn'}
        variant={subject === 'parcelReturn' ? 'primary' : 'secondary'}
        icon="check"
        label={t(`confirmEnd.${subject}.open`)}
        onPress={() => setIsOpen(true)}
      />
      <ConfirmDialog
        isOpen={isOpen}
        title={t(`confirmEnd.${subject}.title`)}
        body={t(`confirmEnd.${trip.paymentMethod}Body`, {amount: formatAmount(trip.fare.total)})}
        confirmLabel={t('confirmEnd.confirm')}
        dismissLabel={t('confirmEnd.dismiss')}
        onConfirm={confirm}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
