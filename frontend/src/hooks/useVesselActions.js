import { useNavigation } from '@react-navigation/native';
import { useServices, useStores } from '../contexts/AppContext.js';
import { createEmptyForm } from '../lib/vesselForm.js';

export function useVesselActions() {
  const navigation = useNavigation();
  const { createId } = useServices();
  const { surveys, vessels, vesselForms, dialogs } = useStores();

  function editVessel(vesselId) {
    navigation.navigate('VesselEditor', { vesselId });
  }

  /** Resumes the unfinished form for `imo`, if there is one. */
  function addVessel(imo = '') {
    const unfinished = imo && vesselForms.getState().summaries.find((form) => form.imo === imo);
    const vesselId = unfinished ? unfinished.id : createId();
    if (!unfinished) vesselForms.saveRecord(createEmptyForm(vesselId, imo));
    editVessel(vesselId);
  }

  async function startSurvey(vessel) {
    const surveyId = await surveys.startSurvey(vessel);
    navigation.replace('SurveyEntry', { surveyId });
  }

  /** Resolves to whether the user confirmed. */
  async function deleteVessel({ id, name }) {
    const isConfirmed = await dialogs.askConfirmation({
      title: `Delete ${name || 'this vessel'} from this device?`,
      message:
        'Her surveys keep their own copy of her data, and the shared database is not changed.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) await Promise.all([vessels.removeRecord(id), vesselForms.removeRecord(id)]);
    return isConfirmed;
  }

  return { addVessel, editVessel, startSurvey, deleteVessel };
}
