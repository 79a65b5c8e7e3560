import type {BookingReference} from '@domain/documents/booking';
import {
  toTripReference,
  tripPaths,
  type Delivery,
  type Trip,
  type TripReference,
  type TripState,
} from '@domain/documents/trip';
import {OyenkoError} from '@domain/errors';
import {canTransition, isActiveState} from '@domain/tripRules';
import type {PushSender, ServerDependencies} from '../core/dependencies';
import type {StoreTransaction} from '../core/StoreTransaction';

export interface TripContext {
  transaction: StoreTransaction;
  pushSender: PushSender;
}

export type AssignedTrip = Trip & {driverId: string};

/** Runs `body` in a transaction that has read the trip. */
export function runTripTransaction<Result>(
  {store, pushSender}: ServerDependencies,
  reference: TripReference,
  body: (context: TripContext, trip: Trip) => Promise<Result>,
): Promise<Result> {
  return store.runTransaction(async transaction =>
    body({transaction, pushSender}, await transaction.getRequired(tripPaths.trip(reference))),
  );
}

export function toBookingReference(trip: Trip): BookingReference {
  return {refType: trip.kind, refId: trip.id};
}

export function describeRoute(trip: Pick<Trip, 'pickup' | 'dropoff'>): string {
  return `${trip.pickup.name} → ${trip.dropoff.name}`;
}

export function assertRequester(trip: Trip, userId: string): void {
  if (trip.requesterId !== userId) {
    throw new OyenkoError('permissionDenied', `User ${userId} did not request trip ${trip.id}.`);
  }
}

export function assertAssignedDriver(trip: Trip, userId: string): asserts trip is AssignedTrip {
  if (trip.driverId !== userId) {
    throw new OyenkoError('permissionDenied', `User ${userId} is not the driver of ${trip.id}.`);
  }
}

export function assertDelivery(trip: Trip): asserts trip is Delivery {
  if (trip.kind !== 'delivery') {
    throw new OyenkoError('invalidRequest', `Trip ${trip.id} is a ride, not a delivery.`);
  }
}

export function assertState(trip: Trip, ...expectedStates: TripState[]): void {
  if (!expectedStates.includes(trip.state)) {
    const message = `Trip ${trip.id} is ${trip.state}; expected ${expectedStates.join(' or ')}.`;
    throw new OyenkoError('invalidTripState', message);
  }
}

export function updateTrip<T extends Trip>(
  {transaction}: TripContext,
  trip: T,
  changes: Partial<Trip>,
): T {
  transaction.update(tripPaths.trip(toTripReference(trip)), changes);
  return {...trip, ...changes};
}

/** The only function that changes a trip's state. */
export function transitionTrip<T extends Trip>(
  context: TripContext,
  trip: T,
  changes: Partial<Trip> & Pick<Trip, 'state' | 'deadlineAt'>,
): T {
  if (!canTransition(trip.state, changes.state)) {
    const message = `Trip ${trip.id} cannot go from ${trip.state} to ${changes.state}.`;
    throw new OyenkoError('invalidTripState', message);
  }
  return updateTrip(context, trip, {...changes, isActive: isActiveState(changes.state)});
}
