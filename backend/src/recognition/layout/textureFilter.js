import { calculateQuantile } from '../arrays.js';
import { samplePixel } from '../image/greyImage.js';

/** In box thicknesses. */
const MAX_HALF_LENGTH = 3;
const STEP_LENGTH = 0.2;
const ROW_COUNT = 9;
/** The share of the typical box's stroke contrast that text has, even in a shadow. */
const MIN_RELATIVE_CONTRAST = 0.36;

/** The mean change of brightness along `box`, averaged across it first to suppress noise. */
function measureStrokeContrast(image, { x, y, length, thickness }) {
  const halfLength = Math.min(length / 2, MAX_HALF_LENGTH * thickness);
  const profile = [];
  for (let offset = -halfLength; offset <= halfLength; offset += STEP_LENGTH * thickness) {
    let total = 0;
    for (let row = 0; row < ROW_COUNT; row += 1) {
      total += samplePixel(image, x + offset, y + (row / (ROW_COUNT - 1) - 0.5) * thickness);
    }
    profile.push(total);
  }
  return (
    profile.slice(1).reduce((sum, total, index) => sum + Math.abs(total - profile[index]), 0) /
    profile.length
  );
}

/** Drops the `boxes` that hold no strokes, which the model finds in the grain of a desk. */
export function removeTextureBoxes(image, boxes) {
  const contrasts = boxes.map((box) => measureStrokeContrast(image, box));
  const minContrast = MIN_RELATIVE_CONTRAST * calculateQuantile(contrasts, 0.5);
  return boxes.filter((_, index) => contrasts[index] > minContrast);
}
