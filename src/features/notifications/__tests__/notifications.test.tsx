import {screen, waitFor} from '@testing-library/react-native';
import {queryUnreadNotifications} from '@domain/queries/notifications';
import {
  backend,
  press,
  renderApp,
  setUpScreenTests,
} from '../../../../dev/testing/screens/renderApp';

setUpScreenTests();

function notifyUser(user, id, title) {
  const options = {id, target: {screen: 'wallet'}};
  return backend.dependencies.pushSender.send(user.id, title, 'Details', options);
}

test('opening the list clears a bell with more than one page of unread notifications', async () => {
  const rider = await backend.createRider();
  await Promise.all(Array.from({length: 12}, (_, index) => notifyUser(rider, `n${index}`, 'News')));
  await renderApp(rider);

  await press('Notifications, 5 or more unread');
  await waitFor(async () =>
    expect(await backend.store.count(queryUnreadNotifications(rider.id))).toBe(0),
  );
  await press('Back');

  expect(await screen.findByRole('button', {name: 'Notifications'})).toBeOnTheScreen();
});

test('a notification that arrives while the app is open shows a banner that opens its screen', async () => {
  const rider = await backend.createRider();
  await notifyUser(rider, 'earlier', 'Before the launch');
  await renderApp(rider);
  await screen.findByRole('button', {name: 'Notifications, 1 unread'});

  await notifyUser(rider, 'later', 'Top-up received');
  await press(/Top-up received/);

  expect(await screen.findByRole('tab', {name: 'Wallet', selected: true})).toBeOnTheScreen();
});
