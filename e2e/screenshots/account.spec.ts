import {userPaths} from '../../domain/documents/user';
import {createImagePick} from '../../dev/seed/images';
import {setNextImagePick} from '../support/deliveryActions';
import {expect, test} from '../support/fixtures';

test.beforeEach(({backend}) => backend.createDefaultCampus({name: 'University of Lagos'}));

test('the Account tab and its settings', async ({backend, openPhone}) => {
  const riderRating = {starTotal: 49, count: 10};
  const phone = await openPhone(await backend.createRider({fields: {riderRating}}));
  await phone.press('Account', 'tab');
  await phone.capture('account', 'default');
  await phone.press('Edit name');
  await phone.capture('account', 'edit-name');
  await phone.press('Close');
  await phone.getText('Delete account').scrollIntoViewIfNeeded();
  await phone.capture('account', 'settings');
  await phone.press('Sign out other devices');
  await phone.capture('account', 'sign-out-others');
  await phone.press('Cancel');

  await phone.press('Help');
  await phone.press('What does it cost to cancel?');
  await phone.capture('help', 'default');
  await phone.press('Back');
  await phone.press('About Oyenko');
  await phone.capture('about', 'default');
  await phone.press('Back');

  await phone.press('Delete account');
  await phone.expectText('There is money in your wallet');
  await phone.capture('delete-account', 'blocked');
});

test('a guest adds an ID and deletes the account', async ({backend, openPhone}) => {
  const guest = await backend.createRider({name: 'Bola Hassan', role: 'guest', balance: 0});
  const phone = await openPhone(guest);
  await phone.press('Account', 'tab');
  await phone.capture('account', 'guest');
  await phone.press('Drive with Oyenko');
  await phone.capture('driver-application', 'guest');
  await phone.press('Go to campus ID');
  await phone.enterText('Matric number', '1234');
  await phone.press('Send for review');
  await phone.capture('campus-id', 'invalid');
  await phone.enterText('Matric number', '239999002');
  await phone.press('Send for review');
  await phone.expectText('Your ID is in review');
  await phone.capture('campus-id', 'sent');
  await phone.press('Done');
  await phone.press('Back');

  await phone.press('Delete account');
  await phone.expectText('Nothing is open');
  await phone.capture('delete-account', 'ready');
  await phone.press('Delete my account');
  await phone.capture('delete-account', 'confirm');
});

test('a suspended user with a long name and a rejected ID', async ({backend, openPhone}) => {
  const user = await backend.createRider({
    name: 'Ọláolúwa Oluwadamilare Adébáyọ̀-Ogundimu',
    fields: {
      idStatus: 'rejected',
      idRejectionReason: 'This number belongs to another student.',
      isSuspended: true,
      suspensionReason: 'Three unpaid cash fares.',
    },
  });
  const phone = await openPhone(user);
  await phone.press('Account', 'tab');
  await phone.capture('account', 'suspended');
  await phone.press('Correct it');
  await phone.capture('campus-id', 'rejected');
});

test('the driver application', async ({backend, openPhone}) => {
  const applicant = await backend.createRider({name: 'Tunde Adeyemi'});
  const userPath = userPaths.user(applicant.id);
  const phone = await openPhone(applicant);
  await phone.press('Account', 'tab');
  await phone.press('Drive with Oyenko');
  await phone.capture('driver-application', 'default');
  await phone.press('Send application');
  await phone.capture('driver-application', 'invalid');

  await phone.enterText('Make and model', 'TVS King');
  await phone.enterText('Colour', 'Yellow');
  await phone.enterText('Number plate', 'kja 482 xy');
  for (const [label, kind] of [
    ['Driving licence', 'licence'],
    ['Vehicle photo', 'vehicle'],
  ] as const) {
    await setNextImagePick(phone, await createImagePick(kind));
    await phone.press(`${label}: add a photo`);
    await phone.press('Choose from gallery');
    await phone.getControl(`View ${label}`).scrollIntoViewIfNeeded();
  }
  await phone.capture('driver-application', 'filled');
  await phone.press('Send application');
  await phone.expectText('Your application is in review');
  await phone.capture('driver-application', 'pending');

  const rejectionReason = 'We can’t read the expiry date on your licence.';
  await backend.store.update(userPaths.vehicle(applicant.id), {rejectionReason});
  await backend.store.update(userPath, {driverStatus: 'rejected'});
  await phone.expectText(rejectionReason);
  await phone.capture('driver-application', 'rejected');
  await backend.store.update(userPath, {driverStatus: 'suspended'});
  await phone.expectText('You can’t drive for now');
  await phone.capture('driver-application', 'suspended');
  await backend.store.update(userPath, {driverStatus: 'approved'});
  await phone.expectText('You’re approved to drive');
  await phone.capture('driver-application', 'approved');

  await phone.press('Switch to Driver mode');
  await expect(phone.getControl('Drive', 'tab')).toHaveAttribute('aria-selected', 'true');
  await phone.press('Account', 'tab');
  await phone.capture('account', 'driver');
});
