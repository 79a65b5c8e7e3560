import {OyenkoError} from '@domain/errors';
import {ObservableValue} from '@/shared/state/ObservableValue';
import {StepQueue} from '../data/StepQueue';
import {QUEUED_STEPS_KEY} from '../data/tripSteps';
import {createLocalStore} from './createLocalStore';

const WRONG_PIN = new OyenkoError('wrongPin', 'The PIN is wrong.', {count: 4});

function createStep(name, tripId = 'trip') {
  return {name, request: {kind: 'ride', tripId}};
}

function createQueue({isOnline: isInitiallyOnline}) {
  const localStore = createLocalStore();
  const isOnline = new ObservableValue(isInitiallyOnline);
  const sendStep = jest.fn().mockResolvedValue(undefined);
  const queue = new StepQueue(localStore, isOnline, sendStep);
  queue.start();
  return {
    queue,
    sendStep,
    getSentNames: () => sendStep.mock.calls.map(([step]) => step.name),
    getStatuses: () => localStore.get(QUEUED_STEPS_KEY).map(step => step.status),
    reconnect: async () => {
      isOnline.set(true);
      await jest.advanceTimersByTimeAsync(0);
    },
  };
}

async function createOfflineQueue(...steps) {
  const fixture = createQueue({isOnline: false});
  for (const step of steps) {
    await fixture.queue.submit(step);
  }
  return fixture;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('steps taken without signal are sent in order on reconnection', async () => {
  const names = ['markArrived', 'startTrip', 'completeTrip'];
  const {getSentNames, reconnect} = await createOfflineQueue(
    ...names.map(name => createStep(name)),
  );

  await reconnect();

  expect(getSentNames()).toEqual(names);
});

test('a prompt refusal rejects the submission', async () => {
  const {queue, sendStep} = createQueue({isOnline: true});
  sendStep.mockRejectedValue(WRONG_PIN);

  await expect(queue.submit(createStep('startTrip'))).rejects.toMatchObject({
    code: 'wrongPin',
    details: {count: 4},
  });
});

test('a step with no reply after 6 s becomes unconfirmed', async () => {
  const {queue, sendStep, getStatuses} = createQueue({isOnline: true});
  sendStep.mockReturnValue(new Promise(() => undefined));

  void queue.submit(createStep('markArrived'));
  await jest.advanceTimersByTimeAsync(6000);

  expect(getStatuses()).toEqual(['unconfirmed']);
});

test('a step whose call timed out is sent again within 10 s', async () => {
  const {queue, sendStep, getStatuses} = createQueue({isOnline: true});
  sendStep.mockRejectedValueOnce(new OyenkoError('timeout', 'No reply arrived.'));
  await queue.submit(createStep('completeTrip'));

  await jest.advanceTimersByTimeAsync(10_000);

  expect(getStatuses()).toEqual(['confirmed']);
});

test('a refused start blocks the completion of that trip only', async () => {
  const {sendStep, getStatuses, reconnect} = await createOfflineQueue(
    createStep('startTrip'),
    createStep('completeTrip'),
    createStep('completeTrip', 'otherTrip'),
  );
  sendStep.mockRejectedValueOnce(WRONG_PIN);

  await reconnect();

  expect(getStatuses()).toEqual(['refused', 'unconfirmed', 'confirmed']);
});

test('a corrected start releases the blocked completion', async () => {
  const {queue, sendStep, getSentNames, reconnect} = await createOfflineQueue(
    createStep('startTrip'),
    createStep('completeTrip'),
  );
  sendStep.mockRejectedValueOnce(WRONG_PIN);
  await reconnect();

  await queue.submit(createStep('startTrip'));

  expect(getSentNames()).toEqual(['startTrip', 'startTrip', 'completeTrip']);
});

test('an unsent completion outlives its trip’s removal from the route', async () => {
  const {queue, getStatuses} = await createOfflineQueue(createStep('completeTrip'));

  queue.removeEndedTrips([]);

  expect(getStatuses()).toEqual(['unconfirmed']);
});

test('the sent steps of an ended trip are forgotten', async () => {
  const {queue, getStatuses} = createQueue({isOnline: true});
  await queue.submit(createStep('completeTrip'));

  queue.removeEndedTrips([]);

  expect(getStatuses()).toEqual([]);
});
