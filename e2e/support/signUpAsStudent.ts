import {readSignInCode} from '../../dev/testing/sharedBackend';
import type {TestBackend} from '../../dev/testing/TestBackend';
import type {Phone} from './Phone';

/** Takes a signed-out phone through sign-in and onboarding to Home. */
export async function signUpAsStudent(
  phone: Phone,
  backend: TestBackend,
  name: string,
  matricNumber: string,
) {
  const address = `${backend.store.createId().toLowerCase()}@oyenko.example`;
  await phone.press('E-mail', 'radio');
  await phone.enterText('E-mail address', address);
  await phone.press('Send code');
  await phone.expectText('Enter your code');
  await phone.enterText('6-digit code', (await readSignInCode(address))!);
  await phone.enterText('Full name', name);
  await phone.press('Campus');
  await phone.press(backend.campus.name, 'radio');
  await phone.enterText('Matric number', matricNumber);
  await phone.press('Create account');
  await phone.expectText('Where to');
  return {id: (await backend.dependencies.auth.getUserByEmail(address)).uid};
}
