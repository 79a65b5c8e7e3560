import type {CallableRequest} from '@domain/callables';
import {campusPaths} from '@domain/documents/campus';
import {toTripReference, tripPaths, type DriverPresence, type Trip} from '@domain/documents/trip';
import {userPaths, type UserAccount} from '@domain/documents/user';
import {OyenkoError} from '@domain/errors';
import {planRoute} from '@domain/pooling';
import {DAY_MS, type EpochMs} from '@domain/time';
import {PRESENCE_TIMEOUT_MS, REQUEST_TIMEOUT_MS, START_TIMEOUT_MS} from '@domain/tripRules';
import {openConversation, removeConversationDriver} from '../chat/conversationLifecycle';
import type {ServerDependencies} from '../core/dependencies';
import type {Caller} from '../core/serverModule';
import {assignDisputeDriver} from '../disputes/openDisputeCase';
import {addImageViewer, removeImageViewer} from '../images/imageAccess';
import {loadApprovedDriver, type ApprovedDriver} from '../users/guards';
import {assertDriverMode} from './driverPresence';
import {changeRouteStops, getRouteStops, removeTripFromRoute} from './driverRoute';
import {
  assertAssignedDriver,
  assertState,
  describeRoute,
  runTripTransaction,
  toBookingReference,
  transitionTrip,
  type AssignedTrip,
  type TripContext,
} from './tripContext';
import {notifyRequester} from './tripNotifications';
import {publishTripRequest, toTripRequest} from './tripProjections';

function hasWithdrawn(trip: Trip, driverId: string): boolean {
  return trip.withdrawals.some(withdrawal => withdrawal.driverId === driverId);
}

function assertOpenToDriver(trip: Trip, driver: UserAccount, now: EpochMs): void {
  if (trip.campusId !== driver.campusId) {
    throw new OyenkoError('permissionDenied', `Trip ${trip.id} is not in ${driver.campusId}.`);
  }
  if (trip.requesterId === driver.id) {
    throw new OyenkoError('ownTrip', `Driver ${driver.id} requested trip ${trip.id}.`);
  }
  if (trip.state !== 'requested' || now >= trip.deadlineAt! || hasWithdrawn(trip, driver.id)) {
    throw new OyenkoError('tripUnavailable', `Trip ${trip.id} is not open to driver ${driver.id}.`);
  }
}

function assignDriver(
  context: TripContext,
  trip: Trip,
  {user, summary}: ApprovedDriver,
  {lat, lng, accuracyMeters, recordedAt}: DriverPresence,
): Trip {
  const {transaction} = context;
  const {now} = transaction;
  const conversationId = openConversation(transaction, {
    ...toBookingReference(trip),
    campusId: trip.campusId,
    customerId: trip.requesterId,
    customerName: trip.requester.name,
    driverId: user.id,
    driver: summary,
    routeDescription: describeRoute(trip),
  });
  transaction.delete(tripPaths.request(trip.id));
  transaction.set(tripPaths.location(toTripReference(trip), user.id), {
    requesterId: trip.requesterId,
    fix: {lat, lng, accuracyMeters, recordedAt},
    updatedAt: now,
    expiresAt: now + DAY_MS,
  });
  return transitionTrip(context, trip, {
    state: 'accepted',
    deadlineAt: now + START_TIMEOUT_MS,
    driverId: user.id,
    driver: summary,
    acceptedAt: now,
    conversationId,
  });
}

export async function acceptTrip(
  dependencies: ServerDependencies,
  {userId, user: {campusId}}: Caller,
  {position, ...reference}: CallableRequest<'acceptTrip'>,
): Promise<void> {
  // Read outside the transaction, whose lock would delay the driver's own location writes.
  const [presence, {roadDistanceFactor}] = await Promise.all([
    dependencies.store.get(tripPaths.presence(userId)),
    dependencies.store.getRequired(campusPaths.campus(campusId)),
  ]);
  await runTripTransaction(dependencies, reference, async (context, trip) => {
    const {transaction} = context;
    const {now} = transaction;
    if (trip.driverId === userId && trip.isActive) {
      return;
    }
    await transaction.prefetch(
      userPaths.user(userId),
      userPaths.vehicle(userId),
      tripPaths.route(userId),
    );
    const driver = await loadApprovedDriver(transaction, userId);
    assertDriverMode(driver.user);
    assertOpenToDriver(trip, driver.user, now);
    if (presence === null || now - presence.recordedAt >= PRESENCE_TIMEOUT_MS) {
      throw new OyenkoError('driverOffline', `Driver ${userId} has no recent presence.`);
    }
    const stops = await getRouteStops(transaction, userId);
    const seatCapacity = driver.vehicle.seats;
    const route = {position: position ?? presence, now, stops, seatCapacity, roadDistanceFactor};
    const plan = planRoute(route, toTripRequest(trip));
    if (plan === null) {
      throw new OyenkoError('tripDoesNotFit', `Trip ${trip.id} does not fit route ${userId}.`);
    }
    const acceptedTrip = assignDriver(context, trip, driver, presence);
    await changeRouteStops(transaction, userId, () => plan.stops);
    if (trip.kind === 'delivery' && trip.itemImageId !== null) {
      await addImageViewer(transaction, trip.itemImageId, userId);
    }
    if (trip.disputeId !== null) {
      await assignDisputeDriver(transaction, trip.disputeId, userId);
    }
    notifyRequester(context, acceptedTrip, 'accepted');
  });
}

/** Returns an unstarted trip to `requested`, on the same hold and with a new deadline. */
export async function returnTripToSearch(
  context: TripContext,
  trip: AssignedTrip,
  reason: Trip['withdrawals'][number]['reason'],
): Promise<void> {
  const {transaction} = context;
  const requestedTrip = transitionTrip<Trip>(context, trip, {
    state: 'requested',
    deadlineAt: transaction.now + REQUEST_TIMEOUT_MS,
    requestedAt: transaction.now,
    withdrawals: [...trip.withdrawals, {driverId: trip.driverId, reason}],
    driverId: null,
    driver: null,
    acceptedAt: null,
    arrivedAt: null,
    arrivalVerifiedAt: null,
    otherStopCount: 0,
    conversationId: null,
  });
  await removeTripFromRoute(transaction, trip);
  await removeConversationDriver(transaction, trip.conversationId!, trip.requesterId);
  if (trip.kind === 'delivery' && trip.itemImageId !== null) {
    await removeImageViewer(transaction, trip.itemImageId, trip.driverId);
  }
  // The previous driver's wrong guesses must not count against the next driver.
  transaction.update(tripPaths.pins(toTripReference(trip)), {
    failedAttemptIds: {start: [], handover: []},
  });
  publishTripRequest(transaction, requestedTrip);
  notifyRequester(context, requestedTrip, 'driverWithdrew');
}

export function withdrawFromTrip(
  dependencies: ServerDependencies,
  {userId}: Caller,
  request: CallableRequest<'withdrawFromTrip'>,
): Promise<void> {
  return runTripTransaction(dependencies, request, async (context, trip) => {
    if (hasWithdrawn(trip, userId)) {
      return;
    }
    assertAssignedDriver(trip, userId);
    assertState(trip, 'accepted', 'arriving');
    await returnTripToSearch(context, trip, request.reason);
  });
}
