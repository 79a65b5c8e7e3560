import {randomUUID} from 'node:crypto';
import {readFileSync} from 'node:fs';
import {initializeTestEnvironment, type RulesTestEnvironment} from '@firebase/rules-unit-testing';
import {doc, setDoc, setLogLevel, type Firestore} from 'firebase/firestore';
import {LOOPBACK_HOST} from '../ports';
import {getStackPorts} from '../server/environment';

let environment: RulesTestEnvironment;
const clients = new Map<string | null, Firestore>();

/** Call once at the top of a rules test file. Each test starts with an empty database. */
export function setUpRules(): void {
  beforeAll(async () => {
    setLogLevel('silent');
    environment = await initializeTestEnvironment({
      projectId: `demo-${randomUUID().slice(0, 18)}`,
      firestore: {
        host: LOOPBACK_HOST,
        port: getStackPorts().firestore,
        rules: readFileSync('firestore.rules', 'utf8'),
      },
    });
  });
  beforeEach(() => environment.clearFirestore());
  afterAll(() => environment.cleanup());
}

/** The client of `userId`; null is signed out. */
export function getClient(userId: string | null): Firestore {
  if (!clients.has(userId)) {
    const context = userId
      ? environment.authenticatedContext(userId)
      : environment.unauthenticatedContext();
    clients.set(userId, context.firestore() as unknown as Firestore);
  }
  return clients.get(userId)!;
}

/** Writes `documents`, keyed by path, as the server would. */
export function seedDocuments(documents: Record<string, object>): Promise<void> {
  return environment.withSecurityRulesDisabled(async context => {
    const firestore = context.firestore();
    await Promise.all(
      Object.entries(documents).map(([path, data]) => setDoc(doc(firestore, path), data)),
    );
  });
}
