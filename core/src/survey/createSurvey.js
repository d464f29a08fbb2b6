import { STANDARD_DEDUCTIBLE_NAMES } from './deductibles.js';
import { surveySchema } from './surveySchema.js';

/**
 * Creates an empty survey of `vessel`. `fields` holds `id`, `date` and any remembered details.
 * The standard deductibles start at 0; the drafts and the dock density start empty.
 */
export function createSurvey({ vessel, timestamp, ...fields }) {
  const emptyReading = {
    deductibles: STANDARD_DEDUCTIBLE_NAMES.map((name) => ({ name, tonnes: 0 })),
  };
  return surveySchema.parse({
    vesselId: vessel.id,
    vesselSnapshot: vessel,
    initial: emptyReading,
    final: emptyReading,
    createdAt: timestamp,
    updatedAt: timestamp,
    ...fields,
  });
}
