import { markup } from './markup.js';
import { CONTENT_SIZE, METRICS } from './pageLayout.js';
import { countLines, splitIntoLines } from './textWrapping.js';

export const HALF_WIDTH = (CONTENT_SIZE.width - 20) / 2;

/** Height of a ruled row whose cells are `[text, width]` pairs. */
export function estimateRowHeight(cells, fontSize = METRICS.fontSize) {
  const lineCount = Math.max(...cells.map(([text, width]) => countLines(text, width, fontSize)));
  return lineCount * METRICS.lineHeight + METRICS.rowPadding;
}

export function createHeading(title, columnLabels = []) {
  const labels = columnLabels.map((label) => markup`<span class="value">${label}</span>`);
  return {
    content: markup`<h2><span class="label">${title}</span>${labels}</h2>`,
    height: METRICS.headingHeight,
  };
}

/** Returns null for empty `text`. Each block is one estimated line, inline so that it reflows. */
export function createTextSection(title, text) {
  if (text === '') return null;
  const blocks = splitIntoLines(text, CONTENT_SIZE.width, METRICS.fontSize).map((line) => ({
    content: markup`<span class="text">${line}</span>`,
    height: METRICS.lineHeight,
  }));
  return { heading: createHeading(title), blocks };
}
