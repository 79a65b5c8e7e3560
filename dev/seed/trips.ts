import {campusPaths} from '@domain/documents/campus';
import {
  tripPaths,
  type PaymentMethod,
  type RideType,
  type TripReference,
  type Urgency,
} from '@domain/documents/trip';
import type {UserAccount} from '@domain/documents/user';
import {
  calculateDeliveryFare,
  calculateRideFare,
  isGuestSurchargeDue,
  type PayerTerms,
} from '@domain/fares';
import {getRoadDistanceKm, type LatLng} from '@domain/geography';
import type {PinAttempt} from '@domain/callables/trips';
import type {ServerDependencies} from '../../functions/src/core/dependencies';
import {callAs} from '../server/callAs';

interface TripSeed {
  tripId?: string;
  pickupId?: string;
  dropoffId?: string;
  paymentMethod?: PaymentMethod;
}

interface PricedBooking {
  booking: Required<TripSeed>;
  distanceKm: number;
  terms: PayerTerms;
}

async function priceBooking(
  {store}: ServerDependencies,
  user: UserAccount,
  seed: TripSeed,
): Promise<PricedBooking> {
  const {pickupId = 'new-hall', dropoffId = 'faculty-of-science', paymentMethod = 'wallet'} = seed;
  const [campus, pickup, dropoff] = await Promise.all([
    store.getRequired(campusPaths.campus(user.campusId)),
    store.getRequired(campusPaths.landmark(user.campusId, pickupId)),
    store.getRequired(campusPaths.landmark(user.campusId, dropoffId)),
  ]);
  return {
    booking: {tripId: seed.tripId ?? store.createId(), pickupId, dropoffId, paymentMethod},
    distanceKm: getRoadDistanceKm(pickup, dropoff, campus.roadDistanceFactor),
    terms: {tariff: campus.tariff, paymentMethod, paysGuestSurcharge: isGuestSurchargeDue(user)},
  };
}

/** Defaults to a wallet Charter from New Hall to the Faculty of Science. */
export async function bookRide(
  dependencies: ServerDependencies,
  rider: UserAccount,
  seed: TripSeed & {type?: RideType; seats?: number} = {},
): Promise<TripReference> {
  const {type = 'charter', seats = 1} = seed;
  const {booking, distanceKm, terms} = await priceBooking(dependencies, rider, seed);
  const expectedTotal = calculateRideFare({distanceKm, type, seats}, terms).total;
  return callAs(dependencies, rider, 'requestRide', {...booking, type, seats, expectedTotal});
}

export async function bookDelivery(
  dependencies: ServerDependencies,
  sender: UserAccount,
  seed: TripSeed & {urgency?: Urgency; description?: string; imageId?: string} = {},
): Promise<TripReference> {
  const {urgency = 'standard', description = 'Lab report, blue folder', imageId = null} = seed;
  const {booking, distanceKm, terms} = await priceBooking(dependencies, sender, seed);
  return callAs(dependencies, sender, 'requestDelivery', {
    ...booking,
    urgency,
    description,
    imageId,
    recipientName: 'Kemi Lawal',
    expectedTotal: calculateDeliveryFare({distanceKm, urgency}, terms).total,
  });
}

export function putDriverOnline(
  dependencies: ServerDependencies,
  driver: UserAccount,
  {lat, lng}: LatLng,
): Promise<void> {
  return callAs(dependencies, driver, 'setDriverOnline', {fix: {lat, lng, accuracyMeters: 10}});
}

/** Writes the fix that the driver's app would. */
export function moveDriver(
  {store, clock}: ServerDependencies,
  driver: UserAccount,
  trip: TripReference,
  {lat, lng}: LatLng,
): Promise<void> {
  const fix = {lat, lng, accuracyMeters: 10, recordedAt: clock.now()};
  return store.update(tripPaths.location(trip, driver.id), {fix});
}

export async function createPinAttempt(
  {store}: ServerDependencies,
  trip: TripReference,
  step: 'start' | 'handover',
): Promise<PinAttempt | null> {
  const pin = (await store.getRequired(tripPaths.pins(trip)))[step];
  return pin === null ? null : {pin, attemptId: store.createId()};
}

const DRIVER_STATES = ['requested', 'accepted', 'arriving', 'in_progress', 'completed'] as const;
export type DriverState = (typeof DRIVER_STATES)[number];

/** Takes `trip` from its current state to `targetState` through the real callables. */
export async function driveTrip(
  dependencies: ServerDependencies,
  driver: UserAccount,
  trip: TripReference,
  targetState: DriverState,
): Promise<void> {
  const {state, pickup} = await dependencies.store.getRequired(tripPaths.trip(trip));
  const steps = [
    async () => {
      await putDriverOnline(dependencies, driver, pickup);
      await callAs(dependencies, driver, 'acceptTrip', {...trip, position: null});
    },
    async () => {
      await moveDriver(dependencies, driver, trip, pickup);
      await callAs(dependencies, driver, 'markArrived', trip);
    },
    async () => {
      const pinAttempt = await createPinAttempt(dependencies, trip, 'start');
      await callAs(dependencies, driver, 'startTrip', {...trip, pinAttempt, imageId: null});
    },
    async () => {
      const pinAttempt = await createPinAttempt(dependencies, trip, 'handover');
      const evidence = {pinAttempt, imageId: null, isCashReceived: true};
      await callAs(dependencies, driver, 'completeTrip', {...trip, ...evidence});
    },
  ];
  const firstIndex = DRIVER_STATES.indexOf(state as DriverState);
  for (const runStep of steps.slice(firstIndex, DRIVER_STATES.indexOf(targetState))) {
    await runStep();
  }
}
