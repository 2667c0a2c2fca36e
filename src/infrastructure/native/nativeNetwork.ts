import NetInfo from '@react-native-community/netinfo';
import type { NetworkMonitor } from '../../domain/platform';

export function createNativeNetwork(): NetworkMonitor {
  // The reachability check polls a third party. The socket already shows what can be reached.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribe(listener) {
      let previousNetwork: string | undefined;
      return NetInfo.addEventListener(({ type, isConnected }) => {
        // NetInfo also reports the current state on subscribing, and changes in signal strength.
        const network = `${type}:${isConnected}`;
        if (previousNetwork !== undefined && network !== previousNetwork) {
          listener(isConnected !== false);
        }
        previousNetwork = network;
      });
    },
  };
}
