import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import type { Network } from '../lib/ports/network';

export function createNetwork(): Network {
  // Left alone, the library calls a Google address every minute on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    watch(listener) {
      // Unknown counts as connected: the next call to our own server settles it.
      const unsubscribe = NetInfo.addEventListener((state) =>
        listener(state.isConnected !== false),
      );
      // iOS delivers no network changes while the app is in the background.
      const subscription = AppState.addEventListener('change', (state) => {
        if (state === 'active') void NetInfo.refresh();
      });
      return () => {
        unsubscribe();
        subscription.remove();
      };
    },
  };
}
