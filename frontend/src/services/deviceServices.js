import { getStringAsync } from 'expo-clipboard';
import Constants from 'expo-constants';
import { getRandomValues } from 'expo-crypto';
import { hideAsync } from 'expo-splash-screen';
import { v4 as createUuid } from 'uuid';
import * as files from './files';
import { loadFonts } from './fonts.js';
import { createKeyValueStore } from './keyValueStore';
import { subscribeToConnectivity } from './network';
import * as pdf from './pdf';
import * as photos from './photos.js';

/** Builds every service that depends on the device. Imports with no extension have a `.web.js`. */
export function createDeviceServices() {
  return {
    appVersion: Constants.expoConfig.version,
    keyValueStore: createKeyValueStore(),
    files,
    pdf,
    photos,
    // randomUUID is missing in a browser on plain HTTP; getRandomValues is not.
    createId: () => createUuid({ random: getRandomValues(new Uint8Array(16)) }),
    readClipboard: getStringAsync,
    subscribeToConnectivity,
    loadFonts,
    hideSplashScreen: hideAsync,
  };
}
