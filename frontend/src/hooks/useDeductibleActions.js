import { useNavigation } from '@react-navigation/native';
import { useStores } from '../contexts/AppContext.js';
import { removeItem, replaceItem } from '../lib/arrays.js';
import { setTankMode } from '../lib/deductibleEdits.js';
import { useSurveyEditor } from './useSurveyEditor.js';

const COPY_DIALOG = {
  title: 'Copy from the initial survey?',
  message: 'This replaces the deductibles and tanks of the final survey.',
  confirmLabel: 'Copy',
};

/** The actions read the store when called, so they keep their identity while the survey changes. */
export function useDeductibleActions(surveyId, phase) {
  const navigation = useNavigation();
  const { surveys, dialogs } = useStores();
  const { updateReading } = useSurveyEditor(surveyId);

  function updateDeductibles(update) {
    updateReading(phase, { deductibles: update(surveys.getRecord(surveyId)[phase].deductibles) });
  }

  async function copyFromInitial() {
    const { initial, final } = surveys.getRecord(surveyId);
    const hasEntries = final.deductibles.some(({ tonnes, tankKind }) => tonnes || tankKind);
    if (hasEntries && !(await dialogs.askConfirmation(COPY_DIALOG))) return;
    updateReading('final', { deductibles: initial.deductibles, tankEntries: initial.tankEntries });
  }

  return {
    addDeductible: () => updateDeductibles((items) => [...items, { name: '', tonnes: null }]),
    changeDeductible: (index, item) =>
      updateDeductibles((items) => replaceItem(items, index, item)),
    removeDeductible: (index) => updateDeductibles((items) => removeItem(items, index)),
    toggleTanks: (kind, isEnabled) =>
      updateDeductibles((items) => setTankMode(items, kind, isEnabled)),
    openTanks: (kind) => navigation.navigate('TankSoundings', { surveyId, phase, kind }),
    copyFromInitial,
  };
}
