import {Appearance, Linking, Share, Vibration} from 'react-native';
import BootSplash from 'react-native-bootsplash';
import {trigger} from 'react-native-haptic-feedback';
import Clipboard from '@react-native-clipboard/clipboard';
import type {SystemActions} from '@/di';

const HAPTIC_TYPES = {
  success: 'notificationSuccess',
  warning: 'notificationWarning',
  error: 'notificationError',
} as const;

// A haptic is too faint for a phone in a pocket or on a dashboard.
const INCOMING_REQUEST_PATTERN_MS = [0, 500, 250, 500, 250, 500];

export const systemActions: SystemActions = {
  copyText: text => Clipboard.setString(text),
  shareText: async text => {
    await Share.share({message: text});
  },
  openUrl: url => Linking.openURL(url),
  openSettings: () => Linking.openSettings(),
  playHaptic: kind =>
    kind === 'incomingRequest'
      ? Vibration.vibrate(INCOMING_REQUEST_PATTERN_MS)
      : trigger(HAPTIC_TYPES[kind]),
  setColorScheme: scheme => Appearance.setColorScheme(scheme === 'system' ? 'unspecified' : scheme),
  hideSplashScreen: () => void BootSplash.hide({fade: true}),
};
