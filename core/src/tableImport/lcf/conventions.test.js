import { describe, expect, it } from 'vitest';
import { ROWS } from '../../../../test/fixtures/tables/sampleTables.js';
import { convertPrintedLcf, detectLcfConvention, suggestLcfConvention } from './conventions.js';

describe('convertPrintedLcf', () => {
  it.each([
    [1.5, 'midships+fwd', null, 1.5],
    [1.5, 'midships+aft', null, -1.5],
    [0, 'midships+aft', null, 0],
    [-1.5, 'suffix', null, -1.5],
    [93.806, 'fromAP', 177.8, 4.906],
    [93.806, 'fromAP', null, null],
    [null, 'midships+aft', 180, null],
  ])('converts %s in %s with LBP %s to %s', (lcfAsPrinted, convention, lbp, expected) => {
    expect(convertPrintedLcf(lcfAsPrinted, convention, lbp)).toBe(expected);
  });
});

describe('detectLcfConvention', () => {
  it.each([
    ['From midship: (-) = fore, (+) = aft', 'midships+aft'],
    ['Trim 0.00 m, origin amidships, positive forward', 'midships+fwd'],
    ['Minussign(-)showsforwardofmidship', 'midships+aft'],
    ['Positions aft of amidships are negative', 'midships+fwd'],
    ['Trim is positive by the stern', null],
    ['LCF - forward of amidships', null],
    ['Positive forward\nPositive aft', null],
    ['Distances from amidships', null],
  ])('reads the note %j as %s', (notes, expected) => {
    expect(detectLcfConvention({ header: 'LCF', values: [2.1, 2] }, { notes })).toBe(expected);
  });

  it.each([
    ['LCF (+ve fwd)', 'midships+fwd'],
    ['LCF (m, +aft)', 'midships+aft'],
    ['LCF aft of midships', 'midships+aft'],
    ['LCF fwd/aft of midships', null],
  ])('reads the header %j as %s', (header, expected) => {
    expect(detectLcfConvention({ header, values: [2.1, 2] })).toBe(expected);
  });

  it.each([
    ['LCF (+ forward)', 180, 'fromAP'],
    ['LCF (+ forward)', null, null],
    ['LCF from F.P.', 180, null],
  ])('reads values near 90 m under %j with LBP %s as %s', (header, lbp, expected) => {
    expect(detectLcfConvention({ header, values: [92.1, 92] }, { lbp })).toBe(expected);
  });
});

describe('suggestLcfConvention', () => {
  it.each([
    ['midships+fwd', (lcf) => lcf],
    ['midships+aft', (lcf) => -lcf],
    ['fromAP', (lcf) => lcf + 90],
    [null, () => 1.5],
  ])('suggests %s from the size and drift of the values', (expected, printLcf) => {
    const rows = ROWS.map(({ draft, lcf }) => ({ draft, lcfAsPrinted: printLcf(lcf) }));
    expect(suggestLcfConvention(rows, null)).toBe(expected);
  });
});
