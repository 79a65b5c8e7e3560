import {chatPaths} from '@domain/documents/chat';
import {imagePaths} from '@domain/documents/image';
import {notificationPaths} from '@domain/documents/notification';
import {queryNotifications} from '@domain/queries/notifications';
import {DAY_MS} from '@domain/time';
import {seedImage} from '../../../../dev/seed/images';
import {createConversation, getMessageTexts, seedMessage} from '../../../../dev/testing/chat';
import {backend, setUpBackend} from '../../../../dev/testing/handlerBackend';
import {announceMessage} from '../announceMessage';
import {eraseMessagesOfUser} from '../eraseMessagesOfUser';

setUpBackend();

let rider, driver, trip, conversationId;
beforeEach(async () => {
  ({rider, driver, trip, conversationId} = await createConversation(backend));
});

function runTrigger(messageId) {
  return announceMessage(backend.dependencies, {conversationId, messageId});
}

async function sendMessage(sender, content) {
  const messageId = await seedMessage(backend, conversationId, sender, content);
  await runTrigger(messageId);
  return messageId;
}

function markRead(user) {
  return backend.call(user, 'markConversationRead', {conversationId});
}

function getConversation() {
  return backend.store.getRequired(chatPaths.conversation(conversationId));
}

async function getReadAt(messageId) {
  return (await backend.store.getRequired(chatPaths.message(conversationId, messageId))).readAt;
}

async function getUnreadCounts(user) {
  const summary = await backend.store.get(chatPaths.unreadSummary(user.id));
  return (summary?.conversations ?? []).map(entry => entry.messageIds.length);
}

async function getMessageNotifications(user) {
  const notifications = await backend.store.query(queryNotifications(user.id));
  return notifications.filter(({target}) => target.screen === 'chat');
}

describe('a new message', () => {
  test('counts as unread for the recipient only', async () => {
    await sendMessage(driver, 'Which side?');
    await sendMessage(driver, 'Hello?');

    expect(await getUnreadCounts(rider)).toEqual([2]);
    expect(await getUnreadCounts(driver)).toEqual([]);
  });

  test('replaces the previous notification of its conversation', async () => {
    await sendMessage(driver, 'Which side?');
    await sendMessage(driver, 'Hello?');

    expect(await getMessageNotifications(rider)).toMatchObject([
      {title: '2 messages from Tunde A.', body: 'Hello?', target: {conversationId}},
    ]);
  });

  test('is counted and notified once when its event repeats', async () => {
    const messageId = await sendMessage(rider, 'By the shops');

    await runTrigger(messageId);

    expect(await getUnreadCounts(driver)).toEqual([1]);
    expect(backend.getPushTitles(driver)).toEqual(['Message from Ada O.']);
  });

  test('is not announced when it was read before its event arrived', async () => {
    const messageId = await seedMessage(backend, conversationId, rider, 'By the shops');
    await markRead(driver);

    await runTrigger(messageId);

    expect(await getUnreadCounts(driver)).toEqual([]);
    expect(backend.getPushTitles(driver)).toEqual([]);
  });

  test('leaves no notification when it is read while the notification is being sent', async () => {
    const {pushSender} = backend.dependencies;
    const {send} = pushSender;
    pushSender.send = (...args) => markRead(driver).then(() => send(...args));

    await sendMessage(rider, 'By the shops');

    expect(await getMessageNotifications(driver)).toEqual([]);
  });

  test('still counts as unread when its notification fails', async () => {
    backend.dependencies.pushSender.send = () => Promise.reject(new Error('Provider unavailable.'));

    await sendMessage(rider, 'By the shops');

    expect(await getUnreadCounts(driver)).toEqual([1]);
  });

  test.each([
    ['a photo', {kind: 'image', imageId: 'photo'}, 'Sent a photo'],
    ['a location', {kind: 'location', lat: 6.5, lng: 3.4, landmarkName: null}, 'Shared a location'],
    ['a long text', `a${'😀'.repeat(200)}`, `a${'😀'.repeat(119)}…`],
  ])('that is %s gets a short preview', async (_description, content, expectedBody) => {
    await sendMessage(rider, content);

    expect(await getMessageNotifications(driver)).toMatchObject([{body: expectedBody}]);
  });
});

describe('markConversationRead', () => {
  test('sets readAt on the other party’s messages only', async () => {
    const receivedId = await sendMessage(driver, 'Which side?');
    const ownId = await sendMessage(rider, 'By the shops');

    await markRead(rider);

    expect(await getReadAt(receivedId)).toBe(backend.now);
    expect(await getReadAt(ownId)).toBeNull();
  });

  test('clears the unread count and the notification', async () => {
    await sendMessage(driver, 'Which side?');

    await markRead(rider);

    expect(await getUnreadCounts(rider)).toEqual([]);
    expect(await getMessageNotifications(rider)).toEqual([]);
  });

  test('marks more messages than one transaction holds', async () => {
    const messageIds = await Promise.all(
      Array.from({length: 201}, () => seedMessage(backend, conversationId, driver, 'Hello?')),
    );

    await markRead(rider);

    expect(await Promise.all(messageIds.map(getReadAt))).not.toContain(null);
  });

  test('refuses a stranger', async () => {
    await expect(markRead(await backend.createRider())).rejects.toMatchObject({
      code: 'permissionDenied',
    });
  });
});

