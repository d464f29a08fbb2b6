import { calculateMedian, calculateSum } from '@quartermean/core';
import { calculateShare, sampleEvenly } from '../arrays.js';
import { rotateImage } from '../image/preprocessing.js';
import { dewarpPage } from './dewarping.js';
import { measureTextMetrics } from './textMetrics.js';

/**
 * @typedef {object} Page an upright picture with its text in page coordinates (see dewarpPage)
 * @property {import('../image/greyImage.js').GreyImage} image
 * @property {{ left: number, right: number, y: number }[]} boxes
 * @property {(x: number, y: number) => { x: number, y: number }} toImagePoint
 * @property {number} digitHeight in pixels; the unit of most layout constants
 * @property {number} inkBrightness
 * @property {number} paperBrightness
 */

const DETECTION_SIDE_PX = 1120;
/** The smallest table has two rows of five numbers. */
const MIN_BOX_COUNT = 10;
/** Far above 14 columns of 100 rows. It bounds the work on a picture of a fine pattern. */
const MAX_BOX_COUNT = 3000;
/** Only a box this many times longer than thick shows which way its text runs. */
const MIN_ELONGATION = 2;
const ORIENTATION_SAMPLE_COUNT = 8;
/** In digit heights. */
const MAX_ORIENTATION_SAMPLE_LENGTH = 5;

function isSideways(boxes) {
  const elongatedBoxes = boxes.filter((box) => box.length > MIN_ELONGATION * box.thickness);
  return calculateShare(elongatedBoxes, (box) => Math.abs(box.angle) > Math.PI / 4) > 0.5;
}

function createPage(image, detectedBoxes) {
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

/** Reads a few words both ways up, and compares the model's confidence. */
async function isUpsideDown(page, ocr) {
  const words = page.boxes.filter(
    ({ left, right }) => right - left > MIN_ELONGATION * page.digitHeight,
  );
  const maxLength = MAX_ORIENTATION_SAMPLE_LENGTH * page.digitHeight;
  const regions = sampleEvenly(
    words.toSorted((first, second) => first.left - second.left),
    ORIENTATION_SAMPLE_COUNT,
  ).map((box) => ({
    ...box,
    right: Math.min(box.right, box.left + maxLength),
  }));
  const measureLegibility = async (view) => {
    const readings = await ocr.readText(page, regions, view);
    return calculateSum(
      readings.map(({ text, getAlternatives }) => text.length * getAlternatives()[0].probability),
    );
  };
  return (await measureLegibility({ isUpsideDown: true })) > (await measureLegibility({}));
}

/**
 * Detects the text of `image` and turns it upright.
 *
 * @returns {Promise<{ page: Page|null, rotation: number }>} `page` is null if the amount of text
 *   rules out a table; `rotation` is the turn applied, in clockwise degrees
 */
export async function locatePage(image, ocr) {
  async function detectAtRotation(rotation) {
    const rotatedImage = rotation === 0 ? image : await rotateImage(image, rotation);
    return {
      rotation,
      image: rotatedImage,
      boxes: await ocr.detectTextBoxes(rotatedImage, DETECTION_SIDE_PX),
    };
  }
  const buildResult = ({ rotation, image: rotatedImage, boxes }) => {
    const mayHoldTable = boxes.length >= MIN_BOX_COUNT && boxes.length <= MAX_BOX_COUNT;
    return { rotation, page: mayHoldTable ? createPage(rotatedImage, boxes) : null };
  };

  const detection = await detectAtRotation(0);
  const result = buildResult(isSideways(detection.boxes) ? await detectAtRotation(90) : detection);
  if (result.page && (await isUpsideDown(result.page, ocr))) {
    return buildResult(await detectAtRotation(result.rotation + 180));
  }
  return result;
}
