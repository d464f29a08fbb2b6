import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, commonStyles, spacing } from '../theme.js';
import { Typography } from './Typography.js';

export function Progress({ message }) {
  return (
    <View role="status" style={styles.container}>
      <ActivityIndicator color={colors.primary} aria-hidden />
      <Typography color={colors.secondary} style={commonStyles.shrink}>
        {message}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { ...commonStyles.row, justifyContent: 'center', padding: spacing.md },
});
