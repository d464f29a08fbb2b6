import { RANGES, formatTonnes } from '@quartermean/core';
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

/** `resolved` is the deductible's entry in the working, which holds the sum of its tanks. */
export function DeductibleRow({
  deductible,
  resolved,
  isStandard,
  fieldProps,
  onChange,
  onRemove,
  onOpenTanks,
}) {
  return (
    <FieldRow minItemWidth={125}>
      {isStandard ? (
        <View style={styles.label}>
          <Typography variant="label">{deductible.name}</Typography>
        </View>
      ) : (
        <TextField
          label="Name of other deductible"
          visibleLabel={null}
          placeholder="Name"
          value={deductible.name}
          onChangeText={(name) => onChange({ ...deductible, name })}
          trailing={
            <IconButton icon="close" label={`Remove ${resolved.name}`} onPress={onRemove} />
          }
        />
      )}
      {deductible.tankKind ? (
        <Button
          label={resolved.tonnes === null ? 'Sound tanks' : formatTonnes(resolved.tonnes)}
          aria-label={`${resolved.name} tanks: ${resolved.tonnes === null ? 'sound tanks' : formatTonnes(resolved.tonnes)}`}

          onPress={() => onOpenTanks(deductible.tankKind)}
        />
      ) : (
        <NumberField
          label={resolved.name}
          visibleLabel={null}
          unit={null}
          range={RANGES.tonnes}
          value={deductible.tonnes}
          onChange={(tonnes) => onChange({ ...deductible, tonnes })}
          {...fieldProps}
        />
      )}
    </FieldRow>
  );
}

const styles = StyleSheet.create({ label: { justifyContent: 'center', minHeight: TOUCH_SIZE } });
