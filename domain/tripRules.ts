import type {LocationFix, Trip, TripState} from './documents/trip';
import type {UserAccount} from './documents/user';
import {getGreatCircleKm, type LatLng} from './geography';
import type {MinorUnits} from './money';
import {HOUR_MS, MINUTE_MS, SECOND_MS, type EpochMs} from './time';

export const REQUEST_TIMEOUT_MS = 5 * MINUTE_MS;
export const START_TIMEOUT_MS = 30 * MINUTE_MS;
export const COMPLETION_TIMEOUT_MS = 3 * HOUR_MS;
const LATE_DRIVER_MS = 10 * MINUTE_MS;
export const RIDER_WAIT_MS = 5 * MINUTE_MS;
export const RECIPIENT_WAIT_MS = 10 * MINUTE_MS;
export const FRESH_FIX_MS = 30 * SECOND_MS;
export const PRESENCE_TIMEOUT_MS = 2 * MINUTE_MS;
export const ARRIVAL_RADIUS_METERS = 150;
export const PIN_LENGTH = 4;
export const MAX_PIN_ATTEMPTS = 5;
export const MAX_ACTIVE_TRIPS = {ride: 1, delivery: 3};

const NEXT_STATES: Record<TripState, TripState[]> = {
  requested: ['accepted', 'cancelled', 'expired'],
  accepted: ['arriving', 'requested', 'cancelled'],
  arriving: ['in_progress', 'requested', 'cancelled'],
  // Only a dispute cancels a trip in progress; see `isCancellable` for the parties.
  in_progress: ['completed', 'cancelled'],
  completed: [],
  cancelled: [],
  expired: [],
};

export function canTransition(from: TripState, to: TripState): boolean {
  return NEXT_STATES[from].includes(to);
}

export function isActiveState(state: TripState): boolean {
  return NEXT_STATES[state].length > 0;
}

export function isCancellable(state: TripState): boolean {
  return state === 'requested' || state === 'accepted' || state === 'arriving';
}

export function needsStartPin(trip: Pick<Trip, 'kind' | 'paymentMethod'>): boolean {
  return trip.kind === 'delivery' || trip.paymentMethod === 'wallet';
}

export function isPoolable(trip: Trip): boolean {
  return trip.kind === 'ride' && trip.type === 'shared';
}

/** The fee that the driver receives from a requester who is liable for one. */
export function getCappedFee(trip: Trip): MinorUnits {
  return trip.paymentMethod === 'wallet' ? Math.min(trip.cancellationFee, trip.fare.total) : 0;
}

/** The fee that the requester pays for cancelling at `now`. */
export function getCancellationFee(trip: Trip, now: EpochMs): MinorUnits {
  if (trip.acceptedAt === null) {
    return 0;
  }
  const isDriverLate = (trip.arrivalVerifiedAt ?? now) >= trip.acceptedAt + LATE_DRIVER_MS;
  return isDriverLate ? 0 : getCappedFee(trip);
}

export function isFixAtLandmark(fix: LocationFix | null, landmark: LatLng, now: EpochMs): boolean {
  return (
    fix !== null &&
    Math.abs(now - fix.recordedAt) <= FRESH_FIX_MS &&
    fix.accuracyMeters <= ARRIVAL_RADIUS_METERS &&
    getGreatCircleKm(fix, landmark) * 1000 <= ARRIVAL_RADIUS_METERS
  );
}

export type DrivingBlocker =
  'suspended' | 'notApplied' | 'applicationPending' | 'applicationRejected' | 'idNotVerified';

/** The reason that `user` may not drive, or null for an approved driver. */
export function getDrivingBlocker(user: UserAccount): DrivingBlocker | null {
  if (user.isSuspended) {
    return 'suspended';
  }
  switch (user.driverStatus) {
    case 'none':
      return 'notApplied';
    case 'pending':
      return 'applicationPending';
    case 'rejected':
      return 'applicationRejected';
    case 'suspended':
      return 'suspended';
    case 'approved':
      return user.idStatus === 'verified' ? null : 'idNotVerified';
  }
}
