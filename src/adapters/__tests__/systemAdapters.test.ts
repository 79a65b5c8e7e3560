import {Appearance, Linking, Share, Vibration} from 'react-native';
import BootSplash from 'react-native-bootsplash';
import Config from 'react-native-config';
import {trigger} from 'react-native-haptic-feedback';
import Clipboard from '@react-native-clipboard/clipboard';
import NetInfo, {type NetInfoState} from '@react-native-community/netinfo';
import {recordError, setUserId} from '@react-native-firebase/crashlytics';
import {createCrashlyticsReporter} from '../crashlyticsReporter';
import {connectToFirebase} from '../firebaseClients';
import {createNetworkMonitor} from '../networkMonitor';
import {systemActions} from '../systemActions';

jest.mock('react-native-bootsplash', () => ({hide: jest.fn()}));
jest.mock('react-native-config', () => ({}));
jest.mock('react-native-haptic-feedback', () => ({trigger: jest.fn()}));
jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock('@react-native-clipboard/clipboard', () => ({setString: jest.fn()}));
jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: () => 'crashlytics',
  recordError: jest.fn(),
  setUserId: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

describe('systemActions', () => {
  it('copies text', () => {
    systemActions.copyText('ADA123');
    expect(Clipboard.setString).toHaveBeenCalledWith('ADA123');
  });

  it.each(['sharedAction', 'dismissedAction'] as const)(
    'resolves when the share sheet ends with %s',
    async action => {
      jest.spyOn(Share, 'share').mockResolvedValue({action});
      await expect(systemActions.shareText('Track it')).resolves.toBeUndefined();
    },
  );

  it('rejects when no app opens the URL', async () => {
    jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('No Activity found'));
    await expect(systemActions.openUrl('tel:112')).rejects.toThrow('No Activity found');
  });

  it('opens the system settings', async () => {
    await systemActions.openSettings();
    expect(Linking.openSettings).toHaveBeenCalled();
  });

  it('plays a haptic for an outcome', () => {
    systemActions.playHaptic('success');
    expect(trigger).toHaveBeenCalledWith('notificationSuccess');
  });

  it('vibrates three times for an incoming request', () => {
    systemActions.playHaptic('incomingRequest');
    expect(Vibration.vibrate).toHaveBeenCalledWith([0, 500, 250, 500, 250, 500]);
  });

  it.each([
    ['dark', 'dark'],
    ['system', 'unspecified'],
  ] as const)('sets the colour scheme %s as %s', (scheme, expected) => {
    const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockImplementation();
    systemActions.setColorScheme(scheme);
    expect(setColorScheme).toHaveBeenCalledWith(expected);
  });

  it('hides the splash screen', () => {
    systemActions.hideSplashScreen();
    expect(BootSplash.hide).toHaveBeenCalled();
  });
});

describe('network monitor', () => {
  it.each([
    [true, true],
    [false, false],
    [null, true],
  ])('reports isConnected %s as %s', (isConnected, expected) => {
    const listener = jest.fn();
    createNetworkMonitor().subscribe(listener);
    jest.mocked(NetInfo.addEventListener).mock.lastCall![0]({isConnected} as NetInfoState);
    expect(listener).toHaveBeenCalledWith(expected);
  });
});

describe('Crashlytics reporter', () => {
  it('records an error under the name of its operation', () => {
    const error = new Error('Disk full');
    createCrashlyticsReporter().recordError(error, 'LocalStore.set');
    expect(recordError).toHaveBeenCalledWith('crashlytics', error, 'LocalStore.set');
  });

  it('wraps a value that is not an Error', () => {
    createCrashlyticsReporter().recordError('timeout', 'render');
    expect(jest.mocked(recordError).mock.lastCall![1]).toEqual(new Error('timeout'));
  });

  it('clears the user id on sign-out', () => {
    createCrashlyticsReporter().setUserId(null);
    expect(setUserId).toHaveBeenCalledWith('crashlytics', '');
  });
});

describe('connectToFirebase', () => {
  it('names a missing setting', () => {
    Config.FIREBASE_PROJECT_ID = 'demo-oyenko';
    expect(connectToFirebase).toThrow('Setting FIREBASE_API_KEY is missing');
  });
});
