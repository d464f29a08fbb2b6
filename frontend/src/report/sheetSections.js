import { PHASE_LABELS, buildDetailTables, buildSheet } from '@quartermean/core';
import { HALF_WIDTH, createHeading, estimateRowHeight } from './blocks.js';
import { markup } from './markup.js';
import { CONTENT_SIZE, METRICS } from './pageLayout.js';

const COLUMN_LABELS = Object.values(PHASE_LABELS);
const LABEL_WIDTH = CONTENT_SIZE.width - 2 * METRICS.valueColumnWidth - 60;
const TANK_NAME_WIDTH = 0.28 * HALF_WIDTH - 6;

function createLineBlock({ label, unit, texts, isTotal }) {
  const values = texts.map((text) => markup`<span class="value">${text}</span>`);
  return {
    content: markup`<div class="row ${isTotal && 'total'}"><span class="label">${label}</span><span class="unit">${unit}</span>${values}</div>`,
    height: estimateRowHeight([
      [label, LABEL_WIDTH],
      ...texts.map((text) => [text, METRICS.valueColumnWidth]),
    ]),
  };
}

/** One row of the initial table beside one row of the final table. Either may be undefined. */
function createDetailBlock(rowPair, hasNameColumn, className = '') {
  const halves = rowPair.map((cells) =>
    cells
      ? markup`<div class="row detail ${hasNameColumn && 'named'} ${className}">${cells.map((text) => markup`<span>${text}</span>`)}</div>`
      : markup`<div></div>`,
  );
  return {
    content: markup`<div class="halves">${halves}</div>`,
    height: estimateRowHeight(
      rowPair.map((cells) => [cells?.[0] ?? '', TANK_NAME_WIDTH]),
      METRICS.smallFontSize,
    ),
  };
}

function createDetailSection({ title, headers, hasNameColumn, rowsByPhase }) {
  const titles = COLUMN_LABELS.map((label) => createHeading(`${title}, ${label}`).content);
  const header = createDetailBlock([headers, headers], hasNameColumn, 'header');
  const rowCount = Math.max(...rowsByPhase.map((rows) => rows.length));
  return {
    heading: {
      content: markup`<div class="halves">${titles}</div>${header.content}`,
      height: METRICS.headingHeight + header.height,
    },
    blocks: Array.from({ length: rowCount }, (_, index) =>
      createDetailBlock(
        rowsByPhase.map((rows) => rows[index]),
        hasNameColumn,
      ),
    ),
  };
}

export function createSheetSections(survey) {
  return [
    ...buildSheet(survey).map(({ title, lines }) => ({
      heading: createHeading(title, COLUMN_LABELS),
      blocks: lines.map(createLineBlock),
    })),
    ...buildDetailTables(survey).map(createDetailSection),
  ];
}
