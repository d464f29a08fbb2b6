import { View } from 'react-native';
import { colors, commonStyles, spacing } from '../theme.js';
import { Icon } from './Icon.js';
import { Touchable } from './Touchable.js';
import { Typography } from './Typography.js';

export function ListItem({
  icon,
  iconColor = colors.accent,
  title,
  detail,
  detailTone,
  trailingIcon = 'chevron-forward',
  style,
  children,
  ...props
}) {
  return (
    <Touchable style={[commonStyles.row, { paddingVertical: spacing.xs }, style]} {...props}>
      {icon && <Icon name={icon} size={24} color={iconColor} />}
      <View style={commonStyles.fill}>
        <Typography variant="label">{title}</Typography>
        {detail ? (
          <Typography variant="caption" tone={detailTone}>
            {detail}
          </Typography>
        ) : null}
      </View>
      {children}
      {trailingIcon && <Icon name={trailingIcon} color={colors.secondary} />}
    </Touchable>
  );
}
