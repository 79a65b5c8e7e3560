import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ledgerPaths} from '@domain/documents/ledger';
import type {Trip} from '@domain/documents/trip';
import type {MinorUnits} from '@domain/money';
import {AppText, Column, Icon, Row, type IconName} from '@/shared/design-system';
import {useDocument} from '@/shared/firebase';
import {useFormatters} from '@/shared/formatting';

interface PaymentLine {
  icon: IconName;
  label: string;
  amount: MinorUnits | null;
}

function usePaymentLines(trip: Trip): PaymentLine[] {
  const {t} = useTranslation('trips');
  const {amountDue: amount} = trip.fare;
  const hasEndedHold = trip.paymentMethod === 'wallet' && !trip.isActive;
  const holdPath = hasEndedHold ? ledgerPaths.hold({refType: trip.kind, refId: trip.id}) : null;
  const hold = useDocument(holdPath, {isCached: true}).data;

  if (trip.paymentMethod === 'cash') {
    // A sender pays at pickup, even for a delivery that a dispute ends later.
    const isPickedUp = trip.kind === 'delivery' && trip.startedAt !== null;
    if (trip.isActive || (isPickedUp && trip.state === 'cancelled')) {
      const label = t(isPickedUp ? 'payment.cashAtPickup' : `payment.cashDue.${trip.kind}`);
      return [{icon: 'cash', label, amount}];
    }
    const label = t(trip.isCashReceived === false ? 'payment.cashUnpaid' : 'payment.cashPaid');
    return trip.state === 'completed'
      ? [{icon: 'cash', label, amount}]
      : [{icon: 'cash', label: t('payment.noCharge'), amount: null}];
  }
  if (trip.isActive || hold?.isFrozen) {
    const label = t(trip.disputeId ? 'payment.frozen' : `payment.held.${trip.kind}`);
    return [{icon: 'lock-outline', label, amount}];
  }
  const {releasedAmount = 0, feeAmount = 0, refundedAmount = 0} = hold?.resolution ?? {};
  const lines: PaymentLine[] = [
    {icon: 'wallet-outline', label: t('payment.paid'), amount: releasedAmount},
    {icon: 'close-circle-outline', label: t('payment.fee'), amount: feeAmount},
    {icon: 'arrow-u-left-top', label: t('payment.refunded'), amount: refundedAmount},
  ];
  return lines.filter(line => line.amount !== 0);
}

/** Where the requester's money is. */
export function PaymentStatus({trip}: {trip: Trip}): ReactElement {
  const {formatAmount} = useFormatters();
  return (
    <Column gap="xs">
      {usePaymentLines(trip).map(({icon, label, amount}) => (
        <Row key={label} accessible gap="sm">
          <Icon name={icon} size={18} color="body" />
          <AppText fill>{label}</AppText>
          {amount !== null && <AppText variant="rowTitle">{formatAmount(amount)}</AppText>}
        </Row>
      ))}
    </Column>
  );
}
