import {postLedgerRow} from '../../functions/src/ledger/wallets';
import type {TestBackend} from '../../dev/testing/TestBackend';
import {expect, test} from '../support/fixtures';
import type {Phone} from '../support/Phone';
import {signUpAsStudent} from '../support/signUpAsStudent';

const MAIN_GATE = {lat: 6.5177, lng: 3.38517};
const NEW_HALL = {lat: 6.51983, lng: 3.39244};
const FACULTY_OF_SCIENCE = {lat: 6.51525, lng: 3.39937};

function creditWallet(backend: TestBackend, userId: string, amount: number) {
  return backend.store.runTransaction(transaction =>
    postLedgerRow(transaction, userId, {
      id: `topup-${userId}`,
      kind: 'topup',
      refType: 'topup',
      refId: userId,
      description: 'Bank transfer',
      currency: 'NGN',
      amount,
      availableChange: amount,
    }),
  );
}

async function readPickupPin(phone: Phone) {
  const label = await phone.getControl('Your pickup PIN', 'img').getAttribute('aria-label');
  return label!.replace(/\D/g, '');
}

test('a new user takes a wallet ride, and the held fare reaches the driver', async ({
  backend,
  openPhone,
}) => {
  const driver = await backend.createDriver();
  const [riderPhone, driverPhone] = await Promise.all([openPhone(null), openPhone(driver)]);
  const rider = await signUpAsStudent(riderPhone, backend, 'Ada Okafor', '239999001');
  await creditWallet(backend, rider.id, 500_000);
  await driverPhone.setPosition(MAIN_GATE);
  await driverPhone.press('Go online');
  await driverPhone.expectText('Looking for requests');
  await driverPhone.expectAccessible();

  await riderPhone.press('Where to, Ada?');
  await riderPhone.enterText('Drop-off', 'fos');
  await riderPhone.press(/^Faculty of Science/);
  await riderPhone.press('Charter', 'radio');
  await riderPhone.press('Book Charter · ₦1,200');
  await driverPhone.press('Accept');
  await riderPhone.expectText('Tunde is 4 min away');
  expect(await backend.getBalances(rider)).toEqual({available: 380_000, held: 120_000});
  await driverPhone.expectAccessible();

  await driverPhone.setPosition(NEW_HALL);
  await riderPhone.expectText('Tunde is 1 min away');
  await driverPhone.press('I’ve arrived');
  await driverPhone.expectText('Ada knows you’re here');
  await riderPhone.expectText('Tunde is here');
  await riderPhone.expectAccessible();
  await driverPhone.press('Start ride');
  await driverPhone.enterText('Rider’s PIN', await readPickupPin(riderPhone));
  await driverPhone.expectAccessible();
  await driverPhone.press('Confirm start');
  await riderPhone.expectText('On the way to Faculty of Science');

  await driverPhone.setPosition(FACULTY_OF_SCIENCE);
  await driverPhone.press('Complete ride');
  await driverPhone.press('Confirm drop-off');
  await driverPhone.expectText('₦1,200 added to your wallet');
  expect(await backend.getBalances(rider)).toEqual({available: 380_000, held: 0});
  expect(await backend.getBalances(driver)).toEqual({available: 120_000, held: 0});

  await driverPhone.press('Rate Ada');
  for (const phone of [riderPhone, driverPhone]) {
    await phone.press('5 stars', 'radio');
    await phone.press('Submit rating');
  }
  await driverPhone.press('Earnings', 'tab');
  await driverPhone.expectText('5.0 from 1 rating');
  await driverPhone.expectAccessible();
});
