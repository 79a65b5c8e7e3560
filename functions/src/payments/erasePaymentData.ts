import {ledgerPaths} from '@domain/documents/ledger';
import {paymentPaths} from '@domain/documents/payment';
import {queryRowsOfReference, queryWithdrawalsOfUser} from '@domain/queries/payments';
import type {DocumentStore} from '../core/DocumentStore';
import {processMatches} from '../core/processMatches';

/** Erases a deleted user's bank details. The wallet and all amounts remain. Safe to run twice. */
export async function erasePaymentData(store: DocumentStore, userId: string): Promise<void> {
  await processMatches(store, queryWithdrawalsOfUser(userId), async withdrawal => {
    for (const row of await store.query(queryRowsOfReference(userId, withdrawal.id))) {
      await store.update(ledgerPaths.row(userId, row.id), {description: ''});
    }
    await store.update(paymentPaths.withdrawal(withdrawal.id), {account: null});
  });
  await store.delete(paymentPaths.balanceRequest(userId));
  await store.firestore.recursiveDelete(
    store.firestore.collection(paymentPaths.bankAccounts(userId)),
  );
}
