import {initializeApp} from 'firebase/app';
import {connectAuthEmulator, initializeAuth, type Persistence} from 'firebase/auth';
import {connectFirestoreEmulator, getFirestore} from 'firebase/firestore';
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

export function connectToEmulators(connection: EmulatorConnection): FirebaseClients {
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
