import { File } from 'expo-file-system';

/** Present in the primary store for as long as that store has not been reset. */
const MARKER_KEY = 'quartermean:mirrored';
const TEMPORARY_FILE_NAME = 'temporary';

// Keys contain letters, digits, hyphens and colons only.
const convertKeyToFileName = (key) => key.replaceAll(':', '_');
const convertFileNameToKey = (fileName) => fileName.replaceAll('_', ':');

/**
 * Wraps an AsyncStorage so that each value is also a file in `directory`. If `primary` is found to
 * have been reset, getAllKeys first restores it from those files.
 */
export function createMirroredStore(primary, directory) {
  const getFile = (key) => new File(directory, convertKeyToFileName(key));
  let pendingRestore = null;

  async function restoreMissingKeys(presentKeys) {
    for (const file of directory.exists ? directory.list() : []) {
      const key = convertFileNameToKey(file.name);
      if (file.name !== TEMPORARY_FILE_NAME && !presentKeys.includes(key))
        await primary.setItem(key, await file.text());
    }
    await primary.setItem(MARKER_KEY, 'true');
  }

  async function getAllKeys() {
    const keys = await primary.getAllKeys();
    if (keys.includes(MARKER_KEY)) return keys;
    pendingRestore ??= restoreMissingKeys(keys).finally(() => (pendingRestore = null));
    await pendingRestore;
    return primary.getAllKeys();
  }

  async function setItem(key, text) {
    await primary.setItem(key, text);
    // Renaming a complete file means that a full disk cannot truncate the previous copy.
    const temporaryFile = new File(directory, TEMPORARY_FILE_NAME);
    temporaryFile.create({ intermediates: true, overwrite: true });
    temporaryFile.write(text);
    await temporaryFile.move(getFile(key), { overwrite: true });
  }

  async function multiRemove(keys) {
    for (const file of keys.map(getFile)) if (file.exists) file.delete();
    await primary.multiRemove(keys);
  }

  return {
    getAllKeys,
    getItem: (key) => primary.getItem(key),
    multiGet: (keys) => primary.multiGet(keys),
    setItem,
    multiRemove,
  };
}
