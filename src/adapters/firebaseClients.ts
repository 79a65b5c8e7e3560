import Config from 'react-native-config';
import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {initializeApp} from 'firebase/app';
import {getReactNativePersistence, initializeAuth, type Persistence} from 'firebase/auth';
import {getFirestore} from 'firebase/firestore';
import {getFunctions} from 'firebase/functions';
import {FUNCTIONS_REGION} from '@domain/callables/common';
import type {FirebaseClients} from '@/di';

function readSetting(name: string): string {
  const value = Config[name];
  if (!value) {
    throw new Error(`Setting ${name} is missing from .env. See .env.example.`);
  }
  return value;
}

export function createSessionPersistence(): Persistence {
  return getReactNativePersistence(createAsyncStorage('session'));
}

/** Makes no network request itself, so the first screen does not wait for one. */
export function connectToFirebase(): FirebaseClients {
  const app = initializeApp({
    projectId: readSetting('FIREBASE_PROJECT_ID'),
    apiKey: readSetting('FIREBASE_API_KEY'),
  });
  return {
    auth: initializeAuth(app, {persistence: createSessionPersistence()}),
    firestore: getFirestore(app),
    functions: getFunctions(app, FUNCTIONS_REGION),
  };
}
