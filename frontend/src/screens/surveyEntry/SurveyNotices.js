import { hasSameVesselContent, isSigned } from '@quartermean/core';
import { useMemo } from 'react';
import { Banner } from '../../components/index.js';
import { useSnapshotUpdate } from '../../hooks/useSnapshotUpdate.js';
import { useSurveyVessel } from '../../hooks/useSurveyVessel.js';

export function SurveyNotices({ survey }) {
  const { deviceVessel } = useSurveyVessel(survey);
  const { offerVessel } = useSnapshotUpdate(survey.id);
  const { vesselSnapshot } = survey;
  const hasNewerVessel = useMemo(
    () => deviceVessel !== null && !hasSameVesselContent(deviceVessel, vesselSnapshot),
    [deviceVessel, vesselSnapshot],
  );

  return (
    <>
      {isSigned(survey) && (
        <Banner tone="success" message="Signed. Editing clears both signatures." />
      )}
      {hasNewerVessel && (
        <Banner
          tone="info"
          message="The vessel on this device has other data than this survey."
          action={{ label: 'Compare', onPress: () => offerVessel(deviceVessel) }}
        />
      )}
    </>
  );
}
