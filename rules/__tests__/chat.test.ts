import {assertFails, assertSucceeds} from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  limit,
  query,
  serverTimestamp,
  setDoc,
  Timestamp,
  updateDoc,
} from 'firebase/firestore';
import {queryMessages} from '@domain/queries/chat';
import {QueryResource} from '@/shared/firebase/QueryResource';
import {getClient, seedDocuments, setUpRules} from '../../dev/testing/rulesEnvironment';

setUpRules();

const MESSAGE_PATH = 'conversations/c/messages/m';
const CONVERSATION = {campusId: 'unilag', memberIds: ['rider', 'driver'], readOnlyAt: null};
const TEXT = {kind: 'text', body: 'I’m here'};
const LOCATION = {kind: 'location', lat: 6.52, lng: 3.39, landmarkName: 'New Hall'};

beforeEach(() =>
  seedDocuments({
    'conversations/c': CONVERSATION,
    'users/admin': {isSuspended: false},
    'admins/admin': {campusIds: ['unilag']},
    'images/riderPhoto': {ownerId: 'rider'},
    'images/driverPhoto': {ownerId: 'driver'},
  }),
);

function sendMessage(userId, fields = TEXT) {
  return setDoc(doc(getClient(userId), MESSAGE_PATH), {
    id: 'm',
    conversationId: 'c',
    senderId: userId,
    sentAt: serverTimestamp(),
    readAt: null,
    ...fields,
  });
}

function listMessages(userId) {
  return getDocs(query(collection(getClient(userId), 'conversations/c/messages'), limit(30)));
}

function setReadOnlyIn(offsetMs) {
  const readOnlyAt = Timestamp.fromMillis(Date.now() + offsetMs);
  return seedDocuments({'conversations/c': {...CONVERSATION, readOnlyAt}});
}

describe('creating a message', () => {
  test.each([
    ['a text', TEXT],
    ['a text of 2,000 accented characters', {kind: 'text', body: 'ọ'.repeat(2000)}],
    ['their own image', {kind: 'image', imageId: 'riderPhoto'}],
    ['a location', LOCATION],
    ['a location without a landmark', {...LOCATION, landmarkName: null}],
  ])('a member can send %s', async (_description, fields) => {
    await assertSucceeds(sendMessage('rider', fields));
  });

  test.each([
    ['a forged sender', {...TEXT, senderId: 'driver'}],
    ['a forged time', {...TEXT, sentAt: Timestamp.fromMillis(Date.now() - 60_000)}],
    ['a forged read receipt', {...TEXT, readAt: serverTimestamp()}],
    ['another id', {...TEXT, id: 'other'}],
    ['another conversationId', {...TEXT, conversationId: 'other'}],
    ['an oversized body', {kind: 'text', body: 'a'.repeat(2001)}],
    ['a blank body', {kind: 'text', body: ' \n '}],
    ['an unknown field', {...TEXT, phoneNumber: '0802'}],
    ['an unknown kind', {...TEXT, kind: 'system'}],
    ['someone else’s image', {kind: 'image', imageId: 'driverPhoto'}],
    ['an image that does not exist', {kind: 'image', imageId: 'missing'}],
    ['a latitude out of range', {...LOCATION, lat: 91}],
    ['an oversized landmark name', {...LOCATION, landmarkName: 'a'.repeat(81)}],
  ])('a message with %s is refused', async (_description, fields) => {
    await assertFails(sendMessage('rider', fields));
  });

  test.each(['stranger', 'admin', null])('%s cannot send', async userId => {
    await assertFails(sendMessage(userId));
  });

  test('a member can send within the 24 hours after the trip', async () => {
    await setReadOnlyIn(3_600_000);

    await assertSucceeds(sendMessage('rider'));
  });

  test('a message after the 24 hours is refused', async () => {
    await setReadOnlyIn(-1000);

    await assertFails(sendMessage('rider'));
  });
});

describe('a stored message', () => {
  beforeEach(() => sendMessage('rider'));

  test('is readable by the other member', async () => {
    await assertSucceeds(listMessages('driver'));
  });

  test('stays readable after the 24 hours', async () => {
    await setReadOnlyIn(-1000);

    await assertSucceeds(listMessages('driver'));
  });

  test.each(['stranger', 'admin', null])('is not readable by %s', async userId => {
    await assertFails(listMessages(userId));
  });

  test('is not readable by a driver who gave the trip up', async () => {
    await seedDocuments({'conversations/c': {...CONVERSATION, memberIds: ['rider']}});

    await assertFails(listMessages('driver'));
  });

  test('cannot be edited by its sender', async () => {
    await assertFails(updateDoc(doc(getClient('rider'), MESSAGE_PATH), {body: 'Edited'}));
  });

  test('cannot be written a second time', async () => {
    await assertFails(sendMessage('rider'));
  });

  test('cannot be deleted by its sender', async () => {
    await assertFails(deleteDoc(doc(getClient('rider'), MESSAGE_PATH)));
  });

  test('cannot be marked read by a client', async () => {
    await assertFails(
      updateDoc(doc(getClient('driver'), MESSAGE_PATH), {readAt: serverTimestamp()}),
    );
  });
});

test('a member cannot write typing state', async () => {
  await assertFails(updateDoc(doc(getClient('rider'), 'conversations/c'), {typing: {}}));
});

test('opening a conversation of 2,000 messages reads as many as one of 50', async () => {
  async function countOpeningReads(conversationId, messageCount) {
    const messages = Array.from({length: messageCount}, (_, index) => [
      `conversations/${conversationId}/messages/m${index}`,
      {...TEXT, sentAt: Timestamp.fromMillis(index)},
    ]);
    await seedDocuments({
      [`conversations/${conversationId}`]: CONVERSATION,
      ...Object.fromEntries(messages),
    });
    const environment = {firestore: getClient('rider'), clock: Date, cache: null, onUnused() {}};
    const resource = new QueryResource(queryMessages(conversationId), environment);
    await new Promise(resolve => {
      const unsubscribe = resource.subscribe(() => resolve(unsubscribe()));
    });
    return resource.getSnapshot().data.length;
  }

  expect([await countOpeningReads('short', 50), await countOpeningReads('long', 2000)]).toEqual([
    30, 30,
  ]);
});

describe('the unread summary', () => {
  const PATH = 'users/rider/chat/unread';

  test('is readable by its owner only', async () => {
    await assertSucceeds(getDoc(doc(getClient('rider'), PATH)));
    await assertFails(getDoc(doc(getClient('driver'), PATH)));
  });

  test('is not writable by its owner', async () => {
    await assertFails(setDoc(doc(getClient('rider'), PATH), {conversations: []}));
  });
});

describe('a notification', () => {
  const PATH = 'users/rider/notifications/n';
  const updateAs = (userId, changes) => updateDoc(doc(getClient(userId), PATH), changes);
  beforeEach(() => seedDocuments({[PATH]: {title: 'Tunde is here', readAt: null}}));

  test('can be marked read by its owner', async () => {
    await assertSucceeds(updateAs('rider', {readAt: serverTimestamp()}));
  });

  test('cannot be marked read by anyone else', async () => {
    await assertFails(updateAs('driver', {readAt: serverTimestamp()}));
  });

  test('cannot be marked read at a forged time', async () => {
    await assertFails(updateAs('rider', {readAt: Timestamp.fromMillis(0)}));
  });

  test('cannot be edited while it is marked read', async () => {
    await assertFails(updateAs('rider', {readAt: serverTimestamp(), title: 'Edited'}));
  });
});
