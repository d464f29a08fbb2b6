import { describe, expect, it } from 'vitest';
import { buildHydrostaticRows } from '../../../../dev/hullModel.js';
import { HULL, ROWS } from '../../../../test/fixtures/tables/sampleTables.js';
import { auditTable } from './auditTable.js';

const LAST_INDEX = ROWS.length - 1;
const ERRORS = { displacement: -1000, tpc: 3, lcf: 0.4, mtc: 20 };

function addErrors(column, errorByIndex) {
  return ROWS.map((row, index) => ({ ...row, [column]: row[column] + (errorByIndex[index] ?? 0) }));
}

function expectDoubt(index, column) {
  const { draft, [column]: value } = ROWS[index];
  return {
    draft,
    column,
    suggested: expect.closeTo(value, column === 'lcf' ? 1 : 0),
    reason: expect.any(String),
  };
}

describe('sound tables', () => {
  it.each([0.01, 0.1, 0.5, 1])('has no doubts at steps of %s m', (step) => {
    expect(auditTable(buildHydrostaticRows({ ...HULL, step }))).toEqual([]);
  });

  it.each([0, 1, 2, 3])('has no doubts about %i rows', (rowCount) => {
    expect(auditTable(ROWS.slice(0, rowCount))).toEqual([]);
  });

  it.each([
    ['uneven steps', ROWS.filter((_, index) => [0, 1, 2, 7].includes(index % 13))],
    ['a hole', [...ROWS.slice(0, 10), ...ROWS.slice(70)]],
    ['a repeated draft', [...ROWS.slice(0, 10), ...ROWS.slice(9)]],
    [
      'a knuckle',
      ROWS.map((row, index) => ({ ...row, lcf: row.lcf - 0.3 * Math.max(0, index - 40) })),
    ],
  ])('has no doubts about %s', (_, rows) => {
    expect(auditTable(rows)).toEqual([]);
  });

  it('accepts a jump of the whole waterplane', () => {
    const immerseTransom = ({ draft, displacement, tpc, lcf, mtc }) => ({
      draft,
      displacement: displacement + 150 * (draft - 6.95),
      tpc: tpc + 1.5,
      lcf: lcf - 2.5,
      mtc: mtc + 60,
    });
    expect(auditTable(ROWS.map((row) => (row.draft < 7 ? row : immerseTransom(row))))).toEqual([]);
  });
});

describe.each(Object.entries(ERRORS))('a wrong %s', (column, error) => {
  it.each([0, 1, 40, LAST_INDEX - 1, LAST_INDEX])('is the only doubt at index %i', (index) => {
    expect(auditTable(addErrors(column, { [index]: error }))).toEqual([expectDoubt(index, column)]);
  });

  it.each([1, -2])('is found beside another of %i times its size', (factor) => {
    const rows = addErrors(column, { 40: error, 41: factor * error });
    expect(auditTable(rows)).toEqual([expectDoubt(40, column), expectDoubt(41, column)]);
  });

  it('does not implicate the row between it and another', () => {
    const rows = addErrors(column, { 40: error, 42: error });
    expect(auditTable(rows)).toEqual([expectDoubt(40, column), expectDoubt(42, column)]);
  });
});

it.each([7.03, 7.1, 4, 1, 17])('finds a draft of 7 m mistyped as %s', (draft) => {
  const rows = ROWS.with(40, { ...ROWS[40], draft }).sort(
    (first, second) => first.draft - second.draft,
  );
  expect(auditTable(rows)).toMatchObject([{ draft, column: 'draft', suggested: 7 }]);
});

it('finds the row from which all displacements are offset', () => {
  const rows = ROWS.map((row, index) =>
    index < 60 ? row : { ...row, displacement: row.displacement + 100 },
  );
  expect(auditTable(rows)).toEqual([expectDoubt(60, 'displacement')]);
});

it('finds the end of a page whose LCF has the opposite sign', () => {
  const rows = ROWS.map((row, index) => (index < 20 ? { ...row, lcf: -row.lcf } : row));
  expect(auditTable(rows)).toMatchObject([{ draft: ROWS[19].draft, column: 'lcf' }]);
});
