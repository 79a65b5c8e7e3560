import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Trip, TripState} from '@domain/documents/trip';
import {useDependencies} from '@/di';
import {SharedLinkNotice} from '@/features/tracking';
import {useAccount} from '@/shared/account';
import {FareBreakdown, PartyRow, RouteSummary} from '@/shared/components';
import {
  AppText,
  Badge,
  Card,
  CardsSkeleton,
  Column,
  DetailRow,
  Divider,
  IconButton,
  ResourceView,
  Row,
  Screen,
  SectionTitle,
  type Tone,
} from '@/shared/design-system';
import {useAction} from '@/shared/firebase';
import {useFormatters} from '@/shared/formatting';
import type {ScreenProps} from '@/shared/navigation';
import {EndedTripActions} from '../components/EndedTripActions';
import {ParcelRow} from '../components/ParcelRow';
import {PaymentStatus} from '../components/PaymentStatus';
import {TripChatButton, TripReportButton} from '../components/TripLinks';
import {TripTimeline} from '../components/TripTimeline';
import {useTrip} from '../hooks/useTrip';
import {useCancellationText} from '../hooks/useTripStatusText';

const STATE_TONES: Partial<Record<TripState, Tone>> = {
  completed: 'green',
  cancelled: 'red',
  expired: 'neutral',
};

function getProduct(trip: Trip): 'shared' | 'charter' | 'delivery' {
  return trip.kind === 'ride' ? trip.type : 'delivery';
}

function Receipt({trip, isRequester}: {trip: Trip; isRequester: boolean}): ReactElement {
  const {t} = useTranslation(['trips', 'common']);
  const {formatDayAndTime, formatDistance} = useFormatters();
  const cancellationText = useCancellationText(trip);
  const otherParty = isRequester ? trip.driver : trip.requester;
  return (
    <>
      {isRequester && <SharedLinkNotice trip={trip} />}
      <Card gap="md">
        <Row gap="md">
          <Column fill>
            <AppText variant="cardTitle">{t(`common:product.${getProduct(trip)}`)}</AppText>
            <AppText variant="caption">{formatDayAndTime(trip.createdAt)}</AppText>
          </Column>
          <Badge tone={STATE_TONES[trip.state] ?? 'blue'} label={t(`stateLabel.${trip.state}`)} />
        </Row>
        <RouteSummary
          isInset
          origin={trip.pickup.name}
          destination={trip.dropoff.name}
          destinationNote={formatDistance(trip.distanceKm)}
        />
        {cancellationText !== undefined && <AppText>{cancellationText}</AppText>}
        {otherParty && <PartyRow party={otherParty} />}
        {trip.kind === 'delivery' && <ParcelRow delivery={trip} />}
      </Card>
      <Card gap="sm">
        <SectionTitle title={t('receipt.fare')} />
        <FareBreakdown fare={trip.fare} currency={trip.currency} />
        <Divider />
        {isRequester ? (
          <PaymentStatus trip={trip} />
        ) : (
          <DetailRow
            label={t('receipt.paidBy')}
            value={t(`common:paymentMethod.${trip.paymentMethod}`)}
          />
        )}
      </Card>
      <Card gap="sm">
        <SectionTitle title={t('receipt.timeline')} />
        <TripTimeline trip={trip} />
      </Card>
      <Row gap="sm">
        <TripChatButton trip={trip} />
        <Column style={{flex: 2}}>
          <TripReportButton trip={trip} />
        </Column>
      </Row>
      {trip.disputeId !== null && <TripReportButton isCaseShown trip={trip} />}
    </>
  );
}

function ShareReceiptButton({trip}: {trip: Trip}): ReactElement {
  const {t} = useTranslation(['trips', 'common']);
  const {system} = useDependencies();
  const {formatAmount, formatDate, formatTime} = useFormatters();
  const share = useAction(() =>
    system.shareText(
      t('receipt.shareText', {
        route: t('common:route', {origin: trip.pickup.name, destination: trip.dropoff.name}),
        date: formatDate(trip.createdAt),
        time: formatTime(trip.createdAt),
        product: t(`common:product.${getProduct(trip)}`),
        status: t(`stateLabel.${trip.state}`),
        amount: formatAmount(trip.fare.amountDue),
        method: t(`common:paymentMethod.${trip.paymentMethod}`),
      }),
    ),
  );
  return <IconButton icon="share-variant-outline" label={t('receipt.share')} onPress={share.run} />;
}

export function TripReceiptScreen({route: {params}}: ScreenProps<'TripReceipt'>): ReactElement {
  const {t} = useTranslation('trips');
  const {user} = useAccount();
  const resource = useTrip(params);
  const trip = resource.data;
  const isRequester = trip?.requesterId === user.id;
  return (
    <Screen
      title={t('receipt.title')}
      headerAction={trip && <ShareReceiptButton trip={trip} />}
      footer={trip && isRequester && !trip.isActive && <EndedTripActions trip={trip} />}>
      <ResourceView resource={resource} skeleton={<CardsSkeleton heights={[220, 150, 170]} />}>
        {loadedTrip => <Receipt trip={loadedTrip} isRequester={isRequester} />}
      </ResourceView>
    </Screen>
  );
}
