import { TANK_KINDS } from '@quartermean/core';
import { replaceItem } from './arrays.js';

/** Makes the deductible of `kind` the sum of its tanks, or a typed total again. */
export function setTankMode(deductibles, kind, isEnabled) {
  if (!isEnabled)
    return deductibles.map((item) =>
      item.tankKind === kind ? { name: item.name, tonnes: item.tonnes } : item,
    );
  const name = TANK_KINDS[kind].label;
  const index = deductibles.findIndex((item) => item.name === name);
  if (index < 0) return [...deductibles, { name, tonnes: 0, tankKind: kind }];
  return replaceItem(deductibles, index, { ...deductibles[index], tankKind: kind });
}

/** Returns the field name of the first typed deductible after `index`, or null. */
export function findDeductibleFieldAfter(deductibles, index) {
  const nextIndex = deductibles.findIndex(
    ({ tankKind }, itemIndex) => itemIndex > index && !tankKind,
  );
  return nextIndex < 0 ? null : `deductible-${nextIndex}`;
}
