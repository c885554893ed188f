import NetInfo from '@react-native-community/netinfo';

import type { Connectivity } from './types';

// Its own probe goes to a third party; the sync asks our server instead.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const connectivity: Connectivity = {
  onChange(listener) {
    let last: string | undefined;
    return NetInfo.addEventListener(({ isConnected, type }) => {
      const network = isConnected === false ? 'none' : type;
      const isNews = last === undefined ? network === 'none' : network !== last;
      last = network;
      if (isNews) listener(network !== 'none');
    });
  },
};
