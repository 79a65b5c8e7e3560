import {startBackend, switchToTestPorts} from './backend';
import {assertCommandsExist} from './prerequisites';
import {serveProductionPreview} from './preview';
import {runCommand, runWithServices} from './processes';

runWithServices(async () => {
  await assertCommandsExist(['chromium']);
  switchToTestPorts();
  await startBackend({isInteractive: false});
  await serveProductionPreview();
  await runCommand('playwright', ['test', '--project=screenshots', ...process.argv.slice(2)]);
});
