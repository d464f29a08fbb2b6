import { buildSheet, calculateSurvey, runChecks } from '@quartermean/core';
import { memo } from 'react';
import { CargoCard, CheckList, SheetTable } from '../../components/index.js';
import { useFindingNavigation } from '../../hooks/useFindingNavigation.js';
import { AttitudeCard } from './AttitudeCard.js';

export const LiveWorking = memo(function LiveWorking({ survey, phase }) {
  const openField = useFindingNavigation(survey);
  const { workings, cargo, constant } = calculateSurvey(survey);
  const { drafts } = workings[phase];
  const findings = runChecks(survey).filter((finding) => (finding.phase ?? phase) === phase);

  return (
    <>
      {(cargo !== null || constant) && <CargoCard survey={survey} />}
      {drafts && (
        <CheckList
          title="Checks"
          survey={survey}
          phases={[phase]}
          findings={findings}
          onOpenFinding={openField}
        />
      )}
      {drafts && <AttitudeCard trim={drafts.trim} sag={drafts.sag} listAngle={drafts.listAngle} />}
      <SheetTable sections={buildSheet(survey, [phase])} />
    </>
  );
});
