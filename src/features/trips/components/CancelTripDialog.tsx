import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  REQUESTER_CANCEL_REASONS,
  toTripReference,
  type RequesterCancelReason,
  type Trip,
} from '@domain/documents/trip';
import {SECOND_MS} from '@domain/time';
import {getCancellationFee} from '@domain/tripRules';
import {ChipGroup, ConfirmDialog} from '@/shared/design-system';
import {useAction} from '@/shared/firebase';
import {useFormatters} from '@/shared/formatting';
import {useNow, useServices} from '@/shared/services';

export interface TripDialogProps {
  trip: Trip;
  isOpen: boolean;
  onClose(): void;
}

export function CancelTripDialog({trip, isOpen, onClose}: TripDialogProps): ReactElement {
  const {t} = useTranslation('trips');
  const {server} = useServices();
  const {formatAmount} = useFormatters();
  const [reason, setReason] = useState<RequesterCancelReason | null>(null);
  const expectedFee = getCancellationFee(trip, useNow(5 * SECOND_MS));
  const cancel = useAction(() =>
    server.call('cancelTrip', {...toTripReference(trip), reason: reason!, expectedFee}),
  );
  const amounts = {
    fee: formatAmount(expectedFee),
    refund: formatAmount(trip.fare.total - expectedFee),
  };
  const freeKey = trip.paymentMethod === 'cash' ? 'cancel.freeCash' : 'cancel.free';
  return (
    <ConfirmDialog
      isDestructive
      isOpen={isOpen}
      title={t(`cancel.title.${trip.kind}`)}
      body={t(expectedFee > 0 ? 'cancel.withFee' : freeKey, amounts)}
      confirmLabel={t(
        expectedFee > 0 ? 'cancel.confirmWithFee' : `cancel.confirm.${trip.kind}`,
        amounts,
      )}
      dismissLabel={t(`cancel.keep.${trip.kind}`)}
      disabledReason={reason === null ? t('cancel.chooseReason') : undefined}
      onConfirm={cancel}
      onClose={onClose}>
      <ChipGroup
        wrap
        label={t('cancel.reasonLabel')}
        choices={REQUESTER_CANCEL_REASONS.map(value => ({
          value,
          label: t(`cancel.reason.${value}`),
        }))}
        value={reason}
        onChange={setReason}
      />
    </ConfirmDialog>
  );
}
