import { describe, expect, test } from 'vitest';
import { buildBoxRows, buildReading, buildSurvey, buildVessel } from '../../../test/builders.js';
import { calculateReading, calculateWorking } from './calculateReading.js';
import { findResultBlocker } from './resultBlocker.js';

const buildDrafts = (from, count) => Array.from({ length: count }, (_, index) => from + index / 10);

test('treats the table ends as inside the table', () => {
  const vessel = buildVessel({ rows: buildBoxRows([5, 6]) });
  expect(calculateReading(vessel, buildReading({ fwd: 5.5 })).netDisplacement).toBe(11000);
});

test('tolerates floating-point error at the table ends', () => {
  const vessel = buildVessel({ rows: buildBoxRows([3.6, 4.6]) });
  expect(calculateReading(vessel, buildReading({ fwd: 4.1 })).outOfRange).toBe(false);
});

test.each([
  ['one draft is above the table', { fwd: 8, aftS: 12 }],
  ['QM + 0.5 is above the table', { fwd: 9.51 }],
  ['QM − 0.5 is below the table', { fwd: 4.49 }],
])('gives no figure when %s', (_, drafts) => {
  expect(calculateReading(buildVessel(), buildReading(drafts))).toMatchObject({
    outOfRange: true,
    displacement: null,
    netDisplacement: null,
  });
});

test('flags a draft outside the table before the other drafts are entered', () => {
  const working = calculateWorking(buildVessel(), buildReading({ fwd: null, fwdP: 12 }));
  expect(working.draftsOutsideTable).toEqual(['fwdP']);
});

test('states the range of rows that is required', () => {
  const survey = buildSurvey({ initial: buildReading({ fwd: 9.8 }) });
  expect(findResultBlocker(survey, 'initial').message).toBe(
    'These drafts need table rows from 9.30 to 10.30 m. The table covers 4.00 to 10.00 m.',
  );
});

describe('a table with a hole from 6 to 9 m', () => {
  const vessel = buildVessel({
    rows: buildBoxRows([...buildDrafts(4, 21), ...buildDrafts(9, 21)]),
  });

  test.each([7.5, 5.51, 9.49])('gives no figure at a quarter mean of %d m', (draft) => {
    expect(calculateReading(vessel, buildReading({ fwd: draft })).outOfRange).toBe(true);
  });

  test('allows QM + 0.5 on the edge of the hole', () => {
    expect(calculateReading(vessel, buildReading({ fwd: 5.5 })).outOfRange).toBe(false);
  });

  test('allows a single mark inside the hole', () => {
    expect(calculateReading(vessel, buildReading({ fwd: 4, mid: 5.25, aft: 6.5 })).outOfRange).toBe(
      false,
    );
  });
});

describe('a table that ends at 7.80 m, with MTC rising 12 per metre', () => {
  const rows = buildBoxRows(buildDrafts(6, 19)).map((row) => ({
    ...row,
    mtc: 100 + 12 * row.draft,
  }));
  const calculateAt = (fwd, allowReducedMtcSpan) =>
    calculateReading(buildVessel({ rows }), buildReading({ fwd, allowReducedMtcSpan }));

  test('gives no figure at 7.361 m by default', () => {
    expect(calculateAt(7.361, false).outOfRange).toBe(true);
  });

  test('scales the widest even span to one metre when that is allowed', () => {
    const { offset, difference } = calculateAt(7.361, true).hydrostatics.mtcPair;
    expect(offset).toBeCloseTo(0.439, 9);
    expect(difference).toBeCloseTo(12, 9);
  });

  test('refuses a span under ± 0.1 m', () => {
    expect(calculateAt(7.71, true).outOfRange).toBe(true);
  });

  test('keeps ± 0.5 m wherever it fits', () => {
    expect(calculateAt(7, true).hydrostatics.mtcPair.offset).toBe(0.5);
  });
});
