import type {Delivery, Ride, Trip} from '@domain/documents/trip';
import {getFirstName} from '@domain/text';
import type {EpochMs, TimeZone} from '@domain/time';
import {isParcelReturning} from '@domain/tripProgress';
import {RECIPIENT_WAIT_MS} from '@domain/tripRules';

export interface StatusText {
  headline: string;
  detail: string;
}

export interface TimelineStep {
  label: string;
  /** Null for a step that has not happened yet. */
  time: string | null;
}

/** `2:41 pm` */
function formatClockTime(time: EpochMs, timeZone: TimeZone): string {
  const options = {hour: 'numeric', minute: '2-digit', hourCycle: 'h12', timeZone} as const;
  return new Date(time).toLocaleTimeString('en-GB', options);
}

function describeStartedRide(ride: Ride, etaMinutes: number | null): StatusText {
  const rider = getFirstName(ride.requester.name);
  if (ride.state === 'completed') {
    return {headline: `${rider} has arrived`, detail: `The ride ended at ${ride.dropoff.name}.`};
  }
  return {
    headline: etaMinutes === null ? 'On the way' : `Arrives in ${etaMinutes} min`,
    detail: `${rider} is riding to ${ride.dropoff.name}.`,
  };
}

function describeStartedDelivery(
  delivery: Delivery,
  etaMinutes: number | null,
  timeZone: TimeZone,
): StatusText {
  const {state, dropoff, dropoffArrivedAt} = delivery;
  const sender = getFirstName(delivery.requester.name);
  if (isParcelReturning(delivery)) {
    return {
      headline: state === 'completed' ? `Returned to ${sender}` : `Going back to ${sender}`,
      detail: `Nobody collected the parcel at ${dropoff.name}.`,
    };
  }
  if (state === 'completed') {
    return {headline: 'Delivered', detail: `The parcel was handed over at ${dropoff.name}.`};
  }
  if (dropoffArrivedAt !== null) {
    const waitEnd = formatClockTime(dropoffArrivedAt + RECIPIENT_WAIT_MS, timeZone);
    return {
      headline: 'Your parcel is here',
      detail: `Collect it at ${dropoff.name} by ${waitEnd}, or it goes back to ${sender}.`,
    };
  }
  return {
    headline: etaMinutes === null ? 'On the way' : `Arrives in ${etaMinutes} min`,
    detail: `Your parcel is on its way to ${dropoff.name}.`,
  };
}

export function describeStatus(
  trip: Trip,
  etaMinutes: number | null,
  timeZone: TimeZone,
): StatusText {
  const requester = getFirstName(trip.requester.name);
  const driver = trip.driver ? getFirstName(trip.driver.name) : 'The driver';
  const isRide = trip.kind === 'ride';
  const pickupPurpose = isRide ? `pick up ${requester}` : 'collect the parcel';
  switch (trip.state) {
    case 'requested':
      return {
        headline: 'Finding a driver',
        detail: isRide
          ? `${requester} has booked a ride.`
          : `${requester} is sending you a parcel.`,
      };
    case 'accepted':
      return {
        headline: etaMinutes === null ? 'Driver found' : `Pickup in ${etaMinutes} min`,
        detail: `${driver} is going to ${trip.pickup.name} to ${pickupPurpose}.`,
      };
    case 'arriving':
      return {
        headline: 'At the pickup',
        detail: `${driver} is at ${trip.pickup.name} to ${pickupPurpose}.`,
      };
    case 'in_progress':
    case 'completed':
      return isRide
        ? describeStartedRide(trip, etaMinutes)
        : describeStartedDelivery(trip, etaMinutes, timeZone);
    case 'cancelled':
      return {
        headline: isRide ? 'Ride cancelled' : 'Delivery cancelled',
        detail: `Ask ${requester} what happens next.`,
      };
    case 'expired':
      return {headline: 'No driver found', detail: `${requester} may try again with a new link.`};
  }
}

function getLastStepLabel(trip: Trip): string {
  if (trip.state === 'cancelled' || trip.state === 'expired') {
    return 'Cancelled';
  }
  if (trip.kind === 'ride') {
    return 'Arrived';
  }
  return isParcelReturning(trip) ? 'Returned' : 'Delivered';
}

/** An ended trip lists only the steps that happened. */
export function listSteps(trip: Trip, timeZone: TimeZone): TimelineStep[] {
  const steps: [label: string, time: EpochMs | null][] = [
    ['Requested', trip.createdAt],
    ['Driver found', trip.acceptedAt],
    ['Picked up', trip.startedAt],
    [getLastStepLabel(trip), trip.endedAt],
  ];
  return steps
    .filter(([, time]) => trip.isActive || time !== null)
    .map(([label, time]) => ({
      label,
      time: time === null ? null : formatClockTime(time, timeZone),
    }));
}
