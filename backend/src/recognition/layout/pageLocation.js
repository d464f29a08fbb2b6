import { calculateMedian } from '@quartermean/core';
import { rotateImage } from '../image/preprocessing.js';
import { dewarpPage } from './dewarping.js';
import { looksSideways, measureOrientation } from './orientation.js';
import { measureTextMetrics } from './textMetrics.js';
import { removeTextureBoxes } from './textureFilter.js';

/**
 * @typedef {object} Page an upright picture with its text in page coordinates (see dewarpPage)
 * @property {import('../image/greyImage.js').GreyImage} image
 * @property {{ left: number, right: number, y: number }[]} boxes
 * @property {(x: number, y: number) => { x: number, y: number }} toImagePoint
 * @property {number} digitHeight in pixels; the unit of most layout constants
 * @property {number} inkBrightness
 * @property {number} paperBrightness
 */

/** The smallest table has two rows of five numbers. */
const MIN_BOX_COUNT = 10;
/** Far above 14 columns of 100 rows. It bounds the work on a picture of a fine pattern. */
const MAX_BOX_COUNT = 3000;
/** Below this, the other axis is tried as well. See measureOrientation. */
const MIN_LEGIBILITY = 3;

function createPage(image, allBoxes) {
  const detectedBoxes = removeTextureBoxes(image, allBoxes);
  if (detectedBoxes.length < MIN_BOX_COUNT || detectedBoxes.length > MAX_BOX_COUNT) return null;

  const { boxes, toImagePoint } = dewarpPage(image, detectedBoxes);
  const thickness = calculateMedian(detectedBoxes.map((box) => box.thickness));
  const { centreOffset, ...metrics } = measureTextMetrics(
    { image, boxes, toImagePoint },
    thickness,
  );
  return {
    image,
    toImagePoint,
    boxes: boxes.map((box) => ({ ...box, y: box.y + centreOffset })),
    ...metrics,
  };
}

async function detectText(sourceImage, rotation, ocr) {
  const image = rotation === 0 ? sourceImage : await rotateImage(sourceImage, rotation);
  return { rotation, image, boxes: await ocr.detectTextBoxes(image) };
}

async function evaluateDetection({ rotation, image, boxes }, ocr) {
  const page = createPage(image, boxes);
  return { rotation, page, legibility: 0, ...(page && (await measureOrientation(page, ocr))) };
}

/**
 * Detects the text of `image` and turns it upright.
 *
 * @returns {Promise<{ page: Page|null, rotation: number }>} `page` is null if the amount of text
 *   rules out a table; `rotation` is the turn applied, in clockwise degrees
 */
export async function locatePage(image, ocr) {
  const unrotated = await detectText(image, 0, ocr);
  let best = null;
  for (const rotation of looksSideways(unrotated.boxes) ? [90, 0] : [0, 90]) {
    const detection = rotation === 0 ? unrotated : await detectText(image, rotation, ocr);
    const candidate = await evaluateDetection(detection, ocr);
    if (!best || candidate.legibility > best.legibility) best = candidate;
    if (best.legibility >= MIN_LEGIBILITY) break;
  }
  if (!best.isUpsideDown) return { page: best.page, rotation: best.rotation };

  const upright = await detectText(image, best.rotation + 180, ocr);
  return { page: createPage(upright.image, upright.boxes), rotation: upright.rotation };
}
