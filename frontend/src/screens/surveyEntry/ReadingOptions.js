import { STATIONS, formatDateTime } from '@quartermean/core';
import {
  Button,
  DateTimeField,
  Disclosure,
  FieldRow,
  SwitchRow,
  TextField,
} from '../../components/index.js';
import { useSurveyEditor } from '../../hooks/useSurveyEditor.js';
import { formatLocalDate, formatLocalTime } from '../../lib/dates.js';
import { MarkSetChoice } from './MarkSetChoice.js';

export function ConditionsDisclosure({ reading: { date, time, seaState }, onChange }) {
  const summary = [formatDateTime({ date, time }), seaState].filter(Boolean).join(' · ');

  function setCurrentTime() {
    const now = new Date();
    onChange({ date: formatLocalDate(now), time: formatLocalTime(now) });
  }

  return (
    <Disclosure title="Date, time and sea state" summary={summary || 'Optional'}>
      <FieldRow>
        <DateTimeField
          label="Date of reading"
          mode="date"
          value={date}
          onChange={(value) => onChange({ date: value })}
        />
        <DateTimeField
          label="Time of reading"
          mode="time"
          value={time}
          onChange={(value) => onChange({ time: value })}
        />
      </FieldRow>
      <Button label="Now" icon="time-outline" onPress={setCurrentTime} />
      <TextField
        label="Sea state"
        placeholder="Calm, or swell 0.2 m"
        value={seaState}
        onChangeText={(value) => onChange({ seaState: value })}
      />
    </Disclosure>
  );
}

export function MethodDisclosure({ survey, phase, onChange }) {
  const { updateSurvey } = useSurveyEditor(survey.id);
  const { vesselSnapshot: vessel, options, [phase]: reading } = survey;
  const bindOption = (name) => ({
    value: options[name],
    onChange: (value) => updateSurvey({ options: { ...options, [name]: value } }),
  });
  const activeChoices = [
    options.roundToMillimetre && 'Rounded to the millimetre',
    options.applyListCorrection && 'List correction',
    reading.allowReducedMtcSpan && 'Shorter MTC span',
    Object.values(reading.markSets).some(Boolean) && 'Marks chosen by station',
  ].filter(Boolean);

  return (
    <Disclosure
      title="Calculation options"
      summary={activeChoices.join(' · ') || 'Optional: rounding, list correction, marks'}
    >
      <SwitchRow
        title="Round to the millimetre"
        detail="Matches a sheet worked on paper. Applies to both surveys"
        {...bindOption('roundToMillimetre')}
      />
      <SwitchRow
        title="Add the list correction"
        detail="Applies to both surveys"
        {...bindOption('applyListCorrection')}
      />
      <SwitchRow
        title="Allow a shorter MTC span"
        detail="Only where the table ends within 0.5 m of the quarter mean"
        value={reading.allowReducedMtcSpan}
        onChange={(allowReducedMtcSpan) => onChange({ allowReducedMtcSpan })}
      />
      {vessel.marks2 &&
        STATIONS.map((station) => (
          <MarkSetChoice
            key={station.key}
            vessel={vessel}
            reading={reading}
            station={station}
            onChange={onChange}
          />
        ))}
    </Disclosure>
  );
}
