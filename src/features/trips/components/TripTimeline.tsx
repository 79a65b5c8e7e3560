import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Trip} from '@domain/documents/trip';
import type {EpochMs} from '@domain/time';
import {DetailRow} from '@/shared/design-system';
import {useFormatters} from '@/shared/formatting';

/** Everything that has happened to a trip, with the times. */
export function TripTimeline({trip}: {trip: Trip}): ReactElement {
  const {t} = useTranslation('trips');
  const {formatTime} = useFormatters();
  const events: [label: string, time: EpochMs | null][] = [
    [t('steps.requested'), trip.createdAt],
    [t('steps.accepted'), trip.acceptedAt],
    [t('steps.driverArrived'), trip.arrivedAt],
    [t(trip.kind === 'ride' ? 'steps.started' : 'steps.pickedUp'), trip.startedAt],
    [t('steps.returnStarted'), trip.kind === 'delivery' ? trip.returnStartedAt : null],
    [t(`stateLabel.${trip.state}`), trip.endedAt],
  ];
  return (
    <>
      {events.map(
        ([label, time]) =>
          time !== null && <DetailRow key={label} label={label} value={formatTime(time)} />,
      )}
    </>
  );
}
