import { SURVEY_FILE, readEnvelope, writeEnvelope } from './envelope.js';
import { decodeSurveyEntry, encodeSurveyEntry } from './surveyEntry.js';

/** Returns the text of a `.dsurvey` file. */
export function writeSurveyFile(survey) {
  return writeEnvelope(SURVEY_FILE, encodeSurveyEntry(survey));
}

/**
 * Returns the survey in a `.dsurvey` file, with recalculated results.
 *
 * @param {{ onWarning?: (message: string) => void }} [options] see decodeSurveyEntry
 * @throws {InputError} with a message for the user
 */
export function readSurveyFile(text, { onWarning } = {}) {
  return decodeSurveyEntry(readEnvelope(SURVEY_FILE, text), onWarning);
}
