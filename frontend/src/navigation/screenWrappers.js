import { isSigned } from '@quartermean/core';
import { useIsFocused } from '@react-navigation/native';
import { memo } from 'react';
import { RecordFallback } from '../components/index.js';
import { useStores } from '../contexts/AppContext.js';
import { EditLockContext } from '../contexts/EditLockContext.js';
import { useDebouncedValue } from '../hooks/useDebouncedValue.js';
import { useRecord } from '../hooks/useRecord.js';
import { useSurveyEditor } from '../hooks/useSurveyEditor.js';
import { useVesselForm } from '../hooks/useVesselForm.js';

/** A screen that is covered by another follows `record` only when typing pauses. */
function useVisibleRecord(record) {
  const debouncedRecord = useDebouncedValue(record);
  const isFocused = useIsFocused();
  return isFocused || !record ? record : debouncedRecord;
}

/** Renders `Component` with the `survey` that the route names, once it is loaded. */
export function withSurvey(Component) {
  const MemoizedComponent = memo(Component);
  return function SurveyLoader(props) {
    const { surveyId } = props.route.params;
    const { record: currentRecord, status } = useRecord(useStores().surveys, surveyId);
    const record = useVisibleRecord(currentRecord);
    const { unlockSurvey } = useSurveyEditor(surveyId);
    return record ? (
      <EditLockContext value={isSigned(record) ? unlockSurvey : null}>
        <MemoizedComponent key={record.id} {...props} survey={record} />
      </EditLockContext>
    ) : (
      <RecordFallback title="Survey" status={status} />
    );
  };
}

/** Renders `Component` with the `form` and `updateForm` of the vessel that the route names. */
export function withVesselForm(Component) {
  const MemoizedComponent = memo(Component);
  return function VesselFormLoader(props) {
    const { form: currentForm, status, updateForm } = useVesselForm(props.route.params.vesselId);
    const form = useVisibleRecord(currentForm);
    return form ? (
      <MemoizedComponent key={form.id} {...props} form={form} updateForm={updateForm} />
    ) : (
      <RecordFallback title="Vessel" status={status} />
    );
  };
}
