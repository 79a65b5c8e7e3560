import {toTripReference, type Trip} from '@domain/documents/trip';
import {formatMoney} from '@domain/money';
import {getFirstName} from '@domain/text';
import {queueNotification} from '../notifications/queueNotification';
import {describeRoute, type TripContext} from './tripContext';

type Wording = (trip: Trip) => [title: string, body: string];

function getDriverName(trip: Trip): string {
  return trip.driver ? getFirstName(trip.driver.name) : 'Your driver';
}

function describeRefund(trip: Trip): string {
  if (trip.paymentMethod === 'cash') {
    return 'You were not charged.';
  }
  const refund = formatMoney(trip.fare.total - (trip.cancellation?.fee ?? 0), trip.currency);
  return trip.disputeId
    ? 'Your fare stays held until the transport office decides.'
    : `${refund} is back in your wallet.`;
}

const REQUESTER_WORDING = {
  accepted: trip => [
    `${getDriverName(trip)} is on the way`,
    `Meet at ${trip.pickup.name}. Look for ${trip.driver?.vehicle.plate}.`,
  ],
  arrived: trip => [`${getDriverName(trip)} is here`, `Your driver is at ${trip.pickup.name}.`],
  driverWithdrew: () => ['Your driver cancelled', 'We are finding you another one.'],
  atDropoff: trip => [
    `Your parcel is at ${trip.dropoff.name}`,
    `${getDriverName(trip)} will wait 10 minutes for the recipient, then bring it back.`,
  ],
  returning: trip => [
    'Your parcel is coming back',
    `Nobody collected it. Meet ${getDriverName(trip)} at ${trip.pickup.name}.`,
  ],
  completed: trip => [
    trip.kind === 'ride' ? 'You have arrived' : 'Delivery completed',
    `${describeRoute(trip)} · ${formatMoney(trip.fare.amountDue, trip.currency)}`,
  ],
  expired: trip => ['No driver found', describeRefund(trip)],
  cancelled: trip => [`Your ${trip.kind} was cancelled`, describeRefund(trip)],
} satisfies Record<string, Wording>;

const DRIVER_WORDING = {
  cancelled: trip => [
    trip.kind === 'ride' ? 'Ride cancelled' : 'Delivery cancelled',
    trip.cancellation?.fee && !trip.disputeId
      ? `${describeRoute(trip)}. You earned a ${formatMoney(trip.cancellation.fee, trip.currency)} fee.`
      : describeRoute(trip),
  ],
  confirmed: trip => [
    `${getFirstName(trip.requester.name)} completed the trip`,
    `${describeRoute(trip)} · ${formatMoney(trip.fare.amountDue, trip.currency)}`,
  ],
} satisfies Record<string, Wording>;

export function notifyRequester(
  {transaction, pushSender}: TripContext,
  trip: Trip,
  event: keyof typeof REQUESTER_WORDING,
): void {
  const [title, body] = REQUESTER_WORDING[event](trip);
  queueNotification(transaction, pushSender, trip.requesterId, {
    id: `${trip.id}-${event}-${trip.withdrawals.length}`,
    title,
    body,
    target: {screen: 'trip', ...toTripReference(trip)},
  });
}

export function notifyDriver(
  {transaction, pushSender}: TripContext,
  trip: Trip,
  event: keyof typeof DRIVER_WORDING,
): void {
  if (trip.driverId !== null) {
    const [title, body] = DRIVER_WORDING[event](trip);
    const content = {id: `${trip.id}-${event}`, title, body, target: {screen: 'drive'} as const};
    queueNotification(transaction, pushSender, trip.driverId, content);
  }
}
