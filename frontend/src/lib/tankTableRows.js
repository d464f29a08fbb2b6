import { RANGES, auditTankTable, formatExactNumber, formatSignedNumber } from '@quartermean/core';

/* Under review, a tank table is a list of rows `[sounding, ...volumes]`, keyed by array index. */

/** Covers a sounding in any unit, down to millimetres. */
const PRINTED_SOUNDING_RANGE = { min: 0, max: RANGES.sounding.max * 1000, unit: '' };

export function convertTableToRows({ soundings, volumes }) {
  return soundings.map((sounding, index) => [sounding, ...volumes[index]]);
}

export function convertRowsToTable(rows, trims) {
  return {
    soundings: rows.map(([sounding]) => sounding),
    trims,
    volumes: rows.map((row) => row.slice(1)),
  };
}

export function createTankColumns(trims) {
  const headings = [
    { label: 'Sounding', range: PRINTED_SOUNDING_RANGE },
    ...trims.map((trim) => ({
      label: `Trim ${formatSignedNumber(trim, 2)}`,
      range: RANGES.volume,
    })),
  ];
  return headings.map((heading, key) => ({
    ...heading,
    key,
    unit: heading.range.unit,
    width: 80,
    formatCell: (row) => formatExactNumber(row[key], 2),
  }));
}

export function listTankNotes(rows, trims) {
  const faults = rows.flatMap((row, index) => {
    const columns = [...row.keys()].filter((key) => row[key] === null);
    return columns.length > 0 ? { index, columns, tone: 'error', text: 'row is not complete' } : [];
  });
  const doubts = auditTankTable(convertRowsToTable(rows, trims)).map(
    ({ soundingIndex, trimIndex, reason }) => ({
      index: soundingIndex,
      columns: [trimIndex + 1],
      tone: 'warning',
      text: reason,
    }),
  );
  return [...faults, ...doubts].sort((first, second) => first.index - second.index);
}
