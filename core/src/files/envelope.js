import { utf8ToBytes } from '@noble/hashes/utils.js';
import { InputError } from '../InputError.js';
import { LIMITS } from '../limits.js';

export const SURVEY_FILE = {
  format: 'quartermean-survey',
  version: 1,
  extension: 'dsurvey',
  label: 'survey file',
  command: 'Open survey file',
  maxBytes: LIMITS.surveyFileBytes,
};

export const BACKUP_FILE = {
  format: 'quartermean-backup',
  version: 1,
  extension: 'dsbackup',
  label: 'backup',
  command: 'Restore a backup',
  maxBytes: LIMITS.backupFileBytes,
};

export function assertFileSize(byteCount, { label, maxBytes }) {
  if (byteCount > maxBytes) {
    throw new InputError(`The file is too large: a ${label} is at most ${maxBytes / 1e6} MB.`);
  }
}

function assertTextSize(text, fileType) {
  // A UTF-16 code unit takes 1 to 3 bytes, so most lengths decide the result without encoding.
  const needsExactCount = text.length <= fileType.maxBytes && 3 * text.length > fileType.maxBytes;
  assertFileSize(needsExactCount ? utf8ToBytes(text).length : text.length, fileType);
}

function createForeignFileError({ label }) {
  return new InputError(`This is not a Quartermean ${label}.`);
}

function parseJson(text, fileType) {
  try {
    return JSON.parse(text);
  } catch {
    if (!text.startsWith('{')) throw createForeignFileError(fileType);
    throw new InputError('The file is cut off or damaged. Ask for it to be sent again.');
  }
}

/** Serialises `content`. Throws InputError rather than write a file that could not be read back. */
export function writeEnvelope(fileType, content) {
  const text = JSON.stringify({ format: fileType.format, version: fileType.version, ...content });
  assertTextSize(text, fileType);
  return text;
}

/** Parses `text` and validates its size, `format` and `version`. Throws InputError. */
export function readEnvelope(fileType, text) {
  assertTextSize(text, fileType);
  // trim() also removes a byte order mark.
  const trimmedText = text.trim();
  if (trimmedText === '') throw new InputError('The file is empty.');

  const envelope = parseJson(trimmedText, fileType);
  const actualType = [SURVEY_FILE, BACKUP_FILE].find(({ format }) => format === envelope?.format);
  if (!actualType) throw createForeignFileError(fileType);
  if (actualType !== fileType) {
    throw new InputError(`This is a ${actualType.label}. Open it with “${actualType.command}”.`);
  }
  if (!Number.isInteger(envelope.version) || envelope.version < 1) {
    throw new InputError('The file is damaged: it has no valid format version.');
  }
  if (envelope.version > fileType.version) {
    throw new InputError(
      'The file was saved by a newer version of Quartermean. Update the app to open it.',
    );
  }
  return envelope;
}
