import { RANGES } from '../../limits.js';
import { roundToDecimals } from '../../numbers/rounding.js';
import { calculateFiniteMedian } from '../sampling.js';
import { normaliseHeader } from './headers.js';
import { calculateImmersionRatio, hasMtcMagnitude, isBetween, sampleValues } from './physics.js';

export const UNITS_PER_METRE = { m: 1, cm: 100, mm: 1000 };

const UNIT_PATTERNS = [
  ['mm', /\bmm\b|millimet/],
  ['cm', /\bcms?\b|centimet/],
  ['m', /\bm\b(?!\^)|\bmet(re|er)|\bmtrs?\b/],
];

const QUOTIENT_DECIMALS = 8;

/** Divides without floating-point noise. A null `value` stays null. */
export function divideValue(value, divisor) {
  if (value == null) return null;
  return divisor === 1 ? value : roundToDecimals(value / divisor, QUOTIENT_DECIMALS);
}

/** Returns the length unit that `header` names: 'm', 'cm', 'mm' or null. */
export function findLengthUnit(header) {
  const text = normaliseHeader(header);
  return UNIT_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0] ?? null;
}

/** Drafts too large to be metres take the unit that agrees with TPC, or else the header's unit. */
export function detectDraftUnit(header, hull) {
  if (calculateFiniteMedian(hull.draft) <= RANGES.tableDraft.max) return 'm';
  const ratio = calculateImmersionRatio(hull);
  const unit = ['cm', 'mm'].find((name) => isBetween(ratio * UNITS_PER_METRE[name], 0.9, 1.1));
  return unit ?? findLengthUnit(header) ?? 'm';
}

/** An LCF in metres has decimals, so a misread "cm" in its header cannot change it. */
export function detectLcfUnit({ header, values }) {
  const isWhole = values.every((value) => value === null || Number.isInteger(value));
  return (isWhole && findLengthUnit(header)) || 'm';
}

/** A moment to trim one metre is 100 times the size of an MTC; a header "per cm" overrules that. */
export function isMomentPerMetre({ header, values }, hull) {
  return !/cm/i.test(header) && hasMtcMagnitude(sampleValues(values), hull, 100);
}

/** With drafts in feet, displacement rises by 12 × tons per inch instead of 100 × TPC. */
export function hasImperialValues(hull) {
  return isBetween(calculateImmersionRatio(hull), 0.115, 0.125);
}
