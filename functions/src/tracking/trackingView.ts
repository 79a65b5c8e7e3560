import type {Campus, Landmark} from '@domain/documents/campus';
import type {LocationFix, Trip, TripKind} from '@domain/documents/trip';
import {findNearest} from '@domain/geography';
import {getFirstName} from '@domain/text';
import {MINUTE_MS, type EpochMs} from '@domain/time';
import {estimateRemainingMs, getRouteFraction, isParcelReturning} from '@domain/tripProgress';
import {FRESH_FIX_MS} from '@domain/tripRules';
import {describeStatus, listSteps, type StatusText, type TimelineStep} from './trackingWording';

/** Everything that the public page can show. A trip field that is not copied here cannot leak. */
export interface TrackingView extends StatusText {
  kind: TripKind;
  isActive: boolean;
  pickupName: string;
  dropoffName: string;
  /** From 0 at the pickup to 100 at the drop-off; null when the trip ended without arriving. */
  progressPercent: number | null;
  position: {nearestLandmarkName: string; staleMinutes: number | null} | null;
  driver: {firstName: string; vehicle: string; plate: string} | null;
  parcel: {description: string; senderFirstName: string; isHandoverPending: boolean} | null;
  steps: TimelineStep[];
}

interface TrackingFacts {
  trip: Trip;
  campus: Campus;
  landmarks: Landmark[];
  fix: LocationFix | null;
  now: EpochMs;
}

function getProgressPercent({trip, fix}: TrackingFacts): number | null {
  if (trip.state === 'completed') {
    return isParcelReturning(trip) ? 0 : 100;
  }
  if (!trip.isActive) {
    return null;
  }
  return trip.state === 'in_progress' && fix ? Math.round(getRouteFraction(trip, fix) * 100) : 0;
}

function describePosition({landmarks, fix, now}: TrackingFacts): TrackingView['position'] {
  const nearestLandmark = fix && findNearest(landmarks, fix);
  if (!fix || !nearestLandmark) {
    return null;
  }
  const ageMs = now - fix.recordedAt;
  return {
    nearestLandmarkName: nearestLandmark.name,
    staleMinutes: ageMs > FRESH_FIX_MS ? Math.round(ageMs / MINUTE_MS) : null,
  };
}

/** Null without a fresh fix, because an estimate from an old position would mislead. */
function estimateMinutes({trip, campus, fix, now}: TrackingFacts): number | null {
  if (fix === null || now - fix.recordedAt > FRESH_FIX_MS) {
    return null;
  }
  const remainingMs = estimateRemainingMs(trip, fix, campus.roadDistanceFactor);
  return Math.max(1, Math.ceil(remainingMs / MINUTE_MS));
}

export function buildTrackingView(facts: TrackingFacts): TrackingView {
  const {trip, campus} = facts;
  const {driver} = trip;
  return {
    ...describeStatus(trip, estimateMinutes(facts), campus.timeZone),
    kind: trip.kind,
    isActive: trip.isActive,
    pickupName: trip.pickup.name,
    dropoffName: trip.dropoff.name,
    progressPercent: getProgressPercent(facts),
    position: describePosition(facts),
    driver: driver && {
      firstName: getFirstName(driver.name),
      vehicle: `${driver.vehicle.colour} ${driver.vehicle.make}`,
      plate: driver.vehicle.plate,
    },
    parcel:
      trip.kind === 'delivery'
        ? {
            description: trip.description,
            senderFirstName: getFirstName(trip.requester.name),
            isHandoverPending: trip.isActive && !isParcelReturning(trip),
          }
        : null,
    steps: listSteps(trip, campus.timeZone),
  };
}
