import { describe, expect, test } from 'vitest';
import { buildCompleteSurvey, buildReading, buildVessel } from '../../../test/builders.js';
import { buildRealLoading } from '../../../test/publishedSurveys.js';
import { PHASES, calculateSurvey } from '../survey/calculateSurvey.js';
import { DRAFT_INPUTS } from '../survey/drafts.js';
import { runChecks } from './runChecks.js';
import { calculateSensitivity } from './sensitivity.js';

const realLoading = buildRealLoading();
const realVessel = realLoading.vesselSnapshot;
const findByCode = (survey, code) => runChecks(survey).find((finding) => finding.code === code);
const buildWithRows = (mapRow) =>
  buildRealLoading({ vessel: { ...realVessel, rows: realVessel.rows.map(mapRow) } });

test('finds nothing in the real loading', () => {
  expect(runChecks(realLoading)).toEqual([]);
});

describe.each(PHASES)('the real %s reading', (phase) => {
  const errors = DRAFT_INPUTS.flatMap(({ field }) => [
    [field, 1],
    [field, -1],
  ]);

  test.each(errors)('raises a finding with %s mistyped by %d m', (field, error) => {
    const reading = { ...realLoading[phase], [field]: realLoading[phase][field] + error };
    const code = `sides-${field.slice(0, 3)}`;
    expect(findByCode(buildRealLoading({ [phase]: reading }), code)).toMatchObject({ phase });
  });

  test.each(['fwd', 'mid', 'aft'])(
    'raises a finding with both %s drafts a metre high',
    (station) => {
      const reading = { ...realLoading[phase] };
      reading[`${station}P`] += 1;
      reading[`${station}S`] += 1;
      expect(findByCode(buildRealLoading({ [phase]: reading }), 'sag')).toMatchObject({ phase });
    },
  );
});

test('reports a list over 0.5°', () => {
  const survey = buildCompleteSurvey({
    vessel: buildVessel({ breadth: 30 }),
    initial: buildReading({ fwd: 5.5, midP: 5.65, midS: 5.35 }),
  });
  expect(runChecks(survey).map(({ message }) => message)).toEqual([
    'She lists 0.57° port. The UN ECE code allows 0.5°.',
  ]);
});

test('reports trim by the head', () => {
  const survey = buildCompleteSurvey({ final: buildReading({ fwd: 9.1, mid: 9, aft: 8.9 }) });
  expect(findByCode(survey, 'head-trim')).toMatchObject({ phase: 'final', field: 'fwdP' });
});

test.each([
  ['a negative constant', { lightship: 11100 }, 100],
  ['a constant far from the declared one', { lightship: 10400, declaredConstant: 250 }, 350],
  ['an unusually large constant', { lightship: 9000 }, null],
])('reports %s', (_, particulars, tonnes) => {
  expect(
    findByCode(buildCompleteSurvey({ vessel: buildVessel(particulars) }), 'constant'),
  ).toMatchObject({ tonnes });
});

test('reports a shore difference over 0.5%', () => {
  expect(findByCode(buildCompleteSurvey({ shoreFigure: 7040 }), 'shore').tonnes).toBe(40);
});

test('accepts a shore difference under 0.5%', () => {
  expect(runChecks(buildCompleteSurvey({ shoreFigure: 7030 }))).toEqual([]);
});

test('reports more fuel at the end than at the start', () => {
  const survey = buildCompleteSurvey({
    initial: buildReading({ fwd: 5.5, deductibles: [{ name: 'Fuel oil', tonnes: 300 }] }),
    final: buildReading({ fwd: 9, deductibles: [{ name: 'Fuel oil', tonnes: 380 }] }),
  });
  expect(findByCode(survey, 'consumable-Fuel oil')).toMatchObject({
    field: 'deductible-0',
    tonnes: 80,
  });
});

test('reports a consumable that was left at 0 in the final survey', () => {
  const deductibles = realLoading.final.deductibles.with(1, { name: 'Fresh water', tonnes: 0 });
  const survey = buildRealLoading({ final: { ...realLoading.final, deductibles } });
  expect(runChecks(survey)).toMatchObject([{ phase: 'final', field: 'deductible-1', tonnes: 247 }]);
});

test('values a reversed LCF sign at its effect on the cargo', () => {
  const survey = buildWithRows((row) => ({ ...row, lcf: -row.lcf }));
  const cargoError = calculateSurvey(realLoading).cargo - calculateSurvey(survey).cargo;
  expect(findByCode(survey, 'lcf-convention').tonnes).toBeCloseTo(cargoError, -1);
});

test('reports a result that rests on a doubted row', () => {
  const survey = buildWithRows((row) => (row.draft === 6.43 ? { ...row, lcf: 4.71 } : row));
  expect(findByCode(survey, 'doubted-lcf-6.43')).toMatchObject({ phase: 'initial', draft: 6.43 });
});

test('reports table rows that are too far apart', () => {
  // Rows at 9.0 and 9.5 m with TPC 78.7 and 79.3: 100 × 0.6 × 0.5 / 8 = 3.75 t at the midpoint.
  const survey = buildRealLoading({ final: buildReading({ fwd: 9.25 }) });
  expect(findByCode(survey, 'row-spacing').tonnes).toBeCloseTo(3.75, 6);
});

test('reports deductibles that exceed the displacement', () => {
  const initial = buildReading({ fwd: 5.5, deductibles: [{ name: 'Ballast', tonnes: 50000 }] });
  expect(findByCode(buildCompleteSurvey({ initial }), 'negative-net')).toMatchObject({
    phase: 'initial',
  });
});

test('reports a tank volume over its capacity', () => {
  const vessel = buildVessel({ tanks: [{ id: 'a', name: 'FPT', kind: 'ballast', capacity: 100 }] });
  const initial = buildReading({
    fwd: 5.5,
    deductibles: [{ name: 'Ballast', tonnes: 0, tankKind: 'ballast' }],
    tankEntries: [{ tankId: 'a', mode: 'volume', value: 900, density: 1 }],
  });
  expect(findByCode(buildCompleteSurvey({ vessel, initial }), 'capacity-a').tonnes).toBe(800);
});

test('values 1 cm of draft and 0.001 of density', () => {
  const sensitivity = calculateSensitivity(buildCompleteSurvey(), 'initial');
  expect(sensitivity.perCentimetre).toBeCloseTo(20, 6);
  expect(sensitivity.perDensityPoint).toBeCloseTo(10.732, 3);
});
