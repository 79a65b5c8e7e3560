import {campusPaths, type Campus} from '../../domain/documents/campus';
import type {TestBackend} from './TestBackend';

/** A campus as an admin creates it, before its first landmark. */
export async function createEmptyCampus(backend: TestBackend): Promise<Campus> {
  const campus = await backend.createCampus();
  const {firestore} = backend.store;
  await firestore.recursiveDelete(firestore.collection(campusPaths.landmarks(campus.id)));
  return campus;
}
