import type {DocumentStore} from '../core/DocumentStore';

/** For each store, that is each server instance: the last queued task of each departure. */
const lastTasksByStore = new WeakMap<DocumentStore, Map<string, Promise<void>>>();

/**
 * Runs this instance's tasks for one departure one at a time. Many transactions that all read and
 * then write one document keep aborting each other. This only reduces contention: between
 * instances, the transaction alone protects the seat count.
 */
export async function runInBookingQueue(
  store: DocumentStore,
  departureId: string,
  task: () => Promise<void>,
): Promise<void> {
  const lastTasks = lastTasksByStore.get(store) ?? new Map<string, Promise<void>>();
  lastTasksByStore.set(store, lastTasks);
  const result = (lastTasks.get(departureId) ?? Promise.resolve()).then(task, task);
  lastTasks.set(departureId, result);
  try {
    await result;
  } finally {
    if (lastTasks.get(departureId) === result) {
      lastTasks.delete(departureId);
    }
  }
}
