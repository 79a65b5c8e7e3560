import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {TripRequest} from '@domain/documents/trip';
import {estimateTravelMs, getRoadDistanceKm} from '@domain/geography';
import {useAccount} from '@/shared/account';
import {RouteSummary} from '@/shared/components';
import {AppText, Badge, Column, Icon, InlineNotice, Row} from '@/shared/design-system';
import {toDisplayMinutes, useFormatters} from '@/shared/formatting';
import type {PresentedOffer} from '../../data/OfferPresenter';
import {CountdownRing} from './CountdownRing';

function ProductBadge({request}: {request: TripRequest}): ReactElement {
  const {t} = useTranslation(['driver', 'common']);
  if (request.urgency === 'urgent') {
    return <Badge tone="red" icon="lightning-bolt" label={t('offer.urgentDelivery')} />;
  }
  if (request.kind === 'delivery') {
    return <Badge tone="orange" label={t('common:product.delivery')} />;
  }
  const seats = t('common:seats', {count: request.seats});
  const label = request.isPoolable ? t('offer.shared', {seats}) : t('common:product.charter');
  return <Badge tone="green" label={label} />;
}

export function OfferDetails({offer}: {offer: PresentedOffer}): ReactElement {
  const {t} = useTranslation(['driver', 'common']);
  const {formatAmount, formatDistance} = useFormatters();
  const {roadDistanceFactor} = useAccount().campus;
  const {request, plan, position, closesAt} = offer;
  if (offer.isUnavailable) {
    return <InlineNotice title={t('offer.unavailable')} text={t('offer.unavailableBody')} />;
  }
  const isPooled = plan.stops.some(stop => stop.tripId !== request.id);
  return (
    <Column role="alert" aria-live="polite" aria-label={t('offer.title')} gap="md">
      <Row gap="sm">
        <Column fill gap="xs">
          <Row wrap gap="xs">
            <ProductBadge request={request} />
            <Badge
              tone={request.paymentMethod === 'wallet' ? 'blue' : 'yellow'}
              label={t(`offer.payment.${request.paymentMethod}`)}
            />
          </Row>
          <AppText variant="amount">{formatAmount(request.amountDue)}</AppText>
        </Column>
        <CountdownRing endsAt={closesAt} />
      </Row>
      <RouteSummary
        isInset
        origin={request.pickup.name}
        originNote={t('offer.pickupDistance', {
          distance: formatDistance(getRoadDistanceKm(position, request.pickup, roadDistanceFactor)),
          count: toDisplayMinutes(estimateTravelMs(position, request.pickup, roadDistanceFactor)),
        })}
        destination={request.dropoff.name}
        destinationNote={formatDistance(request.distanceKm)}
      />
      {request.itemDescription !== null && (
        <Row gap="sm">
          <Icon name="package-variant-closed" size={20} color="orange" />
          <AppText fill numberOfLines={3}>
            {request.itemDescription}
          </AppText>
        </Row>
      )}
      {isPooled && (
        <Row gap="sm">
          <Icon name="call-merge" size={20} color="green" />
          <AppText fill variant="label" color="green">
            {t('offer.pooling', {
              minutes: toDisplayMinutes(plan.addedMs),
              seats: t('common:seats', {count: plan.freeSeatCount}),
            })}
          </AppText>
        </Row>
      )}
    </Column>
  );
}
