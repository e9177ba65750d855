import { focusManager, onlineManager } from '@tanstack/react-query';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const RECHECK_MS = 3000;

// A Wi-Fi with no internet may still reach the server, so only a missing connection counts.
function record({ isConnected }: NetworkState): void {
  onlineManager.setOnline(isConnected !== false);
}

function check(): void {
  void getNetworkStateAsync().then(record);
}

/** Follows airplane mode and returns to the app, until the returned function is called. */
export function watchConnectivity(): () => void {
  check();
  const network = addNetworkStateListener(record);
  const app = AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
    if (state === 'active') check();
  });
  // Android reports a new network once, and may do so before it has become the active one.
  const recheck = setInterval(() => isOnline() || check(), RECHECK_MS);
  return () => {
    network.remove();
    app.remove();
    clearInterval(recheck);
  };
}

export function isOnline(): boolean {
  return onlineManager.isOnline();
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, isOnline);
}
