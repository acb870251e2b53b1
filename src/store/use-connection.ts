import { create } from 'zustand';

interface ConnectionState {
  /** Whether the device has any network. */
  isConnected: boolean;
  /** Whether our server answered the latest request. */
  isServerReachable: boolean;
}

export const useConnection = create<ConnectionState>(() => ({ isConnected: true, isServerReachable: true }));

export function useIsOffline(): boolean {
  return useConnection((state) => !state.isConnected || !state.isServerReachable);
}
