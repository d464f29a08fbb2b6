import { buildDemoTanks } from '../../dev/demoTanks.js';
import { SIGNATURE, buildVessel } from '../../test/builders.js';
import { buildRealLoading, getPublishedCase } from '../../test/publishedSurveys.js';

const { vessel, reading } = getPublishedCase('post-panamax-initial');
const tanks = buildDemoTanks(vessel.lbp);

export const LONG_VESSEL_NAME =
  'Magnificent Endeavour of the Southern Ocean and Adjacent Seas XXVIII';

const otherDeductibles = Array.from({ length: 40 }, (_, index) => ({
  name: `Item ${index + 1}${index % 9 === 0 ? ', lashing gear and dunnage landed for repair and returned before sailing' : ''}`,
  tonnes: index + 0.5,
}));

/** Long names, six-figure tonnages, 40 deductibles, tanks, findings and very long remarks. */
export const EXTREME_SURVEY = buildRealLoading({
  vessel: buildVessel({
    ...vessel,
    name: LONG_VESSEL_NAME,
    breadth: 38,
    lightship: 14700,
    declaredConstant: 300,
    keelThicknessMm: 19,
    tanks,
  }),
  initial: {
    ...reading,
    date: '2027-01-05',
    time: '06:40',
    seaState: 'Slight swell from the south-west, 0.2 m',
    markSets: { fwd: null, mid: 2, aft: null },
    deductibles: [
      { name: 'Ballast', tonnes: 0, tankKind: 'ballast' },
      ...reading.deductibles.slice(1),
      ...otherDeductibles,
    ],
    tankEntries: tanks.map(({ id }) => ({
      tankId: id,
      mode: 'full',
      value: null,
      density: 1.0215,
    })),
  },
  options: { roundToMillimetre: true, applyListCorrection: true },
  cargoName: 'Steam coal in bulk',
  shoreFigure: 100000,
  port: 'Puerto General San Martín, Terminal 6, North Berth',
  surveyor: 'Attending Surveyor',
  company: 'An Independent Marine Survey and Cargo Superintendence Company Limited',
  signatoryRank: 'Chief Officer',
  remarks: Array.from(
    { length: 60 },
    (_, index) =>
      `Remark ${index + 1}. ${'Drafts were read from a launch in a LOW SWELL. '.repeat(1 + (index % 6))}`,
  ).join('\n'),
  signatures: { vessel: SIGNATURE, surveyor: null },
});
