import type {CallableRequest} from '@domain/callables';
import type {EventRequest} from '@domain/callables/seats';
import {seatPaths, type CampusEvent, type Shuttle} from '@domain/documents/seats';
import {OyenkoError} from '@domain/errors';
import {queryEventShuttles} from '@domain/queries/seats';
import {
  getBookedSeatCount,
  isAwaitingDeparture,
  isNearEventStart,
  MAX_EVENT_LEAD_MS,
} from '@domain/seatRules';
import type {EpochMs} from '@domain/time';
import {assertInCampus} from '../audit/auditLog';
import {loadActiveLandmark} from '../campuses/loadActiveLandmark';
import type {ServerDependencies} from '../core/dependencies';
import type {Caller} from '../core/serverModule';
import type {StoreTransaction} from '../core/StoreTransaction';
import {assertSchedulable} from './departureDrafts';
import {cancelDeparture} from './departureEndings';
import {auditEventChange} from './eventAudit';
import {runDepartureTransaction} from './seatContext';

export function assertEventEditable(event: CampusEvent, campusId: string): void {
  assertInCampus(event, campusId);
  if (event.isCancelled) {
    throw new OyenkoError('eventCancelled', `Event ${event.id} is cancelled.`);
  }
}

export function assertNearEventStart(departAt: EpochMs, startsAt: EpochMs): void {
  if (!isNearEventStart(departAt, startsAt)) {
    const message = `departAt ${departAt} is too far from startsAt ${startsAt}.`;
    throw new OyenkoError('shuttleFarFromEvent', message);
  }
}

async function loadNewSchedule(
  transaction: StoreTransaction,
  {campusId, eventId, startsAt, venueLandmarkId}: EventRequest,
  activeShuttles: Shuttle[],
): Promise<Pick<CampusEvent, 'startsAt' | 'venue'>> {
  assertSchedulable(startsAt, transaction.now, MAX_EVENT_LEAD_MS);
  if (activeShuttles.some(shuttle => getBookedSeatCount(shuttle) > 0)) {
    throw new OyenkoError('eventHasBookings', `Event ${eventId} has booked shuttles.`);
  }
  activeShuttles.forEach(shuttle => assertNearEventStart(shuttle.departAt, startsAt));
  return {startsAt, venue: await loadActiveLandmark(transaction, campusId, venueLandmarkId)};
}

export function saveEvent(
  {store}: ServerDependencies,
  {user}: Caller,
  request: EventRequest,
): Promise<void> {
  const {campusId, eventId, title, description} = request;
  return store.runTransaction(async transaction => {
    const previous = await transaction.get(seatPaths.event(eventId));
    if (previous) {
      assertEventEditable(previous, campusId);
    }
    const isScheduleKept =
      previous?.startsAt === request.startsAt && previous.venue.id === request.venueLandmarkId;
    if (isScheduleKept && previous.title === title && previous.description === description) {
      return;
    }
    const shuttles = await transaction.query(queryEventShuttles(eventId));
    const activeShuttles = shuttles.filter(shuttle => shuttle.isActive);
    const {startsAt, venue} = isScheduleKept
      ? previous
      : await loadNewSchedule(transaction, request, activeShuttles);
    transaction.set(seatPaths.event(eventId), {
      id: eventId,
      campusId,
      title,
      description,
      startsAt,
      venue,
      isCancelled: false,
      createdAt: previous?.createdAt ?? transaction.now,
    });
    for (const {id} of activeShuttles) {
      transaction.update(seatPaths.shuttle(id), {eventTitle: title, destination: venue.name});
    }
    const summary = previous ? 'Edited an event' : 'Created an event';
    auditEventChange(transaction, user, {campusId, summary, subject: title});
  });
}

/**
 * Each shuttle is cancelled in its own transaction, and the event last. After a failure the event
 * is still listed, so the admin repeats the call.
 */
export async function cancelEvent(
  dependencies: ServerDependencies,
  {user}: Caller,
  {campusId, eventId}: CallableRequest<'cancelEvent'>,
): Promise<void> {
  const {store} = dependencies;
  assertInCampus(await store.getRequired(seatPaths.event(eventId)), campusId);
  for (const {id} of await store.query(queryEventShuttles(eventId))) {
    await runDepartureTransaction(dependencies, id, async (context, shuttle) => {
      if (isAwaitingDeparture(shuttle.state)) {
        await cancelDeparture(context, shuttle, 'eventCancelled');
      }
    });
  }
  await store.runTransaction(async transaction => {
    const {isCancelled, title} = await transaction.getRequired(seatPaths.event(eventId));
    const shuttles = await transaction.query(queryEventShuttles(eventId));
    if (shuttles.some(shuttle => isAwaitingDeparture(shuttle.state))) {
      throw new OyenkoError('contention', `A shuttle was added to event ${eventId} meanwhile.`);
    }
    if (!isCancelled) {
      transaction.update(seatPaths.event(eventId), {isCancelled: true});
      auditEventChange(transaction, user, {
        campusId,
        summary: 'Cancelled an event',
        subject: title,
      });
    }
  });
}
