import {Platform} from 'react-native';
import {check, PERMISSIONS, requestMultiple, type PermissionStatus} from 'react-native-permissions';
import Geolocation from '@react-native-community/geolocation';
import type {DevicePosition, LocationPermission, LocationService} from '@/di';
import {POSITION_INTERVAL_MS, PositionStream} from './PositionStream';

const POSITION_TIMEOUT_MS = 10_000;
const MAX_POSITION_AGE_MS = 60_000;
// iOS ignores the interval and reports every second. The margin allows for jitter.
const MIN_REPORT_INTERVAL_MS = POSITION_INTERVAL_MS - 500;

// Android's approximate location spans a whole campus, so only the precise one counts. Android 12
// and later ignore a request for it that omits the approximate one.
const [PRECISE_PERMISSION, ...COMPANION_PERMISSIONS] =
  Platform.OS === 'ios'
    ? ([PERMISSIONS.IOS.LOCATION_WHEN_IN_USE] as const)
    : ([
        PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION,
        PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION,
      ] as const);

const PERMISSIONS_BY_STATUS: Record<PermissionStatus, LocationPermission> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'denied',
  blocked: 'blocked',
  unavailable: 'blocked',
};

async function getPermission(): Promise<LocationPermission> {
  return PERMISSIONS_BY_STATUS[await check(PRECISE_PERMISSION)];
}

async function requestPermission(): Promise<LocationPermission> {
  const statuses = await requestMultiple([PRECISE_PERMISSION, ...COMPANION_PERMISSIONS]);
  return PERMISSIONS_BY_STATUS[statuses[PRECISE_PERMISSION]];
}

/** An error does not end the wait: both platforms often report one just before the first fix. */
function waitForPosition(stream: PositionStream): Promise<DevicePosition | null> {
  return new Promise(resolve => {
    const timeout = setTimeout(() => finishWait(null), POSITION_TIMEOUT_MS);
    const unsubscribe = stream.subscribe({
      onPosition: position => {
        // iOS starts with its cached position, however old.
        if (Date.now() - position.measuredAt <= MAX_POSITION_AGE_MS) {
          finishWait(position);
        }
      },
    });
    function finishWait(position: DevicePosition | null): void {
      clearTimeout(timeout);
      unsubscribe();
      resolve(position);
    }
  });
}

export function createLocationService(): LocationService {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    authorizationLevel: 'always',
    locationProvider: 'playServices',
  });
  const stream = new PositionStream();
  return {
    getPermission,
    requestPermission,
    getPosition: async () =>
      (await getPermission()) === 'granted' ? waitForPosition(stream) : null,
    watchPosition(onPosition, onLost) {
      // Only an online driver watches. The library allows background updates on iOS only within
      // this request for the `always` level; they also work if the driver keeps "While Using".
      if (Platform.OS === 'ios') {
        Geolocation.requestAuthorization(undefined, onLost);
      }
      // Without permission, a Play services watch stays silent instead of failing.
      getPermission().then(permission => permission !== 'granted' && onLost(), onLost);
      let lastReportedAt = -Infinity;
      return stream.subscribe({
        onLost,
        onPosition: position => {
          // The absolute value keeps reports flowing after the device clock is set back.
          if (Math.abs(position.measuredAt - lastReportedAt) >= MIN_REPORT_INTERVAL_MS) {
            lastReportedAt = position.measuredAt;
            onPosition(position);
          }
        },
      });
    },
  };
}
