import type {DisputeOutcome, DisputeRole, ReportReason} from './documents/dispute';
import {getReversibleAmount, type Hold, type LedgerReferenceType} from './documents/ledger';
import type {MinorUnits} from './money';
import {DAY_MS, type EpochMs} from './time';

const REPORT_WINDOW_MS = 7 * DAY_MS;
/** Per user and case. It also bounds how often a case can be reopened. */
export const MAX_REPORTS_PER_USER = 3;
export const MAX_DECISION_REASON_LENGTH = 500;

const PAYER_REASONS: Record<LedgerReferenceType, ReportReason[]> = {
  ride: ['askedForMore', 'wrongCharge', 'driverAbsent', 'rudeBehaviour', 'safety'],
  seat: ['askedForMore', 'wrongCharge', 'driverAbsent', 'rudeBehaviour', 'safety'],
  delivery: ['itemDamaged', 'itemMissing', 'askedForMore', 'wrongCharge', 'safety'],
  topup: ['moneyNotReceived', 'wrongCharge', 'notAuthorised'],
  withdrawal: ['moneyNotReceived', 'wrongCharge', 'notAuthorised'],
};
const DRIVER_REASONS: ReportReason[] = ['didNotPay', 'passengerAbsent', 'rudeBehaviour', 'safety'];

export function getReportReasons(refType: LedgerReferenceType, role: DisputeRole): ReportReason[] {
  return [...(role === 'payer' ? PAYER_REASONS[refType] : DRIVER_REASONS), 'other'];
}

/** `endedAt` is null while the booking or payment is still in progress. */
export function isReportWindowOpen(endedAt: EpochMs | null, now: EpochMs): boolean {
  return endedAt === null || now <= endedAt + REPORT_WINDOW_MS;
}

/** What a decision divides: an open hold, or what the driver still has of a resolved one. */
export function getDisputedAmount(hold: Hold | null): MinorUnits {
  if (hold === null) {
    return 0;
  }
  return hold.state === 'open' ? hold.amount : getReversibleAmount(hold);
}

export function getDisputeOutcome(
  disputedAmount: MinorUnits,
  refundAmount: MinorUnits,
): DisputeOutcome {
  if (disputedAmount === 0) {
    return 'close';
  }
  if (refundAmount === 0) {
    return 'release';
  }
  return refundAmount === disputedAmount ? 'refund' : 'split';
}
