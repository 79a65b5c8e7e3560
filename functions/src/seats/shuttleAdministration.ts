import type {CallableRequest} from '@domain/callables';
import {campusPaths} from '@domain/documents/campus';
import {seatPaths, type Departure, type Shuttle} from '@domain/documents/seats';
import type {UserAccount} from '@domain/documents/user';
import {OyenkoError} from '@domain/errors';
import {queryEventShuttles} from '@domain/queries/seats';
import {getBookedSeatCount, getDecisionTime, MAX_SHUTTLES_PER_EVENT} from '@domain/seatRules';
import {assertInCampus} from '../audit/auditLog';
import type {ServerDependencies} from '../core/dependencies';
import type {Caller} from '../core/serverModule';
import type {StoreTransaction} from '../core/StoreTransaction';
import {loadApprovedDriver, type ApprovedDriver} from '../users/guards';
import {assertVehicleFits, buildDepartureDraft} from './departureDrafts';
import {cancelDeparture} from './departureEndings';
import {assertEventEditable, assertNearEventStart} from './eventAdministration';
import {auditEventChange} from './eventAudit';
import {assertDepartureState, runDepartureTransaction} from './seatContext';
import {notifyDepartureDriver} from './seatNotifications';
import {replaceShuttleDriver} from './shuttleDrivers';

type ShuttleRequest = CallableRequest<'saveShuttle'>;

function assertCampusShuttle(departure: Departure, campusId: string): asserts departure is Shuttle {
  assertInCampus(departure, campusId);
  if (departure.kind !== 'shuttle') {
    throw new OyenkoError('invalidRequest', `Departure ${departure.id} is not a shuttle.`);
  }
}

function auditShuttleChange(
  transaction: StoreTransaction,
  admin: UserAccount,
  {campusId, eventTitle, origin}: Shuttle,
  summary: string,
): void {
  auditEventChange(transaction, admin, {campusId, summary, subject: `${eventTitle} · ${origin}`});
}

async function loadCampusDriver(
  transaction: StoreTransaction,
  {campusId, driverId}: {campusId: string; driverId: string},
): Promise<ApprovedDriver> {
  const driver = await loadApprovedDriver(transaction, driverId);
  assertInCampus(driver.user, campusId);
  return driver;
}

function isUnchanged(shuttle: Shuttle, request: ShuttleRequest): boolean {
  return (
    shuttle.meetingPoint.id === request.meetingLandmarkId &&
    shuttle.departAt === request.departAt &&
    shuttle.seatsTotal === request.seats &&
    shuttle.minSeats === request.minSeats &&
    shuttle.pricePerSeat === request.pricePerSeat &&
    shuttle.driverId === request.driverId
  );
}

async function buildShuttle(
  transaction: StoreTransaction,
  request: ShuttleRequest,
): Promise<Shuttle> {
  const {campusId, eventId, departureId, departAt, minSeats} = request;
  const event = await transaction.getRequired(seatPaths.event(eventId));
  assertEventEditable(event, campusId);
  const deadlineAt = getDecisionTime(request);
  if (deadlineAt <= transaction.now) {
    throw new OyenkoError('shuttleTooSoon', `departAt ${departAt} is within 48 hours.`);
  }
  assertNearEventStart(departAt, event.startsAt);
  const shuttles = await transaction.query(queryEventShuttles(eventId));
  if (shuttles.filter(({id}) => id !== departureId).length >= MAX_SHUTTLES_PER_EVENT) {
    throw new OyenkoError('tooManyShuttles', `Event ${eventId} has ${shuttles.length} shuttles.`);
  }
  const campus = await transaction.getRequired(campusPaths.campus(campusId));
  const driver = await loadCampusDriver(transaction, request);
  const draft = await buildDepartureDraft(transaction, campus, driver, request);
  return {
    ...draft,
    kind: 'shuttle',
    eventId,
    eventTitle: event.title,
    minSeats,
    origin: draft.meetingPoint.name,
    destination: event.venue.name,
    deadlineAt,
  };
}

export function saveShuttle(
  {store, pushSender}: ServerDependencies,
  {user}: Caller,
  request: ShuttleRequest,
): Promise<void> {
  const path = seatPaths.departure(request.departureId);
  return store.runTransaction(async transaction => {
    const context = {transaction, pushSender};
    const previous = await transaction.get(path);
    if (previous) {
      assertCampusShuttle(previous, request.campusId);
      if (isUnchanged(previous, request)) {
        return;
      }
      assertDepartureState(previous, 'open');
      if (getBookedSeatCount(previous) > 0) {
        throw new OyenkoError('shuttleHasBookings', `Shuttle ${previous.id} has bookings.`);
      }
    }
    const shuttle = await buildShuttle(transaction, request);
    transaction.set(path, shuttle);
    const hasSameDriver = previous?.driverId === shuttle.driverId;
    if (previous && !hasSameDriver) {
      notifyDepartureDriver(context, previous, 'removed');
    }
    notifyDepartureDriver(context, shuttle, hasSameDriver ? 'edited' : 'assigned');
    auditShuttleChange(
      transaction,
      user,
      shuttle,
      previous ? 'Edited a shuttle' : 'Added a shuttle',
    );
  });
}

/** A smaller vehicle is accepted if the booked seats fit; the shuttle shrinks to its size. */
export function assignShuttleDriver(
  dependencies: ServerDependencies,
  {user}: Caller,
  request: CallableRequest<'assignShuttleDriver'>,
): Promise<void> {
  return runDepartureTransaction(dependencies, request.departureId, async (context, shuttle) => {
    const {transaction} = context;
    assertCampusShuttle(shuttle, request.campusId);
    if (shuttle.driverId === request.driverId) {
      return;
    }
    assertDepartureState(shuttle, 'open', 'confirmed');
    const driver = await loadCampusDriver(transaction, request);
    const bookedSeatCount = getBookedSeatCount(shuttle);
    assertVehicleFits(driver.vehicle, bookedSeatCount);
    const seatsTotal = Math.min(shuttle.seatsTotal, driver.vehicle.seats);
    transaction.update(seatPaths.shuttle(shuttle.id), {
      seatsTotal,
      seatsLeft: seatsTotal - bookedSeatCount,
      minSeats: Math.min(shuttle.minSeats, seatsTotal),
    });
    await replaceShuttleDriver(context, shuttle, driver);
    auditShuttleChange(transaction, user, shuttle, 'Changed a shuttle’s driver');
  });
}

export function cancelShuttle(
  dependencies: ServerDependencies,
  {user}: Caller,
  {campusId, departureId}: CallableRequest<'cancelShuttle'>,
): Promise<void> {
  return runDepartureTransaction(dependencies, departureId, async (context, shuttle) => {
    assertCampusShuttle(shuttle, campusId);
    if (shuttle.state !== 'cancelled') {
      assertDepartureState(shuttle, 'open', 'confirmed');
      await cancelDeparture(context, shuttle, 'adminCancelled');
      auditShuttleChange(context.transaction, user, shuttle, 'Cancelled a shuttle');
    }
  });
}