describe('reportTyping', () => {
  const reportTyping = user => backend.call(user, 'reportTyping', {conversationId, messageId: 'm'});

  test('stores a state that expires after 10 seconds', async () => {
    await reportTyping(rider);

    expect((await getConversation()).typing).toEqual({
      [rider.id]: {messageId: 'm', expiresAt: backend.now + 10_000},
    });
  });

  test('refuses a stranger', async () => {
    await expect(reportTyping(await backend.createRider())).rejects.toMatchObject({
      code: 'permissionDenied',
    });
  });

  test('is refused 24 hours after the trip ended', async () => {
    await backend.driveTrip(driver, trip, 'completed');
    backend.advanceClock(DAY_MS);

    await expect(reportTyping(rider)).rejects.toMatchObject({code: 'conversationClosed'});
  });
});

describe('attachChatImage', () => {
  test('keeps the image and lets only the other party read it', async () => {
    const imageId = await seedImage(backend.dependencies, rider, 'parcel');

    await backend.call(rider, 'attachChatImage', {conversationId, imageId});

    expect(await backend.store.get(imagePaths.image(imageId))).toMatchObject({
      viewerIds: [driver.id],
      isVisibleToAdmins: false,
      expiresAt: null,
    });
  });

  test('refuses someone else’s image', async () => {
    const imageId = await seedImage(backend.dependencies, driver, 'licence');

    await expect(
      backend.call(rider, 'attachChatImage', {conversationId, imageId}),
    ).rejects.toMatchObject({code: 'permissionDenied'});
  });
});

describe('a driver who gives the trip up', () => {
  const withdraw = () => backend.call(driver, 'withdrawFromTrip', {...trip, reason: 'other'});

  test('is no longer a member', async () => {
    await withdraw();

    expect(await getConversation()).toMatchObject({memberIds: [rider.id], readOnlyAt: backend.now});
  });

  test('can no longer read the rider’s photos', async () => {
    const imageId = await seedImage(backend.dependencies, rider, 'parcel');
    await backend.call(rider, 'attachChatImage', {conversationId, imageId});
    await sendMessage(rider, {kind: 'image', imageId});

    await withdraw();

    expect(await backend.store.get(imagePaths.image(imageId))).toMatchObject({viewerIds: []});
  });

  test('leaves no unread badge on the trip', async () => {
    await sendMessage(driver, 'Sorry, flat tyre');

    await withdraw();

    expect(await getUnreadCounts(rider)).toEqual([]);
  });

  test('is followed by a driver who gets an empty conversation', async () => {
    await sendMessage(rider, 'By the shops');
    await withdraw();

    await backend.driveTrip(await backend.createDriver(), trip, 'accepted');

    const nextConversationId = (await backend.getTrip(trip)).conversationId;
    expect(await getMessageTexts(backend, nextConversationId)).toEqual([]);
  });
});

describe('eraseMessagesOfUser', () => {
  test('deletes the user’s messages and keeps the other party’s', async () => {
    await sendMessage(driver, 'Which side?');
    await sendMessage(rider, 'By the shops');

    await eraseMessagesOfUser(backend.dependencies, rider.id);

    expect(await getMessageTexts(backend, conversationId)).toEqual(['Which side?']);
  });

  test('removes the notification that quotes the user', async () => {
    await sendMessage(rider, 'By the shops');

    await eraseMessagesOfUser(backend.dependencies, rider.id);

    expect(await getMessageNotifications(driver)).toEqual([]);
  });

  test('removes a driver’s name and vehicle from a conversation that they had left', async () => {
    await backend.call(driver, 'withdrawFromTrip', {...trip, reason: 'other'});

    await eraseMessagesOfUser(backend.dependencies, driver.id);

    expect(await getConversation()).toMatchObject({
      names: {[rider.id]: 'Ada O.', [driver.id]: 'Deleted user'},
      vehicleDescription: '',
    });
  });
});

test('a conversation holds no phone number or e-mail address', async () => {
  expect(JSON.stringify(await getConversation())).not.toMatch(/\+23[34]|@/);
});

test('registerPushToken stores the caller’s token', async () => {
  await backend.call(rider, 'registerPushToken', {token: 'device-token'});

  expect(await backend.store.get(notificationPaths.device(rider.id))).toMatchObject({
    token: 'device-token',
  });
});

test('a failed notification does not fail the operation behind it', async () => {
  backend.dependencies.pushSender.send = () => Promise.reject(new Error('Provider unavailable.'));

  await backend.driveTrip(driver, trip, 'completed');

  expect(await backend.getBalances(driver)).toEqual({available: 120_000, held: 0});
});
