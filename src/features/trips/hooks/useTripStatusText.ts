import {useTranslation} from 'react-i18next';
import type {Trip} from '@domain/documents/trip';
import {getFirstName} from '@domain/text';
import type {EpochMs} from '@domain/time';
import {isParcelReturning} from '@domain/tripProgress';
import {RECIPIENT_WAIT_MS} from '@domain/tripRules';
import {useAccount} from '@/shared/account';
import {formatMinutesAndSeconds, toDisplayMinutes, useFormatters} from '@/shared/formatting';

export interface StatusText {
  title: string;
  detail: string;
}

/** Who cancelled the trip and why, or undefined when it was not cancelled. */
export function useCancellationText({
  cancellation,
  requesterId,
  requester,
}: Trip): string | undefined {
  const {t} = useTranslation('trips');
  const {user} = useAccount();
  if (cancellation?.by !== 'requester') {
    return cancellation ? t(`cancelledBy.${cancellation.reason}`) : undefined;
  }
  return t(user.id === requesterId ? 'cancelledBy.requester' : 'cancelledBy.requesterForDriver', {
    name: requester.name,
    reason: t(`cancel.reason.${cancellation.reason}`).toLowerCase(),
  });
}

/** `remainingMs` is the estimate to the next landmark, or null without a fresh fix. */
export function useTripStatusText(
  trip: Trip,
  now: EpochMs,
  remainingMs: number | null,
): StatusText {
  const {t} = useTranslation(['trips', 'common']);
  const {formatTime} = useFormatters();
  const cancellationText = useCancellationText(trip);
  const name = getFirstName(trip.driver?.name ?? '');
  const recipient = trip.kind === 'delivery' ? getFirstName(trip.recipientName) : '';
  const atPickup = {landmark: trip.pickup.name};
  const atDropoff = {landmark: trip.dropoff.name, recipient};

  function describeProgress(): StatusText {
    if (isParcelReturning(trip)) {
      const detail =
        remainingMs === null
          ? t('status.meetAt', atPickup)
          : t('status.meetAtIn', {...atPickup, count: toDisplayMinutes(remainingMs)});
      return {title: t('status.returning'), detail};
    }
    if (trip.kind === 'delivery' && trip.dropoffArrivedAt !== null) {
      const time = formatMinutesAndSeconds(trip.dropoffArrivedAt + RECIPIENT_WAIT_MS - now);
      return {
        title: t('status.waitingForRecipient', {recipient}),
        detail: t('status.returnsIn', {...atDropoff, time}),
      };
    }
    return {
      title:
        remainingMs === null
          ? t('status.riding')
          : t('status.arrivesBy', {time: formatTime(now + toDisplayMinutes(remainingMs) * 60_000)}),
      detail: t(trip.kind === 'ride' ? 'status.ridingTo' : 'status.parcelTo', atDropoff),
    };
  }

  switch (trip.state) {
    case 'requested': {
      const key = trip.withdrawals.length > 0 ? 'searchingAgain' : 'searching';
      const time = formatMinutesAndSeconds(trip.deadlineAt! - now);
      return {title: t(`status.${key}`), detail: t(`status.${key}Detail`, {time})};
    }
    case 'accepted':
      return {
        title:
          remainingMs === null
            ? t('status.driverComing', {name})
            : t('status.driverAway', {name, count: toDisplayMinutes(remainingMs)}),
        detail: t('status.meetAt', atPickup),
      };
    case 'arriving': {
      const time = formatMinutesAndSeconds(now - (trip.arrivalVerifiedAt ?? trip.arrivedAt!));
      return {
        title: t('status.driverHere', {name}),
        detail: t('status.waitingAt', {...atPickup, time}),
      };
    }
    case 'in_progress':
      return describeProgress();
    case 'completed': {
      const deliveryKey = isParcelReturning(trip) ? 'status.returned' : 'status.delivered';
      return {
        title: t(trip.kind === 'ride' ? 'status.arrived' : deliveryKey, {recipient}),
        detail: t('common:route', {origin: trip.pickup.name, destination: trip.dropoff.name}),
      };
    }
    case 'expired':
      return {title: t('status.expired'), detail: t('status.expiredDetail')};
    case 'cancelled':
      return {title: t(`status.cancelled.${trip.kind}`), detail: cancellationText ?? ''};
  }
}
