import { addEventListener, configure } from '@react-native-community/netinfo';

/** Calls `listener(isConnected)` on each change. Returns the unsubscribe function. */
export function subscribeToConnectivity(listener) {
  // By default NetInfo polls a third-party URL. The app contacts its own server only.
  configure({ reachabilityShouldRun: () => false });
  return addEventListener(({ isConnected }) => listener(isConnected !== false));
}
