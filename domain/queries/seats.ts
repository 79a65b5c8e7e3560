import {
  seatPaths,
  type CampusEvent,
  type Departure,
  type IntercityOffer,
  type SeatBooking,
  type Shuttle,
} from '../documents/seats';
import {userPaths, type UserAccount} from '../documents/user';
import type {QuerySpec} from '../querySpec';
import {MAX_SHUTTLE_SEATS, MAX_SHUTTLES_PER_EVENT} from '../seatRules';
import type {EpochMs} from '../time';

/** Offers that have not departed, with `startAt <= departAt < endAt`. */
export function queryIntercityOffers(
  originCampusId: string,
  startAt: EpochMs,
  endAt: EpochMs,
  destinationCampusId?: string,
): QuerySpec<IntercityOffer> {
  return {
    collection: seatPaths.offers,
    where: [
      ['kind', '==', 'intercity'],
      ['campusId', '==', originCampusId],
      ['state', 'in', ['open', 'full']],
      ['departAt', '>=', startAt],
      ['departAt', '<', endAt],
    ],
    optionalWhere: [['destinationCampusId', '==', destinationCampusId]],
    orderBy: ['departAt', 'asc'],
    limit: 20,
  };
}

export function queryUpcomingEvents(
  campusId: string,
  startAt: EpochMs,
  isCancelled?: boolean,
): QuerySpec<CampusEvent> {
  return {
    collection: seatPaths.events,
    where: [
      ['campusId', '==', campusId],
      ['startsAt', '>=', startAt],
    ],
    optionalWhere: [['isCancelled', '==', isCancelled]],
    orderBy: ['startsAt', 'asc'],
    limit: 10,
  };
}

export function queryEventShuttles(eventId: string): QuerySpec<Shuttle> {
  return {
    collection: seatPaths.shuttles,
    where: [['eventId', '==', eventId]],
    orderBy: ['departAt', 'asc'],
    limit: MAX_SHUTTLES_PER_EVENT,
  };
}

export function queryShuttlesNeedingDriver(campusId: string): QuerySpec<Shuttle> {
  return {
    collection: seatPaths.shuttles,
    where: [
      ['campusId', '==', campusId],
      ['isActive', '==', true],
      ['driverId', '==', null],
    ],
    limit: 20,
  };
}

export function queryShuttleDrivers(campusId: string): QuerySpec<UserAccount> {
  return {
    collection: userPaths.users,
    where: [
      ['campusId', '==', campusId],
      ['driverStatus', '==', 'approved'],
      ['idStatus', '==', 'verified'],
      ['isSuspended', '==', false],
    ],
    orderBy: ['name', 'asc'],
    limit: 20,
  };
}

export function queryActiveDepartures(driverId: string): QuerySpec<Departure> {
  return {
    collection: seatPaths.departures,
    where: [
      ['driverId', '==', driverId],
      ['isActive', '==', true],
    ],
    orderBy: ['departAt', 'asc'],
    limit: 20,
  };
}

export function queryEndedDepartures(driverId: string): QuerySpec<Departure> {
  return {
    collection: seatPaths.departures,
    where: [
      ['driverId', '==', driverId],
      ['isActive', '==', false],
    ],
    orderBy: ['departAt', 'desc'],
    limit: 20,
  };
}

export function queryOverdueDepartures(now: EpochMs): QuerySpec<Departure> {
  return {
    collection: seatPaths.departures,
    where: [['deadlineAt', '<=', now]],
    orderBy: ['deadlineAt', 'asc'],
    limit: 100,
  };
}

/** Each held booking has at least one seat, so one page holds them all. */
export function queryHeldSeatBookings(departureId: string): QuerySpec<SeatBooking> {
  return {
    collection: seatPaths.bookings,
    where: [
      ['departureId', '==', departureId],
      ['state', '==', 'held'],
    ],
    limit: MAX_SHUTTLE_SEATS,
  };
}

/** A driver's passenger list: every booking that still has its seats or has used them. */
export function queryPassengerList(departureId: string, driverId: string): QuerySpec<SeatBooking> {
  return {
    collection: seatPaths.bookings,
    where: [
      ['departureId', '==', departureId],
      ['driverId', '==', driverId],
      ['state', 'in', ['held', 'completed', 'noShow', 'disputed']],
    ],
    orderBy: ['createdAt', 'asc'],
    limit: 2 * MAX_SHUTTLE_SEATS,
  };
}

export function queryPassengerBookings(userId: string, isOpen?: boolean): QuerySpec<SeatBooking> {
  return {
    collection: seatPaths.bookings,
    where: [['userId', '==', userId]],
    optionalWhere: [['isOpen', '==', isOpen]],
    limit: 30,
  };
}

export function queryDriverBookings(driverId: string, isOpen?: boolean): QuerySpec<SeatBooking> {
  return {
    collection: seatPaths.bookings,
    where: [['driverId', '==', driverId]],
    optionalWhere: [['isOpen', '==', isOpen]],
    limit: 100,
  };
}

export function queryReleasableNoShows(now: EpochMs): QuerySpec<SeatBooking> {
  return {
    collection: seatPaths.bookings,
    where: [['releaseAt', '<=', now]],
    orderBy: ['releaseAt', 'asc'],
    limit: 100,
  };
}
