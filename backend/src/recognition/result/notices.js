import { formatCount, formatExactNumber, HYDRO_COLUMNS } from '@quartermean/core';
import { groupAdjacent } from '../arrays.js';

/** A step between drafts this many times wider than the steps beside it has skipped a line. */
const SKIPPED_LINE_STEP_RATIO = 1.5;

export const SKIPPED_BLOCK_NOTICE =
  'Part of the table could not be read. Check that no rows are missing.';

function formatDraft(draft) {
  return `${formatExactNumber(draft, HYDRO_COLUMNS.draft.minDecimals)} m`;
}

function listLabels(columnNames) {
  return new Intl.ListFormat('en-GB').format(columnNames.map((name) => HYDRO_COLUMNS[name].label));
}

export function describeMissingColumns(columnNames) {
  return `No column was found for ${listLabels(columnNames)}.`;
}

export function describeUncertainColumns(columnNames) {
  return `Check every ${listLabels(columnNames)} figure, and that it comes from the right column.`;
}

function describeLocation(previousDraft, nextDraft) {
  if (previousDraft === undefined) return `before ${formatDraft(nextDraft)}`;
  if (nextDraft === undefined) return `after ${formatDraft(previousDraft)}`;
  return `between ${formatDraft(previousDraft)} and ${formatDraft(nextDraft)}`;
}

/**
 * Names the lines that gave no row, including lines too faint to be seen at all.
 *
 * @param {(number|null)[]} drafts one per line in page order; null for a line that gave no row
 */
export function describeUnreadLines(drafts) {
  const unreadIndexes = [...drafts.keys()].filter((index) => drafts[index] === null);
  const notices = groupAdjacent(unreadIndexes, (previous, index) => index === previous + 1).map(
    (run) => {
      const location = describeLocation(drafts[run[0] - 1], drafts[run.at(-1) + 1]);
      return `${formatCount(run.length, 'line')} ${location} could not be read.`;
    },
  );

  const steps = drafts
    .slice(1)
    .map((draft, index) => Math.abs((draft ?? NaN) - (drafts[index] ?? NaN)));
  steps.forEach((step, index) => {
    const adjacentSteps = [steps[index - 1], steps[index + 1]].filter(Number.isFinite);
    if (adjacentSteps.length > 0 && step > SKIPPED_LINE_STEP_RATIO * Math.max(...adjacentSteps)) {
      notices.push(`No line was found ${describeLocation(drafts[index], drafts[index + 1])}.`);
    }
  });
  return notices;
}
