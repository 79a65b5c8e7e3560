import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {seatPaths, type Departure} from '@domain/documents/seats';
import {queryPassengerList} from '@domain/queries/seats';
import {isAwaitingDeparture, sumSeatFares} from '@domain/seatRules';
import {useAccount} from '@/shared/account';
import {PendingScreen} from '@/shared/components';
import {
  DetailRow,
  EmptyState,
  InlineNotice,
  ResourceView,
  RowsSkeleton,
  Screen,
} from '@/shared/design-system';
import {useDocument, useQuery} from '@/shared/firebase';
import {useFormatters} from '@/shared/formatting';
import type {ScreenProps} from '@/shared/navigation';
import {CancelOfferButton, CompleteButton, DepartButton} from '../components/DepartureActions';
import {DepartureStateBadge} from '../components/DepartureBadges';
import {DepartureCard} from '../components/DepartureCard';
import {PassengerList} from '../components/PassengerList';
import {ReportPassengerButton} from '../components/ReportPassengerButton';
import {SeatOccupancy} from '../components/SeatOccupancy';
import {useMinimumText} from '../hooks/useMinimumText';

function DepartureDetails({departure}: {departure: Departure}): ReactElement {
  const {t} = useTranslation('seats');
  const {user} = useAccount();
  const formatters = useFormatters();
  const describeMinimum = useMinimumText(formatters);
  const bookings = useQuery(queryPassengerList(departure.id, user.id), {isCached: true});
  const heldBookings = bookings.data?.filter(({state}) => state === 'held');
  const {state, cancelReason} = departure;
  const NextStepButton = state === 'departed' ? CompleteButton : DepartButton;
  const footer = departure.isActive && heldBookings && (
    <NextStepButton departure={departure} heldBookings={heldBookings} />
  );
  return (
    <Screen title={t('driver.title')} footer={footer}>
      <DepartureCard departure={departure} badge={<DepartureStateBadge departure={departure} />}>
        <SeatOccupancy departure={departure} />
        {!!bookings.data?.length && (
          <DetailRow
            isTotal
            label={t('driver.fares')}
            value={formatters.formatAmount(sumSeatFares(bookings.data))}
          />
        )}
      </DepartureCard>
      {departure.kind === 'shuttle' && state === 'open' && (
        <InlineNotice tone="yellow" icon="timer-sand" text={`${describeMinimum(departure)}.`} />
      )}
      {cancelReason && cancelReason !== 'driverCancelled' && (
        <InlineNotice tone="yellow" text={t(`endReason.${cancelReason}`)} />
      )}
      <ResourceView resource={bookings} skeleton={<RowsSkeleton rowCount={3} />}>
        {loadedBookings => <PassengerList departure={departure} bookings={loadedBookings} />}
      </ResourceView>
      {departure.kind === 'intercity' && isAwaitingDeparture(state) && (
        <CancelOfferButton departureId={departure.id} />
      )}
      {!!bookings.data?.length && <ReportPassengerButton bookings={bookings.data} />}
    </Screen>
  );
}

export function DepartureScreen({route}: ScreenProps<'Departure'>): ReactElement {
  const {t} = useTranslation('seats');
  const {user} = useAccount();
  const departure = useDocument(seatPaths.departure(route.params.departureId), {isCached: true});
  if (!departure.data) {
    return (
      <PendingScreen title={t('driver.title')} resource={departure} cardHeights={[240, 180]} />
    );
  }
  if (departure.data.driverId !== user.id) {
    return (
      <Screen title={t('driver.title')}>
        <EmptyState
          icon="steering-off"
          tone="neutral"
          title={t('driver.notYoursTitle')}
          body={t('driver.notYoursBody')}
        />
      </Screen>
    );
  }
  return <DepartureDetails departure={departure.data} />;
}
