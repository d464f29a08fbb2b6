import { useNavigation } from '@react-navigation/native';
import { useSurveyVessel } from './useSurveyVessel.js';

/** Returns `openField({ phase, field, draft })`, which goes to the input that a finding names. */
export function useFindingNavigation(survey) {
  const navigation = useNavigation();
  const { editVessel } = useSurveyVessel(survey);

  return function openField({ phase, field, draft }) {
    const kind = survey[phase]?.deductibles.find(
      (_, index) => field === `deductible-${index}`,
    )?.tankKind;
    if (kind) {
      navigation.navigate('TankSoundings', { surveyId: survey.id, phase, kind });
    } else if (field === 'table') {
      editVessel('HydrostaticTable', draft === undefined ? {} : { draft });
    } else if (field === 'shoreFigure') {
      navigation.navigate(
        'CalculationSheets',
        { surveyId: survey.id, focus: field },
        { pop: true },
      );
    } else {
      navigation.navigate(
        'SurveyEntry',
        { surveyId: survey.id, phase, focus: field },
        { pop: true },
      );
    }
  };
}
