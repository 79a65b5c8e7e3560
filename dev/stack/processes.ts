import {spawn, type ChildProcess} from 'node:child_process';
import {once} from 'node:events';
import {mkdirSync, openSync} from 'node:fs';
import {getPortOffset} from '../server/environment';

const services = new Set<ChildProcess>();
let isStopping = false;

export function getLogPath(serviceName: string): string {
  return `build/logs/${serviceName}-${getPortOffset()}.log`;
}

async function stopAndExit(exitCode: number): Promise<void> {
  if (isStopping) {
    return;
  }
  isStopping = true;
  await Promise.all(
    [...services].map(service => {
      // The Firebase CLI stops its Java process only on SIGINT.
      service.kill('SIGINT');
      return once(service, 'exit');
    }),
  );
  process.exit(exitCode);
}

/** Starts a long-running process that logs to a file. If it exits, the whole stack stops. */
export function startService(name: string, command: string, commandArguments: string[]): void {
  mkdirSync('build/logs', {recursive: true});
  const logFile = openSync(getLogPath(name), 'w');
  // Its own process group keeps Ctrl-C from reaching it twice, which would abort its clean-up.
  const service = spawn(command, commandArguments, {
    detached: true,
    stdio: ['ignore', logFile, logFile],
  });
  services.add(service);
  service.once('exit', () => {
    services.delete(service);
    if (!isStopping) {
      console.error(`Service ${name} stopped unexpectedly. See ${getLogPath(name)}.`);
      void stopAndExit(1);
    }
  });
}

/** Runs a project command in the foreground, and throws when it fails. */
export async function runCommand(command: string, commandArguments: string[]): Promise<void> {
  const [exitCode] = await once(spawn(command, commandArguments, {stdio: 'inherit'}), 'exit');
  if (exitCode !== 0) {
    throw new Error(`${command} exited with code ${exitCode}.`);
  }
}

/** Runs `main`, then stops every service. A failure prints its message alone. */
export function runWithServices(main: () => Promise<void>): void {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => stopAndExit(130));
  }
  main().then(
    () => stopAndExit(0),
    (error: Error) => {
      console.error(error.message);
      return stopAndExit(1);
    },
  );
}
