import { useCallback } from 'react';
import { useStores } from '../contexts/AppContext.js';
import { convertVesselToForm, rebaseLcf } from '../lib/vesselForm.js';
import { useRecord } from './useRecord.js';

/**
 * Returns the editor's `form`: the unsaved one if it exists, otherwise the saved vessel.
 * `updateForm` takes changes, or a function of the current form, and writes through to storage.
 */
export function useVesselForm(vesselId) {
  const { vessels, vesselForms } = useStores();
  const unsaved = useRecord(vesselForms, vesselId);
  const saved = useRecord(vessels, vesselId);

  const updateForm = useCallback(
    (update) => {
      const storedForm =
        vesselForms.getRecord(vesselId) ?? convertVesselToForm(vessels.getRecord(vesselId));
      // Rows are not rewritten on each keystroke in the LBP: reading the form rebases them.
      const form = 'lbp' in update ? storedForm : rebaseLcf(storedForm);
      vesselForms.saveRecord({
        ...form,
        ...(typeof update === 'function' ? update(form) : update),
      });
    },
    [vessels, vesselForms, vesselId],
  );

  if (unsaved.record || unsaved.status === 'loading')
    return {
      form: unsaved.record && rebaseLcf(unsaved.record),
      status: unsaved.status,
      updateForm,
    };
  return {
    form: saved.record && convertVesselToForm(saved.record),
    status: saved.status,
    updateForm,
  };
}
