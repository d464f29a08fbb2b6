import { HYDRO_COLUMN_NAMES } from '@quartermean/core';
import { expect, it } from 'vitest';
import { buildHydrostaticRows } from '../../../../dev/hullModel.js';
import { assembleRows } from './rowAssembly.js';

const LBP = 180;
const ROWS = buildHydrostaticRows({
  lbp: LBP,
  breadth: 30,
  minDraft: 5,
  maxDraft: 11,
  step: 0.1,
}).slice(0, 12);
const UNREAD_ROW = { draft: null, displacement: null, tpc: null, lcf: null, mtc: null };

function assembleLines(lines, uncertainNames = []) {
  const buildColumn = (name) => ({
    header: '',
    values: lines.map((line) => line[name]),
    cells: lines.map(() => ({ isDoubtful: false })),
  });
  const columns = Object.fromEntries(HYDRO_COLUMN_NAMES.map((name) => [name, buildColumn(name)]));
  const locations = lines.map((_, index) => ({ box: { y: index } }));
  return assembleRows({ columns, locations, uncertainNames }, { notes: '', lbp: LBP });
}

it('has no doubts or notices for a sound table', () => {
  expect(assembleLines(ROWS)).toMatchObject({
    rows: ROWS.map((row) => ({ ...row, doubtful: [] })),
    notices: [],
  });
});

it('sorts a descending table and keeps each row with its box', () => {
  expect(assembleLines(ROWS.toReversed()).rows[0]).toMatchObject({ draft: 5, box: { y: 11 } });
});

it('marks a cell that the audit doubts, without changing it', () => {
  const misprintedRow = { ...ROWS[4], displacement: ROWS[4].displacement - 100 };
  expect(assembleLines(ROWS.with(4, misprintedRow)).rows[4]).toMatchObject({
    ...misprintedRow,
    doubtful: ['displacement'],
  });
});

it.each([
  ['draft', 10],
  ['displacement', 10],
  ['tpc', 100],
  ['lcf', 1000],
  ['mtc', 10],
])('doubts the whole %s column if it has lost its decimal mark', (name, factor) => {
  const { rows } = assembleLines(ROWS.map((row) => ({ ...row, [name]: factor * row[name] })));
  expect(rows.filter(({ doubtful }) => doubtful.includes(name))).toHaveLength(ROWS.length);
});

it('doubts the whole of a column that was guessed', () => {
  expect(assembleLines(ROWS, ['lcf']).rows.map(({ doubtful }) => doubtful)).toEqual(
    ROWS.map(() => ['lcf']),
  );
});

it.each([
  [ROWS.with(4, UNREAD_ROW), '1 line between 5.30 m and 5.50 m could not be read.'],
  [ROWS.with(0, UNREAD_ROW).with(1, UNREAD_ROW), '2 lines before 5.20 m could not be read.'],
  [ROWS.toSpliced(4, 1), 'No line was found between 5.30 m and 5.50 m.'],
])('names a missing line in a notice (%#)', (lines, notice) => {
  expect(assembleLines(lines).notices).toEqual([notice]);
});
