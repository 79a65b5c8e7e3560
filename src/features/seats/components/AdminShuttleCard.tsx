import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Shuttle} from '@domain/documents/seats';
import {getBookedSeatCount, isAwaitingDeparture} from '@domain/seatRules';
import {PartyRow} from '@/shared/components';
import {AppText, Button, Card, Row, SubmitButton} from '@/shared/design-system';
import {useAction} from '@/shared/firebase';
import type {Formatters} from '@/shared/formatting';
import {useServices} from '@/shared/services';
import {useMinimumText} from '../hooks/useMinimumText';
import {CancelButton} from './CancelButton';
import {DepartureStateBadge} from './DepartureBadges';
import {DriverSheet} from './DriverChoice';
import {SeatOccupancy} from './SeatOccupancy';

function ChangeDriverButton({shuttle}: {shuttle: Shuttle}): ReactElement {
  const {t} = useTranslation('seats');
  const {server} = useServices();
  const {id: departureId, campusId} = shuttle;
  const [isOpen, setIsOpen] = useState(false);
  const [driverId, setDriverId] = useState(shuttle.driverId);
  const assignment = useAction(async (chosenId: string) => {
    await server.call('assignShuttleDriver', {campusId, departureId, driverId: chosenId});
    setIsOpen(false);
  });
  const footer = (
    <SubmitButton
      label={t('admin.confirmDriver')}
      disabledReason={driverId === null ? t('admin.chooseDriver') : undefined}
      error={assignment.error}
      isPending={assignment.isPending}
      onPress={() => driverId !== null && assignment.run(driverId)}
    />
  );
  return (
    <>
      <Button
        isCompact
        flex={3}
        variant={shuttle.driverId === null ? 'primary' : 'secondary'}
        label={t(shuttle.driverId === null ? 'admin.assignDriver' : 'admin.changeDriver')}
        onPress={() => {
          setDriverId(shuttle.driverId);
          assignment.clearError();
          setIsOpen(true);
        }}
      />
      <DriverSheet
        isOpen={isOpen}
        campusId={campusId}
        driverId={driverId}
        footer={footer}
        onChange={setDriverId}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

function CancelShuttleButton({shuttle, title}: {shuttle: Shuttle; title: string}): ReactElement {
  const {t} = useTranslation(['seats', 'common']);
  const {server} = useServices();
  return (
    <CancelButton
      flex={2}
      label={t('common:cancel')}
      accessibilityLabel={t('admin.cancelShuttleLabel', {title})}
      title={t('admin.cancelShuttleTitle')}
      body={`${title}. ${t('admin.cancelShuttleBody')}`}
      confirmLabel={t('admin.confirmCancel')}
      dismissLabel={t('admin.keep')}
      sendCancellation={() =>
        server.call('cancelShuttle', {campusId: shuttle.campusId, departureId: shuttle.id})
      }
    />
  );
}

interface AdminShuttleCardProps {
  shuttle: Shuttle;
  formatters: Formatters;
  onEdit: () => void;
}

export function AdminShuttleCard({
  shuttle,
  formatters,
  onEdit,
}: AdminShuttleCardProps): ReactElement {
  const {t} = useTranslation('seats');
  const describeMinimum = useMinimumText(formatters);
  const {state, cancelReason, driver} = shuttle;
  const time = formatters.formatTime(shuttle.departAt);
  const title = t('shuttle.title', {time, landmark: shuttle.origin});
  const isEditable = state === 'open' && getBookedSeatCount(shuttle) === 0;
  return (
    <Card gap="md">
      <Row gap="sm">
        <AppText fill variant="section">
          {title}
        </AppText>
        <DepartureStateBadge departure={shuttle} />
      </Row>
      <SeatOccupancy departure={shuttle} />
      {state === 'open' && <AppText variant="caption">{describeMinimum(shuttle)}</AppText>}
      {cancelReason && <AppText variant="caption">{t(`endReason.${cancelReason}`)}</AppText>}
      {driver && <PartyRow party={driver} />}
      {isAwaitingDeparture(state) && (
        <Row gap="sm">
          {isEditable ? (
            <Button
              isCompact
              flex={3}
              variant="secondary"
              label={t('admin.editShuttle')}
              onPress={onEdit}
            />
          ) : (
            <ChangeDriverButton shuttle={shuttle} />
          )}
          <CancelShuttleButton shuttle={shuttle} title={title} />
        </Row>
      )}
    </Card>
  );
}
