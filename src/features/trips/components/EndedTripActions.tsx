import {useEffect, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useIsFocused} from '@react-navigation/native';
import {toTripReference, type Trip} from '@domain/documents/trip';
import {getFirstName} from '@domain/text';
import {RatingSheet} from '@/shared/components';
import {Button} from '@/shared/design-system';
import {useServices} from '@/shared/services';
import {useRebooking} from '../hooks/useRebooking';

// A sheet of the active trip can still be closing, and iOS presents no modal until it has closed.
const RATING_PROMPT_DELAY_MS = 600;

interface EndedTripActionsProps {
  trip: Trip;
  /** Opens the rating without a tap; set when the trip completed while the user watched. */
  isRatingPrompted?: boolean;
}

/** The requester's primary action: rate an unrated trip, otherwise book it again. */
export function EndedTripActions({
  trip,
  isRatingPrompted = false,
}: EndedTripActionsProps): ReactElement {
  const {t} = useTranslation('trips');
  const {server} = useServices();
  const isFocused = useIsFocused();
  const bookAgain = useRebooking(trip);
  const canRate = trip.state === 'completed' && !trip.isRatedByRequester;
  const [isRatingOpen, setIsRatingOpen] = useState(false);
  const [wasPromptedOnMount] = useState(isRatingPrompted);
  useEffect(() => {
    if (wasPromptedOnMount) {
      const timeout = setTimeout(() => setIsRatingOpen(true), RATING_PROMPT_DELAY_MS);
      return () => clearTimeout(timeout);
    }
  }, [wasPromptedOnMount]);
  const name = getFirstName(trip.driver?.name ?? '');
  return (
    <>
      {canRate && (
        <Button
          icon="star-outline"
          label={t('rateDriver', {name})}
          onPress={() => setIsRatingOpen(true)}
        />
      )}
      <Button
        variant={canRate ? 'text' : 'primary'}
        label={t(trip.state === 'expired' ? 'tryAgain' : 'bookAgain')}
        onPress={bookAgain}
      />
      <RatingSheet
        isOpen={isRatingOpen && canRate && isFocused}
        title={t('rateTitle', {name})}
        name={trip.driver?.name ?? ''}
        commentHint={t('rateHint')}
        submitRating={rating => server.call('rateTrip', {...toTripReference(trip), ...rating})}
        onClose={() => setIsRatingOpen(false)}
      />
    </>
  );
}
