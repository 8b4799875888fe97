import NetInfo from '@react-native-community/netinfo';
import { useSyncExternalStore } from 'react';

// Left on, NetInfo would test reachability against a Google host.
NetInfo.configure({ reachabilityShouldRun: () => false });

let connected = true;
const listeners = new Set<() => void>();
NetInfo.addEventListener(state => {
  connected = state.isConnected !== false;
  for (const listener of listeners) listener();
});

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export const useOnline = (): boolean => useSyncExternalStore(subscribe, () => connected);
