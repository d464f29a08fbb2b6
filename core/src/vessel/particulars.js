import { DECIMALS, formatExactNumber, formatNumber } from '../numbers/formatting.js';
import { STATIONS, describeMarkPosition } from './marks.js';

function formatOptional(value, minDecimals, unit) {
  return value == null ? null : `${formatExactNumber(value, minDecimals)} ${unit}`;
}

export function formatImo(imo) {
  return imo ? `IMO ${imo}` : 'No IMO number';
}

export function listIdentifiers({ name, imo }) {
  return [
    { label: 'Vessel', text: name },
    { label: 'IMO number', text: imo },
  ];
}

/** Returns `{ label, text }` for every particular; `text` is null where the vessel has no value. */
export function listParticulars(vessel) {
  return [
    { label: 'LBP', text: formatOptional(vessel.lbp, 2, 'm') },
    { label: 'Breadth', text: formatOptional(vessel.breadth, 2, 'm') },
    { label: 'Table density', text: `${formatNumber(vessel.tableDensity, DECIMALS.density)} t/m³` },
    { label: 'Lightship', text: formatOptional(vessel.lightship, 0, 't') },
    { label: 'Declared constant', text: formatOptional(vessel.declaredConstant, 0, 't') },
    { label: 'Keel plate', text: formatOptional(vessel.keelThicknessMm, 0, 'mm') },
  ];
}

/** Returns `{ label, text }` for each mark of both sets, in the form of listParticulars. */
export function listMarkPositions({ marks, marks2, marks2FromDraft }) {
  const listSet = (markSet, suffix) =>
    STATIONS.map((station) => {
      const distance = markSet?.[station.distanceField];
      return {
        label: `${station.label} mark${suffix}`,
        text: distance == null ? null : describeMarkPosition(station, distance),
      };
    });
  return [
    ...listSet(marks, ''),
    { label: 'Second set above', text: marks2 && formatOptional(marks2FromDraft, 2, 'm') },
    ...listSet(marks2, ', second set'),
  ];
}
