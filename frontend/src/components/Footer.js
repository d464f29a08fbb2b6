import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, commonStyles, spacing } from '../theme.js';

const DOUBLE_TAP_MS = 300;

/** Footers of successive screens coincide, so the second tap of a double tap would press the next. */
function useIsTapBlocked() {
  const [isBlocked, setBlocked] = useState(true);
  useFocusEffect(
    useCallback(() => {
      const timer = setTimeout(() => setBlocked(false), DOUBLE_TAP_MS);
      return () => {
        clearTimeout(timer);
        setBlocked(true);
      };
    }, []),
  );
  return isBlocked;
}

/** A bar that stays at the bottom of a Screen, above the keyboard. */
export function Footer({ children }) {
  const isTapBlocked = useIsTapBlocked();
  return (
    <View style={styles.bar}>
      <View style={styles.content}>{children}</View>
      {isTapBlocked && <View collapsable={false} style={StyleSheet.absoluteFill} />}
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
