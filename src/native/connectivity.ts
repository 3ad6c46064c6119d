import { addEventListener, configure } from '@react-native-community/netinfo';
import type { Connectivity } from '../core/device/system.types';

export function createConnectivity(): Connectivity {
  // By default netinfo polls a Google host on iOS. A failed sync already detects an unreachable
  // server, so the polling is off, and `isInternetReachable` is then always false.
  configure({ reachabilityShouldRun: () => false });

  return {
    subscribe(listener) {
      let wasOnline: boolean | undefined;
      return addEventListener(({ isConnected }) => {
        // An unknown state (null) counts as online, so that sync makes an attempt.
        const isOnline = isConnected !== false;
        if (isOnline === wasOnline) return;
        wasOnline = isOnline;
        listener(isOnline);
      });
    },
  };
}
