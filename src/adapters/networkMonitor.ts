import NetInfo from '@react-native-community/netinfo';
import type {NetworkMonitor} from '@/di';

export function createNetworkMonitor(): NetworkMonitor {
  // NetInfo's reachability polling spends mobile data; the Firestore listener already detects it.
  NetInfo.configure({reachabilityShouldRun: () => false});
  return {
    // isConnected is null while the state is unknown.
    subscribe: listener =>
      NetInfo.addEventListener(({isConnected}) => listener(isConnected ?? true)),
  };
}
