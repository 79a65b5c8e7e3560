import type {Fare} from '../fares';
import type {LatLng} from '../geography';
import type {Currency, MinorUnits} from '../money';
import type {CollectionPath, DocumentPath} from '../paths';
import type {EpochMs} from '../time';
import type {LandmarkSummary} from './campus';
import type {DriverSummary, PartySummary} from './user';

export type TripKind = 'ride' | 'delivery';
export type RideType = 'shared' | 'charter';
export type Urgency = 'standard' | 'urgent';
export type PaymentMethod = 'wallet' | 'cash';
export type TripState =
  'requested' | 'accepted' | 'arriving' | 'in_progress' | 'completed' | 'cancelled' | 'expired';

export interface TripReference {
  kind: TripKind;
  tripId: string;
}

export const REQUESTER_CANCEL_REASONS = [
  'changedPlans',
  'waitTooLong',
  'wrongRoute',
  'other',
] as const;
export const DRIVER_CANCEL_REASONS = [
  'vehicleProblem',
  'cannotReachPickup',
  'unsuitableRequest',
  'other',
] as const;
export type RequesterCancelReason = (typeof REQUESTER_CANCEL_REASONS)[number];
export type DriverCancelReason = (typeof DRIVER_CANCEL_REASONS)[number];

export type TripCancellation = {fee: MinorUnits} & (
  | {by: 'requester'; reason: RequesterCancelReason}
  | {by: 'driver'; reason: 'noShow'}
  | {by: 'system'; reason: 'startTimeout' | 'completionTimeout' | 'pinLockout'}
);

interface TripFields {
  id: string;
  campusId: string;
  requesterId: string;
  requester: PartySummary;
  driverId: string | null;
  driver: DriverSummary | null;
  pickup: LandmarkSummary;
  dropoff: LandmarkSummary;
  distanceKm: number;
  paymentMethod: PaymentMethod;
  currency: Currency;
  fare: Fare;
  /** The campus's fee at booking time. */
  cancellationFee: MinorUnits;
  state: TripState;
  isActive: boolean;
  /** When the current state times out; null once the trip has ended. */
  deadlineAt: EpochMs | null;
  createdAt: EpochMs;
  /** The start of the current search for a driver; a driver's cancellation resets it. */
  requestedAt: EpochMs;
  acceptedAt: EpochMs | null;
  arrivedAt: EpochMs | null;
  /** When a fresh fix showed the driver at the pickup. Fees and timers use this, not `arrivedAt`. */
  arrivalVerifiedAt: EpochMs | null;
  startedAt: EpochMs | null;
  endedAt: EpochMs | null;
  cancellation: TripCancellation | null;
  /** The drivers who accepted and then gave the trip up, in order. */
  withdrawals: {driverId: string; reason: DriverCancelReason | 'suspended'}[];
  /** Other riders' stops before this trip's drop-off. */
  otherStopCount: number;
  /** For a completed cash trip, whether the driver received the cash. Null when not reported. */
  isCashReceived: boolean | null;
  conversationId: string | null;
  disputeId: string | null;
  isRatedByRequester: boolean;
  isRatedByDriver: boolean;
}

export interface RideDetails {
  kind: 'ride';
  type: RideType;
  seats: number;
}

export interface DeliveryDetails {
  kind: 'delivery';
  urgency: Urgency;
  recipientName: string;
  description: string;
  itemImageId: string | null;
  pickupImageId: string | null;
  handoverImageId: string | null;
  /** When a fresh fix showed the driver at the drop-off; starts the wait for the recipient. */
  dropoffArrivedAt: EpochMs | null;
  /** When the driver set out to return the parcel to the sender. */
  returnStartedAt: EpochMs | null;
}

export type Ride = TripFields & RideDetails;
export type Delivery = TripFields & DeliveryDetails;
export type Trip = Ride | Delivery;

/** Readable by the requester only. */
export interface TripPins {
  requesterId: string;
  start: string | null;
  handover: string | null;
  /** The ids of the wrong attempts, so that a retried call counts once. */
  failedAttemptIds: {start: string[]; handover: string[]};
}

/** An open request as drivers see it. It does not identify the requester. */
export interface TripRequest {
  id: string;
  kind: TripKind;
  campusId: string;
  pickup: LandmarkSummary;
  dropoff: LandmarkSummary;
  distanceKm: number;
  /** Zero for a delivery. */
  seats: number;
  isPoolable: boolean;
  urgency: Urgency;
  itemDescription: string | null;
  paymentMethod: PaymentMethod;
  amountDue: MinorUnits;
  excludedDriverIds: string[];
  requestedAt: EpochMs;
  expiresAt: EpochMs;
}

export interface LocationFix extends LatLng {
  accuracyMeters: number;
  /** In server time, as the driver's app estimates it. */
  recordedAt: EpochMs;
}

/** Created by the server on acceptance and deleted when the trip ends. The driver updates `fix`. */
export interface TripLocation {
  requesterId: string;
  fix: LocationFix | null;
  updatedAt: EpochMs;
  expiresAt: EpochMs;
}

/** Exists while the driver is online. The server creates it; the driver updates the position. */
export interface DriverPresence extends LocationFix {
  id: string;
  campusId: string;
  updatedAt: EpochMs;
  expiresAt: EpochMs;
}

export interface RouteStop {
  tripId: string;
  tripKind: TripKind;
  action: 'pickup' | 'dropoff';
  landmark: LandmarkSummary;
  seats: number;
  isPoolable: boolean;
  requestedAt: EpochMs;
  directTravelMs: number;
  /** Set on the drop-off stop once the trip has started. */
  boardedAt: EpochMs | null;
}

/** A driver's remaining stops, in order. */
export interface DriverRoute {
  stops: RouteStop[];
}

export function toTripReference(trip: Pick<Trip, 'kind' | 'id'>): TripReference {
  return {kind: trip.kind, tripId: trip.id};
}

const TRIP_COLLECTIONS: Record<TripKind, string> = {ride: 'rides', delivery: 'deliveries'};

export const tripPaths = {
  trips: (kind: TripKind): CollectionPath<Trip> => TRIP_COLLECTIONS[kind],
  trip: ({kind, tripId}: TripReference): DocumentPath<Trip> =>
    `${TRIP_COLLECTIONS[kind]}/${tripId}`,
  pins: ({kind, tripId}: TripReference): DocumentPath<TripPins> =>
    `${TRIP_COLLECTIONS[kind]}/${tripId}/secrets/pins`,
  location: ({kind, tripId}: TripReference, driverId: string): DocumentPath<TripLocation> =>
    `${TRIP_COLLECTIONS[kind]}/${tripId}/driverLoc/${driverId}`,
  requests: 'tripRequests' as CollectionPath<TripRequest>,
  request: (tripId: string): DocumentPath<TripRequest> => `tripRequests/${tripId}`,
  presences: 'driverPresence' as CollectionPath<DriverPresence>,
  presence: (driverId: string): DocumentPath<DriverPresence> => `driverPresence/${driverId}`,
  route: (driverId: string): DocumentPath<DriverRoute> => `driverRoutes/${driverId}`,
};
