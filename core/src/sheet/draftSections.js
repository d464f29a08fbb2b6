import { formatDateTime } from '../formatDate.js';
import { getKeelThickness } from '../survey/drafts.js';
import { MARK_SET_LABELS, STATIONS } from '../vessel/marks.js';
import { describeList, describeSag } from './describeAttitude.js';
import {
  defineFineLengthLine,
  defineLengthLine,
  defineSignedLengthLine,
  defineTextLine,
} from './lineDefinitions.js';

function describeMarkSets({ vessel, reading, working }) {
  if (!vessel.marks2 || !working.drafts) return null;
  const { markSets } = working.drafts;
  if (STATIONS.every(({ key }) => reading.markSets[key] === null)) {
    return MARK_SET_LABELS[markSets.mid];
  }
  return STATIONS.map(({ key }) => {
    const suffix = reading.markSets[key] === null ? '' : ' (chosen)';
    return `${key}: ${MARK_SET_LABELS[markSets[key]].toLowerCase()}${suffix}`;
  }).join(', ');
}

const conditionsSection = {
  title: 'Conditions',
  lines: [
    defineTextLine('date-time', 'Date and time', ({ reading }) => formatDateTime(reading)),
    defineTextLine('sea-state', 'Sea state', ({ reading }) => reading.seaState),
  ],
};

const readingsSection = {
  title: 'Drafts at the marks',
  lines: STATIONS.flatMap(({ key, label, portField, starboardField }) => [
    defineLengthLine(`${key}-port`, `${label} port`, ({ reading }) => reading[portField]),
    defineLengthLine(
      `${key}-starboard`,
      `${label} starboard`,
      ({ reading }) => reading[starboardField],
    ),
    defineLengthLine(`${key}-mean`, `${label} mean`, ({ working }) => working.drafts?.means[key], {
      isTotal: true,
    }),
  ]),
};

const correctionsSection = {
  title: 'Corrections to the perpendiculars',
  lines: [
    defineTextLine('mark-set', 'Marks read', describeMarkSets),
    defineTextLine('rounding', 'Means and corrections', ({ options }) =>
      options.roundToMillimetre ? 'rounded to 1 mm' : null,
    ),
    ...STATIONS.map(({ key, label, distanceField, positive, reference }) =>
      defineSignedLengthLine(
        `${key}-distance`,
        `${label} mark, + ${positive} of ${reference}`,
        ({ working }) => working.drafts?.marks[distanceField],
      ),
    ),
    defineLengthLine(
      'length-between-marks',
      'Length between marks',
      ({ working }) => working.drafts?.lengthBetweenMarks,
    ),
    defineSignedLengthLine(
      'apparent-trim',
      'Apparent trim',
      ({ working }) => working.drafts?.apparentTrim,
    ),
    ...STATIONS.map(({ key, label }) =>
      defineSignedLengthLine(
        `${key}-correction`,
        `${label} correction`,
        ({ working }) => working.drafts?.corrections[key],
      ),
    ),
    defineFineLengthLine('keel', 'Keel plate', ({ vessel }) => -getKeelThickness(vessel), {
      isVisible: ({ vessel }) => getKeelThickness(vessel) > 0,
    }),
  ],
};

const correctedDraftsSection = {
  title: 'Corrected drafts',
  lines: [
    defineLengthLine('fwd-pp', 'Forward, at FP', ({ working }) => working.fwdPP),
    defineLengthLine('mid-pp', 'Midships', ({ working }) => working.midPP),
    defineLengthLine('aft-pp', 'Aft, at AP', ({ working }) => working.aftPP),
    defineSignedLengthLine('trim', 'Trim, + by the stern', ({ working }) => working.trim),
    defineTextLine(
      'sag',
      'Hog or sag',
      ({ working }) => working.drafts && describeSag(working.drafts.sag),
    ),
    defineTextLine('list', 'List', ({ working }) =>
      working.drafts?.listAngle == null ? null : describeList(working.drafts.listAngle),
    ),
    defineFineLengthLine(
      'quarter-mean',
      'Quarter mean (QM)',
      ({ working }) => working.quarterMean,
      { isTotal: true },
    ),
  ],
};

export const DRAFT_SECTIONS = [
  conditionsSection,
  readingsSection,
  correctionsSection,
  correctedDraftsSection,
];
