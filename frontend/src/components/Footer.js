import { StyleSheet, View } from 'react-native';
import { colors, commonStyles, spacing } from '../theme.js';

/** A bar that stays at the bottom of a Screen, above the keyboard. */
export function Footer({ children }) {
  return (
    <View style={styles.bar}>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: colors.card, borderTopWidth: 1, borderColor: colors.rule },
  content: {
    ...commonStyles.contentColumn,
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
});
