import {LocationPublisher} from '../data/LocationPublisher';

const TRIP = {kind: 'ride', tripId: 'trip'} as const;
const DEGREES_PER_METER = 1 / 111_195;

/** A started publisher with one trip. It records the second at which each written fix was measured. */
function createPublisher() {
  const writes = {presence: [], trip: []};
  const device = {position: null, listener: null, signal: Promise.resolve()};
  const record = (seconds, fix) => {
    seconds.push(fix.recordedAt / 1000);
    return device.signal;
  };
  const publisher = new LocationPublisher(
    {
      getPosition: async () => device.position,
      watchPosition: listener => {
        device.listener = listener;
        return () => undefined;
      },
    },
    {
      writePresence: fix => record(writes.presence, fix),
      writeTripFix: (_trip, fix) => record(writes.trip, fix),
    },
    deviceTime => deviceTime,
  );
  publisher.setTrips([TRIP]);
  const stop = publisher.start();

  async function report(second, {northMeters = second * 5, accuracyMeters = 10} = {}) {
    const lat = northMeters * DEGREES_PER_METER;
    device.position = {lat, lng: 0, accuracyMeters, measuredAt: second * 1000};
    device.listener(device.position);
    await jest.advanceTimersByTimeAsync(0);
  }
  async function reportUntil(lastSecond, fields?) {
    for (let second = 0; second <= lastSecond; second += 2) {
      await report(second, fields);
    }
  }
  /** Leaves writes pending, and returns the function that settles them. */
  function loseSignal() {
    let settleWrites;
    device.signal = new Promise(resolve => (settleWrites = resolve));
    return async () => {
      settleWrites();
      await jest.advanceTimersByTimeAsync(0);
    };
  }
  return {publisher, writes, stop, report, reportUntil, loseSignal};
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a moving driver’s trip gets a fix every 2 s', async () => {
  const {writes, reportUntil} = createPublisher();

  await reportUntil(6);

  expect(writes.trip).toEqual([0, 2, 4, 6]);
});

test('a resting driver’s trip gets a fix every 16 s', async () => {
  const {writes, reportUntil} = createPublisher();

  await reportUntil(40, {northMeters: 0});

  expect(writes.trip).toEqual([0, 16, 32]);
});

test('the presence is written every 46 s, however fast the driver moves', async () => {
  const {writes, reportUntil} = createPublisher();

  await reportUntil(120);

  expect(writes.presence).toEqual([0, 46, 92]);
});

test('an out-of-order position is dropped', async () => {
  const {publisher, report} = createPublisher();
  await report(10);

  await report(8);

  expect(publisher.position.getSnapshot().measuredAt).toBe(10_000);
});

test('positions count again after the device clock is set back', async () => {
  const {publisher, report} = createPublisher();
  await report(3600);

  await report(2);

  expect(publisher.position.getSnapshot().measuredAt).toBe(2000);
});

test('an inaccurate position reaches the presence but no trip', async () => {
  const {writes, report} = createPublisher();

  await report(0, {accuracyMeters: 400});

  expect(writes).toEqual({presence: [0], trip: []});
});

test('after a loss of signal, only the newest fix follows the one in flight', async () => {
  const {writes, reportUntil, loseSignal} = createPublisher();
  const restoreSignal = loseSignal();
  await reportUntil(60);

  await restoreSignal();

  expect(writes).toEqual({presence: [0, 60], trip: [0, 60]});
});

test('a waiting fix is not written to a trip that has ended', async () => {
  const {publisher, writes, reportUntil, loseSignal} = createPublisher();
  const restoreSignal = loseSignal();
  await reportUntil(10);

  publisher.setTrips([]);
  await restoreSignal();

  expect(writes.trip).toEqual([0]);
});

test('publishFreshFix writes a fix that is not yet due', async () => {
  const {publisher, writes, reportUntil} = createPublisher();
  await reportUntil(10, {northMeters: 0});

  await publisher.publishFreshFix(TRIP.tripId);

  expect(writes.trip).toEqual([0, 10]);
});

test('a stopped publisher writes nothing', async () => {
  const {writes, report, stop} = createPublisher();

  stop();
  await report(0);

  expect(writes).toEqual({presence: [], trip: []});
});
