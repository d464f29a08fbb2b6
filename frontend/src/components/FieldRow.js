import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../hooks/useLayout.js';
import { spacing } from '../theme.js';

/** Places its children side by side at equal widths, wrapping below `minItemWidth`. */
export function FieldRow({ minItemWidth = 150, children }) {
  const { fontScale } = useLayout();
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        (child) =>
          child && (
            <View style={[styles.item, { flexBasis: minItemWidth * fontScale }]}>{child}</View>
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  item: { flexGrow: 1, flexShrink: 1 },
});
