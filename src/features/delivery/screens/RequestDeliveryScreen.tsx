import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {RouteUnavailable, useRouteDetails, type RouteDetails} from '@/features/booking';
import {ImageField} from '@/features/images';
import {
  Button,
  Column,
  DiscardGuard,
  InlineNotice,
  Screen,
  TextField,
} from '@/shared/design-system';
import {useFormatters} from '@/shared/formatting';
import type {RouteSelection, ScreenProps} from '@/shared/navigation';
import {ConfirmDeliverySheet} from '../components/ConfirmDeliverySheet';
import {DeliveryRoute} from '../components/DeliveryRoute';
import {ProhibitedItems} from '../components/ProhibitedItems';
import {useDeliveryBooking, type ParcelDraft} from '../hooks/useDeliveryBooking';

interface DeliveryFormProps {
  route: RouteDetails;
  /** The parcel of an earlier delivery that the sender is trying again. */
  initialParcel: ParcelDraft | undefined;
  onRouteChange: (selection: RouteSelection) => void;
}

function DeliveryForm({route, initialParcel, onRouteChange}: DeliveryFormProps): ReactElement {
  const {t} = useTranslation(['delivery', 'common', 'errors']);
  const {formatAmount, formatDistance} = useFormatters();
  const delivery = useDeliveryBooking(route, initialParcel);
  const {recipient, description} = delivery;
  const [isConfirming, setIsConfirming] = useState(false);

  function openConfirmation(): void {
    if (delivery.validateParcel()) {
      Keyboard.dismiss();
      setIsConfirming(true);
    }
  }

  return (
    <Screen
      isPlain
      title={t('title')}
      subtitle={t('subtitle', {
        distance: formatDistance(route.distanceKm),
        amount: formatAmount(delivery.fares.standard.amountDue),
      })}
      footer={<Button label={t('common:continue')} onPress={openConfirmation} />}>
      {delivery.isAtDeliveryLimit && !isConfirming && (
        <InlineNotice tone="yellow" text={t('errors:tooManyActiveDeliveries')} />
      )}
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
        <ImageField isOptional label={t('photo.label')} upload={delivery.photo} />
        <ProhibitedItems />
      </Column>
      <ConfirmDeliverySheet
        route={route}
        delivery={delivery}
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
      />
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
    <DeliveryForm
      route={route.data}
      initialParcel={params.parcel}
      onRouteChange={navigation.setParams}
    />
  ) : (
    <RouteUnavailable kind="delivery" route={route} />
  );
}
