import { hashText } from '@quartermean/core';

/*
 * A blob is a large immutable value (a table, a logo, a signature) stored once under the hash of
 * its text. Records hold blob keys, so an edit rewrites only the small record.
 */

export const BLOB_PREFIX = 'quartermean:blob:';
const BLOB_KEY_PATTERN = new RegExp(`${BLOB_PREFIX}[0-9a-f]{32}`, 'g');

const IDENTITY_CODEC = { encode: (value) => value, decode: (data) => data };

const blobByValue = new WeakMap();

/** Returns `{ key, text }` for the object `value`. Each object is serialised and hashed once. */
export function encodeBlob(value, codec = IDENTITY_CODEC) {
  if (!blobByValue.has(value)) {
    const text = JSON.stringify(codec.encode(value));
    blobByValue.set(value, { key: BLOB_PREFIX + hashText(text), text });
  }
  return blobByValue.get(value);
}

/** Throws if `text` is null or does not match the hash in `key`. */
export function decodeBlob({ key, text }, codec = IDENTITY_CODEC) {
  if (text === null || key !== BLOB_PREFIX + hashText(text)) {
    throw new Error(`Blob ${key} is missing or corrupt`);
  }
  const value = codec.decode(JSON.parse(text));
  blobByValue.set(value, { key, text });
  return value;
}

/** Scans raw text, so that the blobs of a record that no longer parses are still retained. */
export function findBlobKeys(recordText) {
  return recordText?.match(BLOB_KEY_PATTERN) ?? [];
}
