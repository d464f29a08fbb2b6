import { roundToDecimals } from '@quartermean/core';

const SOUNDING_STEP = 0.05;
const TRIMS = [-1, 0, 1, 2, 3, 4];
const INTEGRATION_SLICES = 100;
/** Distance of the sounding pipe forward of the tank's aft bulkhead, in metres. */
const PIPE_OFFSET = 1;

/** Box-shaped tanks, in metres. */
const DOUBLE_BOTTOM = { length: 27, breadth: 12.5, height: 1.8 };
const FRESH_WATER_TANK = { length: 6, breadth: 5, height: 4 };

/** Volume in m³. With trim by the stern the liquid is shallower forward of the sounding pipe. */
function calculateVolume({ length, breadth, height }, sounding, slope) {
  const sliceLength = length / INTEGRATION_SLICES;
  let volume = 0;
  for (let index = 0; index < INTEGRATION_SLICES; index += 1) {
    const depth = sounding - ((index + 0.5) * sliceLength - PIPE_OFFSET) * slope;
    volume += Math.min(Math.max(depth, 0), height) * breadth * sliceLength;
  }
  return roundToDecimals(volume, 2);
}

function buildCalibration(shape, lbp) {
  // The table continues up the pipe until the tank is full at the largest trim.
  const maxSounding = shape.height + (shape.length * Math.max(...TRIMS)) / lbp;
  const soundings = Array.from({ length: Math.ceil(maxSounding / SOUNDING_STEP) + 1 }, (_, index) =>
    roundToDecimals(index * SOUNDING_STEP, 2),
  );
  const volumes = soundings.map((sounding) =>
    TRIMS.map((trim) => calculateVolume(shape, sounding, trim / lbp)),
  );
  return { soundings, trims: TRIMS, volumes };
}

function buildCalibratedTank(name, kind, shape, lbp) {
  const capacity = calculateVolume(shape, shape.height, 0);
  return { name, kind, capacity, calibration: buildCalibration(shape, lbp) };
}

function buildUncalibratedTank(name, capacity) {
  return { name, kind: 'ballast', capacity, calibration: null };
}

function mirrorTank(tank) {
  return ['P', 'S'].map((side) => ({ ...tank, name: `${tank.name} ${side}` }));
}

/** The tank list of an invented five-hold bulk carrier. */
export function buildDemoTanks(lbp) {
  const holdNumbers = [1, 2, 3, 4, 5];
  const tanks = [
    buildUncalibratedTank('Fore peak', 820),
    ...holdNumbers.flatMap((number) =>
      mirrorTank(buildCalibratedTank(`No. ${number} DB`, 'ballast', DOUBLE_BOTTOM, lbp)),
    ),
    ...holdNumbers.flatMap((number) => mirrorTank(buildUncalibratedTank(`No. ${number} TST`, 410))),
    buildUncalibratedTank('Aft peak', 260),
    ...mirrorTank(buildCalibratedTank('Fresh water', 'freshWater', FRESH_WATER_TANK, lbp)),
  ];
  return tanks.map((tank, index) => ({ id: `demo-tank-${index + 1}`, ...tank }));
}
