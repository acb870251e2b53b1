import { focusManager, onlineManager } from '@tanstack/react-query';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';

import { useConnection } from '@/store/use-connection';

function applyNetworkState({ isConnected = true }: NetworkState): void {
  useConnection.setState({ isConnected, isServerReachable: isConnected });
  onlineManager.setOnline(isConnected);
}

/** Feeds the device's network and foreground state to TanStack Query. Returns the function that stops it. */
export function trackAppActivity(): () => void {
  void getNetworkStateAsync().then(applyNetworkState);
  const subscriptions = [
    addNetworkStateListener(applyNetworkState),
    AppState.addEventListener('change', (state) => focusManager.setFocused(state !== 'background')),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

/** Calls `listener` now and on each change. The app is active while it is in the foreground and has a network. */
export function subscribeToActivity(listener: (isActive: boolean) => void): () => void {
  const notifyListener = () => listener(focusManager.isFocused() && onlineManager.isOnline());
  const unsubscribers = [focusManager.subscribe(notifyListener), onlineManager.subscribe(notifyListener)];
  notifyListener();
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}
