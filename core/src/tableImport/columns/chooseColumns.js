import isEqual from 'fast-deep-equal';
import { RANGES, isInRange } from '../../limits.js';
import { HYDRO_COLUMN_NAMES } from '../../table/columns.js';
import { calculateFiniteMedian } from '../sampling.js';
import { classifyHeader } from './headers.js';
import {
  MAX_IMMERSION_ERROR,
  calculateImmersionRatio,
  estimateLength,
  hasHullFullness,
  isBetween,
  isCoefficientLike,
  isKbLike,
  isKmLike,
  isLcbOf,
  isMtcLike,
  isNearHalfLength,
  isNearMidships,
  sampleValues,
} from './physics.js';
import { UNITS_PER_METRE } from './units.js';

/**
 * @typedef {object} SourceColumn A column of a file or a photograph.
 * @property {string} header All header lines joined by spaces, units included; '' if there is none.
 * @property {(number|null)[]} values One per row, null if unreadable. All columns have the same
 *   rows, in any order.
 * @property {boolean} [hasDirectionLetters] The cells carry F/A letters; `values` are + forward.
 *
 * @typedef {{ draft: number, displacement: number, tpc: number, lcf: number, mtc: number }}
 *   ColumnChoice Indexes into the source columns.
 */

const MAX_KEEL_THICKNESS = RANGES.keelThickness.max / 1000;
const TANK_WORDS = /sounding|ullage/i;

function describeColumn({ header, values }, index) {
  const sample = sampleValues(values);
  return { ...classifyHeader(header), index, sample, median: calculateFiniteMedian(sample) };
}

function isNamed(column, name) {
  return column.kind === name || (name === 'draft' && column.isDraftSymbol);
}

function keepHighest(items, getScore) {
  const highest = items.reduce((max, item) => Math.max(max, getScore(item)), -Infinity);
  return items.filter((item) => getScore(item) === highest);
}

/** A header whose only legible part is "EXT" outranks "DRAFT MLD", but not a plain "DRAFT". */
function scoreHeader(column, name) {
  return (isNamed(column, name) ? 3 : 0) + 2 * column.preference;
}

function findNamed(columns, name) {
  const named = columns.filter((column) => isNamed(column, name));
  // Two LCF columns give the same position from two origins, so either will do.
  return name === 'lcf' ? named.slice(0, 1) : keepHighest(named, ({ preference }) => preference);
}

/** Returns the column's sample in metres for each unit that it may be in. */
function listDraftSamples(column) {
  return (isNamed(column, 'draft') ? Object.values(UNITS_PER_METRE) : [1])
    .filter((scale) => isBetween(column.median / scale, 0, RANGES.tableDraft.max))
    .map((scale) => column.sample.map((value) => value / scale));
}

/** Lists every draft, displacement and TPC for which displacement rises by 100 × TPC per metre. */
function findImmersionFits(columns) {
  const findEligible = (name) => columns.filter(({ kind }) => kind === name || kind === null);
  const pairs = findEligible('displacement').flatMap((displacement) =>
    findEligible('tpc')
      .filter((tpc) => isInRange(tpc.median, RANGES.tpc) && tpc.median < displacement.median)
      .map((tpc) => ({ displacement, tpc })),
  );
  const fits = [];
  for (const draft of findEligible('draft')) {
    for (const drafts of listDraftSamples(draft)) {
      for (const { displacement, tpc } of pairs) {
        if (draft === displacement || draft === tpc) continue;
        const samples = { draft: drafts, displacement: displacement.sample, tpc: tpc.sample };
        if (!displacement.kind && !hasHullFullness(samples)) continue;
        const error = Math.abs(calculateImmersionRatio(samples) - 1);
        if (error < MAX_IMMERSION_ERROR) fits.push({ draft, displacement, tpc, samples, error });
      }
    }
  }
  return fits;
}

/** Counts rounding against a column of whole numbers, such as the differences between 1 cm rows. */
function scoreTpcError({ tpc, error }) {
  return tpc.sample.some((value) => value % 1 > 0) ? error : error + 1 / tpc.median;
}

/** Without headers, extreme and salt-water values are recognised by being the largest. */
function findFittingCandidates(fits, name) {
  const bestFits = keepHighest(fits, (fit) => scoreHeader(fit[name], name));
  bestFits.sort((first, second) =>
    name === 'tpc'
      ? scoreTpcError(first) - scoreTpcError(second)
      : second[name].median - first[name].median,
  );
  const [best, ...others] = new Set(bestFits.map((fit) => fit[name]));
  const isRival = (other) =>
    name === 'draft'
      ? best.median - other.median > MAX_KEEL_THICKNESS &&
        !isKbLike(other.sample, { draft: best.sample })
      : other.kind === name;
  return [best, ...others.filter(isRival)];
}

