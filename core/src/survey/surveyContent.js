import isEqual from 'fast-deep-equal';
import { getVesselContent } from '../vessel/vesselContent.js';

/** Returns a copy of `survey` without the two results, which recalculateSurvey restores. */
export function omitResults(survey) {
  return {
    ...survey,
    initial: { ...survey.initial, result: null },
    final: { ...survey.final, result: null },
  };
}

function getSurveyContent(survey) {
  const { id, vesselId, updatedAt, fileName, ...content } = omitResults(survey);
  return { ...content, vesselSnapshot: getVesselContent(survey.vesselSnapshot) };
}

/** Compares what was entered and signed, ignoring identifiers, `updatedAt` and the file name. */
export function hasSameSurveyContent(first, second) {
  return isEqual(getSurveyContent(first), getSurveyContent(second));
}
