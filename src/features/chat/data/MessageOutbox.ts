import type {ErrorCode} from '@domain/callables';
import type {MessageContent} from '@domain/documents/chat';
import {hasErrorCode, OyenkoError, type ErrorDetails} from '@domain/errors';
import {DAY_MS, SECOND_MS, type Clock, type EpochMs} from '@domain/time';
import type {CrashReporter, KeyValueStorage, PickedImage, StopListening} from '@/di';
import type {ObservableValue} from '@/shared/state/ObservableValue';
import {LARGE_VALUE_PREFIX, type LocalStore, type StoredKey} from '@/shared/storage/LocalStore';

export interface OutgoingMessage {
  /** Assigned before the first attempt, so that every retry writes the same document. */
  id: string;
  conversationId: string;
  content: MessageContent;
}

export interface OutboxEntry extends OutgoingMessage {
  queuedAt: EpochMs;
  /** A `sent` entry stays until the conversation's own listener has the message. */
  status: 'queued' | 'sent' | 'refused';
  refusal: {code: ErrorCode; details: ErrorDetails} | null;
}

/** Each call is safe to repeat, and rejects with `OyenkoError`. */
export interface MessageTransport {
  storeImage(imageId: string, image: PickedImage): Promise<void>;
  attachImage(conversationId: string, imageId: string): Promise<void>;
  writeMessage(message: OutgoingMessage): Promise<void>;
}

interface OutboxEnvironment {
  transport: MessageTransport;
  localStore: LocalStore;
  storage: KeyValueStorage;
  clock: Clock;
  isOnline: ObservableValue<boolean>;
  crashReporter: CrashReporter;
}

const ENTRIES_KEY: StoredKey<OutboxEntry[]> = {scope: 'user', name: 'outbox', defaultValue: []};
const RETRY_DELAY_MS = 5 * SECOND_MS;
const SETTLED_ENTRY_LIFETIME_MS = 7 * DAY_MS;

function getImageKey(messageId: string): string {
  return `${LARGE_VALUE_PREFIX}outboxImage:${messageId}`;
}

/** The persistent queue of outgoing messages. Each conversation sends one at a time, in order. */
export class MessageOutbox {
  private readonly inFlightIds = new Set<string>();
  private retryTimeout: ReturnType<typeof setTimeout> | undefined;
  private isRunning = false;

  constructor(private readonly environment: OutboxEnvironment) {}

  /** Oldest first. */
  readonly getSnapshot = (): OutboxEntry[] => this.environment.localStore.get(ENTRIES_KEY);

  readonly subscribe = (listener: () => void): StopListening =>
    this.environment.localStore.subscribe(ENTRIES_KEY, listener);

  start(): StopListening {
    const {clock, isOnline} = this.environment;
    this.isRunning = true;
    for (const {id, status, queuedAt} of this.getSnapshot()) {
      if (status !== 'queued' && queuedAt < clock.now() - SETTLED_ENTRY_LIFETIME_MS) {
        this.remove(id);
      }
    }
    this.flush();
    const unsubscribe = isOnline.subscribe(() => this.flush());
    return () => {
      this.isRunning = false;
      clearTimeout(this.retryTimeout);
      unsubscribe();
    };
  }

  /** Resolves once the message is persisted. When it cannot be, nothing is queued. */
  async enqueue(message: OutgoingMessage, image?: PickedImage): Promise<void> {
    const {storage, localStore, clock} = this.environment;
    const entry: OutboxEntry = {...message, queuedAt: clock.now(), status: 'queued', refusal: null};
    try {
      if (image) {
        await storage.setItem(getImageKey(message.id), JSON.stringify(image));
      }
      await localStore.save(ENTRIES_KEY, [...this.getOtherEntries(message.id), entry]);
    } catch (error) {
      this.remove(message.id);
      throw error;
    }
    this.flush();
  }

