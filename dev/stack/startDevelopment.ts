import {parseArgs} from 'node:util';
import {TEST_LOGINS} from '../seed/testLogins';
import {getStackPorts} from '../server/environment';
import {startBackend} from './backend';
import {startPreviewDevServer} from './preview';
import {runWithServices, startService} from './processes';

runWithServices(async () => {
  const {values} = parseArgs({options: {'no-metro': {type: 'boolean'}}});
  const ports = getStackPorts();
  console.log('Starting the emulators…');
  await startBackend({isInteractive: true});
  await startPreviewDevServer();
  if (!values['no-metro']) {
    startService('metro', 'react-native', ['start', `--port=${ports.metro}`, '--no-interactive']);
  }
  console.log(`\nOyenko is running at http://localhost:${ports.preview}\n`);
  console.log('Test logins (the dev panel signs in with one click and shows the codes):');
  for (const {label, email} of Object.values(TEST_LOGINS)) {
    console.log(`  ${label.padEnd(16)}${email}`);
  }
  console.log('\nLogs are in build/logs/. Press Ctrl-C to stop.');
  await new Promise(() => undefined);
});
