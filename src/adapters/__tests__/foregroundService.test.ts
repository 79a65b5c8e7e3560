import {AppState, Platform, type AppStateStatus} from 'react-native';
import BackgroundActions from 'react-native-background-actions';
import {requestNotifications} from 'react-native-permissions';
import type {BackgroundService} from '@/di';
import {createForegroundService} from '../foregroundService';

jest.mock('react-native-permissions', () =>
  jest.requireActual('../../../dev/testing/permissionsMock'),
);
jest.mock('react-native-background-actions', () => ({
  start: jest.fn(),
  stop: jest.fn(),
  isRunning: jest.fn(),
}));

const NOTIFICATION = {title: 'You’re online', body: 'Waiting for requests'};
const crashReporter = {recordError: jest.fn(), setUserId: jest.fn()};
const nativeService = jest.mocked(BackgroundActions);
let service: BackgroundService;
let hasTaskEnded: boolean;

function runTask(): void {
  void nativeService.start.mock.lastCall![0]().then(() => (hasTaskEnded = true));
}

/** Android starts the service, but the headless task runs only when the test calls `runTask`. */
function delayTask(): void {
  nativeService.start.mockImplementation(async () => {
    nativeService.isRunning.mockReturnValue(true);
  });
}

async function setAppState(state: AppStateStatus): Promise<void> {
  AppState.currentState = state;
  jest.mocked(AppState.addEventListener).mock.lastCall![1](state);
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'android');
  AppState.currentState = 'active';
  hasTaskEnded = false;
  nativeService.isRunning.mockReturnValue(false);
  nativeService.start.mockImplementation(async () => {
    nativeService.isRunning.mockReturnValue(true);
    runTask();
  });
  nativeService.stop.mockImplementation(async () => {
    nativeService.isRunning.mockReturnValue(false);
  });
  service = createForegroundService(crashReporter);
});

it('starts a service of type location with the given notification', async () => {
  await service.start(NOTIFICATION);
  expect(nativeService.start.mock.lastCall![1]).toMatchObject({
    taskTitle: 'You’re online',
    taskDesc: 'Waiting for requests',
    foregroundServiceType: ['location'],
  });
});

it('keeps the headless task pending, so that timers run in the background', async () => {
  await service.start(NOTIFICATION);
  await jest.advanceTimersByTimeAsync(3_600_000);
  expect(hasTaskEnded).toBe(false);
});

it('starts although the notification permission is refused', async () => {
  jest.mocked(requestNotifications).mockResolvedValueOnce({status: 'blocked', settings: {}});
  await service.start(NOTIFICATION);
  expect(nativeService.isRunning()).toBe(true);
});

it('starts one service for two calls', async () => {
  await Promise.all([service.start(NOTIFICATION), service.start(NOTIFICATION)]);
  expect(nativeService.start).toHaveBeenCalledTimes(1);
});

it('stops the service', async () => {
  await service.start(NOTIFICATION);
  await service.stop();
  expect(nativeService.isRunning()).toBe(false);
});

it('does not start when it is stopped during the permission request', async () => {
  await Promise.all([service.start(NOTIFICATION), service.stop()]);
  expect(nativeService.start).not.toHaveBeenCalled();
});

it('delays a stop until the task runs', async () => {
  delayTask();
  void service.start(NOTIFICATION);
  await jest.advanceTimersByTimeAsync(0);
  const stopped = service.stop();
  await jest.advanceTimersByTimeAsync(0);
  expect(nativeService.stop).not.toHaveBeenCalled();
  runTask();
  await stopped;
  expect(nativeService.stop).toHaveBeenCalledTimes(1);
});

it('delays a start in the background until the app returns', async () => {
  await setAppState('background');
  await service.start(NOTIFICATION);
  expect(nativeService.start).not.toHaveBeenCalled();
  await setAppState('active');
  expect(nativeService.start).toHaveBeenCalledTimes(1);
});

it('rejects when Android refuses the service', async () => {
  nativeService.start.mockRejectedValueOnce(new Error('startForegroundService not allowed'));
  await expect(service.start(NOTIFICATION)).rejects.toThrow('not allowed');
});

it('rejects when the task does not start within 10 s', async () => {
  delayTask();
  const rejection = expect(service.start(NOTIFICATION)).rejects.toThrow('10000 ms');
  await jest.advanceTimersByTimeAsync(10_000);
  await rejection;
});

it('retries a failed start when the app returns', async () => {
  nativeService.start.mockRejectedValueOnce(new Error('startForegroundService not allowed'));
  await service.start(NOTIFICATION).catch(() => undefined);
  await setAppState('active');
  expect(nativeService.isRunning()).toBe(true);
});

it('starts no service on iOS', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  await createForegroundService(crashReporter).start(NOTIFICATION);
  expect(nativeService.start).not.toHaveBeenCalled();
});
