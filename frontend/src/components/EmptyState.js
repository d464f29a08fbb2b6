import { StyleSheet, View } from 'react-native';
import { colors, commonStyles, spacing } from '../theme.js';
import { Button } from './Button.js';
import { Icon } from './Icon.js';
import { Typography } from './Typography.js';

export function EmptyState({ icon, title, message, action, children }) {
  return (
    <View style={styles.container}>
      <Icon name={icon} size={40} color={colors.muted} />
      <Typography variant="heading" style={commonStyles.centredText}>
        {title}
      </Typography>
      {message && (
        <Typography color={colors.secondary} style={commonStyles.centredText}>
          {message}
        </Typography>
      )}
      <View style={styles.actions}>
        {action && <Button variant="primary" {...action} />}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: '100%',
    maxWidth: 400,
    gap: spacing.sm,
    padding: spacing.xl,
  },
  actions: { alignSelf: 'stretch', gap: spacing.sm, marginTop: spacing.sm },
});
