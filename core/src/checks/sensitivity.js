import { getReadingContext } from '../survey/calculateSurvey.js';

/** Tonnes that 1 cm of draft and 0.001 t/m³ of density are worth, or null without a displacement. */
export function calculateSensitivity(survey, phase) {
  const { vessel, reading, working } = getReadingContext(survey, phase);
  if (working.dockDisplacement === null) return null;
  const { atQuarterMean, correctedDisplacement } = working.hydrostatics;
  return {
    perCentimetre: (atQuarterMean.tpc * reading.dockDensity) / vessel.tableDensity,
    perDensityPoint: (correctedDisplacement * 0.001) / vessel.tableDensity,
  };
}
