import {randomUUID} from 'node:crypto';
import type {PushOptions, PushSender} from '../../functions/src/core/dependencies';
import {DocumentStore} from '../../functions/src/core/DocumentStore';
import {createDevDependencies} from '../server/devDependencies';
import {TestBackend} from './TestBackend';

/** Wednesday 13 January 2027, 10:00 in Lagos. */
export const TEST_START_TIME = Date.UTC(2027, 0, 13, 9);

export interface RecordedPush extends PushOptions {
  userId: string;
  title: string;
  body: string;
}

/** A backend with a database of its own, a stopped clock, and senders that record. */
export class HandlerBackend extends TestBackend {
  readonly messages: {address: string; text: string}[] = [];
  readonly pushes: RecordedPush[] = [];
  private readonly time: {now: number};

  constructor() {
    const time = {now: TEST_START_TIME};
    super(createDevDependencies({now: () => time.now}, `demo-${randomUUID().slice(0, 18)}`));
    this.time = time;
    const recordMessage = async (address: string, text: string) =>
      void this.messages.push({address, text});
    this.dependencies.smsSender = {send: recordMessage};
    this.dependencies.emailSender = {
      send: (address, _subject, text) => recordMessage(address, text),
    };
    this.dependencies.pushSender = this.createRecordingPushSender(this.dependencies.pushSender);
  }

  get now() {
    return this.time.now;
  }

  advanceClock(durationMs: number) {
    this.time.now += durationMs;
  }

  /** Another server instance on the same database, whose clock is `offsetMs` ahead. */
  createInstanceAhead(offsetMs: number) {
    const clock = {now: () => this.now + offsetMs};
    const store = new DocumentStore(this.store.firestore, clock);
    return new TestBackend({...this.dependencies, clock, store});
  }

  getPushTitles(user: {id: string}) {
    return this.pushes.filter(push => push.userId === user.id).map(push => push.title);
  }

  private createRecordingPushSender(inboxSender: PushSender): PushSender {
    return {
      register: inboxSender.register,
      send: (userId, title, body, options) => {
        this.pushes.push({userId, title, body, ...options});
        return inboxSender.send(userId, title, body, options);
      },
    };
  }
}

export async function createHandlerBackend(): Promise<HandlerBackend> {
  const backend = new HandlerBackend();
  await backend.createDefaultCampus();
  return backend;
}

/** The current test's backend. */
export let backend: HandlerBackend;

/** Call once at the top of a handler test file. */
export function setUpBackend(): void {
  beforeEach(async () => {
    backend = await createHandlerBackend();
  });
  afterEach(() => backend.dispose());
}

/** The outcome of each concurrent call: `ok`, or its error code. Sorted, for comparison. */
export async function collectOutcomes(calls: Promise<unknown>[]): Promise<string[]> {
  const results = await Promise.allSettled(calls);
  return results.map(result => (result.status === 'fulfilled' ? 'ok' : result.reason.code)).sort();
}
