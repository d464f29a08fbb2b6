import { findMaxBy } from '../arrays.js';

/** Slopes of up to 22° each way, in steps of about 1°. */
const CANDIDATE_SLOPES = Array.from({ length: 41 }, (_, index) => (index - 20) * 0.02);
/** Window size in box thicknesses: a number and the rows above and below it. */
const WINDOW_HALF_WIDTH = 4;
const WINDOW_HALF_HEIGHT = 2.5;
const MAX_THICKNESS_PX = 30;
/** Weaker vertical gradients are sensor noise. */
const MIN_GRADIENT = 24;
/** Dithers the rows, because at slope 0 all pixels would otherwise fall exactly on their bins. */
const DITHER_STEP = 0.618;

function collectEdges({ data, width, height }, centre, halfWidth, halfHeight) {
  const edges = [];
  const [centreX, centreY] = [Math.round(centre.x), Math.round(centre.y)];
  const [left, right] = [
    Math.max(0, centreX - halfWidth),
    Math.min(width - 1, centreX + halfWidth),
  ];
  const [top, bottom] = [
    Math.max(1, centreY - halfHeight),
    Math.min(height - 2, centreY + halfHeight),
  ];
  for (let y = top; y <= bottom; y += 1) {
    for (let x = left; x <= right; x += 2) {
      const gradient = data[(y + 1) * width + x] - data[(y - 1) * width + x];
      if (Math.abs(gradient) < MIN_GRADIENT) continue;
      edges.push({ x: x - centreX, y: y - centreY + (((x / 2) * DITHER_STEP) % 1), gradient });
    }
  }
  return edges;
}

/**
 * Returns dy/dx of the text around `centre`: the slope along which the tops and bottoms of the
 * characters line up best. The detection model's own angles are biased towards the horizontal.
 */
export function measureTextSlope(image, centre, boxThickness) {
  const thickness = Math.min(boxThickness, MAX_THICKNESS_PX);
  const halfWidth = Math.round(WINDOW_HALF_WIDTH * thickness);
  const halfHeight = Math.round(WINDOW_HALF_HEIGHT * thickness);
  const edges = collectEdges(image, centre, halfWidth, halfHeight);
  if (edges.length === 0) return 0;

  const centreBin = halfWidth + halfHeight;
  const profile = new Float64Array(2 * centreBin + 1);
  return findMaxBy(CANDIDATE_SLOPES, (slope) => {
    profile.fill(0);
    for (const { x, y, gradient } of edges)
      profile[Math.floor(centreBin + y - slope * x)] += gradient;
    let energy = 0;
    for (const value of profile) energy += value * value;
    return energy;
  });
}
