import {execFile} from 'node:child_process';
import {once} from 'node:events';
import {createServer} from 'node:net';
import {promisify} from 'node:util';
import {LOOPBACK_HOST} from '../ports';

const COMMAND_NAMES = {java: 'Java', firebase: 'The Firebase CLI', chromium: 'Chromium'};

export async function assertCommandsExist(commands: (keyof typeof COMMAND_NAMES)[]): Promise<void> {
  await Promise.all(
    commands.map(command =>
      promisify(execFile)(command, ['--version']).catch(() => {
        throw new Error(
          `${COMMAND_NAMES[command]} is missing: "${command}" is not on PATH. See README.md.`,
        );
      }),
    ),
  );
}

export async function assertPortsAreFree(ports: Record<string, number>): Promise<void> {
  for (const [name, port] of Object.entries(ports)) {
    const server = createServer().listen(port, LOOPBACK_HOST);
    await once(server, 'listening').catch(() => {
      throw new Error(`Port ${port} (${name}) is in use. Free it, or set OYENKO_PORT_OFFSET=1000.`);
    });
    await once(server.close(), 'close');
  }
}
