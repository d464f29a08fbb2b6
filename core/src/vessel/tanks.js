/** `label` is also the name of the standard deductible that tanks of this kind add up to. */
export const TANK_KINDS = {
  ballast: { label: 'Ballast', defaultDensity: null, firstName: 'WBT 1 P' },
  freshWater: { label: 'Fresh water', defaultDensity: 1, firstName: 'FWT 1 P' },
};

/**
 * Continues a tank naming sequence. Returns '' if `previousName` has no side and no number.
 *
 * @example suggestNextTankName('WBT 1 P') // 'WBT 1 S'
 * @example suggestNextTankName('WBT 1 S') // 'WBT 2 P'
 */
export function suggestNextTankName(previousName) {
  if (/[\s\d]P$/.test(previousName)) return previousName.replace(/P$/, 'S');
  if (!/\d/.test(previousName)) return '';
  return previousName.replace(/\d+/, (digits) => Number(digits) + 1).replace(/([\s\d])S$/, '$1P');
}
