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

/** Call when a disputed booking gets a driver, who becomes a party to its case. */
export async function assignDisputeDriver(
  transaction: StoreTransaction,
  disputeId: string,
  driverId: string,
): Promise<void> {
  const path = disputePaths.dispute(disputeId);
  const {partyIds} = await transaction.getRequired(path);
  transaction.update(path, {driverId, partyIds: [...new Set([...partyIds, driverId])]});
}

/** Opens the case unless it is open already, freezes an unreleased hold, and returns the case's id. */
export async function openDisputeCase(
  transaction: StoreTransaction,
  dispute: NewDispute,
): Promise<string> {
  const {refType, refId, payerId, driverId, cause} = dispute;
  const id = getBookingKey(dispute);
  const path = disputePaths.dispute(id);
  const previous = await transaction.get(path);
  if (previous?.status !== 'open') {
    transaction.set(path, {
      ...dispute,
      id,
      partyIds: previous?.partyIds ?? [payerId],
      status: 'open',
      decisions: previous?.decisions ?? [],
      createdAt: transaction.now,
    });
  } else if (cause !== 'report') {
    // Reports are stored separately; any other cause is recorded only here.
    transaction.update(path, {cause});
  }
  if (driverId !== null) {
    await assignDisputeDriver(transaction, id, driverId);
  }
  if (refType !== 'topup' && refType !== 'withdrawal') {
    await freezeHold(transaction, {refType, refId});
  }
  return id;
}
