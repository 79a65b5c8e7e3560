import {queryWithdrawalsOfUser} from '../../../domain/queries/payments';
import type {GatewayFault} from '../../gateway/FakePaystack';
import {
  runCall,
  type Choose,
  type ModelWithdrawal,
  type Operation,
  type Scenario,
} from './scenario';

const PAYOUT_FAULTS: (GatewayFault | null)[] = [
  null,
  null,
  null,
  'serverError',
  'serverErrorAfterCommit',
  'rateLimit',
  'insufficientBalance',
];

function predictTransferResult(
  {model}: Scenario,
  withdrawal: ModelWithdrawal,
  status: string | undefined,
): void {
  if ((status === 'failed' || status === 'reversed') && withdrawal.state !== 'refunded') {
    withdrawal.state = 'refunded';
    model.addExternalMoney(withdrawal.userId, withdrawal.amount);
  } else if (status === 'success' && withdrawal.state === 'pending') {
    withdrawal.state = 'sent';
  }
}

export function predictWithdrawalCheck(scenario: Scenario, withdrawal: ModelWithdrawal): void {
  const transfer = scenario.gateway.paystack.transfers.get(withdrawal.gatewayRef);
  predictTransferResult(scenario, withdrawal, transfer?.status);
}

/** Runs a call that must debit `amount` and attempt a payout, perhaps with a gateway fault. */
async function runPayout(
  scenario: Scenario,
  choose: Choose,
  {userId, amount}: {userId: string; amount: number},
  call: () => Promise<unknown>,
): Promise<void> {
  const fault = choose(PAYOUT_FAULTS);
  if (fault) {
    scenario.gateway.paystack.injectFault('/transfer', fault);
  }
  await runCall(scenario, call);
  const {gatewayRef} = (await scenario.backend.store.query(queryWithdrawalsOfUser(userId))).find(
    stored => !scenario.withdrawals.some(known => known.gatewayRef === stored.gatewayRef),
  )!;
  const withdrawal: ModelWithdrawal = {gatewayRef, userId, amount, state: 'pending'};
  scenario.withdrawals.push(withdrawal);
  scenario.model.addExternalMoney(userId, -amount);
  predictTransferResult(
    scenario,
    withdrawal,
    fault === 'insufficientBalance' ? 'failed' : 'pending',
  );
}

export const requestWithdrawal: Operation = async (scenario, choose) => {
  const {backend, model, unit} = scenario;
  const driver = choose(scenario.drivers)!;
  const amount = choose([1000, 1550, 3000])! * unit;
  const request = {
    requestId: backend.store.createId(),
    accountId: scenario.accountIds.get(driver.id)!,
    amount,
  };
  const call = (): Promise<unknown> => backend.call(driver, 'requestWithdrawal', request);
  const netBalance = model.getNetBalance(driver.id);
  if (netBalance < amount) {
    await runCall(scenario, call, netBalance < 0 ? 'walletInDebt' : 'insufficientBalance');
  } else {
    await runPayout(scenario, choose, {userId: driver.id, amount}, call);
  }
  return true;
};

export const payOutBalance: Operation = async (scenario, choose) => {
  const {backend, model, admin} = scenario;
  const user = choose(
    [...scenario.riders, ...scenario.drivers].filter(({id}) => model.getNetBalance(id) > 0),
  );
  if (!user) {
    return false;
  }
  const requestId = backend.store.createId();
  const amount = model.getNetBalance(user.id);
  await backend.call(user, 'requestBalancePayout', {
    requestId,
    accountId: scenario.accountIds.get(user.id)!,
  });
  const decision = {campusId: user.campusId, userId: user.id, requestId, expectedAmount: amount};
  await runPayout(scenario, choose, {userId: user.id, amount}, () =>
    backend.call(admin, 'payBalanceRequest', decision),
  );
  return true;
};

/** The bank completes or fails a pending transfer, or returns a completed one. */
export const settleTransfer: Operation = async (scenario, choose) => {
  const {paystack} = scenario.gateway;
  const getStatus = ({gatewayRef}: ModelWithdrawal): string =>
    paystack.transfers.get(gatewayRef)?.status ?? 'unknown';
  const withdrawal = choose(
    scenario.withdrawals.filter(candidate => ['pending', 'success'].includes(getStatus(candidate))),
  );
  if (!withdrawal) {
    return false;
  }
  const status =
    getStatus(withdrawal) === 'success'
      ? 'reversed'
      : choose(['success', 'success', 'failed'] as const)!;
  scenario.webhooks.push({
    webhook: paystack.settleTransfer(withdrawal.gatewayRef, status),
    updateModel: () => predictTransferResult(scenario, withdrawal, status),
  });
  return true;
};
