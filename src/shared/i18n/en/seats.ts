import type {SeatErrorCode} from '@domain/callables/seats';

export const seatsStrings = {};

export const seatErrorStrings: Record<SeatErrorCode, string> = {
  noSeatsLeft: 'No seats left. You have not been charged.',
  notEnoughSeats: 'Someone has just booked. Seats left: {{count}}. You have not been charged.',
  departureUnavailable: 'This trip is no longer taking bookings. You have not been charged.',
  ownDeparture: 'You are the driver of this trip.',
  seatCurrencyMismatch: 'Both campuses must use the same currency as your wallet.',
  unknownReferralCode: 'We don’t know that code. Check it with your friend.',
  ownReferralCode: 'That’s your own code. Ask a friend for theirs.',
  seatNotCancellable: 'This booking can no longer be cancelled.',
  seatFeeChanged: 'Free cancellation has just ended. Check the fee and confirm again.',
  invalidSeatState: 'This trip has moved on, so that is no longer possible.',
  passengersMissing: 'You can leave early only when every passenger has boarded.',
  sameCampus: 'Choose two different campuses.',
  scheduledInPast: 'That time has passed. Choose a later one.',
  scheduledTooFarAhead: 'Choose a time within the next {{days}} days.',
  vehicleTooSmall: 'The vehicle is too small. Its seats: {{count}}.',
  seatPriceOutOfRange: 'Enter a price from {{minimum}} to {{maximum}}.',
  shuttleTooSoon: 'A shuttle must leave more than 48 hours from now.',
  shuttleFarFromEvent: 'Every shuttle must leave within 12 hours of the event’s start.',
  shuttleHasBookings: 'People have booked this shuttle, so only its driver can change.',
  tooManyShuttles: 'An event can have up to 20 shuttles.',
  eventHasBookings: 'People have booked shuttles, so the time and venue can’t change.',
  eventCancelled: 'This event has been cancelled.',
  driverIsPassenger: 'That driver has booked a seat on this shuttle. Choose another.',
};
