import {startBackend, switchToTestPorts} from './backend';
import {assertCommandsExist} from './prerequisites';
import {serveProductionPreview} from './preview';
import {runCommand, runWithServices} from './processes';

// `npm test` runs everything; `npm test -- jest <arguments>` or `-- playwright <arguments>` a part.
runWithServices(async () => {
  const [runner, ...runnerArguments] = process.argv.slice(2);
  if (runner !== undefined && runner !== 'jest' && runner !== 'playwright') {
    throw new Error(`Unknown runner "${runner}"; expected jest or playwright.`);
  }
  switchToTestPorts();
  await startBackend({isInteractive: false});
  if (runner !== 'playwright') {
    await runCommand('jest', runnerArguments);
  }
  if (runner !== 'jest') {
    await assertCommandsExist(['chromium']);
    await serveProductionPreview();
    await runCommand('playwright', ['test', '--project=flows', ...runnerArguments]);
  }
});
