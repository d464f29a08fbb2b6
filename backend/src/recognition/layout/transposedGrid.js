import { HYDRO_COLUMN_NAMES } from '@quartermean/core';
import { findMostCommon } from '../arrays.js';
import { locateCells } from './cellRegions.js';
import { findColumnSpans } from './columnSpans.js';
import { calculateLabelAgreement } from './labels.js';
import { measureOverlap, uniteSpans } from './spans.js';

const MIN_BLOCK_LINE_COUNT = HYDRO_COLUMN_NAMES.length;
const MIN_LABEL_AGREEMENT = 0.4;

/** Returns the index of each line at which the first block's labels start again. */
export function findBlockStarts(labels) {
  const firstLabels = labels.slice(0, MIN_BLOCK_LINE_COUNT);
  const getAgreement = (index) => calculateLabelAgreement(firstLabels, labels.slice(index));
  const starts = [0];
  for (let index = MIN_BLOCK_LINE_COUNT; index < labels.length; index += 1) {
    const isRepeat = getAgreement(index) >= Math.max(MIN_LABEL_AGREEMENT, getAgreement(index + 1));
    if (isRepeat && index - starts.at(-1) >= MIN_BLOCK_LINE_COUNT) starts.push(index);
  }
  return starts;
}

/** Separates the label of `line`, which ends before `numbersLeft`, from its numbers. */
function splitLine(line, labelColumn, numbersLeft) {
  const labelWords = line.words.filter(
    ({ right }) => right < numbersLeft && right > labelColumn.left,
  );
  // The detection model can miss a label of one or two letters.
  const label = { ...uniteSpans(labelWords.length > 0 ? labelWords : [labelColumn]), y: line.y };
  return { ...line, label, words: line.words.filter(({ left }) => left > label.right) };
}

/** Builds the grid of a table that has a line for each quantity, in blocks one below another. */
export async function buildTransposedGrid(page, { lines, bodyLines, columns, labelColumns }, ocr) {
  // A last block of one or two drafts has too few numbers on a line to be among `bodyLines`.
  const labelledLines = lines
    .slice(lines.indexOf(bodyLines[0]))
    .map((line) => splitLine(line, labelColumns[0], columns[0].left))
    .filter(({ words }) => words.some((word) => measureOverlap(word, uniteSpans(columns)) > 0));
  const readings = await ocr.readText(
    page,
    labelledLines.map(({ label }) => label),
  );
  const labels = readings.map(({ text }) => text);

  const starts = findBlockStarts(labels);
  const bodyLineCount = labelledLines.filter(({ y }) => y <= bodyLines.at(-1).y).length;
  const lengths = starts.map((start, index) => (starts[index + 1] ?? bodyLineCount) - start);
  const lineCount = findMostCommon(lengths.toSorted((first, second) => second - first));
  // In a block with a line more or less, the later lines would be taken for other quantities.
  const completeStarts = starts.filter(
    (start, index) =>
      lengths[index] === lineCount || (lengths[index] <= 0 && start + lineCount <= labels.length),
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
    isIncomplete: completeStarts.length < starts.length || bottom < bodyLines.at(-1).y,
  };
}
