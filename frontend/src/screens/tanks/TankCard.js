import { RANGES, formatCount, formatDraftRange } from '@quartermean/core';
import { memo } from 'react';
import { View } from 'react-native';
import {
  Card,
  FieldRow,
  IconButton,
  ListItem,
  NumberField,
  TextField,
} from '../../components/index.js';
import { commonStyles } from '../../theme.js';

function describeCalibration(calibration) {
  if (!calibration) return 'Optional: lets a survey take a sounding';
  const { soundings, trims } = calibration;
  return `${formatCount(soundings.length, 'sounding')}, trim ${formatDraftRange({ from: trims[0], to: trims.at(-1) })}`;
}

export const TankCard = memo(function TankCard({ tank, onChange, onDelete, onOpenTable }) {
  return (
    <Card testID="tank-card">
      <FieldRow minItemWidth={120}>
        <TextField
          label="Tank name"
          error={tank.name.trim() === '' && 'Enter a name'}
          value={tank.name}
          onChangeText={(name) => onChange({ ...tank, name })}
        />
        <NumberField
          label="Capacity"
          range={RANGES.volume}
          value={tank.capacity}
          onChange={(capacity) => onChange({ ...tank, capacity })}
        />
      </FieldRow>
      <View style={commonStyles.row}>
        <ListItem
          icon="grid-outline"
          title="Calibration table"
          detail={describeCalibration(tank.calibration)}
          style={commonStyles.fill}
          onPress={() => onOpenTable(tank)}
        />
        <IconButton
          icon="trash-outline"
          label={`Delete tank ${tank.name}`}
          onPress={() => onDelete(tank)}
        />
      </View>
    </Card>
  );
});
