import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Campus, LandmarkSummary} from '@domain/documents/campus';
import {userPaths} from '@domain/documents/user';
import {MAX_OFFER_LEAD_MS, MAX_OFFER_SEATS} from '@domain/seatRules';
import {DAY_MS, type EpochMs} from '@domain/time';
import {useAccount} from '@/shared/account';
import {useAction, useDocument, useRequestId, type Action} from '@/shared/firebase';
import {useAppNavigation} from '@/shared/navigation';
import {useServices} from '@/shared/services';
import {usePriceInput, type PriceInput} from './usePriceInput';

interface OfferDraft {
  origin: Campus;
  destination: Campus | null;
  meetingPoint: LandmarkSummary | null;
  departAt: EpochMs | null;
  /** Null offers every seat of the vehicle. */
  seats: number | null;
}

export interface OfferForm {
  draft: OfferDraft;
  changeDraft(changes: Partial<OfferDraft>): void;
  seats: number;
  maxSeats: number;
  price: PriceInput;
  /** Empty until the first attempt to publish. */
  errors: Partial<Record<'destination' | 'meetingPoint' | 'departAt' | 'price', string>>;
  hasUnsavedInput: boolean;
  publication: Action<[]>;
}

export function useOfferForm(): OfferForm {
  const {t} = useTranslation(['seats', 'errors']);
  const {server, clock} = useServices();
  const navigation = useAppNavigation();
  const {user, campus} = useAccount();
  const vehicle = useDocument(userPaths.vehicle(user.id), {isCached: true}).data;
  const [departureId] = useRequestId();
  const [isSubmitted, setIsSubmitted] = useState(false);
  const price = usePriceInput(campus.currency);
  const [draft, setDraft] = useState<OfferDraft>({
    origin: campus,
    destination: null,
    meetingPoint: null,
    departAt: null,
    seats: null,
  });
  const {origin, destination, meetingPoint, departAt} = draft;
  const maxSeats = Math.min(vehicle?.seats ?? 1, MAX_OFFER_SEATS);
  const seats = draft.seats ?? maxSeats;

  function getDestinationError(): string | undefined {
    if (destination === null) {
      return t('required');
    }
    return destination.id === origin.id ? t('errors:sameCampus') : undefined;
  }

  function getTimeError(): string | undefined {
    if (departAt === null) {
      return t('required');
    }
    if (departAt > clock.now() + MAX_OFFER_LEAD_MS) {
      return t('errors:scheduledTooFarAhead', {days: MAX_OFFER_LEAD_MS / DAY_MS});
    }
    return departAt <= clock.now() ? t('errors:scheduledInPast') : undefined;
  }

  const errors = {
    destination: getDestinationError(),
    meetingPoint: meetingPoint ? undefined : t('required'),
    departAt: getTimeError(),
    price: price.error,
  };

  const publication = useAction(async () => {
    setIsSubmitted(true);
    const hasError = Object.values(errors).some(Boolean);
    if (hasError || !destination || !meetingPoint || departAt === null || price.amount === null) {
      return;
    }
    await server.call('createIntercityOffer', {
      departureId,
      originCampusId: origin.id,
      destinationCampusId: destination.id,
      meetingLandmarkId: meetingPoint.id,
      departAt,
      seats,
      pricePerSeat: price.amount,
    });
    navigation.replace('Departure', {departureId});
  });

  return {
    draft,
    changeDraft: changes => setDraft({...draft, ...changes}),
    seats,
    maxSeats,
    price,
    errors: isSubmitted ? errors : {},
    hasUnsavedInput: Boolean(destination ?? meetingPoint ?? departAt ?? price.text),
    publication,
  };
}
