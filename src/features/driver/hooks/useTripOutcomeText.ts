import {useTranslation} from 'react-i18next';
import type {Trip, TripCancellation} from '@domain/documents/trip';
import {getFirstName} from '@domain/text';
import {useFormatters} from '@/shared/formatting';

/** What an ended trip means for the driver: why it ended, and where the money is. */
export function useTripOutcomeText(trip: Trip): string {
  const {t} = useTranslation(['driver', 'trips']);
  const {formatAmount} = useFormatters();
  const {cancellation, disputeId, isCashReceived} = trip;
  const name = getFirstName(trip.requester.name);
  const amount = formatAmount(cancellation?.fee ?? trip.fare.amountDue);

  function describeCause(cause: TripCancellation): string {
    switch (cause.by) {
      case 'requester': {
        const reason = t(`trips:cancel.reason.${cause.reason}`).toLowerCase();
        return t('trips:cancelledBy.requesterForDriver', {name, reason});
      }
      case 'driver':
        return t('ended.noShow');
      case 'system':
        return t(`trips:cancelledBy.${cause.reason}`);
    }
  }

  if (cancellation !== null) {
    const feeText = cancellation.fee > 0 ? t('ended.fee', {amount}) : '';
    return `${describeCause(cancellation)} ${disputeId ? t('ended.underReview') : feeText}`.trim();
  }
  if (trip.paymentMethod === 'wallet') {
    return disputeId ? t('ended.underReview') : t('ended.paidToWallet', {amount});
  }
  if (isCashReceived === null) {
    return t('ended.cashUnreported', {name, amount});
  }
  return isCashReceived ? t('ended.paidInCash', {amount}) : t('ended.notPaid');
}
