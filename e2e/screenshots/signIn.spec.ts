import {readSignInCode} from '../../dev/testing/sharedBackend';
import {test} from '../support/fixtures';

test('sign-in and onboarding', async ({openPhone, backend}) => {
  const address = `${backend.store.createId().slice(0, 8).toLowerCase()}@oyenko.example`;
  const phone = await openPhone(null);
  await phone.expectText('Sign in or join');
  await phone.capture('welcome', 'default');
  await phone.enterText('Phone number', '0802 12');
  await phone.press('Send code');
  await phone.expectText('Enter a Nigerian or Ghanaian mobile number.');
  await phone.capture('welcome', 'invalid');

  await phone.press('E-mail', 'radio');
  await phone.enterText('E-mail address', address);
  await phone.press('Send code');
  await phone.expectText('Enter your code');
  await phone.capture('code', 'default');
  const code = await readSignInCode(address);
  await phone.enterText('6-digit code', code === '000000' ? '111111' : '000000');
  await phone.expectText('Code wrong or expired');
  await phone.capture('code', 'wrong');

  await phone.enterText('6-digit code', code!);
  await phone.expectText('Set up your account');
  await phone.capture('onboarding', 'default');
  await phone.enterText('Full name', 'Ada Okafor');
  await phone.press('Campus');
  await phone.expectText('UNILAG · Lagos');
  await phone.capture('onboarding', 'campuses');
  await phone.press(/^University of Lagos UNILAG/, 'radio');
  await phone.enterText('Matric number', '1234');
  await phone.press('Create account');
  await phone.expectText('doesn’t look like');
  await phone.capture('onboarding', 'invalid');
});
