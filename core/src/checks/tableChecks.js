import { memoizeByIdentity } from '../memoize.js';
import { formatExactNumber, formatNumber } from '../numbers/formatting.js';
import { calculateWorking } from '../survey/calculateReading.js';
import { PHASES } from '../survey/calculateSurvey.js';
import { listSourceRows } from '../survey/hydrostatics.js';
import { HYDRO_COLUMNS } from '../table/columns.js';
import { reinterpretLcf, suggestConventionOfRows } from '../table/reinterpretLcf.js';
import { auditTable } from '../tableImport/index.js';

const MAX_INTERPOLATION_ERROR_TONNES = 1;

/** auditTable for a saved, immutable table. */
export const getTableDoubts = memoizeByIdentity(auditTable);

/** Returns the audit's doubts on the rows that `working` read. */
export function findDoubtsInUse(vessel, { hydrostatics }) {
  if (!hydrostatics) return [];
  const sourceDrafts = listSourceRows(hydrostatics).map(({ draft }) => draft);
  return getTableDoubts(vessel.rows).filter(({ draft }) => sourceDrafts.includes(draft));
}

/** Change in corrected displacement (t) if the table were `rows`, or null if it is undefined. */
function calculateTableEffect({ vessel, reading, working, options }, rows) {
  const { hydrostatics } = calculateWorking({ ...vessel, rows }, reading, options);
  if (!hydrostatics || !working.hydrostatics) return null;
  return hydrostatics.correctedDisplacement - working.hydrostatics.correctedDisplacement;
}

export function checkDoubtedRows(context) {
  const { vessel, working } = context;
  return findDoubtsInUse(vessel, working).map(({ draft, column, suggested }) => {
    const correctedRows = vessel.rows.map((row) =>
      row.draft === draft ? { ...row, [column]: suggested } : row,
    );
    const effect = calculateTableEffect(context, correctedRows);
    return {
      code: `doubted-${column}-${draft}`,
      field: 'table',
      draft,
      message:
        `This result rests on a doubted table row: ${HYDRO_COLUMNS[column].label} at ` +
        `${formatExactNumber(draft, 2)} m may be ${formatExactNumber(suggested)}.`,
      tonnes: effect === null ? null : Math.abs(effect),
    };
  });
}

/** Linear interpolation errs by ½ × Δ″ × (QM − lower) × (upper − QM), with Δ″ = 100 × dTPC/dT. */
export function checkRowSpacing({ working }) {
  const [lower, upper] = working.hydrostatics?.atQuarterMean.sourceRows ?? [];
  if (!upper) return [];
  const step = upper.draft - lower.draft;
  const curvature = (100 * Math.abs(upper.tpc - lower.tpc)) / step;
  const tonnes =
    (curvature * (working.quarterMean - lower.draft) * (upper.draft - working.quarterMean)) / 2;
  if (tonnes <= MAX_INTERPOLATION_ERROR_TONNES) return [];
  return [
    {
      code: 'row-spacing',
      field: 'table',
      draft: lower.draft,
      message:
        `The table rows around the quarter mean are ${formatNumber(step, 2)} m apart, too far for ` +
        'the accuracy shown. Add the rows between them.',
      tonnes,
    },
  ];
}

const LCF_MESSAGES = {
  'midships+aft':
    'The LCF moves forward as the draft grows. On cargo ships it moves aft: is its sign reversed?',
  fromAP:
    'The LCF is about half a length from amidships. Is it measured from the aft perpendicular?',
};

/** Returns `{ message, correctedRows }` if the table appears to use another convention, or null. */
export const findLikelyLcfError = memoizeByIdentity(({ rows, lbp }) => {
  const convention = suggestConventionOfRows(rows, lbp);
  if (!LCF_MESSAGES[convention]) return null;
  return {
    message: LCF_MESSAGES[convention],
    correctedRows: rows.map((row) => reinterpretLcf(row, convention, lbp)),
  };
});

export function checkLcfConvention({ vessel, contexts }) {
  const error = findLikelyLcfError(vessel);
  if (!error) return [];
  const [initial, final] = PHASES.map((phase) =>
    calculateTableEffect(contexts[phase], error.correctedRows),
  );
  const tonnes =
    initial === null && final === null ? null : Math.abs((final ?? 0) - (initial ?? 0));
  return [{ code: 'lcf-convention', field: 'table', message: error.message, tonnes }];
}
