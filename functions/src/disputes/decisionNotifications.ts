import type {Dispute, DisputeDecision} from '@domain/documents/dispute';
import {userPaths} from '@domain/documents/user';
import {formatMoney} from '@domain/money';
import {queueNotification} from '../notifications/queueNotification';
import type {TripContext} from '../trips/tripContext';

/** `dispute.driverId` is the driver whom the decision concerns. */
function getTitle(dispute: Dispute, decision: DisputeDecision, userId: string): string {
  const {refundedAmount, driverAmount, outcome} = decision;
  if (outcome !== 'close' && userId === dispute.payerId) {
    return refundedAmount > 0
      ? `Case decided: ${formatMoney(refundedAmount, dispute.currency)} refunded`
      : 'Case decided: no refund';
  }
  if (outcome !== 'close' && userId === dispute.driverId) {
    return driverAmount > 0
      ? `Case decided: you keep ${formatMoney(driverAmount, dispute.currency)}`
      : 'Case decided: the fare was refunded';
  }
  return 'Case closed';
}

export async function notifyPartiesOfDecision(
  {transaction, pushSender}: TripContext,
  dispute: Dispute,
  decision: DisputeDecision,
): Promise<void> {
  for (const userId of dispute.partyIds) {
    // A party can have deleted their account before the other one reported.
    if ((await transaction.get(userPaths.user(userId))) !== null) {
      queueNotification(transaction, pushSender, userId, {
        id: `dispute-${dispute.id}-decided-${dispute.decisions.length}`,
        title: getTitle(dispute, decision, userId),
        body: `${dispute.description}. Open it to read the transport office’s reason.`,
        target: {screen: 'dispute', disputeId: dispute.id},
      });
    }
  }
}
