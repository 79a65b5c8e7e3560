import {AppState, Platform} from 'react-native';
import {disableNetwork, enableNetwork, type Firestore} from 'firebase/firestore';
import type {NetworkMonitor, StopListening} from '@/di';
import {ObservableValue} from '../state/ObservableValue';

/** Online means that the device has a network and that Firestore answers over it. */
export class ConnectionMonitor {
  readonly isOnline = new ObservableValue(true);
  private isNetworkConnected = true;
  private isServerReachable = true;

  constructor(
    private readonly network: NetworkMonitor,
    private readonly firestore: Firestore,
  ) {}

  hasNetwork(): boolean {
    return this.isNetworkConnected;
  }

  setServerReachable(isReachable: boolean): void {
    this.isServerReachable = isReachable;
    this.isOnline.set(this.isNetworkConnected && isReachable);
  }

  start(): StopListening {
    const stopNetworkListener = this.network.subscribe(isConnected => {
      if (isConnected !== this.isNetworkConnected) {
        this.isNetworkConnected = isConnected;
        // Toggling skips the SDK's reconnection backoff, which can reach a minute.
        void (isConnected ? enableNetwork(this.firestore) : disableNetwork(this.firestore));
        this.setServerReachable(this.isServerReachable || isConnected);
      }
    });
    // iOS can suspend a listener's socket in the background without closing it.
    const appStateSubscription = AppState.addEventListener('change', state => {
      if (state === 'active' && Platform.OS === 'ios' && this.isNetworkConnected) {
        void disableNetwork(this.firestore).then(() => enableNetwork(this.firestore));
      }
    });
    return () => {
      stopNetworkListener();
      appStateSubscription.remove();
    };
  }
}
