import { BLOB_PREFIX, decodeBlob, encodeBlob, findBlobKeys } from './blobs.js';

const FORMAT_VERSION = 1;
const RECORD_PREFIX = 'quartermean:record:';

export function getRecordKey(type, id) {
  return `${RECORD_PREFIX}${type.name}:${id}`;
}

function parseStoredRecord(text) {
  const stored = JSON.parse(text);
  if (stored.version !== FORMAT_VERSION)
    throw new Error(`Unsupported record version ${stored.version}`);
  return stored;
}

/** Stores each record as `{ version, summary, data }` under its own key of an AsyncStorage. */
export function createRecordRepository(keyValueStore) {
  // For each record with an unconfirmed write, the blobs of its last durable version. After a failed
  // write, iOS reads back the unwritten value from its cache, which hides them from the cleanup.
  const durableBlobKeys = new Map();

  async function readEntries(keys) {
    return keys.length > 0 ? keyValueStore.multiGet(keys) : [];
  }

  async function listKeys(prefix) {
    return (await keyValueStore.getAllKeys()).filter((key) => key.startsWith(prefix));
  }

  /** Reads no blob. A record that does not parse stays stored and is listed in `damagedIds`. */
  async function listSummaries(type) {
    const prefix = getRecordKey(type, '');
    const summaries = [];
    const damagedIds = [];
    for (const [key, text] of await readEntries(await listKeys(prefix))) {
      const id = key.slice(prefix.length);
      try {
        summaries.push({ id, ...type.summarySchema.parse(parseStoredRecord(text).summary) });
      } catch {
        damagedIds.push(id);
      }
    }
    return { summaries, damagedIds };
  }

  /** Returns the stored text of a record and of its blobs, by key. */
  async function readRawRecord(type, id, skippedBlobs = new Map()) {
    const key = getRecordKey(type, id);
    const text = await keyValueStore.getItem(key);
    const blobKeys = findBlobKeys(text).filter((blobKey) => !skippedBlobs.has(blobKey));
    return { [key]: text, ...Object.fromEntries(await readEntries(blobKeys)) };
  }

  /** Rejects if the record is damaged. Calls that share `blobCache` decode a common blob once. */
  async function readRecord(type, id, blobCache = new Map()) {
    const textByKey = await readRawRecord(type, id, blobCache);
    const { data } = parseStoredRecord(textByKey[getRecordKey(type, id)]);
    return type.decode(data, (key, codec) => {
      if (key === null) return null;
      if (!blobCache.has(key)) blobCache.set(key, decodeBlob({ key, text: textByKey[key] }, codec));
      return blobCache.get(key);
    });
  }

  /**
   * Writes the blobs first, so that an interrupted write leaves the previous record whole.
   * Resolves to the number of blobs that the record no longer references.
   */
  async function writeRecord(type, record) {
    const textByBlobKey = new Map();
    const data = type.encode(record, (value, codec) => {
      if (value === null) return null;
      const { key, text } = encodeBlob(value, codec);
      textByBlobKey.set(key, text);
      return key;
    });

    const key = getRecordKey(type, record.id);
    const storedBlobKeys = findBlobKeys(await keyValueStore.getItem(key));
    const storedBlobKeySet = new Set(storedBlobKeys);
    for (const [blobKey, text] of textByBlobKey) {
      if (!storedBlobKeySet.has(blobKey)) await keyValueStore.setItem(blobKey, text);
    }
    if (!durableBlobKeys.has(key)) durableBlobKeys.set(key, storedBlobKeys);
    await keyValueStore.setItem(
      key,
      JSON.stringify({ version: FORMAT_VERSION, summary: type.summarise(record), data }),
    );
    durableBlobKeys.delete(key);
    return storedBlobKeys.filter((blobKey) => !textByBlobKey.has(blobKey)).length;
  }

  async function removeRecord(type, id) {
    const key = getRecordKey(type, id);
    await keyValueStore.multiRemove([key]);
    durableBlobKeys.delete(key);
  }

  /** Must not run concurrently with writeRecord. */
  async function removeUnusedBlobs() {
    const records = await readEntries(await listKeys(RECORD_PREFIX));
    const usedKeys = new Set(
      [...records.map(([, text]) => findBlobKeys(text)), ...durableBlobKeys.values()].flat(),
    );
    const unusedKeys = (await listKeys(BLOB_PREFIX)).filter((key) => !usedKeys.has(key));
    if (unusedKeys.length > 0) await keyValueStore.multiRemove(unusedKeys);
  }

  return { listSummaries, readRawRecord, readRecord, writeRecord, removeRecord, removeUnusedBlobs };
}
