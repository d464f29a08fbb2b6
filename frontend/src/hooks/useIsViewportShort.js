import { useSyncExternalStore } from 'react';
import { Keyboard, useWindowDimensions } from 'react-native';

const MIN_HEIGHT_WITH_KEYBOARD = 500;

function subscribeToKeyboard(listener) {
  const subscriptions = ['keyboardDidShow', 'keyboardDidHide'].map((name) =>
    Keyboard.addListener(name, listener),
  );
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

/** True while the keyboard is open on a phone in landscape, where headers would hide the field. */
export function useIsViewportShort() {
  const isKeyboardOpen = useSyncExternalStore(subscribeToKeyboard, () => Keyboard.isVisible());
  return useWindowDimensions().height < MIN_HEIGHT_WITH_KEYBOARD && isKeyboardOpen;
}
