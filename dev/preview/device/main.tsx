import type {PropsWithChildren, ReactElement} from 'react';
import {createRoot} from 'react-dom/client';
import {SafeAreaInsetsContext} from 'react-native-safe-area-context';
import {browserLocalPersistence, signInWithCustomToken} from 'firebase/auth';
import {setLogLevel} from 'firebase/firestore';
import {App} from '@/app/App';
import type {AppDependencies} from '@/di';
import {connectToEmulators} from '../../appFakes/connectToEmulators';
import {FakeDevice} from '../../appFakes/FakeDevice';
import {getPorts, LOOPBACK_HOST} from '../../ports';
import {BrowserDateTimePicker} from './BrowserDateTimePicker';
import {pickImageFile} from './browserImagePicker';
import {createBrowserStorage} from './browserStorage';
import {IframeCheckout} from './IframeCheckout';
import {SchematicMap} from './SchematicMap';

export interface PreviewHandle {
  device: FakeDevice;
  signIn(token: string): Promise<unknown>;
  signOut(): Promise<void>;
}

declare global {
  interface Window {
    /** The dev panel and the Playwright tests control the device through this. */
    oyenko?: PreviewHandle;
  }
}

const PHONE_INSETS = {top: 32, bottom: 12, left: 0, right: 0};

function PhoneInsets({children}: PropsWithChildren): ReactElement {
  return <SafeAreaInsetsContext value={PHONE_INSETS}>{children}</SafeAreaInsetsContext>;
}

const searchParams = new URLSearchParams(location.search);
// The benchmarks count billed operations from the SDK's log.
if (searchParams.has('logFirestore')) {
  setLogLevel('debug');
}

const deviceName = searchParams.get('name') ?? 'phone';
const device = new FakeDevice();
const firebase = connectToEmulators({
  appName: deviceName,
  host: LOOPBACK_HOST,
  ports: getPorts(import.meta.env.PORT_OFFSET),
  persistence: browserLocalPersistence,
});

const dependencies: AppDependencies = {
  ...device.createDependencies(),
  appVersion: 'preview',
  firebase,
  storage: createBrowserStorage(deviceName),
  imagePicker: {
    pick: async () =>
      device.nextImagePick.status === 'cancelled' ? pickImageFile() : device.nextImagePick,
  },
  SafeAreaRoot: PhoneInsets,
  MapCanvas: SchematicMap,
  CheckoutView: IframeCheckout,
  DateTimePicker: BrowserDateTimePicker,
};

window.oyenko = {
  device,
  signIn: token => signInWithCustomToken(firebase.auth, token),
  signOut: () => firebase.auth.signOut(),
};

createRoot(document.getElementById('root')!).render(<App dependencies={dependencies} />);
