import type {CallableRequest} from '@domain/callables';
import type {TripBookingRequest} from '@domain/callables/trips';
import {campusPaths} from '@domain/documents/campus';
import {ledgerPaths} from '@domain/documents/ledger';
import {
  tripPaths,
  type DeliveryDetails,
  type RideDetails,
  type Trip,
  type TripKind,
  type TripReference,
} from '@domain/documents/trip';
import {userPaths, type RideChoice, type UserAccount} from '@domain/documents/user';
import {OyenkoError} from '@domain/errors';
import {calculateDeliveryFare, calculateRideFare, isGuestSurchargeDue} from '@domain/fares';
import {getRoadDistanceKm} from '@domain/geography';
import {abbreviateName} from '@domain/text';
import {MAX_ACTIVE_TRIPS, needsStartPin, PIN_LENGTH, REQUEST_TIMEOUT_MS} from '@domain/tripRules';
import {loadActiveLandmark} from '../campuses/loadActiveLandmark';
import type {ServerDependencies} from '../core/dependencies';
import {createRandomDigits} from '../core/randomDigits';
import {consumeRateLimit, getRateLimitPath} from '../core/rateLimits';
import type {Caller} from '../core/serverModule';
import type {StoreTransaction} from '../core/StoreTransaction';
import {attachImage} from '../images/imageAccess';
import {createHold} from '../ledger/holds';
import {assertNotSuspended} from '../users/guards';
import {assertRequester, describeRoute, toBookingReference} from './tripContext';
import {publishTripRequest, writeTripActivity} from './tripProjections';

type TripDetails = RideDetails | DeliveryDetails;

const RECENT_RIDE_COUNT = 3;

function assertBelowActiveLimit(user: UserAccount, kind: TripKind): void {
  const activeCount = user.activeTrips.filter(trip => trip.kind === kind).length;
  if (activeCount >= MAX_ACTIVE_TRIPS[kind]) {
    const code = kind === 'ride' ? 'tooManyActiveRides' : 'tooManyActiveDeliveries';
    throw new OyenkoError(code, `User ${user.id} has ${activeCount} active trips of kind ${kind}.`);
  }
}

async function buildTrip(
  transaction: StoreTransaction,
  user: UserAccount,
  {tripId, pickupId, dropoffId, paymentMethod}: TripBookingRequest,
  details: TripDetails,
): Promise<Trip> {
  const {now} = transaction;
  const campus = await transaction.getRequired(campusPaths.campus(user.campusId));
  const pickup = await loadActiveLandmark(transaction, campus.id, pickupId);
  const dropoff = await loadActiveLandmark(transaction, campus.id, dropoffId);
  const distanceKm = getRoadDistanceKm(pickup, dropoff, campus.roadDistanceFactor);
  const terms = {
    tariff: campus.tariff,
    paymentMethod,
    paysGuestSurcharge: isGuestSurchargeDue(user),
  };
  return {
    ...details,
    id: tripId,
    campusId: campus.id,
    requesterId: user.id,
    requester: {name: abbreviateName(user.name), rating: user.riderRating},
    driverId: null,
    driver: null,
    pickup,
    dropoff,
    distanceKm,
    paymentMethod,
    currency: campus.currency,
    fare:
      details.kind === 'ride'
        ? calculateRideFare({...details, distanceKm}, terms)
        : calculateDeliveryFare({...details, distanceKm}, terms),
    cancellationFee: campus.tariff.cancellationFee,
    state: 'requested',
    isActive: true,
    deadlineAt: now + REQUEST_TIMEOUT_MS,
    createdAt: now,
    requestedAt: now,
    acceptedAt: null,
    arrivedAt: null,
    arrivalVerifiedAt: null,
    startedAt: null,
    endedAt: null,
    cancellation: null,
    withdrawals: [],
    otherStopCount: 0,
    isCashReceived: null,
    conversationId: null,
    disputeId: null,
    isRatedByRequester: false,
    isRatedByDriver: false,
  };
}

function addRecentRide(recentRides: RideChoice[], trip: Trip): RideChoice[] {
  if (trip.kind !== 'ride') {
    return recentRides;
  }
  const {type, seats, paymentMethod} = trip;
  const ride = {pickupId: trip.pickup.id, dropoffId: trip.dropoff.id, type, seats, paymentMethod};
  const otherRides = recentRides.filter(
    other => other.pickupId !== ride.pickupId || other.dropoffId !== ride.dropoffId,
  );
  return [ride, ...otherRides].slice(0, RECENT_RIDE_COUNT);
}

