import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  BookingFooter,
  PaymentChoice,
  RouteUnavailable,
  useRouteDetails,
  type RouteDetails,
} from '@/features/booking';
import {ImageField} from '@/features/images';
import {useAccount} from '@/shared/account';
import {FareBreakdown} from '@/shared/components';
import {Column, DiscardGuard, FieldFrame, Screen, TextField} from '@/shared/design-system';
import {useFormatters} from '@/shared/formatting';
import type {RouteSelection, ScreenProps} from '@/shared/navigation';
import {DeliveryRoute} from '../components/DeliveryRoute';
import {ProhibitedItems} from '../components/ProhibitedItems';
import {UrgencyOptions} from '../components/UrgencyOptions';
import {useDeliveryBooking} from '../hooks/useDeliveryBooking';

interface DeliveryFormProps {
  route: RouteDetails;
  onRouteChange: (selection: RouteSelection) => void;
}

function DeliveryForm({route, onRouteChange}: DeliveryFormProps): ReactElement {
  const {t} = useTranslation('delivery');
  const {currency} = useAccount().campus;
  const {formatAmount, formatDistance} = useFormatters();
  const delivery = useDeliveryBooking(route);
  const {recipient, description, payment} = delivery;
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
    <Screen isPlain title={t('title')} footer={footer}>
      <Column gap="lg">
        <DeliveryRoute route={route} onChange={onRouteChange} />
        <TextField
          {...recipient.fieldProps}
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => description.fieldProps.ref.current?.focus()}
        />
        <TextField {...description.fieldProps} autoComplete="off" returnKeyType="done" />
        <ImageField label={t('photo.label')} upload={delivery.photo} />
        <UrgencyOptions delivery={delivery} pickupId={route.pickup.id} />
        <FieldFrame label={t('payment')}>
          <PaymentChoice payment={payment} />
        </FieldFrame>
        <FareBreakdown fare={fare} currency={currency} note={formatDistance(route.distanceKm)} />
        <ProhibitedItems />
      </Column>
      <DiscardGuard hasUnsavedInput={delivery.hasUnsavedInput} />
    </Screen>
  );
}

export function RequestDeliveryScreen({
  navigation,
  route: {params},
}: ScreenProps<'RequestDelivery'>): ReactElement {
  const route = useRouteDetails(params);
  return route.data ? (
    <DeliveryForm route={route.data} onRouteChange={navigation.setParams} />
  ) : (
    <RouteUnavailable kind="delivery" route={route} />
  );
}
