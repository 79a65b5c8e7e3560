import type {CallableRequest} from '@domain/callables';
import {getDisputedAmount, getDisputeOutcome} from '@domain/disputeRules';
import {
  disputePaths,
  type Dispute,
  type DisputeDecision,
  type DisputeOutcome,
} from '@domain/documents/dispute';
import type {Hold} from '@domain/documents/ledger';
import {userPaths} from '@domain/documents/user';
import {OyenkoError} from '@domain/errors';
import {formatMoney} from '@domain/money';
import {queryReportsOfDispute} from '@domain/queries/disputes';
import {writeAuditEntry} from '../audit/auditLog';
import type {ServerDependencies} from '../core/dependencies';
import type {Caller} from '../core/serverModule';
import type {StoreTransaction} from '../core/StoreTransaction';
import {reverseRelease} from '../ledger/corrections';
import {resolveHold} from '../ledger/holds';
import {recordSeatDecision} from '../seats/seatProjections';
import {writeTripActivity} from '../trips/tripProjections';
import {notifyPartiesOfDecision} from './decisionNotifications';
import {loadCaseForAdmin} from './disputeReview';
import type {LoadedSubject} from './disputeSubjects';
import {assignDisputeDriver} from './openDisputeCase';

type DecisionRequest = CallableRequest<'decideDispute'>;

const AUDIT_SUMMARIES: Record<DisputeOutcome, string> = {
  refund: 'Refunded a disputed fare',
  release: 'Released a disputed fare',
  split: 'Split a disputed fare',
  close: 'Closed a dispute',
};

function buildDecision(
  {type, subject, hold}: LoadedSubject,
  {decisionId, refundAmount, reason}: DecisionRequest,
  decidedAt: number,
): DisputeDecision {
  // The booking would still change the hold's payee and rewrite the Activity entry.
  if (type !== 'payment' && subject.endedAt === null) {
    throw new OyenkoError('bookingStillActive', `Booking ${subject.refId} has not ended.`);
  }
  const disputedAmount = getDisputedAmount(hold);
  if (refundAmount > disputedAmount) {
    const message = `refundAmount ${refundAmount} exceeds the disputed amount ${disputedAmount}.`;
    throw new OyenkoError('invalidRequest', message);
  }
  return {
    id: decisionId,
    outcome: getDisputeOutcome(disputedAmount, refundAmount),
    refundedAmount: refundAmount,
    driverAmount: disputedAmount - refundAmount,
    reason,
    decidedAt,
  };
}

/** Nobody could claim a credit to the wallet of a deleted account. */
async function requireRecipient(
  transaction: StoreTransaction,
  userId: string | null,
): Promise<string> {
  if (userId === null || (await transaction.get(userPaths.user(userId))) === null) {
    throw new OyenkoError('disputePartyMissing', `Recipient ${userId} has no account.`);
  }
  return userId;
}

async function divideHold(
  transaction: StoreTransaction,
  hold: Hold,
  driverId: string | null,
  {refundedAmount, driverAmount}: DisputeDecision,
): Promise<void> {
  if (refundedAmount > 0) {
    await requireRecipient(transaction, hold.payerId);
  }
  if (hold.state === 'resolved') {
    await reverseRelease(transaction, hold, refundedAmount);
  } else if (driverAmount === 0) {
    await resolveHold(transaction, hold, null);
  } else {
    const payeeId = await requireRecipient(transaction, driverId);
    await resolveHold(transaction, hold, {payeeId, kind: 'release', amount: driverAmount});
  }
}

/** After a decision, the payer has paid exactly what the driver keeps. */
async function correctActivityEntry(
  transaction: StoreTransaction,
  loaded: LoadedSubject,
  {driverAmount}: DisputeDecision,
): Promise<void> {
  if ((await transaction.get(userPaths.user(loaded.subject.payerId))) === null) {
    return;
  }
  if (loaded.type === 'seat') {
    recordSeatDecision(transaction, loaded.booking, driverAmount);
  } else if (loaded.type === 'trip') {
    const {state} = loaded.trip;
    const status = state === 'completed' || state === 'expired' ? state : 'cancelled';
    writeTripActivity(transaction, loaded.trip, status, driverAmount);
  }
}

async function closeReports(
  transaction: StoreTransaction,
  dispute: Dispute,
  expectedCount: number,
): Promise<void> {
  const reports = await transaction.query(queryReportsOfDispute(dispute.id));
  if (reports.length !== expectedCount) {
    const message = `Dispute ${dispute.id} has ${reports.length} reports; reportCount is ${expectedCount}.`;
    throw new OyenkoError('disputeChanged', message);
  }
  for (const {id} of reports) {
    transaction.update(disputePaths.report(id), {status: 'decided'});
  }
}

function describeAuditSubject(dispute: Dispute, {refundedAmount}: DisputeDecision): string {
  return refundedAmount === 0
    ? dispute.description
    : `${dispute.description} · ${formatMoney(refundedAmount, dispute.currency)} refunded`;
}

export function decideDispute(
  {store, pushSender}: ServerDependencies,
  {user: admin}: Caller,
  request: DecisionRequest,
): Promise<void> {
  return store.runTransaction(async transaction => {
    const loaded = await loadCaseForAdmin(transaction, admin.id, request);
    const {dispute, subject, hold} = loaded;
    const replayed = dispute.decisions.find(({id}) => id === request.decisionId);
    if (replayed?.refundedAmount === request.refundAmount) {
      return;
    }
    if (replayed || dispute.status !== 'open') {
      throw new OyenkoError('disputeAlreadyDecided', `Dispute ${dispute.id} is decided.`);
    }
    await closeReports(transaction, dispute, request.reportCount);
    const decision = buildDecision(loaded, request, transaction.now);
    if (hold !== null) {
      await divideHold(transaction, hold, subject.driverId, decision);
      await correctActivityEntry(transaction, loaded, decision);
    }
    if (subject.driverId !== null) {
      await assignDisputeDriver(transaction, dispute.id, subject.driverId);
    }
    const path = disputePaths.dispute(dispute.id);
    transaction.update(path, {status: 'decided', decisions: [...dispute.decisions, decision]});
    writeAuditEntry(transaction, admin, {
      campusId: dispute.campusId,
      category: 'dispute',
      summary: AUDIT_SUMMARIES[decision.outcome],
      subject: describeAuditSubject(dispute, decision),
      subjectUserId: null,
      reason: decision.reason,
    });
    const decidedDispute = await transaction.getRequired(path);
    await notifyPartiesOfDecision({transaction, pushSender}, decidedDispute, decision);
  });
}
