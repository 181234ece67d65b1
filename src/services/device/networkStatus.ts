import NetInfo from '@react-native-community/netinfo';

import type { NetworkStatus } from '../types';

export function createNetworkStatus(): NetworkStatus {
  // On iOS, NetInfo polls a Google URL unless this runs before its first use.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    // With polling off, isInternetReachable is always false. An unknown state counts as online.
    isOffline: async () => (await NetInfo.fetch()).isConnected === false,
  };
}
