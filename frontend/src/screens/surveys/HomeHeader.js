import { StyleSheet, View } from 'react-native';
import { IconButton, Typography } from '../../components/index.js';
import { colors, commonStyles, spacing } from '../../theme.js';

export function HomeHeader({ onOpenMenu, onNewSurvey, children }) {
  return (
    <View style={styles.header}>
      <View style={commonStyles.row}>
        <View style={commonStyles.fill}>
          <Typography variant="overline" color={colors.accent} numberOfLines={1}>
            Quartermean
          </Typography>
          <Typography variant="display" role="heading">
            Surveys
          </Typography>
        </View>
        <IconButton
          icon="ellipsis-horizontal"
          label="More"
          variant="secondary"
          onPress={onOpenMenu}
        />
        {onNewSurvey && (
          <IconButton icon="add" label="New survey" variant="primary" onPress={onNewSurvey} />
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, padding: spacing.md, borderBottomWidth: 1, borderColor: colors.rule },
});
