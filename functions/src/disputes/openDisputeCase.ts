import {getBookingKey} from '@domain/documents/booking';
import {disputePaths, type Dispute} from '@domain/documents/dispute';
import type {StoreTransaction} from '../core/StoreTransaction';
import {freezeHold} from '../ledger/holds';

export type NewDispute = Pick<
  Dispute,
  | 'refType'
  | 'refId'
  | 'campusId'
  | 'payerId'
  | 'driverId'
  | 'description'
  | 'currency'
  | 'amount'
  | 'cause'
>;

/** Opens the booking's case unless it is open already, freezes its hold, and returns its id. */
export async function openDisputeCase(
  transaction: StoreTransaction,
  dispute: NewDispute,
): Promise<string> {
  const id = getBookingKey(dispute);
  const path = disputePaths.dispute(id);
  if ((await transaction.get(path))?.status !== 'open') {
    transaction.set(path, {...dispute, id, status: 'open', createdAt: transaction.now});
  }
  await freezeHold(transaction, dispute);
  return id;
}
