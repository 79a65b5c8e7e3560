import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {seatPaths, toSeatReference, type SeatBooking} from '@domain/documents/seats';
import {getSeatCancellationFee} from '@domain/seatRules';
import {SECOND_MS} from '@domain/time';
import {PendingScreen} from '@/shared/components';
import {Button, InlineNotice, Screen} from '@/shared/design-system';
import {useDocument} from '@/shared/firebase';
import {useAppNavigation, type ScreenProps} from '@/shared/navigation';
import {useNow} from '@/shared/services';
import {CancellationTerms} from '../components/CancellationTerms';
import {CancelTicketButton, RateDriverButton} from '../components/TicketActions';
import {JourneyCard, TicketDriverCard, TicketFareCard} from '../components/TicketCards';
import {TicketStatus} from '../components/TicketStatus';

function TicketDetails({booking}: {booking: SeatBooking}): ReactElement {
  const {t} = useTranslation(['seats', 'common']);
  const navigation = useAppNavigation();
  const now = useNow(5 * SECOND_MS);
  const departure = useDocument(seatPaths.departure(booking.departureId), {isCached: true}).data;
  const {state, driver, disputeId} = booking;
  const fee = departure ? getSeatCancellationFee(departure, booking, now) : null;
  const isAwaitingBoarding = state === 'held' && booking.boardedAt === null;
  const footer = state === 'completed' && !booking.isRated && driver && (
    <RateDriverButton bookingId={booking.id} driverName={driver.name} />
  );
  return (
    <Screen
      title={t('ticket.title')}
      subtitle={t(`common:product.${booking.kind}`)}
      offlineText={isAwaitingBoarding ? t('ticket.offline') : undefined}
      footer={footer}>
      <TicketStatus booking={booking} departure={departure} />
      {disputeId !== null && (
        <InlineNotice
          tone="yellow"
          icon="scale-balance"
          text={t('ticket.dispute')}
          action={{
            label: t('ticket.viewDispute'),
            onPress: () => navigation.navigate('Dispute', {disputeId}),
          }}
        />
      )}
      <JourneyCard booking={booking} />
      <TicketDriverCard booking={booking} />
      <TicketFareCard booking={booking} />
      {departure && isAwaitingBoarding && departure.state !== 'departed' && (
        <CancellationTerms departure={departure} now={now} />
      )}
      {fee !== null && <CancelTicketButton booking={booking} fee={fee} />}
      <Button
        variant="text"
        label={t('common:reportProblem')}
        onPress={() => navigation.navigate('ReportProblem', toSeatReference(booking))}
      />
    </Screen>
  );
}

export function TicketScreen({route}: ScreenProps<'Ticket'>): ReactElement {
  const {t} = useTranslation('seats');
  const booking = useDocument(seatPaths.booking(route.params.bookingId), {isCached: true});
  return booking.data ? (
    <TicketDetails booking={booking.data} />
  ) : (
    <PendingScreen title={t('ticket.title')} resource={booking} cardHeights={[56, 280, 140]} />
  );
}
