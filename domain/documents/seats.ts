import type {Fare} from '../fares';
import type {Currency, MinorUnits} from '../money';
import type {CollectionPath, DocumentPath} from '../paths';
import type {EpochMs} from '../time';
import type {BookingReference} from './booking';
import type {LandmarkSummary, Tariff} from './campus';
import type {DriverSummary, PartySummary} from './user';

export interface CampusEvent {
  id: string;
  campusId: string;
  title: string;
  description: string;
  startsAt: EpochMs;
  venue: LandmarkSummary;
  isCancelled: boolean;
  createdAt: EpochMs;
}

/** Only an offer is `full`, and only a shuttle is `confirmed`. */
export type DepartureState = 'open' | 'full' | 'confirmed' | 'departed' | 'completed' | 'cancelled';

export type DepartureCancelReason =
  | 'driverCancelled'
  | 'driverSuspended'
  | 'adminCancelled'
  | 'eventCancelled'
  | 'belowMinimum'
  | 'departureTimeout'
  | 'completionTimeout';

export interface SeatRoute {
  /** Such as `UNILAG · Main Gate` for an offer, or `Honours Hall` for a shuttle. */
  origin: string;
  /** Such as `OAU, Ile-Ife` for an offer, or the venue's name for a shuttle. */
  destination: string;
  meetingPoint: LandmarkSummary;
  departAt: EpochMs;
}

export interface DepartureFields extends SeatRoute {
  id: string;
  /** The origin campus, whose admins decide disputes. */
  campusId: string;
  currency: Currency;
  /** The origin campus's tariff at creation. It sets the guest surcharge and the cancellation fee. */
  tariff: Tariff;
  /** Null while a shuttle needs a new driver. */
  driverId: string | null;
  driver: DriverSummary | null;
  seatsTotal: number;
  seatsLeft: number;
  pricePerSeat: MinorUnits;
  state: DepartureState;
  /** False once `completed` or `cancelled`. */
  isActive: boolean;
  /** When the scheduled job next acts on it. Null once it has ended. */
  deadlineAt: EpochMs | null;
  cancelReason: DepartureCancelReason | null;
  departedAt: EpochMs | null;
  endedAt: EpochMs | null;
  createdAt: EpochMs;
}

export interface IntercityOffer extends DepartureFields {
  kind: 'intercity';
  destinationCampusId: string;
}

export interface Shuttle extends DepartureFields {
  kind: 'shuttle';
  eventId: string;
  eventTitle: string;
  minSeats: number;
}

/** One scheduled journey whose seats are sold separately. */
export type Departure = IntercityOffer | Shuttle;

/**
 * `held` is the only active state. `disputed` means that a timeout or a PIN lockout ended the
 * booking; a user's own report sets `disputeId` and leaves the state alone. The hold, not the
 * state, records where the money went.
 */
export type SeatBookingState = 'held' | 'completed' | 'noShow' | 'refunded' | 'disputed';

export type SeatEndReason =
  DepartureCancelReason | 'passengerCancelled' | 'nobodyBoarded' | 'pinLockout';

export interface SeatBooking extends SeatRoute {
  id: string;
  departureId: string;
  kind: Departure['kind'];
  campusId: string;
  eventTitle: string | null;
  /** `origin → destination` */
  routeDescription: string;
  userId: string;
  passenger: PartySummary;
  /** Null while the shuttle needs a new driver. */
  driverId: string | null;
  driver: DriverSummary | null;
  seats: number;
  currency: Currency;
  fare: Fare;
  referralCode: string | null;
  state: SeatBookingState;
  /** True while `held`, and while a no-show's hold awaits `releaseAt`. */
  isOpen: boolean;
  /** Why a `refunded` or `disputed` booking ended. */
  endReason: SeatEndReason | null;
  /** When a no-show's hold is released to the driver. */
  releaseAt: EpochMs | null;
  conversationId: string | null;
  disputeId: string | null;
  isRated: boolean;
  boardedAt: EpochMs | null;
  endedAt: EpochMs | null;
  createdAt: EpochMs;
}

/** Readable by the passenger only. */
export interface BoardingPin {
  userId: string;
  pin: string;
  failedAttemptIds: string[];
}

export function toSeatReference(booking: {id: string}): BookingReference {
  return {refType: 'seat', refId: booking.id};
}

export const seatPaths = {
  events: 'events' as CollectionPath<CampusEvent>,
  event: (eventId: string): DocumentPath<CampusEvent> => `events/${eventId}`,
  departures: 'departures' as CollectionPath<Departure>,
  /** `departures`, for a query that matches offers only. */
  offers: 'departures' as CollectionPath<IntercityOffer>,
  /** `departures`, for a query that matches shuttles only. */
  shuttles: 'departures' as CollectionPath<Shuttle>,
  departure: (departureId: string): DocumentPath<Departure> => `departures/${departureId}`,
  shuttle: (departureId: string): DocumentPath<Shuttle> => `departures/${departureId}`,
  bookings: 'seatBookings' as CollectionPath<SeatBooking>,
  booking: (bookingId: string): DocumentPath<SeatBooking> => `seatBookings/${bookingId}`,
  pin: (bookingId: string): DocumentPath<BoardingPin> => `seatBookings/${bookingId}/secrets/pin`,
};
