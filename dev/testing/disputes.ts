import type {CallableRequest} from '../../domain/callables';
import {disputePaths, type DisputeReference} from '../../domain/documents/dispute';
import type {TripReference} from '../../domain/documents/trip';
import type {UserAccount} from '../../domain/documents/user';
import {queryReportsOfDispute} from '../../domain/queries/disputes';
import type {TestBackend} from './TestBackend';

/** Reports `target` as `reporter` and returns the dispute's id. */
export async function fileReport(
  backend: TestBackend,
  reporter: UserAccount,
  target: TripReference | DisputeReference,
  report: Partial<CallableRequest<'openDispute'>> = {},
) {
  const reference = 'tripId' in target ? {refType: target.kind, refId: target.tripId} : target;
  const {disputeId} = await backend.call(reporter, 'openDispute', {
    ...reference,
    reportId: backend.store.createId(),
    reason: 'other',
    text: 'We stopped at the gate and I had to walk the rest.',
    imageId: null,
    ...report,
  });
  return disputeId;
}

/** Decides as an admin who has read every report. */
export async function decideCase(
  backend: TestBackend,
  admin: UserAccount,
  disputeId: string,
  decision: Partial<CallableRequest<'decideDispute'>> & {refundAmount: number},
) {
  return backend.call(admin, 'decideDispute', {
    campusId: admin.campusId,
    disputeId,
    decisionId: backend.store.createId(),
    reportCount: await backend.store.count(queryReportsOfDispute(disputeId)),
    reason: 'The trip ended halfway.',
    ...decision,
  });
}

/** A completed ₦1,200 wallet ride that its rider reported, with the fare `held` or already `paid`. */
export async function arrangeDisputedRide(backend: TestBackend, fare: 'held' | 'paid') {
  const [admin, ride] = await Promise.all([
    backend.createAdmin(),
    backend.createRide(fare === 'held' ? 'in_progress' : 'completed'),
  ]);
  const disputeId = await fileReport(backend, ride.rider, ride.trip);
  await backend.driveTrip(ride.driver, ride.trip, 'completed');
  return {...ride, admin, disputeId};
}

export function getDispute(backend: TestBackend, disputeId: string) {
  return backend.store.getRequired(disputePaths.dispute(disputeId));
}
