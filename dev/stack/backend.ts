import {readdir} from 'node:fs/promises';
import {startStackGateway} from '../gateway/startStackGateway';
import {PROJECT_ID} from '../ports';
import {seedDevelopmentData} from '../seed/seedDevelopmentData';
import {AdjustableClock} from '../server/AdjustableClock';
import {startControlServer} from '../server/controlServer';
import {createDevDependencies} from '../server/devDependencies';
import {getPortOffset, getStackPorts} from '../server/environment';
import {startScheduler} from '../server/scheduler';
import {startEmulators} from './emulators';
import {assertCommandsExist, assertPortsAreFree} from './prerequisites';
import {runCommand} from './processes';

const TEST_PORT_OFFSET = 11_000;
const CAMPUS_DIRECTORY = 'data/campuses';

async function importCampuses(): Promise<void> {
  const settingsPaths = (await readdir(CAMPUS_DIRECTORY))
    .filter(fileName => fileName.endsWith('.json'))
    .map(fileName => `${CAMPUS_DIRECTORY}/${fileName}`);
  const scriptArguments = ['scripts/importCampus.ts', '--project', PROJECT_ID, ...settingsPaths];
  await runCommand('tsx', scriptArguments);
}

/** Moves this process and its children to other ports, so that `npm run dev` can keep running. */
export function switchToTestPorts(): void {
  process.env.OYENKO_PORT_OFFSET = String(getPortOffset() + TEST_PORT_OFFSET);
}

/**
 * Starts the emulators and the fake services, and seeds the data. An interactive stack also rebuilds
 * the functions on change and runs the scheduled jobs; tests run a job when they need it.
 */
export async function startBackend({isInteractive}: {isInteractive: boolean}): Promise<void> {
  await assertCommandsExist(['java', 'firebase']);
  await assertPortsAreFree(getStackPorts());
  await startEmulators(isInteractive);
  const clock = new AdjustableClock();
  const dependencies = createDevDependencies(clock);
  await startControlServer(dependencies, clock);
  await startStackGateway();
  await importCampuses();
  await seedDevelopmentData(dependencies, clock);
  if (isInteractive) {
    startScheduler(dependencies);
  }
}
