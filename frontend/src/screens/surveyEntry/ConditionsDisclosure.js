import { formatDateTime } from '@quartermean/core';
import { Button, DateTimeField, Disclosure, FieldRow, TextField } from '../../components/index.js';
import { formatLocalDate, formatLocalTime } from '../../lib/dates.js';

export function ConditionsDisclosure({ date, time, seaState, onChange }) {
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
