import { PHASES, PHASE_LABELS } from '@quartermean/core';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Card, Figure, Typography } from '../../components/index.js';
import { useLayout } from '../../hooks/useLayout.js';
import { colors, spacing } from '../../theme.js';

/** Advance width of the small figure font, in points. */
const CHARACTER_WIDTH = 7.3;
const MAX_NAME_CHARACTERS = 12;

function PhaseTable({ headers, rows, hasNameColumn }) {
  const { fontScale } = useLayout();
  const isNameColumn = (index) => hasNameColumn && index === 0;
  const cellStyles = headers.map((header, index) => {
    const longest = Math.max(header.length - 1, ...rows.map((cells) => cells[index].length));
    const characterCount = isNameColumn(index) ? Math.min(longest, MAX_NAME_CHARACTERS) : longest;
    const width = (characterCount * CHARACTER_WIDTH + 6) * fontScale;
    return { width, flexGrow: 1, textAlign: isNameColumn(index) ? 'left' : 'right' };
  });

  return (
    <ScrollView horizontal tabIndex={0} contentContainerStyle={styles.table}>
      {[headers, ...rows].map((cells, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {cells.map((text, index) => {
            const CellText = isNameColumn(index) ? Typography : Figure;
            return (
              <CellText
                key={index}
                variant={rowIndex === 0 ? 'caption' : 'figureSmall'}
                style={cellStyles[index]}
              >
                {text}
              </CellText>
            );
          })}
        </View>
      ))}
    </ScrollView>
  );
}

/** Renders one table from core's buildDetailTables. */
export function DetailTable({ table: { title, rowsByPhase, ...layout } }) {
  return (
    <Card title={title}>
      {PHASES.map(
        (phase, index) =>
          rowsByPhase[index].length > 0 && (
            <View key={phase}>
              <Typography variant="captionBold" color={colors.accent}>
                {PHASE_LABELS[phase]}
              </Typography>
              <PhaseTable rows={rowsByPhase[index]} {...layout} />
            </View>
          ),
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  table: { flexGrow: 1, flexDirection: 'column' },
  row: {
    flexDirection: 'row',
    paddingVertical: spacing.xs,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
});
