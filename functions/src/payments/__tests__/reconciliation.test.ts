import {ledgerPaths} from '@domain/documents/ledger';
import {backend} from '../../../../dev/testing/handlerBackend';
import {
  getOpenAlerts,
  getWallet,
  setUpPaymentBackend,
} from '../../../../dev/testing/paymentBackend';

setUpPaymentBackend();

/** A wallet with ₦5,000 in its rows and ₦5,100 available. */
async function createDriftedRider() {
  const rider = await backend.createRider();
  await backend.store.update(ledgerPaths.wallet(rider.id), {available: 510_000});
  await backend.runJob('reconcileWallets');
  return rider;
}

test('consistent wallets are marked as reconciled without an alert', async () => {
  const {rider} = await backend.createRide('completed');
  await backend.bookRide(rider);

  await backend.runJob('reconcileWallets');

  expect([await getOpenAlerts(), (await getWallet(rider)).isReconciled]).toEqual([[], true]);
});

test('a balance that differs from its rows is reported', async () => {
  const rider = await createDriftedRider();

  expect(await getOpenAlerts()).toMatchObject([
    {
      kind: 'reconciliationMismatch',
      userId: rider.id,
      differences: [{subject: 'available', expected: 500_000, actual: 510_000}],
    },
  ]);
});

test('held money without an open hold is reported', async () => {
  const {kind, tripId} = await backend.bookRide(await backend.createRider());
  await backend.store.delete(ledgerPaths.hold({refType: kind, refId: tripId}));

  await backend.runJob('reconcileWallets');

  expect(await getOpenAlerts()).toMatchObject([
    {differences: [{subject: 'openHolds', expected: 0, actual: 120_000}]},
  ]);
});

test('a drift that persists is reported once', async () => {
  await backend.bookRide(await createDriftedRider());

  await backend.runJob('reconcileWallets');

  expect(await getOpenAlerts()).toHaveLength(1);
});

test('an admin marks an alert as handled', async () => {
  await createDriftedRider();
  const [{id: alertId, campusId}] = await getOpenAlerts();

  await backend.call(await backend.createAdmin(), 'closePaymentAlert', {
    campusId,
    alertId,
    note: 'Repaired.',
  });

  expect(await getOpenAlerts()).toEqual([]);
});
