import {once} from 'node:events';
import {existsSync} from 'node:fs';
import {connect, createServer} from 'node:net';
import {pipeline} from 'node:stream';
import {LOOPBACK_HOST} from '../ports';
import {runCommand, runWithServices} from '../stack/processes';
import {PHONE_PORTS} from './phonePorts';

/** The emulators listen only on the loopback address, which an iPhone cannot reach. */
async function forwardPort(host: string, port: number): Promise<void> {
  const server = createServer(phoneSocket =>
    pipeline(phoneSocket, connect(port, LOOPBACK_HOST), phoneSocket, () => phoneSocket.destroy()),
  );
  await once(server.listen(port, host), 'listening');
}

runWithServices(async () => {
  if (existsSync('.env')) {
    process.loadEnvFile('.env');
  }
  const host = process.env.IPHONE_DEV_HOST;
  if (host) {
    await Promise.all(PHONE_PORTS.map(port => forwardPort(host, port)));
  }
  await runCommand('react-native', ['run-ios', '--no-packager', ...process.argv.slice(2)]);
  if (host) {
    console.log(`The emulators are open to the network at ${host}. Press Ctrl-C to close them.`);
    await new Promise(() => undefined);
  }
});
