import { expect, test } from 'vitest';
import { buildCompleteSurvey, buildReading, buildVessel } from '../../../test/builders.js';
import { buildRealLoading } from '../../../test/publishedSurveys.js';
import { buildReportHtml } from './buildReportHtml.js';

const countPages = (html) => html.match(/<section class="page">/g).length;

test('escapes markup in every text field', () => {
  const text = '<script>';
  const surveyFields = [
    'port',
    'surveyor',
    'company',
    'remarks',
    'cargoName',
    'signatoryName',
    'signatoryRank',
  ];
  const survey = buildCompleteSurvey({
    ...Object.fromEntries(surveyFields.map((field) => [field, text])),
    vessel: buildVessel({ name: text, tanks: [{ id: 'a', name: text, kind: 'ballast' }] }),
    initial: buildReading({
      fwd: 6,
      seaState: text,
      deductibles: [{ name: text, tonnes: 0, tankKind: 'ballast' }],
    }),
  });
  expect(buildReportHtml(survey)).not.toContain(text);
});

test('labels a negative cargo as discharged', () => {
  const survey = buildCompleteSurvey({ final: buildReading({ fwd: 5 }) });
  expect(buildReportHtml(survey)).toMatch(/Cargo discharged.*>1000\.000 t</);
});

test('fits two pages with every optional line of an ordinary survey', () => {
  const { vesselSnapshot, initial } = buildRealLoading();
  const survey = buildRealLoading({
    vessel: { ...vesselSnapshot, breadth: 38, lightship: 14700, declaredConstant: 300 },
    initial: { ...initial, date: '2027-01-05', time: '06:40', seaState: 'Calm' },
    ...{
      port: 'Santos',
      surveyor: 'Surveyor',
      company: 'Company',
      cargoName: 'Coal',
      shoreFigure: 88700,
    },
    remarks: 'One\nTwo\nThree',
  });
  expect(countPages(buildReportHtml(survey))).toBe(2);
});

test('states that a result rests on a doubted row', () => {
  const { vesselSnapshot } = buildRealLoading();
  const rows = vesselSnapshot.rows.map((row) => (row.draft === 6.43 ? { ...row, lcf: 4.71 } : row));
  expect(buildReportHtml(buildRealLoading({ vessel: { ...vesselSnapshot, rows } }))).toContain(
    'doubted table value: LCF at 6.43 m',
  );
});
