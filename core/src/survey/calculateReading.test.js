import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { buildBoxRows, buildReading, buildVessel } from '../../../test/builders.js';
import { PUBLISHED_CASES, getPublishedCase, readFixture } from '../../../test/publishedSurveys.js';
import { calculateReading } from './calculateReading.js';

const floatedCases = JSON.parse(readFixture('floated-hulls.json')).flatMap(({ vessel, cases }) =>
  cases.map((floated, index) => ({ ...floated, vessel, title: `${vessel.name} ${index + 1}` })),
);
const vessel = buildVessel();

describe.each(floatedCases)('floated hull $title', (floated) => {
  const result = calculateReading(floated.vessel, floated.reading);

  test('matches every expected figure to 0.001', () => {
    const { outOfRange, ...figures } = floated.expected;
    expect(result.outOfRange).toBe(outOfRange);
    for (const [name, value] of Object.entries(figures))
      expect(result[name], name).toBeCloseTo(value, 3);
  });

  test('lies within 0.02% of displacement of the integrated weight', () => {
    const error = Math.abs(result.netDisplacement - floated.trueNetDisplacement);
    expect(error).toBeLessThan(0.0002 * result.displacement);
  });
});

test.each(PUBLISHED_CASES)('reproduces $id from $source', (published) => {
  const result = calculateReading(published.vessel, published.reading);
  expect(result.netDisplacement).toBeCloseTo(published.fullPrecisionNet, 3);
});

test('reproduces the rounded sheet of training-L1 with roundToMillimetre', () => {
  const { vessel, reading, published } = getPublishedCase('training-L1');
  const result = calculateReading(vessel, reading, { roundToMillimetre: true });
  expect(Math.abs(result.netDisplacement - published.net)).toBeLessThan(0.1);
});

test('rounds a negative half-millimetre correction away from zero', () => {
  const vessel = buildVessel({ lbp: 101.25, marks: { fwdDist: 1.25, midDist: 0, aftDist: 0 } });
  const result = calculateReading(vessel, buildReading({ fwd: 5, mid: 5.5, aft: 6 }), {
    roundToMillimetre: true,
  });
  expect(result.drafts.corrections.fwd).toBe(-0.013);
});

test('corrects the drafts to the perpendiculars', () => {
  const result = calculateReading(vessel, buildReading({ fwd: 5, mid: 5.5, aft: 6 }));
  expect(result.fwdPP).toBeCloseTo(4.989, 3);
  expect(result.aftPP).toBeCloseTo(6.017, 3);
});

test('corrects for dock water density', () => {
  const result = calculateReading(vessel, buildReading({ fwd: 5.5, dockDensity: 1 }));
  expect(result.densityCorr).toBeCloseTo(-268.293, 3);
});

test.each([
  ['a draft', { aftS: null }],
  ['the dock density', { dockDensity: null }],
  ['a deductible', { deductibles: [{ name: 'Ballast', tonnes: null }] }],
])('returns null while %s is missing', (_, overrides) => {
  expect(calculateReading(vessel, buildReading({ fwd: 5.5, ...overrides }))).toBeNull();
});

test('subtracts the keel plate from the drafts', () => {
  const result = calculateReading(
    buildVessel({ keelThicknessMm: 20 }),
    buildReading({ fwd: 5.52 }),
  );
  expect(result.netDisplacement).toBeCloseTo(11000, 6);
});

describe('list correction', () => {
  const rows = buildBoxRows().map((row) => ({ ...row, tpc: 15 + row.draft }));
  const reading = buildReading({ fwd: 5.5, midP: 5.25, midS: 5.75 });

  test('adds 6 × draft difference × TPC difference when enabled', () => {
    const result = calculateReading(buildVessel({ rows }), reading, { applyListCorrection: true });
    expect(result.netDisplacement).toBeCloseTo(11000 + 6 * 0.5 * 0.5, 6);
  });

  test('is not applied by default', () => {
    expect(calculateReading(buildVessel({ rows }), reading).netDisplacement).toBeCloseTo(11000, 6);
  });
});

test('gives the same net displacement with port and starboard swapped', () => {
  const { vessel, reading } = getPublishedCase('post-panamax-initial');
  const draft = fc.double({ min: 7, max: 12, noNaN: true });
  const property = fc.property(draft, draft, draft, draft, (fwdP, fwdS, midP, midS) => {
    const swapped = { fwdP: fwdS, fwdS: fwdP, midP: midS, midS: midP };
    expect(calculateReading(vessel, { ...reading, ...swapped }).netDisplacement).toBe(
      calculateReading(vessel, { ...reading, fwdP, fwdS, midP, midS }).netDisplacement,
    );
  });
  fc.assert(property, { seed: 1 });
});
