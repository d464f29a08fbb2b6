import { useNavigation } from '@react-navigation/native';
import { useStore } from 'zustand';
import { useServices, useStores } from '../contexts/AppContext.js';
import { useRecord } from './useRecord.js';

/** Links a survey to the device's copy of its vessel, found by id or else by IMO number. */
export function useSurveyVessel(survey) {
  const navigation = useNavigation();
  const { createId } = useServices();
  const { surveys, vessels } = useStores();
  const deviceVesselId = useStore(vessels, () => vessels.findIdForSurvey(survey));
  const { record: deviceVessel } = useRecord(vessels, deviceVesselId);

  /** Puts the survey's snapshot on the device as a vessel, and returns its id. */
  function restoreVessel() {
    const id = createId();
    vessels.saveRecord({ ...survey.vesselSnapshot, id, source: 'local' });
    surveys.setVesselId(survey.id, id);
    return id;
  }

  /** Opens an editor screen for the vessel. Saving there returns to the survey. */
  function editVessel(screenName, params) {
    const vesselId = deviceVesselId ?? restoreVessel();
    navigation.navigate(screenName, { ...params, vesselId, surveyId: survey.id });
  }

  return { deviceVessel, editVessel };
}
