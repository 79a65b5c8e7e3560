import {AppState, Platform} from 'react-native';
import BackgroundActions from 'react-native-background-actions';
import {requestNotifications} from 'react-native-permissions';
import type {BackgroundService, CrashReporter} from '@/di';
import {lightPalette} from '@/shared/design-system';

type ServiceNotification = Parameters<BackgroundService['start']>[0];

const TASK_START_TIMEOUT_MS = 10_000;

/**
 * Resolves once the headless task runs: Android ends a process whose service is stopped earlier.
 * The task stays pending, because Android suspends JavaScript timers unless one is.
 */
function startTask({title, body}: ServiceNotification): Promise<void> {
  return new Promise((resolve, reject) => {
    const timeout = setTimeout(() => {
      const error = new Error(`The headless task did not start in ${TASK_START_TIMEOUT_MS} ms.`);
      BackgroundActions.stop().then(() => reject(error), reject);
    }, TASK_START_TIMEOUT_MS);
    function runTask(): Promise<void> {
      clearTimeout(timeout);
      resolve();
      return new Promise(() => undefined);
    }
    BackgroundActions.start(runTask, {
      taskName: 'driverOnline',
      taskTitle: title,
      taskDesc: body,
      taskIcon: {name: 'ic_notification', type: 'drawable'},
      color: lightPalette.primary,
      foregroundServiceType: ['location'],
    }).catch(error => {
      clearTimeout(timeout);
      reject(error);
    });
  });
}

/**
 * Android's `location` foreground service. iOS needs none: there the position watch keeps the app
 * running.
 */
export function createForegroundService(crashReporter: CrashReporter): BackgroundService {
  if (Platform.OS === 'ios') {
    return {start: async () => undefined, stop: async () => undefined};
  }
  let requestedNotification: ServiceNotification | null = null;
  let lastUpdate = Promise.resolve();

  async function applyRequestedState(): Promise<void> {
    const isRunning = BackgroundActions.isRunning();
    if (requestedNotification === null && isRunning) {
      await BackgroundActions.stop();
    }
    // Android refuses a location service from the background, so it waits for the app's return.
    if (requestedNotification !== null && !isRunning && AppState.currentState === 'active') {
      await startTask(requestedNotification);
    }
  }

  function queueUpdate(): Promise<void> {
    lastUpdate = lastUpdate.then(applyRequestedState, applyRequestedState);
    return lastUpdate;
  }

  AppState.addEventListener('change', () => {
    queueUpdate().catch(error => crashReporter.recordError(error, 'foregroundService.update'));
  });

  return {
    async start(notification) {
      requestedNotification = notification;
      // A refusal only hides the notification; the service still runs.
      await requestNotifications();
      await queueUpdate();
    },
    stop() {
      requestedNotification = null;
      return queueUpdate();
    },
  };
}
