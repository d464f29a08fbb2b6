import { StyleSheet, View } from 'react-native';
import { commonStyles, radii, spacing } from '../theme.js';
import { Typography } from './Typography.js';

export function Card({ title, children, style, ...props }) {
  return (
    <View style={[styles.card, style]} {...props}>
      {title ? (
        <Typography variant="overline" role="heading" aria-level={2}>
          {title}
        </Typography>
      ) : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    ...commonStyles.bordered,
    borderRadius: radii.card,
    padding: spacing.md,
    gap: spacing.md,
  },
});
