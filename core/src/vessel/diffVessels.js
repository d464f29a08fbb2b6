import isEqual from 'fast-deep-equal';
import { formatCount, formatExactNumber } from '../numbers/formatting.js';
import { interpolateTable } from '../table/interpolateTable.js';
import { findDifferingColumns, indexRowsByDraft } from '../table/mergeRows.js';
import { listIdentifiers, listMarkPositions, listParticulars } from './particulars.js';
import { TANK_KINDS } from './tanks.js';

function diffFields(before, after) {
  const listFields = (vessel) => [
    ...listIdentifiers(vessel),
    ...listParticulars(vessel),
    ...listMarkPositions(vessel),
    { label: 'LCF in the booklet', text: vessel.isLcfFromAp ? 'from AP' : 'from amidships' },
  ];
  const afterFields = listFields(after);
  return listFields(before)
    .map(({ label, text }, index) => ({ label, before: text, after: afterFields[index].text }))
    .filter((change) => change.before !== change.after);
}

function describeTank({ name, kind, capacity, calibration }) {
  return [
    name,
    TANK_KINDS[kind].label.toLowerCase(),
    capacity !== null && `${formatExactNumber(capacity)} m³`,
    calibration && formatCount(calibration.soundings.length, 'sounding'),
  ]
    .filter(Boolean)
    .join(', ');
}

function diffTanks(beforeTanks, afterTanks) {
  const tankIds = new Set([...beforeTanks, ...afterTanks].map(({ id }) => id));
  return [...tankIds].flatMap((tankId) => {
    const tanks = [beforeTanks, afterTanks].map((list) => list.find(({ id }) => id === tankId));
    if (isEqual(...tanks)) return [];
    const [before, after] = tanks.map((tank) => (tank ? describeTank(tank) : null));
    return { label: 'Tank', before, after: before === after ? 'calibration altered' : after };
  });
}

/** Compares at the drafts of both tables, so that tables with different steps are comparable. */
function findLargestDisplacementDifference(beforeRows, afterRows) {
  let largest = null;
  for (const { draft } of [...beforeRows, ...afterRows]) {
    const before = interpolateTable(beforeRows, draft);
    const after = interpolateTable(afterRows, draft);
    if (!before || !after) continue;
    const tonnes = after.displacement - before.displacement;
    if (Math.abs(tonnes) > Math.abs(largest?.tonnes ?? 0)) largest = { draft, tonnes };
  }
  return largest;
}

function diffRows(beforeRows, afterRows) {
  const beforeByDraft = indexRowsByDraft(beforeRows);
  const commonRows = afterRows.filter((row) => beforeByDraft.has(row.draft));
  const alterations = commonRows
    .map((row) => findDifferingColumns(row, beforeByDraft.get(row.draft)))
    .filter((columns) => columns.length > 0);
  return {
    addedCount: afterRows.length - commonRows.length,
    removedCount: beforeRows.length - commonRows.length,
    alteredCount: alterations.length,
    alteredColumns: [...new Set(alterations.flat())],
    largestDisplacementDifference: findLargestDisplacementDifference(beforeRows, afterRows),
  };
}

/** Describes what replacing vessel `before` with vessel `after` would change. */
export function diffVessels(before, after) {
  return {
    fields: [...diffFields(before, after), ...diffTanks(before.tanks, after.tanks)],
    rows: diffRows(before.rows, after.rows),
  };
}

/** True if `after` differs from `before` only by added table rows and added tanks. */
export function hasOnlyAdditions(before, after) {
  const { removedCount, alteredCount } = diffRows(before.rows, after.rows);
  return (
    removedCount + alteredCount + diffFields(before, after).length === 0 &&
    diffTanks(before.tanks, after.tanks).every((change) => change.before === null)
  );
}
