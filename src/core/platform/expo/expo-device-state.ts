import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';

import type { AppStateService } from '../app-state';
import { createObservable } from '../emitter';
import type { NetworkService } from '../network';
import { callNative } from './native-call';

export function createExpoAppState(): AppStateService {
  // The iOS state `inactive`, under a permission dialog or Control Center, is still visible.
  const { get, set, subscribe } = createObservable(AppState.currentState !== 'background');
  AppState.addEventListener('change', (state) => set(state !== 'background'));
  return { isForeground: get, subscribe };
}

export function createExpoNetwork(): NetworkService {
  const { get, set, subscribe } = createObservable(true);
  // `isInternetReachable` is ignored, because the server can be on a network without internet.
  const applyState = ({ isConnected }: NetworkState) => set(isConnected !== false);
  const readState = () =>
    void callNative('unexpected', 'reading the network state', getNetworkStateAsync).map(
      applyState
    );

  addNetworkStateListener(applyState);
  // A suspended app misses changes.
  AppState.addEventListener('change', readState);
  readState();
  return { isOnline: get, subscribe };
}
