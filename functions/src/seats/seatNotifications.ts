import type {Departure, SeatBooking, SeatEndReason} from '@domain/documents/seats';
import {formatMoney, type MinorUnits} from '@domain/money';
import {describeSeatRoute} from '@domain/seatRules';
import {queueNotification} from '../notifications/queueNotification';
import type {SeatContext} from './seatContext';

type Wording = [title: string, body: string];

const END_REASON_TEXTS: Record<SeatEndReason, string> = {
  passengerCancelled: 'You cancelled your booking.',
  driverCancelled: 'The driver cancelled the trip.',
  driverSuspended: 'The driver is no longer available.',
  adminCancelled: 'The transport office cancelled the shuttle.',
  eventCancelled: 'The event was cancelled.',
  belowMinimum: 'Too few seats were booked.',
  departureTimeout: 'The trip did not leave.',
  completionTimeout: 'The trip was not marked as completed.',
  nobodyBoarded: 'Nobody boarded this trip.',
  pinLockout: 'The boarding PIN was entered wrongly five times.',
};

function describeSeatCount({seats}: SeatBooking): string {
  return seats === 1 ? '1 seat' : `${seats} seats`;
}

function formatTotal({fare, currency}: SeatBooking): string {
  return formatMoney(fare.total, currency);
}

const PASSENGER_WORDING = {
  booked: booking => [
    `${describeSeatCount(booking)} booked`,
    `${booking.routeDescription}. ${formatTotal(booking)} is held until the trip ends.`,
  ],
  confirmed: booking => ['Your shuttle is confirmed', booking.routeDescription],
  driverRemoved: booking => [
    'Your shuttle is getting a new driver',
    `${booking.routeDescription}. Your seat is safe.`,
  ],
  driverAssigned: ({driver}) => [
    'Your shuttle has a new driver',
    `Look for ${driver?.name} in ${driver?.vehicle.plate}.`,
  ],
  boarded: booking => ['You’re on board', booking.routeDescription],
  leftBehind: booking => [
    'Your trip has left',
    `${booking.routeDescription}. If you are on board, give the driver your PIN.`,
  ],
  completed: booking => [
    'You have arrived',
    `${booking.routeDescription} · ${formatTotal(booking)}`,
  ],
  noShow: booking => [
    'You missed your trip',
    `${formatTotal(booking)} goes to the driver in 24 hours. If that is wrong, report a problem.`,
  ],
  noShowReleased: booking => [
    'Missed trip charged',
    `${booking.routeDescription} · ${formatTotal(booking)}`,
  ],
} satisfies Record<string, (booking: SeatBooking) => Wording>;

function sendToPassenger(
  {transaction, pushSender}: SeatContext,
  booking: SeatBooking,
  event: string,
  [title, body]: Wording,
): void {
  const target = {screen: 'ticket', bookingId: booking.id} as const;
  const content = {id: `seat-${booking.id}-${event}`, title, body, target};
  queueNotification(transaction, pushSender, booking.userId, content);
}

export function notifyPassenger(
  context: SeatContext,
  booking: SeatBooking,
  event: keyof typeof PASSENGER_WORDING,
): void {
  sendToPassenger(context, booking, event, PASSENGER_WORDING[event](booking));
}

/** `refundedAmount` is null when a dispute decides the hold. */
export function notifyPassengerOfCancellation(
  context: SeatContext,
  booking: SeatBooking,
  reason: SeatEndReason,
  refundedAmount: MinorUnits | null,
): void {
  const moneyText =
    refundedAmount === null
      ? 'The transport office decides what happens to your fare.'
      : `${formatMoney(refundedAmount, booking.currency)} is back in your wallet.`;
  sendToPassenger(context, booking, 'cancelled', [
    booking.state === 'disputed' ? 'Your trip is under review' : 'Your booking was cancelled',
    `${booking.routeDescription}. ${END_REASON_TEXTS[reason]} ${moneyText}`,
  ]);
}

const DRIVER_TITLES = {
  assigned: 'You have a shuttle to drive',
  edited: 'Your shuttle has changed',
  removed: 'You are no longer driving this shuttle',
  confirmed: 'Your shuttle is confirmed',
  cancelled: 'Your trip was cancelled',
  disputed: 'Your trip is under review',
};

function sendToDriver(
  {transaction, pushSender}: SeatContext,
  {id: departureId, driverId}: Departure,
  id: string,
  [title, body]: Wording,
): void {
  if (driverId !== null) {
    const target = {screen: 'departure', departureId} as const;
    queueNotification(transaction, pushSender, driverId, {id, title, body, target});
  }
}

export function notifyDepartureDriver(
  context: SeatContext,
  departure: Departure,
  event: keyof typeof DRIVER_TITLES,
): void {
  const route = describeSeatRoute(departure);
  const {cancelReason} = departure;
  sendToDriver(context, departure, `departure-${departure.id}-${event}`, [
    DRIVER_TITLES[event],
    cancelReason === null ? route : `${route}. ${END_REASON_TEXTS[cancelReason]}`,
  ]);
}

export function notifyDriverOfBooking(
  context: SeatContext,
  departure: Departure,
  booking: SeatBooking,
  event: 'booked' | 'cancelled',
): void {
  sendToDriver(context, departure, `seat-${booking.id}-${event}`, [
    `${booking.passenger.name} ${event} ${describeSeatCount(booking)}`,
    `${booking.routeDescription}. Seats left: ${departure.seatsLeft}.`,
  ]);
}
