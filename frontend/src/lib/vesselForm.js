import {
  InputError,
  MARK_DISTANCES_ERROR,
  MIN_TABLE_ROWS,
  findImoError,
  getFirstIssue,
  hasPositiveLengthBetweenMarks,
  memoizeByIdentity,
  normaliseImo,
  reinterpretLcf,
  vesselSchema,
} from '@quartermean/core';
import { getTableFaults } from './tableFaults.js';

/*
 * A vessel form is a vessel under edit: any number may be null, `imo` is the typed text, and a row
 * whose LCF was typed has `isLcfUnconfirmed` until the user confirms its convention.
 * `lcfReferenceLbp` is the LBP with which LCFs printed from AP were converted, or null.
 */

const DEFAULT_TABLE_DENSITY = 1.025;

export function createEmptyForm(id, imo) {
  return {
    id,
    imo,
    name: '',
    lbp: null,
    tableDensity: DEFAULT_TABLE_DENSITY,
    marks: { fwdDist: 0, midDist: 0, aftDist: 0 },
    // The sketch starts at 0, but an unreviewed 0 would be a wrong figure.
    areMarksUnconfirmed: true,
    marks2: null,
    marks2FromDraft: null,
    rows: [],
    lcfReferenceLbp: null,
    breadth: null,
    lightship: null,
    declaredConstant: null,
    isMouldedDraft: false,
    keelThicknessMm: null,
    tanks: [],
    source: 'local',
  };
}

export const convertVesselToForm = memoizeByIdentity((vessel) => ({
  ...vessel,
  imo: vessel.imo ?? '',
  lcfReferenceLbp: vessel.isLcfFromAp ? vessel.lbp : null,
  isMouldedDraft: vessel.keelThicknessMm !== null,
}));

/** Converts LCFs that were printed from AP again if the LBP has changed, since amidships has moved. */
export const rebaseLcf = memoizeByIdentity((form) => {
  const { rows, lbp, lcfReferenceLbp } = form;
  if (lcfReferenceLbp === null || lbp === null || lbp === lcfReferenceLbp) return form;
  // lcf + reference / 2 − lbp / 2 is the from-AP conversion with a length of lbp − reference.
  return {
    ...form,
    lcfReferenceLbp: lbp,
    rows: rows.map((row) =>
      row.isLcfUnconfirmed ? row : reinterpretLcf(row, 'fromAP', lbp - lcfReferenceLbp),
    ),
  };
});

/** Returns the `lcfReferenceLbp` of rows that were converted from `convention`. */
export function getLcfReference(convention, lbp) {
  return convention === 'fromAP' ? lbp : null;
}

export function getFormImo(form) {
  return normaliseImo(form.imo) || null;
}

export function findMarksError(form) {
  const distances = [form.marks, form.marks2 ?? {}].flatMap(Object.values);
  if (distances.includes(null)) return 'Enter every mark distance';
  if (form.lbp !== null && !hasPositiveLengthBetweenMarks(form)) return MARK_DISTANCES_ERROR;
  if (form.marks2 && form.marks2FromDraft === null)
    return 'Enter the draft above which the second set is used';
  return null;
}

export function findTableError(rows) {
  const [fault] = getTableFaults(rows);
  if (fault) return `Row ${fault.index + 1}: ${fault.reason}`;
  if (rows.length < MIN_TABLE_ROWS) return `The table needs at least ${MIN_TABLE_ROWS} rows`;
  return rows.some((row) => row.isLcfUnconfirmed) ? 'Confirm the direction of the LCF' : null;
}

/** Maps each incomplete or invalid part of the form to a message for the user. */
export function findFormErrors(form, { isImoTaken }) {
  const imo = getFormImo(form);
  const messages = {
    name: form.name.trim() === '' && 'Enter the vessel’s name',
    imo: isImoTaken
      ? 'Another vessel on this device has this IMO number'
      : imo && findImoError(imo),
    lbp: form.lbp === null && 'Enter the LBP',
    tableDensity: form.tableDensity === null && 'Enter the table density',
    keelThicknessMm:
      form.isMouldedDraft && form.keelThicknessMm === null && 'Enter the keel plate thickness',
    marks: form.areMarksUnconfirmed ? 'Set the positions of the draft marks' : findMarksError(form),
    rows: findTableError(form.rows),
    tanks: form.tanks.some(({ name }) => name.trim() === '') && 'Name every tank',
  };
  return Object.fromEntries(Object.entries(messages).filter(([, message]) => message));
}

/** Validates with core's schema. Throws InputError. */
export function convertFormToVessel(form) {
  const parsed = vesselSchema.safeParse({
    ...form,
    imo: getFormImo(form),
    isLcfFromAp: form.lcfReferenceLbp !== null,
  });
  if (parsed.success) return parsed.data;
  const { field, message } = getFirstIssue(parsed.error);
  throw new InputError(`${field}: ${message}`);
}

/** Returns the form changes that replace the tank with the same id. */
export function replaceTank({ tanks }, changedTank) {
  return { tanks: tanks.map((tank) => (tank.id === changedTank.id ? changedTank : tank)) };
}
