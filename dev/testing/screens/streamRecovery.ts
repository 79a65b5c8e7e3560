import {setTimeout} from 'node:timers/promises';
import {
  disableNetwork,
  doc,
  enableNetwork,
  getDocFromServer,
  type Firestore,
} from 'firebase/firestore';

const PROBE_INTERVAL_MS = 1000;
const PROBE_TIMEOUT_MS = 3000;

function probeStream(firestore: Firestore, signal: AbortSignal): Promise<boolean> {
  const read = getDocFromServer(doc(firestore, 'campuses/none')).then(
    () => true,
    // A refusal, as for a signed-out client, is an answer too.
    error => error.code === 'permission-denied',
  );
  return Promise.race([read, setTimeout(PROBE_TIMEOUT_MS, false, {signal})]);
}

/**
 * Under concurrent commits the emulator can interleave two messages on a gRPC listen stream. The SDK
 * then stalls, or backs off for a minute. This reconnects such a stream until `signal` aborts.
 */
export async function recoverCorruptedStream(
  firestore: Firestore,
  isDeviceOnline: () => boolean,
  signal: AbortSignal,
): Promise<void> {
  try {
    while (!signal.aborted) {
      await setTimeout(PROBE_INTERVAL_MS, undefined, {signal});
      if (isDeviceOnline() && !(await probeStream(firestore, signal)) && isDeviceOnline()) {
        await Promise.all([disableNetwork(firestore), enableNetwork(firestore)]);
      }
    }
  } catch (error) {
    if (!signal.aborted) {
      throw error;
    }
  }
}
