import { BackHandler } from 'react-native';

/** Calls `listener` in place of the default action of Android's back button. Returns the unsubscribe function. */
export function subscribeToBackKey(listener) {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    listener();
    return true;
  });
  return () => subscription.remove();
}
