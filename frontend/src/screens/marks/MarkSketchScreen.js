import { MARK_SET_LABELS, RANGES, STATIONS } from '@quartermean/core';
import { useState } from 'react';
import {
  Button,
  Card,
  Footer,
  NumberField,
  Screen,
  SegmentedControl,
  SplitView,
  SwitchRow,
  Typography,
} from '../../components/index.js';
import { useSectionExit } from '../../hooks/useSectionExit.js';
import { findMarksError } from '../../lib/vesselForm.js';
import { ShipOverview } from './ShipOverview.js';
import { StationCard } from './StationCard.js';

const SET_OPTIONS = [
  { value: 'marks', label: MARK_SET_LABELS[1] },
  { value: 'marks2', label: MARK_SET_LABELS[2] },
];

export function MarkSketchScreen({ form, updateForm }) {
  const exitButton = useSectionExit(form, 'Done');
  const [marksField, selectMarksField] = useState('marks');
  const [removedSet, setRemovedSet] = useState(null);
  const marks = form[marksField];
  const error = findMarksError(form);

  function toggleSecondSet(isEnabled) {
    selectMarksField(isEnabled ? 'marks2' : 'marks');
    if (isEnabled) {
      updateForm(removedSet ?? { marks2: form.marks });
    } else {
      setRemovedSet({ marks2: form.marks2, marks2FromDraft: form.marks2FromDraft });
      updateForm({ marks2: null, marks2FromDraft: null });
    }
  }

  function confirmMarks() {
    if (form.areMarksUnconfirmed) updateForm({ areMarksUnconfirmed: false });
    return exitButton.onPress();
  }

  const stationCards = STATIONS.map((station) => (
    <StationCard
      key={`${marksField}-${station.key}`}
      station={station}
      lbp={form.lbp}
      distance={marks[station.distanceField]}
      onChange={(distance) =>
        updateForm((current) => ({
          areMarksUnconfirmed: false,
          [marksField]: { ...current[marksField], [station.distanceField]: distance },
        }))
      }
    />
  ));

  return (
    <Screen title="Draft marks" subtitle={form.name}>
      <SplitView secondary={stationCards}>
        <Card>
          <ShipOverview lbp={form.lbp} marks={marks} />
          <SwitchRow
            title="Second set of marks"
            detail="For marks that lie elsewhere at deeper drafts"
            value={form.marks2 !== null}
            onChange={toggleSecondSet}
          />
          {form.marks2 && (
            <>
              <NumberField
                label="Use above draft"
                hint="Compared with the mean of the six readings"
                range={RANGES.draft}
                minDecimals={2}
                value={form.marks2FromDraft}
                onChange={(marks2FromDraft) => updateForm({ marks2FromDraft })}
              />
              <SegmentedControl
                isTabList
                label="Mark set"
                options={SET_OPTIONS}
                value={marksField}
                onChange={selectMarksField}
              />
            </>
          )}
        </Card>
      </SplitView>
      <Footer>
        {error && (
          <Typography variant="label" tone="error" role="alert">
            {error}
          </Typography>
        )}
        <Button
          variant="primary"
          disabled={Boolean(error)}
          label={exitButton.label}
          onPress={confirmMarks}
        />
      </Footer>
    </Screen>
  );
}
