import { expect, it } from 'vitest';
import { auditTankTable } from './auditTankTable.js';

/** A double bottom that continues into a narrow wing tank, and is then full. */
const VOLUMES = [2, 52, 103, 155, 208, 262, 317, 329, 341, 353, 365, 377, 389, 389, 389];

function auditVolumes(volumes) {
  return auditTankTable({
    soundings: volumes.map((_, index) => index * 25),
    trims: [0, 1],
    volumes: volumes.map((volume, index) => [VOLUMES[index], volume]),
  });
}

it('accepts the knuckles of a sound table', () => {
  expect(auditVolumes(VOLUMES)).toEqual([]);
});

it('ignores a null cell', () => {
  expect(auditVolumes(VOLUMES.with(3, null))).toEqual([]);
});

it.each([185, 755, 15])('names only the volume of 155 mistyped as %i', (volume) => {
  expect(auditVolumes(VOLUMES.with(3, volume))).toMatchObject([{ soundingIndex: 3, trimIndex: 1 }]);
});

it('finds a small fall', () => {
  expect(auditVolumes(VOLUMES.with(14, 386))).toEqual([
    { soundingIndex: 14, trimIndex: 1, reason: 'Volume falls as the sounding rises' },
  ]);
});
