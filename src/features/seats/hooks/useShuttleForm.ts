import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {LandmarkSummary} from '@domain/documents/campus';
import {userPaths} from '@domain/documents/user';
import {getDecisionTime, isNearEventStart, MAX_SHUTTLE_SEATS} from '@domain/seatRules';
import {MINUTE_MS, type EpochMs} from '@domain/time';
import {useAction, useDocument, useRequestId, type Action} from '@/shared/firebase';
import {useAppNavigation, type RouteParams} from '@/shared/navigation';
import {useServices} from '@/shared/services';
import {usePriceInput, type PriceInput} from './usePriceInput';

const DEFAULT_LEAD_MS = 45 * MINUTE_MS;

interface ShuttleDraft {
  meetingPoint: LandmarkSummary | null;
  departAt: EpochMs;
  driverId: string | null;
  /** Null uses every seat of the vehicle. */
  seats: number | null;
  /** Null requires half of the seats. */
  minSeats: number | null;
}

export interface ShuttleForm {
  draft: ShuttleDraft;
  changeDraft(changes: Partial<ShuttleDraft>): void;
  seats: number;
  minSeats: number;
  maxSeats: number;
  price: PriceInput;
  errors: Partial<Record<'meetingPoint' | 'departAt' | 'driver' | 'price', string>>;
  /** The seat counts depend on the vehicle, so the form cannot be saved until it has loaded. */
  isVehicleLoading: boolean;
  hasUnsavedInput: boolean;
  saving: Action<[]>;
}

export function useShuttleForm({campus, event, shuttle}: RouteParams['EditShuttle']): ShuttleForm {
  const {t} = useTranslation(['seats', 'errors']);
  const {server, clock} = useServices();
  const navigation = useAppNavigation();
  const [newDepartureId] = useRequestId();
  const [isSubmitted, setIsSubmitted] = useState(false);
  const price = usePriceInput(campus.currency, shuttle?.pricePerSeat);
  const [initialDraft] = useState<ShuttleDraft>({
    meetingPoint: shuttle?.meetingPoint ?? null,
    departAt: shuttle?.departAt ?? event.startsAt - DEFAULT_LEAD_MS,
    driverId: shuttle?.driverId ?? null,
    seats: shuttle?.seatsTotal ?? null,
    minSeats: shuttle?.minSeats ?? null,
  });
  const [draft, setDraft] = useState(initialDraft);
  const {meetingPoint, departAt, driverId} = draft;
  const vehicle = useDocument(driverId === null ? null : userPaths.vehicle(driverId)).data;
  const maxSeats = Math.min(vehicle?.seats ?? draft.seats ?? 1, MAX_SHUTTLE_SEATS);
  const seats = Math.min(draft.seats ?? maxSeats, maxSeats);
  const minSeats = Math.min(draft.minSeats ?? Math.ceil(seats / 2), seats);

  function getTimeError(): string | undefined {
    if (getDecisionTime(draft) <= clock.now()) {
      return t('errors:shuttleTooSoon');
    }
    return isNearEventStart(departAt, event.startsAt) ? undefined : t('errors:shuttleFarFromEvent');
  }

  const timeError = getTimeError();
  const saving = useAction(async () => {
    setIsSubmitted(true);
    if (timeError || !meetingPoint || driverId === null || price.amount === null) {
      return;
    }
    await server.call('saveShuttle', {
      campusId: campus.id,
      eventId: event.id,
      departureId: shuttle?.id ?? newDepartureId,
      meetingLandmarkId: meetingPoint.id,
      departAt,
      driverId,
      seats,
      minSeats,
      pricePerSeat: price.amount,
    });
    navigation.popTo('AdminEvent', {campus, eventId: event.id});
  });

  const missingErrors = {
    meetingPoint: meetingPoint ? undefined : t('required'),
    driver: driverId ? undefined : t('required'),
    price: price.error,
  };
  const isPriceChanged = shuttle ? price.amount !== shuttle.pricePerSeat : price.text !== '';
  return {
    draft,
    changeDraft: changes => setDraft({...draft, ...changes}),
    seats,
    minSeats,
    maxSeats,
    price,
    errors: {departAt: timeError, ...(isSubmitted && missingErrors)},
    isVehicleLoading: driverId !== null && vehicle === undefined,
    hasUnsavedInput: draft !== initialDraft || isPriceChanged,
    saving,
  };
}
