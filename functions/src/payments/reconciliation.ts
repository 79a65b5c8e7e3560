import {ledgerPaths, type Wallet} from '@domain/documents/ledger';
import type {AmountDifference} from '@domain/documents/payment';
import {queryOpenHoldTotal, queryUnreconciledWallets} from '@domain/queries/payments';
import type {ServerDependencies} from '../core/dependencies';
import type {DocumentStore} from '../core/DocumentStore';
import {processMatches} from '../core/processMatches';
import {raisePaymentAlert} from './paymentAlerts';

async function findDifferences(store: DocumentStore, wallet: Wallet): Promise<AmountDifference[]> {
  // An unfiltered sum of one field needs no composite index.
  const rows = {collection: ledgerPaths.rows(wallet.id), limit: 1};
  const [available, held, debt, openHolds] = await Promise.all([
    store.sum({...rows, sumField: 'availableChange'}),
    store.sum({...rows, sumField: 'heldChange'}),
    store.sum({...rows, sumField: 'debtChange'}),
    store.sum(queryOpenHoldTotal(wallet.id)),
  ]);
  const comparisons = [
    {subject: 'available', expected: available, actual: wallet.available},
    {subject: 'held', expected: held, actual: wallet.held},
    {subject: 'debt', expected: debt, actual: wallet.debt},
    {subject: 'openHolds', expected: openHolds, actual: wallet.held},
  ] as const;
  return comparisons
    .filter(({expected, actual}) => expected !== actual)
    .map(comparison => ({...comparison, actualCurrency: wallet.currency}));
}

async function reconcileWallet(store: DocumentStore, wallet: Wallet): Promise<void> {
  const differences = await findDifferences(store, wallet);
  await store.runTransaction(async transaction => {
    const path = ledgerPaths.wallet(wallet.id);
    // The sums take no locks. A row written meanwhile invalidates them, and the next run retries.
    if ((await transaction.getRequired(path)).rowCount !== wallet.rowCount) {
      return;
    }
    transaction.update(path, {isReconciled: true});
    const [difference] = differences;
    if (difference) {
      const amount = Math.abs(difference.actual - difference.expected);
      // A drift that persists keeps its id, so it is reported once.
      const id = `${wallet.id}-${difference.subject}-${amount}`;
      const subject = {...wallet, id, userId: wallet.id, amount, gatewayRef: null};
      await raisePaymentAlert(transaction, 'reconciliationMismatch', subject, {differences});
    }
  });
}

/** Recomputes each changed wallet from its rows and open holds. It reports, and never repairs. */
export function reconcileWallets({store}: ServerDependencies): Promise<void> {
  return processMatches(store, queryUnreconciledWallets(), wallet =>
    reconcileWallet(store, wallet),
  );
}
