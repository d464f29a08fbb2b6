import {
  PHASES,
  PHASE_LABELS,
  RANGES,
  buildDetailTables,
  buildSheet,
  calculateSurvey,
  formatImo,
  formatCargoWeight,
  getCargoDirection,
  listParticulars,
  runChecks,
} from '@quartermean/core';
import {
  Card,
  CargoCard,
  CheckList,
  Disclosure,
  NumberField,
  ResultBar,
  ResultBlockers,
  Screen,
  SheetTable,
  SplitView,
  TextField,
  ValueList,
} from '../../components/index.js';
import { useFieldFocus } from '../../hooks/useFieldFocus.js';
import { useFindingNavigation } from '../../hooks/useFindingNavigation.js';
import { useFocusParam } from '../../hooks/useFocusParam.js';
import { useSurveyEditor } from '../../hooks/useSurveyEditor.js';
import { DetailTable } from './DetailTable.js';

export function CalculationSheetsScreen({ navigation, survey }) {
  const { updateSurvey } = useSurveyEditor(survey.id);
  const openField = useFindingNavigation(survey);
  const { focusField, getFieldProps } = useFieldFocus();
  useFocusParam(focusField);
  const { cargo } = calculateSurvey(survey);

  const detailsAndResult = (
    <>
      {buildDetailTables(survey).map((table) => (
        <DetailTable key={table.title} table={table} />
      ))}
      {cargo !== null && (
        <CheckList
          title="Checks"
          survey={survey}
          phases={PHASES}
          findings={runChecks(survey)}
          onOpenFinding={openField}
        />
      )}
      <Disclosure
        title="Cargo name and shore figure"
        summary="Optional: compare with the shore or bill of lading weight"
        isInitiallyOpen={survey.shoreFigure !== null}
      >
        <TextField
          label="Cargo name"
          value={survey.cargoName}
          onChangeText={(cargoName) => updateSurvey({ cargoName })}
          {...getFieldProps('cargoName', 'shoreFigure')}
        />
        <NumberField
          label="Shore figure"
          range={RANGES.tonnes}
          value={survey.shoreFigure}
          onChange={(shoreFigure) => updateSurvey({ shoreFigure })}
          {...getFieldProps('shoreFigure')}
        />
      </Disclosure>
      <CargoCard survey={survey} />
    </>
  );

  return (
    <Screen
      title="Calculation sheets"
      subtitle={survey.vesselSnapshot.name}
      action={{
        icon: 'create-outline',
        label: 'Edit the readings',
        onPress: () => openField({ phase: 'initial' }),
      }}
    >
      <SplitView secondary={detailsAndResult}>
        <ResultBlockers survey={survey} onOpenField={openField} />
        <Card title={formatImo(survey.vesselSnapshot.imo)}>
          <ValueList items={listParticulars(survey.vesselSnapshot)} variant="figure" />
        </Card>
        <SheetTable sections={buildSheet(survey)} columnLabels={Object.values(PHASE_LABELS)} />
      </SplitView>
      <ResultBar
        label={`Cargo ${getCargoDirection(cargo) ?? ''}`}
        figure={formatCargoWeight(cargo)}
        action={{
          label: 'Report',
          icon: 'document-text-outline',
          onPress: () => navigation.navigate('Report', { surveyId: survey.id }),
        }}
      />
    </Screen>
  );
}
