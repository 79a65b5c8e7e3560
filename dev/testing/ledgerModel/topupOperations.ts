import {DAY_MS} from '../../../domain/time';
import {runCall, type ModelTopup, type Operation, type Scenario} from './scenario';

function getGatewayStatus({gateway}: Scenario, topup: ModelTopup): string {
  return gateway.paystack.charges.get(topup.gatewayRef)!.status;
}

function updateCorrection({model}: Scenario, topup: ModelTopup): void {
  const isCorrected =
    topup.state === 'credited' && (topup.knownDispute === 'open' || topup.knownDispute === 'lost');
  if (isCorrected !== topup.isCorrected) {
    topup.isCorrected = isCorrected;
    model.addExternalMoney(topup.user.id, isCorrected ? -topup.amount : topup.amount);
  }
}

function creditTopup(scenario: Scenario, topup: ModelTopup): void {
  if (topup.state === 'unpaid' || topup.state === 'expired') {
    topup.state = 'credited';
    scenario.model.addExternalMoney(topup.user.id, topup.amount);
    updateCorrection(scenario, topup);
  }
}

/** The effect of the server asking the gateway about a top-up that it has not credited. */
export function predictTopupCheck(scenario: Scenario, topup: ModelTopup): void {
  const status = getGatewayStatus(scenario, topup);
  if (status === 'success') {
    creditTopup(scenario, topup);
  } else if (status === 'reversed') {
    topup.state = 'reversed';
  } else if (scenario.time.now >= topup.createdAt + DAY_MS) {
    topup.state = 'expired';
  }
}

export const startTopup: Operation = async (scenario, choose) => {
  const {backend, gateway, riders, drivers, unit, time} = scenario;
  const user = choose([...riders, ...riders, ...drivers])!;
  const amount = choose([100, 1250, 3000, 6000])! * unit;
  const fault = choose([null, null, null, null, 'serverErrorAfterCommit'] as const);
  if (fault) {
    gateway.paystack.injectFault('/transaction/initialize', fault);
  }
  const request = {requestId: backend.store.createId(), amount};
  let id = '';
  const call = async (): Promise<void> => {
    id = (await backend.call(user, 'startTopup', request)).topupId;
  };
  if (await runCall(scenario, call, fault ? 'gatewayUnavailable' : null)) {
    const gatewayRef = `topup-${id}`;
    scenario.topups.push({
      id,
      gatewayRef,
      user,
      amount,
      createdAt: time.now,
      state: 'unpaid',
      isCorrected: false,
    });
  }
  return true;
};

/** The customer pays or is declined, and the server verifies at once or not at all. */
export const finishCheckout: Operation = async (scenario, choose) => {
  const {paystack} = scenario.gateway;
  const topup = choose(
    scenario.topups.filter(candidate =>
      ['abandoned', 'failed'].includes(getGatewayStatus(scenario, candidate)),
    ),
  );
  if (!topup) {
    return false;
  }
  if (choose([true, true, true, false])) {
    const webhook = paystack.payCharge(topup.gatewayRef);
    scenario.webhooks.push({webhook, updateModel: () => creditTopup(scenario, topup)});
  } else {
    paystack.updateCharge(topup.gatewayRef, {status: 'failed'});
  }
  const verification = choose(['answered', 'rateLimit', 'skipped'] as const);
  if (verification === 'rateLimit') {
    paystack.injectFault('/transaction/verify', verification);
    await runCall(
      scenario,
      () => scenario.backend.call(topup.user, 'verifyTopup', {topupId: topup.id}),
      'gatewayUnavailable',
    );
  } else if (verification === 'answered') {
    await scenario.backend.call(topup.user, 'verifyTopup', {topupId: topup.id});
    predictTopupCheck(scenario, topup);
  }
  return true;
};

export const advanceChargeback: Operation = async (scenario, choose) => {
  const topup = choose(
    scenario.topups.filter(
      candidate =>
        getGatewayStatus(scenario, candidate) === 'success' && candidate.dispute !== 'resolved',
    ),
  );
  if (!topup) {
    return false;
  }
  const outcome = topup.dispute ? choose(['won', 'lost'] as const)! : 'open';
  const resolution = ({open: null, won: 'declined', lost: 'auto-accepted'} as const)[outcome];
  topup.dispute = outcome === 'open' ? 'open' : 'resolved';
  scenario.webhooks.push({
    webhook: scenario.gateway.paystack.disputeCharge(topup.gatewayRef, resolution),
    updateModel: () => {
      topup.knownDispute = outcome === 'open' ? (topup.knownDispute ?? 'open') : outcome;
      updateCorrection(scenario, topup);
    },
  });
  return true;
};

/** Picks a recent webhook or any, so webhooks are delayed, dropped, duplicated and reordered. */
export const deliverWebhook: Operation = async ({gateway, webhooks}, choose) => {
  const entry = choose(choose([webhooks.slice(-2), webhooks])!);
  if (!entry) {
    return false;
  }
  await gateway.deliver(entry.webhook);
  entry.updateModel();
  return true;
};
