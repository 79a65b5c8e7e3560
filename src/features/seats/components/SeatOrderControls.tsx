import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {MAX_SEATS_PER_BOOKING} from '@domain/seatRules';
import {useWallet} from '@/shared/account';
import {Button, InlineNotice, Stepper, SubmitButton} from '@/shared/design-system';
import {useFormatters} from '@/shared/formatting';
import {useAppNavigation} from '@/shared/navigation';
import {useIsOnline} from '@/shared/services';
import type {SeatOrderForm} from '../hooks/useSeatOrder';

export function SeatCountStepper({order}: {order: SeatOrderForm}): ReactElement {
  const {t} = useTranslation('seats');
  return (
    <Stepper
      label={t('order.seats')}
      minimum={1}
      maximum={Math.min(order.departure.seatsLeft, MAX_SEATS_PER_BOOKING)}
      value={order.seats}
      onChange={order.setSeats}
    />
  );
}

/** The booking button, or Top up when the wallet cannot cover the fare. */
export function SeatOrderFooter({order}: {order: SeatOrderForm}): ReactElement {
  const {departure, seats, fare, isAvailable, disabledReason, booking} = order;
  const {t} = useTranslation('seats');
  const navigation = useAppNavigation();
  const {formatAmount} = useFormatters();
  const isOnline = useIsOnline();
  const balance = useWallet().data?.available ?? fare.total;
  const shortfall = fare.total - balance;

  // While the call is pending, its own hold may already have reduced the balance.
  if (shortfall > 0 && isOnline && disabledReason === undefined && !booking.isPending) {
    const amounts = {balance: formatAmount(balance), amount: formatAmount(shortfall)};
    return (
      <>
        <InlineNotice tone="yellow" icon="wallet-outline" text={t('order.shortfall', amounts)} />
        <Button
          icon="plus"
          label={t('order.topUp')}
          onPress={() => navigation.navigate('TopUp', {shortfall})}
        />
      </>
    );
  }
  return (
    <SubmitButton
      label={
        isAvailable
          ? t('order.book', {count: seats, amount: formatAmount(fare.total)})
          : t('order.bookUnavailable')
      }
      footnote={t(departure.state === 'confirmed' ? 'order.finalFootnote' : 'order.footnote')}
      disabledReason={disabledReason}
      error={booking.error}
      isPending={booking.isPending}
      onPress={booking.run}
    />
  );
}
