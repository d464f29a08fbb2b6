import { HYDRO_COLUMN_NAMES } from '../../table/columns.js';
import { classifyHeader } from '../columns/headers.js';
import { createTextCell, isNumeric } from './cells.js';
import { SPACES } from './tokeniseText.js';

const MIN_NAMED_QUANTITIES = 3;

function getLabel({ cells }, valueIndex) {
  return cells
    .slice(0, valueIndex)
    .map(({ text }) => text)
    .join(' ')
    .trim();
}

function findValueIndex({ cells }) {
  return cells.findIndex(isNumeric);
}

/** Splits each line into its label and its value cells, without trailing empty cells. */
function splitLabels(lines, delimiter) {
  // Delimited values start in one column, even if the first value of a line is missing.
  const commonIndex = lines.reduce((min, line) => Math.min(min, findValueIndex(line)), Infinity);
  return lines.map((line) => {
    const valueIndex = delimiter === SPACES ? findValueIndex(line) : commonIndex;
    const cells = line.cells.slice(valueIndex);
    while (cells[cells.length - 1].text === '') cells.pop();
    return { line, label: getLabel(line, valueIndex), cells };
  });
}

/** A new block starts where a label recurs. Returns one Map from label to entry per block. */
function groupBlocks(entries) {
  const blocks = [new Map()];
  for (const entry of entries) {
    if (blocks[blocks.length - 1].has(entry.label)) blocks.push(new Map());
    blocks[blocks.length - 1].set(entry.label, entry);
  }
  return blocks;
}

function collectColumn(header, blocks, delimiter) {
  const column = { header, cells: [], lineNumbers: [] };
  for (const block of blocks) {
    const entries = [...block.values()];
    const width = Math.max(...entries.map(({ cells }) => cells.length));
    const { line, cells } = block.get(header) ?? { line: entries[0].line, cells: [] };
    // Spaces do not show which value of a short line is missing.
    const isUnaligned = delimiter === SPACES && cells.length > 0 && cells.length < width;
    for (let index = 0; index < width; index += 1) {
      column.cells.push(
        isUnaligned ? createTextCell(line.text) : (cells[index] ?? createTextCell('')),
      );
      column.lineNumbers.push(line.number);
    }
  }
  return column;
}

/**
 * Reads a hydrostatic table that has one named line per quantity, in one or more blocks.
 *
 * @returns {import('./grid.js').Grid|null} Null if the table is not transposed.
 */
export function extractTransposedGrid({ lines, delimiter }) {
  const labelledLines = lines.filter((line) => getLabel(line, Math.max(findValueIndex(line), 0)));
  const getKind = (line) => classifyHeader(getLabel(line, findValueIndex(line))).kind;
  const seriesLines = labelledLines.filter((line) => line.numericCount >= 2 && getKind(line));
  const kinds = new Set(seriesLines.map(getKind));
  if (HYDRO_COLUMN_NAMES.filter((name) => kinds.has(name)).length < MIN_NAMED_QUANTITIES) {
    return null;
  }

  const labels = new Set(
    splitLabels(seriesLines, delimiter)
      .filter(({ line, cells }) => line.numericCount > cells.length / 2)
      .map(({ label }) => label),
  );
  const entries = splitLabels(labelledLines, delimiter).filter(({ label }) => labels.has(label));
  const blocks = groupBlocks(entries);
  const usedLines = new Set(entries.map(({ line }) => line));
  return {
    columns: [...labels].map((label) => collectColumn(label, blocks, delimiter)),
    headerLines: [],
    otherLines: lines.filter((line) => !usedLines.has(line)),
  };
}
