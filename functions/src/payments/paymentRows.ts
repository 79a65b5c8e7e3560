import {getPaymentRowId} from '@domain/documents/ledger';
import type {GatewayPayment} from '@domain/documents/payment';
import type {LedgerPosting} from '../ledger/wallets';

/** The fields that all rows of one top-up or withdrawal share. */
export function describePaymentRow(
  refType: 'topup' | 'withdrawal',
  {id, amount, currency, gatewayRef}: GatewayPayment,
): Omit<LedgerPosting, 'availableChange' | 'description'> {
  return {
    id: getPaymentRowId(refType, id),
    kind: refType,
    refType,
    refId: id,
    amount,
    currency,
    gatewayRef,
  };
}
