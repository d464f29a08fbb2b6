import { StyleSheet, View } from 'react-native';
import { colors, commonStyles, spacing } from '../theme.js';
import { Typography } from './Typography.js';

/** Lists `{ label, text }` pairs, skipping those with no text. */
export function ValueList({ items, variant = 'label' }) {
  return (
    <View style={styles.list}>
      {items
        .filter(({ text }) => text)
        .map(({ label, text, tone }, index) => (
          <View key={index} style={commonStyles.spreadRow}>
            <Typography color={colors.secondary}>{label}</Typography>
            <Typography variant={variant} tone={tone} style={styles.value}>
              {text}
            </Typography>
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.xs },
  value: { flexGrow: 1, flexShrink: 1, textAlign: 'right' },
});