async function saveNewTrip(
  transaction: StoreTransaction,
  user: UserAccount,
  trip: Trip,
): Promise<void> {
  const reference = {kind: trip.kind, tripId: trip.id};
  if (trip.paymentMethod === 'wallet') {
    await createHold(transaction, {
      ...toBookingReference(trip),
      payerId: user.id,
      campusId: trip.campusId,
      currency: trip.currency,
      amount: trip.fare.total,
      description: describeRoute(trip),
    });
  }
  if (trip.kind === 'delivery' && trip.itemImageId !== null) {
    const audience = {viewerIds: [], isVisibleToAdmins: true};
    await attachImage(transaction, trip.itemImageId, user.id, audience);
  }
  transaction.set(tripPaths.trip(reference), trip);
  transaction.set(tripPaths.pins(reference), {
    requesterId: user.id,
    start: needsStartPin(trip) ? createRandomDigits(PIN_LENGTH) : null,
    handover: trip.kind === 'delivery' ? createRandomDigits(PIN_LENGTH) : null,
    failedAttemptIds: {start: [], handover: []},
  });
  transaction.update(userPaths.user(user.id), {
    activeTrips: [...user.activeTrips, reference],
    recentRides: addRecentRide(user.recentRides, trip),
  });
  publishTripRequest(transaction, trip);
  writeTripActivity(transaction, trip, 'active', trip.fare.amountDue);
}

async function createTrip(
  {store}: ServerDependencies,
  {userId, user: {campusId}}: Caller,
  request: TripBookingRequest,
  details: TripDetails,
): Promise<TripReference> {
  const {tripId, pickupId, dropoffId, expectedTotal} = request;
  if (pickupId === dropoffId) {
    throw new OyenkoError('sameLandmark', `pickupId and dropoffId are both ${pickupId}.`);
  }
  const reference = {kind: details.kind, tripId};
  // Routes and requests are keyed by trip id alone, so an id must be unique across both kinds.
  const otherKindPath = tripPaths.trip({
    kind: details.kind === 'ride' ? 'delivery' : 'ride',
    tripId,
  });
  await store.runTransaction(async transaction => {
    await transaction.prefetch(
      tripPaths.trip(reference),
      otherKindPath,
      userPaths.user(userId),
      campusPaths.campus(campusId),
      campusPaths.landmark(campusId, pickupId),
      campusPaths.landmark(campusId, dropoffId),
      ledgerPaths.wallet(userId),
      ledgerPaths.hold({refType: details.kind, refId: tripId}),
      getRateLimitPath('booking', userId),
    );
    const existingTrip = await transaction.get(tripPaths.trip(reference));
    if (existingTrip) {
      assertRequester(existingTrip, userId);
      return;
    }
    if (await transaction.get(otherKindPath)) {
      throw new OyenkoError('invalidRequest', `tripId ${tripId} belongs to another kind of trip.`);
    }
    const user = await transaction.getRequired(userPaths.user(userId));
    assertNotSuspended(user);
    assertBelowActiveLimit(user, details.kind);
    await consumeRateLimit(transaction, 'booking', userId);
    const trip = await buildTrip(transaction, user, request, details);
    if (trip.fare.total !== expectedTotal) {
      const message = `The fare is ${trip.fare.total}; expectedTotal is ${expectedTotal}.`;
      throw new OyenkoError('fareChanged', message, {total: trip.fare.total});
    }
    await saveNewTrip(transaction, user, trip);
  });
  return reference;
}

export function requestRide(
  dependencies: ServerDependencies,
  caller: Caller,
  request: CallableRequest<'requestRide'>,
): Promise<TripReference> {
  const seats = request.type === 'shared' ? request.seats : 1;
  return createTrip(dependencies, caller, request, {kind: 'ride', type: request.type, seats});
}

export function requestDelivery(
  dependencies: ServerDependencies,
  caller: Caller,
  request: CallableRequest<'requestDelivery'>,
): Promise<TripReference> {
  return createTrip(dependencies, caller, request, {
    kind: 'delivery',
    urgency: request.urgency,
    recipientName: request.recipientName,
    description: request.description,
    itemImageId: request.imageId,
    pickupImageId: null,
    handoverImageId: null,
    dropoffArrivedAt: null,
    returnStartedAt: null,
  });
}
