import { RANGES, STANDARD_DEDUCTIBLE_NAMES, formatTonnes } from '@quartermean/core';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  FieldRow,
  IconButton,
  NumberField,
  TextField,
  Typography,
} from '../../components/index.js';
import { TOUCH_SIZE } from '../../theme.js';

/** `label` and `tonnes` come from the working, where a deductible by tanks has their sum. */
export const DeductibleRow = memo(function DeductibleRow({
  deductible,
  index,
  label,
  tonnes,
  nextField,
  getFieldProps,
  onChange,
  onRemove,
  onOpenTanks,
}) {
  const tankSummary = tonnes === null ? 'Sound tanks' : formatTonnes(tonnes);
  return (
    <FieldRow minItemWidth={125}>
      {deductible.name === STANDARD_DEDUCTIBLE_NAMES[index] ? (
        <View style={styles.label}>
          <Typography variant="label">{label}</Typography>
        </View>
      ) : (
        <TextField
          label="Name of other deductible"
          visibleLabel={null}
          placeholder="Name"
          value={deductible.name}
          onChangeText={(name) => onChange(index, { ...deductible, name })}
          trailing={
            <IconButton icon="close" label={`Remove ${label}`} onPress={() => onRemove(index)} />
          }
        />
      )}
      {deductible.tankKind ? (
        <Button
          label={tankSummary}
          aria-label={`${label} tanks: ${tankSummary}`}
          onPress={() => onOpenTanks(deductible.tankKind)}
        />
      ) : (
        <NumberField
          label={label}
          visibleLabel={null}
          isUnitHidden
          range={RANGES.tonnes}
          value={tonnes}
          onChange={(value) => onChange(index, { ...deductible, tonnes: value })}
          {...getFieldProps(`deductible-${index}`, nextField)}
        />
      )}
    </FieldRow>
  );
});

const styles = StyleSheet.create({ label: { justifyContent: 'center', minHeight: TOUCH_SIZE } });
