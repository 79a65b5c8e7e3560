import {disputePaths} from '@domain/documents/dispute';
import {ledgerPaths} from '@domain/documents/ledger';
import {HOUR_MS, MINUTE_MS} from '@domain/time';
import {backend, setUpBackend} from '../../../../dev/testing/handlerBackend';

setUpBackend();

const FULLY_REFUNDED = {available: 500_000, held: 0};

async function runJobAfter(durationMs) {
  backend.advanceClock(durationMs);
  await backend.runJob('expireOverdueTrips');
}

test('refunds the hold when the ride expires', async () => {
  const {rider, trip} = await backend.createRide('requested');

  await runJobAfter(5 * MINUTE_MS);

  expect((await backend.getTrip(trip)).state).toBe('expired');
  expect(await backend.getBalances(rider)).toEqual(FULLY_REFUNDED);
});

test('the rider’s app cannot expire a ride before its deadline', async () => {
  const {rider, trip} = await backend.createRide('requested');
  backend.advanceClock(5 * MINUTE_MS - 1);

  await backend.call(rider, 'expireTrip', trip);

  expect((await backend.getTrip(trip)).state).toBe('requested');
});

test('two overlapping runs of the job refund once', async () => {
  const {rider} = await backend.createRide('requested');

  await Promise.all([runJobAfter(5 * MINUTE_MS), runJobAfter(0)]);

  expect(await backend.getBalances(rider)).toEqual(FULLY_REFUNDED);
});

test('a ride that cannot be refunded does not keep a delivery from expiring', async () => {
  const {rider} = await backend.createRide('requested');
  const {sender} = await backend.createDelivery('accepted');
  await backend.store.delete(ledgerPaths.wallet(rider.id));

  await expect(runJobAfter(30 * MINUTE_MS)).rejects.toThrow('1 of rides failed.');

  expect(await backend.getBalances(sender)).toEqual(FULLY_REFUNDED);
});

test.each(['accepted', 'arriving'])(
  'a ride that is still %s after 30 minutes is refunded in full',
  async state => {
    const {rider, trip} = await backend.createRide(state);

    await runJobAfter(30 * MINUTE_MS);

    expect((await backend.getTrip(trip)).cancellation).toEqual({
      by: 'system',
      reason: 'startTimeout',
      fee: 0,
    });
    expect(await backend.getBalances(rider)).toEqual(FULLY_REFUNDED);
  },
);

test('a cancellation after 30 minutes is free although the job has not run', async () => {
  const {rider, trip} = await backend.createRide('arriving');
  backend.advanceClock(30 * MINUTE_MS);

  await backend.call(rider, 'cancelTrip', {...trip, reason: 'waitTooLong', expectedFee: 5000});

  expect(await backend.getBalances(rider)).toEqual(FULLY_REFUNDED);
});

test('a ride in progress for 3 hours opens a dispute and keeps its hold', async () => {
  const {rider, trip} = await backend.createRide('in_progress');

  await runJobAfter(3 * HOUR_MS);

  const {state, disputeId} = await backend.getTrip(trip);
  expect(state).toBe('cancelled');
  expect((await backend.store.get(disputePaths.dispute(disputeId))).status).toBe('open');
  expect(await backend.getBalances(rider)).toEqual({available: 380_000, held: 120_000});
});

test('a timeout frees both parties for another ride', async () => {
  const {rider, driver} = await backend.createRide('in_progress');
  await runJobAfter(3 * HOUR_MS);

  const nextTrip = await backend.bookRide(rider);
  await backend.driveTrip(driver, nextTrip, 'accepted');

  expect((await backend.getTrip(nextTrip)).driverId).toBe(driver.id);
});
