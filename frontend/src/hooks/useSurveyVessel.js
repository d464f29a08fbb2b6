import { useNavigation } from '@react-navigation/native';
import { useStore } from 'zustand';
import { useStores } from '../contexts/AppContext.js';
import { useRecord } from './useRecord.js';

/** Links a survey to the device's copy of its vessel, found by id or else by IMO number. */
export function useSurveyVessel(survey) {
  const navigation = useNavigation();
  const { surveys, vessels } = useStores();
  const deviceVesselId = useStore(vessels, () => vessels.findIdForSurvey(survey));
  const { record: deviceVessel } = useRecord(vessels, deviceVesselId);

  /** Opens an editor screen for the vessel. Saving there returns to the survey. */
  function editVessel(screenName, params) {
    const vesselId = vessels.ensureVesselForSurvey(survey);
    if (vesselId !== survey.vesselId) surveys.setVesselId(survey.id, vesselId);
    navigation.navigate(screenName, { ...params, vesselId, surveyId: survey.id });
  }

  return { deviceVessel, editVessel };
}
