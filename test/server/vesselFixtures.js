import { isValidImo, roundToDecimals } from '@quartermean/core';
import { buildHydrostaticRows } from '../../dev/hullModel.js';

const FIRST_SERIAL_NUMBER = 410_000;
const DIGITS = [...'0123456789'];

let imoCount = 0;

/** Returns a valid IMO number that no earlier call in this process has returned. */
export function createImo() {
  const serialNumber = FIRST_SERIAL_NUMBER + imoCount;
  imoCount += 1;
  return DIGITS.map((digit) => `${serialNumber}${digit}`).find(isValidImo);
}

export function buildRows(rowCount, step = 0.01) {
  const minDraft = 2;
  const maxDraft = minDraft + (rowCount - 1) * step;
  return buildHydrostaticRows({ lbp: 180, breadth: 30, minDraft, maxDraft, step });
}

/** A vessel with a new IMO number and only the fields of the original data model. */
export function buildVessel(overrides = {}) {
  return {
    id: '0b9d6f0e-6c1a-4f43-8a57-3f1e2d4c5b6a',
    imo: createImo(),
    name: 'Test Carrier',
    lbp: 180,
    tableDensity: 1.025,
    marks: { fwdDist: 2, midDist: 0, aftDist: 3 },
    marks2: null,
    marks2FromDraft: null,
    rows: buildRows(3, 4),
    source: 'local',
    publishedAt: null,
    updatedAt: '2020-01-01T00:00:00.000Z',
    ...overrides,
  };
}

/** Ballast tanks with soundings at 1 cm steps and volumes to 0.01 m³. */
export function buildTanks({ tankCount, soundingCount, trimCount }) {
  const soundings = Array.from({ length: soundingCount }, (_, index) => index / 100);
  const trims = Array.from({ length: trimCount }, (_, index) => index / 2);
  const volumes = soundings.map((sounding) =>
    trims.map((trim) => roundToDecimals(sounding * (613.7 - trim), 2)),
  );
  return Array.from({ length: tankCount }, (_, index) => ({
    id: `tank-${index}`,
    name: `No. ${index + 1} WBT`,
    kind: 'ballast',
    capacity: null,
    calibration: { soundings, trims, volumes },
  }));
}
