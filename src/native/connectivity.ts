import NetInfo from '@react-native-community/netinfo';
import type { Connectivity } from '../adapters/system';

export function createConnectivity(): Connectivity {
  // By default, the first query or subscription starts polling a Google host on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    fetchIsConnected: async () => (await NetInfo.refresh()).isConnected,
    subscribe: (listener) => NetInfo.addEventListener(({ isConnected }) => listener(isConnected)),
  };
}
