import { expect, it } from 'vitest';
import { createBlankImage } from '../image/greyImage.js';
import { dewarpPage } from './dewarping.js';

const COLUMN_COUNT = 8;
const ROW_COUNT = 20;

/** The words of a leaning table that curls towards its left edge. */
const BOXES = Array.from({ length: ROW_COUNT * COLUMN_COUNT }, (_, index) => {
  const [row, column] = [Math.floor(index / COLUMN_COUNT), index % COLUMN_COUNT];
  const centre = {
    x: 100 + 110 * column + 1.5 * row,
    y: 100 + 30 * row + 25 * Math.exp(-column / 3),
  };
  return { ...centre, length: 60, thickness: 14, angle: 0, centreLine: [centre] };
});
const page = dewarpPage(createBlankImage(1000, 800), BOXES);

function measureSpread(values) {
  return Math.max(...values) - Math.min(...values);
}

it('makes rows horizontal', () => {
  expect(measureSpread(page.boxes.slice(0, COLUMN_COUNT).map(({ y }) => y))).toBeLessThan(7);
});

it('makes columns vertical', () => {
  const firstColumn = page.boxes.filter((_, index) => index % COLUMN_COUNT === 0);
  expect(measureSpread(firstColumn.map(({ left }) => left))).toBeLessThan(1);
});

it('maps page coordinates back to the image', () => {
  const [{ left, right, y }] = page.boxes;
  const point = page.toImagePoint((left + right) / 2, y);
  expect(Math.hypot(point.x - BOXES[0].x, point.y - BOXES[0].y)).toBeLessThan(1);
});
