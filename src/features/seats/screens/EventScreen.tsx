import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {seatPaths, type CampusEvent, type Shuttle} from '@domain/documents/seats';
import {queryEventShuttles} from '@domain/queries/seats';
import {GROUP_SEAT_COUNT, isOnSale} from '@domain/seatRules';
import {MINUTE_MS} from '@domain/time';
import {FareBreakdown, PendingScreen} from '@/shared/components';
import {
  AppText,
  CardsSkeleton,
  Column,
  InlineNotice,
  ResourceView,
  SectionTitle,
} from '@/shared/design-system';
import {useDocument, useQuery} from '@/shared/firebase';
import type {ScreenProps} from '@/shared/navigation';
import {useNow} from '@/shared/services';
import {CancellationTerms} from '../components/CancellationTerms';
import {EventLayout} from '../components/EventLayout';
import {OwnReferralCard} from '../components/OwnReferralCard';
import {ReferralField} from '../components/ReferralField';
import {SeatCountStepper, SeatOrderFooter} from '../components/SeatOrderControls';
import {ShuttleOption} from '../components/ShuttleOption';
import {ExistingTicketNotice} from '../components/TicketLinks';
import {useReferralCode} from '../hooks/useReferralCode';
import {useSeatOrder} from '../hooks/useSeatOrder';

function EventIntroduction({event}: {event: CampusEvent}): ReactElement {
  const {t} = useTranslation('seats');
  return (
    <>
      {event.isCancelled && <InlineNotice tone="red" text={t('events.cancelled')} />}
      {event.description !== '' && <AppText>{event.description}</AppText>}
      <SectionTitle title={t('events.shuttles')} />
    </>
  );
}

interface ShuttleOrderProps {
  event: CampusEvent;
  shuttles: [Shuttle, ...Shuttle[]];
}

function ShuttleOrder({event, shuttles}: ShuttleOrderProps): ReactElement {
  const {t} = useTranslation('seats');
  const now = useNow(MINUTE_MS);
  // Chosen once: if that shuttle sells out, the order must not move to another by itself.
  const [selectedId, setSelectedId] = useState(
    () => shuttles.find(shuttle => isOnSale(shuttle, now) && shuttle.seatsLeft > 0)?.id,
  );
  const selected = shuttles.find(({id}) => id === selectedId) ?? shuttles[0];
  const referral = useReferralCode();
  const order = useSeatOrder(selected, now, referral);
  return (
    <EventLayout event={event} footer={<SeatOrderFooter order={order} />}>
      <EventIntroduction event={event} />
      <Column role="radiogroup" aria-label={t('events.shuttles')} gap="sm">
        {shuttles.map(shuttle => (
          <ShuttleOption
            key={shuttle.id}
            shuttle={shuttle}
            eventStartsAt={event.startsAt}
            now={now}
            isSelected={shuttle === selected && order.isAvailable}
            onPress={() => {
              setSelectedId(shuttle.id);
              order.booking.clearError();
            }}
          />
        ))}
      </Column>
      {!order.booking.isPending && <ExistingTicketNotice departureId={selected.id} />}
      {order.isAvailable && (
        <>
          <Column>
            <SeatCountStepper order={order} />
            {order.seats < GROUP_SEAT_COUNT && selected.seatsLeft >= GROUP_SEAT_COUNT && (
              <AppText variant="caption">{t('events.groupHint')}</AppText>
            )}
          </Column>
          <ReferralField referral={referral} />
          <FareBreakdown fare={order.fare} currency={selected.currency} />
          <CancellationTerms departure={selected} now={now} />
        </>
      )}
      <OwnReferralCard />
    </EventLayout>
  );
}

export function EventScreen({route}: ScreenProps<'Event'>): ReactElement {
  const {eventId} = route.params;
  const {t} = useTranslation('seats');
  const event = useDocument(seatPaths.event(eventId), {isCached: true});
  const shuttles = useQuery(queryEventShuttles(eventId), {isCached: true});
  if (!event.data) {
    return (
      <PendingScreen title={t('events.title')} resource={event} cardHeights={[160, 110, 110]} />
    );
  }
  const [firstShuttle, ...otherShuttles] = shuttles.data ?? [];
  if (firstShuttle) {
    return <ShuttleOrder event={event.data} shuttles={[firstShuttle, ...otherShuttles]} />;
  }
  return (
    <EventLayout event={event.data}>
      <EventIntroduction event={event.data} />
      <ResourceView resource={shuttles} skeleton={<CardsSkeleton heights={[110, 110]} />}>
        {() => <InlineNotice icon="bus-clock" text={t('events.noShuttlesYet')} />}
      </ResourceView>
    </EventLayout>
  );
}
