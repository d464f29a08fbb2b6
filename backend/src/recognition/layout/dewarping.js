import { calculateMedian } from '@quartermean/core';
import { sampleEvenly } from '../arrays.js';
import { createMeshLookup } from './meshLookup.js';
import { fitOffsetField } from './offsetField.js';
import { measureTextSlope } from './textSlope.js';

const SLOPE_SAMPLE_COUNT = 130;
const SLOPE_PAIR_HALF_LENGTH_PX = 30;
/** A bound page curls along its rows; its columns stay nearly straight. */
const ROW_BEND_SPACING_PX = 90;
const COLUMN_BEND_SPACING_PX = 350;
/** How far off one line two boxes may be and still pair up, in box thicknesses, for each round. */
const PAIRING_TOLERANCES = [0.6, 0.6, 0.4];
const INVERSION_ROUNDS = 5;

/** Pairs each of `points` with the next point on its line, as `getOffset` draws the lines. */
function pairNeighbours(points, getOffset, tolerancePx, canPair) {
  const linePositions = points.map((point) => point.across + getOffset(point));
  return points.flatMap((point, index) => {
    for (let nextIndex = index + 1; nextIndex < points.length; nextIndex += 1) {
      const isOnLine = Math.abs(linePositions[nextIndex] - linePositions[index]) < tolerancePx;
      if (isOnLine && canPair(point, points[nextIndex])) return [[point, points[nextIndex]]];
    }
    return [];
  });
}

/** Starts from the local directions in `seedPairs`, then alternates pairing and fitting. */
function fitLines(points, { seedPairs, bendSpacingPx, thickness, canPair }) {
  const sortedPoints = points.toSorted((first, second) => first.along - second.along);
  const centre = {
    along: calculateMedian(points.map(({ along }) => along)),
    across: calculateMedian(points.map(({ across }) => across)),
  };
  let getOffset = fitOffsetField(seedPairs, { centre, bendSpacingPx });
  for (const tolerance of PAIRING_TOLERANCES) {
    const pairs = pairNeighbours(sortedPoints, getOffset, tolerance * thickness, canPair);
    getOffset = fitOffsetField([...seedPairs, ...pairs], { centre, bendSpacingPx });
  }
  return getOffset;
}

function createSlopePair({ along, across }, slope, halfLengthPx) {
  return [-halfLengthPx, halfLengthPx].map((step) => ({
    along: along + step,
    across: across + slope * step,
  }));
}

function invertOffset(getOffset, along, straightAcross) {
  let across = straightAcross;
  for (let round = 0; round < INVERSION_ROUNDS; round += 1) {
    across = straightAcross - getOffset({ along, across });
  }
  return across;
}

/**
 * Finds page coordinates, in which rows are horizontal and columns vertical despite skew,
 * perspective and curl. The image is not resampled.
 *
 * @returns {{ boxes: { left: number, right: number, y: number }[], toImagePoint: Function }}
 *   `boxes` in page coordinates, and the mapping from page (x, y) to a point of `image`
 */
export function dewarpPage(image, boxes) {
  const thickness = calculateMedian(boxes.map((box) => box.thickness));
  const slopeSamples = sampleEvenly(boxes, SLOPE_SAMPLE_COUNT);
  const slopes = slopeSamples.map((box) => measureTextSlope(image, box));

  const toRowPoint = ({ x, y }) => ({ along: x, across: y });
  const getRowOffset = fitLines(boxes.map(toRowPoint), {
    seedPairs: slopeSamples.map((box, index) =>
      createSlopePair(toRowPoint(box), slopes[index], SLOPE_PAIR_HALF_LENGTH_PX),
    ),
    bendSpacingPx: ROW_BEND_SPACING_PX,
    thickness,
    canPair: () => true,
  });

  const toColumnPoint = (box) => ({
    along: box.y + getRowOffset(toRowPoint(box)),
    across: box.x,
    length: box.length,
  });
  const columnPoints = boxes.map(toColumnPoint);
  const columnSlope = -calculateMedian(slopes);
  const getColumnOffset = fitLines(columnPoints, {
    // In perspective, columns are only roughly square to rows, so these pairs are short and weak.
    seedPairs: slopeSamples.map((box) => createSlopePair(toColumnPoint(box), columnSlope, 1)),
    bendSpacingPx: COLUMN_BEND_SPACING_PX,
    thickness,
    // Numbers of equal length share a centre line, however the column is aligned.
    canPair: (first, second) => Math.abs(first.length - second.length) < thickness / 3,
  });

  return {
    boxes: columnPoints.map((point) => {
      const x = point.across + getColumnOffset(point);
      return { left: x - point.length / 2, right: x + point.length / 2, y: point.along };
    }),
    toImagePoint: createMeshLookup((pageX, pageY) => {
      const x = invertOffset(getColumnOffset, pageY, pageX);
      return { x, y: invertOffset(getRowOffset, x, pageY) };
    }),
  };
}
