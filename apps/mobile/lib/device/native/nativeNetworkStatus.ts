import NetInfo from '@react-native-community/netinfo';

import type { NetworkStatus } from '../networkStatus';

export function createNativeNetworkStatus(apiBaseUrl: string): NetworkStatus {
  // Without this configuration NetInfo probes a Google host on iOS. Android's own result describes the public
  // internet, which a server on a private network does not need.
  NetInfo.configure({
    reachabilityUrl: `${apiBaseUrl}/health`,
    reachabilityMethod: 'HEAD',
    useNativeReachability: false,
  });

  return {
    subscribe(handleChange) {
      let reportedIsOnline: boolean | undefined;
      return NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
        // Null means that the probe is pending. Counting it as online avoids an offline notice at every launch.
        const isOnline = isConnected !== false && isInternetReachable !== false;
        if (isOnline === reportedIsOnline) return;
        reportedIsOnline = isOnline;
        handleChange(isOnline);
      });
    },
  };
}
