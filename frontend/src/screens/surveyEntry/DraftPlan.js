import { DRAFT_INPUTS, RANGES, STATIONS, describeRange } from '@quartermean/core';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Figure, NumberField, Typography } from '../../components/index.js';
import { useLayout } from '../../hooks/useLayout.js';
import { commonStyles, spacing } from '../../theme.js';
import { DeckPlan } from './DeckPlan.js';

const DraftField = memo(function DraftField({
  field,
  stationLabel,
  value,
  isOutsideTable,
  width,
  getFieldProps,
  onChange,
}) {
  const index = DRAFT_INPUTS.findIndex((input) => input.field === field);
  return (
    <NumberField
      label={DRAFT_INPUTS[index].label}
      visibleLabel={stationLabel}
      range={RANGES.draft}
      minDecimals={2}
      isUnitHidden
      error={isOutsideTable ? 'Outside table' : null}
      value={value}
      onChange={(draft) => onChange({ [field]: draft })}
      style={{ width }}
      {...getFieldProps(field, DRAFT_INPUTS[index + 1]?.field ?? 'dockDensity')}
    />
  );
});

export function DraftPlan({ reading, draftsOutsideTable, getFieldProps, onChange }) {
  const { hasLargeText } = useLayout();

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
            {[portField, starboardField].map((field) => (
              <DraftField
                key={field}
                field={field}
                stationLabel={label}
                value={reading[field]}
                isOutsideTable={draftsOutsideTable.includes(field)}
                width={hasLargeText ? '48%' : '34%'}
                getFieldProps={getFieldProps}
                onChange={onChange}
              />
            ))}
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
