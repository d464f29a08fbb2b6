import { RANGES, formatCount } from '@quartermean/core';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, NumberField, Typography } from '../../components/index.js';
import { commonStyles } from '../../theme.js';

export function TableNavigationBar({ rowCount, notes, onGoToDraft, onNextNote }) {
  const [draft, setDraft] = useState(null);
  const faultCount = notes.filter(({ tone }) => tone === 'error').length;
  const doubtCount = notes.length - faultCount;
  const counts = [
    faultCount > 0 && formatCount(faultCount, 'fault'),
    doubtCount > 0 && formatCount(doubtCount, 'doubt'),
  ];

  function handleDraftChange(nextDraft) {
    setDraft(nextDraft);
    if (nextDraft !== null) onGoToDraft(nextDraft);
  }

  return (
    <View style={styles.bar}>
      <NumberField
        label="Go to draft"
        visibleLabel={null}
        placeholder="Go to draft"
        isUnitHidden
        inputStyle={styles.input}
        range={RANGES.tableDraft}
        value={draft}
        onChange={handleDraftChange}
        style={styles.field}
      />
      <View testID="table-status" style={styles.status}>
        <Typography variant="captionBold">{formatCount(rowCount, 'row')}</Typography>
        {counts.filter(Boolean).map((text) => (
          <Typography key={text} variant="caption">
            {text}
          </Typography>
        ))}
        {notes.length === 0 && (
          <Typography variant="caption" tone="success">
            No faults
          </Typography>
        )}
      </View>
      {notes.length > 0 && (
        <Button label={faultCount > 0 ? 'Next fault' : 'Next doubt'} onPress={onNextNote} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { ...commonStyles.row, flexWrap: 'wrap' },
  field: { flexGrow: 1, flexBasis: 100 },
  input: { fontSize: 14 },
  status: { flexGrow: 1 },
});
