import fc from 'fast-check';
import {OyenkoError} from '../../../domain/errors';
import type {Currency} from '../../../domain/money';
import {HOUR_MS, MINUTE_MS} from '../../../domain/time';
import {decideDispute, reportBooking} from './disputeOperations';
import {checkFinalState, createInvariantCheck} from './invariants';
import {createScenario, type Choose, type Operation} from './scenario';
import {
  bookSeats,
  cancelDeparture,
  cancelSeats,
  completeDeparture,
  createDeparture,
  predictDepartureDeadlines,
} from './seatOperations';
import {
  advanceChargeback,
  deliverWebhook,
  finishCheckout,
  predictTopupCheck,
  startTopup,
} from './topupOperations';
import {bookTrip, cancelTrip, driveTrip, predictTripTimeouts} from './tripOperations';
import {
  payOutBalance,
  predictWithdrawalCheck,
  requestWithdrawal,
  settleTransfer,
} from './withdrawalOperations';

const advanceClock: Operation = async (scenario, choose) => {
  const {backend, topups, withdrawals} = scenario;
  const durationMs = choose([3 * MINUTE_MS, 11 * MINUTE_MS, 4 * HOUR_MS, 26 * HOUR_MS])!;
  scenario.time.now += durationMs;
  await backend.runJob('expireOverdueTrips');
  predictTripTimeouts(scenario);
  await backend.runJob('applyDepartureDeadlines');
  predictDepartureDeadlines(scenario);
  // After an hour every pending payment is due, so the model needs no copy of the retry schedule.
  if (durationMs >= HOUR_MS) {
    await backend.runJob('verifyDueTopups');
    await backend.runJob('verifyDueWithdrawals');
    topups
      .filter(({state}) => state === 'unpaid')
      .forEach(topup => predictTopupCheck(scenario, topup));
    withdrawals
      .filter(({state}) => state === 'pending')
      .forEach(withdrawal => predictWithdrawalCheck(scenario, withdrawal));
  }
  return true;
};

/** The server may answer or refuse a repeated call. Either way, the model does not change. */
const replayCall: Operation = async ({replays}, choose) => {
  const call = choose(replays);
  await call?.().catch(error => (error instanceof OyenkoError ? undefined : Promise.reject(error)));
  return call !== undefined;
};

const OPERATIONS = {
  startTopup: [startTopup, 8],
  finishCheckout: [finishCheckout, 10],
  advanceChargeback: [advanceChargeback, 3],
  deliverWebhook: [deliverWebhook, 12],
  requestWithdrawal: [requestWithdrawal, 4],
  payOutBalance: [payOutBalance, 1],
  settleTransfer: [settleTransfer, 4],
  bookTrip: [bookTrip, 12],
  driveTrip: [driveTrip, 10],
  cancelTrip: [cancelTrip, 5],
  createDeparture: [createDeparture, 3],
  bookSeats: [bookSeats, 7],
  cancelSeats: [cancelSeats, 2],
  completeDeparture: [completeDeparture, 3],
  cancelDeparture: [cancelDeparture, 1],
  reportBooking: [reportBooking, 5],
  decideDispute: [decideDispute, 5],
  advanceClock: [advanceClock, 5],
  replayCall: [replayCall, 7],
} satisfies Record<string, [operation: Operation, weight: number]>;

export type OperationName = keyof typeof OPERATIONS;
export const OPERATION_NAMES = Object.keys(OPERATIONS) as OperationName[];

export interface Step {
  name: OperationName;
  /** The operation's picks, in order. Each is taken modulo the number of options. */
  choices: number[];
}

const stepArbitrary: fc.Arbitrary<Step> = fc.noBias(
  fc.record({
    name: fc.oneof(
      ...OPERATION_NAMES.map(name => ({arbitrary: fc.constant(name), weight: OPERATIONS[name][1]})),
    ),
    choices: fc.array(fc.nat(9999), {minLength: 4, maxLength: 4}),
  }),
);

/** Steps without a target are skipped, so there are three for each operation to run. */
export function createStepsArbitrary(operationCount: number): fc.Arbitrary<Step[]> {
  return fc.array(stepArbitrary, {minLength: 3 * operationCount, maxLength: 3 * operationCount});
}

export interface SequenceResult {
  operationNames: OperationName[];
  /** The first violation. The sequence stops there, because the model and the server have diverged. */
  violation: Error | null;
}

/** Runs `operationCount` of `steps` through the real handlers, and checks the ledger after each. */
export async function runSequence(
  currency: Currency,
  steps: Step[],
  operationCount: number,
): Promise<SequenceResult> {
  const scenario = await createScenario(currency);
  const checkInvariants = createInvariantCheck(scenario);
  const operationNames: OperationName[] = [];
  let stepIndex = 0;
  try {
    for (; stepIndex < steps.length && operationNames.length < operationCount; stepIndex++) {
      const {name, choices} = steps[stepIndex]!;
      const remainingChoices = [...choices];
      const choose: Choose = options => options[remainingChoices.shift()! % options.length];
      if (await OPERATIONS[name][0](scenario, choose)) {
        operationNames.push(name);
        await checkInvariants();
      }
    }
    await checkFinalState(scenario);
    return {operationNames, violation: null};
  } catch (cause) {
    const message = `${currency} step ${stepIndex} (${steps[stepIndex]?.name}) failed: ${cause}`;
    return {operationNames, violation: new Error(message, {cause})};
  } finally {
    scenario.gateway.close();
    await scenario.backend.dispose();
  }
}
