import {ledgerPaths} from '@domain/documents/ledger';
import type {UserAccount} from '@domain/documents/user';
import {hasErrorCode} from '@domain/errors';
import {DAY_MS, HOUR_MS} from '@domain/time';
import type {ServerDependencies} from '../../core/dependencies';
import {DocumentStore} from '../../core/DocumentStore';
import {seedSeatBooking} from '../../../../dev/seed/departures';
import {backend, collectOutcomes, setUpBackend} from '../../../../dev/testing/handlerBackend';
import {
  arrangeOffer,
  arrangeSeatBooking,
  arrangeShuttle,
  getDeparture,
} from '../../../../dev/testing/seatFixtures';

setUpBackend();

const DECISION_DELAY_MS = 3 * DAY_MS - HOUR_MS;
const FULL_BALANCE = {available: 500_000, held: 0};

function createRiders(count: number) {
  return Promise.all(Array.from({length: count}, () => backend.createRider()));
}

/** The dependencies of another server instance, which has a booking queue of its own. */
function createInstance(clock = backend.dependencies.clock): ServerDependencies {
  return {...backend.dependencies, clock, store: new DocumentStore(backend.store.firestore, clock)};
}

/** Repeats the call with the same id after `contention`, as a user does who is told to try again. */
async function bookUntilAnswered(
  instance: ServerDependencies,
  passenger: UserAccount,
  departureId: string,
  bookingId = backend.store.createId(),
): Promise<unknown> {
  return seedSeatBooking(instance, passenger, departureId, {bookingId}).catch(error =>
    hasErrorCode(error, 'contention')
      ? bookUntilAnswered(instance, passenger, departureId, bookingId)
      : Promise.reject(error),
  );
}

test('of two users who book the last seat, one is refused and not charged', async () => {
  const {departureId} = await arrangeOffer(backend, {seats: 1});
  const riders = await createRiders(2);

  const outcomes = await collectOutcomes(
    riders.map(rider => bookUntilAnswered(createInstance(), rider, departureId)),
  );

  expect(outcomes).toEqual(['noSeatsLeft', 'ok']);
  const balances = await Promise.all(riders.map(rider => backend.getBalances(rider)));
  expect(balances).toEqual(
    expect.arrayContaining([FULL_BALANCE, {available: 300_000, held: 200_000}]),
  );
});

test('30 users booking 14 seats yield exactly 14 holds', async () => {
  const {departureId} = await arrangeOffer(backend, {seats: 14});
  const riders = await createRiders(30);
  const instances = [createInstance(), createInstance()];

  const outcomes = await collectOutcomes(
    riders.map((rider, index) => bookUntilAnswered(instances[index % 2]!, rider, departureId)),
  );

  expect(outcomes).toEqual([...Array(16).fill('noSeatsLeft'), ...Array(14).fill('ok')]);
  expect(await backend.store.count({collection: ledgerPaths.holds, limit: 30})).toBe(14);
  expect(await getDeparture(backend, departureId)).toMatchObject({state: 'full', seatsLeft: 0});
}, 180_000);

test('a booking that races the driver’s cancellation is refused or refunded', async () => {
  const {driver, departureId} = await arrangeOffer(backend);
  const rider = await backend.createRider();

  const [[outcome]] = await Promise.all([
    collectOutcomes([bookUntilAnswered(createInstance(), rider, departureId)]),
    backend.call(driver, 'cancelIntercityOffer', {departureId}),
  ]);

  expect(['ok', 'departureUnavailable']).toContain(outcome);
  expect(await backend.getBalances(rider)).toEqual(FULL_BALANCE);
});

test('a booking that races the 48-hour job is refused or refunded', async () => {
  const {departureId} = await arrangeShuttle(backend);
  const rider = await backend.createRider();
  backend.advanceClock(DECISION_DELAY_MS);
  // The booking runs on an instance whose clock has not reached the deadline.
  const instance = createInstance({now: () => backend.now - 1});

  const [[outcome]] = await Promise.all([
    collectOutcomes([bookUntilAnswered(instance, rider, departureId)]),
    backend.runJob('applyDepartureDeadlines'),
  ]);

  expect(['ok', 'departureUnavailable']).toContain(outcome);
  expect(await backend.getBalances(rider)).toEqual(FULL_BALANCE);
});

test('two overlapping runs of the job refund once', async () => {
  const {departureId} = await arrangeShuttle(backend);
  const {passenger} = await arrangeSeatBooking(backend, departureId);
  backend.advanceClock(DECISION_DELAY_MS);

  await Promise.all([1, 2].map(() => backend.runJob('applyDepartureDeadlines')));

  expect(await backend.getBalances(passenger)).toEqual(FULL_BALANCE);
  expect(backend.getPushTitles(passenger)).toEqual(['1 seat booked', 'Your booking was cancelled']);
});

test('a run that fails halfway finishes on the next', async () => {
  const first = await arrangeShuttle(backend);
  const second = await arrangeShuttle(backend, {minSeats: 3});
  const {passenger: earlyPassenger} = await arrangeSeatBooking(backend, first.departureId);
  const {passenger: latePassenger} = await arrangeSeatBooking(backend, second.departureId);
  const {passenger: blockedPassenger} = await arrangeSeatBooking(backend, second.departureId);
  backend.advanceClock(DECISION_DELAY_MS);
  // A missing wallet makes one refund of the second shuttle throw.
  const walletPath = ledgerPaths.wallet(blockedPassenger.id);
  const wallet = await backend.store.getRequired(walletPath);
  await backend.store.delete(walletPath);
  await expect(backend.runJob('applyDepartureDeadlines')).rejects.toThrow('1 of departures failed');
  await backend.store.set(walletPath, wallet);

  await backend.runJob('applyDepartureDeadlines');

  for (const passenger of [earlyPassenger, latePassenger, blockedPassenger]) {
    expect(await backend.getBalances(passenger)).toEqual(FULL_BALANCE);
  }
});
