import { StyleSheet, View } from 'react-native';
import { colors, commonStyles, spacing } from '../theme.js';
import { Icon } from './Icon.js';
import { Touchable } from './Touchable.js';
import { Typography } from './Typography.js';

/** @param {{ options: { value, label, icon? }[] }} props */
export function SegmentedControl({ label, options, value, onChange, isTabList = false }) {
  return (
    <View role={isTabList ? 'tablist' : 'radiogroup'} aria-label={label} style={styles.control}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? colors.onPrimary : colors.primary;
        const roleProps = isTabList
          ? { role: 'tab', 'aria-selected': isSelected }
          : { role: 'radio', 'aria-checked': isSelected };
        return (
          <Touchable
            key={option.label}
            aria-label={option.label}
            style={[styles.segment, isSelected && styles.selected]}
            onPress={() => isSelected || onChange(option.value)}
            {...roleProps}
          >
            {option.icon && <Icon name={option.icon} size={16} color={color} />}
            <Typography variant="label" color={color}>
              {option.label}
            </Typography>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  control: {
    ...commonStyles.bordered,
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderColor: colors.fieldBorder,
    overflow: 'hidden',
  },
  segment: {
    ...commonStyles.row,
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
  },
  selected: { backgroundColor: colors.primary },
});
