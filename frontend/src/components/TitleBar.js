import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { TOUCH_SIZE, colors, commonStyles, spacing } from '../theme.js';
import { IconButton } from './Button.js';
import { Typography } from './Typography.js';

export function TitleBar({ title, subtitle, action }) {
  const navigation = useNavigation();
  return (
    <View style={styles.bar}>
      <IconButton icon="chevron-back" label="Back" onPress={navigation.goBack} />
      <View style={commonStyles.fill}>
        <Typography variant="heading" role="heading" style={commonStyles.centredText}>
          {title}
        </Typography>
        {subtitle ? (
          <Typography
            variant="caption"
            numberOfLines={1}
            testID="title-bar-subtitle"
            style={commonStyles.centredText}
          >
            {subtitle}
          </Typography>
        ) : null}
      </View>
      <View style={styles.action}>{action && <IconButton {...action} />}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { ...commonStyles.row, padding: spacing.xs, borderBottomWidth: 1, borderColor: colors.rule },
  action: { width: TOUCH_SIZE },
});
