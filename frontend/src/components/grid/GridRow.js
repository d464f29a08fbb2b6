import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { TOUCH_SIZE, colors, commonStyles, spacing, tones } from '../../theme.js';
import { Button } from '../Button.js';
import { Icon } from '../Icon.js';
import { Touchable } from '../Touchable.js';
import { Figure, Typography } from '../Typography.js';

const PLAIN_NOTE_HEIGHT = 24;
const NO_NOTES = [];

const getNoteHeight = ({ action }) => (action ? TOUCH_SIZE : PLAIN_NOTE_HEIGHT);

/** Row heights are calculated, not measured, so that the list can jump to any row. */
export function calculateRowHeight(notes = NO_NOTES) {
  return notes.reduce((height, note) => height + getNoteHeight(note), TOUCH_SIZE);
}

function getWorstTone(notes) {
  return notes.find(({ tone }) => tone === 'error')?.tone ?? notes[0]?.tone;
}

function GridCell({ column, row, index, tone, isSelected, variant, onSelect }) {
  const text = column.formatCell(row);
  const caption = column.formatCaption?.(row);
  return (
    <Touchable
      aria-label={`${column.label}, row ${index + 1}: ${text} ${caption ?? ''}`.trim()}
      style={[
        styles.cell,
        { flex: column.width },
        tone && { borderColor: tones[tone].color },
        isSelected && styles.selectedCell,
      ]}
      onPress={() => onSelect({ index, column: column.key })}
    >
      <Figure variant={variant} tone={tone}>
        {text}
      </Figure>
      {caption && <Figure variant="caption">{caption}</Figure>}
    </Touchable>
  );
}

export const GridRow = memo(function GridRow({
  columns,
  notes = NO_NOTES,
  baseTone,
  selectedColumn,
  fontScale,
  onAction,
  ...cellProps
}) {
  const rowTone = getWorstTone(notes) ?? baseTone;
  const backgroundColor = tones[rowTone]?.background ?? colors.card;
  return (
    <View
      testID={`table-row-${rowTone ?? 'plain'}`}
      style={[styles.row, { backgroundColor, height: calculateRowHeight(notes) * fontScale }]}
    >
      <View style={styles.cells}>
        {columns.map((column) => (
          <GridCell
            key={column.key}
            column={column}
            tone={getWorstTone(notes.filter((note) => note.columns.includes(column.key)))}
            isSelected={column.key === selectedColumn}
            {...cellProps}
          />
        ))}
      </View>
      {notes.map((note) => (
        <View
          key={`${note.columns}-${note.text}`}
          style={[styles.note, { height: getNoteHeight(note) * fontScale }]}
        >
          <Icon name={tones[note.tone].icon} size={16} color={tones[note.tone].color} />
          <Typography
            variant="captionBold"
            tone={note.tone}
            numberOfLines={note.action ? 3 : 1}
            style={commonStyles.fill}
          >
            {note.text}
          </Typography>
          {note.action && (
            <Button
              variant="link"
              label={note.action.label}
              onPress={() => onAction(note.action.applyTo)}
            />
          )}
        </View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { borderBottomWidth: 1, borderColor: colors.rule },
  cells: { flex: 1, flexDirection: 'row', paddingHorizontal: spacing.xs },
  cell: {
    minHeight: 0,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingHorizontal: 2,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: spacing.xs,
  },
  selectedCell: { borderColor: colors.accent, backgroundColor: colors.card },
  note: { ...commonStyles.row, gap: spacing.xs, paddingLeft: spacing.md },
});
