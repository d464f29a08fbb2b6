import { RANGES, formatNumber, formatTonnes } from '@quartermean/core';
import { memo } from 'react';
import { View } from 'react-native';
import {
  Card,
  FieldRow,
  Figure,
  NumberField,
  SegmentedControl,
  Typography,
} from '../../components/index.js';
import { commonStyles, spacing } from '../../theme.js';

const MODE_OPTIONS = [
  { value: 'sounding', label: 'Sounding' },
  { value: 'volume', label: 'Volume' },
  { value: 'empty', label: 'Empty' },
  { value: 'full', label: 'Full' },
];

function describeWeight(tonnes, volume) {
  if (tonnes !== null) return formatTonnes(tonnes);
  return volume === null ? 'Not sounded' : 'No density';
}

export const TankEntryCard = memo(function TankEntryCard({
  tank,
  mode,
  value,
  density,
  volume,
  tonnes,
  error,
  nextTankId,
  getFieldProps,
  onChange,
  onInvalidChange,
}) {
  const changeEntry = (changes) =>
    onChange([{ tankId: tank.id, mode, value, density, ...changes }]);
  const isSounding = mode === 'sounding';
  const valueLabel = isSounding ? 'Sounding' : 'Volume';

  return (
    <Card testID="tank-entry" style={{ gap: spacing.sm }}>
      <View style={commonStyles.spreadRow}>
        <Typography variant="heading" style={commonStyles.shrink}>
          {tank.name}
        </Typography>
        <Figure
          variant={tonnes === null ? 'label' : 'figureBold'}
          tone={tonnes === null ? 'warning' : undefined}
        >
          {describeWeight(tonnes, volume)}
        </Figure>
      </View>
      <SegmentedControl
        label={`${tank.name} entry`}
        options={MODE_OPTIONS.filter((option) => tank.calibration || option.value !== 'sounding')}
        value={mode}
        onChange={(nextMode) => changeEntry({ mode: nextMode, value: null })}
      />
      <FieldRow minItemWidth={120}>
        <NumberField
          label={`${tank.name} ${valueLabel.toLowerCase()}`}
          visibleLabel={null}
          placeholder={valueLabel}
          range={isSounding ? RANGES.sounding : RANGES.volume}
          hint={isSounding && volume !== null && `${formatNumber(volume, 3)} m³`}
          error={error}
          onInvalidChange={(isInvalid) => onInvalidChange(tank.id, isInvalid)}
          value={isSounding ? value : volume}
          onChange={(nextValue) =>
            changeEntry({ mode: isSounding ? 'sounding' : 'volume', value: nextValue })
          }
          {...getFieldProps(tank.id, nextTankId)}
        />
        <NumberField
          label={`${tank.name} density`}
          visibleLabel={null}
          placeholder="Density"
          range={RANGES.density}
          value={density}
          onChange={(nextDensity) => changeEntry({ density: nextDensity })}
          {...getFieldProps(`${tank.id}-density`, nextTankId)}
        />
      </FieldRow>
    </Card>
  );
});
