import { expect, test } from 'vitest';
import { buildCompleteSurvey, buildReading, buildSurvey } from '../../../test/builders.js';
import { buildRealLoading } from '../../../test/publishedSurveys.js';
import { buildDetailTables } from './buildDetailTables.js';
import { buildSheet } from './buildSheet.js';

const listLines = (survey) => buildSheet(survey).flatMap(({ lines }) => lines);
const getTexts = (survey, key) => listLines(survey).find((line) => line.key === key)?.texts;

test.each([
  ['mark-set', ['First set', 'Second set']],
  ['quarter-mean', ['6.4317', '13.9796']],
  ['lcf-direction', ['forward', 'aft']],
  ['net-displacement', ['14987.485', '103747.228']],
])('shows the line %s of the real loading', (key, expected) => {
  expect(getTexts(buildRealLoading(), key)).toEqual(expected);
});

test('lists the six table rows that a reading used', () => {
  const [{ rowsByPhase }] = buildDetailTables(buildRealLoading());
  expect(rowsByPhase[0].map(([draft]) => draft)).toEqual([
    '5.93',
    '5.94',
    '6.43',
    '6.44',
    '6.93',
    '6.94',
  ]);
});

test.each(['keel', 'list-correction', 'mtc-offset', 'rounding', 'sea-state'])(
  'omits the unused line %s',
  (key) => {
    expect(getTexts(buildCompleteSurvey(), key)).toBeUndefined();
  },
);

test('shows the corrected drafts before the density is entered', () => {
  const survey = buildSurvey({
    initial: buildReading({ fwd: 5, mid: 5.5, aft: 6, dockDensity: null }),
  });
  expect(getTexts(survey, 'fwd-pp')).toEqual(['4.989', '—']);
});

test('prints a reduced MTC span', () => {
  const survey = buildCompleteSurvey({
    final: buildReading({ fwd: 9.7, allowReducedMtcSpan: true }),
  });
  expect(getTexts(survey, 'mtc-offset')).toEqual(['0.5000', '0.3000']);
});

test('gives a line to each of two deductibles with the same name', () => {
  const deductibles = [
    { name: 'Sludge', tonnes: 1 },
    { name: 'Sludge', tonnes: 2 },
  ];
  const survey = buildCompleteSurvey({ final: buildReading({ fwd: 9, deductibles }) });
  const lines = listLines(survey).filter(({ label }) => label === 'Sludge');
  expect(lines.map(({ texts }) => texts)).toEqual([
    ['—', '1.000'],
    ['—', '2.000'],
  ]);
});
