import { resolveDeductibles, sumTonnes } from './deductibles.js';
import { DRAFT_INPUTS, correctDrafts } from './drafts.js';
import { calculateHydrostatics } from './hydrostatics.js';
import { findDraftsOutsideTable } from './tableRange.js';

function findMissingInputs(reading, missingDrafts, deductibles) {
  const missingInputs = [...missingDrafts];
  if (!Number.isFinite(reading.dockDensity)) {
    missingInputs.push({ field: 'dockDensity', label: 'Dock density' });
  }
  deductibles.forEach(({ name, tonnes }, index) => {
    if (!Number.isFinite(tonnes)) missingInputs.push({ field: `deductible-${index}`, label: name });
  });
  return missingInputs;
}

/**
 * Density correction (t) = Δc × (dock density − table density) / table density.
 *
 * @example calculateDensityCorrection(11000, 1.0, 1.025) // -268.293
 */
function calculateDensityCorrection(correctedDisplacement, dockDensity, tableDensity) {
  return (correctedDisplacement * (dockDensity - tableDensity)) / tableDensity;
}

/**
 * Works a reading as far as its inputs allow. Returns the CalcResult fields, each null until it can
 * be calculated, and the intermediate values under `drafts`, `hydrostatics` and `deductibles`.
 *
 * @param {{ roundToMillimetre?: boolean, applyListCorrection?: boolean }} [options]
 */
export function calculateWorking(vessel, reading, options = {}) {
  const missingDrafts = DRAFT_INPUTS.filter(({ field }) => !Number.isFinite(reading[field]));
  const draftsOutsideTable = findDraftsOutsideTable(vessel, reading);
  const drafts = missingDrafts.length === 0 ? correctDrafts(vessel, reading, options) : null;
  const hydrostatics =
    drafts && draftsOutsideTable.length === 0
      ? calculateHydrostatics(vessel, reading, drafts, options)
      : null;

  const deductibles = resolveDeductibles(vessel, reading, drafts?.trim ?? null);
  const totalDeductibles = sumTonnes(deductibles);

  let densityCorr = null;
  let dockDisplacement = null;
  let netDisplacement = null;
  if (hydrostatics && Number.isFinite(reading.dockDensity)) {
    const { correctedDisplacement } = hydrostatics;
    densityCorr = calculateDensityCorrection(
      correctedDisplacement,
      reading.dockDensity,
      vessel.tableDensity,
    );
    dockDisplacement = correctedDisplacement + densityCorr;
    if (totalDeductibles !== null) netDisplacement = dockDisplacement - totalDeductibles;
  }

  return {
    fwdPP: drafts?.fwdPP ?? null,
    midPP: drafts?.midPP ?? null,
    aftPP: drafts?.aftPP ?? null,
    trim: drafts?.trim ?? null,
    quarterMean: drafts?.quarterMean ?? null,
    displacement: hydrostatics?.atQuarterMean.displacement ?? null,
    corr1: hydrostatics?.corr1 ?? null,
    corr2: hydrostatics?.corr2 ?? null,
    densityCorr,
    totalDeductibles,
    netDisplacement,
    outOfRange: draftsOutsideTable.length > 0 || (drafts !== null && hydrostatics === null),
    drafts,
    hydrostatics,
    dockDisplacement,
    deductibles,
    draftsOutsideTable,
    missingInputs: findMissingInputs(reading, missingDrafts, deductibles),
  };
}

/** Returns the result of calculateWorking, or null while the reading has a missing input. */
export function calculateReading(vessel, reading, options) {
  const working = calculateWorking(vessel, reading, options);
  return working.missingInputs.length === 0 ? working : null;
}

/** Returns the MTC offset (m) that `allowReducedMtcSpan` would use, or null if it would not help. */
export function findAvailableMtcOffset(vessel, reading, options) {
  const working = calculateWorking(vessel, { ...reading, allowReducedMtcSpan: true }, options);
  return working.hydrostatics?.mtcPair.offset ?? null;
}
