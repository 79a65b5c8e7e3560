import {bookingPaths} from '@domain/documents/booking';
import {ledgerPaths} from '@domain/documents/ledger';
import {backend} from '../../../../dev/testing/handlerBackend';
import {getAvailable, getWallet, setUpPaymentBackend} from '../../../../dev/testing/paymentBackend';
import {arrangeWithdrawal} from '../../../../dev/testing/paymentFixtures';
import {reverseRelease} from '../corrections';

setUpPaymentBackend();

function reverseRideRelease({tripId}, amount: number) {
  return backend.store.runTransaction(async transaction => {
    const hold = await transaction.getRequired(ledgerPaths.hold({refType: 'ride', refId: tripId}));
    await reverseRelease(transaction, hold, amount);
  });
}

test('moves the amount from the driver back to the rider', async () => {
  const {rider, driver, trip} = await backend.createRide('completed');

  await reverseRideRelease(trip, 50_000);

  expect([await getAvailable(rider), await getAvailable(driver)]).toEqual([430_000, 70_000]);
});

test('corrects the earning of the driver', async () => {
  const {driver, trip} = await backend.createRide('completed');

  await reverseRideRelease(trip, 50_000);

  expect(
    await backend.store.query({collection: bookingPaths.earningDays(driver.id), limit: 5}),
  ).toMatchObject([{walletAmount: 70_000, tripCount: 1}]);
});

test('what the driver has withdrawn becomes debt', async () => {
  const {driver, trip} = await backend.createRide('completed');
  await arrangeWithdrawal(backend, driver, 100_000);

  await reverseRideRelease(trip, 120_000);

  expect(await getWallet(driver)).toMatchObject({available: 0, debt: 100_000});
});

test('successive reversals cannot exceed what was paid', async () => {
  const {trip} = await backend.createRide('completed');
  await reverseRideRelease(trip, 70_000);

  await expect(reverseRideRelease(trip, 50_001)).rejects.toMatchObject({code: 'invalidRequest'});
});

test('returns a cancellation fee', async () => {
  const {rider, trip} = await backend.createRide('accepted');
  await backend.call(rider, 'cancelTrip', {...trip, reason: 'other', expectedFee: 5_000});

  await reverseRideRelease(trip, 5_000);

  expect(await getAvailable(rider)).toBe(500_000);
});
