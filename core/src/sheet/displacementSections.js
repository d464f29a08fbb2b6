import { DECIMALS } from '../numbers/formatting.js';
import { roundToDecimals } from '../numbers/rounding.js';
import { STANDARD_MTC_OFFSET } from '../survey/tableRange.js';
import { getLcfDirection } from '../table/describeLcf.js';
import {
  defineCorrectionLine,
  defineDensityLine,
  defineFineLengthLine,
  defineMtcLine,
  defineSignedLengthLine,
  defineTextLine,
  defineTpcLine,
  defineWeightLine,
} from './lineDefinitions.js';

const getTableValues = ({ working }) => working.hydrostatics?.atQuarterMean;
const getMtcPair = ({ working }) => working.hydrostatics?.mtcPair;
const getListCorrection = ({ working }) => working.hydrostatics?.listCorrection;
const hasReducedSpan = (column) => getMtcPair(column)?.offset < STANDARD_MTC_OFFSET;

function describeLcfSide(column) {
  const values = getTableValues(column);
  return values && getLcfDirection(roundToDecimals(values.lcf, DECIMALS.metres));
}

export function defineTableSection(columns) {
  const offsetLabel = columns.some(hasReducedSpan) ? 'span' : `${STANDARD_MTC_OFFSET} m`;
  return {
    title: 'Hydrostatic table at the quarter mean',
    lines: [
      defineTpcLine('tpc', 'TPC', (column) => getTableValues(column)?.tpc),
      defineSignedLengthLine('lcf', 'LCF from amidships', (column) => getTableValues(column)?.lcf),
      defineTextLine('lcf-direction', 'LCF lies', describeLcfSide),
      defineFineLengthLine(
        'mtc-offset',
        'MTC span each way, shortened by choice',
        (column) => getMtcPair(column)?.offset,
        { isVisible: hasReducedSpan },
      ),
      defineMtcLine(
        'mtc-above',
        `MTC at QM + ${offsetLabel}`,
        (column) => getMtcPair(column)?.above.mtc,
      ),
      defineMtcLine(
        'mtc-below',
        `MTC at QM − ${offsetLabel}`,
        (column) => getMtcPair(column)?.below.mtc,
      ),
      defineMtcLine(
        'mtc-difference',
        'MTC difference over 1 m',
        (column) => getMtcPair(column)?.difference,
      ),
    ],
  };
}

const withListCorrection = { isVisible: ({ options }) => options.applyListCorrection };

export const DISPLACEMENT_SECTION = {
  title: 'Displacement',
  lines: [
    defineWeightLine('displacement', 'Displacement at QM', ({ working }) => working.displacement),
    defineCorrectionLine('corr1', 'First trim correction', ({ working }) => working.corr1),
    defineCorrectionLine('corr2', 'Second trim correction', ({ working }) => working.corr2),
    defineTpcLine(
      'tpc-port',
      'TPC at midships port',
      (column) => getListCorrection(column)?.port.tpc,
      withListCorrection,
    ),
    defineTpcLine(
      'tpc-starboard',
      'TPC at midships starboard',
      (column) => getListCorrection(column)?.starboard.tpc,
      withListCorrection,
    ),
    defineCorrectionLine(
      'list-correction',
      'List correction',
      (column) => getListCorrection(column)?.tonnes,
      withListCorrection,
    ),
    defineWeightLine(
      'corrected-displacement',
      'Corrected displacement',
      ({ working }) => working.hydrostatics?.correctedDisplacement,
      { isTotal: true },
    ),
    defineDensityLine('dock-density', 'Dock density', ({ reading }) => reading.dockDensity),
    defineCorrectionLine(
      'density-correction',
      'Density correction',
      ({ working }) => working.densityCorr,
    ),
    defineWeightLine(
      'dock-displacement',
      'Displacement in dock water',
      ({ working }) => working.dockDisplacement,
      { isTotal: true },
    ),
  ],
};
