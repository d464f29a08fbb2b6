import AsyncStorage from '@react-native-async-storage/async-storage';
import { Directory, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { createMirroredStore } from './storage/mirroredStore.js';

/** On Android, AsyncStorage deletes its whole database if opening it fails, as on a full disk. */
export function createKeyValueStore() {
  if (Platform.OS !== 'android') return AsyncStorage;
  return createMirroredStore(AsyncStorage, new Directory(Paths.document, 'storage-mirror'));
}
