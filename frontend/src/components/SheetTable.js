import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../hooks/useLayout.js';
import { colors, spacing } from '../theme.js';
import { Card } from './Card.js';
import { Figure, Typography } from './Typography.js';

/** Fits a signed six-figure tonnage with three decimals. */
const VALUE_WIDTH = 96;

/** On a narrow screen, two values go on a line of their own below the label. */
function useValueLayout(columnCount) {
  const { isNarrow, fontScale } = useLayout();
  const isStacked = isNarrow && (columnCount > 1 || fontScale > 1);
  return { isStacked, width: isStacked ? `${100 / columnCount}%` : VALUE_WIDTH * fontScale };
}

/** Takes primitive props, so that a keystroke re-renders only the lines that changed. */
const SheetLine = memo(function SheetLine({
  lineKey,
  label,
  unit,
  isText,
  isTotal,
  firstText,
  secondText,
  isStacked,
  width,
}) {
  const ValueText = isText ? Typography : Figure;
  const valueWidth = isText && !secondText && !isStacked ? '55%' : width;
  const figureVariant = isTotal ? 'figureBold' : 'figure';
  return (
    <View testID={`line-${lineKey}`} style={[styles.line, isStacked && styles.stackedLine]}>
      <Typography
        variant={isTotal ? 'label' : 'body'}
        style={isStacked ? styles.stackedLabel : styles.label}
      >
        {label} {unit ? <Typography variant="caption">({unit})</Typography> : null}
      </Typography>
      {[firstText, secondText].filter(Boolean).map((text, index) => (
        <ValueText
          key={index}
          variant={isText ? 'body' : figureVariant}
          style={[styles.value, { width: valueWidth }]}
        >
          {text}
        </ValueText>
      ))}
    </View>
  );
});

/** Renders the sections from core's buildSheet. */
export function SheetTable({ sections, columnLabels = [] }) {
  const layout = useValueLayout(sections[0].lines[0].texts.length);
  return sections.map(({ title, lines }) => (
    <Card key={title} title={title} style={styles.card}>
      <View>
        <View style={styles.header}>
          {columnLabels.map((label) => (
            <Typography
              key={label}
              variant="captionBold"
              color={colors.accent}
              style={[styles.value, { width: layout.width }]}
            >
              {label}
            </Typography>
          ))}
        </View>
        {lines.map(({ key, texts: [firstText, secondText], ...line }) => (
          <SheetLine
            key={key}
            lineKey={key}
            firstText={firstText}
            secondText={secondText}
            {...line}
            {...layout}
          />
        ))}
      </View>
    </Card>
  ));
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingBottom: spacing.xs },
  header: { flexDirection: 'row', justifyContent: 'flex-end', paddingBottom: spacing.xs },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 6,
    borderTopWidth: 1,
    borderColor: colors.rule,
  },
  stackedLine: { flexWrap: 'wrap' },
  label: { flex: 1 },
  stackedLabel: { width: '100%' },
  value: { textAlign: 'right' },
});
