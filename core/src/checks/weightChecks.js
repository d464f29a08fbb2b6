import { formatNumber, formatTonnes } from '../numbers/formatting.js';
import { PHASES } from '../survey/calculateSurvey.js';
import { CONSUMABLE_NAMES, FUEL_NAMES } from '../survey/deductibles.js';

/** The customary tolerance between a draft survey and the shore figure. */
const MAX_SHORE_DIFFERENCE_PERCENT = 0.5;

/** Constants are typically 2 to 5% of lightship. */
const MAX_CONSTANT_SHARE = 0.08;

/** Tolerance against a declared constant: a share of lightship, with a minimum in tonnes. */
const DECLARED_CONSTANT_SHARE = 0.015;
const MIN_DECLARED_CONSTANT_TOLERANCE = 30;

function findConstantAnomaly({ lightship, declaredConstant }, { tonnes, excess }) {
  if (tonnes < 0) return { text: 'less than nothing', tonnes: -tonnes };
  if (excess === null) {
    return tonnes > MAX_CONSTANT_SHARE * lightship
      ? { text: 'unusually large', tonnes: null }
      : null;
  }
  const tolerance = Math.max(MIN_DECLARED_CONSTANT_TOLERANCE, DECLARED_CONSTANT_SHARE * lightship);
  if (Math.abs(excess) <= tolerance) return null;
  return {
    text: `far from the declared ${formatTonnes(declaredConstant, 0)}`,
    tonnes: Math.abs(excess),
  };
}

export function checkConstant({ vessel, figures: { constant } }) {
  const anomaly = constant && findConstantAnomaly(vessel, constant);
  if (!anomaly) return [];
  return [
    {
      code: 'constant',
      phase: constant.phase,
      field: 'deductible-0',
      message:
        `The constant comes to ${formatTonnes(constant.tonnes, 0)}, ${anomaly.text}. ` +
        'Check the ballast and the lightship weight, and whether cargo was on board.',
      tonnes: anomaly.tonnes,
    },
  ];
}

export function checkShoreDifference({ figures: { shoreDifference } }) {
  const percent = Math.abs(shoreDifference?.percent ?? 0);
  if (percent <= MAX_SHORE_DIFFERENCE_PERCENT) return [];
  return [
    {
      code: 'shore',
      field: 'shoreFigure',
      message:
        `The survey is ${formatNumber(percent, 2)}% ${shoreDifference.tonnes > 0 ? 'over' : 'under'} ` +
        `the shore figure. Up to ${MAX_SHORE_DIFFERENCE_PERCENT}% is usual.`,
      tonnes: Math.abs(shoreDifference.tonnes),
    },
  ];
}

/** Returns the `phase`, `field` and `tonnes` of deductible `name` in each reading; 0 t if absent. */
function findDeductiblePair(workings, name) {
  return PHASES.map((phase) => {
    const { deductibles } = workings[phase];
    const index = deductibles.findIndex((deductible) => deductible.name === name);
    return { phase, field: `deductible-${index}`, tonnes: deductibles[index]?.tonnes ?? 0 };
  });
}

export function checkConsumables({ figures: { workings, cargo } }) {
  if (cargo === null) return [];
  return CONSUMABLE_NAMES.flatMap((name) => {
    const [initial, final] = findDeductiblePair(workings, name);
    const finding = { code: `consumable-${name}`, tonnes: Math.abs(final.tonnes - initial.tonnes) };
    const noun = name.toLowerCase();
    if (FUEL_NAMES.includes(name) && final.tonnes > initial.tonnes) {
      return {
        ...final,
        ...finding,
        message: `There is more ${noun} at the end than at the start. Did she take bunkers?`,
      };
    }
    const omitted = [initial, final].find(({ tonnes }) => tonnes === 0);
    if (!omitted || finding.tonnes === 0) return [];
    return {
      ...omitted,
      ...finding,
      message: `Only one of the surveys has any ${noun}. Was it left at 0?`,
    };
  });
}

export function checkNegativeNet({ working: { netDisplacement } }) {
  if (netDisplacement === null || netDisplacement > 0) return [];
  const message = 'The deductibles weigh more than the whole ship.';
  return [{ code: 'negative-net', field: 'deductible-0', message, tonnes: null }];
}

export function checkTankCapacities({ working }) {
  return working.deductibles.flatMap(({ tankContents }, index) =>
    (tankContents ?? [])
      .filter(
        ({ tank, entry, volume }) =>
          entry.mode === 'volume' && tank.capacity !== null && volume > tank.capacity,
      )
      .map(({ tank, entry, volume }) => ({
        code: `capacity-${tank.id}`,
        field: `deductible-${index}`,
        message: `${tank.name} holds more than its capacity.`,
        tonnes: entry.density === null ? null : (volume - tank.capacity) * entry.density,
      })),
  );
}
