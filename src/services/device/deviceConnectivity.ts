import NetInfo from '@react-native-community/netinfo';
import type { Connectivity } from '../interfaces/connectivity';

export function createDeviceConnectivity(apiUrl: string): Connectivity {
  // NetInfo's default reachability address belongs to a third party.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: async (response) => response.status === 200,
  });
  return {
    onChange: (listener) =>
      NetInfo.addEventListener((state) =>
        listener(state.isConnected !== false && state.isInternetReachable !== false),
      ),
  };
}
