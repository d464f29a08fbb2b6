import { chooseColumns, InputError } from '@quartermean/core';
import { readColumnSamples } from './columnSamples.js';
import { WIDE_VIEW } from './formatReading.js';

/** Six rows outvote one misread row. The larger sample is read only if they settle nothing. */
const SAMPLINGS = [
  { rowCount: 6, views: [{}] },
  { rowCount: 11, views: [{}, WIDE_VIEW] },
];

/** Physics cannot tell these from a moulded displacement or an LCB that stands alone. */
const NAMES_WITH_LOOKALIKES = ['displacement', 'lcf'];

/** Runs core's column choice. If that fails, it runs without the headers, which may be misread. */
function chooseFromSamples(samples, lbp) {
  const byHeaders = chooseColumns(samples, { lbp });
  if (byHeaders.status !== 'missing') return byHeaders;

  const byValues = chooseColumns(
    samples.map((sample) => ({ ...sample, header: '' })),
    { lbp },
  );
  if (!byValues.columnChoice) return byHeaders;
  const guessedNames = byHeaders.unresolved.filter((name) => NAMES_WITH_LOOKALIKES.includes(name));
  return { ...byValues, unresolved: [...byValues.unresolved, ...guessedNames] };
}

/** Takes an ambiguous mark as a thousands separator. A space between digits can read as a point. */
function assumeGroupSeparator(sample) {
  if (!sample.isAmbiguous) return sample;
  const scaleValue = (value) => value && Math.round(value * 10 ** sample.decimals);
  return { ...sample, values: sample.values.map(scaleValue), decimals: 0 };
}

function chooseInterpretation(samples, lbp) {
  const results = [samples, samples.map(assumeGroupSeparator)].map((variant) => ({
    ...chooseFromSamples(variant, lbp),
    samples: variant,
  }));
  return results.find(({ columnChoice }) => columnChoice) ?? results[0];
}

function acceptChoice(columnChoice, samples) {
  if (Math.max(...Object.values(columnChoice)) >= samples.length) {
    throw new InputError(`The page has only ${samples.length} columns to choose from.`);
  }
  return { status: 'chosen', columnChoice, unresolved: [] };
}

/**
 * Identifies the five columns from a few rows, so that the others need not be read in full. A
 * `columnChoice` made by the user is taken as it is.
 *
 * @returns the results of readColumnSamples and of core's chooseColumns, merged
 */
export async function identifyColumns(page, { grid, lbp, columnChoice }, ocr) {
  let result;
  for (const sampling of SAMPLINGS) {
    const { samples, groupSeparator } = await readColumnSamples(page, grid, sampling, ocr);
    const choice = columnChoice
      ? acceptChoice(columnChoice, samples)
      : chooseInterpretation(samples, lbp);
    result = { samples, groupSeparator, ...choice };
    if (result.status === 'chosen') break;
  }
  return result;
}
