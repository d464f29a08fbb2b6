import isEqual from 'fast-deep-equal';
import { useStore } from 'zustand';
import { useStores } from '../contexts/AppContext.js';
import { convertVesselToForm, createEmptyForm } from '../lib/vesselForm.js';
import { useLeaveGuard } from './useLeaveGuard.js';

/** Asks what to do with unsaved edits when the screen is left. Returns useLeaveGuard's function. */
export function useVesselFormGuard(form, isEnabled = true) {
  const { vessels, vesselForms, dialogs } = useStores();
  const hasUnsavedForm = useStore(vesselForms, () => vesselForms.hasRecord(form.id));

  function askAboutEdits() {
    return dialogs.showDialog({
      title: 'These edits are not saved',
      message:
        'Surveys cannot use them until the vessel is saved. They can be kept, to finish later.',
      actions: [
        { label: 'Finish later', value: 'keep', variant: 'primary' },
        { label: 'Discard edits', value: 'discard' },
      ],
      dismissLabel: 'Keep editing',
    });
  }

  async function confirmLeave() {
    const savedVessel = vessels.getRecord(form.id);
    const originalForm = savedVessel
      ? convertVesselToForm(savedVessel)
      : createEmptyForm(form.id, form.imo);
    const choice = isEqual(vesselForms.getRecord(form.id), originalForm)
      ? 'discard'
      : await askAboutEdits();
    if (choice === 'discard') vesselForms.removeRecord(form.id);
    return choice !== null;
  }

  return useLeaveGuard(isEnabled && hasUnsavedForm, confirmLeave);
}
