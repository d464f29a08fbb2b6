import { DECIMALS, formatNumber, formatSignedNumber } from '../numbers/formatting.js';

/*
 * A line definition is `{ key, label, unit, getText, isVisible?, isTotal? }`. Both functions take a
 * column, `{ vessel, reading, working, options }`. A line is shown if it is visible in any column.
 */

function createLineFactory(unit, decimals, format) {
  return (key, label, getValue, overrides) => ({
    key,
    label,
    unit,
    getText: (column) => format(getValue(column), decimals),
    ...overrides,
  });
}

export const defineLengthLine = createLineFactory('m', DECIMALS.metres, formatNumber);
export const defineSignedLengthLine = createLineFactory('m', DECIMALS.metres, formatSignedNumber);
export const defineFineLengthLine = createLineFactory('m', DECIMALS.quarterMean, formatNumber);
export const defineWeightLine = createLineFactory('t', DECIMALS.tonnes, formatNumber);
export const defineCorrectionLine = createLineFactory('t', DECIMALS.tonnes, formatSignedNumber);
export const defineDensityLine = createLineFactory('t/m³', DECIMALS.density, formatNumber);
export const defineTpcLine = createLineFactory('t/cm', 3, formatNumber);
export const defineMtcLine = createLineFactory('t·m/cm', 3, formatNumber);

/** Defines a line of words, which is hidden while `getText` returns nothing. */
export function defineTextLine(key, label, getText) {
  return { key, label, isText: true, getText, isVisible: (column) => Boolean(getText(column)) };
}
