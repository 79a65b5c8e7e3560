import {toTripReference, type Trip, type TripReference} from '@domain/documents/trip';
import {queryOverdueTrips} from '@domain/queries/trips';
import type {ServerDependencies} from '../core/dependencies';
import {processMatches} from '../core/processMatches';
import type {Caller} from '../core/serverModule';
import {assertRequester, runTripTransaction, type TripContext} from './tripContext';
import {endAsCancelled, endAsExpired, endInDispute} from './tripEndings';

/** Ends the trip if its deadline has passed. Returns whether it did. */
export async function applyTimeout(context: TripContext, trip: Trip): Promise<boolean> {
  if (trip.deadlineAt === null || context.transaction.now < trip.deadlineAt) {
    return false;
  }
  if (trip.state === 'requested') {
    await endAsExpired(context, trip);
  } else if (trip.state === 'in_progress') {
    await endInDispute(context, trip, 'completionTimeout');
  } else {
    await endAsCancelled(context, trip, {by: 'system', reason: 'startTimeout', fee: 0});
  }
  return true;
}

export function expireTrip(
  dependencies: ServerDependencies,
  caller: Caller,
  reference: TripReference,
): Promise<void> {
  return runTripTransaction(dependencies, reference, async (context, trip) => {
    assertRequester(trip, caller.userId);
    await applyTimeout(context, trip);
  });
}

export async function expireOverdueTrips(dependencies: ServerDependencies): Promise<void> {
  const {store, clock} = dependencies;
  const runs = (['ride', 'delivery'] as const).map(kind =>
    processMatches(store, queryOverdueTrips(kind, clock.now()), trip =>
      runTripTransaction(dependencies, toTripReference(trip), applyTimeout),
    ),
  );
  // A function gets no CPU after it rejects, so both runs finish before a failure is thrown.
  await Promise.allSettled(runs);
  await Promise.all(runs);
}
