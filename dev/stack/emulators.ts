import {readFile, writeFile} from 'node:fs/promises';
import {setTimeout} from 'node:timers/promises';
import {context} from 'esbuild';
import {LOOPBACK_HOST, PROJECT_ID} from '../ports';
import {getPortOffset, getStackPorts} from '../server/environment';
import {getLogPath, startService} from './processes';

const STARTUP_TIMEOUT_MS = 240_000;

async function buildFunctions(outputDirectory: string, isWatching: boolean): Promise<void> {
  const builder = await context({
    entryPoints: ['dev/server/functionsEntry.ts'],
    outfile: `${outputDirectory}/index.js`,
    bundle: true,
    platform: 'node',
    packages: 'external',
  });
  await builder.rebuild();
  await (isWatching ? builder.watch() : builder.dispose());
  const dependencies = {'firebase-admin': '*', 'firebase-functions': '*'};
  const manifest = {main: 'index.js', engines: {node: '22'}, dependencies};
  await writeFile(`${outputDirectory}/package.json`, JSON.stringify(manifest));
}

/** The file is at the repository root, because its paths cannot leave its directory. */
async function writeEmulatorConfig(functionsDirectory: string): Promise<string> {
  const ports = getStackPorts();
  const listenOn = (port: number): object => ({host: LOOPBACK_HOST, port});
  const configPath = `firebase.emulators.${getPortOffset()}.json`;
  const config = {
    firestore: {rules: 'firestore.rules'},
    functions: {source: functionsDirectory},
    emulators: {
      auth: listenOn(ports.auth),
      firestore: {...listenOn(ports.firestore), websocketPort: ports.firestoreWebsocket},
      functions: listenOn(ports.functions),
      eventarc: listenOn(ports.eventarc),
      tasks: listenOn(ports.tasks),
      hub: listenOn(ports.hub),
      logging: listenOn(ports.logging),
      ui: {enabled: false},
      // Handler tests isolate themselves with a project id each.
      singleProjectMode: false,
    },
  };
  await writeFile(configPath, JSON.stringify(config));
  return configPath;
}

async function waitUntilReady(): Promise<void> {
  const logPath = getLogPath('emulators');
  for (const deadline = Date.now() + STARTUP_TIMEOUT_MS; Date.now() < deadline;) {
    const log = await readFile(logPath, 'utf8');
    if (log.includes('Failed to load function definition')) {
      throw new Error(`The functions failed to load. See ${logPath}.`);
    }
    if (log.includes('All emulators ready')) {
      return;
    }
    await setTimeout(200);
  }
  throw new Error(`The emulators did not start within ${STARTUP_TIMEOUT_MS} ms. See ${logPath}.`);
}

export async function startEmulators(isWatching: boolean): Promise<void> {
  const functionsDirectory = `build/dev-functions-${getPortOffset()}`;
  await buildFunctions(functionsDirectory, isWatching);
  process.env.FUNCTIONS_DISCOVERY_TIMEOUT = '120';
  startService('emulators', 'firebase', [
    'emulators:start',
    '--only=auth,firestore,functions',
    `--project=${PROJECT_ID}`,
    `--config=${await writeEmulatorConfig(functionsDirectory)}`,
    // One process for all functions; the default starts a 125 MB process for each.
    `--inspect-functions=${getStackPorts().functionsInspector}`,
  ]);
  await waitUntilReady();
}
