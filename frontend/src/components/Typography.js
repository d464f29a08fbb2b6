import { StyleSheet, Text } from 'react-native';
import { colors, textStyles, tones } from '../theme.js';

export function Typography({ variant = 'body', tone, color, style, ...props }) {
  const textColor = color ?? tones[tone]?.color;
  return (
    <Text
      style={[styles.base, styles[variant], textColor && { color: textColor }, style]}
      {...props}
    />
  );
}

/** A number. It never wraps: at large text sizes it shrinks to fit instead. */
export function Figure({ variant = 'figure', style, ...props }) {
  return (
    <Typography
      variant={variant}
      numberOfLines={1}
      adjustsFontSizeToFit
      style={[styles.fitted, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  base: { color: colors.primary },
  // A fixed line height cannot shrink, so iOS would reduce the font to its minimum trying to fit it.
  fitted: { lineHeight: null },
  ...textStyles,
});
