import type {CallableRequest} from '@domain/callables';
import type {TripReference} from '@domain/documents/trip';
import {OyenkoError} from '@domain/errors';
import {getCancellationFee} from '@domain/tripRules';
import type {ServerDependencies} from '../core/dependencies';
import type {Caller} from '../core/serverModule';
import {assertRequester, assertState, runTripTransaction, type AssignedTrip} from './tripContext';
import {endAsCancelled, endAsCompleted} from './tripEndings';
import {notifyDriver} from './tripNotifications';
import {applyTimeout} from './tripTimeouts';

export function cancelTrip(
  dependencies: ServerDependencies,
  caller: Caller,
  request: CallableRequest<'cancelTrip'>,
): Promise<void> {
  return runTripTransaction(dependencies, request, async (context, trip) => {
    assertRequester(trip, caller.userId);
    if (trip.state === 'cancelled' || trip.state === 'expired') {
      return;
    }
    assertState(trip, 'requested', 'accepted', 'arriving');
    // A timeout that the scheduled job has not applied yet still refunds in full.
    if (await applyTimeout(context, trip)) {
      return;
    }
    const fee = getCancellationFee(trip, context.transaction.now);
    if (fee > request.expectedFee) {
      const message = `The fee is ${fee}; expectedFee is ${request.expectedFee}.`;
      throw new OyenkoError('feeChanged', message, {fee});
    }
    await endAsCancelled(context, trip, {by: 'requester', reason: request.reason, fee});
  });
}

export function confirmTripEnd(
  dependencies: ServerDependencies,
  caller: Caller,
  reference: TripReference,
): Promise<void> {
  return runTripTransaction(dependencies, reference, async (context, trip) => {
    assertRequester(trip, caller.userId);
    if (trip.state === 'completed') {
      return;
    }
    assertState(trip, 'in_progress');
    await endAsCompleted(context, trip as AssignedTrip, null);
    notifyDriver(context, trip, 'confirmed');
  });
}
