import { InputError } from '../../InputError.js';
import { classifyHeader } from '../columns/headers.js';
import { calculateMedianSlope, sampleValues } from '../columns/physics.js';
import { quoteText } from '../notices.js';
import { calculateFiniteMedian } from '../sampling.js';
import { parseTrimHeader } from './trimHeaders.js';

export const SOUNDING_NAME = /sound|sndg|gaug|innage|depth|level|height|\bdip\b/i;
export const ULLAGE_NAME = /\bull/i;
const VOLUME_NAME = /vol|capac|vnet|m\^?[3³]|cbm|cub/i;
const OTHER_VOLUME_UNIT =
  /\b(ft|cu\.? ?ft|bbls?|barrels?|gal|gallons?|lit(re|er)s?|ltrs?)\d?\b|[([]l[)\]]/i;
const WEIGHT_UNIT = /[([]m?t[)\]]|\btonnes?\b|\btons?\b/i;
/** Corrections for heel or trim are a small share of the volumes that they apply to. */
const MIN_VOLUME_SHARE = 0.25;

const ULLAGE_MESSAGE =
  'This table is by ullage. A table by sounding is needed: add a sounding column to it.';

function isSounding({ header }) {
  return SOUNDING_NAME.test(header) && !ULLAGE_NAME.test(header);
}

function findSoundingColumn(columns) {
  const column = columns.find(isSounding) ?? columns[0];
  if (ULLAGE_NAME.test(column.header) && !SOUNDING_NAME.test(column.header)) {
    throw new InputError(ULLAGE_MESSAGE);
  }
  if (!isSounding(column) && parseTrimHeader(column.header)) {
    throw new InputError('The table has no column of soundings.');
  }
  const { kind, isImperial } = classifyHeader(column.header);
  if (isImperial) throw new InputError('The soundings are in feet or inches. Use m, cm or mm.');
  if (kind === 'draft') throw new InputError('This table is by draft, not by tank sounding.');
  return column;
}

function calculateMedianValue({ values }) {
  return calculateFiniteMedian(sampleValues(values));
}

function calculateRise({ values }, sounding) {
  return calculateMedianSlope(sampleValues(values), sampleValues(sounding.values));
}

/** Leaves out the columns of corrections, which are also headed by a number. */
function selectVolumes(trimColumns, namedVolumes, sounding) {
  const largest = Math.max(...[...trimColumns, ...namedVolumes].map(calculateMedianValue));
  const large = trimColumns.filter(
    (column) => calculateMedianValue(column) >= MIN_VOLUME_SHARE * largest,
  );
  const isEvenKeel = ({ header }) => parseTrimHeader(header).trim === 0;
  const isCorrectionTable =
    large.every((column) => calculateRise(column, sounding) === 0) ||
    (trimColumns.some(isEvenKeel) && !large.some(isEvenKeel));
  if (isCorrectionTable) {
    throw new InputError(
      'The trim columns hold corrections. A table with a volume in m³ for each trim is needed.',
    );
  }
  return large;
}

/**
 * Identifies the sounding column and the volume columns among the numeric `columns`.
 *
 * @returns {{ sounding: object, volumes: object[], hasTrims: boolean, notices: string[] }}
 */
export function chooseTankColumns(columns) {
  const sounding = findSoundingColumn(columns);
  const others = columns.filter((column) => column !== sounding);
  const eligible = others.filter(
    (column) =>
      !isSounding(column) &&
      ![ULLAGE_NAME, OTHER_VOLUME_UNIT, WEIGHT_UNIT, /%/].some((name) => name.test(column.header)),
  );
  const trimColumns = eligible.filter(({ header }) => parseTrimHeader(header));
  const namedVolumes = eligible.filter(
    ({ header }) => VOLUME_NAME.test(header) || (header === '' && others.length === 1),
  );
  const hasTrims = trimColumns.length > 0;
  if (!hasTrims && namedVolumes.length !== 1) {
    throw new InputError(
      'No volumes in m³ were found. Head each volume column with its trim, such as −0.5, 0 or 1.0.',
    );
  }

  const volumes = hasTrims ? selectVolumes(trimColumns, namedVolumes, sounding) : namedVolumes;
  if (calculateRise(volumes[0], sounding) < 0) throw new InputError(ULLAGE_MESSAGE);

  const notices = hasTrims ? [] : ['The table names no trim, so it was taken as even keel.'];
  const unusedNames = others
    .filter((column) => !volumes.includes(column))
    .map(({ header }) => (header ? quoteText(header) : 'one without a name'));
  if (unusedNames.length > 0) notices.push(`Columns left out: ${unusedNames.join(', ')}.`);
  return { sounding, volumes, hasTrims, notices };
}
