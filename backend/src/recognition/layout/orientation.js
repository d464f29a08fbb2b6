import { calculateSum } from '@quartermean/core';
import { calculateShare, sampleEvenly } from '../arrays.js';

/** Only a box this many times longer than thick shows which way its text runs. */
const MIN_ELONGATION = 2;
/** In digit heights. */
const MAX_SAMPLE_LENGTH = 5;
/** Many digits read well upside down, so a close result is repeated with a larger sample. */
const SAMPLE_COUNTS = [6, 31];
const DECISIVE_RATIO = 1.6;

/** A first guess only: the model can mistake a stack of sideways numbers for a line of text. */
export function looksSideways(boxes) {
  const elongatedBoxes = boxes.filter((box) => box.length > MIN_ELONGATION * box.thickness);
  return calculateShare(elongatedBoxes, (box) => Math.abs(box.angle) > Math.PI / 4) > 0.5;
}

/** A decimal mark counts double, because upside down it is at the top and is not read as one. */
function scoreReading({ text, getAlternatives }) {
  return text.length * getAlternatives()[0].probability * (/\d[.,]\d/.test(text) ? 2 : 1);
}

/**
 * Reads a few words of `page` both ways up.
 *
 * @returns {Promise<{ legibility: number, isUpsideDown: boolean }>} `legibility` is about the number
 *   of confidently read characters per word, the better way up
 */
export async function measureOrientation(page, ocr) {
  const { boxes, digitHeight } = page;
  const regions = boxes
    .filter(({ left, right }) => right - left > MIN_ELONGATION * digitHeight)
    .map((box) => ({
      ...box,
      right: Math.min(box.right, box.left + MAX_SAMPLE_LENGTH * digitHeight),
    }))
    .sort((first, second) => first.left - second.left);

  async function measureLegibility(sampleCount, view) {
    const readings = await ocr.readText(page, sampleEvenly(regions, sampleCount), view);
    return calculateSum(readings.map(scoreReading)) / Math.max(readings.length, 1);
  }

  let upright, inverted;
  for (const sampleCount of SAMPLE_COUNTS) {
    upright = await measureLegibility(sampleCount);
    inverted = await measureLegibility(sampleCount, { isUpsideDown: true });
    if (Math.max(upright, inverted) > DECISIVE_RATIO * Math.min(upright, inverted)) break;
  }
  return { legibility: Math.max(upright, inverted), isUpsideDown: inverted > upright };
}
