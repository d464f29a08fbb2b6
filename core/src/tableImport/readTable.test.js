import { describe, expect, it } from 'vitest';
import {
  BOOKLET_ROWS,
  HULL,
  ROWS,
  joinRecords,
} from '../../../test/fixtures/tables/sampleTables.js';
import { InputError } from '../InputError.js';
import { LIMITS } from '../limits.js';
import { readTable } from './readTable.js';
import { writeTableCsv } from './writeTableCsv.js';

const HEADER = ['Draft', 'Displacement', 'TPC', 'LCF', 'MTC'];
const RECORDS = ROWS.map(Object.values);
const CSV = joinRecords([HEADER, ...RECORDS]);
const EXPECTED_ROWS = ROWS.map((row) => ({ ...row, lcfAsPrinted: row.lcf }));

function formatTable(formatValue, delimiter, header = HEADER) {
  return joinRecords([header, ...RECORDS.map((record) => record.map(formatValue))], delimiter);
}

function formatRows(changeRow, header = HEADER, delimiter = ',') {
  const records = ROWS.map((row, index) => Object.values({ ...row, ...changeRow(row, index) }));
  return joinRecords([header, ...records], delimiter);
}

function changeCell(rowIndex, change, delimiter) {
  return formatRows((_, index) => (index === rowIndex ? change : {}), HEADER, delimiter);
}

function alignColumns(csv) {
  const padLine = (line) => line.split(',').map((text) => text.padStart(14));
  return joinRecords(csv.split('\n').map(padLine), '');
}

function transpose(records) {
  return records[0].map((_, index) => records.map((record) => record[index]));
}

function getLetter(lcf) {
  return lcf < 0 ? 'A' : 'F';
}

describe('accepted forms', () => {
  it.each([
    ['commas', CSV],
    ['tabs', formatTable(String, '\t')],
    ['pipes', formatTable(String, ' | ')],
    ['aligned spaces', alignColumns(CSV)],
    ['no header', joinRecords(RECORDS)],
    ['a byte-order mark and CRLF', `\ufeff${CSV.replaceAll('\n', '\r\n')}`],
    ['decimal commas between single spaces', formatTable(String, ' ').replaceAll('.', ',')],
    ['thousands points', formatTable((value) => value.toLocaleString('de'), ';')],
    ['quoted thousands commas', formatTable((value) => `"${value.toLocaleString('en')}"`)],
    ['non-breaking thousands spaces', formatTable((value) => value.toLocaleString('fr'), ' ')],
    [
      'thousands spaces between wide gaps',
      formatTable((value) => value.toLocaleString('en').replace(',', ' '), '   '),
    ],
    ['a Unicode minus', CSV.replaceAll('-', '−')],
    ['negatives in brackets', CSV.replace(/-([\d.]+)/g, '($1)')],
    ['full-width digits', CSV.replaceAll('3', '３')],
    ['exponents', formatTable((value) => value.toExponential())],
    ['units in the cells', formatRows(({ draft }) => ({ draft: `${draft} m` }), HEADER, ' ')],
    ['descending drafts', joinRecords([HEADER, ...[...RECORDS].reverse()])],
    ['a unit row', joinRecords([HEADER, ['m', 't', 't/cm', 'm', 'tm/cm'], ...RECORDS])],
    ['particulars above the header', `LBP,180,Breadth,30,Density,1.025\n${CSV}`],
    ['a stray quote in the title', `"TERN" hydrostatics\n\n${CSV}`],
    [
      'a repeated header',
      joinRecords([HEADER, ...RECORDS.slice(0, 9), [], HEADER, ...RECORDS.slice(9)]),
    ],
    [
      'two blocks side by side',
      joinRecords([
        [...HEADER, ...HEADER],
        ...RECORDS.slice(0, 41).map((record, index) => [...record, ...(RECORDS[index + 41] ?? [])]),
      ]),
    ],
    [
      'transposed blocks',
      joinRecords([
        ...transpose([HEADER, ...RECORDS.slice(0, 50)]),
        ...transpose([HEADER, ...RECORDS.slice(50)]),
      ]),
    ],
  ])('reads %s', (_, text) => {
    expect(readTable(text).rows).toEqual(EXPECTED_ROWS);
  });

  it('takes the decimal mark of an ambiguous column from the other columns', () => {
    const { rows } = readTable(
      `${HEADER.join(';')}\n5,0;10.000;20,0;1,5;150\n6,0;12.000;20,0;1,4;151`,
    );
    expect(rows.map(({ displacement }) => displacement)).toEqual([10_000, 12_000]);
  });

  it.each([
    ['drafts in cm', ({ draft }) => ({ draft: Math.round(draft * 100) }), /from cm/],
    ['drafts in mm', ({ draft }) => ({ draft: Math.round(draft * 1000) }), /from mm/],
    ['a moment per metre', ({ mtc }) => ({ mtc: Math.round(mtc * 100) }), /divided by 100/],
  ])('converts %s with a notice', (_, changeRow, notice) => {
    expect(readTable(formatRows(changeRow))).toMatchObject({
      rows: EXPECTED_ROWS,
      notices: [expect.stringMatching(notice)],
    });
  });

  it('keeps only the even-keel rows of a table of several trims', () => {
    const trimmed = RECORDS.map((record) => [2, ...record.with(1, record[1] - 90)]);
    const text = joinRecords([
      ['Trim', ...HEADER],
      ...trimmed,
      ...RECORDS.map((record) => [0, ...record]),
    ]);
    expect(readTable(text).rows).toEqual(EXPECTED_ROWS);
  });

  it('gives a notice when a title names a trim', () => {
    expect(readTable(`Trim: 1.50 m\n${CSV}`).notices).toEqual([expect.stringMatching(/even keel/)]);
  });

  it('reads back writeTableCsv exactly, with the convention settled', () => {
    expect(readTable(writeTableCsv(ROWS))).toMatchObject({
      rows: EXPECTED_ROWS,
      lcfPrinted: 'midships+fwd',
      notices: [],
    });
  });
});

