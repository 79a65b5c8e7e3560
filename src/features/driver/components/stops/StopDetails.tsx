import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Delivery, RouteStop} from '@domain/documents/trip';
import {estimateTravelMs} from '@domain/geography';
import {ImageThumbnail} from '@/features/images';
import {useAccount} from '@/shared/account';
import {
  AppText,
  Badge,
  Column,
  ErrorNotice,
  IconTile,
  InlineNotice,
  ResourceView,
  Row,
  RowsSkeleton,
} from '@/shared/design-system';
import {toDisplayMinutes, useFormatters} from '@/shared/formatting';
import {useObservable} from '@/shared/state/ObservableValue';
import {useDriverSession} from '../../data/driverSession';
import {useStopTrip, type StopTrip} from '../../hooks/useStopTrip';
import {PickupWait} from './PickupWait';
import {RecipientWait} from './RecipientWait';
import {RequesterRow} from './RequesterRow';

function StopHeading({stop, stopTrip}: {stop: RouteStop; stopTrip: StopTrip}): ReactElement {
  const {t} = useTranslation(['driver', 'common']);
  const {formatAmount} = useFormatters();
  const {roadDistanceFactor} = useAccount().campus;
  const position = useObservable(useDriverSession().publisher.position);
  const {task, title, resource} = stopTrip;
  const trip = resource.data;
  const captions = [title];
  if (trip?.kind === 'ride' && trip.type === 'shared') {
    captions.push(t('common:seats', {count: trip.seats}));
  }
  if (position !== null && task !== 'start') {
    const travelMs = estimateTravelMs(position, stop.landmark, roadDistanceFactor);
    captions.push(t('stop.minutesAway', {count: toDisplayMinutes(travelMs)}));
  }
  return (
    <Row gap="md" align="flex-start">
      <Column fill>
        <AppText variant="label" color={stop.action === 'pickup' ? 'green' : 'blue'}>
          {captions.join(' · ')}
        </AppText>
        <AppText role="heading" variant="headline">
          {stop.landmark.name}
        </AppText>
      </Column>
      {trip && (
        <Column align="flex-end">
          <AppText variant="cardTitle">{formatAmount(trip.fare.amountDue)}</AppText>
          <Badge
            tone={trip.paymentMethod === 'wallet' ? 'blue' : 'yellow'}
            label={t(`common:paymentMethod.${trip.paymentMethod}`)}
          />
        </Column>
      )}
    </Row>
  );
}

function ParcelSummary({delivery}: {delivery: Delivery}): ReactElement {
  const {t} = useTranslation('driver');
  return (
    <Row gap="md">
      {delivery.itemImageId === null ? (
        <IconTile name="package-variant-closed" tone="orange" size={48} />
      ) : (
        <ImageThumbnail imageId={delivery.itemImageId} label={t('stop.itemPhoto')} size={48} />
      )}
      <Column fill>
        <AppText variant="rowTitle">{delivery.description}</AppText>
        <AppText variant="caption">
          {t('stop.forRecipient', {name: delivery.recipientName})}
        </AppText>
      </Column>
      {delivery.urgency === 'urgent' && (
        <Badge tone="red" icon="lightning-bolt" label={t('stop.urgent')} />
      )}
    </Row>
  );
}

/** The selected stop: where, who, what it pays, and the ways out of it. */
export function StopDetails({stop}: {stop: RouteStop}): ReactElement {
  const {t} = useTranslation('driver');
  const stopTrip = useStopTrip(stop);
  const {resource, task, refusal, hasBlockedStep} = stopTrip;
  return (
    <>
      <StopHeading stop={stop} stopTrip={stopTrip} />
      <ErrorNotice error={refusal} />
      {hasBlockedStep && <InlineNotice text={t('unconfirmed.blocked')} />}
      <ResourceView resource={resource} skeleton={<RowsSkeleton rowCount={1} />}>
        {trip => (
          <>
            <RequesterRow
              trip={trip}
              landmark={stop.landmark}
              canWithdraw={task === 'arrive' || task === 'start'}
            />
            {trip.kind === 'delivery' && <ParcelSummary delivery={trip} />}
            {task === 'start' && trip.state === 'arriving' && <PickupWait trip={trip} />}
            {trip.kind === 'delivery' && trip.state === 'in_progress' && (
              <RecipientWait delivery={trip} />
            )}
          </>
        )}
      </ResourceView>
    </>
  );
}
