import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  DRIVER_CANCEL_REASONS,
  toTripReference,
  type DriverCancelReason,
  type Trip,
} from '@domain/documents/trip';
import {getFirstName} from '@domain/text';
import {Button, ChipGroup, ConfirmDialog} from '@/shared/design-system';
import {useAction} from '@/shared/firebase';
import {useServices} from '@/shared/services';

export function WithdrawButton({trip}: {trip: Trip}): ReactElement {
  const {t} = useTranslation('driver');
  const {server} = useServices();
  const [isOpen, setIsOpen] = useState(false);
  const [reason, setReason] = useState<DriverCancelReason | null>(null);
  const withdraw = useAction(() =>
    server.call('withdrawFromTrip', {...toTripReference(trip), reason: reason!}),
  );
  const choices = DRIVER_CANCEL_REASONS.map(value => ({
    value,
    label: t(`withdraw.reason.${value}`),
  }));
  return (
    <>
      <Button
        isCompact
        flex={1}
        variant="secondaryDanger"
        icon="close"
        label={t(`withdraw.open.${trip.kind}`)}
        onPress={() => setIsOpen(true)}
      />
      <ConfirmDialog
        isDestructive
        isOpen={isOpen}
        title={t('withdraw.title')}
        body={t('withdraw.body', {name: getFirstName(trip.requester.name)})}
        confirmLabel={t('withdraw.confirm')}
        dismissLabel={t('withdraw.keep')}
        disabledReason={reason === null ? t('withdraw.chooseReason') : undefined}
        onConfirm={withdraw}
        onClose={() => setIsOpen(false)}>
        <ChipGroup
          wrap
          label={t('withdraw.reasonLabel')}
          choices={choices}
          value={reason}
          onChange={setReason}
        />
      </ConfirmDialog>
    </>
  );
}
