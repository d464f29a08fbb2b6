import { expect, test } from 'vitest';
import {
  buildCompleteSurvey,
  buildReading,
  buildSurvey,
  buildVessel,
} from '../../../test/builders.js';
import { buildRealLoading } from '../../../test/publishedSurveys.js';
import { calculateCargo, calculateSurvey, describeCargo } from './calculateSurvey.js';

const light = buildReading({ fwd: 5.5 });
const loaded = buildReading({ fwd: 9 });

test('weighs the real loading at 88,759.743 t', () => {
  expect(calculateSurvey(buildRealLoading()).cargo).toBe(88759.743);
});

test('subtracts the net displacements as displayed', () => {
  expect(calculateCargo(1000.0004, 2000.0006)).toBe(1000.001);
});

test.each([
  [20000, '20000.000 t loaded'],
  [-20000, '20000.000 t discharged'],
  [0, '0.000 t'],
  [null, '—'],
])('describes a cargo of %s as %j', (cargo, expected) => {
  expect(describeCargo(cargo)).toBe(expected);
});

test.each([
  ['draft', 'no reading', {}],
  ['draft', 'only the final reading', { final: loaded }],
  ['initialDone', 'only the initial reading', { initial: light }],
  [
    'initialDone',
    'a final reading outside the table',
    { initial: light, final: buildReading({ fwd: 12 }) },
  ],
  ['complete', 'both readings', { initial: light, final: loaded }],
])('derives the status %s from %s', (status, _, readings) => {
  expect(buildSurvey(readings).status).toBe(status);
});

test('compares a discharge with the shore figure', () => {
  const survey = buildSurvey({ initial: loaded, final: light, shoreFigure: 8000 });
  expect(calculateSurvey(survey).shoreDifference).toEqual({ tonnes: -1000, percent: -12.5 });
});

test('takes the constant from the lighter reading', () => {
  const vessel = buildVessel({ lightship: 10700, declaredConstant: 250 });
  const survey = buildSurvey({ vessel, initial: loaded, final: light });
  expect(calculateSurvey(survey).constant).toEqual({ phase: 'final', tonnes: 300, excess: 50 });
});

test('gives no constant from a single loaded reading', () => {
  const survey = buildSurvey({ vessel: buildVessel({ lightship: 10700 }), initial: loaded });
  expect(calculateSurvey(survey).constant).toBeNull();
});

test('gives no constant without a lightship weight', () => {
  expect(calculateSurvey(buildCompleteSurvey()).constant).toBeNull();
});
