import type {Firestore, Transaction} from 'firebase-admin/firestore';
import type {DocumentPath} from '@domain/paths';
import type {QuerySpec} from '@domain/querySpec';
import type {EpochMs} from '@domain/time';
import {buildQuery, decodeDocument, encodeDocument, requireDocument} from './firestoreAccess';

type PendingWrite = {type: 'set' | 'update'; data: object} | {type: 'delete'};

/**
 * A Firestore transaction that buffers its writes until the body returns. Modules can therefore
 * read and write in any order, and `get` sees earlier writes. Await each read-modify-write before
 * starting the next: two of them under `Promise.all` would overwrite each other.
 */
export class StoreTransaction {
  readonly afterCommitTasks: (() => Promise<void>)[] = [];
  private readonly storedDocuments = new Map<string, object | null>();
  private readonly pendingWrites = new Map<string, PendingWrite>();

  constructor(
    private readonly firestore: Firestore,
    private readonly transaction: Transaction,
    /** The time of this attempt. */
    readonly now: EpochMs,
  ) {}

  /** Reads `paths` in one round trip, so that later `get` calls for them need none. */
  async prefetch(...paths: string[]): Promise<void> {
    const unreadPaths = paths.filter(path => !this.storedDocuments.has(path));
    if (unreadPaths.length === 0) {
      return;
    }
    const references = unreadPaths.map(path => this.firestore.doc(path));
    for (const snapshot of await this.transaction.getAll(...references)) {
      this.storedDocuments.set(snapshot.ref.path, decodeDocument(snapshot.data()));
    }
  }

  async get<T>(path: DocumentPath<T>): Promise<T | null> {
    const write = this.pendingWrites.get(path);
    if (write?.type === 'delete') {
      return null;
    }
    if (write?.type === 'set') {
      return write.data as T;
    }
    await this.prefetch(path);
    const stored = this.storedDocuments.get(path);
    return stored ? ({...stored, ...write?.data} as T) : null;
  }

  async getRequired<T>(path: DocumentPath<T>): Promise<T> {
    return requireDocument(await this.get(path), path);
  }

  /** Returns stored documents; the result does not include this transaction's pending writes. */
  async query<T>(spec: QuerySpec<T>): Promise<T[]> {
    const result = await this.transaction.get(buildQuery(this.firestore, spec).limit(spec.limit));
    return result.docs.map(snapshot => decodeDocument<T>(snapshot.data())!);
  }

  set<T extends object>(path: DocumentPath<T>, data: NoInfer<T>): void {
    this.pendingWrites.set(path, {type: 'set', data});
  }

  /** Replaces the given top-level fields of an existing document. */
  update<T extends object>(path: DocumentPath<T>, changes: Partial<NoInfer<T>>): void {
    const earlierWrite = this.pendingWrites.get(path) ?? {type: 'update', data: {}};
    if (earlierWrite.type === 'delete') {
      throw new Error(`Cannot update ${path} after deleting it in the same transaction.`);
    }
    this.pendingWrites.set(path, {...earlierWrite, data: {...earlierWrite.data, ...changes}});
  }

  delete(path: string): void {
    this.pendingWrites.set(path, {type: 'delete'});
  }

  /** Runs `task` once, after the commit. A failure is logged and does not fail the operation. */
  afterCommit(task: () => Promise<void>): void {
    this.afterCommitTasks.push(task);
  }

  flushWrites(): void {
    for (const [path, write] of this.pendingWrites) {
      const reference = this.firestore.doc(path);
      if (write.type === 'delete') {
        this.transaction.delete(reference);
      } else if (write.type === 'set') {
        this.transaction.set(reference, encodeDocument(write.data));
      } else {
        this.transaction.update(reference, encodeDocument(write.data));
      }
    }
  }
}
