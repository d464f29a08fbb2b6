import { findAvailableMtcOffset, findResultBlocker, formatNumber } from '@quartermean/core';
import { Banner, Button, Typography } from '../../components/index.js';
import { useSurveyVessel } from '../../hooks/useSurveyVessel.js';

export function OutsideTableBanner({ survey, phase, onChange }) {
  const { editVessel } = useSurveyVessel(survey);
  const { message, requiredRange } = findResultBlocker(survey, phase);
  const mtcOffset = findAvailableMtcOffset(survey.vesselSnapshot, survey[phase], survey.options);

  return (
    <Banner tone="error" title="The table does not reach these drafts" message={message}>
      <Button
        label="Add table rows"
        icon="grid-outline"
        onPress={() => editVessel('HydrostaticTable', requiredRange)}
      />
      {mtcOffset !== null && (
        <>
          <Typography>
            Only the MTC is out of reach. It can be read over a shorter span and scaled to one
            metre. The sheet will say so.
          </Typography>
          <Button
            label={`Use MTC at ± ${formatNumber(mtcOffset, 3)} m`}
            onPress={() => onChange({ allowReducedMtcSpan: true })}
          />
        </>
      )}
    </Banner>
  );
}
