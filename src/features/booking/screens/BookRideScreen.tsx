import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {RideChoice} from '@domain/documents/user';
import {useAccount} from '@/shared/account';
import {FareBreakdown} from '@/shared/components';
import {Button, FloatingPill, IconButton, InlineNotice} from '@/shared/design-system';
import {useFormatters} from '@/shared/formatting';
import {MapControls, MapScreen} from '@/shared/map';
import {useAppNavigation, type ScreenProps} from '@/shared/navigation';
import {BookingFooter} from '../components/BookingFooter';
import {PaymentChoice} from '../components/PaymentChoice';
import {RideOptions} from '../components/RideOptions';
import {RouteUnavailable} from '../components/RouteUnavailable';
import {useBookedTripOpener} from '../hooks/useBookedTripOpener';
import {useRideBooking} from '../hooks/useRideBooking';
import {useRouteDetails, type RouteDetails} from '../hooks/useRouteDetails';

interface RideFormProps {
  route: RouteDetails;
  initialChoice: Partial<RideChoice>;
}

function RideForm({route, initialChoice}: RideFormProps): ReactElement {
  const {pickup, dropoff, distanceKm} = route;
  const {t} = useTranslation(['booking', 'common', 'errors']);
  const navigation = useAppNavigation();
  const openBookedTrip = useBookedTripOpener();
  const {formatAmount, formatDistance} = useFormatters();
  const {user, campus} = useAccount();
  const ride = useRideBooking(route, initialChoice);
  const fare = ride.fares[ride.type];
  const activeRide = user.activeTrips.find(({kind}) => kind === 'ride');

  const footer =
    activeRide && !ride.booking.isPending ? (
      <>
        <InlineNotice text={t('errors:tooManyActiveRides')} />
        <Button label={t('viewRide')} onPress={() => openBookedTrip(activeRide)} />
      </>
    ) : (
      <BookingFooter
        label={t('book', {
          type: t(`common:product.${ride.type}`),
          amount: formatAmount(fare.amountDue),
        })}
        footnote={t(`${ride.payment.terms.paymentMethod}Footnote`)}
        fare={fare}
        payment={ride.payment}
        booking={ride.booking}
      />
    );
  const routeText = t('common:route', {origin: pickup.name, destination: dropoff.name});
  const controls = (
    <MapControls>
      <IconButton
        variant="floating"
        icon="arrow-left"
        label={t('common:back')}
        onPress={navigation.goBack}
      />
      <FloatingPill
        icon="pencil-outline"
        label={routeText}
        accessibilityLabel={`${t('route.change')}: ${routeText}`}
        onPress={() =>
          navigation.popTo('ChooseRoute', {
            kind: 'ride',
            pickupId: pickup.id,
            dropoffId: dropoff.id,
          })
        }
      />
    </MapControls>
  );
  return (
    <MapScreen
      controls={controls}
      footer={footer}
      map={{
        route: {from: pickup, to: dropoff},
        pins: [
          {...pickup, kind: 'pickup', label: pickup.name},
          {...dropoff, kind: 'dropoff', label: dropoff.name},
        ],
      }}>
      <RideOptions ride={ride} pickupId={pickup.id} />
      <PaymentChoice payment={ride.payment} />
      <FareBreakdown fare={fare} currency={campus.currency} note={formatDistance(distanceKm)} />
    </MapScreen>
  );
}

export function BookRideScreen({route: {params}}: ScreenProps<'BookRide'>): ReactElement {
  const route = useRouteDetails(params);
  return route.data ? (
    <RideForm route={route.data} initialChoice={params} />
  ) : (
    <RouteUnavailable kind="ride" route={route} />
  );
}
