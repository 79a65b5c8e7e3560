import type {ServerDependencies} from '../../functions/src/core/dependencies';
import {createFunctions} from '../../functions/src/createFunctions';
import {AdjustableClock} from './AdjustableClock';
import {CLOCK_DOCUMENT_PATH, createDevDependencies} from './devDependencies';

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

module.exports = createFunctions(() => (dependencies ??= createDependencies()));
