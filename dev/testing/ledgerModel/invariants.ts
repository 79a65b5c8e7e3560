import assert from 'node:assert/strict';
import {ledgerPaths, type Hold, type Wallet} from '../../../domain/documents/ledger';
import {queryOpenPaymentAlerts} from '../../../domain/queries/payments';
import type {Scenario} from './scenario';

const MAX_DOCUMENT_COUNT = 1000;

function sum(amounts: number[]): number {
  return amounts.reduce((total, amount) => total + amount, 0);
}

function checkWallets({model}: Scenario, wallets: Wallet[], holds: Hold[]): void {
  for (const {id, available, held, debt} of wallets) {
    assert.ok(Math.min(available, held, debt) >= 0, `Wallet ${id} has a negative balance.`);
    const openHolds = holds.filter(hold => hold.state === 'open' && hold.payerId === id);
    assert.equal(
      held,
      sum(openHolds.map(hold => hold.amount)),
      `held of ${id} is not its open holds.`,
    );
    assert.deepEqual({available, held, debt}, model.getWallet(id));
  }
  const total = sum(wallets.map(({available, held, debt}) => available + held - debt));
  assert.equal(total, model.externalTotal, 'Money is not conserved.');
}

/** The model resolves a hold once, so a second resolution of the real one differs from it. */
function checkHolds({model}: Scenario, holds: Hold[], resolutionTimes: Map<string, number>): void {
  assert.equal(holds.length, model.holds.length, 'The number of holds differs from the model.');
  for (const {id, payerId, amount, state, isFrozen, resolution} of holds) {
    const paidAmount = resolution ? resolution.releasedAmount + resolution.feeAmount : 0;
    const reversedAmount = resolution?.reversedAmount ?? 0;
    assert.deepEqual(
      {id, payerId, amount, isOpen: state === 'open', isFrozen, paidAmount, reversedAmount},
      model.holds.find(hold => hold.id === id),
    );
    if (resolution) {
      const firstResolvedAt = resolutionTimes.get(id) ?? resolution.resolvedAt;
      assert.equal(resolution.resolvedAt, firstResolvedAt, `Hold ${id} was resolved twice.`);
      resolutionTimes.set(id, firstResolvedAt);
    }
  }
}

/** Returns the check to run after each step. It throws on a violation. */
export function createInvariantCheck(scenario: Scenario): () => Promise<void> {
  const {store} = scenario.backend;
  const resolutionTimes = new Map<string, number>();
  return async () => {
    const [wallets, holds] = await Promise.all([
      store.query({collection: ledgerPaths.wallets, limit: MAX_DOCUMENT_COUNT}),
      store.query({collection: ledgerPaths.holds, limit: MAX_DOCUMENT_COUNT}),
    ]);
    checkWallets(scenario, wallets, holds);
    checkHolds(scenario, holds, resolutionTimes);
  };
}

/** The rows add up to the balances, and the gateway has no transfer that no wallet paid for. */
export async function checkFinalState({backend, gateway, withdrawals}: Scenario): Promise<void> {
  await backend.runJob('reconcileWallets');
  const alerts = await backend.store.query({
    ...queryOpenPaymentAlerts(backend.campus.id),
    limit: MAX_DOCUMENT_COUNT,
  });
  assert.deepEqual(
    alerts.filter(alert => alert.kind === 'reconciliationMismatch'),
    [],
  );
  for (const {reference, status, amount} of gateway.paystack.transfers.values()) {
    const withdrawal = withdrawals.find(({gatewayRef}) => gatewayRef === reference);
    assert.equal(withdrawal?.amount, amount, `Transfer ${reference} has no withdrawal.`);
    const isReturned = status === 'failed' || status === 'reversed';
    assert.ok(
      isReturned || withdrawal.state !== 'refunded',
      `Transfer ${reference} was paid and refunded.`,
    );
  }
}
