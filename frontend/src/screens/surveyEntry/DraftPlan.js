import { DRAFT_INPUTS, RANGES, STATIONS, describeRange } from '@quartermean/core';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Path, Rect } from 'react-native-svg';
import { Card, Figure, NumberField, Typography } from '../../components/index.js';
import { useLayout } from '../../hooks/useLayout.js';
import { colors, commonStyles, spacing } from '../../theme.js';

const HULL =
  'M40 1 C62 10 73 36 73 62 V268 C73 284 67 296 62 299 H18 C13 296 7 284 7 268 V62 C7 36 18 10 40 1 Z';
const HATCH_POSITIONS = [46, 86, 126, 166, 206];

/** The ship from above, bow up, so that port is on the left. */
const DeckPlan = memo(function DeckPlan() {
  const outline = { stroke: colors.primary, vectorEffect: 'non-scaling-stroke' };
  return (
    <Svg width="100%" height="100%" viewBox="0 0 80 300" preserveAspectRatio="none">
      <Path d={HULL} fill={colors.inset} strokeWidth={1.5} {...outline} />
      <Line x1={17} x2={63} y1={28} y2={28} {...outline} />
      {HATCH_POSITIONS.map((y) => (
        <Path key={y} d={`M20 ${y} h40 v31 h-40 Z m20 0 v31`} fill={colors.card} {...outline} />
      ))}
      <Path d="M7 248 H73 V255 H62 V274 H18 V255 H7 Z" fill={colors.card} {...outline} />
      <Rect x={33} y={279} width={14} height={13} rx={4} fill={colors.primary} />
    </Svg>
  );
});

export function DraftPlan({ reading, draftsOutsideTable, getFieldProps, onChange }) {
  const hasLargeText = useLayout().fontScale > 1.3;

  function renderDraftField(field, visibleLabel) {
    const index = DRAFT_INPUTS.findIndex((input) => input.field === field);
    return (
      <NumberField
        label={DRAFT_INPUTS[index].label}
        visibleLabel={visibleLabel}
        range={RANGES.draft}
        minDecimals={2}
        unit={null}
        error={draftsOutsideTable.includes(field) ? 'Outside table' : null}
        value={reading[field]}
        onChange={(draft) => onChange({ [field]: draft })}
        style={{ width: hasLargeText ? '48%' : '34%' }}
        {...getFieldProps(field, DRAFT_INPUTS[index + 1]?.field ?? 'dockDensity')}
      />
    );
  }

  return (
    <Card>
      <View style={commonStyles.spreadRow}>
        <Figure variant="overline" tone="error">
          Port
        </Figure>
        <Typography variant="caption">Drafts, {describeRange(RANGES.draft)}</Typography>
        <Figure variant="overline" tone="success">
          Stbd
        </Figure>
      </View>
      <View style={styles.plan}>
        {!hasLargeText && (
          <View aria-hidden style={styles.ship}>
            <DeckPlan />
          </View>
        )}
        {STATIONS.map(({ key, label, portField, starboardField }) => (
          <View key={key} style={styles.station}>
            {renderDraftField(portField, label)}
            {renderDraftField(starboardField, label)}
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  plan: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 380,
    gap: spacing.xl,
    paddingVertical: spacing.xs,
  },
  ship: { position: 'absolute', top: 0, bottom: 0, left: '37%', right: '37%' },
  station: { flexDirection: 'row', justifyContent: 'space-between' },
});
