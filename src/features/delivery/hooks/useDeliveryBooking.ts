import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Urgency} from '@domain/documents/trip';
import {calculateDeliveryFare, type Fare} from '@domain/fares';
import {TEXT_LIMITS} from '@domain/text';
import {MAX_ACTIVE_TRIPS} from '@domain/tripRules';
import {usePaymentChoice, useTripBooking, type RouteDetails} from '@/features/booking';
import {useImageUpload, type ImageUpload} from '@/features/images';
import {useAccount} from '@/shared/account';
import type {Action} from '@/shared/firebase';
import type {RouteParams} from '@/shared/navigation';
import {useServices} from '@/shared/services';
import {useParcelText, type ParcelText} from './useParcelText';

export type ParcelDraft = NonNullable<RouteParams['RequestDelivery']['parcel']>;

const EMPTY_PARCEL: ParcelDraft = {
  recipientName: '',
  description: '',
  urgency: 'standard',
  itemImageId: null,
};

export interface DeliveryBooking {
  recipient: ParcelText;
  description: ParcelText;
  photo: ImageUpload;
  urgency: Urgency;
  setUrgency(urgency: Urgency): void;
  payment: ReturnType<typeof usePaymentChoice>;
  fares: Record<Urgency, Fare>;
  /** Shows the fields' errors and focuses the first invalid one. */
  validateParcel(): boolean;
  hasUnsavedInput: boolean;
  isAtDeliveryLimit: boolean;
  disabledReason: string | undefined;
  booking: Action<[]>;
}

export function useDeliveryBooking(
  {pickup, dropoff, distanceKm}: RouteDetails,
  initialParcel: ParcelDraft = EMPTY_PARCEL,
): DeliveryBooking {
  const {t} = useTranslation(['delivery', 'errors']);
  const {server} = useServices();
  const activeDeliveries = useAccount().user.activeTrips.filter(({kind}) => kind === 'delivery');
  const recipient = useParcelText('recipient', TEXT_LIMITS.name, initialParcel.recipientName);
  const description = useParcelText(
    'description',
    TEXT_LIMITS.itemDescription,
    initialParcel.description,
  );
  const photo = useImageUpload(initialParcel.itemImageId);
  const [urgency, setUrgency] = useState(initialParcel.urgency);
  const payment = usePaymentChoice();
  const fares = {
    standard: calculateDeliveryFare({distanceKm, urgency: 'standard'}, payment.terms),
    urgent: calculateDeliveryFare({distanceKm, urgency: 'urgent'}, payment.terms),
  };

  function validateParcel(): boolean {
    const [invalidField] = [recipient, description].filter(field => !field.validate());
    invalidField?.fieldProps.ref.current?.focus();
    return invalidField === undefined;
  }

  const booking = useTripBooking(tripId =>
    server.call('requestDelivery', {
      tripId,
      pickupId: pickup.id,
      dropoffId: dropoff.id,
      recipientName: recipient.text,
      description: description.text,
      imageId: photo.imageId,
      urgency,
      paymentMethod: payment.terms.paymentMethod,
      expectedTotal: fares[urgency].total,
    }),
  );

  const isAtDeliveryLimit = activeDeliveries.length >= MAX_ACTIVE_TRIPS.delivery;

  function getDisabledReason(): string | undefined {
    if (isAtDeliveryLimit) {
      return t('errors:tooManyActiveDeliveries');
    }
    if (photo.isIncomplete) {
      return t(photo.status === 'failed' ? 'photo.failed' : 'photo.uploading');
    }
  }

  return {
    recipient,
    description,
    photo,
    urgency,
    setUrgency,
    payment,
    fares,
    validateParcel,
    hasUnsavedInput: recipient.isChanged || description.isChanged || photo.pickedImage !== null,
    isAtDeliveryLimit,
    disabledReason: getDisabledReason(),
    booking,
  };
}
