import { StyleSheet, View } from 'react-native';
import { commonStyles } from '../../theme.js';
import { Button, IconButton } from '../Button.js';
import { Footer } from '../Footer.js';
import { NumberField } from '../NumberField.js';
import { Typography } from '../Typography.js';

/** Edits the selected cell of a Grid from a bar above the keyboard. `tools` are IconButton props. */
export function CellEditor({ selection, label, tools = [], onDone, ...fieldProps }) {
  return (
    <Footer>
      <View style={commonStyles.row}>
        <Typography variant="label" style={commonStyles.fill}>
          {`${label}, row ${selection.index + 1}`}
        </Typography>
        {tools.filter(Boolean).map((tool) => (
          <IconButton key={tool.label} style={styles.tool} {...tool} />
        ))}
      </View>
      <View style={styles.inputRow}>
        <NumberField
          subjectKey={`${selection.index}-${selection.column}`}
          autoFocus
          label={label}
          visibleLabel={null}
          style={commonStyles.fill}
          onSubmitEditing={fieldProps.onNext ?? onDone}
          {...fieldProps}
        />
        <Button label="Done" variant="primary" onPress={onDone} />
      </View>
    </Footer>
  );
}

const styles = StyleSheet.create({
  tool: { marginVertical: -8 },
  inputRow: { ...commonStyles.row, alignItems: 'flex-start' },
});
