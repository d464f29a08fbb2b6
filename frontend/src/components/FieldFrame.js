import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement.js';
import { TOUCH_SIZE, colors, commonStyles, spacing, tones } from '../theme.js';
import { Typography } from './Typography.js';

/** The label, border and message that every input shares. `footer` follows the message. */
export function FieldFrame({
  ref,
  label,
  hint,
  error,
  isFocused = false,
  footer,
  style,
  children,
}) {
  useAnnouncement(error);
  return (
    <View ref={ref} collapsable={false} style={[styles.field, style]}>
      {label ? <Typography variant="label">{label}</Typography> : null}
      <View style={[styles.box, isFocused && styles.focused, error && styles.invalid]}>
        {children}
      </View>
      {error ? (
        <Typography variant="captionBold" tone="error" role="alert">
          {error}
        </Typography>
      ) : null}
      {hint && !error ? <Typography variant="caption">{hint}</Typography> : null}
      {footer}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  box: {
    ...commonStyles.bordered,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TOUCH_SIZE,
    borderColor: colors.fieldBorder,
  },
  focused: {
    borderColor: colors.accent,
    outlineColor: colors.accent,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
  invalid: {
    borderColor: tones.error.color,
    outlineColor: tones.error.color,
    backgroundColor: tones.error.background,
  },
});
