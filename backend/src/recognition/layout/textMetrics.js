import { calculateMedian, calculateSum } from '@quartermean/core';
import { calculateQuantile, sampleEvenly } from '../arrays.js';
import { renderRectangle } from '../image/greyImage.js';

const SAMPLE_COUNT = 60;
const PATCH_SIZE_PX = 48;
/** In box thicknesses. */
const PATCH_HEIGHT = 3;
/** A pixel row belongs to the text while it has this share of the middle row's contrast. */
const MIN_RELATIVE_CONTRAST = 0.4;

/** Sums the brightness steps along each pixel row, to which a horizontal rule adds nothing. */
function measureRowContrasts({ data, width, height }) {
  return Array.from({ length: height }, (_, row) => {
    let contrast = 0;
    for (let index = row * width + 2; index < (row + 1) * width; index += 1) {
      contrast += Math.abs(data[index] - data[index - 2]);
    }
    return contrast;
  });
}

function measureBox(page, box, thickness) {
  const halfHeight = (PATCH_HEIGHT * thickness) / 2;
  const right = Math.min(box.right, box.left + 4 * halfHeight);
  const rectangle = { left: box.left, right, top: box.y - halfHeight, bottom: box.y + halfHeight };
  const patch = renderRectangle(page, rectangle, PATCH_SIZE_PX, PATCH_SIZE_PX);

  const contrasts = measureRowContrasts(patch);
  const middle = PATCH_SIZE_PX / 2;
  const noise = calculateQuantile(contrasts, 0.1);
  const peak = calculateSum(contrasts.slice(middle - 4, middle + 4)) / 8;
  const threshold = noise + MIN_RELATIVE_CONTRAST * (peak - noise);
  let [top, bottom] = [middle, middle];
  while (contrasts[top - 1] > threshold) top -= 1;
  while (contrasts[bottom] > threshold) bottom += 1;

  const scale = halfHeight / middle;
  return {
    height: (bottom - top) * scale,
    offset: ((top + bottom) / 2 - middle) * scale,
    ink: calculateQuantile(patch.data, 0.02),
    paper: calculateQuantile(patch.data, 0.7),
  };
}

/**
 * Measures the typical text of a page: the height of a digit, the offset from a box's centre down
 * to the centre of its text, and the brightness of ink and paper.
 */
export function measureTextMetrics(page, thickness) {
  const samples = sampleEvenly(page.boxes, SAMPLE_COUNT).map((box) =>
    measureBox(page, box, thickness),
  );
  const getMedian = (key) => calculateMedian(samples.map((sample) => sample[key]));
  return {
    digitHeight: Math.max(getMedian('height'), thickness / 2),
    centreOffset: getMedian('offset'),
    inkBrightness: getMedian('ink'),
    paperBrightness: getMedian('paper'),
  };
}