/** A table has one KB and one KM. If two columns look like either, one of them may be the LCF. */
function excludeOnlyMatch(columns, isMatch) {
  const matches = columns.filter(isMatch);
  return matches.length === 1 ? columns.filter((column) => column !== matches[0]) : columns;
}

function findLcfByValues(columns, hull) {
  const positions = columns.filter(
    ({ sample }) => isNearMidships(sample, hull.length) || isNearHalfLength(sample, hull.length),
  );
  const withoutKb = excludeOnlyMatch(positions, ({ sample }) => isKbLike(sample, hull));
  const withoutKm = excludeOnlyMatch(withoutKb, ({ sample }) => isKmLike(sample, hull));
  if (withoutKm.length === 1) {
    // The remaining column may be the LCB of an LCF that resembles KB over these drafts.
    const [remaining] = withoutKm;
    const isItsLcf = (lcf) => lcf !== remaining && isLcbOf(remaining.sample, lcf.sample, hull);
    return [remaining, ...positions.filter(isItsLcf)];
  }
  const varying = withoutKm.filter(({ sample }) => !isCoefficientLike(sample, hull));
  const pairedWithLcb = varying.filter((lcf) =>
    varying.some((lcb) => lcb !== lcf && isLcbOf(lcb.sample, lcf.sample, hull)),
  );
  return pairedWithLcb.length > 0 ? pairedWithLcb : varying;
}

/** Returns the equally plausible columns for each HydroRow key, the most likely first. */
function findCandidates(columns, fits, lbp) {
  const candidates = Object.fromEntries(
    HYDRO_COLUMN_NAMES.map((name) => [name, findNamed(columns, name)]),
  );
  if (fits.length === 0) return candidates;

  let remainingFits = fits;
  for (const name of ['displacement', 'draft', 'tpc']) {
    candidates[name] = findFittingCandidates(remainingFits, name);
    remainingFits = remainingFits.filter((fit) => fit[name] === candidates[name][0]);
  }
  const [{ tpc, samples }] = remainingFits;
  const hull = { ...samples, length: lbp ?? estimateLength(tpc.sample) };
  const fitted = fits
    .filter((fit) => fit.tpc === tpc)
    .flatMap((fit) => [fit.draft, fit.displacement, fit.tpc]);
  const unidentified = columns.filter((column) => !column.kind && !fitted.includes(column));
  if (candidates.mtc.length === 0) {
    candidates.mtc = unidentified.filter(({ sample }) => isMtcLike(sample, hull));
  }
  if (candidates.lcf.length === 0) {
    const remaining = unidentified.filter((column) => column !== candidates.mtc[0]);
    candidates.lcf = findLcfByValues(remaining, hull);
  }
  return candidates;
}

/**
 * Identifies the five hydrostatic columns from their headers and from physics. A sample of about
 * six rows is enough; spread it over the page. Pass side-by-side blocks one at a time, or stacked.
 *
 * @param {SourceColumn[]} sourceColumns
 * @param {{ notes?: string, lbp?: number|null }} [context] `notes` is the text around the table,
 *   with its lines separated by '\n'.
 * @returns {{ status: 'chosen'|'ambiguous'|'missing'|'notHydrostatic',
 *   columnChoice: ColumnChoice|null, unresolved: string[] }} `unresolved` lists the HydroRow keys
 *   that are ambiguous or missing. When 'ambiguous', `columnChoice` is a guess for those keys;
 *   when 'missing' or 'notHydrostatic', it is null.
 */
export function chooseColumns(sourceColumns, { notes = '', lbp = null } = {}) {
  const columns = sourceColumns
    .map(describeColumn)
    .filter(({ median, isImperial }) => !Number.isNaN(median) && !isImperial);
  const fits = findImmersionFits(columns);
  const candidates = findCandidates(columns, fits, lbp);

  const missing = HYDRO_COLUMN_NAMES.filter((name) => candidates[name].length === 0);
  if (missing.length > 0) {
    const text = [notes, ...sourceColumns.map(({ header }) => header)].join('\n');
    const isHydrostatic = !TANK_WORDS.test(text) && missing.length <= 3;
    const status = isHydrostatic ? 'missing' : 'notHydrostatic';
    return { status, columnChoice: null, unresolved: missing };
  }
  const unresolved = HYDRO_COLUMN_NAMES.filter((name) =>
    candidates[name].some(({ sample }) => !isEqual(sample, candidates[name][0].sample)),
  );
  return {
    status: unresolved.length > 0 ? 'ambiguous' : 'chosen',
    columnChoice: Object.fromEntries(
      HYDRO_COLUMN_NAMES.map((name) => [name, candidates[name][0].index]),
    ),
    unresolved,
  };
}
