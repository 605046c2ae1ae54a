import NetInfo from '@react-native-community/netinfo';

import type { NetworkMonitor } from './NetworkMonitor';

export function createNetInfoNetworkMonitor(): NetworkMonitor {
  // NetInfo's reachability probe calls a Google address. Sync finds out about our own server.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribe: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
