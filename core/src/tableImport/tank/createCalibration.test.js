import { expect, it } from 'vitest';
import { createCalibration } from './createCalibration.js';

const TABLE = {
  soundings: [0, 57],
  trims: [-1, 0],
  volumes: [
    [1, 2],
    [30, 35],
  ],
};
const CONFIRMED = { soundingUnit: 'cm', sternSign: -1 };

it('converts to metres and to ascending trims, + by the stern', () => {
  expect(createCalibration(TABLE, CONFIRMED)).toEqual({
    soundings: [0, 0.57],
    trims: [0, 1],
    volumes: [
      [2, 1],
      [35, 30],
    ],
  });
});

it('needs no sign for a table at even keel only', () => {
  const table = { ...TABLE, trims: [0], volumes: [[2], [35]] };
  expect(createCalibration(table, { ...CONFIRMED, sternSign: null }).trims).toEqual([0]);
});

it.each([
  [
    'The volume at sounding 57 cm and trim −1 m is missing.',
    {
      volumes: [
        [1, 2],
        [null, 35],
      ],
    },
    {},
  ],
  ['The sounding 57 m must be 0 to 50 m.', {}, { soundingUnit: 'm' }],
  ['The trim 1 m is repeated.', { trims: [1, 1] }, {}],
  ['The table needs at least 2 soundings.', { soundings: [0] }, {}],
  ['Choose which sign means trim by the stern.', {}, { sternSign: null }],
])('refuses with %j', (message, tableChange, confirmedChange) => {
  expect(() =>
    createCalibration({ ...TABLE, ...tableChange }, { ...CONFIRMED, ...confirmedChange }),
  ).toThrow(message);
});
