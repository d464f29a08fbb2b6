import { RANGES, describeRange, getReadingContext } from '@quartermean/core';
import { Card, ListItem, NumberField } from '../../components/index.js';
import { useFieldFocus } from '../../hooks/useFieldFocus.js';
import { useFocusParam } from '../../hooks/useFocusParam.js';
import { useSurveyEditor } from '../../hooks/useSurveyEditor.js';
import { useSurveyVessel } from '../../hooks/useSurveyVessel.js';
import { findDeductibleFieldAfter } from '../../lib/deductibleEdits.js';
import { spacing } from '../../theme.js';
import { ConditionsDisclosure } from './ConditionsDisclosure.js';
import { DeductiblesCard } from './DeductiblesCard.js';
import { DraftPlan } from './DraftPlan.js';
import { MarkSetQuestions } from './MarkSetChoice.js';
import { MethodDisclosure } from './MethodDisclosure.js';
import { OutsideTableBanner } from './OutsideTableBanner.js';

export function ReadingForm({ survey, phase }) {
  const { updateSurvey, updateReading } = useSurveyEditor(survey.id);
  const { editVessel } = useSurveyVessel(survey);
  const { focusField, getFieldProps } = useFieldFocus();
  useFocusParam(focusField);

  const { vessel, reading, working } = getReadingContext(survey, phase);
  const changeReading = (changes) => updateReading(phase, changes);

  return (
    <>
      <DraftPlan
        reading={reading}
        draftsOutsideTable={working.draftsOutsideTable}
        getFieldProps={getFieldProps}
        onChange={changeReading}
      />
      {working.outOfRange && (
        <OutsideTableBanner survey={survey} phase={phase} onChange={changeReading} />
      )}
      {working.drafts && (
        <MarkSetQuestions vessel={vessel} reading={reading} onChange={changeReading} />
      )}
      <Card>
        <NumberField
          label="Dock density"
          hint={`${describeRange(RANGES.density)}, read on a draft-survey hydrometer, not a load-line hydrometer`}
          range={RANGES.density}
          value={reading.dockDensity}
          onChange={(dockDensity) => changeReading({ dockDensity })}
          {...getFieldProps('dockDensity', findDeductibleFieldAfter(reading.deductibles, -1))}
        />
      </Card>
      <DeductiblesCard
        surveyId={survey.id}
        phase={phase}
        deductibles={reading.deductibles}
        resolvedDeductibles={working.deductibles}
        getFieldProps={getFieldProps}
      />
      <ConditionsDisclosure
        date={reading.date}
        time={reading.time}
        seaState={reading.seaState}
        onChange={changeReading}
      />
      <MethodDisclosure
        vessel={vessel}
        options={survey.options}
        markSets={reading.markSets}
        allowReducedMtcSpan={reading.allowReducedMtcSpan}
        onChangeSurvey={updateSurvey}
        onChange={changeReading}
      />
      <Card style={{ paddingVertical: spacing.xs }}>
        <ListItem
          title="Vessel data"
          detail="Particulars, marks, table and tanks"
          onPress={() => editVessel('VesselEditor')}
        />
      </Card>
    </>
  );
}
