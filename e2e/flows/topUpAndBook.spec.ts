import {expect, test} from '../support/fixtures';

test('a blocked booking goes through top-up to a booked ride', async ({openPhone, backend}) => {
  const ride = {
    pickupId: 'new-hall',
    dropoffId: 'main-gate',
    type: 'charter',
    seats: 1,
    paymentMethod: 'wallet',
  } as const;
  const rider = await backend.createRider({balance: 50_000, fields: {recentRides: [ride]}});
  const phone = await openPhone(rider);
  await phone.press(/New Hall.*Main Gate/);
  await phone.expectText('Your wallet is ₦700 short');

  await phone.press('Top up');
  await phone.expectText('You need ₦700 more');
  await phone.expectAccessible();
  await phone.press('Continue to pay ₦700');
  await phone.page
    .frameLocator('iframe[title="Checkout"]')
    .getByRole('button', {name: 'Pay ₦700'})
    .click();

  await phone.press('Book Charter · ₦1,200');
  await phone.press('Minimise');
  await phone.press('Wallet', 'tab');
  await expect(phone.getControl('Held for 1 ride: ₦1,200')).toBeVisible();
  await phone.expectAccessible();
  expect(await backend.getBalances(rider)).toEqual({available: 0, held: 120_000});
});
