import { calculateMedian } from '@quartermean/core';
import { sampleEvenly } from '../arrays.js';
import { createMeshLookup } from './meshLookup.js';
import { fitOffsetField } from './offsetField.js';
import { measureTextSlope } from './textSlope.js';

const SLOPE_SAMPLE_COUNT = 130;
const SLOPE_PAIR_HALF_LENGTH_PX = 30;
/** A bound page curls along its rows. */
const ROW_MODEL = { bendSpacingPx: 90, stiffness: 1, partnerCount: 1, maxPairLengthPx: Infinity };
/** Its columns stay nearly straight. One long pair of unrelated boxes would be enough to bend them. */
const COLUMN_MODEL = { bendSpacingPx: 400, stiffness: 100, partnerCount: 4, maxPairLengthPx: 220 };
/** How far off one line two boxes may be and still pair up, in box thicknesses, for each round. */
const PAIRING_TOLERANCES = [0.6, 0.6, 0.4];
/** Perspective changes the length of a box between nearby rows by at most this share. */
const MAX_RELATIVE_LENGTH_CHANGE = 0.01;
const INVERSION_ROUNDS = 5;

/** Pairs each of `points` with the next points on its line, as `getOffset` draws the lines. */
function pairNeighbours(points, getOffset, { model, tolerancePx, canPair }) {
  const linePositions = points.map((point) => point.across + getOffset(point));
  return points.flatMap((point, index) => {
    const pairs = [];
    for (let nextIndex = index + 1; nextIndex < points.length; nextIndex += 1) {
      const next = points[nextIndex];
      if (pairs.length === model.partnerCount || next.along - point.along > model.maxPairLengthPx)
        break;
      const isOnLine = Math.abs(linePositions[nextIndex] - linePositions[index]) < tolerancePx;
      if (isOnLine && canPair(point, next)) pairs.push([point, next]);
    }
    return pairs;
  });
}

/** Starts from the local directions in `seedPairs`, then alternates pairing and fitting. */
function fitLines(points, { seedPairs, model, thickness, canPair }) {
  const sortedPoints = points.toSorted((first, second) => first.along - second.along);
  const centre = {
    along: calculateMedian(points.map(({ along }) => along)),
    across: calculateMedian(points.map(({ across }) => across)),
  };
  let getOffset = fitOffsetField(seedPairs, { centre, ...model });
  for (const tolerance of PAIRING_TOLERANCES) {
    const pairs = pairNeighbours(sortedPoints, getOffset, {
      model,
      tolerancePx: tolerance * thickness,
      canPair,
    });
    getOffset = fitOffsetField([...seedPairs, ...pairs], { centre, ...model });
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

function toRowPoint({ x, y }) {
  return { along: x, across: y };
}

/** Numbers of equal length start and end on the same two lines, however their column is aligned. */
function isSameEdge(first, second, thickness) {
  const tolerance = thickness / 3 + MAX_RELATIVE_LENGTH_CHANGE * first.length;
  return first.side === second.side && Math.abs(first.length - second.length) < tolerance;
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
  const centres = boxes.flatMap((box) => box.centreLine);
  const slopeSamples = sampleEvenly(
    centres.toSorted((first, second) => first.x - second.x),
    SLOPE_SAMPLE_COUNT,
  );
  const slopes = slopeSamples.map((centre) => measureTextSlope(image, centre, thickness));

  const getRowOffset = fitLines(centres.map(toRowPoint), {
    seedPairs: slopeSamples.map((centre, index) =>
      createSlopePair(toRowPoint(centre), slopes[index], SLOPE_PAIR_HALF_LENGTH_PX),
    ),
    model: ROW_MODEL,
    thickness,
    canPair: () => true,
  });

  const edgePairs = boxes.map(({ x, length, angle, centreLine }) => {
    const along = calculateMedian(
      centreLine.map((point) => point.y + getRowOffset(toRowPoint(point))),
    );
    return [-1, 1].map((side) => ({
      along,
      across: x + (side * length * Math.cos(angle)) / 2,
      side,
      length,
    }));
  });
  const edges = edgePairs.flat();
  const columnSlope = -calculateMedian(slopes);
  const getColumnOffset = fitLines(edges, {
    // In perspective, columns are only roughly square to rows, so these pairs are short and weak.
    seedPairs: sampleEvenly(edges, SLOPE_SAMPLE_COUNT).map((edge) =>
      createSlopePair(edge, columnSlope, 1),
    ),
    model: COLUMN_MODEL,
    thickness,
    canPair: (first, second) => isSameEdge(first, second, thickness),
  });

  return {
    boxes: edgePairs.map(([leftEdge, rightEdge]) => ({
      left: leftEdge.across + getColumnOffset(leftEdge),
      right: rightEdge.across + getColumnOffset(rightEdge),
      y: leftEdge.along,
    })),
    toImagePoint: createMeshLookup((pageX, pageY) => {
      const x = invertOffset(getColumnOffset, pageY, pageX);
      return { x, y: invertOffset(getRowOffset, x, pageY) };
    }),
  };
}
