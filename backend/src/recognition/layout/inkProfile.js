import { renderRectangle } from '../image/greyImage.js';
import { findSpans } from './spans.js';

/** @typedef {import('./spans.js').Span} Span */

/** Half the strip's height in digit heights. Only a vertical rule is dark over all of it. */
const STRIP_HALF_HEIGHT = 0.85;
const STRIP_ROW_COUNT = 17;
/** Rows at the top and at the bottom of the strip that lie outside the digits. */
const OUTER_ROW_COUNT = 4;
/** Darkness runs from 0 for paper to 1 for typical ink. */
const MIN_INK_DARKNESS = 0.33;
const MIN_RULE_DARKNESS = 0.12;
/** A rule's lightest pixel has at least this share of the darkness of its darkest. */
const MIN_RULE_UNIFORMITY = 0.45;
const RULE_FRINGE_PX = 1;

/**
 * Scans one text line of `page` from `left` to `right`.
 *
 * @returns {{ marks: Span[], rules: Span[] }} the ink of characters, and the vertical rules
 */
export function scanInk(page, { left, right, y }) {
  const origin = Math.floor(left);
  const width = Math.ceil(right) - origin;
  const halfHeight = STRIP_HALF_HEIGHT * page.digitHeight;
  const rectangle = {
    left: origin,
    right: origin + width,
    top: y - halfHeight,
    bottom: y + halfHeight,
  };
  const { data } = renderRectangle(page, rectangle, width, STRIP_ROW_COUNT);
  const toDarkness = (brightness) =>
    (page.paperBrightness - brightness) / (page.paperBrightness - page.inkBrightness);

  const isInk = new Uint8Array(width);
  const isRule = new Uint8Array(width);
  for (let column = 1; column < width - 1; column += 1) {
    let darkest = Infinity;
    let lightest = 0;
    for (let row = 0; row < STRIP_ROW_COUNT; row += 1) {
      const index = row * width + column;
      // Three pixels side by side: their minimum follows a leaning rule, their mean damps noise.
      lightest = Math.max(lightest, Math.min(data[index - 1], data[index], data[index + 1]));
      if (row >= OUTER_ROW_COUNT && row < STRIP_ROW_COUNT - OUTER_ROW_COUNT) {
        darkest = Math.min(darkest, (data[index - 1] + data[index] + data[index + 1]) / 3);
      }
    }
    if (toDarkness(darkest) > MIN_INK_DARKNESS) isInk[column] = 1;
    if (
      toDarkness(lightest) > Math.max(MIN_RULE_DARKNESS, MIN_RULE_UNIFORMITY * toDarkness(darkest))
    ) {
      isRule.fill(1, column - RULE_FRINGE_PX, column + RULE_FRINGE_PX + 1);
    }
  }
  return {
    marks: findSpans(width, origin, (column) => isInk[column] && !isRule[column]),
    rules: findSpans(width, origin, (column) => isRule[column]),
  };
}
