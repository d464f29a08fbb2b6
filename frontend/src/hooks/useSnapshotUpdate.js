import { PHASES, calculateSurvey, hasOnlyAdditions, hasSameVesselContent } from '@quartermean/core';
import { SnapshotEffect, VesselDiff } from '../components/index.js';
import { useStores } from '../contexts/AppContext.js';
import { useSurveyEditor } from './useSurveyEditor.js';

function hasChangedResult(before, after) {
  return PHASES.some((phase) => {
    const [oldNet, newNet] = [before, after].map(
      (survey) => calculateSurvey(survey).workings[phase].netDisplacement,
    );
    return oldNet !== null && oldNet !== newNet;
  });
}

/** A survey's vessel snapshot changes only through these two functions. */
export function useSnapshotUpdate(surveyId) {
  const { surveys, dialogs } = useStores();
  const { updateSurvey } = useSurveyEditor(surveyId);

  /** Shows what `vessel` would change in the data and the figures, and applies it if confirmed. */
  async function offerVessel(vessel) {
    const survey = surveys.getRecord(surveyId);
    const isConfirmed = await dialogs.askConfirmation({
      title: 'Use the newer vessel data?',
      content: (
        <>
          <VesselDiff before={survey.vesselSnapshot} after={vessel} />
          <SnapshotEffect before={survey} after={{ ...survey, vesselSnapshot: vessel }} />
        </>
      ),
      confirmLabel: 'Use newer data',
      dismissLabel: 'Keep this survey as it is',
    });
    if (isConfirmed) await updateSurvey({ vesselSnapshot: vessel });
  }

  /** Applies a vessel edited from this survey. Asks first, unless it only adds rows or tanks. */
  async function applyEditedVessel(vessel) {
    const survey = await surveys.loadRecord(surveyId);
    if (!survey || hasSameVesselContent(survey.vesselSnapshot, vessel)) return;
    const needsConfirmation =
      !hasOnlyAdditions(survey.vesselSnapshot, vessel) ||
      hasChangedResult(survey, { ...survey, vesselSnapshot: vessel });
    await (needsConfirmation ? offerVessel(vessel) : updateSurvey({ vesselSnapshot: vessel }));
  }

  return { offerVessel, applyEditedVessel };
}
