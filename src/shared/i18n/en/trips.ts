import type {TripErrorCode} from '@domain/callables/trips';

export const tripsStrings = {};

export const tripErrorStrings: Record<TripErrorCode, string> = {
  sameLandmark: 'Pickup and drop-off must be different landmarks.',
  tooManyActiveRides: 'You already have a ride in progress.',
  tooManyActiveDeliveries: 'You can have three deliveries at a time. Wait for one to finish.',
  invalidTripState: 'This trip has moved on, so that is no longer possible.',
  feeChanged: 'A driver has just accepted, so a fee now applies. Check it and confirm again.',
  tripUnavailable: 'This request is no longer available.',
  tripDoesNotFit: 'This request no longer fits your seats or your route.',
  ownTrip: 'You can’t accept your own request.',
  driverModeRequired: 'Switch to Driver mode first.',
  driverOffline: 'You’re offline as a driver. Go online and try again.',
  driverHasTrip: 'Finish your current trip first.',
  arrivalNotVerified: 'Your location doesn’t show you at the landmark. Move closer and try again.',
  waitNotOver: 'Please wait a little longer first.',
};
