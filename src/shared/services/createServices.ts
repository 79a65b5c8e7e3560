import type {AppDependencies, DevicePosition} from '@/di';
import {ResourceRegistry} from '../firebase/ResourceRegistry';
import {ServerClient} from '../firebase/ServerClient';
import {ObservableValue} from '../state/ObservableValue';
import {LocalStore} from '../storage/LocalStore';
import {SnapshotCache} from '../storage/SnapshotCache';
import {ConnectionMonitor} from './ConnectionMonitor';
import {ServerClock} from './ServerClock';

/** The long-lived objects that the app builds on its dependencies. */
export interface AppServices {
  localStore: LocalStore;
  clock: ServerClock;
  connection: ConnectionMonitor;
  server: ServerClient;
  resources: ResourceRegistry;
  /** The position that any screen read last. */
  lastPosition: ObservableValue<DevicePosition | null>;
}

export function createServices(dependencies: AppDependencies): AppServices {
  const {storage, network, crashReporter} = dependencies;
  const {auth, firestore, functions} = dependencies.firebase;
  const localStore = new LocalStore(storage, crashReporter);
  const clock = new ServerClock(localStore);
  const connection = new ConnectionMonitor(network, firestore);
  return {
    localStore,
    clock,
    connection,
    server: new ServerClient(functions, clock, connection, () => auth.signOut()),
    resources: new ResourceRegistry(
      {firestore, clock, crashReporter},
      new SnapshotCache(localStore),
    ),
    lastPosition: new ObservableValue<DevicePosition | null>(null),
  };
}
