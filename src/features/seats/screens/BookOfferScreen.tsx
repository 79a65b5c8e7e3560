import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {seatPaths, type Departure} from '@domain/documents/seats';
import {MINUTE_MS} from '@domain/time';
import {FareBreakdown, PendingScreen} from '@/shared/components';
import {Card, Screen} from '@/shared/design-system';
import {useDocument} from '@/shared/firebase';
import type {ScreenProps} from '@/shared/navigation';
import {useNow} from '@/shared/services';
import {CancellationTerms} from '../components/CancellationTerms';
import {OfferCard} from '../components/OfferCard';
import {SeatCountStepper, SeatOrderFooter} from '../components/SeatOrderControls';
import {ExistingTicketNotice} from '../components/TicketLinks';
import {useSeatOrder} from '../hooks/useSeatOrder';

function OfferOrder({offer}: {offer: Departure}): ReactElement {
  const {t} = useTranslation('seats');
  const now = useNow(MINUTE_MS);
  const order = useSeatOrder(offer, now);
  return (
    <Screen title={t('order.title')} footer={<SeatOrderFooter order={order} />}>
      {!order.booking.isPending && <ExistingTicketNotice departureId={offer.id} />}
      <OfferCard offer={offer} />
      {order.isAvailable && (
        <>
          <Card gap="md">
            <SeatCountStepper order={order} />
            <FareBreakdown fare={order.fare} currency={offer.currency} />
          </Card>
          <CancellationTerms departure={offer} now={now} />
        </>
      )}
    </Screen>
  );
}

export function BookOfferScreen({route}: ScreenProps<'BookOffer'>): ReactElement {
  const {t} = useTranslation('seats');
  const offer = useDocument(seatPaths.departure(route.params.departureId), {isCached: true});
  return offer.data ? (
    <OfferOrder offer={offer.data} />
  ) : (
    <PendingScreen title={t('order.title')} resource={offer} cardHeights={[220, 140, 90]} />
  );
}
