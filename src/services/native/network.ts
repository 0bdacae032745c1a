import NetInfo from '@react-native-community/netinfo';

import type { NetworkService } from '../backend';

export const network: NetworkService = {
  subscribe(listener) {
    // By default NetInfo polls a third party's server to test reachability.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    return NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
  },
};
