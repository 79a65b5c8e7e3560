import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {chatPaths} from '@domain/documents/chat';
import {createImagePick} from '../../../../dev/seed/images';
import {createConversation, getMessageTexts} from '../../../../dev/testing/chat';
import {
  backend,
  enterText,
  press,
  renderApp,
  setUpScreenTests,
} from '../../../../dev/testing/screens/renderApp';

setUpScreenTests();

async function openTripChat() {
  await press(/^Chat/);
  await screen.findByLabelText('Message');
}

async function renderChat() {
  const ride = await createConversation(backend);
  const app = await renderApp(ride.rider);
  await openTripChat();
  await screen.findByText('No messages yet');
  return {...ride, app};
}

async function sendText(text) {
  await enterText('Message', text);
  await press('Send message');
  await screen.findByText(text);
  await waitFor(() => expect(screen.getByLabelText('Message')).toHaveDisplayValue(''));
}

function waitUntilSent() {
  return waitFor(() => {
    expect(screen.queryAllByText('Queued').length).toBe(0);
    expect(screen.queryAllByRole('img', {name: 'Sent'}).length).toBeGreaterThan(0);
  });
}

test('acceptance check 10: a message sent in airplane mode shows as queued and delivers after reconnecting', async () => {
  const {app, conversationId} = await renderChat();
  app.setOnline(false);
  await sendText('I can see you');
  expect(screen.getByText('Queued')).toBeOnTheScreen();
  expect(await getMessageTexts(backend, conversationId)).toEqual([]);

  app.setOnline(true);

  await waitUntilSent();
  expect(await getMessageTexts(backend, conversationId)).toEqual(['I can see you']);
});

test('acceptance check 10: queued messages and photos survive a restart while offline and arrive in order', async () => {
  const {app, conversationId} = await renderChat();
  app.setOnline(false);
  await sendText('First');
  app.device.nextImagePick = await createImagePick('parcel');
  await press('Attach');
  await press('Send a photo');
  await press('Choose from gallery');
  await screen.findByText('Photo ready to send');
  await sendText('Last');
  await app.restart();
  await openTripChat();
  expect(await screen.findByText('Queued')).toBeOnTheScreen();

  app.setOnline(true);

  await waitUntilSent();
  expect(await getMessageTexts(backend, conversationId)).toEqual(['First', 'image', 'Last']);
});

test('acceptance check 10: a message whose acknowledgement was lost arrives once', async () => {
  const {app, rider, conversationId} = await renderChat();
  app.setOnline(false);
  await sendText('I can see you');
  // The state after a lost acknowledgement: the server has the message and the outbox does not know.
  const [{id, content}] = JSON.parse(app.storedValues.get('v1:user:outbox'));
  const message = {...content, id, conversationId, senderId: rider.id, readAt: null};
  await backend.store.set(chatPaths.message(conversationId, id), {...message, sentAt: Date.now()});

  app.setOnline(true);

  await waitUntilSent();
  expect(screen.getAllByText('I can see you')).toHaveLength(1);
  expect(await getMessageTexts(backend, conversationId)).toEqual(['I can see you']);
});

test('a message that was queued until after the chat closed shows why it was refused', async () => {
  const {app, conversationId} = await renderChat();
  app.setOnline(false);
  await sendText('I left my bag');
  const readOnlyAt = Date.now() - 60_000;
  await backend.store.update(chatPaths.conversation(conversationId), {readOnlyAt});

  app.setOnline(true);

  expect(await screen.findByText(/closed before the message could be sent/)).toBeOnTheScreen();
  expect(await screen.findByText('Chats close 24 hours after the trip ends.')).toBeOnTheScreen();
});

test('signing out clears the outbox and the cached conversation', async () => {
  const {app} = await renderChat();
  app.setOnline(false);
  await sendText('I can see you');

  await app.dependencies.firebase.auth.signOut();

  await waitFor(() =>
    expect([...app.storedValues.keys()].filter(key => !key.startsWith('v1:device:'))).toEqual([]),
  );
});

test('text typed while a message is being saved stays in the composer', async () => {
  await renderChat();
  await enterText('Message', 'At the gate');

  fireEvent.press(screen.getByRole('button', {name: 'Send message'}));
  fireEvent.changeText(screen.getByLabelText('Message'), 'At the gate Blue shirt');

  await waitUntilSent();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Blue shirt');
});
