import { expect, it } from 'vitest';
import { joinRecords } from '../../../../test/fixtures/tables/sampleTables.js';
import { InputError } from '../../InputError.js';
import { readTankTable } from './readTankTable.js';

const SOUNDINGS = [0, 50, 100, 150, 200, 250];
const VOLUMES = SOUNDINGS.map((sounding) => [8.5, 4.5, 1.5].map((base) => base + 2 * sounding));
const RECORDS = SOUNDINGS.map((sounding, index) => [sounding, ...VOLUMES[index]]);
const HEADER = ['Sounding', '-0.5', '0', '1.0'];
const EXPECTED = { soundings: SOUNDINGS, trims: [-0.5, 0, 1], volumes: VOLUMES };

function formatTable(headerRows, delimiter) {
  return joinRecords([...headerRows, ...RECORDS], delimiter);
}

it.each([
  ['bare trims', formatTable([HEADER]), null],
  ['decimal commas', formatTable([HEADER], ';').replaceAll('.', ','), null],
  ['an empty corner', formatTable([HEADER.with(0, '')], '\t'), null],
  ['an omitted corner', formatTable([HEADER.slice(1)], ' '), null],
  [
    'a heading over the trims',
    formatTable([['Sounding', 'Trim (m)', '', ''], HEADER.with(0, 'cm')]),
    null,
  ],
  [
    'words between spaces',
    formatTable([['Sounding (cm)', 'Trim -0.5 m', 'Even keel', 'Trim 1.0 m']], ' '),
    null,
  ],
  [
    'a unit row',
    formatTable(
      [
        ['Gauge', 'Tr=-0.5', 'Tr=0', 'Tr=1'],
        ['cm', 'm3', 'm3', 'm3'],
      ],
      ' ',
    ),
    null,
  ],
  ['F and A letters', formatTable([['Sounding', '0.5 F', 'EK', '1.0 A']]), 1],
  [
    'head and stern headings',
    formatTable([['', 'By head', '', 'By stern'], HEADER.with(1, '0.5')]),
    1,
  ],
  ['a note on the sign', formatTable([['Trim by the stern is negative'], HEADER]), -1],
  [
    'a repeated header',
    joinRecords([HEADER, ...RECORDS.slice(0, 3), HEADER, ...RECORDS.slice(2)]),
    null,
  ],
  ['descending soundings', joinRecords([HEADER, ...[...RECORDS].reverse()]), null],
])('reads a table with %s', (_, text, sternSign) => {
  expect(readTankTable(text)).toMatchObject({ ...EXPECTED, sternSign });
});

it('leaves out decoy columns', () => {
  const text = joinRecords([
    ['Ullage', ...HEADER, 'Heel 1°', '2', 'Fill %', 'LCG'],
    ...RECORDS.map((record) => [300 - record[0], ...record, 0.4, 0.8, record[0] / 2.5, 61.2]),
  ]);
  expect(readTankTable(text)).toMatchObject(EXPECTED);
});

it('takes a single volume column as even keel', () => {
  expect(readTankTable('Sounding,Volume,Weight\n0.1,5.5,5.6\n0.2,11.2,11.5')).toMatchObject({
    trims: [0],
    volumes: [[5.5], [11.2]],
  });
});

it.each([
  ['Sounding (mm)', 'mm'],
  ['Sounding', 'cm'],
])('suggests the unit of %j with values up to 250 as %s', (name, soundingUnit) => {
  expect(readTankTable(formatTable([HEADER.with(0, name)]))).toMatchObject({ soundingUnit });
});

it('makes an unreadable volume null and names its line', () => {
  const { volumes, notices } = readTankTable(formatTable([HEADER]).replace('104.5', '1O4.5'));
  expect(volumes[1]).toEqual([108.5, null, 101.5]);
  expect(notices).toEqual(['Line 3: the volume at trim 0 could not be read from “1O4.5”.']);
});

it.each([
  ['an ullage table', formatTable([HEADER.with(0, 'Ullage')]), /by ullage/],
  ['an unnamed ullage table', '1.0,30.5\n2.0,20.5\n3.0,10.5', /by ullage/],
  [
    'volumes without soundings',
    joinRecords([['Tr=-0.5', 'Tr=0', 'Tr=1'], ...VOLUMES]),
    /no column of soundings/,
  ],
  ['soundings in feet', formatTable([HEADER.with(0, 'Sounding (ft)')]), /feet/],
  ['volumes without trims', joinRecords(RECORDS), /Head each volume column/],
  ['a repeated trim', formatTable([HEADER.with(1, '1.0')]), /could not be told apart/],
  ['trim corrections', 'Sounding,-1,1,Volume\n50,2,-2,100.5\n100,2,-2,200.5', /corrections/],
  ['a second tank', `${formatTable([HEADER])}\n50,7.5,6.5,5.5`, /Lines 3 and 8/],
  [
    'a second set of trims',
    `${formatTable([HEADER])}\nSounding,2,3,4\n300,7.5,6.5,5.5`,
    /change at line 8/,
  ],
])('refuses %s', (_, text, message) => {
  expect(() => readTankTable(text)).toThrow(InputError);
  expect(() => readTankTable(text)).toThrow(message);
});
