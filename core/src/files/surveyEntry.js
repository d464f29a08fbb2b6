import { InputError } from '../InputError.js';
import { hashText } from '../hashText.js';
import { getFirstIssue } from '../schemaFields.js';
import { PHASES, recalculateSurvey } from '../survey/calculateSurvey.js';
import { NO_SIGNATURES, isSigned } from '../survey/signatures.js';
import { RESULT_FIGURES, surveySchema } from '../survey/surveySchema.js';

/** Far below the displayed precision, and far above differences between JavaScript engines. */
const RESULT_TOLERANCE = 1e-5;

function parseSurvey(value) {
  const parsed = surveySchema.safeParse(value);
  if (parsed.success) return parsed.data;
  const { field, message } = getFirstIssue(parsed.error);
  throw new InputError(`The survey is damaged (${field || 'survey'}: ${message}).`);
}

function hasSameResult(stated, calculated) {
  return RESULT_FIGURES.every((figure) => {
    const [first, second] = [stated?.[figure] ?? null, calculated?.[figure] ?? null];
    if (first === null || second === null) return first === second;
    return Math.abs(first - second) < RESULT_TOLERANCE;
  });
}

/** Returns the file form of a survey. A signed survey has a `checksum` that reveals later edits. */
export function encodeSurveyEntry(survey) {
  const parsedSurvey = parseSurvey(survey);
  const checksum = isSigned(parsedSurvey) ? hashText(JSON.stringify(parsedSurvey)) : null;
  return { checksum, survey: parsedSurvey };
}

/**
 * Validates an entry and recalculates its results. If the results or the checksum differ from the
 * entry's, the signatures are removed and `onWarning` receives a message for the user.
 */
export function decodeSurveyEntry(entry, onWarning) {
  const stated = parseSurvey(entry.survey);
  const survey = recalculateSurvey(stated);
  const signatureNote = isSigned(survey) ? ' Its signatures were removed.' : '';

  if (!PHASES.every((phase) => hasSameResult(stated[phase].result, survey[phase].result))) {
    onWarning?.(
      `The results in the file do not follow from its readings, and were recalculated.${signatureNote}`,
    );
    return { ...survey, signatures: NO_SIGNATURES };
  }
  if (isSigned(survey) && entry.checksum !== hashText(JSON.stringify(entry.survey))) {
    onWarning?.(`The file was changed after it was signed.${signatureNote}`);
    return { ...survey, signatures: NO_SIGNATURES };
  }
  return survey;
}
