import type {Message, MessageContent} from '@domain/documents/chat';
import {getStartOfDay, MINUTE_MS, type EpochMs, type TimeZone} from '@domain/time';
import type {OutboxEntry} from './MessageOutbox';

interface ThreadMessage {
  id: string;
  content: MessageContent;
  sentAt: EpochMs;
  /** `received` is the other party's message. */
  status: 'received' | 'queued' | 'refused' | 'sent' | 'read';
  /** Set while the outbox holds the message. */
  outboxEntry: OutboxEntry | null;
}

export interface ThreadItem extends ThreadMessage {
  isFirstOfDay: boolean;
  isFirstOfGroup: boolean;
  /** The last message of a group shows the time and the ticks. */
  isLastOfGroup: boolean;
}

const GROUP_INTERVAL_MS = 2 * MINUTE_MS;

/**
 * Newest first. The outbox's copy of a message wins, because the listener also reports a local
 * write that the server has not yet accepted.
 */
export function mergeWithOutbox(
  messages: Message[],
  entries: OutboxEntry[],
  userId: string,
): ThreadMessage[] {
  const entryIds = new Set(entries.map(entry => entry.id));
  const outgoing = entries.map((entry): ThreadMessage => {
    const {id, content, queuedAt, status} = entry;
    return {id, content, sentAt: queuedAt, status, outboxEntry: entry};
  });
  const stored = messages
    .filter(message => !entryIds.has(message.id))
    .map((message): ThreadMessage => {
      const {id, senderId, sentAt, readAt} = message;
      const ownStatus = readAt === null ? 'sent' : 'read';
      const status = senderId === userId ? ownStatus : 'received';
      return {id, content: message, sentAt, status, outboxEntry: null};
    });
  return [...outgoing.reverse(), ...stored];
}

/** `messages` is newest first. `startedAt` is the time that the thread shows above the oldest. */
export function groupMessages(
  messages: ThreadMessage[],
  timeZone: TimeZone,
  startedAt: EpochMs | undefined,
): ThreadItem[] {
  const isSameDay = (first: EpochMs, second: EpochMs | undefined): boolean =>
    second !== undefined && getStartOfDay(first, timeZone) === getStartOfDay(second, timeZone);
  const isSameGroup = (message: ThreadMessage, other: ThreadMessage | undefined): boolean =>
    message.status === other?.status &&
    message.status !== 'refused' &&
    isSameDay(message.sentAt, other.sentAt) &&
    Math.abs(message.sentAt - other.sentAt) <= GROUP_INTERVAL_MS;

  return messages.map((message, index) => ({
    ...message,
    isFirstOfDay: !isSameDay(message.sentAt, messages[index + 1]?.sentAt ?? startedAt),
    isFirstOfGroup: !isSameGroup(message, messages[index + 1]),
    isLastOfGroup: !isSameGroup(message, messages[index - 1]),
  }));
}
