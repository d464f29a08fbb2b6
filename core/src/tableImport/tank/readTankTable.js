import isEqual from 'fast-deep-equal';
import { InputError } from '../../InputError.js';
import { LIMITS } from '../../limits.js';
import { UNITS_PER_METRE, findLengthUnit } from '../columns/units.js';

import { describeMergedRows, describeSkippedLines, describeUnreadableCells } from '../notices.js';
import { isNumeric } from '../text/cells.js';
import { extractGrid, getNotes, getSkippedLines } from '../text/grid.js';
import { filterRows, hasNumbers, resolveNumbers } from '../text/numberColumns.js';
import { assertRowCount, tokeniseText } from '../text/tokeniseText.js';
import { SOUNDING_NAME, ULLAGE_NAME, chooseTankColumns } from './chooseTankColumns.js';
import { parseTrimHeader, resolveTrims } from './trimHeaders.js';

/** Deeper than the deepest ballast tank, in metres. */
const MAX_TANK_DEPTH = 35;

/** @type {import('../text/grid.js').Layout} */
const LAYOUT = {
  namePattern: new RegExp(`${SOUNDING_NAME.source}|${ULLAGE_NAME.source}|\\btr ?=`, 'i'),
  isGroupHeader: ({ text }) => /^\s.*(head|stern|heel)/i.test(text),
  // A row of trims has no number above the soundings.
  isNumericHeader: ({ cells, numericCount }, reference) => {
    const corner = cells[reference.cells.findIndex(isNumeric)];
    const isShort = cells.length < reference.cells.length;
    return numericCount < reference.numericCount && (isShort || !/^\d/.test(corner.text));
  },
};

function suggestSoundingUnit(header, deepest) {
  const fittingUnit = Object.keys(UNITS_PER_METRE).find(
    (unit) => deepest / UNITS_PER_METRE[unit] <= MAX_TANK_DEPTH,
  );
  return findLengthUnit(header) ?? fittingUnit ?? null;
}

/** Sorts rows by sounding and merges identical repeats. */
function mergeRows(rows) {
  const sorted = [...rows].sort((first, second) => first.sounding - second.sounding);
  return sorted.filter((row, index) => {
    const previous = sorted[index - 1];
    if (previous?.sounding !== row.sounding) return true;
    if (isEqual(previous.volumes, row.volumes)) return false;
    throw new InputError(
      `Lines ${previous.lineNumber} and ${row.lineNumber} give different volumes for sounding ` +
        `${row.sounding}. Import one table at a time, with each sounding once.`,
    );
  });
}

/** Returns the rows whose sounding is unreadable. One that names the sounding is another header. */
function findLinesWithoutSounding(lines, { values, lineNumbers }) {
  const numbers = new Set(lineNumbers.filter((_, index) => values[index] === null));
  const unusableLines = lines.filter(({ number }) => numbers.has(number));
  const header = unusableLines.find(({ text }) => LAYOUT.namePattern.test(text));
  if (header) {
    throw new InputError(`The trims change at line ${header.number}. Import one table at a time.`);
  }
  return unusableLines;
}

/**
 * Reads a tank calibration table (sounding × trim → m³) as printed. Soundings ascend; trims keep
 * their printed order. `soundingUnit` and `sternSign` are suggestions for the user to confirm.
 *
 * @returns {{ soundings: number[], trims: number[], volumes: (number|null)[][],
 *   soundingUnit: 'm'|'cm'|'mm'|null, sternSign: 1|-1|null, notices: string[] }}
 *   `volumes[soundingIndex][trimIndex]` is null for an unreadable cell. `sternSign` is the sign of
 *   the `trims` that are by the stern.
 * @throws {InputError}
 */
export function readTankTable(text) {
  const source = tokeniseText(text);
  const grid = extractGrid(source, LAYOUT);
  const { sounding, volumes, hasTrims, notices } = chooseTankColumns(
    resolveNumbers(grid.columns).filter(hasNumbers),
  );
  if (volumes.length > LIMITS.calibrationTrims) {
    throw new InputError(`A tank table is limited to ${LIMITS.calibrationTrims} trims.`);
  }
  const notes = [...grid.headerLines.map((line) => line.text), getNotes(grid)].join('\n');
  const { trims, sternSign } = hasTrims
    ? resolveTrims(
        volumes.map(({ header }) => parseTrimHeader(header)),
        notes,
      )
    : { trims: [0], sternSign: null };

  const unusableLines = findLinesWithoutSounding(source.lines, sounding);
  const [soundingColumn, ...volumeColumns] = filterRows(
    [sounding, ...volumes],
    (index) => sounding.values[index] !== null,
  );
  const sourceRows = soundingColumn.values.map((value, index) => ({
    sounding: value,
    volumes: volumeColumns.map(({ values }) => values[index]),
    lineNumber: soundingColumn.lineNumbers[index],
  }));
  const rows = mergeRows(sourceRows);
  assertRowCount(rows.length, LIMITS.calibrationSoundings);

  return {
    soundings: rows.map((row) => row.sounding),
    trims,
    volumes: rows.map((row) => row.volumes),
    soundingUnit: suggestSoundingUnit(sounding.header, rows[rows.length - 1].sounding),
    sternSign,
    notices: [
      ...notices,
      ...describeUnreadableCells(
        volumeColumns.map((column, index) => ({
          label: `the volume at trim ${trims[index]}`,
          column,
        })),
      ),
      ...describeMergedRows(sourceRows.length - rows.length),
      ...describeSkippedLines([...unusableLines, ...getSkippedLines(grid)]),
    ],
  };
}
