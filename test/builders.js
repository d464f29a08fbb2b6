import { createSurvey, recalculateSurvey, vesselSchema } from '@quartermean/core';

const TIMESTAMP = '2027-01-08T10:00:00.000Z';

export const SIGNATURE = {
  strokes: [
    [
      [10, 60],
      [40, 10],
      [70, 70],
      [130, 30],
    ],
  ],
};

/** A box-shaped hull: 2,000 t per metre, LCF amidships and constant MTC, so trim changes nothing. */
export function buildBoxRows(drafts = [4, 5, 6, 7, 8, 9, 10]) {
  return drafts.map((draft) => ({ draft, displacement: draft * 2000, tpc: 20, lcf: 0, mtc: 150 }));
}

export function buildVessel(overrides) {
  return vesselSchema.parse({
    id: '00000000-0000-4000-8000-000000000001',
    imo: '1000019',
    name: 'Test Carrier',
    lbp: 180,
    tableDensity: 1.025,
    marks: { fwdDist: 2, midDist: 0, aftDist: 3 },
    rows: buildBoxRows(),
    updatedAt: TIMESTAMP,
    ...overrides,
  });
}

/** An upright reading in water of table density. `mid` and `aft` default to `fwd`. */
export function buildReading({ fwd, mid = fwd, aft = fwd, ...overrides }) {
  const drafts = { fwdP: fwd, fwdS: fwd, midP: mid, midS: mid, aftP: aft, aftS: aft };
  return { ...drafts, dockDensity: 1.025, deductibles: [], ...overrides };
}

export function buildSurvey({ vessel = buildVessel(), initial, final, ...overrides } = {}) {
  const id = '00000000-0000-4000-8000-000000000002';
  const survey = createSurvey({ id, vessel, date: '2027-01-08', timestamp: TIMESTAMP });
  return recalculateSurvey({
    ...survey,
    initial: { ...survey.initial, ...initial },
    final: { ...survey.final, ...final },
    ...overrides,
  });
}

/** A complete survey of the box-shaped hull: 11,000 t to 18,000 t. */
export function buildCompleteSurvey(overrides) {
  return buildSurvey({
    initial: buildReading({ fwd: 5.5 }),
    final: buildReading({ fwd: 9 }),
    ...overrides,
  });
}
