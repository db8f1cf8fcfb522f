import NetInfo from '@react-native-community/netinfo';
import { createStore } from 'zustand/vanilla';
import type { Connectivity } from '../../ports';

export function createNetInfoConnectivity(apiUrl: string): Connectivity {
  // Without this, NetInfo polls a Google host on iOS.
  NetInfo.configure({ reachabilityUrl: `${apiUrl}/health/reachability` });
  const onlineState = createStore<boolean>(() => true);
  NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
    // Null means not yet known.
    onlineState.setState(
      isConnected !== false && isInternetReachable !== false,
    ),
  );
  return { isOnline: onlineState.getState, subscribe: onlineState.subscribe };
}
