import {groupMessages, mergeWithOutbox} from '../data/threadItems';

const NOON = Date.UTC(2027, 0, 13, 11);

function createMessage(id, senderId, minuteOffset) {
  const sentAt = NOON + minuteOffset * 60_000;
  return {id, senderId, sentAt, kind: 'text', body: id, readAt: null};
}

/** `messages` and the result are oldest first. */
function getLayout(messages, field) {
  const merged = mergeWithOutbox([...messages].reverse(), [], 'me');
  return groupMessages(merged, 'Africa/Lagos', NOON)
    .map(item => item[field])
    .reverse();
}

test('a local write that the listener reports shows once, as queued', () => {
  const entry = {id: 'a', content: {kind: 'text', body: 'a'}, queuedAt: NOON, status: 'queued'};

  const merged = mergeWithOutbox([createMessage('a', 'me', 0)], [entry], 'me');

  expect(merged).toMatchObject([{id: 'a', status: 'queued'}]);
});

test('a group ends when the sender changes or over two minutes pass', () => {
  const messages = [
    createMessage('a', 'me', 0),
    createMessage('b', 'me', 2),
    createMessage('c', 'other', 2),
    createMessage('d', 'other', 5),
  ];

  expect(getLayout(messages, 'isLastOfGroup')).toEqual([false, true, true, true]);
});

test('a date divider follows midnight in the campus’s time zone', () => {
  const messages = [createMessage('a', 'me', 719), createMessage('b', 'me', 720)];

  expect(getLayout(messages, 'isFirstOfDay')).toEqual([false, true]);
});
