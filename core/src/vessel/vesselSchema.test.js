import { expect, test } from 'vitest';
import { buildBoxRows, buildVessel } from '../../../test/builders.js';
import { getFirstIssue } from '../schemaFields.js';
import { vesselSchema } from './vesselSchema.js';

const marks = { fwdDist: 2, midDist: 0, aftDist: 3 };

test.each([
  ['marks', 'Mark distances exceed LBP', { marks: { fwdDist: 90, midDist: 0, aftDist: 90 } }],
  [
    'marks',
    'Mark distances exceed LBP',
    { marks2: { ...marks, aftDist: 179 }, marks2FromDraft: 7 },
  ],
  ['marks2FromDraft', 'is required with a second mark set', { marks2: marks }],
  ['lbp', 'must be above 0, up to 500 m', { lbp: 0 }],
  ['name', 'must not be empty', { name: ' ' }],
  ['imo', 'must be a valid 7-digit IMO number', { imo: '9123456' }],
  ['rows', 'needs at least 2 rows', { rows: buildBoxRows([5]) }],
  ['rows', 'is limited to 5000 rows', { rows: Array(5001).fill(null) }],
  ['rows.0.draft', 'drafts must increase', { rows: buildBoxRows([5, 4]) }],
])('reports that %s: %s', (field, message, overrides) => {
  const { error } = vesselSchema.safeParse({ ...buildVessel(), ...overrides });
  expect(getFirstIssue(error)).toEqual({ field, message });
});
