import fc from 'fast-check';
import {createStepsArbitrary, runSequence} from '../../../../dev/testing/ledgerModel/runSequence';

const OPERATION_COUNT = 120;
const TIMEOUT_MS = 240_000;

test.each([
  ['NGN', 1],
  ['GHS', 2],
] as const)(
  'random operations in %s keep the ledger equal to an independent model',
  async (currency, seed) => {
    const [steps] = fc.sample(createStepsArbitrary(OPERATION_COUNT), {seed, numRuns: 1});

    const {violation, operationNames} = await runSequence(currency, steps, OPERATION_COUNT);

    expect([violation, operationNames.length]).toEqual([null, OPERATION_COUNT]);
  },
  TIMEOUT_MS,
);
