import * as z from 'zod';
import { InputError } from '../InputError.js';
import { BACKUP_FILE, readEnvelope, writeEnvelope } from './envelope.js';
import { decodeSurveyEntry, encodeSurveyEntry } from './surveyEntry.js';

const backupSchema = z.object({
  sharedValues: z.array(z.unknown()),
  entries: z.array(z.looseObject({ survey: z.record(z.string(), z.unknown()) })),
});

/**
 * Returns the text of a backup. Vessel snapshots and logos repeat across surveys, so each distinct
 * one is stored once in `sharedValues`, and a survey holds its index.
 */
export function writeBackupFile(surveys) {
  const sharedValues = [];
  const indexByJson = new Map();
  function internValue(value) {
    const json = JSON.stringify(value);
    if (!indexByJson.has(json)) {
      indexByJson.set(json, sharedValues.length);
      sharedValues.push(value);
    }
    return indexByJson.get(json);
  }

  const entries = surveys.map((source) => {
    const { checksum, survey } = encodeSurveyEntry(source);
    const references = {
      vesselSnapshot: internValue(survey.vesselSnapshot),
      logo: internValue(survey.logo),
    };
    return { checksum, survey: { ...survey, ...references } };
  });
  return writeEnvelope(BACKUP_FILE, { sharedValues, entries });
}

/** Returns the surveys in a backup. A damaged one is reported to `onWarning` and omitted. */
export function readBackupFile(text, { onWarning }) {
  const parsed = backupSchema.safeParse(readEnvelope(BACKUP_FILE, text));
  if (!parsed.success) throw new InputError('The backup is damaged: it has no list of surveys.');
  const { sharedValues, entries } = parsed.data;
  const getSharedValue = (index) => (Number.isInteger(index) ? sharedValues[index] : undefined);

  return entries.flatMap(({ checksum, survey }, index) => {
    const reportWarning = (message) => onWarning(`Survey ${index + 1}: ${message}`);
    const values = {
      vesselSnapshot: getSharedValue(survey.vesselSnapshot),
      logo: getSharedValue(survey.logo),
    };
    try {
      return decodeSurveyEntry({ checksum, survey: { ...survey, ...values } }, reportWarning);
    } catch (error) {
      if (!(error instanceof InputError)) throw error;
      reportWarning(error.message);
      return [];
    }
  });
}
