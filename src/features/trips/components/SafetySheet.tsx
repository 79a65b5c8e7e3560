import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EMERGENCY_NUMBER} from '@domain/documents/campus';
import {findNearest, type LatLng} from '@domain/geography';
import {useDependencies} from '@/di';
import {useAccount, useLandmarks} from '@/shared/account';
import {PartyRow} from '@/shared/components';
import {
  AppText,
  Button,
  Card,
  DetailRow,
  ErrorNotice,
  SectionTitle,
  Sheet,
} from '@/shared/design-system';
import {useAction} from '@/shared/firebase';
import {useDevicePosition} from '@/shared/map';
import type {TripDialogProps} from './CancelTripDialog';

type SafetySheetProps = TripDialogProps & {driverPosition: LatLng | null};

/** Mounted only while the sheet is open, so the phone's position is read at that moment. */
function SafetyDetails({trip, driverPosition}: SafetySheetProps): ReactElement {
  const {t} = useTranslation('trips');
  const {campus} = useAccount();
  const landmarks = useLandmarks().data ?? [];
  const ownPosition = useDevicePosition();
  const position = ownPosition ?? (trip.startedAt === null ? null : driverPosition) ?? trip.pickup;
  return (
    <>
      <SectionTitle title={t('safety.tellThem')} />
      <Card gap="md">
        <DetailRow
          label={t('safety.nearest')}
          value={(findNearest(landmarks, position) ?? trip.pickup).name}
        />
        <DetailRow label={t('safety.campus')} value={campus.name} />
        {trip.driver && <PartyRow party={trip.driver} />}
      </Card>
    </>
  );
}

export function SafetySheet(props: SafetySheetProps): ReactElement {
  const {t} = useTranslation('trips');
  const {system} = useDependencies();
  const {securityPhone} = useAccount().campus;
  const call = useAction((phoneNumber: string) =>
    system.openUrl(`tel:${phoneNumber.replace(/[^\d+]/g, '')}`),
  );
  const footer = (
    <>
      <ErrorNotice error={call.error} />
      {securityPhone !== null && (
        <Button
          icon="shield-account-outline"
          label={t('safety.callSecurity')}
          onPress={() => call.run(securityPhone)}
        />
      )}
      <Button
        variant="danger"
        icon="phone"
        label={t('safety.callEmergency')}
        onPress={() => call.run(EMERGENCY_NUMBER)}
      />
      <AppText variant="caption" align="center">
        {t('safety.emergencyNote')}
      </AppText>
    </>
  );
  return (
    <Sheet isOpen={props.isOpen} title={t('safety.title')} onClose={props.onClose} footer={footer}>
      <SafetyDetails {...props} />
    </Sheet>
  );
}
