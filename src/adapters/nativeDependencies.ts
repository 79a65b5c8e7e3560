import {SafeAreaProvider} from 'react-native-safe-area-context';
import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import type {AppDependencies, FirebaseClients} from '@/di';
import {createCrashlyticsReporter} from './crashlyticsReporter';
import {NativeDateTimePicker} from './dateTime/NativeDateTimePicker';
import {createForegroundService} from './foregroundService';
import {createLocationService} from './location/locationService';
import {GoogleMapCanvas} from './map/GoogleMapCanvas';
import {nativeImagePicker} from './nativeImagePicker';
import {createNetworkMonitor} from './networkMonitor';
import {systemActions} from './systemActions';
import {WebViewCheckout} from './WebViewCheckout';

export function createNativeDependencies(
  firebase: FirebaseClients,
  appVersion: string,
): AppDependencies {
  const crashReporter = createCrashlyticsReporter();
  return {
    appVersion,
    firebase,
    crashReporter,
    storage: createAsyncStorage('oyenko'),
    network: createNetworkMonitor(),
    location: createLocationService(),
    backgroundService: createForegroundService(crashReporter),
    imagePicker: nativeImagePicker,
    system: systemActions,
    SafeAreaRoot: SafeAreaProvider,
    MapCanvas: GoogleMapCanvas,
    CheckoutView: WebViewCheckout,
    DateTimePicker: NativeDateTimePicker,
  };
}
