import {screen, waitFor} from '@testing-library/react-native';
import {tripPaths} from '@domain/documents/trip';
import {userPaths} from '@domain/documents/user';
import {DEFAULT_POSITION} from '../../../../dev/appFakes/FakeDevice';
import {createImagePick} from '../../../../dev/seed/images';
import {putDriverOnline} from '../../../../dev/seed/trips';
import {
  backend,
  enterText,
  press,
  renderApp,
  setUpScreenTests,
} from '../../../../dev/testing/screens/renderApp';

setUpScreenTests();

async function openAccountTab(user) {
  const app = await renderApp(user);
  await press('Account', 'tab');
  return app;
}

async function signOut() {
  await press(/Sign out$/);
  await press('Yes, sign out');
  await screen.findByText('Sign in or join');
}

test('a rejected applicant replaces the licence and is in review again', async () => {
  const applicant = await backend.createDriver({
    vehicle: {rejectionReason: 'The licence is blurred.'},
    fields: {driverStatus: 'rejected', mode: 'rider'},
  });
  const {device} = await openAccountTab(applicant);
  device.nextImagePick = await createImagePick('licence');
  await press(/Driver application/);
  await screen.findByText('The licence is blurred.');

  await enterText('Number plate', 'lnd 731 ab');
  for (const [index, label] of ['Driving licence', 'Vehicle photo'].entries()) {
    await press(`${label}: add a photo`);
    await press(/Choose from gallery/);
    await waitFor(() => expect(screen.getAllByText('Photo added')).toHaveLength(index + 1));
  }
  await press('Send it again');

  expect(await screen.findByText('Your application is in review')).toBeOnTheScreen();
  expect(await screen.findByText('LND-731AB')).toBeOnTheScreen();
});

test('a typed application survives a restart', async () => {
  const app = await openAccountTab(await backend.createRider());
  await press(/Drive with Oyenko/);
  await enterText('Make and model', 'Bajaj RE');

  await app.restart();

  await press('Account', 'tab');
  await press(/Drive with Oyenko/);
  expect(await screen.findByDisplayValue('Bajaj RE')).toBeOnTheScreen();
});

test('signing out takes an online driver offline', async () => {
  const driver = await backend.createDriver();
  await putDriverOnline(backend.dependencies, driver, DEFAULT_POSITION);
  await openAccountTab(driver);

  await signOut();

  expect(await backend.store.get(tripPaths.presence(driver.id))).toBeNull();
});

test('a driver can sign out without a connection', async () => {
  const app = await openAccountTab(await backend.createDriver());
  app.setOnline(false);

  await signOut();

  expect(app.dependencies.firebase.auth.currentUser).toBeNull();
});

test('signing out warns a driver whose drop-off is unsent', async () => {
  const {driver} = await backend.createRide('in_progress');
  const app = await renderApp(driver);
  await press('Complete ride');
  app.setOnline(false);
  await press('Confirm drop-off');
  await screen.findByText('Not confirmed yet');

  await press('Account', 'tab');
  await press(/Sign out$/);

  expect(await screen.findByText(/Your trip updates haven’t been sent/)).toBeOnTheScreen();
});

test('signing out warns a user whose message is queued', async () => {
  const {driver} = await backend.createRide('accepted');
  const app = await renderApp(driver);
  await press('Chat');
  await enterText('Message', 'I am at the gate');
  app.setOnline(false);
  await press('Send message');
  await screen.findByText('Queued');

  await press('Back');
  await press('Account', 'tab');
  await press(/Sign out$/);

  expect(await screen.findByText(/You have messages waiting to send/)).toBeOnTheScreen();
});

test('this device can still make calls after signing the others out', async () => {
  await openAccountTab(await backend.createRider());
  await press(/Sign out other devices/);
  await press('Sign them out');
  await screen.findByText('Done. Only this phone is signed in.');

  await press('Edit name');
  await enterText('Full name', 'Ada Bello');
  await press('Save');

  expect(await screen.findByText('Ada Bello')).toBeOnTheScreen();
});

test('deleting an account returns to sign-in', async () => {
  const user = await backend.createRider({balance: 0});
  await openAccountTab(user);

  await press(/Delete account/);
  await press('Delete my account');
  await press('Delete for good');

  expect(await screen.findByText('Sign in or join')).toBeOnTheScreen();
  expect(await backend.store.get(userPaths.user(user.id))).toBeNull();
});
