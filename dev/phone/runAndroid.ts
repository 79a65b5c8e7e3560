import {runCommand, runWithServices} from '../stack/processes';
import {PHONE_PORTS} from './phonePorts';

runWithServices(async () => {
  // Comes first, because it starts an emulator when no device is connected.
  await runCommand('react-native', ['run-android', '--no-packager', ...process.argv.slice(2)]);
  for (const port of PHONE_PORTS) {
    await runCommand('adb', ['reverse', `tcp:${port}`, `tcp:${port}`]);
  }
});
