import type {QuerySpec} from '@domain/querySpec';
import type {DocumentStore} from './DocumentStore';

const CONCURRENCY = 20;

/**
 * Calls `processDocument` for every match of `spec`. One failure does not stop the others; the
 * failures are thrown together at the end, and the next run retries those documents.
 */
export async function processMatches<T>(
  store: DocumentStore,
  spec: QuerySpec<T>,
  processDocument: (document: T) => Promise<unknown>,
): Promise<void> {
  const failures: unknown[] = [];
  for await (const page of store.queryPages(spec)) {
    for (let index = 0; index < page.length; index += CONCURRENCY) {
      const batch = page.slice(index, index + CONCURRENCY);
      for (const outcome of await Promise.allSettled(batch.map(processDocument))) {
        if (outcome.status === 'rejected') {
          failures.push(outcome.reason);
        }
      }
    }
  }
  if (failures.length > 0) {
    throw new AggregateError(failures, `${failures.length} of ${spec.collection} failed.`);
  }
}
