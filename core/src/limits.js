/** Accepted range of each numeric input. The schemas and the input fields both read it. */
export const RANGES = {
  draft: { min: 0, max: 30, unit: 'm' },
  density: { min: 0.99, max: 1.04, unit: 't/m³', decimals: 3 },
  tonnes: { min: 0, max: 1_000_000, unit: 't' },
  lbp: { min: 0, max: 500, unit: 'm', isMinExclusive: true },
  breadth: { min: 0, max: 100, unit: 'm', isMinExclusive: true },
  markDistance: { min: -500, max: 500, unit: 'm' },
  keelThickness: { min: 3, max: 100, unit: 'mm' },
  tableDraft: { min: 0, max: 40, unit: 'm' },
  tpc: { min: 0, max: 1000, unit: 't/cm', isMinExclusive: true },
  lcf: { min: -500, max: 500, unit: 'm' },
  mtc: { min: 0, max: 100_000, unit: 't·m/cm', isMinExclusive: true },
  volume: { min: 0, max: 100_000, unit: 'm³' },
  sounding: { min: 0, max: 50, unit: 'm' },
  trim: { min: -20, max: 20, unit: 'm' },
};

/** Size limits, each set above real use. */
export const LIMITS = {
  tableRows: 5000,
  tanks: 100,
  calibrationSoundings: 5000,
  calibrationTrims: 25,
  deductibles: 200,
  nameLength: 200,
  remarksLength: 20_000,
  signaturePoints: 20_000,
  logoLength: 400_000,
  surveyFileBytes: 10_000_000,
  backupFileBytes: 200_000_000,
  tableFileBytes: 5_000_000,
};

export function isInRange(value, { min, max, isMinExclusive = false }) {
  return (isMinExclusive ? value > min : value >= min) && value <= max;
}
