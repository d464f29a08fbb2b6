import { hasSameVesselContent } from '@quartermean/core';
import { useStore } from 'zustand';
import { useStores } from '../contexts/AppContext.js';
import { getTimestamp } from '../lib/dates.js';
import { convertFormToVessel, findFormErrors, getFormImo } from '../lib/vesselForm.js';
import { useSnapshotUpdate } from './useSnapshotUpdate.js';

/** `surveyId` is set when the editor was opened from a survey, which then receives the edit. */
export function useVesselSaving(form, surveyId) {
  const { applyEditedVessel } = useSnapshotUpdate(surveyId);
  const { vessels, vesselForms } = useStores();
  const ownerId = useStore(vessels, () => vessels.findIdByImo(getFormImo(form)));
  const errors = findFormErrors(form, { isImoTaken: ownerId !== null && ownerId !== form.id });

  /** Resolves to the saved vessel, or to null if storage failed. The form is then retained. */
  async function saveVessel() {
    const edited = convertFormToVessel(form);
    const previous = vessels.getRecord(form.id);
    const isUnchanged = previous && hasSameVesselContent(previous, edited);
    const vessel = isUnchanged
      ? previous
      : { ...edited, source: 'local', updatedAt: getTimestamp() };
    if (!(await vessels.saveRecord(vessel))) return null;
    await vesselForms.removeRecord(form.id);
    if (surveyId) await applyEditedVessel(vessel);
    return vessel;
  }

  return { errors, firstError: Object.values(errors)[0] ?? null, saveVessel };
}
