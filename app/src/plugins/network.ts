import NetInfo from '@react-native-community/netinfo';
import type { Network } from '../lib/ports/network';

export function createNetwork(): Network {
  // Left alone, the library calls a Google address every minute on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    // Unknown counts as connected: the next call to our own server settles it.
    watch: (listener) => NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
  };
}
