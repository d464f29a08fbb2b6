import {
  HYDRO_COLUMNS,
  PHASES,
  calculateSurvey,
  findDoubtsInUse,
  formatExactNumber,
} from '@quartermean/core';

export const FINDING_STATEMENT =
  'From the initial and final draft surveys set out below, the weight of cargo in metric tonnes is found to be:';

export const METHOD_STATEMENT =
  'Worked by the UN ECE draught survey code for coal cargoes, as applied in general practice. ' +
  'Table values are interpolated linearly and never extrapolated.';

export const METHOD_FORMULAS = [
  { label: 'Quarter mean', text: '(forward + 6 × midships + aft) / 8' },
  { label: 'First trim correction', text: '−trim × LCF × TPC × 100 / LBP' },
  { label: 'Second trim correction', text: '50 × trim² × MTC difference / LBP' },
  {
    label: 'Density correction',
    text: 'corrected displacement × (dock density − table density) / table density',
  },
];

export function describeDoubts(survey) {
  const { workings } = calculateSurvey(survey);
  return PHASES.flatMap((phase) =>
    findDoubtsInUse(survey.vesselSnapshot, workings[phase]).map(
      ({ draft, column }) =>
        `The ${phase} result rests on a doubted table value: ${HYDRO_COLUMNS[column].label} at ${formatExactNumber(draft, 2)} m.`,
    ),
  ).join('\n');
}

export function describeMethod(survey) {
  const formulas = METHOD_FORMULAS.map(({ label, text }) => `${label} = ${text}.`);
  if (survey.options.applyListCorrection)
    formulas.push(
      'List correction = 6 × difference of the midships drafts × difference of their TPCs.',
    );
  return [METHOD_STATEMENT, ...formulas, 'LCF is positive forward.'].join(' ');
}
