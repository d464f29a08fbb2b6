import { formatNumber } from '../numbers/formatting.js';
import { describeList, describeSag, describeTrim } from '../sheet/describeAttitude.js';
import { calculateListCorrection } from '../survey/hydrostatics.js';
import { STATIONS } from '../vessel/marks.js';

/** The limit in the UN ECE draught survey code, in degrees. */
const MAX_LIST = 0.5;

/** Metres by which swell can move an end's port-starboard difference off what the list explains. */
const END_DIFFERENCE_TOLERANCE = 0.15;

/** The end marks lie near the centreline, so a real list shows mostly at midships. In metres. */
const MIDSHIPS_DIFFERENCE_TOLERANCE = 0.5;

/** Hog or sag above LBP / 800 is rare; 0.12 m allows for reading error on short ships. */
const MAX_SAG_PER_LBP = 1 / 800;
const MIN_SAG_LIMIT = 0.12;

/** A smaller trim, in metres, is even keel within reading error. */
const MIN_HEAD_TRIM = 0.01;

const QUARTER_MEAN_WEIGHTS = { fwd: 1 / 8, mid: 6 / 8, aft: 1 / 8 };

/** Tonnes that an error of `metres` in one station's mean is worth; null outside the table. */
function convertToTonnes({ hydrostatics }, stationKey, metres) {
  if (!hydrostatics) return null;
  return QUARTER_MEAN_WEIGHTS[stationKey] * Math.abs(metres) * 100 * hydrostatics.atQuarterMean.tpc;
}

export function checkList({ vessel, reading, working }) {
  const { listAngle } = working.drafts;
  if (listAngle === null || Math.abs(listAngle) <= MAX_LIST) return [];
  return [
    {
      code: 'list',
      field: 'midP',
      message: `She lists ${describeList(listAngle)}. The UN ECE code allows ${MAX_LIST}°.`,
      tonnes: calculateListCorrection(vessel, reading)?.tonnes ?? null,
    },
  ];
}

/** Returns, for each station, the part of its port-starboard difference that a list cannot explain. */
function calculateUnexplainedDifferences([fwd, mid, aft]) {
  const calculateEndExcess = (end) => Math.max(end - Math.max(mid, 0), Math.min(mid, 0) - end);
  const midExcess = Math.abs(mid) - Math.max(Math.abs(fwd), Math.abs(aft));
  return [calculateEndExcess(fwd), midExcess, calculateEndExcess(aft)];
}

export function checkSideDifferences({ reading, working }) {
  const differences = STATIONS.map(
    ({ portField, starboardField }) => reading[portField] - reading[starboardField],
  );
  const excesses = calculateUnexplainedDifferences(differences);
  return STATIONS.flatMap(({ key, label, portField }, index) => {
    const tolerance = key === 'mid' ? MIDSHIPS_DIFFERENCE_TOLERANCE : END_DIFFERENCE_TOLERANCE;
    if (excesses[index] <= tolerance) return [];
    return {
      code: `sides-${key}`,
      field: portField,
      message:
        `${label} port and starboard differ by ${formatNumber(Math.abs(differences[index]), 2)} m, ` +
        'which the other marks do not bear out. Was a mark misread?',
      tonnes: convertToTonnes(working, key, excesses[index] / 2),
    };
  });
}

export function checkSag({ vessel, working }) {
  const { sag } = working.drafts;
  if (Math.abs(sag) <= Math.max(MIN_SAG_LIMIT, vessel.lbp * MAX_SAG_PER_LBP)) return [];
  return [
    {
      code: 'sag',
      field: 'midP',
      message: `${describeSag(sag)} is unlikely on a ship of this length. Was a metre mark misread?`,
      tonnes: convertToTonnes(working, 'mid', sag),
    },
  ];
}

export function checkHeadTrim({ working }) {
  if (working.trim > -MIN_HEAD_TRIM) return [];
  return [
    {
      code: 'head-trim',
      field: 'fwdP',
      message:
        `She is trimmed ${describeTrim(working.trim)}. Check that forward and aft are not ` +
        'swapped; tank soundings are less reliable at this trim.',
      // Swapping the ends reverses the first trim correction.
      tonnes: working.corr1 === null ? null : 2 * Math.abs(working.corr1),
    },
  ];
}
