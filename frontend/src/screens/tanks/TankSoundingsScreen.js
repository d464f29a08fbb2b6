import {
  PHASE_LABELS,
  RANGES,
  TANK_KINDS,
  calculateTankContents,
  describeTrim,
  formatTonnes,
  getReadingContext,
  sumTonnes,
} from '@quartermean/core';
import { useCallback, useState } from 'react';
import {
  ButtonRow,
  Card,
  EmptyState,
  FieldRow,
  NumberField,
  ResultBar,
  Screen,
  ScrollArea,
  Typography,
} from '../../components/index.js';
import { useFieldFocus } from '../../hooks/useFieldFocus.js';
import { useInvalidFields } from '../../hooks/useInvalidFields.js';
import { useSurveyEditor } from '../../hooks/useSurveyEditor.js';
import { useSurveyVessel } from '../../hooks/useSurveyVessel.js';
import { TankEntryCard } from './TankEntryCard.js';

function BulkEntryCard({ contents, trim, invalidTankIds, onChange }) {
  const [density, setDensity] = useState(null);
  const entries = contents.map(({ entry }) => entry);
  const blankEntries = entries.filter(
    ({ tankId, mode, value }) =>
      value === null && !invalidTankIds.includes(tankId) && mode !== 'empty' && mode !== 'full',
  );

  return (
    <Card>
      {trim !== null && (
        <Typography variant="caption">{`Soundings are read at the survey’s trim: ${describeTrim(trim)}.`}</Typography>
      )}
      <NumberField
        label="One density for all tanks"
        range={RANGES.density}
        value={density}
        onChange={setDensity}
      />
      <ButtonRow
        buttons={[
          {
            label: 'Set in every tank',
            disabled: density === null,
            onPress: () => onChange(entries.map((entry) => ({ ...entry, density }))),
          },
          {
            label: 'The rest are empty',
            disabled: blankEntries.length === 0,
            onPress: () => onChange(blankEntries.map((entry) => ({ ...entry, mode: 'empty' }))),
          },
        ]}
      />
    </Card>
  );
}

export function TankSoundingsScreen({ navigation, route, survey }) {
  const { phase, kind } = route.params;
  const { updateTankEntries } = useSurveyEditor(survey.id);
  const { editVessel } = useSurveyVessel(survey);
  const { getFieldProps } = useFieldFocus();
  const { invalidNames, setFieldInvalid } = useInvalidFields();

  const { vessel, reading, working } = getReadingContext(survey, phase);
  const contents = calculateTankContents(vessel, reading, kind, working.trim);
  const weighedCount = contents.filter(({ tonnes }) => tonnes !== null).length;
  const changeEntries = useCallback(
    (entries) => updateTankEntries(phase, entries),
    [updateTankEntries, phase],
  );
  const editTanks = () => editVessel('TankList', { kind });

  return (
    <Screen
      title={`${TANK_KINDS[kind].label} tanks`}
      subtitle={`${PHASE_LABELS[phase]} survey · ${vessel.name}`}
      action={{ icon: 'create-outline', label: 'Edit the tank list', onPress: editTanks }}
    >
      <ScrollArea>
        {contents.length === 0 ? (
          <EmptyState
            icon="water-outline"
            title="This vessel has no such tanks yet"
            action={{ label: 'Add tanks', onPress: editTanks }}
          />
        ) : (
          <BulkEntryCard
            contents={contents}
            trim={working.trim}
            invalidTankIds={invalidNames}
            onChange={changeEntries}
          />
        )}
        <FieldRow minItemWidth={320}>
          {contents.map(({ entry: { mode, value, density }, ...content }, index) => (
            <TankEntryCard
              key={content.tank.id}
              {...content}
              mode={mode}
              value={value}
              density={density}
              nextTankId={contents[index + 1]?.tank.id}
              getFieldProps={getFieldProps}
              onInvalidChange={setFieldInvalid}
              onChange={changeEntries}
            />
          ))}
        </FieldRow>
      </ScrollArea>
      <ResultBar
        label={`${weighedCount} of ${contents.length} tanks`}
        figure={formatTonnes(contents.length > 0 ? sumTonnes(contents) : null)}
        testID="tank-total"
        action={{ label: 'Done', onPress: navigation.goBack }}
      />
    </Screen>
  );
}
