import NetInfo from '@react-native-community/netinfo';

import type { NetworkService } from '@app/services/types';

// The default reachability probe contacts a Google host.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network: NetworkService = {
  subscribe(listener) {
    // `isInternetReachable` is ignored because it is false behind many VPNs.
    // `isConnected` is null while unknown, which must not block requests.
    return NetInfo.addEventListener(state =>
      listener(state.isConnected !== false),
    );
  },
};
