import {act, screen} from '@testing-library/react-native';
import {userPaths} from '@domain/documents/user';
import {
  backend,
  enterText,
  press,
  renderApp,
  setUpScreenTests,
} from '../../../../dev/testing/screens/renderApp';
import {readSignInCode} from '../../../../dev/testing/sharedBackend';

setUpScreenTests();

async function requestEmailCode() {
  const address = `${backend.store.createId().toLowerCase()}@oyenko.example`;
  await press('E-mail', 'radio');
  await enterText('E-mail address', address);
  await press('Send code');
  await screen.findByText('Enter your code');
  return readSignInCode(address);
}

async function fillOnboarding(matricNumber) {
  await enterText('6-digit code', await requestEmailCode());
  await enterText('Full name', 'Ada Okafor');
  await press(/^Campus/);
  await press(backend.campus.name, 'radio');
  await enterText('Matric number', matricNumber);
  await press('Create account');
}

test('acceptance check 1: a malformed matric number shows an inline error and saves no account', async () => {
  const {dependencies} = await renderApp(null);

  await fillOnboarding('ABC-12');

  expect(await screen.findByText(/doesn’t look like a UNILAG matric number/)).toBeOnTheScreen();
  const userId = dependencies.firebase.auth.currentUser.uid;
  expect(await backend.store.get(userPaths.user(userId))).toBeNull();
});

test('a new student reaches Home after onboarding', async () => {
  await renderApp(null);

  await fillOnboarding('239 999 001');

  expect(await screen.findByRole('tab', {name: 'Home'})).toBeOnTheScreen();
});

test('a wrong code shows "code wrong or expired"', async () => {
  await renderApp(null);
  const code = await requestEmailCode();

  await enterText('6-digit code', code === '000000' ? '111111' : '000000');

  expect(await screen.findByText(/Code wrong or expired/)).toBeOnTheScreen();
});

test('the session survives a restart without a connection', async () => {
  const app = await renderApp(await backend.createRider());
  await screen.findByRole('tab', {name: 'Home'});
  app.setOnline(false);

  await app.restart();

  expect(await screen.findByRole('tab', {name: 'Home'})).toBeOnTheScreen();
});

test('a restart while the user reads the code returns to the code screen', async () => {
  const app = await renderApp(null);
  const code = await requestEmailCode();

  await app.restart();
  await enterText('6-digit code', code);

  expect(await screen.findByText('Set up your account')).toBeOnTheScreen();
});

test('offers Retry when the server has not answered after 15 s', async () => {
  await renderApp(null);
  await enterText('Phone number', '0802 123 4567');
  jest.spyOn(globalThis, 'fetch').mockReturnValueOnce(new Promise(() => undefined));
  jest.useFakeTimers({doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate']});
  await press('Send code');

  await act(() => jest.advanceTimersByTimeAsync(15_000));
  jest.useRealTimers();

  expect(screen.getByRole('button', {name: 'Retry · Send code'})).toBeEnabled();
});
