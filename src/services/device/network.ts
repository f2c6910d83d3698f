import { addEventListener, configure } from '@react-native-community/netinfo';

import type { Network } from '../api';

export function createNetwork(): Network {
  // Left alone, netinfo polls an address of Google's. Configuring drops every listener, so it
  // happens here and not at each subscription.
  configure({ reachabilityShouldRun: () => false });
  return {
    onReconnect(listener) {
      let wasOffline = false;
      return addEventListener(({ isConnected }) => {
        if (isConnected === null) return;
        if (isConnected && wasOffline) listener();
        wasOffline = !isConnected;
      });
    },
  };
}
