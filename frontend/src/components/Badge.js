import { StyleSheet, View } from 'react-native';
import { commonStyles, radii, spacing, tones } from '../theme.js';
import { Typography } from './Typography.js';

export function Badge({ label, tone }) {
  const { color, background } = tones[tone];
  return (
    <View style={[styles.frame, { borderColor: color, backgroundColor: background }]}>
      <View style={[styles.marker, { backgroundColor: color }]} />
      <Typography variant="overline" color={color} style={styles.label}>
        {label}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    ...commonStyles.row,
    gap: 6,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderWidth: 1,
    borderRadius: radii.badge,
  },
  marker: { width: 6, height: 6, borderRadius: 3 },
  label: { letterSpacing: 0.6 },
});
