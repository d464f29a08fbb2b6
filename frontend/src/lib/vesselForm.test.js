import { expect, test } from 'vitest';
import { buildBoxRows, buildVessel } from '../../../test/builders.js';
import {
  convertFormToVessel,
  convertVesselToForm,
  createEmptyForm,
  findFormErrors,
} from './vesselForm.js';

const vessel = buildVessel({ keelThicknessMm: 18 });
const form = convertVesselToForm(vessel);
const listInvalidParts = (candidate) =>
  Object.keys(findFormErrors(candidate, { isImoTaken: false }));

test('converts a vessel to a form and back unchanged', () => {
  expect(convertFormToVessel(form)).toEqual(vessel);
});

test('does not accept the initial mark distances until they are confirmed', () => {
  expect(listInvalidParts(createEmptyForm('a', ''))).toContain('marks');
});

test.each([
  ['imo', { imo: '9123456' }],
  ['keelThicknessMm', { keelThicknessMm: null }],
  ['marks', { marks2: form.marks }],
  ['rows', { rows: buildBoxRows().map((row) => ({ ...row, isLcfUnconfirmed: true })) }],
])('reports an invalid %s', (part, changes) => {
  expect(listInvalidParts({ ...form, ...changes })).toEqual([part]);
});