describe('LCF convention', () => {
  it('stays open when only the drift suggests one', () => {
    expect(readTable(CSV, { lbp: HULL.lbp }).lcfPrinted).toBeNull();
  });

  it.each([
    ['after the number', formatRows(({ lcf }) => ({ lcf: Math.abs(lcf) + getLetter(lcf) }))],
    [
      'after a space',
      formatRows(({ lcf }) => ({ lcf: `${Math.abs(lcf)} ${getLetter(lcf)}` }), HEADER, ' '),
    ],
    [
      'before the number',
      formatRows(({ lcf }) => ({ lcf: `${getLetter(lcf)} ${Math.abs(lcf)}` }), HEADER, ' '),
    ],
    [
      'in their own column',
      formatRows(
        ({ lcf }) => ({ lcf: `${Math.abs(lcf)},${getLetter(lcf)}` }),
        HEADER.with(3, 'LCF,'),
      ),
    ],
  ])('is settled by letters %s', (_, text) => {
    expect(readTable(text)).toMatchObject({ rows: EXPECTED_ROWS, lcfPrinted: 'suffix' });
  });

  it('leaves a cell without its letter for the user to fill', () => {
    const text = formatRows(({ lcf }, index) => ({
      lcf: Math.abs(lcf) + (index === 4 ? '' : getLetter(lcf)),
    }));
    expect(readTable(text).rows[4].lcf).toBeNull();
  });

  it('converts values near half the LBP', () => {
    const text = formatRows(({ lcf }) => ({ lcf: (lcf + HULL.lbp / 2).toFixed(3) }));
    expect(readTable(text, { lbp: HULL.lbp })).toMatchObject({ rows: ROWS, lcfPrinted: 'fromAP' });
  });

  it('converts by a note above the table', () => {
    const text = `Minus sign shows forward of midship\n${formatRows(({ lcf }) => ({ lcf: -lcf }))}`;
    expect(readTable(text)).toMatchObject({ rows: ROWS, lcfPrinted: 'midships+aft' });
  });
});

