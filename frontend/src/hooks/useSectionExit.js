import { useNavigation, useRoute } from '@react-navigation/native';
import { useErrorDialog } from './useErrorDialog.js';
import { useVesselFormGuard } from './useVesselFormGuard.js';
import { useVesselSaving } from './useVesselSaving.js';

/**
 * Returns the Button props that finish a section of the vessel editor. Opened from the editor, the
 * section returns there under `label`. Opened from a survey, it saves the vessel first.
 */
export function useSectionExit(form, label) {
  const navigation = useNavigation();
  const { surveyId } = useRoute().params;
  const catchErrors = useErrorDialog();
  const { firstError, saveVessel } = useVesselSaving(form, surveyId);
  const leaveScreen = useVesselFormGuard(form, Boolean(surveyId));

  async function saveAndReturn() {
    if (firstError)
      leaveScreen(() => navigation.replace('VesselEditor', { vesselId: form.id, surveyId }));
    else if (await saveVessel()) leaveScreen(navigation.goBack);
  }

  return surveyId
    ? {
        label: 'Save and return to survey',
        onPress: catchErrors('The vessel was not saved', saveAndReturn),
      }
    : {
        label,
        onPress: () => navigation.popTo('VesselEditor', { vesselId: form.id }, { merge: true }),
      };
}
