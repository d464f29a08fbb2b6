import { defineWeightLine } from './lineDefinitions.js';

function filterByName({ working }, name) {
  return working.deductibles.filter((deductible) => deductible.name === name);
}

/** Aligns the columns' deductibles by name. A name that occurs twice gets two lines. */
function alignDeductibles(columns) {
  const names = new Set(
    columns.flatMap(({ working }) => working.deductibles.map(({ name }) => name)),
  );
  return [...names].flatMap((name) => {
    const lineCount = Math.max(...columns.map((column) => filterByName(column, name).length));
    return Array.from({ length: lineCount }, (_, occurrence) => ({ name, occurrence }));
  });
}

export function defineDeductibleSection(columns) {
  return {
    title: 'Deductibles',
    lines: [
      ...alignDeductibles(columns).map(({ name, occurrence }, index) =>
        defineWeightLine(
          `deductible-${index}`,
          name,
          (column) => filterByName(column, name)[occurrence]?.tonnes,
        ),
      ),
      defineWeightLine(
        'total-deductibles',
        'Total deductibles',
        ({ working }) => working.totalDeductibles,
        { isTotal: true },
      ),
      defineWeightLine(
        'net-displacement',
        'Net displacement',
        ({ working }) => working.netDisplacement,
        { isTotal: true },
      ),
    ],
  };
}
