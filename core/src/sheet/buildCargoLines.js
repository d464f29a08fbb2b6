import { DECIMALS, formatSignedNumber, formatTonnes } from '../numbers/formatting.js';
import { calculateSurvey } from '../survey/calculateSurvey.js';

const formatDifference = (tonnes) => `${formatSignedNumber(tonnes, DECIMALS.tonnes)} t`;

function buildShoreLines({ shoreFigure }, shoreDifference) {
  if (shoreFigure === null) return [];
  const lines = [{ label: 'Shore or B/L figure', text: formatTonnes(shoreFigure) }];
  if (shoreDifference) {
    lines.push(
      { label: 'Survey less shore', text: formatDifference(shoreDifference.tonnes) },
      {
        label: 'As a share of the shore figure',
        text: `${formatSignedNumber(shoreDifference.percent, 2)} %`,
      },
    );
  }
  return lines;
}

function buildConstantLines(constant) {
  if (!constant) return [];
  const lines = [
    { label: `Constant, ${constant.phase} survey`, text: formatTonnes(constant.tonnes) },
  ];
  if (constant.excess !== null) {
    lines.push({ label: 'Constant less declared', text: formatDifference(constant.excess) });
  }
  return lines;
}

/** Builds the `{ label, text }` lines that accompany the cargo figure. */
export function buildCargoLines(survey) {
  const { workings, shoreDifference, constant } = calculateSurvey(survey);
  return [
    { label: 'Final net displacement', text: formatTonnes(workings.final.netDisplacement) },
    { label: 'Initial net displacement', text: formatTonnes(workings.initial.netDisplacement) },
    ...buildShoreLines(survey, shoreDifference),
    ...buildConstantLines(constant),
  ];
}
