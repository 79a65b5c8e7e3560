import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Trip} from '@domain/documents/trip';
import {getFirstName} from '@domain/text';
import {isParcelReturning} from '@domain/tripProgress';
import {PinCard} from '@/shared/components';
import {useTripPins} from '../hooks/useTrip';

/** One PIN at a time, so that a sender cannot tell the driver the recipient's PIN by mistake. */
export function TripPinCards({trip}: {trip: Trip}): ReactElement {
  const {t} = useTranslation('trips');
  const pins = useTripPins(trip);
  return (
    <>
      {pins?.start && trip.startedAt === null && (
        <PinCard title={t('pin.start')} hint={t(`pin.startHint.${trip.kind}`)} pin={pins.start} />
      )}
      {pins?.handover &&
        trip.kind === 'delivery' &&
        trip.startedAt !== null &&
        !isParcelReturning(trip) && (
          <PinCard
            title={t('pin.handover')}
            hint={t('pin.handoverHint', {recipient: getFirstName(trip.recipientName)})}
            pin={pins.handover}
          />
        )}
    </>
  );
}
