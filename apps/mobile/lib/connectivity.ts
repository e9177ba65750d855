import { focusManager, onlineManager } from '@tanstack/react-query';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

// A Wi-Fi with no internet may still reach the server, so only a missing connection counts.
function record({ isConnected }: NetworkState): void {
  onlineManager.setOnline(isConnected !== false);
}

/** Follows airplane mode and returns to the app, until the returned function is called. */
export function watchConnectivity(): () => void {
  void getNetworkStateAsync().then(record);
  const network = addNetworkStateListener(record);
  const app = AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
    if (state === 'active') void getNetworkStateAsync().then(record);
  });
  return () => {
    network.remove();
    app.remove();
  };
}

export function isOnline(): boolean {
  return onlineManager.isOnline();
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, isOnline);
}
