import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Departure} from '@domain/documents/seats';
import {isGuestSurchargeDue, type Fare} from '@domain/fares';
import {calculateSeatFare, isOnSale} from '@domain/seatRules';
import type {EpochMs} from '@domain/time';
import {useDependencies} from '@/di';
import {useAccount} from '@/shared/account';
import {useAction, useRequestId, type Action} from '@/shared/firebase';
import {useAppNavigation} from '@/shared/navigation';
import {useServices} from '@/shared/services';
import {useHeldBookings} from './useHeldBookings';
import type {ReferralInput} from './useReferralCode';

export interface SeatOrderForm {
  departure: Departure;
  seats: number;
  setSeats(seats: number): void;
  fare: Fare;
  /** False when no change to the order would make it bookable. */
  isAvailable: boolean;
  disabledReason: string | undefined;
  booking: Action<[]>;
}

export function useSeatOrder(
  departure: Departure,
  now: EpochMs,
  referral?: ReferralInput,
): SeatOrderForm {
  const {t} = useTranslation(['seats', 'errors']);
  const {server} = useServices();
  const {system} = useDependencies();
  const navigation = useAppNavigation();
  const {user} = useAccount();
  const [bookingId] = useRequestId();
  const [seats, setSeats] = useState(1);
  const referralCode = referral?.validCode ?? null;
  const fare = calculateSeatFare(departure, {
    seats,
    hasReferral: referralCode !== null,
    paysGuestSurcharge: isGuestSurchargeDue(user),
  });

  const booking = useAction(async () => {
    const request = {bookingId, departureId: departure.id, seats, referralCode};
    await server.call('bookSeats', {...request, expectedTotal: fare.total});
    system.playHaptic('success');
    navigation.replace('Ticket', {bookingId});
  });

  // The call failed on this side, yet the booking exists: only the reply was lost.
  const isReplyLost = useHeldBookings().some(({id}) => id === bookingId) && booking.error !== null;
  useEffect(() => {
    if (isReplyLost) {
      navigation.replace('Ticket', {bookingId});
    }
  }, [isReplyLost, navigation, bookingId]);

  function getUnavailableReason(): string | undefined {
    if (user.isSuspended) {
      return t('errors:accountSuspended');
    }
    if (departure.driverId === user.id) {
      return t('errors:ownDeparture');
    }
    if (!isOnSale(departure, now)) {
      return t('order.notOnSale');
    }
    return departure.seatsLeft === 0 ? t('noSeatsLeft') : undefined;
  }

  function getInputProblem(): string | undefined {
    if (seats > departure.seatsLeft) {
      return t('order.onlyLeft', {count: departure.seatsLeft});
    }
    const isCodeUnusable = referral && referral.status !== 'empty' && referralCode === null;
    return isCodeUnusable ? t('order.codeUnchecked') : undefined;
  }

  const unavailableReason = getUnavailableReason();
  // While the call is pending, it may itself have taken the last seats.
  return {
    departure,
    seats,
    setSeats,
    fare,
    isAvailable: booking.isPending || unavailableReason === undefined,
    disabledReason: booking.isPending ? undefined : (unavailableReason ?? getInputProblem()),
    booking,
  };
}
