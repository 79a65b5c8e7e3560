import {AggregateField, type Firestore} from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import type {DocumentPath} from '@domain/paths';
import type {QuerySpec} from '@domain/querySpec';
import type {Clock} from '@domain/time';
import {buildQuery, decodeDocument, encodeDocument, requireDocument} from './firestoreAccess';
import {StoreTransaction} from './StoreTransaction';

/** Firestore with the domain's typed paths, query specs and numeric times. */
export class DocumentStore {
  constructor(
    readonly firestore: Firestore,
    private readonly clock: Clock,
  ) {}

  createId(): string {
    return this.firestore.collection('ids').doc().id;
  }

  async get<T>(path: DocumentPath<T>): Promise<T | null> {
    return decodeDocument<T>((await this.firestore.doc(path).get()).data());
  }

  async getRequired<T>(path: DocumentPath<T>): Promise<T> {
    return requireDocument(await this.get(path), path);
  }

  async query<T>(spec: QuerySpec<T>): Promise<T[]> {
    const result = await buildQuery(this.firestore, spec).limit(spec.limit).get();
    return result.docs.map(snapshot => decodeDocument<T>(snapshot.data())!);
  }

  /** Yields every match of `spec`, `spec.limit` documents at a time. */
  async *queryPages<T>(spec: QuerySpec<T>): AsyncGenerator<T[]> {
    const query = buildQuery(this.firestore, spec).limit(spec.limit);
    let {docs} = await query.get();
    while (docs.length > 0) {
      yield docs.map(snapshot => decodeDocument<T>(snapshot.data())!);
      docs = docs.length < spec.limit ? [] : (await query.startAfter(docs.at(-1)).get()).docs;
    }
  }

  async count<T>(spec: QuerySpec<T>): Promise<number> {
    return (await buildQuery(this.firestore, spec).count().get()).data().count;
  }

  async sum<T>(spec: QuerySpec<T> & {sumField: string}): Promise<number> {
    const aggregates = {total: AggregateField.sum(spec.sumField)};
    return (await buildQuery(this.firestore, spec).aggregate(aggregates).get()).data().total;
  }

  async set<T extends object>(path: DocumentPath<T>, data: NoInfer<T>): Promise<void> {
    await this.firestore.doc(path).set(encodeDocument(data));
  }

  async update<T extends object>(
    path: DocumentPath<T>,
    changes: Partial<NoInfer<T>>,
  ): Promise<void> {
    await this.firestore.doc(path).update(encodeDocument(changes));
  }

  async delete(path: string): Promise<void> {
    await this.firestore.doc(path).delete();
  }

  /** `body` can run more than once, so external calls belong in `transaction.afterCommit`. */
  async runTransaction<Result>(
    body: (transaction: StoreTransaction) => Promise<Result>,
  ): Promise<Result> {
    const {result, afterCommitTasks} = await this.firestore.runTransaction(async attempt => {
      const transaction = new StoreTransaction(this.firestore, attempt, this.clock.now());
      const bodyResult = await body(transaction);
      transaction.flushWrites();
      return {result: bodyResult, afterCommitTasks: transaction.afterCommitTasks};
    });
    for (const outcome of await Promise.allSettled(afterCommitTasks.map(async task => task()))) {
      if (outcome.status === 'rejected') {
        logger.error('An after-commit task failed.', outcome.reason);
      }
    }
    return result;
  }
}
