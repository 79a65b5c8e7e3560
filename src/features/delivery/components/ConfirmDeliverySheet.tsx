import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useIsFocused} from '@react-navigation/native';
import {BookingFooter, PaymentChoice, type RouteDetails} from '@/features/booking';
import {useAccount} from '@/shared/account';
import {FareBreakdown} from '@/shared/components';
import {Sheet} from '@/shared/design-system';
import {useFormatters} from '@/shared/formatting';
import type {DeliveryBooking} from '../hooks/useDeliveryBooking';
import {UrgencyOptions} from './UrgencyOptions';

interface ConfirmDeliverySheetProps {
  route: RouteDetails;
  delivery: DeliveryBooking;
  isOpen: boolean;
  onClose: () => void;
}

/** A step of its own, so that nobody books before every surcharge has been on screen. */
export function ConfirmDeliverySheet(props: ConfirmDeliverySheetProps): ReactElement {
  const {route, delivery, isOpen, onClose} = props;
  const {payment} = delivery;
  const {t} = useTranslation('delivery');
  const {currency} = useAccount().campus;
  const {formatAmount, formatDistance} = useFormatters();
  // A modal would otherwise cover the Top up screen that the footer opens.
  const isFocused = useIsFocused();
  const fare = delivery.fares[delivery.urgency];
  const footer = (
    <BookingFooter
      label={t('request', {amount: formatAmount(fare.amountDue)})}
      footnote={t(`${payment.terms.paymentMethod}Footnote`)}
      fare={fare}
      payment={payment}
      booking={delivery.booking}
      disabledReason={delivery.disabledReason}
    />
  );
  return (
    <Sheet isOpen={isOpen && isFocused} title={t('confirmTitle')} onClose={onClose} footer={footer}>
      <UrgencyOptions delivery={delivery} pickupId={route.pickup.id} />
      <PaymentChoice payment={payment} />
      <FareBreakdown fare={fare} currency={currency} note={formatDistance(route.distanceKm)} />
    </Sheet>
  );
}
