import { HYDRO_COLUMN_NAMES } from '@quartermean/core';
import { calculateShare, findMostCommon, sampleEvenly } from '../arrays.js';
import { locateCells } from './cellRegions.js';
import { findColumnSpans } from './columnSpans.js';
import { joinSpans, measureOverlap } from './inkProfile.js';
import { calculateLabelAgreement } from './labels.js';

const LABEL_SAMPLE_COUNT = 5;
const MIN_BLOCK_LINE_COUNT = HYDRO_COLUMN_NAMES.length;
const MIN_LABEL_AGREEMENT = 0.4;
/** A space in a typewriter font, in digit heights. */
const MAX_LABEL_WORD_GAP = 1.9;

/** Whether the cells of `columns[index]` hold words or units rather than numbers. */
async function isLabelColumn(page, lines, columns, index, ocr) {
  const cells = lines
    .map((line) => locateCells(page, line, columns)[index])
    .filter(({ isBlank }) => !isBlank);
  const readings = await ocr.readText(page, cells.slice(0, LABEL_SAMPLE_COUNT));
  return calculateShare(readings, ({ text }) => /[a-z]/i.test(text) && !/\d.?\d/.test(text)) > 0.5;
}

/** Returns the leading `columns` that hold the labels of a transposed table: [] in any other. */
export async function findLabelColumns(page, lines, columns, ocr) {
  let count = 0;
  while (count < columns.length - 1 && (await isLabelColumn(page, lines, columns, count, ocr)))
    count += 1;
  return columns.slice(0, count);
}

/** Returns the index of each line at which the first block's labels start again. */
function findBlockStarts(labels) {
  const firstLabels = labels.slice(0, MIN_BLOCK_LINE_COUNT);
  const starts = [0];
  for (let index = MIN_BLOCK_LINE_COUNT; index < labels.length; index += 1) {
    const isRepeat =
      calculateLabelAgreement(firstLabels, labels.slice(index)) >= MIN_LABEL_AGREEMENT;
    if (isRepeat && index - starts.at(-1) >= MIN_BLOCK_LINE_COUNT) starts.push(index);
  }
  return starts;
}

/** Separates the label of `line`, which ends before `numbersLeft`, from its numbers. */
function splitLine({ digitHeight }, line, labelColumn, numbersLeft) {
  const labelWords = line.words.filter(
    ({ right }) => right < numbersLeft && right > labelColumn.left,
  );
  if (labelWords.length === 0) return [];
  const label = { left: labelWords[0].left, right: labelWords.at(-1).right, y: line.y };
  return [{ ...line, label, words: line.words.filter(({ left }) => left > label.right) }];
}

/** Builds the grid of a table that has a line for each quantity, in blocks one below another. */
export async function buildTransposedGrid(page, { lines, bodyLines, columns, labelColumns }, ocr) {
  // A last block of one or two drafts has too few numbers on a line to be among `bodyLines`.
  const labelledLines = lines
    .slice(lines.indexOf(bodyLines[0]))
    .flatMap((line) => splitLine(page, line, labelColumns[0], columns[labelColumns.length].left))
    .filter(({ words }) => words.length > 0);
  const readings = await ocr.readText(
    page,
    labelledLines.map(({ label }) => label),
  );
  const labels = readings.map(({ text }) => text);

  const starts = findBlockStarts(labels);
  const lineCount = starts[1] ?? labelledLines.filter(({ y }) => y <= bodyLines.at(-1).y).length;
  const completeStarts = starts.filter(
    (start, index) => (starts[index + 1] ?? labels.length) - start >= lineCount,
  );

  const rows = [];
  for (const start of completeStarts) {
    const blockLines = labelledLines.slice(start, start + lineCount);
    const blockColumns = await findColumnSpans(page, blockLines, ocr);
    const cellsByLine = blockLines.map((line) =>
      locateCells(page, line, [line.label, ...blockColumns]).slice(1),
    );
    rows.push(...blockColumns.map((_, index) => cellsByLine.map((cells) => cells[index])));
  }
  const bottom = Math.max(...rows.flat().map(({ y }) => y));
  return {
    headers: Array.from({ length: lineCount }, (_, index) =>
      findMostCommon(completeStarts.map((start) => labels[start + index])),
    ),
    rows,
    tableLines: lines.filter(({ y }) => y >= bodyLines[0].y && y <= bottom),
    skippedBlockCount: starts.length - completeStarts.length,
  };
}
