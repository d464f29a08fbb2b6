import { formatDate } from '@quartermean/core';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { useStores } from '../contexts/AppContext.js';
import { formatLocalDate, formatLocalTime, parseLocalDateTime } from '../lib/dates.js';
import { colors, commonStyles, spacing } from '../theme.js';
import { Button } from './Button.js';
import { FieldFrame } from './FieldFrame.js';
import { Icon } from './Icon.js';
import { Touchable } from './Touchable.js';
import { Typography } from './Typography.js';

const MODES = {
  date: {
    icon: 'calendar-outline',
    parseValue: (value) => parseLocalDateTime(value, '12:00'),
    formatValue: formatLocalDate,
    formatText: formatDate,
  },
  time: {
    icon: 'time-outline',
    parseValue: (value) => parseLocalDateTime(formatLocalDate(new Date()), value),
    formatValue: formatLocalTime,
    formatText: (value) => value,
  },
};

function IosPicker({ mode, initialDate, onDone }) {
  const [date, setDate] = useState(initialDate);
  return (
    <>
      <DateTimePicker
        testID="date-time-picker"
        mode={mode}
        display="spinner"
        themeVariant="light"
        value={date}
        onValueChange={(_event, nextDate) => setDate(nextDate)}
        style={styles.picker}
      />
      <Button label="Done" variant="primary" onPress={() => onDone(date)} />
    </>
  );
}

/** `value` is local wall-clock text (YYYY-MM-DD in mode 'date', HH:mm in mode 'time') or null. */
export function DateTimeField({ label, mode, value, onChange }) {
  const { dialogs } = useStores();
  const { icon, parseValue, formatValue, formatText } = MODES[mode];
  const text = value ? formatText(value) : 'Not set';

  function applyDate(date) {
    if (date && formatValue(date) !== value) onChange(formatValue(date));
  }

  async function openPicker() {
    const initialDate = value ? parseValue(value) : new Date();
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open({
        mode,
        value: initialDate,
        is24Hour: true,
        onValueChange: (_event, date) => applyDate(date),
      });
      return;
    }
    const content = (
      <IosPicker mode={mode} initialDate={initialDate} onDone={dialogs.closeDialog} />
    );
    applyDate(await dialogs.showDialog({ title: label, content }));
  }

  return (
    <FieldFrame label={label}>
      <Touchable aria-label={`${label}: ${text}`} style={styles.control} onPress={openPicker}>
        <Typography color={value ? colors.primary : colors.muted} style={styles.text}>
          {text}
        </Typography>
        <Icon name={icon} color={colors.secondary} />
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  control: { ...commonStyles.row, flex: 1, paddingHorizontal: spacing.md },
  text: { flex: 1, fontSize: 16 },
  picker: { alignSelf: 'center' },
});
