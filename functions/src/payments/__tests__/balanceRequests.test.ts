import {auditPaths} from '@domain/documents/audit';
import {paymentPaths} from '@domain/documents/payment';
import {backend, collectOutcomes} from '../../../../dev/testing/handlerBackend';
import {gateway, getAvailable, setUpPaymentBackend} from '../../../../dev/testing/paymentBackend';
import {arrangeBalanceRequest} from '../../../../dev/testing/paymentFixtures';

setUpPaymentBackend();

async function createOpenRequest(balance = 500_000) {
  const [rider, admin] = await Promise.all([backend.createRider({balance}), backend.createAdmin()]);
  const reference = await arrangeBalanceRequest(backend, rider);
  const pay = (payingAdmin = admin) =>
    backend.call(payingAdmin, 'payBalanceRequest', {
      ...reference,
      campusId: payingAdmin.campusId,
      expectedAmount: balance,
    });
  return {rider, admin, reference, pay};
}

test('an admin pays the whole balance, even below the withdrawal minimum', async () => {
  const {rider, pay} = await createOpenRequest(35_000);

  await pay();

  expect(await getAvailable(rider)).toBe(0);
  expect([...gateway.paystack.transfers.values()]).toMatchObject([{amount: 35_000}]);
});

test('the payout is in the audit log', async () => {
  const {pay} = await createOpenRequest();

  await pay();

  expect(await backend.store.query({collection: auditPaths.entries, limit: 5})).toMatchObject([
    {summary: 'Paid out a balance of ₦5,000', subject: 'Ada Okafor', adminName: 'Funke Alabi'},
  ]);
});

test('two admins who pay at once send one transfer', async () => {
  const {pay} = await createOpenRequest();
  const otherAdmin = await backend.createAdmin();

  const outcomes = await collectOutcomes([pay(), pay(otherAdmin)]);

  expect([outcomes, gateway.paystack.transfers.size]).toEqual([['ok', 'ok'], 1]);
});

test('a payout is refused when the balance is not the one that the admin saw', async () => {
  const {rider, pay} = await createOpenRequest();
  await backend.bookRide(rider);

  await expect(pay()).rejects.toMatchObject({code: 'balanceChanged'});
});

test('a payout is refused when the user has replaced the request', async () => {
  const {rider, pay} = await createOpenRequest();
  await backend.call(rider, 'cancelBalanceRequest', {});
  await arrangeBalanceRequest(backend, rider);

  await expect(pay()).rejects.toMatchObject({code: 'balanceRequestClosed'});
});

test('an admin of another campus cannot pay', async () => {
  const {pay} = await createOpenRequest();
  const otherAdmin = await backend.createAdmin({campusId: (await backend.createCampus()).id});

  await expect(pay(otherAdmin)).rejects.toMatchObject({code: 'permissionDenied'});
});

test('an admin cannot pay their own request', async () => {
  const admin = await backend.createAdmin({balance: 500_000});
  const reference = await arrangeBalanceRequest(backend, admin);

  const payout = backend.call(admin, 'payBalanceRequest', {...reference, expectedAmount: 500_000});

  await expect(payout).rejects.toMatchObject({code: 'ownPaymentCase'});
});

test('a rejection gives the user its reason', async () => {
  const {rider, admin, reference} = await createOpenRequest();

  await backend.call(admin, 'rejectBalanceRequest', {...reference, reason: 'The names differ.'});

  expect(await backend.store.get(paymentPaths.balanceRequest(rider.id))).toMatchObject({
    status: 'rejected',
    rejectionReason: 'The names differ.',
  });
  expect(backend.getPushTitles(rider)).toEqual(['Balance request declined']);
});

test('a second request is refused while one is open', async () => {
  const {rider} = await createOpenRequest();

  await expect(arrangeBalanceRequest(backend, rider)).rejects.toMatchObject({
    code: 'balanceRequestOpen',
  });
});

test('an empty wallet cannot be requested', async () => {
  await expect(createOpenRequest(0)).rejects.toMatchObject({code: 'noAvailableBalance'});
});
