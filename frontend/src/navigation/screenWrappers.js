import { isSigned } from '@quartermean/core';
import { RecordFallback } from '../components/index.js';
import { useStores } from '../contexts/AppContext.js';
import { EditLockContext } from '../contexts/EditLockContext.js';
import { useRecord } from '../hooks/useRecord.js';
import { useSurveyEditor } from '../hooks/useSurveyEditor.js';
import { useVesselForm } from '../hooks/useVesselForm.js';

/** Renders `Component` with the `survey` that the route names, once it is loaded. */
export function withSurvey(Component) {
  return function SurveyLoader(props) {
    const { surveyId } = props.route.params;
    const { record, status } = useRecord(useStores().surveys, surveyId);
    const { unlockSurvey } = useSurveyEditor(surveyId);
    return record ? (
      <EditLockContext value={isSigned(record) ? unlockSurvey : null}>
        <Component key={record.id} {...props} survey={record} />
      </EditLockContext>
    ) : (
      <RecordFallback title="Survey" status={status} />
    );
  };
}

/** Renders `Component` with the `form` and `updateForm` of the vessel that the route names. */
export function withVesselForm(Component) {
  return function VesselFormLoader(props) {
    const { form, status, updateForm } = useVesselForm(props.route.params.vesselId);
    return form ? (
      <Component key={form.id} {...props} form={form} updateForm={updateForm} />
    ) : (
      <RecordFallback title="Vessel" status={status} />
    );
  };
}
