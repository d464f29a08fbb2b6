import { PHASES, calculateSurvey, getReadingContext } from '../survey/calculateSurvey.js';
import { checkHeadTrim, checkList, checkSag, checkSideDifferences } from './draftChecks.js';
import { checkDoubtedRows, checkLcfConvention, checkRowSpacing } from './tableChecks.js';
import {
  checkConstant,
  checkConsumables,
  checkNegativeNet,
  checkShoreDifference,
  checkTankCapacities,
} from './weightChecks.js';

const READING_CHECKS = [
  checkSideDifferences,
  checkSag,
  checkList,
  checkHeadTrim,
  checkNegativeNet,
  checkTankCapacities,
  checkDoubtedRows,
  checkRowSpacing,
];
const SURVEY_CHECKS = [checkLcfConvention, checkConstant, checkShoreDifference, checkConsumables];

/**
 * Returns the advisory findings on a survey. They never block or alter a figure.
 * `field` is the input to review, or 'table'; `phase` is null if no single reading is concerned;
 * `tonnes` is what the finding is worth, where that can be calculated.
 *
 * @returns {{ code, phase, field, draft?, message, tonnes: number|null }[]}
 */
export function runChecks(survey) {
  const figures = calculateSurvey(survey);
  const contexts = {
    initial: getReadingContext(survey, 'initial'),
    final: getReadingContext(survey, 'final'),
  };

  const readingFindings = PHASES.filter((phase) => figures.workings[phase].drafts).flatMap(
    (phase) =>
      READING_CHECKS.flatMap((runCheck) => runCheck(contexts[phase])).map((finding) => ({
        phase,
        ...finding,
      })),
  );
  const surveyFindings = SURVEY_CHECKS.flatMap((runCheck) =>
    runCheck({ vessel: survey.vesselSnapshot, figures, contexts }),
  );
  return [...readingFindings, ...surveyFindings.map((finding) => ({ phase: null, ...finding }))];
}