describe('faulty rows', () => {
  it('makes an unreadable cell null and names its line and text', () => {
    const { rows, notices } = readTable(changeCell(2, { tpc: '4O.1' }));
    expect(rows[2]).toEqual({ ...EXPECTED_ROWS[2], tpc: null });
    expect(notices).toEqual(['Line 4: TPC could not be read from “4O.1”.']);
  });

  it('keeps a row without a draft at its index', () => {
    expect(readTable(changeCell(7, { draft: '' })).rows[7]).toEqual({
      ...EXPECTED_ROWS[7],
      draft: null,
    });
  });

  it('locates the empty cell of an aligned row', () => {
    expect(readTable(alignColumns(changeCell(7, { tpc: '' }))).rows[7]).toEqual({
      ...EXPECTED_ROWS[7],
      tpc: null,
    });
  });

  it.each([
    ['lacks a value between single spaces', changeCell(7, { tpc: '' }, ' ')],
    ['has a decimal comma between commas', changeCell(7, { tpc: '46,1' })],
  ])('does not shift the cells of a row that %s', (_, text) => {
    expect(readTable(text).rows[7]).toMatchObject({ tpc: null, lcf: null, mtc: null });
  });

  it('reports a skipped line that has a number', () => {
    expect(readTable(`${CSV}\nPage 2`).notices).toEqual(['Line 83 was skipped: “Page 2”.']);
  });

  it('reports a nearly empty row directly under the header', () => {
    const { notices } = readTable(joinRecords([HEADER, [2.9, '', '', '', ''], ...RECORDS]));
    expect(notices).toEqual(['Line 2 was skipped: “2.9”.']);
  });

  it('merges identical repeats', () => {
    expect(readTable(`${CSV}\n${RECORDS[5]}`)).toMatchObject({
      rows: EXPECTED_ROWS,
      notices: ['Merged 1 repeated row with the same values.'],
    });
  });

  it('keeps differing repeats next to each other', () => {
    const { rows } = readTable(`${CSV}\n${RECORDS[5].with(1, 15_000)}`);
    expect(rows.slice(5, 7)).toEqual([
      EXPECTED_ROWS[5],
      { ...EXPECTED_ROWS[5], displacement: 15_000 },
    ]);
  });

  it('caps the count of notices', () => {
    const { notices } = readTable(formatRows((_, index) => (index >= 61 ? { mtc: '?' } : {})));
    expect(notices.slice(7)).toEqual(['13 more cells are empty or could not be read.']);
  });
});

describe('column choice by the user', () => {
  it('overrides the automatic choice', () => {
    const text = joinRecords([
      [...HEADER, 'LCB'],
      ...RECORDS.map((record, index) => [...record, BOOKLET_ROWS[index].lcb]),
    ]);
    const columnChoice = { ...readTable(text).columnChoice, lcf: 5 };
    expect(readTable(text, { columnChoice }).rows[0].lcf).toBe(BOOKLET_ROWS[0].lcb);
  });

  it('is offered when the columns cannot be told apart', () => {
    const text = joinRecords(RECORDS.map((record) => [...record, -record[3]]));
    const columns = expect.arrayContaining([{ header: '', samples: ['3', '7', '11'] }]);
    expect(() => readTable(text)).toThrow(expect.objectContaining({ columns }));
  });
});

describe('refusals', () => {
  const oversized = Array.from({ length: LIMITS.tableRows + 1 }, (_, index) => [
    (3000 + index) / 1000,
    6000 + 2 * index,
    20,
    1.5,
    150,
  ]);

  it.each([
    ['empty text', ' \n', /empty/],
    ['prose', 'Dear Captain, the table follows.', /No rows/],
    ['a workbook', 'PK\x03\x04\x14\x00', /paste them here, or save the sheet as CSV/],
    ['too many bytes', '1'.repeat(LIMITS.tableFileBytes + 1), /5 MB/],
    ['too many rows', joinRecords([HEADER, ...oversized]), /5000 rows/],
    ['feet in a header', CSV.replace('Draft', 'Draft (ft)'), /feet or long tons/],
    ['long tons in a note', `Weights in long tons\n${CSV}`, /feet or long tons/],
    ['unlabelled feet', `${HEADER}\n20,10000,50,2.5,1200\n21,10600,50,2.4,1210`, /feet/],
    ['a missing column', CSV.replace('LCF', 'LCB'), /no column of numbers for: LCF/],
    ['a tank table', 'Sounding,Volume\n0.1,5.5\n0.2,11.2', /not a hydrostatic table/],
    ['ambiguous numbers', '5;10,000;20;1;150\n6;12,000;20;1;151', /could be 10 or 10000/],
    [
      'unquoted thousands commas',
      formatTable((value) => value.toLocaleString('en')),
      /more values than the header/,
    ],
    [
      'a change of column order',
      `${CSV}\n${[...HEADER].reverse()}\n${[...RECORDS[0]].reverse()}`,
      /change at line 83/,
    ],
  ])('refuses %s', (_, text, message) => {
    expect(() => readTable(text)).toThrow(InputError);
    expect(() => readTable(text)).toThrow(message);
  });
});
