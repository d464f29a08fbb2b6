import { memoizeByIdentity } from '../memoize.js';
import { DECIMALS, formatTonnes } from '../numbers/formatting.js';
import { roundToDecimals } from '../numbers/rounding.js';
import { calculateReading, calculateWorking } from './calculateReading.js';

export const PHASES = ['initial', 'final'];
export const PHASE_LABELS = { initial: 'Initial', final: 'Final' };

/** A single reading gives the constant only if its net exceeds lightship by at most this share. */
const EMPTY_SHIP_MARGIN = 0.25;

const roundTonnes = (tonnes) => roundToDecimals(tonnes, DECIMALS.tonnes);

/** Cargo (t), + when loaded: the difference of the two net displacements as displayed. */
export function calculateCargo(initialNet, finalNet) {
  if (initialNet === null || finalNet === null) return null;
  return roundTonnes(roundTonnes(finalNet) - roundTonnes(initialNet));
}

/** Returns 'loaded', 'discharged', or null for zero or unknown cargo. */
export function getCargoDirection(cargo) {
  if (!cargo) return null;
  return cargo > 0 ? 'loaded' : 'discharged';
}

/** Formats the unsigned weight; getCargoDirection gives the word that goes with it. */
export function formatCargoWeight(cargo) {
  return formatTonnes(cargo === null ? null : Math.abs(cargo));
}

/** @example describeCargo(-20000) // '20000.000 t discharged' */
export function describeCargo(cargo) {
  return [formatCargoWeight(cargo), getCargoDirection(cargo)].filter(Boolean).join(' ');
}

function deriveStatus({ initial, final }) {
  if (initial.netDisplacement === null) return 'draft';
  return final.netDisplacement === null ? 'initialDone' : 'complete';
}

/** Survey figure minus shore figure, in tonnes and as a percentage of the shore figure. */
function calculateShoreDifference(cargo, shoreFigure) {
  if (cargo === null || !shoreFigure) return null;
  const tonnes = roundTonnes(Math.abs(cargo) - shoreFigure);
  return { tonnes, percent: (100 * tonnes) / shoreFigure };
}

/** Constant (t) = net displacement of the lighter reading − lightship. */
function calculateConstant({ lightship, declaredConstant }, workings) {
  const getNet = (phase) => workings[phase].netDisplacement;
  const workedPhases = PHASES.filter((phase) => getNet(phase) !== null);
  if (!lightship || workedPhases.length === 0) return null;

  const [phase] = workedPhases.sort((first, second) => getNet(first) - getNet(second));
  const tonnes = roundTonnes(getNet(phase) - lightship);
  if (workedPhases.length === 1 && tonnes > EMPTY_SHIP_MARGIN * lightship) return null;
  return { phase, tonnes, excess: declaredConstant == null ? null : tonnes - declaredConstant };
}

/** Returns every figure derived from a survey. */
export const calculateSurvey = memoizeByIdentity((survey) => {
  const { vesselSnapshot: vessel, options } = survey;
  const workings = {
    initial: calculateWorking(vessel, survey.initial, options),
    final: calculateWorking(vessel, survey.final, options),
  };
  const cargo = calculateCargo(workings.initial.netDisplacement, workings.final.netDisplacement);
  return {
    workings,
    status: deriveStatus(workings),
    cargo,
    shoreDifference: calculateShoreDifference(cargo, survey.shoreFigure),
    constant: calculateConstant(vessel, workings),
  };
});

/** Returns the inputs and the working of one reading. */
export function getReadingContext(survey, phase) {
  return {
    vessel: survey.vesselSnapshot,
    reading: survey[phase],
    working: calculateSurvey(survey).workings[phase],
    options: survey.options,
  };
}

/** Returns a copy of `survey` with `status` and both `result` fields recalculated. */
export function recalculateSurvey(survey) {
  const recalculateReading = (reading) => ({
    ...reading,
    result: calculateReading(survey.vesselSnapshot, reading, survey.options),
  });
  return {
    ...survey,
    status: calculateSurvey(survey).status,
    initial: recalculateReading(survey.initial),
    final: recalculateReading(survey.final),
  };
}
