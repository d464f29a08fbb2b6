import { roundToDecimals } from '@quartermean/core';

const SEA_WATER_DENSITY = 1.025;
const INTEGRATION_SLICES = 200;

/**
 * Area, first moment and second moment about amidships of half a waterplane whose breadth is
 * B × (1 − ξ^fullness), where ξ runs from 0 at amidships to 1 at the perpendicular.
 */
function integrateHalfWaterplane({ lbp, breadth }, fullness) {
  const halfLength = lbp / 2;
  return {
    area: breadth * halfLength * (1 - 1 / (fullness + 1)),
    moment: breadth * halfLength ** 2 * (1 / 2 - 1 / (fullness + 2)),
    inertia: breadth * halfLength ** 3 * (1 / 3 - 1 / (fullness + 3)),
  };
}

/** The afterbody fills out faster than the forebody, so the LCF moves aft with draft. */
function calculateWaterplane(hull, draft) {
  const draftRatio = draft / hull.maxDraft;
  const fore = integrateHalfWaterplane(hull, 6 + 2.5 * draftRatio);
  const aft = integrateHalfWaterplane(hull, 2.8 + 2 * draftRatio + 11 * draftRatio ** 3);
  const area = fore.area + aft.area;
  const lcf = (fore.moment - aft.moment) / area;
  return { area, lcf, inertia: fore.inertia + aft.inertia - area * lcf ** 2 };
}

function calculateVolume(hull, draft) {
  const sliceHeight = draft / INTEGRATION_SLICES;
  let volume = 0;
  for (let index = 0; index < INTEGRATION_SLICES; index += 1) {
    volume += calculateWaterplane(hull, (index + 0.5) * sliceHeight).area * sliceHeight;
  }
  return volume;
}

/**
 * Builds a physically consistent hydrostatic table for an invented hull. Lengths are in metres.
 *
 * @param {{ lbp: number, breadth: number, minDraft: number, maxDraft: number, step: number }} hull
 */
export function buildHydrostaticRows(hull) {
  const rowCount = Math.round((hull.maxDraft - hull.minDraft) / hull.step) + 1;
  return Array.from({ length: rowCount }, (_, index) => {
    const draft = roundToDecimals(hull.minDraft + index * hull.step, 3);
    const { area, lcf, inertia } = calculateWaterplane(hull, draft);
    return {
      draft,
      displacement: roundToDecimals(calculateVolume(hull, draft) * SEA_WATER_DENSITY, 1),
      tpc: roundToDecimals((area * SEA_WATER_DENSITY) / 100, 2),
      lcf: roundToDecimals(lcf, 3),
      mtc: roundToDecimals((inertia * SEA_WATER_DENSITY) / (100 * hull.lbp), 1),
    };
  });
}
