import { isSigned } from '@quartermean/core';
import { useMemo } from 'react';
import { useStores } from '../contexts/AppContext.js';

const SIGNED_EDIT_DIALOG = {
  title: 'Edit a signed survey?',
  message: 'A signature cannot stand under a changed survey. Editing clears both signatures.',
  confirmLabel: 'Clear signatures and edit',
  isDestructive: true,
};

export function useSurveyEditor(surveyId) {
  const { surveys, dialogs } = useStores();

  return useMemo(() => {
    /** Resolves to whether the user agreed to clear the signatures. */
    async function unlockSurvey() {
      const isConfirmed = await dialogs.askConfirmation(SIGNED_EDIT_DIALOG);
      if (isConfirmed) surveys.updateContent(surveyId, {});
      return isConfirmed;
    }

    /** Applies `changes` synchronously, unless the survey is signed and the user must be asked. */
    async function updateSurvey(changes) {
      if (isSigned(surveys.getRecord(surveyId)) && !(await unlockSurvey())) return;
      surveys.updateContent(surveyId, changes);
    }

    function updateReading(phase, changes) {
      updateSurvey({ [phase]: { ...surveys.getRecord(surveyId)[phase], ...changes } });
    }

    /** Adds or replaces tank entries, matched by `tankId`. */
    function updateTankEntries(phase, entries) {
      const tankIds = entries.map(({ tankId }) => tankId);
      const { tankEntries } = surveys.getRecord(surveyId)[phase];
      updateReading(phase, {
        tankEntries: [...tankEntries.filter(({ tankId }) => !tankIds.includes(tankId)), ...entries],
      });
    }

    return { unlockSurvey, updateSurvey, updateReading, updateTankEntries };
  }, [surveys, dialogs, surveyId]);
}
