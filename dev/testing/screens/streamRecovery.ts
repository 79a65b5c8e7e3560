import {onLog} from 'firebase/app';
import {disableNetwork, enableNetwork, setLogLevel, type Firestore} from 'firebase/firestore';

/**
 * The emulator can interleave two messages on a gRPC listen stream. The SDK reads the result as an
 * oversized message and waits a minute before it reconnects. Toggling the network skips that wait.
 */
export function recoverCorruptedStreams(getOnlineClients: () => Firestore[]): void {
  setLogLevel('error');
  onLog(({message}) => {
    if (message.includes('Received message larger than max')) {
      for (const firestore of getOnlineClients()) {
        void disableNetwork(firestore).then(() => enableNetwork(firestore));
      }
    }
  });
}
