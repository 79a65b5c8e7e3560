import {act, cleanup, fireEvent, render, screen} from '@testing-library/react-native';
import {deleteApp} from 'firebase/app';
import {inMemoryPersistence, signInWithCustomToken} from 'firebase/auth';
import {setLogLevel} from 'firebase/firestore';
import type {UserAccount} from '@domain/documents/user';
import {App} from '@/app/App';
import type {AppDependencies, KeyValueStorage} from '@/di';
import {connectToEmulators} from '../../appFakes/connectToEmulators';
import {FakeDevice} from '../../appFakes/FakeDevice';
import {LOOPBACK_HOST} from '../../ports';
import {getStackPorts} from '../../server/environment';
import {createSharedBackend} from '../sharedBackend';
import type {TestBackend} from '../TestBackend';
import {
  TestCheckoutView,
  TestDateTimePicker,
  TestMapCanvas,
  TestSafeAreaRoot,
} from './componentFakes';
import {recoverCorruptedStream} from './streamRecovery';

export interface RenderedApp {
  device: FakeDevice;
  dependencies: AppDependencies;
  storedValues: Map<string, string>;
  setOnline(isOnline: boolean): void;
  /** Unmounts and mounts the app with the same storage and session, as after a process restart. */
  restart(): Promise<void>;
}

/** The current test's backend, with a campus of its own. */
export let backend: TestBackend;
let renderedApps: RenderedApp[] = [];
let testEnd: AbortController;

/** Call once at the top of a screen test file. */
export function setUpScreenTests(): void {
  setLogLevel('silent');
  beforeEach(async () => {
    testEnd = new AbortController();
    backend = await createSharedBackend();
  });
  afterEach(async () => {
    testEnd.abort();
    cleanup();
    await Promise.all(renderedApps.map(app => deleteApp(app.dependencies.firebase.auth.app)));
    renderedApps = [];
    await backend.dispose();
  });
}

export function createMemoryStorage(values = new Map<string, string>()): KeyValueStorage {
  return {
    getItem: async key => values.get(key) ?? null,
    getMany: async keys => Object.fromEntries(keys.map(key => [key, values.get(key) ?? null])),
    setItem: async (key, value) => void values.set(key, value),
    removeMany: async keys => keys.forEach(key => values.delete(key)),
    getAllKeys: async () => [...values.keys()],
  };
}

/** Renders the whole app against the emulators, signed in as `user` or signed out. */
export async function renderApp(
  user: UserAccount | null,
  device = new FakeDevice(),
): Promise<RenderedApp> {
  const storedValues = new Map<string, string>();
  const dependencies: AppDependencies = {
    ...device.createDependencies(),
    appVersion: '1.0.0',
    firebase: connectToEmulators({
      appName: backend.store.createId(),
      host: LOOPBACK_HOST,
      ports: getStackPorts(),
      persistence: inMemoryPersistence,
    }),
    storage: createMemoryStorage(storedValues),
    SafeAreaRoot: TestSafeAreaRoot,
    MapCanvas: TestMapCanvas,
    CheckoutView: TestCheckoutView,
    DateTimePicker: TestDateTimePicker,
  };
  async function mount() {
    render(<App dependencies={dependencies} />);
    await act(async () => undefined);
  }
  const app = {
    device,
    dependencies,
    storedValues,
    setOnline: (isOnline: boolean) => act(() => device.isConnected.set(isOnline)),
    restart: () => {
      screen.unmount();
      return mount();
    },
  };
  renderedApps.push(app);
  const {firestore} = dependencies.firebase;
  void recoverCorruptedStream(firestore, device.isConnected.getSnapshot, testEnd.signal);
  if (user) {
    await signInWithCustomToken(dependencies.firebase.auth, await backend.createSignInToken(user));
  }
  await mount();
  return app;
}

/** Waits for an enabled control and presses it. A string matches the whole accessible name. */
export async function press(name: string | RegExp, role = 'button'): Promise<void> {
  fireEvent.press(await screen.findByRole(role, {name, disabled: false}));
}

export async function enterText(label: string | RegExp, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}
