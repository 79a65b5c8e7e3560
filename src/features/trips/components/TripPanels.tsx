import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {toTripReference, type LocationFix, type Trip} from '@domain/documents/trip';
import {isParcelReturning} from '@domain/tripProgress';
import {SharedLinkNotice} from '@/features/tracking';
import {PartyRow} from '@/shared/components';
import {Button, Column, Divider, IconTile, InlineNotice, Row} from '@/shared/design-system';
import {useAppNavigation} from '@/shared/navigation';
import {useTripStatusText} from '../hooks/useTripStatusText';
import {ConfirmEndButton} from './ConfirmEndButton';
import {LiveStatus} from './LiveStatus';
import {ParcelRow} from './ParcelRow';
import {PaymentStatus} from './PaymentStatus';
import {StatusHeading} from './StatusHeading';
import {TripChatButton, TripReportButton} from './TripLinks';
import {TripPinCards} from './TripPinCards';

export function ActiveTripPanel({trip, fix}: {trip: Trip; fix: LocationFix | null}): ReactElement {
  const {t} = useTranslation('trips');
  return (
    <>
      <LiveStatus trip={trip} fix={fix} />
      {trip.driver && <PartyRow party={trip.driver} />}
      {trip.otherStopCount > 0 && (
        <InlineNotice
          tone="blue"
          icon="account-multiple"
          text={t('otherStops', {count: trip.otherStopCount})}
        />
      )}
      <TripPinCards trip={trip} />
      {trip.kind === 'delivery' && <ParcelRow delivery={trip} />}
      <PaymentStatus trip={trip} />
      {isParcelReturning(trip) && <SharedLinkNotice trip={trip} />}
      {trip.state === 'in_progress' && !isParcelReturning(trip) && <ConfirmEndButton trip={trip} />}
    </>
  );
}

const END_ICONS = {
  completed: {name: 'check', tone: 'green'},
  expired: {name: 'timer-sand-complete', tone: 'yellow'},
  cancelled: {name: 'close', tone: 'red'},
} as const;

export function EndedTripPanel({trip}: {trip: Trip}): ReactElement {
  const {t} = useTranslation('trips');
  const navigation = useAppNavigation();
  const statusText = useTripStatusText(trip, trip.endedAt!, null);
  const icon = END_ICONS[trip.state as keyof typeof END_ICONS];
  return (
    <>
      <StatusHeading {...statusText} trailing={<IconTile {...icon} size={48} />} />
      {trip.driver && <PartyRow party={trip.driver} />}
      {trip.kind === 'delivery' && <ParcelRow delivery={trip} />}
      <Divider />
      <PaymentStatus trip={trip} />
      <SharedLinkNotice trip={trip} />
      {trip.isRatedByRequester && (
        <InlineNotice tone="green" icon="star-outline" text={t('rated')} />
      )}
      <Row gap="sm">
        <TripChatButton trip={trip} />
        <Column fill>
          <Button
            isCompact
            variant="secondary"
            icon="receipt-text-outline"
            label={t('receipt.title')}
            onPress={() => navigation.navigate('TripReceipt', toTripReference(trip))}
          />
        </Column>
      </Row>
      {trip.disputeId !== null && <TripReportButton isCaseShown trip={trip} />}
    </>
  );
}
