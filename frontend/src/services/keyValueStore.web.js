import AsyncStorage from '@react-native-async-storage/async-storage';

/** Adds `subscribeToExternalWrites(listener)`, which reports each key that another tab changes. */
export function createKeyValueStore() {
  return {
    ...AsyncStorage,
    subscribeToExternalWrites: (listener) =>
      window.addEventListener('storage', ({ key }) => key && listener(key)),
  };
}
