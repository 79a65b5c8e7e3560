import {Platform} from 'react-native';
import {check, requestMultiple} from 'react-native-permissions';
import Geolocation, {
  type GeolocationError,
  type GeolocationResponse,
} from '@react-native-community/geolocation';
import type {LocationService} from '@/di';
import {createLocationService} from '../location/locationService';

jest.mock('react-native-permissions', () =>
  jest.requireActual('../../../dev/testing/permissionsMock'),
);
jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  requestAuthorization: jest.fn(),
  watchPosition: jest.fn(() => 1000),
  clearWatch: jest.fn(),
}));

const NOW = 1_800_000_000_000;
const watchPosition = jest.mocked(Geolocation.watchPosition);
let location: LocationService;

function emitFix(timestamp = Date.now()): void {
  const coords = {latitude: 6.5, longitude: 3.4, accuracy: 8};
  watchPosition.mock.lastCall![0]({coords, timestamp} as GeolocationResponse);
}

function emitError(): void {
  watchPosition.mock.lastCall![1]!({code: 2} as GeolocationError);
}

/** Wraps the pending result, and returns once the permission check has passed. */
async function beginGetPosition() {
  const position = location.getPosition();
  await jest.advanceTimersByTimeAsync(0);
  return {position};
}

beforeEach(() => {
  jest.useFakeTimers({now: NOW});
  jest.clearAllMocks();
  jest.mocked(check).mockResolvedValue('granted');
  location = createLocationService();
});
afterEach(() => jest.restoreAllMocks());

describe('permission', () => {
  it.each([
    ['granted', 'granted'],
    ['denied', 'denied'],
    ['blocked', 'blocked'],
    ['unavailable', 'blocked'],
  ] as const)('reports the system status %s as %s', async (status, expected) => {
    jest.mocked(check).mockResolvedValue(status);
    expect(await location.getPermission()).toBe(expected);
  });

  it('does not count an approximate location as granted', async () => {
    const statuses = {
      fineLocation: 'denied',
      coarseLocation: 'granted',
      locationWhenInUse: 'denied',
    };
    jest.mocked(requestMultiple).mockResolvedValue(statuses as never);
    expect(await location.requestPermission()).toBe('denied');
  });

  it('requests the permissions of the platform', async () => {
    jest.mocked(requestMultiple).mockResolvedValue({} as never);
    await location.requestPermission();
    expect(requestMultiple).toHaveBeenCalledWith(
      Platform.select({android: ['fineLocation', 'coarseLocation'], ios: ['locationWhenInUse']}),
    );
  });
});

describe('getPosition', () => {
  it('resolves with the first fix', async () => {
    const {position} = await beginGetPosition();
    emitFix();
    expect(await position).toEqual({lat: 6.5, lng: 3.4, accuracyMeters: 8, measuredAt: NOW});
  });

  it('stops the native watch after the fix', async () => {
    await beginGetPosition();
    emitFix();
    expect(Geolocation.clearWatch).toHaveBeenCalledWith(1000);
  });

  it('resolves with null without starting a watch when permission is denied', async () => {
    jest.mocked(check).mockResolvedValue('denied');
    expect(await location.getPosition()).toBeNull();
    expect(watchPosition).not.toHaveBeenCalled();
  });

  it('resolves with null after 10 s without a fix', async () => {
    const {position} = await beginGetPosition();
    jest.advanceTimersByTime(10_000);
    expect(await position).toBeNull();
  });

  it('accepts a fix that follows an error', async () => {
    const {position} = await beginGetPosition();
    emitError();
    emitFix();
    expect(await position).toMatchObject({lat: 6.5});
  });

  it('ignores an old cached fix on iOS', async () => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    const {position} = await beginGetPosition();
    emitFix(NOW - 3_600_000);
    emitFix(NOW - 1000);
    expect(await position).toMatchObject({measuredAt: NOW - 1000});
  });

  it('dates a fix by the device clock on Android', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    const {position} = await beginGetPosition();
    emitFix(NOW - 3_600_000);
    expect(await position).toMatchObject({measuredAt: NOW});
  });

  it('serves overlapping calls from one native watch', async () => {
    await Promise.all([beginGetPosition(), beginGetPosition()]);
    expect(watchPosition).toHaveBeenCalledTimes(1);
  });

  it('leaves a running watch in place', async () => {
    location.watchPosition(jest.fn(), jest.fn());
    await beginGetPosition();
    emitFix();
    expect(Geolocation.clearWatch).not.toHaveBeenCalled();
  });
});

describe('watchPosition', () => {
  it('reports every second one of fixes that are 1 s apart', () => {
    const onPosition = jest.fn();
    location.watchPosition(onPosition, jest.fn());
    for (let index = 0; index < 6; index++) {
      emitFix();
      jest.advanceTimersByTime(1000);
    }
    expect(onPosition).toHaveBeenCalledTimes(3);
  });

  it('reports an error as a lost position', () => {
    const onLost = jest.fn();
    location.watchPosition(jest.fn(), onLost);
    emitError();
    expect(onLost).toHaveBeenCalledTimes(1);
  });

  it('reports a denied permission as a lost position', async () => {
    jest.mocked(check).mockResolvedValue('denied');
    const onLost = jest.fn();
    location.watchPosition(jest.fn(), onLost);
    await jest.advanceTimersByTimeAsync(0);
    expect(onLost).toHaveBeenCalledTimes(1);
  });

  it('restarts the native watch 10 s after an error on Android', () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    location.watchPosition(jest.fn(), jest.fn());
    emitError();
    jest.advanceTimersByTime(10_000);
    expect(watchPosition).toHaveBeenCalledTimes(2);
  });

  it('does not restart a watch that was stopped after an error', () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    const stopWatching = location.watchPosition(jest.fn(), jest.fn());
    emitError();
    stopWatching();
    jest.advanceTimersByTime(10_000);
    expect(watchPosition).toHaveBeenCalledTimes(1);
  });

  it('enables background updates on iOS', () => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    location.watchPosition(jest.fn(), jest.fn());
    expect(Geolocation.requestAuthorization).toHaveBeenCalled();
  });
});
