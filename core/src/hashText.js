import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

/** Returns the first 128 bits of the SHA-256 of `text`, as 32 hexadecimal digits. */
export function hashText(text) {
  return bytesToHex(sha256(utf8ToBytes(text))).slice(0, 32);
}
