import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {toTripReference, type Trip} from '@domain/documents/trip';
import {getFirstName} from '@domain/text';
import {RatingSheet} from '@/shared/components';
import {useServices} from '@/shared/services';

export function RiderRatingSheet({trip, onClose}: {trip: Trip; onClose(): void}): ReactElement {
  const {t} = useTranslation('driver');
  const {server} = useServices();
  return (
    <RatingSheet
      isOpen
      title={t('ended.rateTitle', {name: getFirstName(trip.requester.name)})}
      name={trip.requester.name}
      submitRating={rating => server.call('rateTrip', {...toTripReference(trip), ...rating})}
      onClose={onClose}
    />
  );
}
