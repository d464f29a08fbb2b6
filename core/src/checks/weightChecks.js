import { formatNumber, formatTonnes } from '../numbers/formatting.js';
import { FUEL_NAMES } from '../survey/deductibles.js';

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

export function checkFuelIncrease({ figures: { workings } }) {
  return workings.final.deductibles.flatMap(({ name, tonnes }, index) => {
    const initialTonnes = workings.initial.deductibles.find((item) => item.name === name)?.tonnes;
    if (!FUEL_NAMES.includes(name) || tonnes === null || initialTonnes == null) return [];
    if (tonnes <= initialTonnes) return [];
    return {
      code: `fuel-${index}`,
      phase: 'final',
      field: `deductible-${index}`,
      message: `There is more ${name.toLowerCase()} at the end than at the start. Did she take bunkers?`,
      tonnes: tonnes - initialTonnes,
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
