import {
  doc,
  serverTimestamp,
  updateDoc,
  type Firestore,
  type FirestoreError,
} from 'firebase/firestore';
import {tripPaths} from '@domain/documents/trip';
import type {CrashReporter} from '@/di';
import {encodeDocument} from '@/shared/firebase';
import type {FixWriter} from './LocationPublisher';

const REFUSAL_CODES: FirestoreError['code'][] = ['permission-denied', 'not-found'];

/**
 * The server deletes the presence to take a driver offline, and a trip's location when the trip
 * ends, so refusals are expected. Writes are the app's only view of the presence: a listener would
 * add a billed read to each one.
 */
export function createFixWriter(
  firestore: Firestore,
  crashReporter: CrashReporter,
  driverId: string,
  onPresenceResult: (isStored: boolean) => void,
): FixWriter {
  async function writeFields(
    path: string,
    fields: object,
  ): Promise<'stored' | 'refused' | 'failed'> {
    try {
      await updateDoc(doc(firestore, path), {
        ...encodeDocument(fields),
        updatedAt: serverTimestamp(),
      });
      return 'stored';
    } catch (error) {
      if (REFUSAL_CODES.includes((error as FirestoreError).code)) {
        return 'refused';
      }
      crashReporter.recordError(error, 'FixWriter.writeFields');
      return 'failed';
    }
  }
  return {
    async writePresence(fix) {
      const outcome = await writeFields(tripPaths.presence(driverId), fix);
      if (outcome !== 'failed') {
        onPresenceResult(outcome === 'stored');
      }
    },
    async writeTripFix(trip, fix) {
      await writeFields(tripPaths.location(trip, driverId), {fix});
    },
  };
}
