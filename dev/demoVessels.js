import { vesselSchema } from '@quartermean/core';
import { buildDemoTanks } from './demoTanks.js';
import { buildHydrostaticRows } from './hullModel.js';

const COASTER_HULL = { lbp: 84.9, breadth: 13.6, minDraft: 1.5, maxDraft: 6.5, step: 0.1 };
const HANDYSIZE_HULL = { lbp: 172, breadth: 28.4, minDraft: 2, maxDraft: 11.5, step: 0.05 };
const PANAMAX_HULL = { lbp: 217, breadth: 32.26, minDraft: 2, maxDraft: 15.5, step: 0.01 };

function buildVessel(hull, particulars) {
  return vesselSchema.parse({
    lbp: hull.lbp,
    breadth: hull.breadth,
    tableDensity: 1.025,
    rows: buildHydrostaticRows(hull),
    ...particulars,
  });
}

/**
 * An invented coaster, Handysize and Panamax. Their IMO numbers pass the check digit and start
 * with 4, outside the series that ships are numbered in.
 */
export const DEMO_VESSELS = [
  buildVessel(COASTER_HULL, {
    id: '6f1c2a40-3b7e-4d15-9a62-0c8e5d4b7a01',
    imo: '4000010',
    name: 'Saltmarsh Trader',
    marks: { fwdDist: 1.2, midDist: 0, aftDist: 2.4 },
    lightship: 1290,
    declaredConstant: 45,
  }),
  buildVessel(HANDYSIZE_HULL, {
    id: '6f1c2a40-3b7e-4d15-9a62-0c8e5d4b7a02',
    imo: '4000022',
    name: 'Amber Meridian',
    marks: { fwdDist: 2.25, midDist: 0.6, aftDist: 7.8 },
    lightship: 8150,
    declaredConstant: 210,
    tanks: buildDemoTanks(HANDYSIZE_HULL.lbp),
  }),
  buildVessel(PANAMAX_HULL, {
    id: '6f1c2a40-3b7e-4d15-9a62-0c8e5d4b7a03',
    imo: '4000034',
    name: 'Austral Lodestar',
    marks: { fwdDist: 1.8, midDist: 0.85, aftDist: 10.4 },
    marks2: { fwdDist: 0.6, midDist: 0.85, aftDist: -1.5 },
    marks2FromDraft: 11,
    lightship: 11400,
    declaredConstant: 320,
  }),
];
