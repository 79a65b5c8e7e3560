import type {ServerDependencies} from '../../functions/src/core/dependencies';
import {scheduledJobs} from '../../functions/src/modules';

const INTERVAL_MS = 15_000;

export async function runScheduledJobs(dependencies: ServerDependencies): Promise<void> {
  for (const [name, job] of Object.entries(scheduledJobs)) {
    await job.run(dependencies).catch(error => console.error(`Job ${name} failed.`, error));
  }
}

/** The Functions emulator never fires scheduled functions, so their handlers run here. */
export function startScheduler(dependencies: ServerDependencies): void {
  setTimeout(async () => {
    await runScheduledJobs(dependencies);
    startScheduler(dependencies);
  }, INTERVAL_MS);
}
