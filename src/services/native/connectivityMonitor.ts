import NetInfo from '@react-native-community/netinfo';

import type { ConnectivityMonitor } from '../deviceServices';

export function createConnectivityMonitor(): ConnectivityMonitor {
  // The reachability check polls a Google host, which says nothing about the
  // API and would block every write on a network that filters that host.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    subscribe: listener =>
      NetInfo.addEventListener(state => {
        listener(state.isConnected !== false);
      }),
  };
}
