import {OyenkoError} from '@domain/errors';
import {ObservableValue} from '@/shared/state/ObservableValue';
import {LocalStore} from '@/shared/storage/LocalStore';
import {MessageOutbox} from '../data/MessageOutbox';

const PHOTO = {base64: 'AAAA', mimeType: 'image/jpeg', byteCount: 3};
const crashReporter = {recordError: jest.fn()};

let storedValues, storage, isOnline, transport, writtenIds;

beforeEach(() => {
  jest.useFakeTimers();
  storedValues = new Map();
  storage = {
    getItem: async key => storedValues.get(key) ?? null,
    getMany: async keys => Object.fromEntries(keys.map(key => [key, storedValues.get(key)])),
    setItem: async (key, value) => void storedValues.set(key, value),
    removeMany: async keys => keys.forEach(key => storedValues.delete(key)),
    getAllKeys: async () => [...storedValues.keys()],
  };
  isOnline = new ObservableValue(true);
  writtenIds = [];
  transport = {
    storeImage: jest.fn(async () => undefined),
    attachImage: jest.fn(async () => undefined),
    writeMessage: jest.fn(async ({id}) => void writtenIds.push(id)),
  };
});
afterEach(() => jest.useRealTimers());

/** Loads the outbox from storage, as a new process would. */
async function startOutbox() {
  const localStore = new LocalStore(storage, crashReporter);
  await localStore.load();
  const environment = {transport, localStore, storage, clock: Date, isOnline, crashReporter};
  const outbox = new MessageOutbox(environment);
  return {outbox, localStore, stop: outbox.start()};
}

function enqueueText(outbox, id, conversationId = 'ride') {
  return outbox.enqueue({id, conversationId, content: {kind: 'text', body: 'Hello'}});
}

function enqueuePhoto(outbox, id) {
  return outbox.enqueue({id, conversationId: 'ride', content: {kind: 'image', imageId: id}}, PHOTO);
}

/** Makes the next upload last until the returned function is called. */
function suspendNextUpload() {
  let finishUpload;
  transport.storeImage.mockReturnValueOnce(new Promise(resolve => (finishUpload = resolve)));
  return finishUpload;
}

const flushPromises = () => jest.advanceTimersByTimeAsync(0);

test('sends a photo and a text in order after a restart while offline', async () => {
  isOnline.set(false);
  const {outbox, stop} = await startOutbox();
  await enqueuePhoto(outbox, 'photo');
  await enqueueText(outbox, 'text');
  stop();
  await startOutbox();

  isOnline.set(true);
  await flushPromises();

  expect(transport.storeImage.mock.calls).toEqual([['photo', PHOTO]]);
  expect(writtenIds).toEqual(['photo', 'text']);
});

test('retries a timed-out message before the later ones', async () => {
  isOnline.set(false);
  const {outbox} = await startOutbox();
  await enqueueText(outbox, 'first');
  await enqueueText(outbox, 'second');
  transport.writeMessage.mockRejectedValueOnce(new OyenkoError('timeout', 'No reply.'));

  isOnline.set(true);
  await jest.advanceTimersByTimeAsync(5000);

  expect(writtenIds).toEqual(['first', 'second']);
});

test('a slow upload delays only its own conversation', async () => {
  const {outbox} = await startOutbox();
  suspendNextUpload();

  await enqueuePhoto(outbox, 'photo');
  await enqueueText(outbox, 'same');
  await enqueueText(outbox, 'other', 'delivery');
  await flushPromises();

  expect(writtenIds).toEqual(['other']);
});

test('a photo cancelled during its upload is not sent and delays nothing', async () => {
  const {outbox} = await startOutbox();
  const finishUpload = suspendNextUpload();
  await enqueuePhoto(outbox, 'photo');
  await enqueueText(outbox, 'text');

  outbox.remove('photo');
  finishUpload();
  await flushPromises();

  expect(writtenIds).toEqual(['text']);
});

test('a refused message keeps its reason and does not block the next', async () => {
  const {outbox} = await startOutbox();
  transport.storeImage.mockRejectedValueOnce(new OyenkoError('imageUnreadable', 'Not an image.'));

  await enqueuePhoto(outbox, 'photo');
  await enqueueText(outbox, 'text');
  await flushPromises();

  expect(outbox.getSnapshot()).toMatchObject([
    {id: 'photo', status: 'refused', refusal: {code: 'imageUnreadable'}},
    {id: 'text', status: 'sent'},
  ]);
});

test('retry sends a refused message with its original id', async () => {
  const {outbox} = await startOutbox();
  transport.storeImage.mockRejectedValueOnce(new OyenkoError('rateLimited', 'Too many images.'));
  await enqueuePhoto(outbox, 'photo');
  await flushPromises();

  outbox.retry(outbox.getSnapshot()[0]);
  await flushPromises();

  expect(writtenIds).toEqual(['photo']);
});

test('a message that cannot be persisted is rejected and not queued', async () => {
  const {outbox} = await startOutbox();
  storage.setItem = () => Promise.reject(new Error('Disk full.'));

  await expect(enqueueText(outbox, 'text')).rejects.toThrow('Disk full.');

  expect(outbox.getSnapshot()).toEqual([]);
});

test('a sign-out during an upload sends nothing and leaves storage empty', async () => {
  const {outbox, localStore, stop} = await startOutbox();
  const finishUpload = suspendNextUpload();
  await enqueuePhoto(outbox, 'photo');

  stop();
  await localStore.clearUserData();
  finishUpload();
  await flushPromises();

  expect({writtenIds, keys: [...storedValues.keys()]}).toEqual({writtenIds: [], keys: []});
});
