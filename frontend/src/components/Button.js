import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { TOUCH_SIZE, colors, commonStyles, radii, spacing, tones } from '../theme.js';
import { Icon } from './Icon.js';
import { Touchable } from './Touchable.js';
import { Typography } from './Typography.js';

const TEXT_COLORS = {
  primary: colors.onPrimary,
  secondary: colors.primary,
  danger: colors.onPrimary,
  link: colors.accent,
  plain: colors.primary,
  disabled: colors.secondary,
};

/**
 * While a promise returned by `onPress` is pending, the button shows a spinner and ignores presses.
 * With `isIconOnly`, `label` is announced but not shown.
 */
export function Button({
  label,
  icon,
  variant = 'secondary',
  isIconOnly = false,
  disabled = false,
  onPress,
  style,
  ...props
}) {
  const [isBusy, setBusy] = useState(false);
  const appearance = disabled ? 'disabled' : variant;
  const color = TEXT_COLORS[appearance];

  function handlePress() {
    const result = onPress();
    if (!result?.finally) return;
    setBusy(true);
    result.finally(() => setBusy(false));
  }

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled}
      onPress={isBusy ? undefined : handlePress}
      style={[styles.base, styles[appearance], isIconOnly && styles.iconOnly, style]}
      {...props}
    >
      {isBusy && <ActivityIndicator color={color} aria-hidden />}
      {!isBusy && icon && <Icon name={icon} size={isIconOnly ? 22 : 18} color={color} />}
      {!isIconOnly && (
        <Typography variant="label" color={color} style={styles.label}>
          {label}
        </Typography>
      )}
    </Touchable>
  );
}

export function IconButton({ variant = 'plain', ...props }) {
  return <Button isIconOnly variant={variant} {...props} />;
}

/** Lays out Button props side by side, wrapping when they do not fit. Skips falsy entries. */
export function ButtonRow({ buttons }) {
  return (
    <View style={styles.row}>
      {buttons.filter(Boolean).map((button) => (
        <Button key={button.label} style={!button.isIconOnly && styles.rowItem} {...button} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  base: {
    ...commonStyles.row,
    justifyContent: 'center',
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.fieldBorder },
  danger: { backgroundColor: tones.error.color },
  link: { paddingHorizontal: spacing.sm },
  disabled: { backgroundColor: colors.rule },
  iconOnly: { width: TOUCH_SIZE, paddingHorizontal: 0 },
  label: { flexShrink: 1, textAlign: 'center' },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  rowItem: { flexGrow: 1 },
});
