import { formatCount } from '../numbers/formatting.js';

const MAX_QUOTE_LENGTH = 60;
const MAX_NOTICES_PER_KIND = 8;

/** Quotes source text for a message, shortened to one line. */
export function quoteText(text) {
  const line = text.replace(/\s+/g, ' ').trim();
  return `“${line.length > MAX_QUOTE_LENGTH ? `${line.slice(0, MAX_QUOTE_LENGTH)}…` : line}”`;
}

/** Replaces the excess of `notices` with a count, such as "12 more lines were skipped." */
export function capNotices(notices, pluralSummary) {
  if (notices.length <= MAX_NOTICES_PER_KIND) return notices;
  const shown = notices.slice(0, MAX_NOTICES_PER_KIND - 1);
  return [...shown, `${notices.length - shown.length} more ${pluralSummary}.`];
}

export function describeMergedRows(count) {
  return count > 0 ? [`Merged ${formatCount(count, 'repeated row')} with the same values.`] : [];
}

export function describeSkippedLines(lines) {
  const notices = lines.map(
    ({ number, text }) => `Line ${number} was skipped: ${quoteText(text)}.`,
  );
  return capNotices(notices, 'lines with numbers were skipped');
}

/** @param {{ label: string, column: import('./text/numberColumns.js').NumberColumn }[]} entries */
export function describeUnreadableCells(entries) {
  const notices = [];
  for (let index = 0; index < entries[0].column.values.length; index += 1) {
    for (const { label, column } of entries) {
      if (column.values[index] !== null) continue;
      const { text } = column.cells[index];
      const problem = text === '' ? 'is empty' : `could not be read from ${quoteText(text)}`;
      const hint = column.hasDirectionLetters ? ' It needs a number with F or A.' : '';
      notices.push(`Line ${column.lineNumbers[index]}: ${label} ${problem}.${hint}`);
    }
  }
  return capNotices(notices, 'cells are empty or could not be read');
}
