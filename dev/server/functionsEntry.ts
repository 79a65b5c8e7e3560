import {onCall} from 'firebase-functions/https';
import {FUNCTIONS_REGION} from '@domain/callables/common';
import type {ServerDependencies} from '../../functions/src/core/dependencies';
import {createFunctions} from '../../functions/src/createFunctions';
import {AdjustableClock} from './AdjustableClock';
import {CLOCK_DOCUMENT_PATH, createDevDependencies} from './devDependencies';
import {PROBE_PATH} from './latencyProbe';

let dependencies: ServerDependencies | undefined;

function createDependencies(): ServerDependencies {
  const clock = new AdjustableClock();
  const devDependencies = createDevDependencies(clock);
  // The control server runs in another process and publishes its offset in this document.
  devDependencies.store.firestore.doc(CLOCK_DOCUMENT_PATH).onSnapshot(snapshot => {
    clock.offsetMs = snapshot.get('offsetMs') ?? 0;
  });
  return devDependencies;
}

function getDependencies(): ServerDependencies {
  return (dependencies ??= createDependencies());
}

/** The baseline of the dispatch benchmark: one write, and nothing else. */
const writeProbe = onCall({region: FUNCTIONS_REGION}, async ({data}) => {
  await getDependencies().store.firestore.doc(PROBE_PATH).set({key: data.key});
});

module.exports = {...createFunctions(getDependencies), writeProbe};
