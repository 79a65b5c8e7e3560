import {getApps, initializeApp} from 'firebase/app';
import {connectAuthEmulator, initializeAuth, type Persistence} from 'firebase/auth';
import {connectFirestoreEmulator, doc, getDocFromServer, getFirestore} from 'firebase/firestore';
import {connectFunctionsEmulator, getFunctions} from 'firebase/functions';
import {FUNCTIONS_REGION} from '@domain/callables/common';
import type {FirebaseClients} from '@/di';
import {PROJECT_ID, type Ports} from '../ports';

interface EmulatorConnection {
  /** Each name has its own session, so several devices can share one browser. */
  appName: string;
  host: string;
  ports: Ports;
  persistence: Persistence;
}

const SNAPSHOT_FLUSH_INTERVAL_MS = 2000;

/**
 * When a commit revokes one listener's permission, as the end of a trip does for its location, the
 * emulator omits the marker that makes the SDK deliver that commit to the client's other listeners.
 * Any later read sends a new marker.
 */
function flushSnapshotsPeriodically(clients: FirebaseClients): void {
  const {auth, firestore} = clients;
  setTimeout(async () => {
    if (getApps().includes(auth.app)) {
      if (auth.currentUser) {
        await Promise.allSettled([getDocFromServer(doc(firestore, 'campuses/none'))]);
      }
      flushSnapshotsPeriodically(clients);
    }
  }, SNAPSHOT_FLUSH_INTERVAL_MS);
}

export function createEmulatorClients(connection: EmulatorConnection): FirebaseClients {
  const {appName, host, ports, persistence} = connection;
  const app = initializeApp({projectId: PROJECT_ID, apiKey: 'demo-key'}, appName);
  const auth = initializeAuth(app, {persistence});
  const firestore = getFirestore(app);
  const functions = getFunctions(app, FUNCTIONS_REGION);
  connectAuthEmulator(auth, `http://${host}:${ports.auth}`, {disableWarnings: true});
  connectFirestoreEmulator(firestore, host, ports.firestore);
  connectFunctionsEmulator(functions, host, ports.functions);
  return {auth, firestore, functions};
}

/** The clients of a whole app, whose listeners can lose their permission. */
export function connectToEmulators(connection: EmulatorConnection): FirebaseClients {
  const clients = createEmulatorClients(connection);
  flushSnapshotsPeriodically(clients);
  return clients;
}