  /** Queues a refused message again, after the others. */
  retry(entry: OutboxEntry): void {
    const queuedAt = this.environment.clock.now();
    const queuedEntry: OutboxEntry = {...entry, queuedAt, status: 'queued', refusal: null};
    this.setEntries([...this.getOtherEntries(entry.id), queuedEntry]);
    this.flush();
  }

  remove(messageId: string): void {
    const {storage, crashReporter} = this.environment;
    this.setEntries(this.getOtherEntries(messageId));
    storage
      .removeMany([getImageKey(messageId)])
      .catch(error => crashReporter.recordError(error, 'MessageOutbox.remove'));
    this.flush();
  }

  async readImage(messageId: string): Promise<PickedImage | null> {
    return JSON.parse((await this.environment.storage.getItem(getImageKey(messageId))) ?? 'null');
  }

  private getOtherEntries(messageId: string): OutboxEntry[] {
    return this.getSnapshot().filter(entry => entry.id !== messageId);
  }

  private setEntries(entries: OutboxEntry[]): void {
    // An attempt that ends after a sign-out must not write to the next user's storage.
    if (this.isRunning) {
      this.environment.localStore.set(ENTRIES_KEY, entries);
    }
  }

  private settleEntry(id: string, outcome: Pick<OutboxEntry, 'status' | 'refusal'>): void {
    this.setEntries(
      this.getSnapshot().map(entry => (entry.id === id ? {...entry, ...outcome} : entry)),
    );
  }

  /** Starts an attempt for the oldest queued message of each conversation, unless one is running. */
  private flush(): void {
    if (!this.isRunning || !this.environment.isOnline.getSnapshot()) {
      return;
    }
    const queuedEntries = this.getSnapshot().filter(entry => entry.status === 'queued');
    for (const conversationId of new Set(queuedEntries.map(entry => entry.conversationId))) {
      const oldestEntry = queuedEntries.find(entry => entry.conversationId === conversationId)!;
      if (!this.inFlightIds.has(oldestEntry.id)) {
        void this.attemptEntry(oldestEntry);
      }
    }
  }

  private async attemptEntry(entry: OutboxEntry): Promise<void> {
    this.inFlightIds.add(entry.id);
    const error = await this.transmitEntry(entry).then(
      () => null,
      cause => (cause instanceof OyenkoError ? cause : new OyenkoError('internal', `${cause}`)),
    );
    this.inFlightIds.delete(entry.id);

    if (error === null) {
      this.settleEntry(entry.id, {status: 'sent', refusal: null});
    } else if (['offline', 'timeout', 'contention'].includes(error.code)) {
      this.scheduleRetry();
      return;
    } else {
      const {code, details} = error;
      this.settleEntry(entry.id, {status: 'refused', refusal: {code, details}});
    }
    if (hasErrorCode(error, 'internal', 'invalidRequest')) {
      this.environment.crashReporter.recordError(error, 'MessageOutbox.attemptEntry');
    }
    this.flush();
  }

  private scheduleRetry(): void {
    clearTimeout(this.retryTimeout);
    if (this.isRunning) {
      this.retryTimeout = setTimeout(() => this.flush(), RETRY_DELAY_MS);
    }
  }

  private async transmitEntry({id, conversationId, content}: OutboxEntry): Promise<void> {
    const {transport} = this.environment;
    // The user can cancel a photo, or sign out, while it uploads.
    const isQueued = (): boolean =>
      this.isRunning && this.getSnapshot().some(item => item.id === id);
    if (content.kind === 'image') {
      const image = await this.readImage(id);
      if (image === null) {
        throw new OyenkoError('notFound', `Storage has no image for message ${id}.`);
      }
      await transport.storeImage(content.imageId, image);
      if (isQueued()) {
        await transport.attachImage(conversationId, content.imageId);
      }
    }
    if (isQueued()) {
      await transport.writeMessage({id, conversationId, content});
    }
  }
}
